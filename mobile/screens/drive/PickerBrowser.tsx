import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemTile } from '@/components/ItemThumbnail';
import { ListingBanner, PaginatedItemList } from '@/components/PaginatedItemList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { DISABLED_OPACITY, fileTypeColors, GUTTER } from '@/constants/theme';
import { useBackButton } from '@/hooks/backButton';
import { useFolderDetails } from '@/hooks/drive';
import { useItemListing } from '@/hooks/driveListing';
import { useDrivePreferences } from '@/hooks/drivePreferences';
import { useAccount } from '@/hooks/session';
import { hasErrorCode } from '@/lib/api/errors';
import type { DriveFile, DriveFolder, DriveItem, FolderDetails } from '@/lib/drive/items';
import { formatSizeAndDate } from '@/lib/drive/itemStatus';

import { Breadcrumb } from './Breadcrumb';
import { ItemIndicators } from './ItemIndicators';

interface PickerLocation {
  folderId: string;
  /** Undefined while it loads, and if it no longer exists. */
  folder: FolderDetails | undefined;
  openAncestor: (ancestor: { id: string }) => void;
  openChild: (child: DriveFolder) => void;
}

export function usePickerLocation(initialFolderId?: string): PickerLocation {
  const { rootFolderId } = useAccount();
  // `knownDetails` come from the parent's list, so that an uncached folder can be picked offline.
  const [{ id, knownDetails }, setLocation] = useState<{
    id: string;
    knownDetails?: FolderDetails;
  }>({ id: initialFolderId ?? rootFolderId });
  const { data = knownDetails, error } = useFolderDetails(id);
  const folder = hasErrorCode(error, 'not_found') ? undefined : data;
  return {
    folderId: id,
    folder,
    openAncestor: setLocation,
    openChild: (child) =>
      setLocation({
        id: child.id,
        knownDetails: folder && { ...child, ancestors: [...folder.ancestors, folder] },
      }),
  };
}

/** With a `reason` only the tile is dimmed, so that the text stays legible. */
export function DisabledRow({ item, reason }: { item: DriveItem; reason?: string }): ReactElement {
  return (
    <View accessible aria-disabled style={!reason && styles.disabled}>
      <ListRow
        leading={
          <View style={Boolean(reason) && styles.disabled}>
            <ItemTile item={item} />
          </View>
        }
        title={item.name}
        subtitle={reason ? undefined : formatSizeAndDate(item)}
      >
        {reason && (
          <Text variant="caption" color="mutedForeground">
            {reason}
          </Text>
        )}
      </ListRow>
    </View>
  );
}

function FolderRow({
  folder,
  onPress,
}: {
  folder: DriveFolder;
  onPress: () => void;
}): ReactElement {
  return (
    <ListRow
      leading={<ItemTile item={folder} />}
      title={folder.name}
      subtitle={formatSizeAndDate(folder)}
      indicators={
        <>
          <ItemIndicators item={folder} />
          <Icon name="chevron-forward" size={18} color="mutedForeground" />
        </>
      }
      onPress={onPress}
    />
  );
}

interface PickerBrowserProps {
  title: string;
  subtitle?: string;
  location: PickerLocation;
  excludedFolderIds?: string[];
  emptyMessage: string;
  /** A control beside the breadcrumb. */
  accessory?: ReactNode;
  /** A line above the confirm button. */
  hint?: string | null;
  confirmButton: ReactElement;
  renderFile: (file: DriveFile) => ReactElement;
}

export function PickerBrowser({
  title,
  subtitle,
  location,
  excludedFolderIds,
  emptyMessage,
  accessory,
  hint,
  confirmButton,
  renderFile,
}: PickerBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { rootFolderId } = useAccount();
  const { folderId, folder, openAncestor, openChild } = location;
  const sorting = useDrivePreferences((preferences) => preferences.sorting);
  const listing = useItemListing({ type: 'folder', folderId }, sorting);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 8, GUTTER);
  const hasParent = folderId !== rootFolderId;
  const openParent = (): void => openAncestor({ id: folder?.parentId ?? rootFolderId });
  useBackButton(openParent, hasParent);

  function renderItem({ item }: { item: DriveItem }): ReactElement {
    if (item.kind === 'file') return renderFile(item);
    if (excludedFolderIds?.includes(item.id)) return <DisabledRow item={item} />;
    return <FolderRow folder={item} onPress={() => openChild(item)} />;
  }

  return (
    <>
      <SheetHeader
        title={title}
        subtitle={subtitle}
        leading={
          hasParent && (
            <IconButton
              variant="header"
              icon="chevron-back"
              label={t('common.back')}
              onPress={openParent}
            />
          )
        }
      />
      <View style={styles.pathRow}>
        <Breadcrumb
          ancestors={folder?.ancestors ?? []}
          currentName={folder?.name ?? ''}
          onOpenFolder={openAncestor}
        />
        {accessory}
      </View>
      <ListingBanner listing={listing} offlineMessage={t('drive.picker.offline')} />
      <Separator />
      <PaginatedItemList
        key={folderId}
        listing={listing}
        data={listing.items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        emptyState={
          <EmptyState
            tile={{ icon: 'folder-open', tint: fileTypeColors.folder }}
            title={t('drive.picker.emptyTitle')}
            message={emptyMessage}
          />
        }
      />
      <Separator />
      <View style={[styles.footer, { paddingBottom }]}>
        {hint && (
          <Text aria-live="polite" variant="caption" color="mutedForeground" align="center">
            {hint}
          </Text>
        )}
        {confirmButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  pathRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER - 4 },
  footer: { gap: 10, paddingTop: 12, paddingHorizontal: GUTTER },
});

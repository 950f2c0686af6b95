import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListingBanner } from '@/components/PaginatedItemList';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { UploadSummaryBar } from '@/components/UploadSummaryBar';
import { GUTTER } from '@/constants/theme';
import { useFolderDetails } from '@/hooks/drive';
import { useItemListing } from '@/hooks/driveListing';
import { useDrivePreferences } from '@/hooks/drivePreferences';
import { useAccount } from '@/hooks/session';
import { hasErrorCode } from '@/lib/api/errors';
import type { DriveStackParams } from '@/lib/routes';

import { AddButton } from './AddButton';
import { FolderContent } from './FolderContent';
import { MissingFolderState } from './FolderEmptyStates';
import { RootHeader, SubfolderHeader } from './FolderHeader';
import { useSelection } from './selection';
import { SelectionBar } from './SelectionControls';

export function FolderScreen({
  route: { params },
}: NativeStackScreenProps<DriveStackParams, 'Folder'>): ReactElement {
  const { t } = useTranslation();
  const { rootFolderId } = useAccount();
  const { sorting, isGrid } = useDrivePreferences();
  const [isStarredOnly, setIsStarredOnly] = useState(false);
  const folderId = params?.folderId ?? rootFolderId;
  const { data: folder, error } = useFolderDetails(folderId);
  const listing = useItemListing(
    isStarredOnly ? { type: 'starred' } : { type: 'folder', folderId },
    sorting,
  );
  const selection = useSelection(listing);
  const name = folder?.name ?? params?.name ?? '';

  if (hasErrorCode(error, 'not_found')) {
    return (
      <Screen>
        <CompactHeader title={name} />
        <MissingFolderState />
      </Screen>
    );
  }
  return (
    <Screen>
      {folderId === rootFolderId ? (
        <RootHeader selection={selection} />
      ) : (
        <SubfolderHeader
          folder={folder}
          name={name}
          hasItems={Boolean(listing.items?.length)}
          selection={selection}
        />
      )}
      <ListingBanner listing={listing} offlineMessage={t('drive.offline')} />
      <FolderContent
        // Another order, filter or layout starts at the top.
        key={JSON.stringify([sorting, isStarredOnly, isGrid])}
        folderId={folderId}
        listing={listing}
        selection={selection}
        isGrid={isGrid}
        isStarredOnly={isStarredOnly}
        onStarredOnlyChange={setIsStarredOnly}
      />
      {selection.isActive ? (
        <SelectionBar selection={selection} />
      ) : (
        <View style={styles.floatingControls}>
          <UploadSummaryBar style={styles.uploadSummary} />
          {!isStarredOnly && <AddButton folderId={folderId} />}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingControls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
  uploadSummary: { flex: 1 },
});

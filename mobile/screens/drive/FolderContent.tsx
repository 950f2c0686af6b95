import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';

import { PaginatedItemList } from '@/components/PaginatedItemList';
import { UploadRow } from '@/components/UploadRow';
import { GUTTER } from '@/constants/theme';
import type { ItemListing } from '@/hooks/driveListing';
import { useFolderUploadIds } from '@/hooks/uploads';
import { type DriveItem, getParentId } from '@/lib/drive/items';

import { ADD_BUTTON_SIZE } from './AddButton';
import { EmptyFolderState, EmptyStarredState } from './FolderEmptyStates';
import { useNavigateToFolder } from './folderStack';
import { GRID_COLUMN_COUNT, ItemCell, SkeletonCells } from './ItemCell';
import { useItemMenu } from './itemMenu';
import { ItemRow, type ItemViewProps } from './ItemRow';
import { ListControls, type ListControlsProps } from './ListControls';
import type { Selection } from './selection';

type Entry = DriveItem | { kind: 'upload'; id: string };

interface FolderContentProps extends ListControlsProps {
  listing: ItemListing;
  selection: Selection;
  isGrid: boolean;
}

export function FolderContent({
  listing,
  selection,
  isGrid,
  ...controlProps
}: FolderContentProps): ReactElement {
  const { folderId, isStarredOnly, onStarredOnlyChange } = controlProps;
  const { items } = listing;
  const navigation = useNavigation();
  const navigateToFolder = useNavigateToFolder();
  const buildItemMenu = useItemMenu();
  const uploadIds = useFolderUploadIds(folderId, listing.query.dataUpdatedAt || undefined);
  const uploadCount = isStarredOnly ? 0 : uploadIds.length;
  const entries = useMemo((): Entry[] => {
    const uploads = isStarredOnly ? [] : uploadIds.map((id) => ({ kind: 'upload' as const, id }));
    return [...uploads, ...(items ?? [])];
  }, [isStarredOnly, uploadIds, items]);

  const listRef = useRef<FlashListRef<Entry>>(null);
  const previousUploadCount = useRef(uploadCount);
  useScrollToTop(listRef);
  useEffect(() => {
    if (uploadCount > previousUploadCount.current) listRef.current?.scrollToOffset({ offset: 0 });
    previousUploadCount.current = uploadCount;
  }, [uploadCount]);

  function showFolder(folder: { id: string; name?: string }): void {
    if (folder.id === folderId) onStarredOnlyChange(false);
    else navigateToFolder(folder);
  }

  function buildItemProps(item: DriveItem): ItemViewProps {
    if (selection.isActive) {
      return {
        item,
        isChecked: selection.isSelected(item),
        onPress: () => selection.toggleItem(item),
      };
    }
    return {
      item,
      menuActions: buildItemMenu(item, {
        onSelect: () => selection.setSelectedItems([item]),
        onShowInFolder: isStarredOnly
          ? () => showFolder({ id: getParentId(item) ?? folderId })
          : undefined,
      }),
      onPress: () =>
        item.kind === 'folder'
          ? showFolder(item)
          : navigation.navigate('Preview', { fileId: item.id }),
    };
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<Entry>): ReactElement {
    if (entry.kind === 'upload') return <UploadRow uploadId={entry.id} />;
    const itemProps = buildItemProps(entry);
    return isGrid ? (
      <ItemCell {...itemProps} index={index - uploadCount} />
    ) : (
      <ItemRow {...itemProps} />
    );
  }

  const isLoading = items === undefined && !listing.query.isError;
  const hasControls = isStarredOnly || isLoading || entries.length > 0;
  return (
    <PaginatedItemList
      ref={listRef}
      listing={listing}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => `${entry.kind}-${entry.id}`}
      getItemType={(entry) => entry.kind}
      numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
      overrideItemLayout={(layout, entry, _index, columnCount) => {
        layout.span = entry.kind === 'upload' ? columnCount : 1;
      }}
      ListHeaderComponent={hasControls ? <ListControls {...controlProps} /> : null}
      skeleton={isGrid ? <SkeletonCells /> : undefined}
      emptyState={
        isStarredOnly ? (
          <EmptyStarredState onShowAll={() => onStarredOnlyChange(false)} />
        ) : (
          <EmptyFolderState folderId={folderId} />
        )
      }
      paddingBottom={ADD_BUTTON_SIZE + 2 * GUTTER}
    />
  );
}

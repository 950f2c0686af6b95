import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useBackButton } from '@/hooks/backButton';
import type { ItemListing } from '@/hooks/driveListing';
import { showErrorToast } from '@/hooks/toasts';
import type { DriveItem } from '@/lib/drive/items';

export interface Selection {
  isActive: boolean;
  /** Excludes items that have left the list since they were selected. */
  selectedItems: DriveItem[];
  isComplete: boolean;
  isSelectingAll: boolean;
  isSelected: (item: DriveItem) => boolean;
  /** Starts the selection mode if necessary. */
  setSelectedItems: (items: DriveItem[]) => void;
  toggleItem: (item: DriveItem) => void;
  /** Includes the pages that are not loaded yet. */
  selectAll: () => void;
  endSelection: () => void;
}

export function useSelection({ items = [], query, fetchAllItems }: ItemListing): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const allItemsMutation = useMutation({ mutationFn: fetchAllItems, onError: showErrorToast });
  const isActive = selectedIds !== null;

  const isSelected = (item: DriveItem): boolean => selectedIds?.has(item.id) ?? false;
  const setSelectedItems = (newItems: DriveItem[]): void =>
    setSelectedIds(new Set(newItems.map((item) => item.id)));
  const toggleItem = ({ id }: DriveItem): void =>
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  const endSelection = (): void => {
    allItemsMutation.reset();
    setSelectedIds(null);
  };
  useBackButton(endSelection, useIsFocused() && isActive);

  const selectedItems = isActive ? items.filter(isSelected) : [];
  return {
    isActive,
    selectedItems,
    isComplete: selectedItems.length === items.length && !query.hasNextPage,
    isSelectingAll: allItemsMutation.isPending,
    isSelected,
    setSelectedItems,
    toggleItem,
    selectAll: () => allItemsMutation.mutate(undefined, { onSuccess: setSelectedItems }),
    endSelection,
  };
}

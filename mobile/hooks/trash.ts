import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { abbreviateName, type DriveItem, getParentId } from '@/lib/drive/items';
import { createTrashSender, fetchFolderDetails } from '@/lib/drive/requests';

import { showDialog } from './dialogs';
import { DRIVE_KEY, useOptimisticChange } from './driveChanges';
import { useOpenFolder } from './driveNavigation';
import { useAccount } from './session';
import { showErrorToast, showToast } from './toasts';

/** Each action shows its own dialogs and toasts, and never rejects. */
export interface TrashActions {
  restoreEntry: (item: DriveItem) => Promise<void>;
  purgeEntry: (item: DriveItem) => Promise<void>;
  emptyTrash: () => Promise<void>;
  isEmptying: boolean;
}

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const { api, rootFolderId } = useAccount();
  const queryClient = useQueryClient();
  const sendChange = useOptimisticChange();
  const openFolder = useOpenFolder();
  const emptyMutation = useMutation({
    mutationFn: () => api.delete('/trash'),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: DRIVE_KEY });
      showToast({ message: t('drive.trash.purgedAll') });
    },
    onError: showErrorToast,
  });

  async function restoreEntry(item: DriveItem): Promise<void> {
    const {
      updatedItems: [restoredItem],
      failures,
    } = await sendChange('restore', [item], createTrashSender(api, 'restore'));
    if (!restoredItem) return showErrorToast(failures[0]?.error);
    const name = abbreviateName(restoredItem.name);
    try {
      const folder = await fetchFolderDetails(api, getParentId(restoredItem) ?? rootFolderId);
      showToast({
        message: t('drive.trash.restored', { name, folder: abbreviateName(folder.name) }),
        action: { label: t('drive.trash.show'), onPress: () => openFolder(folder) },
      });
    } catch {
      showToast({ message: t('drive.trash.restoredWithoutFolder', { name }) });
    }
  }

  async function purgeEntry(item: DriveItem): Promise<void> {
    const name = abbreviateName(item.name);
    const isConfirmed = await showDialog({
      title: t('drive.trash.purgeTitle', { name }),
      message: t(`drive.trash.purgeMessage.${item.kind}`),
      confirmLabel: t('drive.trash.purge'),
    });
    if (!isConfirmed) return;
    const {
      failures: [failure],
    } = await sendChange('purge', [item], async () => {
      await api.delete('/trash/{item_id}', { path: { item_id: item.id } });
      return { items: [], failures: [] };
    });
    if (failure) showErrorToast(failure.error);
    else showToast({ message: t('drive.trash.purged', { name }) });
  }

  async function emptyTrash(): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('drive.trash.purgeAllTitle'),
      message: t('drive.trash.purgeAllMessage'),
      confirmLabel: t('drive.trash.purge'),
    });
    if (isConfirmed) emptyMutation.mutate();
  }

  return { restoreEntry, purgeEntry, emptyTrash, isEmptying: emptyMutation.isPending };
}

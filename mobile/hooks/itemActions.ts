import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/errors';
import { abbreviateName, type DriveItem, getParentId, summarizeItems } from '@/lib/drive/items';
import { type BatchResult, createTrashSender, createUpdateSender } from '@/lib/drive/requests';
import { getErrorMessage } from '@/lib/errorMessages';
import { playLightHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';

import { useOptimisticChange } from './driveChanges';
import { useDrivePicker } from './drivePicker';
import { confirmKeepBoth, useNamePrompts } from './namePrompts';
import { useApi } from './session';
import { showErrorToast, showToast } from './toasts';

type Outcome = Pick<BatchResult, 'changedItems' | 'failures'>;

/** Each action shows its own dialogs and toasts, and never rejects. */
interface ItemActions {
  setStarred: (items: DriveItem[], starred: boolean) => Promise<void>;
  renameItem: (item: DriveItem) => Promise<unknown>;
  /** `onStart` is called once the user has picked the destination. */
  moveItems: (items: DriveItem[], onStart?: () => void) => Promise<void>;
  /** Resolves with whether every item is in the trash. */
  trashItems: (items: DriveItem[]) => Promise<boolean>;
}

function reportFailure({ failures: [failure] }: Outcome): void {
  if (failure) showErrorToast(failure.error);
}

function reportWithUndo(
  outcome: Outcome,
  successMessage: string,
  undoChange: () => Promise<Outcome>,
): void {
  if (outcome.changedItems.length === 0) return reportFailure(outcome);
  const [failure] = outcome.failures;
  showToast({
    message: failure
      ? i18n.t('drive.toasts.partialFailure', {
          successMessage,
          count: outcome.failures.length,
          reason: getErrorMessage(failure.error),
        })
      : successMessage,
    isError: failure !== undefined,
    action: { label: i18n.t('common.undo'), onPress: () => void undoChange().then(reportFailure) },
  });
}

function useMoveItems(): ItemActions['moveItems'] {
  const { t } = useTranslation();
  const api = useApi();
  const sendChange = useOptimisticChange();
  const { pickFolder } = useDrivePicker();

  async function moveOrKeepBoth(items: DriveItem[], parentId: string): Promise<Outcome> {
    const moved = await sendChange(
      'move',
      items,
      createUpdateSender(api, () => ({ parentId })),
    );
    const conflicts = moved.failures.filter(({ error }) => hasErrorCode(error, 'name_conflict'));
    const otherFailures = moved.failures.filter((failure) => !conflicts.includes(failure));
    const conflictingItems = conflicts.map(({ item }) => item);
    if (conflicts.length === 0 || !(await confirmKeepBoth(conflictingItems))) {
      return { changedItems: moved.changedItems, failures: otherFailures };
    }
    const renamed = await sendChange(
      'move',
      conflictingItems,
      createUpdateSender(api, () => ({ parentId, conflictStrategy: 'rename' })),
    );
    return {
      changedItems: [...moved.changedItems, ...renamed.changedItems],
      failures: [...otherFailures, ...renamed.failures],
    };
  }

  function undoMove(originalItems: DriveItem[]): Promise<Outcome> {
    return sendChange(
      'move',
      [...originalItems].reverse(),
      createUpdateSender(api, (item) => ({
        parentId: getParentId(item),
        name: item.name,
        conflictStrategy: 'rename',
      })),
    );
  }

  return async (items, onStart) => {
    const listItemsOutside = (folderId: string): DriveItem[] =>
      items.filter((item) => getParentId(item) !== folderId);
    const destination = await pickFolder({
      title: t('drive.actions.move'),
      subtitle: t('drive.move.subtitle', summarizeItems(items)),
      confirmLabel: t('drive.move.confirm'),
      initialFolderId: items.map(getParentId)[0] ?? undefined,
      excludedFolderIds: items.map((item) => item.id),
      getDisabledReason: (folder) =>
        listItemsOutside(folder.id).length === 0 ? t('drive.move.sameFolder') : null,
    });
    if (!destination) return;
    onStart?.();
    const outcome = await moveOrKeepBoth(listItemsOutside(destination.id), destination.id);
    reportWithUndo(
      outcome,
      t('drive.toasts.moved', {
        ...summarizeItems(outcome.changedItems),
        folder: abbreviateName(destination.name),
      }),
      () => undoMove(outcome.changedItems),
    );
  };
}

export function useItemActions(): ItemActions {
  const { t } = useTranslation();
  const api = useApi();
  const sendChange = useOptimisticChange();
  const { renameItem } = useNamePrompts();
  const moveItems = useMoveItems();

  async function setStarred(items: DriveItem[], starred: boolean): Promise<void> {
    playLightHaptic();
    const type = starred ? 'star' : 'unstar';
    reportFailure(
      await sendChange(
        type,
        items,
        createUpdateSender(api, () => ({ starred })),
      ),
    );
  }

  async function trashItems(items: DriveItem[]): Promise<boolean> {
    const result = await sendChange('trash', items, createTrashSender(api, 'trash'));
    const { changedItems } = result;
    // An item is not found if it went to the trash with a folder of the same batch.
    const failures = result.failures.filter(({ error }) => !hasErrorCode(error, 'not_found'));
    reportWithUndo(
      { changedItems, failures },
      t('drive.toasts.trashed', summarizeItems(changedItems)),
      () => sendChange('restore', [...changedItems].reverse(), createTrashSender(api, 'restore')),
    );
    return failures.length === 0;
  }

  return { setStarred, renameItem, moveItems, trashItems };
}

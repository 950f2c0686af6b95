import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import type { MenuAction } from '@/lib/services/system/types';
import {
  hasNameConflict,
  isActive,
  isPaused,
  isRetryable,
  isUnfinished,
  isWaitingForRetry,
} from '@/lib/uploads/states';
import type { Upload } from '@/lib/uploads/types';

import { showDialog } from './dialogs';
import { useUploadIds, useUploadQueue } from './uploads';

const ICONS = {
  pause: { name: 'pause-circle-outline', symbol: 'pause.circle' },
  resume: { name: 'play-circle-outline', symbol: 'play.circle' },
  retry: { name: 'refresh', symbol: 'arrow.clockwise' },
  keepBoth: { name: 'copy-outline', symbol: 'doc.on.doc' },
  cancel: { name: 'close', symbol: 'xmark' },
} satisfies Record<string, MenuAction['icon']>;

export interface UploadAction extends MenuAction {
  icon: { name: IconName; symbol: string };
  /** The accessibility label, which names the file. */
  label: string;
}

function useCancelConfirmation(): (
  uploadIds: string[],
  title: string,
  message: string,
) => Promise<void> {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  return async (uploadIds, title, message) => {
    const labels = { confirmLabel: t('uploads.discard'), cancelLabel: t('uploads.keep') };
    if (await showDialog({ title, message, ...labels })) queue.cancelUploads(uploadIds);
  };
}

/** `stateActions` are the ones that apply to the upload's state, the most useful one first. */
export function useUploadActions(upload: Upload): {
  stateActions: UploadAction[];
  cancelAction: UploadAction;
} {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const confirmCancel = useCancelConfirmation();
  const { id, name } = upload;
  const stateActions = [
    (isRetryable(upload) || isWaitingForRetry(upload)) && {
      title: t('common.retry'),
      label: t('uploads.retryFile', { name }),
      icon: ICONS.retry,
      onSelect: () => queue.resumeUploads([id]),
    },
    isActive(upload) && {
      title: t('uploads.pause'),
      label: t('uploads.pauseFile', { name }),
      icon: ICONS.pause,
      onSelect: () => queue.pauseUploads([id]),
    },
    isPaused(upload) && {
      title: t('uploads.resume'),
      label: t('uploads.resumeFile', { name }),
      icon: ICONS.resume,
      onSelect: () => queue.resumeUploads([id]),
    },
  ].filter((action) => action !== false);
  const cancelAction = {
    title: t('uploads.cancel'),
    label: t('uploads.cancelFile', { name }),
    icon: ICONS.cancel,
    isDestructive: true,
    onSelect: () =>
      void confirmCancel([id], t('uploads.cancelTitle'), t('uploads.cancelMessage', { name })),
  };
  return { stateActions, cancelAction };
}

type BulkActionName = keyof typeof ICONS;

/** An action that applies to no upload is disabled. */
export function useBulkUploadActions(): Record<BulkActionName, MenuAction> {
  const { t } = useTranslation();
  const queue = useUploadQueue();
  const confirmCancel = useCancelConfirmation();
  const activeIds = useUploadIds(isActive);
  const pausedIds = useUploadIds(isPaused);
  const retryableIds = useUploadIds(isRetryable);
  const conflictIds = useUploadIds(hasNameConflict);
  const unfinishedIds = useUploadIds(isUnfinished);
  return {
    pause: {
      title: t('uploads.pauseAll'),
      icon: ICONS.pause,
      isDisabled: activeIds.length === 0,
      onSelect: () => queue.pauseUploads(activeIds),
    },
    resume: {
      title: t('uploads.resumeAll'),
      icon: ICONS.resume,
      isDisabled: pausedIds.length === 0,
      onSelect: () => queue.resumeUploads(pausedIds),
    },
    retry: {
      title: t('uploads.retryAll'),
      icon: ICONS.retry,
      isDisabled: retryableIds.length === 0,
      onSelect: () => queue.resumeUploads(retryableIds),
    },
    keepBoth: {
      title: t('uploads.keepBothForAll'),
      icon: ICONS.keepBoth,
      isDisabled: conflictIds.length === 0,
      onSelect: () => queue.resolveNameConflicts(conflictIds),
    },
    cancel: {
      title: t('uploads.cancelAll'),
      icon: ICONS.cancel,
      isDestructive: true,
      isDisabled: unfinishedIds.length === 0,
      onSelect: () =>
        void confirmCancel(
          unfinishedIds,
          t('uploads.cancelAllTitle'),
          t('uploads.cancelAllMessage', { count: unfinishedIds.length }),
        ),
    },
  };
}

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FilePicker, PickedFile } from '@/lib/services/uploads/types';
import type { UploadQueue } from '@/lib/uploads/queue';
import type { QueueState } from '@/lib/uploads/repository';
import { isCancelled, isUnfinished } from '@/lib/uploads/states';
import type { UploadSummary } from '@/lib/uploads/summary';
import type { Upload } from '@/lib/uploads/types';

import { createRequiredContext } from './requiredContext';
import { useServices } from './services';
import { showToast } from './toasts';

export const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>('UploadQueueContext');

/** Re-renders only if the selection differs in a shallow comparison. */
function useQueueSelector<Selection>(selector: (state: QueueState) => Selection): Selection {
  return useStore(useUploadQueue().repository.store, useShallow(selector));
}

function findUpload({ uploads }: QueueState, uploadId: string): Upload | undefined {
  const upload = uploads.get(uploadId);
  return upload && !isCancelled(upload) ? upload : undefined;
}

/** Returns `undefined` once the upload is cancelled. */
export function useUpload(uploadId: string): Upload | undefined {
  return useQueueSelector((state) => findUpload(state, uploadId));
}

/** Returns the ids of the summary's uploads that match `predicate`. */
export function useUploadIds(predicate: (upload: Upload) => boolean): string[] {
  return useQueueSelector((state) => state.summaryUploads.filter(predicate).map(({ id }) => id));
}

/**
 * `listedAt` is the time at which the folder's items were loaded. An upload that finished later
 * is included, so that its row stays until the file's row replaces it.
 */
export function useFolderUploadIds(folderId: string, listedAt = Infinity): string[] {
  return useUploadIds(
    (upload) =>
      upload.folderId === folderId && (isUnfinished(upload) || (upload.finishedAt ?? 0) > listedAt),
  );
}

export function useUnfinishedUploadCount(): number {
  return useQueueSelector((state) => state.summaryUploads.filter(isUnfinished).length);
}

export function useUploadSummary(): UploadSummary {
  return useQueueSelector((state) => state.summary);
}

/** A picker that fails shows a toast and resolves with an empty list. */
export function useFilePicker(): FilePicker {
  const { t } = useTranslation();
  const { pickDocuments, pickPhotos, discardPickedFile } = useServices();
  const reportFailure = (): PickedFile[] => {
    showToast({ message: t('uploads.pickFailed'), isError: true });
    return [];
  };
  return {
    pickDocuments: (mimeTypes) => pickDocuments(mimeTypes).catch(reportFailure),
    pickPhotos: (options) => pickPhotos(options).catch(reportFailure),
    discardPickedFile,
  };
}

import { hasErrorCode, isTransientError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

import { transferBatch } from './batches';
import type { UploadGroup } from './batchPlanner';
import type { UploadContext } from './context';
import { getUploadErrorCode, LocalCopyError } from './errors';
import { retryWithBackoff } from './retry';
import { isPending } from './states';
import { transferFile } from './transfer';
import type { Upload, UploadErrorCode } from './types';

/** The server refuses an upload with these codes before it reserves quota. */
const CREATION_ERROR_CODES: UploadErrorCode[] = ['name_conflict', 'quota_exceeded'];

/** A job never rejects, and can be repeated if the app is killed at any point of it. */
export type Job = (context: UploadContext, upload: Upload, signal: AbortSignal) => Promise<void>;

export async function inspectLocalCopy(
  { localCopies }: UploadContext,
  uploadId: string,
): Promise<Pick<Upload, 'sizeBytes' | 'copyModifiedAt'>> {
  const info = await localCopies.getInfo(uploadId);
  if (!info) throw new LocalCopyError('copy_failed', `copy of uploadId=${uploadId} is missing`);
  return { sizeBytes: info.sizeBytes, copyModifiedAt: info.modifiedAt };
}

/** Ignores a failure, because signing out deletes every remaining copy. */
export async function deleteLocalFiles(
  { localCopies, services }: UploadContext,
  { id, sourceUri }: Upload,
): Promise<void> {
  await Promise.allSettled([
    localCopies.deleteCopy(id),
    sourceUri && services.discardPickedFile(sourceUri),
  ]);
}

function retryRequests<Result>(
  { repository }: UploadContext,
  { id }: Upload,
  signal: AbortSignal,
  runAttempt: (resetBackoff: () => void) => Promise<Result>,
): Promise<Result> {
  return retryWithBackoff(runAttempt, {
    signal,
    onBackoffStart: (retryAt, error) =>
      repository.updateInMemory(id, { retryAt, errorCode: getUploadErrorCode(error) }),
    onBackoffEnd: () =>
      repository.updateUploads([id], { retryAt: undefined, errorCode: undefined }),
  });
}

/** Turns the picked file into a durable local copy. */
export async function runImportJob(
  context: UploadContext,
  { id, sourceUri }: Upload,
): Promise<void> {
  const { repository, storage, localCopies } = context;
  try {
    // The upload is stored first, so that no copy exists without one.
    await storage.flushWrites();
    if (sourceUri && !(await localCopies.getInfo(id))) await localCopies.importFile(id, sourceUri);
    const copyFields = await inspectLocalCopy(context, id);
    const isPreparing = repository.getUpload(id)?.state === 'preparing';
    repository.updateUploads([id], {
      ...copyFields,
      ...(isPreparing && { state: 'queued' }),
      sourceUri: undefined,
    });
  } catch {
    repository.updateUploads(repository.filterIds([id], isPending), {
      state: 'failed',
      errorCode: 'copy_failed',
    });
  }
}

async function finishUpload(
  context: UploadContext,
  upload: Upload,
  file: Schemas['FileResponse'],
): Promise<void> {
  await deleteLocalFiles(context, upload);
  const folderId = file.folderId ?? upload.folderId;
  const location = { name: file.name, folderId, isRelocated: folderId !== upload.folderId };
  context.repository.updateUploads([upload.id], {
    ...location,
    state: 'done',
    sentBytes: upload.sizeBytes,
    fileId: file.id,
    finishedAt: Date.now(),
  });
  context.onUploaded(location);
}

function failUpload(
  { repository }: UploadContext,
  uploadId: string,
  errorCode: UploadErrorCode,
): void {
  const hasReservation = !CREATION_ERROR_CODES.includes(errorCode);
  repository.updateUploads([uploadId], { state: 'failed', errorCode, hasReservation });
}

function requeueUploads({ repository }: UploadContext, uploadIds: string[]): void {
  const startedIds = repository.filterIds(uploadIds, ({ state }) => state === 'uploading');
  repository.updateUploads(startedIds, { state: 'queued' });
}

export async function runTransferJob(
  context: UploadContext,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const { repository } = context;
  const { id } = upload;
  const requeueUpload = (error: unknown): never => {
    requeueUploads(context, [id]);
    throw error;
  };
  repository.updateUploads([id], { hasReservation: true });
  try {
    const file = await retryRequests(context, upload, signal, (resetBackoff) =>
      transferFile(context, upload, { signal, onPartStored: resetBackoff }).catch(requeueUpload),
    );
    await finishUpload(context, upload, file);
  } catch (error) {
    if (!signal.aborted) failUpload(context, id, getUploadErrorCode(error));
  }
}

function excludeFromBatches({ repository }: UploadContext, uploadIds: string[]): void {
  uploadIds.forEach((id) => repository.updateInMemory(id, { isExcludedFromBatches: true }));
}

/** Makes one attempt. `runTransferJob` takes over during a backoff and for an excluded upload. */
export async function runBatchJob(
  context: UploadContext,
  uploads: UploadGroup,
  signal: AbortSignal,
): Promise<void> {
  const { repository, batchPlanner } = context;
  const uploadIds = uploads.map(({ id }) => id);
  const onRefused = ({ id, code }: Schemas['ItemFailure']): void => {
    if (!CREATION_ERROR_CODES.includes(code)) excludeFromBatches(context, [id]);
    else if (!signal.aborted) failUpload(context, id, code);
  };
  repository.updateUploads(uploadIds, { hasReservation: true });
  try {
    const filesByUploadId = await transferBatch(context, uploads, { signal, onRefused });
    batchPlanner.resetBackoff();
    await Promise.all(
      uploads.map((upload) => {
        const file = filesByUploadId[upload.id];
        return file && finishUpload(context, upload, file);
      }),
    );
  } catch (error) {
    if (signal.aborted) return;
    if (isTransientError(error)) batchPlanner.startBackoff();
    else excludeFromBatches(context, uploadIds);
  } finally {
    requeueUploads(context, uploadIds);
  }
}

/** Deletes a cancelled upload's local files and releases its quota. */
export async function runCleanupJob(
  context: UploadContext,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  await deleteLocalFiles(context, upload);
  if (upload.hasReservation) {
    try {
      await retryRequests(context, upload, signal, () =>
        context.api
          .delete('/uploads/{upload_id}', { path: { upload_id: upload.id }, signal })
          .catch((error: unknown) => {
            if (!hasErrorCode(error, 'not_found')) throw error;
          }),
      );
    } catch {
      // A refusal is final: the upload is complete, or the server expires it.
      if (signal.aborted) return;
    }
  }
  context.repository.removeUpload(upload.id);
}

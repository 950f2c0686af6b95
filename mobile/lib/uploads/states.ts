import type { Upload, UploadErrorCode } from './types';

/** Failures that the same request would only repeat. */
const PERMANENT_ERROR_CODES: (UploadErrorCode | undefined)[] = [
  'copy_changed',
  'file_too_large',
  'invalid_name',
  'name_conflict',
  'part_conflict',
];

export function isTransferable({ state }: Upload): boolean {
  return state === 'queued' || state === 'uploading';
}

/** Whether the upload continues without the user. */
export function isActive(upload: Upload): boolean {
  return upload.state === 'preparing' || isTransferable(upload);
}

export function isPaused({ state }: Upload): boolean {
  return state === 'paused';
}

export function isPending(upload: Upload): boolean {
  return isActive(upload) || isPaused(upload);
}

export function isFailed({ state }: Upload): boolean {
  return state === 'failed';
}

export function isDone({ state }: Upload): boolean {
  return state === 'done';
}

export function isCancelled({ state }: Upload): boolean {
  return state === 'cancelled';
}

export function isUnfinished(upload: Upload): boolean {
  return isPending(upload) || isFailed(upload);
}

export function isRetryable(upload: Upload): boolean {
  return isFailed(upload) && !PERMANENT_ERROR_CODES.includes(upload.errorCode);
}

export function hasNameConflict(upload: Upload): boolean {
  return isFailed(upload) && upload.errorCode === 'name_conflict';
}

export function isWaitingForRetry({ retryAt }: Upload): boolean {
  return retryAt !== undefined;
}

/** A paused upload is imported too, because the system can purge its picked file. */
export function needsImport(upload: Upload): boolean {
  return upload.sourceUri !== undefined && isPending(upload);
}

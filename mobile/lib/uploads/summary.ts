import type { QueueState } from './repository';
import { isActive, isDone, isFailed, isPaused, isUnfinished, isWaitingForRetry } from './states';
import type { Upload } from './types';

export interface UploadSummary {
  activeCount: number;
  pausedCount: number;
  failedCount: number;
  doneCount: number;
  /** The byte counts exclude failed uploads. */
  sizeBytes: number;
  sentBytes: number;
  /** Whether an upload waits for a retry and none is being sent. */
  isStalled: boolean;
  lastFinishedAt: number;
}

/** Returns the unfinished uploads, and those that finished since the queue was last idle. */
export function listBatchUploads({ uploads, batchStartedAt }: QueueState): Upload[] {
  return Array.from(uploads.values()).filter(
    (upload) => isUnfinished(upload) || (upload.finishedAt ?? 0) >= batchStartedAt,
  );
}

export function summarizeUploads(uploads: Upload[]): UploadSummary {
  const countedUploads = uploads.filter((upload) => !isFailed(upload));
  return {
    activeCount: uploads.filter(isActive).length,
    pausedCount: uploads.filter(isPaused).length,
    failedCount: uploads.length - countedUploads.length,
    doneCount: uploads.filter(isDone).length,
    sizeBytes: countedUploads.reduce((sum, upload) => sum + upload.sizeBytes, 0),
    sentBytes: countedUploads.reduce((sum, upload) => sum + upload.sentBytes, 0),
    isStalled:
      uploads.some(isWaitingForRetry) && !uploads.some(({ state }) => state === 'uploading'),
    lastFinishedAt: uploads.reduce((latest, { finishedAt = 0 }) => Math.max(latest, finishedAt), 0),
  };
}

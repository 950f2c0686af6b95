import { sumValues } from '@/lib/numbers';

import { isActive, isDone, isFailed, isPaused, isWaitingForRetry } from './states';
import type { Upload } from './types';

export type ByteCounts = Pick<Upload, 'sentBytes' | 'sizeBytes'>;

export interface UploadSummary {
  activeCount: number;
  pausedCount: number;
  failedCount: number;
  doneCount: number;
  /** The byte counts exclude failed uploads. */
  sizeBytes: number;
  sentBytes: number;
  /** From 0 to 1. Half of it counts files, so that it also advances while small files are sent. */
  progress: number;
  /** Whether an upload waits for a retry and none is being sent. */
  isStalled: boolean;
  lastFinishedAt: number;
}

/** Returns a value from 0 to 1. */
export function computeUploadProgress({ sentBytes, sizeBytes }: ByteCounts): number {
  return sizeBytes === 0 ? 0 : sentBytes / sizeBytes;
}

export function summarizeUploads(uploads: Upload[]): UploadSummary {
  const countedUploads = uploads.filter((upload) => !isFailed(upload));
  const sizeBytes = sumValues(countedUploads.map((upload) => upload.sizeBytes));
  const sentBytes = sumValues(countedUploads.map((upload) => upload.sentBytes));
  const fileProgress =
    sumValues(
      countedUploads.map((upload) => (isDone(upload) ? 1 : computeUploadProgress(upload))),
    ) / Math.max(countedUploads.length, 1);
  return {
    activeCount: uploads.filter(isActive).length,
    pausedCount: uploads.filter(isPaused).length,
    failedCount: uploads.length - countedUploads.length,
    doneCount: uploads.filter(isDone).length,
    sizeBytes,
    sentBytes,
    progress: (fileProgress + computeUploadProgress({ sentBytes, sizeBytes })) / 2,
    isStalled:
      uploads.some(isWaitingForRetry) && !uploads.some(({ state }) => state === 'uploading'),
    lastFinishedAt: uploads.reduce((latest, { finishedAt = 0 }) => Math.max(latest, finishedAt), 0),
  };
}

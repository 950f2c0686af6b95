import { clampValue, sumValues } from '@/lib/numbers';
import { computeBackoffDelay } from '@/lib/timing';

import type { Upload } from './types';

// The server's limits for one batch.
const MAX_BATCH_FILE_COUNT = 100;
const MAX_BATCH_SIZE_BYTES = 8 * 1024 ** 2;
// An interruption discards a whole batch, and a newly picked file waits for it.
const TARGET_DURATION_MILLISECONDS = 2000;
const MIN_BATCH_SIZE_BYTES = 256 * 1024;

export type UploadGroup = [Upload, ...Upload[]];

export function sumSizes(uploads: Upload[]): number {
  return sumValues(uploads.map(({ sizeBytes }) => sizeBytes));
}

/** Forms batches whose size follows the speed of the connection. */
export class BatchPlanner {
  private maxSizeBytes = MIN_BATCH_SIZE_BYTES;
  private failureCount = 0;
  private retryAt = 0;

  recordTransfer(sizeBytes: number, durationMilliseconds: number): void {
    const targetBytes =
      (sizeBytes * TARGET_DURATION_MILLISECONDS) / Math.max(durationMilliseconds, 1);
    this.maxSizeBytes = clampValue(targetBytes, MIN_BATCH_SIZE_BYTES, MAX_BATCH_SIZE_BYTES);
  }

  resetSize(): void {
    this.maxSizeBytes = MIN_BATCH_SIZE_BYTES;
  }

  /** Until the backoff ends, files are sent alone. Concurrent failures count as one. */
  startBackoff(): void {
    this.resetSize();
    if (Date.now() < this.retryAt) return;
    this.failureCount += 1;
    this.retryAt = Date.now() + computeBackoffDelay(this.failureCount);
  }

  resetBackoff(): void {
    this.failureCount = 0;
  }

  /** Returns the groups to start. Each takes one of `slotCount` slots, as each running job does. */
  groupUploads(
    uploads: Upload[],
    slotCount: number,
    runningJobs: ReadonlyMap<string, object>,
  ): UploadGroup[] {
    const isBatching = uploads.length > slotCount && Date.now() >= this.retryAt;
    const countedJobs = new Set<object>();
    const groups: UploadGroup[] = [];
    for (const upload of uploads) {
      const job = runningJobs.get(upload.id);
      const lastGroup = groups.at(-1);
      if (job) countedJobs.add(job);
      else if (isBatching && lastGroup && this.fitsBatch([...lastGroup, upload])) {
        lastGroup.push(upload);
      } else if (countedJobs.size + groups.length < slotCount) groups.push([upload]);
      else break;
    }
    return groups;
  }

  private fitsBatch(uploads: Upload[]): boolean {
    return (
      uploads.length <= MAX_BATCH_FILE_COUNT &&
      sumSizes(uploads) <= this.maxSizeBytes &&
      !uploads.some(({ isExcludedFromBatches }) => isExcludedFromBatches)
    );
  }
}

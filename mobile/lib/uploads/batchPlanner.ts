import { sumValues } from '@/lib/numbers';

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

  recordTransfer(sizeBytes: number, durationMilliseconds: number): void {
    const targetBytes =
      (sizeBytes * TARGET_DURATION_MILLISECONDS) / Math.max(durationMilliseconds, 1);
    this.maxSizeBytes = Math.min(Math.max(targetBytes, MIN_BATCH_SIZE_BYTES), MAX_BATCH_SIZE_BYTES);
  }

  resetSize(): void {
    this.maxSizeBytes = MIN_BATCH_SIZE_BYTES;
  }

  /**
   * Returns the first `maxGroupCount` groups. The uploads of a running job form one group. Waiting
   * ones share a group only if there are more `uploads` than `maxGroupCount`.
   */
  groupUploads(
    uploads: Upload[],
    maxGroupCount: number,
    runningJobs: ReadonlyMap<string, object>,
  ): UploadGroup[] {
    const canJoinGroup = (group: UploadGroup, upload: Upload): boolean => {
      const job = runningJobs.get(upload.id);
      if (job !== runningJobs.get(group[0].id)) return false;
      return (
        job !== undefined || (uploads.length > maxGroupCount && this.fitsBatch([...group, upload]))
      );
    };
    const groups: UploadGroup[] = [];
    for (const upload of uploads) {
      const lastGroup = groups.at(-1);
      if (lastGroup && canJoinGroup(lastGroup, upload)) lastGroup.push(upload);
      else if (groups.length < maxGroupCount) groups.push([upload]);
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

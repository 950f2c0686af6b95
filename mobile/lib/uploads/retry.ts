import { hasErrorCode, isTransientError } from '@/lib/api/errors';
import { computeBackoffDelay, waitForDelay } from '@/lib/timing';

const MAX_REJECTION_COUNT = 5;

interface RetryOptions {
  signal: AbortSignal;
  onBackoffStart: (retryAt: number, error: unknown) => void;
  onBackoffEnd: () => void;
}

/** Whether a new attempt can repair the cause: an expired upload or token, or a damaged part. */
function isRecoverableRejection(error: unknown): boolean {
  return hasErrorCode(
    error,
    'not_found',
    'invalid_token',
    'upload_incomplete',
    'invalid_part',
    'digest_mismatch',
  );
}

/** Retries a transient error without limit, and up to `MAX_REJECTION_COUNT` rejections. */
export async function retryWithBackoff<Result>(
  runAttempt: (resetBackoff: () => void) => Promise<Result>,
  { signal, onBackoffStart, onBackoffEnd }: RetryOptions,
): Promise<Result> {
  let failureCount = 0;
  let rejectionCount = 0;
  const resetBackoff = (): void => {
    failureCount = 0;
  };
  while (!signal.aborted) {
    try {
      return await runAttempt(resetBackoff);
    } catch (error) {
      if (isRecoverableRejection(error)) rejectionCount += 1;
      else if (!isTransientError(error)) throw error;
      if (signal.aborted || rejectionCount > MAX_REJECTION_COUNT) throw error;
      failureCount += 1;
      const delay = computeBackoffDelay(failureCount);
      onBackoffStart(Date.now() + delay, error);
      await waitForDelay(delay, signal);
      onBackoffEnd();
    }
  }
  throw new Error(`retry was aborted at failureCount=${failureCount}`);
}

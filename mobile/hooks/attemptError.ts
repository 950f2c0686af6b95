import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import { getErrorMessage } from '@/lib/errorMessages';

import { useCountdown } from './countdown';

interface AttemptError {
  errorMessage?: string;
  isLocked: boolean;
}

/** Describes a failed credential check. A lockout names the time left and clears when it ends. */
export function useAttemptError({
  error,
  submittedAt,
}: Pick<UseMutationResult, 'error' | 'submittedAt'>): AttemptError {
  const { t } = useTranslation();
  const lockSeconds = error instanceof ApiError ? error.details.retryAfterSeconds : null;
  const remainingSeconds = useCountdown(lockSeconds ? submittedAt + lockSeconds * 1000 : undefined);
  if (remainingSeconds > 0) {
    const retryHint = t('account.signIn.retryIn', { count: Math.ceil(remainingSeconds / 60) });
    return { errorMessage: `${getErrorMessage(error)} ${retryHint}`, isLocked: true };
  }
  return {
    errorMessage: error && !lockSeconds ? getErrorMessage(error) : undefined,
    isLocked: false,
  };
}

import { ApiError, type ErrorCode } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

/** A code from a newer server gets the generic message. */
export function translateErrorCode(code: ErrorCode): string {
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}

export function getErrorMessage(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error.code : 'internal_error');
}

import { ApiError } from '@/lib/api/errors';

import type { LocalErrorCode, UploadErrorCode } from './types';

export class LocalCopyError extends Error {
  constructor(
    readonly code: LocalErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'LocalCopyError';
  }
}

export function getUploadErrorCode(error: unknown): UploadErrorCode {
  return error instanceof ApiError || error instanceof LocalCopyError
    ? error.code
    : 'internal_error';
}

import type { Schemas } from './types';

export type ErrorCode = Schemas['ErrorCode'] | 'network_error';

type ErrorDetails = Omit<Schemas['ErrorResponse'], 'code' | 'message'>;

export class ApiError extends Error {
  /** `status` is 0 when no response arrived. */
  constructor(
    readonly code: ErrorCode,
    readonly status: number,
    message: string = code,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function createNetworkError(cause: unknown): ApiError {
  return new ApiError('network_error', 0, `request failed without a response: ${String(cause)}`);
}

function parseErrorBody(bodyText: string): Partial<Schemas['ErrorResponse']> | null {
  try {
    return JSON.parse(bodyText) as Partial<Schemas['ErrorResponse']> | null;
  } catch {
    return null;
  }
}

/** A body without a `code` comes from a proxy, not from the API. */
export function parseErrorResponse(status: number, bodyText: string): ApiError {
  const { code, message, ...details } = parseErrorBody(bodyText) ?? {};
  return new ApiError(
    code ?? 'service_unavailable',
    status,
    message ?? `status=${status}`,
    details,
  );
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && ([0, 408, 429].includes(error.status) || error.status >= 500);
}

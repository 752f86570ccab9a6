import type { ApiFailure, ErrorCode } from './generated';

/** `offline` covers every answer that did not come from the Aplomb server. */
export type FailureCode = ErrorCode | 'offline' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly failure?: ApiFailure,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

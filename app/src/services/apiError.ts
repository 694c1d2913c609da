import type { ErrorCode } from '@reply-coach/core';

/** The server's codes, and the two ways of getting no answer from it. */
type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status?: number,
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal';
}

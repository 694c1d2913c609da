import type { ErrorBody, ErrorCode } from '@reply-coach/core';

const STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  premium_required: 403,
  profile_required: 403,
  not_found: 404,
  conflict: 409,
  list_full: 409,
  too_large: 413,
  free_limit: 429,
  fair_use: 429,
  photo_limit: 429,
  rate_limited: 429,
  internal: 500,
  ai_bad_answer: 502,
  ai_unavailable: 503,
  unavailable: 503,
  ai_timeout: 504,
};

/** A refusal or failure whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly status: number = STATUS[code],
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

export function notFound(): ApiError {
  return new ApiError('not_found', 'That could not be found. It may have been deleted.');
}

/** A service that we depend on has failed. The cause is logged, and never shown. */
export function unavailable(message: string, cause: unknown): ApiError {
  return Object.assign(new ApiError('unavailable', message), { cause });
}

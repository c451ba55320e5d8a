import type { ApiSchemas } from './schemas';

/** The server's error codes, and the failures that leave no usable reply. */
export type ApiErrorCode =
  ApiSchemas['ErrorCode'] | 'timeout' | 'unreachable' | 'invalidResponse' | 'cancelled';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** From the `Retry-After` header of a rate-limited request. */
    readonly retryAfterS: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasApiErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Resolves to null when `request` fails with `code`. */
export async function ignoreApiError<Result>(
  request: Promise<Result>,
  code: ApiErrorCode,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasApiErrorCode(error, code)) return null;
    throw error;
  }
}

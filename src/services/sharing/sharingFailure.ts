import { StorageFullError } from '@/adapters/fileStore';
import { ApiError, type ApiErrorCode } from '@/api/apiError';
import { BundleError } from '@/formats/bundle/bundleError';
import { SampleFileError } from '@/formats/sampleFile';
import type { SharingFailure } from '@/types/sharing';

const FAILURES_BY_API_CODE: Record<ApiErrorCode, SharingFailure> = {
  timeout: 'timeout',
  requestTimeout: 'timeout',
  unreachable: 'unreachable',
  invalidResponse: 'serverError',
  internalError: 'serverError',
  serviceUnavailable: 'serverError',
  uploadLocked: 'serverError',
  uploadIncomplete: 'serverError',
  uploadOffsetMismatch: 'serverError',
  uploadLengthMismatch: 'serverError',
  checksumMismatch: 'serverError',
  unauthorized: 'unauthorized',
  invalidEmail: 'invalidEmail',
  incorrectCode: 'incorrectCode',
  codeExpired: 'codeExpired',
  tooManyAttempts: 'tooManyAttempts',
  tooManyCodeRequests: 'tooManyAttempts',
  invalidHandle: 'invalidHandle',
  handleTaken: 'handleTaken',
  userNotFound: 'userNotFound',
  quotaExceeded: 'quotaExceeded',
  tooManyPendingItems: 'tooManyPendingItems',
  bundleTooLarge: 'bundleTooLarge',
  mediaNotFound: 'itemUnavailable',
  inboxItemNotFound: 'itemUnavailable',
  cancelled: 'unexpected',
  invalidRequest: 'unexpected',
  routeNotFound: 'unexpected',
  methodNotAllowed: 'unexpected',
  requestTooLarge: 'unexpected',
  rangeNotSatisfiable: 'unexpected',
  firmwareNotFound: 'unexpected',
};

export function classifyFailure(error: unknown): SharingFailure {
  if (error instanceof ApiError) return FAILURES_BY_API_CODE[error.code];
  if (error instanceof BundleError) return error.code;
  if (error instanceof SampleFileError) return 'sessionUnreadable';
  if (error instanceof StorageFullError) return 'storageFull';
  return 'unexpected';
}

/** True when the same request may succeed later without the user doing anything. */
export function isTransientFailure(failure: SharingFailure): boolean {
  return failure === 'timeout' || failure === 'unreachable' || failure === 'serverError';
}

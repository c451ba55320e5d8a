import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { classifyFailure, isTransientFailure } from '@/services/sharing/sharingFailure';
import type { SharingRuntime } from '@/stores/sharing/sharingRuntime';

import { useAppRuntime } from './useAppRuntime';
import { useFormatters } from './useFormatters';

/** The server's rate limits last at most an hour. */
const DEFAULT_RETRY_AFTER_S = 3600;

export interface SharingRequest<Variables> {
  start(variables: Variables, onDone?: () => void): void;
  isPending: boolean;
  /** The user's message for the last failure. */
  errorMessage: string | undefined;
  /** True when the last failure was the network's or the server's. */
  hasTransientError: boolean;
  clearError(): void;
}

/** Returns the function that gives the user's message for an error of a sharing operation. */
export function useSharingErrorMessage(): (error: Error) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return useCallback(
    (error) => {
      const retryAfterS = (error instanceof ApiError && error.retryAfterS) || DEFAULT_RETRY_AFTER_S;
      const duration = formatDuration(retryAfterS);
      return t(`account.failure.${classifyFailure(error)}`, { duration });
    },
    [t, formatDuration],
  );
}

/** Runs a user's request whose failure the caller shows in place, such as under a field. */
export function useSharingRequest<Variables = void, Result = void>(
  run: (sharing: SharingRuntime, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): SharingRequest<Variables> {
  const { context, sharing } = useAppRuntime();
  const getErrorMessage = useSharingErrorMessage();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (variables: Variables) => run(sharing, variables),
    onSuccess,
    onError(cause) {
      if (classifyFailure(cause) === 'unexpected') context.reportError(cause);
    },
  });
  return {
    start(variables, onDone) {
      // The keyboard's return key stays active while the button is disabled.
      if (!isPending) mutate(variables, { onSuccess: onDone });
    },
    isPending,
    errorMessage: error ? getErrorMessage(error) : undefined,
    hasTransientError: error !== null && isTransientFailure(classifyFailure(error)),
    clearError() {
      if (error) reset();
    },
  };
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { StorageFullError } from '@/adapters/fileStore';
import type { ServiceContext } from '@/services/serviceContext';
import { showToast } from '@/stores/toastStore';

import { useAppRuntime } from './useAppRuntime';

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Returns the user's message for an expected error, or undefined for an unexpected one. */
  getErrorMessage?: (error: Error) => string | undefined;
}

/** Runs a user's action through `mutate`. A failure shows a toast, and is reported if unexpected. */
export function useAction<Variables = void, Result = void>(
  run: (context: ServiceContext, variables: Variables) => Promise<Result>,
  { onSuccess, getErrorMessage }: ActionOptions<Result> = {},
): UseMutationResult<Result, Error, Variables> {
  const { t } = useTranslation();
  const { context } = useAppRuntime();
  return useMutation({
    mutationFn: (variables: Variables) => run(context, variables),
    onSuccess: (result) => onSuccess?.(result),
    onError(error) {
      const message =
        error instanceof StorageFullError ? t('common.storageFull') : getErrorMessage?.(error);
      if (message === undefined) context.reportError(error);
      showToast({ message: message ?? t('common.actionFailed'), tone: 'danger' });
    },
  });
}

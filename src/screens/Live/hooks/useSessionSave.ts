import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { StorageFullError } from '@/adapters/fileStore';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { SessionError } from '@/services/sessions/sessionError';
import { showToast } from '@/stores/toastStore';

/** Runs an action that saves a recording, then opens its session. */
export function useSessionSave<Variables = void>(
  saveRecording: (variables: Variables) => Promise<string>,
): UseMutationResult<string, Error, Variables> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context, adapters } = useAppRuntime();

  // Not a `useAction`, whose toast would cover the card of the unsaved recording.
  return useMutation({
    mutationFn: saveRecording,
    onSuccess: (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
    onError(error) {
      adapters.deviceControls.playHaptic('warning');
      const isExpected = error instanceof SessionError || error instanceof StorageFullError;
      if (!isExpected) context.reportError(error);
      // A recording without samples is deleted, so it gets no card.
      if (error instanceof SessionError && error.code === 'noSamples') {
        showToast({ message: t('sessions.error.noSamples'), tone: 'danger' });
      }
    },
  });
}

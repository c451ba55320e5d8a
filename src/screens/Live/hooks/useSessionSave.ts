import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';

import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';

/** Runs an action that saves a recording, then opens its session. */
export function useSessionSave<Variables = void>(
  saveRecording: (variables: Variables) => Promise<string>,
): UseMutationResult<string, Error, Variables> {
  const navigation = useNavigation();
  const { getSessionErrorMessage } = useSessionLabels();
  return useAction((_context, variables: Variables) => saveRecording(variables), {
    onSuccess: (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
    getErrorMessage: getSessionErrorMessage,
  });
}

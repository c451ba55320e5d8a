import { useNavigation } from '@react-navigation/native';

import { useAppRuntime } from './useAppRuntime';
import { createScoringQuery } from './useSessionScoring';

/**
 * Returns a function that opens Session Detail. It reads the session first, so that the screen
 * enters with its content. After a failed read the screen opens all the same, and shows the error.
 */
export function useOpenSession(): (sessionId: string) => void {
  const navigation = useNavigation();
  const { context, queryClient } = useAppRuntime();
  return (sessionId) =>
    void queryClient
      .prefetchQuery(createScoringQuery(context, sessionId))
      .then(() => navigation.navigate('SessionDetail', { sessionId }));
}

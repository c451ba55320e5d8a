import { useNavigation } from '@react-navigation/native';

import { useAppRuntime } from './useAppRuntime';
import { createScoringQuery } from './useSessionScoring';

/**
 * Returns a function that opens Session Detail. It reads the session first, so that the screen
 * enters with its content. A failed read also opens the screen, which shows the error.
 */
export function useOpenSession(): (sessionId: string) => void {
  const navigation = useNavigation();
  const { context, queryClient } = useAppRuntime();

  async function openSession(sessionId: string): Promise<void> {
    await queryClient.prefetchQuery(createScoringQuery(context, sessionId));
    // A read waits for any write, and the user may have navigated away in that time.
    if (navigation.isFocused()) navigation.navigate('SessionDetail', { sessionId });
  }

  return (sessionId) => void openSession(sessionId);
}

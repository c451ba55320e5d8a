import type { UseQueryResult } from '@tanstack/react-query';

import { loadSessionScoring, type SessionScoring } from '@/services/sessions/sessionScoring';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when the session does not exist. */
export function useSessionScoring(sessionId: string): UseQueryResult<SessionScoring | null> {
  return useDatabaseQuery(['sessionScoring', sessionId], (context) =>
    loadSessionScoring(context, sessionId),
  );
}

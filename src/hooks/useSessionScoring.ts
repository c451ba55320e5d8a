import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/serviceContext';
import { loadSessionScoring, type SessionScoring } from '@/services/sessions/sessionScoring';

import { useAppRuntime } from './useAppRuntime';
import { createDatabaseQuery } from './useDatabaseQuery';

export function createScoringQuery(
  context: ServiceContext,
  sessionId: string,
): UseQueryOptions<SessionScoring | null> {
  return createDatabaseQuery(['sessionScoring', sessionId], () =>
    loadSessionScoring(context, sessionId),
  );
}

/** The data is null when the session does not exist. */
export function useSessionScoring(sessionId: string): UseQueryResult<SessionScoring | null> {
  return useQuery(createScoringQuery(useAppRuntime().context, sessionId));
}

import type { UseQueryResult } from '@tanstack/react-query';

import { loadSessionOverview, type SessionOverview } from '@/services/sessions/sessionOverview';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSessionOverview(): UseQueryResult<SessionOverview> {
  return useDatabaseQuery(['sessionOverview'], loadSessionOverview);
}

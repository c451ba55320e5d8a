import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { getLayoutKey } from '@/hooks/useComparison';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { type LapCatalog, loadLapCatalog } from '@/services/comparison/lapCatalog';
import { listReceivedSessions, retimeReceivedSession } from '@/services/comparison/receivedLaps';
import type { LapOption } from '@/types/comparison';

export interface LapOptions {
  options: LapOption[];
  isLoading: boolean;
  hasUnreadableReceived: boolean;
}

function combineResults(results: UseQueryResult<LapOption[]>[]): LapOptions {
  return {
    options: results.flatMap((result) => result.data ?? []),
    isLoading: results.some((result) => result.isPending),
    hasUnreadableReceived: results.some((result) => result.isError),
  };
}

/**
 * Returns the catalog's laps and, once `includesAll`, the track's other laps and the received laps
 * of the same circuit. Those are slow to load, so they wait until the user may choose one.
 */
export function useLapOptions(
  { session, track, options: openingOptions }: LapCatalog,
  includesAll: boolean,
): LapOptions {
  const { context } = useAppRuntime();
  const queryOptions = { enabled: includesAll };
  const trackQuery = useDatabaseQuery(
    ['trackLapCatalog', session.id],
    () => loadLapCatalog(context, session.id, 'track'),
    queryOptions,
  );
  const options = trackQuery.data?.options ?? openingOptions;
  const sessionsQuery = useDatabaseQuery(
    ['receivedSessions', track.id],
    () => listReceivedSessions(context, track),
    queryOptions,
  );
  const received = useQueries({
    queries: (sessionsQuery.data ?? []).map((receivedSession) => ({
      queryKey: ['retimedLaps', receivedSession.id, getLayoutKey(track.layout)],
      queryFn: () => retimeReceivedSession(context, receivedSession, track.layout),
    })),
    combine: combineResults,
  });
  return {
    options: useMemo(() => [...options, ...received.options], [options, received.options]),
    isLoading:
      includesAll && (trackQuery.isPending || sessionsQuery.isPending || received.isLoading),
    hasUnreadableReceived: sessionsQuery.isError || received.hasUnreadableReceived,
  };
}

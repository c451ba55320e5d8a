import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { type LapCatalog, loadLapCatalog } from '@/services/comparison/lapCatalog';
import { listReceivedSessions, retimeReceivedSession } from '@/services/comparison/receivedLaps';
import type { TrackLayout } from '@/types/analysis';
import type { LapOption } from '@/types/comparison';

export interface LapOptions {
  options: LapOption[];
  isLoading: boolean;
  hasUnreadableReceived: boolean;
}

/** The parts of a layout that Track Setup can change, for a query key. */
export function getLayoutKey({ startLine, sectorBoundariesM }: TrackLayout): unknown[] {
  return [startLine, sectorBoundariesM];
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
  const trackQuery = useDatabaseQuery(['trackLapCatalog', session.id, includesAll], async () =>
    includesAll ? loadLapCatalog(context, session.id, 'track') : null,
  );
  const options = trackQuery.data?.options ?? openingOptions;
  const sessionsQuery = useDatabaseQuery(['receivedSessions', track.id, includesAll], async () =>
    includesAll ? listReceivedSessions(context, track) : [],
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

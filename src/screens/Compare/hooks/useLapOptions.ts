import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { LapCatalog } from '@/services/comparison/lapCatalog';
import { listReceivedSessions, retimeReceivedSession } from '@/services/comparison/receivedLaps';
import type { TrackLayout } from '@/types/analysis';
import type { LapOption } from '@/types/comparison';

export interface LapOptions {
  options: LapOption[];
  isLoadingReceived: boolean;
  hasUnreadableReceived: boolean;
}

/** The parts of a layout that Track Setup can change, for a query key. */
export function getLayoutKey({ startLine, sectorBoundariesM }: TrackLayout): unknown[] {
  return [startLine, sectorBoundariesM];
}

function combineResults(results: UseQueryResult<LapOption[]>[]): LapOptions {
  return {
    options: results.flatMap((result) => result.data ?? []),
    isLoadingReceived: results.some((result) => result.isPending),
    hasUnreadableReceived: results.some((result) => result.isError),
  };
}

/**
 * Returns the stored laps and, once `includesReceived`, the received laps of the same circuit.
 * Timing those reads their whole recordings, so it waits until the user may choose one.
 */
export function useLapOptions(
  { track, options }: LapCatalog,
  includesReceived: boolean,
): LapOptions {
  const { context } = useAppRuntime();
  const sessionsQuery = useDatabaseQuery(
    ['receivedSessions', track.id, includesReceived],
    async () => (includesReceived ? listReceivedSessions(context, track) : []),
  );
  const received = useQueries({
    queries: (sessionsQuery.data ?? []).map((session) => ({
      queryKey: ['retimedLaps', session.id, getLayoutKey(track.layout)],
      queryFn: () => retimeReceivedSession(context, session, track.layout),
    })),
    combine: combineResults,
  });
  return {
    options: useMemo(() => [...options, ...received.options], [options, received.options]),
    isLoadingReceived: includesReceived && (sessionsQuery.isPending || received.isLoadingReceived),
    hasUnreadableReceived: sessionsQuery.isError || received.hasUnreadableReceived,
  };
}

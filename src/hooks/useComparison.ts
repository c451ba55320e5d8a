import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type LapCatalog, loadLapCatalog } from '@/services/comparison/lapCatalog';
import { loadComparison } from '@/services/comparison/loadComparison';
import type { TrackLayout } from '@/types/analysis';
import { LAP_SIDES, type Comparison, type LapOption, type LapPair } from '@/types/comparison';

import { useAppRuntime } from './useAppRuntime';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The parts of a layout that Track Setup can change, for a query key. */
export function getLayoutKey({ startLine, sectorBoundariesM }: TrackLayout): unknown[] {
  return [startLine, sectorBoundariesM];
}

/** The laps that Compare can open with. The data is null for a session without a track. */
export function useOpeningLapCatalog(sessionId: string): UseQueryResult<LapCatalog | null> {
  return useDatabaseQuery(['lapCatalog', sessionId], (context) =>
    loadLapCatalog(context, sessionId, 'references'),
  );
}

/** The previous comparison stays on screen while another pair loads. */
export function useComparison(
  layout: TrackLayout,
  pair: LapPair<LapOption>,
): UseQueryResult<Comparison> {
  const { context } = useAppRuntime();
  const lapKeys = LAP_SIDES.map((side) => {
    const { id, timeMs, session } = pair[side];
    return [id, timeMs, session.sampleFilePath, session.vehicleTypeSnapshot];
  });
  return useQuery({
    queryKey: ['comparison', lapKeys, getLayoutKey(layout)],
    queryFn: () => loadComparison(context, layout, pair),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

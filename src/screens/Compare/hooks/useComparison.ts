import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { loadComparison } from '@/services/comparison/loadComparison';
import type { TrackLayout } from '@/types/analysis';
import { LAP_SIDES, type Comparison, type LapOption, type LapPair } from '@/types/comparison';

import { getLayoutKey } from './useLapOptions';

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

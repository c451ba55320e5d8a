import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { previewLaps } from '@/services/sessions/layoutDrafts';
import type { ScoredLap, TrackLayout } from '@/types/analysis';
import type { Session } from '@/types/session';

/** Keeps the laps of the previous layout while those of a new one are computed. */
export function useLapPreview(session: Session, layout: TrackLayout): UseQueryResult<ScoredLap[]> {
  const { context } = useAppRuntime();
  return useQuery({
    // An edit changes only the lines; the path is too large to hash on every render.
    queryKey: ['lapPreview', session.sampleFilePath, layout.startLine, layout.sectorBoundariesM],
    queryFn: () => previewLaps(context, session, layout),
    placeholderData: keepPreviousData,
    // The result also depends on the lap choices, which can change once the screen is closed.
    gcTime: 0,
  });
}

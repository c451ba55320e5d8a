import type { ReactElement } from 'react';

import { useComparison, useOpeningLapCatalog } from '@/hooks/useComparison';
import { useSessionTrace } from '@/hooks/useSessionTrace';
import { selectLapPair } from '@/services/comparison/selectLapPair';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { TrackLayout } from '@/types/analysis';
import type { LapOption, LapPair } from '@/types/comparison';
import type { Lap } from '@/types/session';

import { getCompareParams } from '../lapSelection';

interface ActionPreloaderProps {
  scoring: SessionScoring;
  /** The lap that Compare and Replay open with. */
  lap: Lap;
}

/** Draws nothing. Keeps the data of Compare and Replay in the query cache, so that both open with it. */
export function ActionPreloader({ scoring, lap }: ActionPreloaderProps): ReactElement | null {
  useSessionTrace(scoring.session, scoring.track, lap);
  const catalog = useOpeningLapCatalog(scoring.session.id).data;
  const { lapAId, lapBId } = getCompareParams(scoring, lap);
  const pair = catalog && selectLapPair(catalog, { a: lapAId, b: lapBId });
  return pair ? <ComparisonPreloader layout={catalog.track.layout} pair={pair} /> : null;
}

function ComparisonPreloader({
  layout,
  pair,
}: {
  layout: TrackLayout;
  pair: LapPair<LapOption>;
}): null {
  useComparison(layout, pair);
  return null;
}

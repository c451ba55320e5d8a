import type { ReactElement } from 'react';

import { useComparison, useOpeningLapCatalog } from '@/hooks/useComparison';
import { useSessionTrace } from '@/hooks/useSessionTrace';
import { selectLapPair } from '@/services/comparison/selectLapPair';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { TrackLayout } from '@/types/analysis';
import type { LapOption, LapPair } from '@/types/comparison';
import type { Lap } from '@/types/session';

import { getCompareParams, getTipCompareParams } from '../lapSelection';

interface ActionPreloaderProps {
  scoring: SessionScoring;
  /** The lap that the Compare and Replay buttons open. */
  lap: Lap;
}

interface ComparisonPreloaderProps {
  layout: TrackLayout;
  pair: LapPair<LapOption>;
}

/** Draws nothing. Keeps in the query cache the laps that Replay, Compare and each tip open with. */
export function ActionPreloader({ scoring, lap }: ActionPreloaderProps): ReactElement[] | null {
  useSessionTrace(scoring.session, scoring.track, lap);
  const catalog = useOpeningLapCatalog(scoring.session.id).data;
  if (!catalog) return null;
  return [
    getCompareParams(scoring, lap),
    ...scoring.tips.map((tip) => getTipCompareParams(scoring, tip)),
  ]
    .flatMap(({ lapAId, lapBId }) => selectLapPair(catalog, { a: lapAId, b: lapBId }) ?? [])
    .map((pair, index) => (
      <ComparisonPreloader key={index} layout={catalog.track.layout} pair={pair} />
    ));
}

function ComparisonPreloader({ layout, pair }: ComparisonPreloaderProps): null {
  useComparison(layout, pair);
  return null;
}

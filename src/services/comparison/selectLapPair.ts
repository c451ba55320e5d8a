import { findBestLap } from '@/analysis/scoring/lapStatistics';
import type { LapOption, LapPair } from '@/types/comparison';

import type { LapCatalog } from './lapCatalog';

type SelectionCatalog = Pick<LapCatalog, 'options' | 'referenceLapId' | 'previousBestLapId'> & {
  session: { id: string };
};

/**
 * Completes `requestedIds` to two different laps; null when there are fewer than two. The default
 * is the reference lap as A and the session's best as B. Where those are one lap, B is the best
 * that it beat, or else the next fastest lap.
 */
export function selectLapPair(
  { options, session, referenceLapId, previousBestLapId }: SelectionCatalog,
  requestedIds: Partial<LapPair<string>>,
): LapPair<LapOption> | null {
  function findOption(id: string | null | undefined): LapOption | undefined {
    return options.find((option) => option.id === id);
  }

  const sessionOptions = options.filter((option) => option.session.id === session.id);
  const requestedB = findOption(requestedIds.b);
  const a = findOption(requestedIds.a) ?? findOption(referenceLapId) ?? requestedB ?? options[0];
  if (!a) return null;

  const otherSessionOptions = sessionOptions.filter((option) => option !== a);
  const otherOptions = options.filter((option) => option !== a);
  const b = [
    requestedB,
    findBestLap(sessionOptions) ?? sessionOptions[0],
    findOption(previousBestLapId),
    findBestLap(otherSessionOptions),
    findBestLap(otherOptions),
    otherOptions[0],
  ].find((option) => option && option !== a);
  return b ? { a, b } : null;
}

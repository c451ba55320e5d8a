import { deviation, least, min, sum } from 'd3-array';

import type { ScoredLap, SectorRating } from '@/types/analysis';

type TimedLap = Pick<ScoredLap, 'timeMs' | 'invalidReason'>;

const MAX_AMBER_DELTA_MS = 200;
/** Slower laps are warm-up and cool-down laps. */
const MAX_REPRESENTATIVE_PERCENT = 110;

export function classifySectorDelta(deltaMs: number): SectorRating {
  if (deltaMs <= 0) return 'green';
  return deltaMs <= MAX_AMBER_DELTA_MS ? 'amber' : 'red';
}

function selectValidLaps<Lap extends TimedLap>(laps: readonly Lap[]): Lap[] {
  return laps.filter((lap) => lap.invalidReason === null);
}

/** Returns the fastest valid lap; of equal ones, the first. */
export function findBestLap<Lap extends TimedLap>(laps: readonly Lap[]): Lap | null {
  return least(selectValidLaps(laps), (lap) => lap.timeMs) ?? null;
}

/** Returns the valid laps within 110% of the best one. */
export function selectRepresentativeLaps<Lap extends TimedLap>(laps: readonly Lap[]): Lap[] {
  const bestTimeMs = findBestLap(laps)?.timeMs ?? 0;
  return selectValidLaps(laps).filter(
    (lap) => lap.timeMs * 100 <= bestTimeMs * MAX_REPRESENTATIVE_PERCENT,
  );
}

/** The sum of the best sectors of the valid laps. */
export function computeIdealLapMs(
  laps: readonly (TimedLap & Pick<ScoredLap, 'sectorTimesMs'>)[],
): number | null {
  const validLaps = selectValidLaps(laps);
  if (!validLaps[0]) return null;
  return sum(validLaps[0].sectorTimesMs, (_, sectorIndex) =>
    min(validLaps, (lap) => lap.sectorTimesMs[sectorIndex]),
  );
}

/** The sample standard deviation of the representative laps; null with fewer than two. */
export function computeConsistencyMs(laps: readonly TimedLap[]): number | null {
  const deviationMs = deviation(selectRepresentativeLaps(laps), (lap) => lap.timeMs);
  return deviationMs === undefined ? null : Math.round(deviationMs);
}

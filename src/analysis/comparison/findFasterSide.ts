import type { LapTrace } from '@/types/analysis';
import type { LapPair, LapSide } from '@/types/comparison';
import { createLapPair } from '@/utils/lapPair';

import { getElapsedMsAtDistance } from '../trace/interpolateTrace';

/** Times are compared over this fraction of the lap to each side, which averages out GPS noise. */
const HALF_WINDOW_FRACTION = 0.008;
const MIN_HALF_WINDOW_M = 10;
/** Under this relative difference in time, the laps count as equal. */
const EQUAL_TIME_TOLERANCE = 0.01;

/** Returns the lap that covers the track around `distanceM` in less time; null when equal. */
export function findFasterSide(traces: LapPair<LapTrace>, distanceM: number): LapSide | null {
  const { lengthM } = traces.a;
  const halfWindowM = Math.max(MIN_HALF_WINDOW_M, lengthM * HALF_WINDOW_FRACTION);
  const { a, b } = createLapPair(
    (side) =>
      getElapsedMsAtDistance(traces[side], Math.min(lengthM, distanceM + halfWindowM)) -
      getElapsedMsAtDistance(traces[side], Math.max(0, distanceM - halfWindowM)),
  );
  if (Math.abs(b - a) <= EQUAL_TIME_TOLERANCE * Math.min(a, b)) return null;
  return a < b ? 'a' : 'b';
}

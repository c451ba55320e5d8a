import type { LapTrace } from '@/types/analysis';
import { clampValue } from '@/utils/math';

import { getElapsedMsAtDistance, interpolateAtIndex } from './interpolateTrace';

const SPLIT_INTERVAL_COUNT = 200;

/** Returns the elapsed time at evenly spaced track distances, from 0 to the track's length. */
export function measureSplitTimesMs(trace: LapTrace): number[] {
  return Array.from({ length: SPLIT_INTERVAL_COUNT + 1 }, (_, index) =>
    Math.round(getElapsedMsAtDistance(trace, trace.lengthM * (index / SPLIT_INTERVAL_COUNT))),
  );
}

/** `lapFraction` is a track distance divided by the track's length. */
export function interpolateSplitTimeMs(
  splitTimesMs: readonly number[],
  lapFraction: number,
): number {
  const index = clampValue(lapFraction, 0, 1) * (splitTimesMs.length - 1);
  return interpolateAtIndex(splitTimesMs, index);
}

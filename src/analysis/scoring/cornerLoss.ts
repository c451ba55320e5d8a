import type { LapMeasurements, TrackLayout } from '@/types/analysis';

import { interpolateSplitTimeMs } from '../trace/splitTimes';
import { hasLowExit } from './tags';

interface MeasurementPair {
  layout: TrackLayout;
  lap: LapMeasurements;
  reference: LapMeasurements;
}

function getDeltaMs({ layout, lap, reference }: MeasurementPair, distanceM: number): number {
  const lapFraction = distanceM / layout.lengthM;
  return (
    interpolateSplitTimeMs(lap.splitTimesMs, lapFraction) -
    interpolateSplitTimeMs(reference.splitTimesMs, lapFraction)
  );
}

/** Returns the earlier of the two laps' brake points for a corner; Infinity if neither brakes. */
function findFirstBrakePointM({ lap, reference }: MeasurementPair, cornerIndex: number): number {
  return Math.min(
    lap.corners[cornerIndex]?.brakePointM ?? Infinity,
    reference.corners[cornerIndex]?.brakePointM ?? Infinity,
  );
}

/** Returns the end of the straight after a corner with a low exit speed; otherwise null. */
function findLowExitEndM(pair: MeasurementPair, cornerIndex: number): number | null {
  const { corners, lengthM } = pair.layout;
  const lap = pair.lap.corners[cornerIndex];
  const reference = pair.reference.corners[cornerIndex];
  if (!lap || !reference || !hasLowExit(lap, reference)) return null;
  const nextApexM = corners[cornerIndex + 1]?.apexM ?? lengthM;
  const straightEndM = Math.min(nextApexM, findFirstBrakePointM(pair, cornerIndex + 1));
  return Math.max(corners[cornerIndex]!.endM, straightEndM);
}

/**
 * Returns the time that `lap` lost to `reference` in a corner that both have measured. The straight
 * after a low exit counts for that corner, and not for the next one, whose range contains it.
 */
export function computeCornerLossMs(pair: MeasurementPair, cornerIndex: number): number {
  const corner = pair.layout.corners[cornerIndex]!;
  const startM = Math.max(corner.startM, findLowExitEndM(pair, cornerIndex - 1) ?? 0);
  const endM = findLowExitEndM(pair, cornerIndex) ?? corner.endM;
  const rangeLossMs =
    pair.lap.corners[cornerIndex]!.timeMs - pair.reference.corners[cornerIndex]!.timeMs;
  const inheritedLossMs = getDeltaMs(pair, startM) - getDeltaMs(pair, corner.startM);
  const straightLossMs = getDeltaMs(pair, endM) - getDeltaMs(pair, corner.endM);
  return rangeLossMs - inheritedLossMs + straightLossMs;
}

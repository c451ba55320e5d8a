import type { DetectedInvalidReason } from '@/types/analysis';

import { computeMedian } from '../computeMedian';
import type { Crossing, LapDetector } from './LapDetector';

const OUTLIER_MEDIAN_FACTOR = 3;
/** Bounds on the distance driven in a lap, as a multiple of the track's length. */
const MIN_CIRCUIT_COUNT = 0.85;
const MAX_CIRCUIT_COUNT = 1.6;
/** A crossing beside the path, this much slower than the median one, is in the pit lane. */
const PIT_LANE_SPEED_FACTOR = 0.6;

interface SessionMedians {
  lapTimeMs: number;
  crossingSpeedKmh: number;
}

export function computeSessionMedians(crossings: readonly Crossing[]): SessionMedians {
  return {
    lapTimeMs: computeMedian(
      crossings.slice(1).map((crossing, index) => crossing.timeMs - crossings[index]!.timeMs),
    ),
    crossingSpeedKmh: computeMedian(crossings.map((crossing) => crossing.speedKmh)),
  };
}

function isInPitLane(crossing: Crossing, medians: SessionMedians): boolean {
  return (
    crossing.isBesidePath && crossing.speedKmh < PIT_LANE_SPEED_FACTOR * medians.crossingSpeedKmh
  );
}

/** `offTrack` comes last: the user may count such a lap, so it must have no other fault. */
export function findInvalidReason(
  { crossings, incidents, layout }: LapDetector,
  lapIndex: number,
  medians: SessionMedians,
): DetectedInvalidReason | null {
  const start = crossings[lapIndex]!;
  const end = crossings[lapIndex + 1]!;
  if (incidents.hasIncident('gpsGap', start.timeMs, end.timeMs)) return 'gpsGap';
  if (incidents.hasIncident('vehicleStopped', start.timeMs, end.timeMs)) return 'vehicleStopped';
  const circuitCount = (end.odometerM - start.odometerM) / layout.lengthM;
  if (circuitCount > MAX_CIRCUIT_COUNT) return 'multipleCircuits';
  if (end.timeMs - start.timeMs > OUTLIER_MEDIAN_FACTOR * medians.lapTimeMs) {
    return 'lapTimeOutlier';
  }
  const isOffTrack =
    circuitCount < MIN_CIRCUIT_COUNT ||
    incidents.hasIncident('offTrack', start.timeMs, end.timeMs) ||
    isInPitLane(start, medians) ||
    isInPitLane(end, medians);
  return isOffTrack ? 'offTrack' : null;
}

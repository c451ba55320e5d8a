import type { Corner, RangeMeasurement, Trace, TracePoint, TrackRange } from '@/types/analysis';

import { createLocalFrame } from '../geo/localFrame';
import { findMainBrakingZone } from './brakingZones';
import { findIndexAtDistance, getTracePointAtIndex } from './interpolateTrace';
import { measureMaxLeanDeg, measurePeakG, type IndexRange } from './measurePeaks';

type SpeedAtDistance = Pick<TracePoint, 'speedKmh' | 'distanceM'>;

function measurePathLengthM(
  { lat, lon }: Trace,
  { first, last }: IndexRange,
  entry: TracePoint,
  exit: TracePoint,
): number {
  const { metresPerDegreeLat, metresPerDegreeLon } = createLocalFrame(entry);
  let lengthM = 0;
  let previousLat = entry.lat;
  let previousLon = entry.lon;
  for (let index = first; index <= last + 1; index++) {
    const currentLat = index <= last ? lat[index]! : exit.lat;
    const currentLon = index <= last ? lon[index]! : exit.lon;
    const northM = (currentLat - previousLat) * metresPerDegreeLat;
    const eastM = (currentLon - previousLon) * metresPerDegreeLon;
    lengthM += Math.sqrt(eastM * eastM + northM * northM);
    previousLat = currentLat;
    previousLon = currentLon;
  }
  return lengthM;
}

function findSlowestPoint(
  { speedKmh, distanceM }: Trace,
  { first, last }: IndexRange,
  ends: readonly SpeedAtDistance[],
): SpeedAtDistance {
  const slowestEnd = ends.reduce((slower, end) => (end.speedKmh < slower.speedKmh ? end : slower));
  let minKmh = slowestEnd.speedKmh;
  let minDistanceM = slowestEnd.distanceM;
  for (let index = first; index <= last; index++) {
    if (speedKmh[index]! >= minKmh) continue;
    minKmh = speedKmh[index]!;
    minDistanceM = distanceM[index]!;
  }
  return { speedKmh: minKmh, distanceM: minDistanceM };
}

/**
 * Measures a sector, a corner or any other range; null if part of it has no usable data. A corner's
 * minimum speed is sought after its braking begins, since its range may open at a slower corner.
 * `brakePointBeforeLineM` is the brake point of a braking zone in which the lap begins.
 */
export function measureRange(
  trace: Trace,
  range: TrackRange | Corner,
  brakePointBeforeLineM: number | null = null,
): RangeMeasurement | null {
  const { startM, endM } = range;
  if (trace.unusableRanges.some((unusable) => unusable.startM < endM && unusable.endM >= startM)) {
    return null;
  }
  const entryIndex = findIndexAtDistance(trace, startM);
  const exitIndex = findIndexAtDistance(trace, endM);
  const entry = getTracePointAtIndex(trace, entryIndex);
  const exit = getTracePointAtIndex(trace, exitIndex);
  const indices = { first: Math.ceil(entryIndex), last: Math.floor(exitIndex) };
  const zone = findMainBrakingZone(trace, indices);
  const slowest =
    'apexM' in range && zone !== null && zone.first > indices.first
      ? findSlowestPoint(trace, { ...indices, first: zone.first }, [exit])
      : findSlowestPoint(trace, indices, [entry, exit]);
  return {
    timeMs: Math.round(exit.elapsedMs) - Math.round(entry.elapsedMs),
    entryKmh: entry.speedKmh,
    minKmh: slowest.speedKmh,
    exitKmh: exit.speedKmh,
    brakePointM: zone && (zone.brakePointM ?? brakePointBeforeLineM),
    apexM: slowest.distanceM,
    pathLengthM: measurePathLengthM(trace, indices, entry, exit),
    maxLeanDeg: measureMaxLeanDeg(trace, indices),
    peakG: measurePeakG(trace, indices),
  };
}

import type { Trace, TracePoint, TrackRange } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import { clampValue, interpolateLinear, wrapLongitude } from '@/utils/math';

import { createLocalFrame } from '../geo/localFrame';

/** Returns the fractional index at which the non-decreasing `values` first reach `target`. */
export function findFractionalIndex(values: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = values.length - 1;
  if (high <= 0 || target <= values[0]!) return 0;
  if (target > values[high]!) return high;
  while (high - low > 1) {
    const middle = (low + high) >>> 1;
    if (values[middle]! < target) low = middle;
    else high = middle;
  }
  return low + (target - values[low]!) / (values[high]! - values[low]!);
}

export function interpolateAtIndex(values: ArrayLike<number>, fractionalIndex: number): number {
  const index = Math.floor(fractionalIndex);
  const value = values[index] ?? NaN;
  return interpolateLinear(value, values[index + 1] ?? value, fractionalIndex - index);
}

/** The end of the track is the end of the trace, also where the distance stalls before it. */
export function findIndexAtDistance(trace: Trace, distanceM: number): number {
  if (distanceM >= trace.lengthM) return trace.sampleCount - 1;
  return findFractionalIndex(trace.distanceM, distanceM);
}

export function getTracePointAtIndex(trace: Trace, fractionalIndex: number): TracePoint {
  return {
    elapsedMs: interpolateAtIndex(trace.elapsedMs, fractionalIndex),
    distanceM: interpolateAtIndex(trace.distanceM, fractionalIndex),
    lat: interpolateAtIndex(trace.lat, fractionalIndex),
    lon: interpolateAtIndex(trace.lon, fractionalIndex),
    speedKmh: interpolateAtIndex(trace.speedKmh, fractionalIndex),
    leanDeg: interpolateAtIndex(trace.leanDeg, fractionalIndex),
    gLong: interpolateAtIndex(trace.gLong, fractionalIndex),
    gLat: interpolateAtIndex(trace.gLat, fractionalIndex),
  };
}

export function getTracePointAtDistance(trace: Trace, distanceM: number): TracePoint {
  return getTracePointAtIndex(trace, findIndexAtDistance(trace, distanceM));
}

export function getTracePointAtTime(trace: Trace, elapsedMs: number): TracePoint {
  return getTracePointAtIndex(trace, findFractionalIndex(trace.elapsedMs, elapsedMs));
}

export function getElapsedMsAtDistance(trace: Trace, distanceM: number): number {
  return interpolateAtIndex(trace.elapsedMs, findIndexAtDistance(trace, distanceM));
}

/** Returns the driven line over `range`, with both ends interpolated. */
export function getTracePath(trace: Trace, { startM, endM }: TrackRange): GeoPoint[] {
  const startIndex = findIndexAtDistance(trace, startM);
  const endIndex = clampValue(findIndexAtDistance(trace, endM), startIndex, trace.sampleCount);
  const getPosition = (index: number): GeoPoint => ({
    lat: interpolateAtIndex(trace.lat, index),
    lon: interpolateAtIndex(trace.lon, index),
  });
  const positions = [getPosition(startIndex)];
  for (let index = Math.floor(startIndex) + 1; index < endIndex; index++) {
    positions.push({ lat: trace.lat[index]!, lon: trace.lon[index]! });
  }
  positions.push(getPosition(endIndex));
  return positions;
}

/** Returns the sample nearest to `position`. */
export function findNearestTracePoint(trace: Trace, position: GeoPoint): TracePoint {
  const { metresPerDegreeLat, metresPerDegreeLon } = createLocalFrame(position);
  let nearestIndex = 0;
  let nearestSquared = Infinity;
  for (let index = 0; index < trace.sampleCount; index++) {
    const northM = (trace.lat[index]! - position.lat) * metresPerDegreeLat;
    const eastM = wrapLongitude(trace.lon[index]! - position.lon) * metresPerDegreeLon;
    const distanceSquared = eastM * eastM + northM * northM;
    if (distanceSquared < nearestSquared) {
      nearestIndex = index;
      nearestSquared = distanceSquared;
    }
  }
  return getTracePointAtIndex(trace, nearestIndex);
}

import type { UnusableRange } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { interpolateLinear } from '@/utils/math';

import { toLocalPoint, type LocalFrame } from '../geo/localFrame';
import { MIN_STOP_DURATION_MS, STATIONARY_SPEED_KMH } from '../samples/motion';
import { getGapThresholdMs } from '../samples/sampleRate';
import { findCircuitStartM, getTrackTolerance, PathCursor } from '../track/PathCursor';
import type { ClosedPath } from '../track/trackPath';

/** Samples `first` to `last` bound a stretch without usable data. */
export interface UnusableSpan {
  reason: UnusableRange['reason'];
  first: number;
  last: number;
}

export interface Projection {
  distanceM: Float64Array;
  spans: UnusableSpan[];
}

/** Progress this far past the end of the lap is a second circuit, not GPS noise. */
const MAX_OVERRUN_M = 50;

/** Interpolates the distances between `first` and `last` by time. */
function fillDistances(distanceM: Float64Array, t: Uint32Array, first: number, last: number): void {
  for (let index = first + 1; index < last; index++) {
    const fraction = (t[index]! - t[first]!) / (t[last]! - t[first]!);
    distanceM[index] = interpolateLinear(distanceM[first]!, distanceM[last]!, fraction);
  }
}

/** Returns why the cursor had no position between samples `first` and `last`, if it matters. */
function classifyInterruption(
  { t, speedKmh }: Recording,
  { first, last }: { first: number; last: number },
  gapThresholdMs: number,
  hasLeftTrack: boolean,
): UnusableSpan['reason'] | null {
  let stationaryMs = 0;
  for (let index = first + 1; index <= last; index++) {
    const intervalMs = t[index]! - t[index - 1]!;
    if (intervalMs > gapThresholdMs) return 'gpsGap';
    if (speedKmh[index]! <= STATIONARY_SPEED_KMH) stationaryMs += intervalMs;
  }
  if (stationaryMs > MIN_STOP_DURATION_MS) return 'vehicleStopped';
  return hasLeftTrack ? 'offTrack' : null;
}

/**
 * Returns a track distance for each sample of a lap. The first and the last sample lie outside the
 * lap, and get 0 and the track's length. `frame` includes the GPS offset.
 */
export function projectSamples(
  samples: Recording,
  path: ClosedPath,
  frame: LocalFrame,
  sampleIntervalMs: number,
): Projection {
  const { t, lat, lon, speedKmh } = samples;
  const { metresPerDegreeLat, metresPerDegreeLon } = frame;
  const { lat: originLat, lon: originLon } = frame.origin;
  const { lengthM } = path;
  const lastIndex = samples.sampleCount - 1;
  const distanceM = new Float64Array(samples.sampleCount);
  const spans: UnusableSpan[] = [];
  const gapThresholdMs = getGapThresholdMs(sampleIntervalMs);
  const cursor = new PathCursor(path, getTrackTolerance(sampleIntervalMs));
  cursor.moveToStart(toLocalPoint(frame, { lat: lat[0]!, lon: lon[0]! }));

  let previousMs = t[0]!;
  let lastProjected = 0;
  let furthestM = 0;
  let circuitStartM: number | null = null;
  let hasLeftTrack = false;
  const closeInterruption = (first: number, last: number, isOffTrack: boolean): void => {
    fillDistances(distanceM, t, first, last);
    const reason = classifyInterruption(samples, { first, last }, gapThresholdMs, isOffTrack);
    if (reason) spans.push({ reason, first, last });
  };

  for (let index = 1; index < lastIndex; index++) {
    const timeMs = t[index]!;
    if (timeMs - previousMs > gapThresholdMs) cursor.resetPosition();
    previousMs = timeMs;
    if (speedKmh[index]! <= STATIONARY_SPEED_KMH) continue;
    const x = (lon[index]! - originLon) * metresPerDegreeLon;
    if (!cursor.moveTo(x, (lat[index]! - originLat) * metresPerDegreeLat)) {
      hasLeftTrack ||= cursor.state === 'offTrack';
      continue;
    }

    circuitStartM ??= findCircuitStartM(cursor.progressM, lengthM);
    const progressM = cursor.progressM - circuitStartM;
    if (progressM >= lengthM) {
      if (progressM > lengthM + MAX_OVERRUN_M) break;
      continue;
    }
    if (progressM > furthestM) furthestM = progressM;
    distanceM[index] = furthestM;
    if (lastProjected !== index - 1) {
      closeInterruption(lastProjected, index, hasLeftTrack);
      hasLeftTrack = false;
    }
    lastProjected = index;
  }

  distanceM[lastIndex] = lengthM;
  const spanCount = spans.length;
  closeInterruption(lastProjected, lastIndex, hasLeftTrack);
  const hasOverrun = cursor.progressM - (circuitStartM ?? 0) > lengthM + MAX_OVERRUN_M;
  if (hasOverrun && spans.length === spanCount) {
    spans.push({ reason: 'multipleCircuits', first: lastProjected, last: lastIndex });
  }
  return { distanceM, spans };
}

import type { TrackLayout, UnusableRange } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { wrapLongitude } from '@/utils/math';

import { toLocalPoint, type LocalFrame } from '../geo/localFrame';
import { MIN_STOP_DURATION_MS, STATIONARY_SPEED_KMH } from '../samples/motion';
import { getGapThresholdMs } from '../samples/sampleRate';
import { findCircuitStartM, getTrackTolerance, PathCursor } from '../track/PathCursor';
import { getTrackPath } from '../track/trackPath';

/** Samples `first` to `last` bound a stretch without usable data. */
export interface UnusableSpan {
  reason: UnusableRange['reason'];
  first: number;
  last: number;
}

interface Projection {
  distanceM: Float64Array;
  spans: UnusableSpan[];
}

/** Progress this far past the end of the lap is a second circuit, not GPS noise. */
const MAX_OVERRUN_M = 50;
/** Distance is interpolated over this time, which costs at most 2 cm under 1.2 g of braking. */
const MAX_STRIDE_MS = 120;
/** This close to a sector's end every sample is projected, so that it agrees with sector times. */
const SECTOR_END_MARGIN_M = 15;

/** Interpolates by time the distances of the samples that were not projected. */
function fillDistances(distanceM: Float64Array, t: Uint32Array, first: number, last: number): void {
  const startM = distanceM[first]!;
  const startMs = t[first]!;
  const metresPerMs = (distanceM[last]! - startM) / (t[last]! - startMs);
  for (let index = first + 1; index < last; index++) {
    distanceM[index] = startM + metresPerMs * (t[index]! - startMs);
  }
}

/** Returns a gap or a stop between samples `first` and `last`, or else `cursorReason`. */
function findSpans(
  { t, speedKmh }: Recording,
  { first, last }: { first: number; last: number },
  gapThresholdMs: number,
  cursorReason: UnusableSpan['reason'] | null,
): UnusableSpan[] {
  let stationaryMs = 0;
  for (let index = first + 1; index <= last; index++) {
    const intervalMs = t[index]! - t[index - 1]!;
    if (intervalMs > gapThresholdMs) return [{ reason: 'gpsGap', first, last }];
    if (speedKmh[index]! <= STATIONARY_SPEED_KMH) stationaryMs += intervalMs;
  }
  const reason = stationaryMs > MIN_STOP_DURATION_MS ? 'vehicleStopped' : cursorReason;
  return reason ? [{ reason, first, last }] : [];
}

/**
 * Returns a track distance for each sample of a lap. The first and the last sample lie outside the
 * lap, and get 0 and the track's length. `frame` includes the GPS offset.
 */
export function projectSamples(
  samples: Recording,
  layout: TrackLayout,
  frame: LocalFrame,
  sampleIntervalMs: number,
): Projection {
  const { t, lat, lon, speedKmh } = samples;
  const { metresPerDegreeLat, metresPerDegreeLon } = frame;
  const { lat: originLat, lon: originLon } = frame.origin;
  const { lengthM, sectorBoundariesM } = layout;
  const lastIndex = samples.sampleCount - 1;
  const gapThresholdMs = getGapThresholdMs(sampleIntervalMs);
  const stride = Math.max(1, Math.floor(MAX_STRIDE_MS / sampleIntervalMs));
  const distanceM = new Float64Array(samples.sampleCount);
  const spans: UnusableSpan[] = [];
  const cursor = new PathCursor(getTrackPath(layout), getTrackTolerance(sampleIntervalMs));
  cursor.moveToStart(toLocalPoint(frame, { lat: lat[0]!, lon: lon[0]! }));

  let previousMs = t[0]!;
  let first = 0;
  let furthestM = 0;
  let sectorIndex = 0;
  let circuitStartM: number | null = null;
  let isInterrupted = false;
  let cursorReason: UnusableSpan['reason'] | null = null;
  for (let index = 1; index < lastIndex; index++) {
    const timeMs = t[index]!;
    if (timeMs - previousMs > gapThresholdMs) cursor.resetPosition();
    previousMs = timeMs;
    const x = wrapLongitude(lon[index]! - originLon) * metresPerDegreeLon;
    const y = (lat[index]! - originLat) * metresPerDegreeLat;
    if (speedKmh[index]! <= STATIONARY_SPEED_KMH || !cursor.moveTo(x, y)) {
      isInterrupted = true;
      if (cursor.state === 'offTrack') cursorReason = 'offTrack';
      continue;
    }

    circuitStartM ??= findCircuitStartM(cursor.progressM, lengthM);
    const progressM = cursor.progressM - circuitStartM;
    if (progressM >= lengthM) {
      if (progressM <= lengthM + MAX_OVERRUN_M) continue;
      cursorReason ??= 'multipleCircuits';
      break;
    }
    if (progressM > furthestM) furthestM = progressM;
    distanceM[index] = furthestM;
    fillDistances(distanceM, t, first, index);
    if (isInterrupted) {
      spans.push(...findSpans(samples, { first, last: index }, gapThresholdMs, cursorReason));
      isInterrupted = false;
      cursorReason = null;
    }
    first = index;

    while (furthestM >= (sectorBoundariesM[sectorIndex] ?? lengthM)) sectorIndex++;
    const isMidSector =
      furthestM + SECTOR_END_MARGIN_M < (sectorBoundariesM[sectorIndex] ?? lengthM);
    if (isMidSector && t[index + stride]! - timeMs <= MAX_STRIDE_MS) index += stride - 1;
  }

  distanceM[lastIndex] = lengthM;
  fillDistances(distanceM, t, first, lastIndex);
  spans.push(...findSpans(samples, { first, last: lastIndex }, gapThresholdMs, cursorReason));
  return { distanceM, spans };
}

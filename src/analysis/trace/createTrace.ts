import type { GpsOffset, Trace, UnusableRange } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { wrapLongitude } from '@/utils/math';

import { createLocalFrame } from '../geo/localFrame';
import type { UnusableSpan } from './projectSamples';

/**
 * Copies the samples, with `gpsOffset` subtracted and times counted from `startTimeMs`. Longitudes
 * continue past ±180°, so that they can be interpolated and subtracted.
 */
export function createTrace(
  samples: Recording,
  distanceM: Float64Array,
  gpsOffset: GpsOffset,
  startTimeMs: number,
): Trace {
  const { sampleCount, t, lat: sourceLat, lon: sourceLon } = samples;
  const frame = createLocalFrame({ lat: sourceLat[sampleCount >> 1] ?? 0, lon: 0 });
  const latOffset = gpsOffset.northM / frame.metresPerDegreeLat;
  const lonOffset = gpsOffset.eastM / frame.metresPerDegreeLon;
  const firstLon = sourceLon[0] ?? 0;
  const elapsedMs = new Float64Array(sampleCount);
  const lat = new Float64Array(sampleCount);
  const lon = new Float64Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    elapsedMs[index] = t[index]! - startTimeMs;
    lat[index] = sourceLat[index]! - latOffset;
    lon[index] = firstLon + wrapLongitude(sourceLon[index]! - firstLon) - lonOffset;
  }
  return {
    sampleCount,
    channels: samples.channels,
    timeMs: elapsedMs[sampleCount - 1] ?? 0,
    lengthM: distanceM[sampleCount - 1] ?? 0,
    elapsedMs,
    distanceM,
    lat,
    lon,
    speedKmh: copyChannel(samples.speedKmh),
    leanDeg: copyChannel(samples.leanDeg),
    gLong: copyChannel(samples.gLong),
    gLat: copyChannel(samples.gLat),
    unusableRanges: [],
  };
}

function copyChannel(values: Float32Array): Float32Array {
  const copy = new Float32Array(values.length);
  copy.set(values);
  return copy;
}

export function toUnusableRanges(trace: Trace, spans: readonly UnusableSpan[]): UnusableRange[] {
  return spans.map(({ reason, first, last }) => ({
    reason,
    startM: trace.distanceM[first]!,
    endM: trace.distanceM[last]!,
    startMs: trace.elapsedMs[first]!,
    endMs: trace.elapsedMs[last]!,
  }));
}

import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { GpsOffset, Trace } from '@/types/analysis';
import type { Recording } from '@/types/recording';

import { cleanRecording } from '../samples/cleanRecording';
import { getGapThresholdMs } from '../samples/sampleRate';
import { createTrace, toUnusableRanges } from './createTrace';
import type { UnusableSpan } from './projectSamples';

/** Returns the whole recording as a trace whose `distanceM` is the distance driven. */
export function buildSessionTrace(recording: Recording, gpsOffset: GpsOffset): Trace {
  const clean = cleanRecording(recording);
  const { t, speedKmh, sampleCount } = clean;
  const gapThresholdMs = getGapThresholdMs(clean.sampleIntervalMs);
  const distanceM = new Float64Array(sampleCount);
  const gaps: UnusableSpan[] = [];
  let odometerM = 0;
  for (let index = 1; index < sampleCount; index++) {
    const intervalMs = t[index]! - t[index - 1]!;
    if (intervalMs > gapThresholdMs) gaps.push({ reason: 'gpsGap', first: index - 1, last: index });
    const meanSpeed = (speedKmh[index - 1]! + speedKmh[index]!) / 2 / KMH_PER_METRE_PER_SECOND;
    odometerM += (meanSpeed * Math.min(intervalMs, gapThresholdMs)) / 1000;
    distanceM[index] = odometerM;
  }
  const trace = createTrace(clean, distanceM, gpsOffset, t[0] ?? 0);
  return { ...trace, unusableRanges: toUnusableRanges(trace, gaps) };
}

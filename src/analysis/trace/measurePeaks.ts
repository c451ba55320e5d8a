import type { Peaks } from '@/types/analysis';
import type { MetricChannel, Recording } from '@/types/recording';

import { STATIONARY_SPEED_KMH } from '../samples/motion';

/** A clean recording or a trace. */
type ChannelSamples = Pick<Recording, 'sampleCount' | 'channels' | MetricChannel>;

/** Sample indices; both are inclusive. */
export interface IndexRange {
  first: number;
  last: number;
}

function computeMedianOfThree(first: number, second: number, third: number): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

/** Returns the extremes of the 3-sample median while moving; each includes 0. */
function findExtremes(
  samples: ChannelSamples,
  channel: MetricChannel,
  { first, last }: IndexRange,
): { min: number; max: number } {
  const values = samples[channel];
  const { speedKmh } = samples;
  const lastIndex = Math.min(last, samples.sampleCount - 2);
  let min = 0;
  let max = 0;
  for (let index = Math.max(first, 1); index <= lastIndex; index++) {
    // Two samples of a window lie at or beyond its median, so one of any adjacent pair does.
    const value = values[index]!;
    const next = values[index + 1]!;
    if (value <= max && value >= min && next <= max && next >= min) continue;
    if (speedKmh[index]! <= STATIONARY_SPEED_KMH) continue;
    const median = computeMedianOfThree(values[index - 1]!, value, next);
    if (median > max) max = median;
    if (median < min) min = median;
  }
  return { min, max };
}

function findMagnitude(samples: ChannelSamples, channel: MetricChannel, range: IndexRange): number {
  const { min, max } = findExtremes(samples, channel, range);
  return Math.max(max, -min);
}

export function measureMaxLeanDeg(samples: ChannelSamples, range: IndexRange): number | null {
  return samples.channels.hasLean ? findMagnitude(samples, 'leanDeg', range) : null;
}

/** The largest 3-sample median of the combined longitudinal and lateral G. */
export function measurePeakG(samples: ChannelSamples, { first, last }: IndexRange): number | null {
  if (!samples.channels.hasGForces) return null;
  const { gLong, gLat } = samples;
  const lastIndex = Math.min(last + 1, samples.sampleCount - 1);
  let peakSquared = 0;
  let oldest = 0;
  let middle = 0;
  for (let index = Math.max(first - 1, 0); index <= lastIndex; index++) {
    const longitudinal = gLong[index]!;
    const lateral = gLat[index]!;
    const newest = longitudinal * longitudinal + lateral * lateral;
    if (newest > peakSquared || middle > peakSquared) {
      peakSquared = Math.max(peakSquared, computeMedianOfThree(oldest, middle, newest));
    }
    oldest = middle;
    middle = newest;
  }
  return Math.sqrt(peakSquared);
}

/** Braking G is returned as a magnitude. */
export function measurePeaks(samples: ChannelSamples): Peaks {
  const range = { first: 0, last: samples.sampleCount - 1 };
  const longitudinal = samples.channels.hasGForces ? findExtremes(samples, 'gLong', range) : null;
  return {
    topSpeedKmh: findMagnitude(samples, 'speedKmh', range),
    maxLeanDeg: measureMaxLeanDeg(samples, range),
    peakLateralG: longitudinal && findMagnitude(samples, 'gLat', range),
    peakBrakingG: longitudinal && Math.abs(longitudinal.min),
    peakAccelerationG: longitudinal && longitudinal.max,
  };
}

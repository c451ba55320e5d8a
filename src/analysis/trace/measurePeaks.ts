import type { Peaks } from '@/types/analysis';
import type { MetricChannel, Recording } from '@/types/recording';
import { runToCompletion, type Steps } from '@/utils/steps';

import { runInChunks } from '../runInChunks';
import { STATIONARY_SPEED_KMH } from '../samples/motion';

/** A clean recording or a trace. */
type ChannelSamples = Pick<Recording, 'sampleCount' | 'channels' | MetricChannel>;

/** Sample indices; both are inclusive. */
export interface IndexRange {
  first: number;
  last: number;
}

interface Extremes {
  min: number;
  max: number;
}

const ZERO_EXTREMES: Extremes = { min: 0, max: 0 };

function computeMedianOfThree(first: number, second: number, third: number): number {
  const lower = first < second ? first : second;
  const upper = first < second ? second : first;
  if (third < lower) return lower;
  return third > upper ? upper : third;
}

/** Returns `extremes`, widened to include the 3-sample medians in the range while moving. */
function widenExtremes(
  extremes: Extremes,
  samples: ChannelSamples,
  channel: MetricChannel,
  { first, last }: IndexRange,
): Extremes {
  const values = samples[channel];
  const { speedKmh } = samples;
  const lastIndex = Math.min(last, samples.sampleCount - 2);
  let { min, max } = extremes;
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

function getMagnitude({ min, max }: Extremes): number {
  return Math.max(max, -min);
}

export function measureMaxLeanDeg(samples: ChannelSamples, range: IndexRange): number | null {
  if (!samples.channels.hasLean) return null;
  return getMagnitude(widenExtremes(ZERO_EXTREMES, samples, 'leanDeg', range));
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
export function* measurePeaksInSteps(samples: ChannelSamples): Steps<Peaks> {
  const { hasLean, hasGForces } = samples.channels;
  let speed = ZERO_EXTREMES;
  let lean = ZERO_EXTREMES;
  let lateral = ZERO_EXTREMES;
  let longitudinal = ZERO_EXTREMES;
  yield* runInChunks(samples.sampleCount, (start, end) => {
    const range = { first: start, last: end - 1 };
    speed = widenExtremes(speed, samples, 'speedKmh', range);
    lean = widenExtremes(lean, samples, 'leanDeg', range);
    lateral = widenExtremes(lateral, samples, 'gLat', range);
    longitudinal = widenExtremes(longitudinal, samples, 'gLong', range);
  });
  return {
    topSpeedKmh: speed.max,
    maxLeanDeg: hasLean ? getMagnitude(lean) : null,
    peakLateralG: hasGForces ? getMagnitude(lateral) : null,
    peakBrakingG: hasGForces ? Math.abs(longitudinal.min) : null,
    peakAccelerationG: hasGForces ? longitudinal.max : null,
  };
}

/** Blocks the UI for a long recording, unlike `measurePeaksInSteps`. */
export function measurePeaks(samples: ChannelSamples): Peaks {
  return runToCompletion(measurePeaksInSteps(samples));
}

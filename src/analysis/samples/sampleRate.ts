import type { Recording } from '@/types/recording';

import { computeMedian } from '../computeMedian';

/** Below this rate, brake points and minimum speeds are too coarse for tips and a live delta. */
export const MIN_DETAILED_SAMPLE_RATE_HZ = 5;
export const MIN_GAP_THRESHOLD_MS = 1000;

const GAP_THRESHOLD_INTERVALS = 2.5;
const INTERVAL_PROBE_COUNT = 41;

export function hasDetailedSampleRate(sampleRateHz: number): boolean {
  return sampleRateHz >= MIN_DETAILED_SAMPLE_RATE_HZ;
}

/** The median of intervals probed across the recording; 0 with fewer than two samples. */
export function measureSampleIntervalMs({ t, sampleCount }: Recording): number {
  const stride = Math.max(1, Math.floor(sampleCount / INTERVAL_PROBE_COUNT));
  const intervalsMs: number[] = [];
  for (let index = 1; index < sampleCount; index += stride) {
    intervalsMs.push(t[index]! - t[index - 1]!);
  }
  return computeMedian(intervalsMs) || 0;
}

/** Rounded to 0.1 Hz, so that timestamp jitter does not put a 5 Hz recording under 5 Hz. */
export function toSampleRateHz(sampleIntervalMs: number): number {
  return sampleIntervalMs > 0 ? Math.round(10_000 / sampleIntervalMs) / 10 : 0;
}

export function isLowSampleRate(sampleIntervalMs: number): boolean {
  return !hasDetailedSampleRate(toSampleRateHz(sampleIntervalMs));
}

/** An interval above the result is a GPS gap. */
export function getGapThresholdMs(sampleIntervalMs: number): number {
  return Math.max(MIN_GAP_THRESHOLD_MS, GAP_THRESHOLD_INTERVALS * sampleIntervalMs);
}

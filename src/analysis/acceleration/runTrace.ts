import { KMH_PER_METRE_PER_SECOND, STANDARD_GRAVITY } from '@/constants/units';
import type { AccelerationTest, RunPoint, RunTarget } from '@/types/acceleration';
import { interpolateLinear } from '@/utils/math';

import { fitSpeedLine } from './fitSpeedLine';
import { createRunTarget, TEST_DEFINITIONS, type TestUnit } from './testDefinitions';

export interface RunSplit extends RunPoint {
  value: number;
  unit: TestUnit;
}

export const SPEED_FIT_WINDOW_MS = 400;
/** Three times a receiver's usual speed noise. A gear change or a lift leaves more. */
const MAX_FIT_RESIDUAL_KMH = 0.45;
const PEAK_G_WINDOW_MS = 300;

/** Returns the point that constant acceleration from `from` reaches. */
export function advanceRunPoint(from: RunPoint, elapsedMs: number, speedKmh: number): RunPoint {
  const meanSpeedMps = (from.speedKmh + speedKmh) / 2 / KMH_PER_METRE_PER_SECOND;
  const distanceM = from.distanceM + (meanSpeedMps * (elapsedMs - from.elapsedMs)) / 1000;
  return { elapsedMs, speedKmh, distanceM };
}

export function interpolateAtSpeed(from: RunPoint, to: RunPoint, speedKmh: number): RunPoint {
  const fraction = (speedKmh - from.speedKmh) / (to.speedKmh - from.speedKmh);
  return advanceRunPoint(from, interpolateLinear(from.elapsedMs, to.elapsedMs, fraction), speedKmh);
}

function interpolateAtDistance(from: RunPoint, to: RunPoint, distanceM: number): RunPoint {
  // Under constant acceleration the squared speed is linear in distance.
  const fraction = (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  const speedKmh = Math.sqrt(interpolateLinear(from.speedKmh ** 2, to.speedKmh ** 2, fraction));
  const meanSpeedMps = (from.speedKmh + speedKmh) / 2 / KMH_PER_METRE_PER_SECOND;
  const elapsedMs = from.elapsedMs + (1000 * (distanceM - from.distanceM)) / meanSpeedMps;
  return { elapsedMs, speedKmh, distanceM };
}

/** Interpolates on a fitted line where acceleration is steady, which reduces the effect of noise. */
function findSpeedCrossing(trace: readonly RunPoint[], index: number, speedKmh: number): RunPoint {
  const from = trace[index - 1]!;
  const to = trace[index]!;
  const line = fitSpeedLine(
    trace
      .slice(0, index + 1)
      .filter((point) => to.elapsedMs - point.elapsedMs <= SPEED_FIT_WINDOW_MS),
  );
  return line && line.maxResidualKmh <= MAX_FIT_RESIDUAL_KMH
    ? advanceRunPoint(from, line.getTimeAtSpeed(speedKmh), speedKmh)
    : interpolateAtSpeed(from, to, speedKmh);
}

/** Returns the first point at which `trace` reaches `target`, or null when it never does. */
export function findCrossing(trace: readonly RunPoint[], target: RunTarget): RunPoint | null {
  const index = trace.findIndex((point) => point[target.channel] >= target.value);
  if (index < 1) return null;
  return target.channel === 'speedKmh'
    ? findSpeedCrossing(trace, index, target.value)
    : interpolateAtDistance(trace[index - 1]!, trace[index]!, target.value);
}

export function computeSplits(trace: readonly RunPoint[], test: AccelerationTest): RunSplit[] {
  const { splitValues, splitUnit: unit } = TEST_DEFINITIONS[test];
  return splitValues.flatMap((value) => {
    const crossing = findCrossing(trace, createRunTarget(value, unit));
    return crossing ? [{ ...crossing, value, unit }] : [];
  });
}

/** Uses the speed, because an accelerometer also measures gravity when the vehicle pitches. */
export function measurePeakG(trace: readonly RunPoint[]): number {
  let peakKmhPerMs = 0;
  for (const from of trace) {
    const to = trace.find((point) => point.elapsedMs - from.elapsedMs >= PEAK_G_WINDOW_MS);
    if (!to) break;
    const kmhPerMs = (to.speedKmh - from.speedKmh) / (to.elapsedMs - from.elapsedMs);
    peakKmhPerMs = Math.max(peakKmhPerMs, kmhPerMs);
  }
  return (1000 * peakKmhPerMs) / KMH_PER_METRE_PER_SECOND / STANDARD_GRAVITY;
}

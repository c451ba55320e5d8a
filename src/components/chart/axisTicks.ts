import { range, ticks } from 'd3-array';

import { clampValue } from '@/utils/math';

import type { ChartAxis, ChartRange } from './chartTypes';

const MIN_TICK_COUNT = 2;

export interface AxisTick {
  /** In stored units. */
  value: number;
  text: string;
}

function listRoundValues(
  start: number,
  end: number,
  targetCount: number,
  steps: number[] = [],
): number[] {
  const step = steps.find((candidate) => (end - start) / candidate <= targetCount + 1);
  if (step) {
    return range(Math.ceil(start / step), Math.floor(end / step) + 1).map((index) => index * step);
  }
  let values = ticks(start, end, targetCount);
  for (let count = targetCount + 1; values.length < MIN_TICK_COUNT && count < 10; count++) {
    values = ticks(start, end, count);
  }
  return values;
}

/** Returns about `targetCount` ticks inside `domain`, round in the axis' shown unit. */
export function createAxisTicks(
  axis: ChartAxis,
  domain: ChartRange,
  targetCount: number,
  formatNumber: (value: number, fractionDigitCount: number) => string,
): AxisTick[] {
  const factor = axis.factor ?? 1;
  const shownValues =
    axis.ticks?.map((value) => value * factor) ??
    listRoundValues(domain.start * factor, domain.end * factor, targetCount, axis.tickSteps);
  const step = shownValues.length > 1 ? shownValues[1]! - shownValues[0]! : 1;
  // The epsilon absorbs the rounding error of a step such as 0.3 - 0.2.
  const fractionDigitCount = clampValue(-Math.floor(Math.log10(step) + 1e-6), 0, 3);
  return shownValues.map((shownValue) => ({
    value: shownValue / factor,
    text: axis.formatTick?.(shownValue / factor) ?? formatNumber(shownValue, fractionDigitCount),
  }));
}

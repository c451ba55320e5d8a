import { bisectLeft } from 'd3-array';

import { interpolateLinear } from '@/utils/math';

import type { SeriesData } from './chartTypes';

/** Returns NaN inside a gap, and the first or last value outside the series. */
export function interpolateSeries({ x, y, gaps }: SeriesData, xValue: number): number {
  if (gaps?.some((gap) => xValue > gap.start && xValue < gap.end)) return NaN;
  const index = bisectLeft(x, xValue);
  if (index === x.length) return y[index - 1] ?? NaN;
  if (index === 0 || x[index] === xValue) return y[index]!;
  const fraction = (xValue - x[index - 1]!) / (x[index]! - x[index - 1]!);
  return interpolateLinear(y[index - 1]!, y[index]!, fraction);
}

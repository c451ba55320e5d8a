import { quantileSorted } from 'd3-array';

/** Returns NaN for an empty array. */
export function computeMedian(values: readonly number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  return quantileSorted(sorted, 0.5) ?? NaN;
}

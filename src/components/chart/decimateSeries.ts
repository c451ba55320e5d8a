import { bisectLeft, bisectRight } from 'd3-array';

import type { ChartRange, SeriesData } from './chartTypes';
import { interpolateSeries } from './interpolateSeries';

/** A NaN y breaks the line. */
export type SeriesPoint = [x: number, y: number];

/** Returns the parts of `range` outside the ascending `gaps`. */
export function subtractGaps(range: ChartRange, gaps: ChartRange[]): ChartRange[] {
  const parts: ChartRange[] = [];
  let start = range.start;
  for (const gap of gaps) {
    if (gap.end <= start || gap.start >= range.end) continue;
    if (gap.start > start) parts.push({ start, end: gap.start });
    start = gap.end;
  }
  if (start < range.end || range.start === range.end) parts.push({ start, end: range.end });
  return parts;
}

function decimateRange(series: SeriesData, range: ChartRange, columnSpan: number): SeriesPoint[] {
  const { x, y } = series;
  const points: SeriesPoint[] = [[range.start, interpolateSeries(series, range.start)]];
  const endIndex = bisectLeft(x, range.end);
  let index = bisectRight(x, range.start);
  while (index < endIndex) {
    const columnEnd = x[index]! + columnSpan;
    let minIndex = index;
    let maxIndex = index;
    const hasData = !Number.isNaN(y[index]!);
    for (index++; index < endIndex && x[index]! < columnEnd; index++) {
      const value = y[index]!;
      if (Number.isNaN(value) === hasData) break;
      if (value < y[minIndex]!) minIndex = index;
      if (value > y[maxIndex]!) maxIndex = index;
    }
    const firstIndex = Math.min(minIndex, maxIndex);
    const lastIndex = Math.max(minIndex, maxIndex);
    points.push([x[firstIndex]!, y[firstIndex]!]);
    if (lastIndex !== firstIndex) points.push([x[lastIndex]!, y[lastIndex]!]);
  }
  if (range.end > range.start) points.push([range.end, interpolateSeries(series, range.end)]);
  return points;
}

/** Keeps the minimum and the maximum of each of `columnCount` columns of `domain`. */
export function decimateSeries(
  series: SeriesData,
  domain: ChartRange,
  columnCount: number,
): SeriesPoint[] {
  const { x, gaps = [] } = series;
  if (x.length === 0) return [];
  const visibleRange = {
    start: Math.max(domain.start, x[0]!),
    end: Math.min(domain.end, x[x.length - 1]!),
  };
  const columnSpan = (domain.end - domain.start) / columnCount;
  return subtractGaps(visibleRange, gaps).flatMap((range, index): SeriesPoint[] => {
    const points = decimateRange(series, range, columnSpan);
    return index === 0 ? points : [[range.start, NaN], ...points];
  });
}

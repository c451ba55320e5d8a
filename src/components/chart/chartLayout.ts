import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ChartRange, ChartSeries } from './chartTypes';
import { decimateSeries, type SeriesPoint } from './decimateSeries';

/** The same for every chart, so that stacked charts share their x positions. */
const Y_AXIS_WIDTH_PT = 36;
const X_AXIS_HEIGHT_PT = 20;
const CAPTION_HEIGHT_PT = 13;
/** Room for half of the cursor's dot. */
const EDGE_INSET_PT = 5;
const Y_PADDING_FRACTION = 0.06;

interface ChartLayoutInput {
  series: ChartSeries[];
  xDomain: ChartRange;
  width: number;
  height: number;
  minYSpan: number;
  hasXAxis: boolean;
  hasYAxis: boolean;
  hasCaptions: boolean;
}

export interface ChartLayout {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  xDomain: ChartRange;
  yDomain: ChartRange;
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  lines: { series: ChartSeries; points: SeriesPoint[] }[];
}

export function computeXDomain(series: ChartSeries[]): ChartRange {
  const [start = 0, end = 1] = extent(series.flatMap(({ x }) => [x[0]!, x[x.length - 1]!]));
  return { start, end };
}

function computeYDomain(lines: ChartLayout['lines'], minSpan: number): ChartRange {
  const values = lines.flatMap(({ points }) => points.map(([, y]) => y));
  if (lines.some(({ series }) => series.fill)) values.push(0);
  const [min = 0, max = 0] = extent(values);
  const span = Math.max(max - min, minSpan) || 1;
  const padding = (span - (max - min)) / 2 + span * Y_PADDING_FRACTION;
  return { start: min - padding, end: max + padding };
}

export function createChartLayout(input: ChartLayoutInput): ChartLayout {
  const { xDomain, width, height } = input;
  const plot = {
    left: input.hasYAxis ? Y_AXIS_WIDTH_PT : EDGE_INSET_PT,
    right: width - EDGE_INSET_PT,
    top: EDGE_INSET_PT + (input.hasCaptions ? CAPTION_HEIGHT_PT : 0),
    bottom: height - (input.hasXAxis ? X_AXIS_HEIGHT_PT : EDGE_INSET_PT),
  };
  const lines = input.series.map((series) => ({
    series,
    points: decimateSeries(series, xDomain, plot.right - plot.left),
  }));
  const yDomain = computeYDomain(lines, input.minYSpan);
  return {
    width,
    height,
    plot,
    xDomain,
    yDomain,
    lines,
    scaleX: scaleLinear([xDomain.start, xDomain.end], [plot.left, plot.right]).clamp(true),
    scaleY: scaleLinear([yDomain.start, yDomain.end], [plot.bottom, plot.top]),
  };
}

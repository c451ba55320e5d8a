import { getDeltaAtDistance } from '@/analysis/trace/compareLaps';
import type { ChartRange, SeriesData } from '@/components/chart/chartTypes';
import type { LapTrace, TrackRange } from '@/types/analysis';
import type { Comparison } from '@/types/comparison';
import type { MetricChannel } from '@/types/recording';

export function convertToChartRange({ startM, endM }: TrackRange): ChartRange {
  return { start: startM, end: endM };
}

/**
 * Returns the delta within `range`, restarted at zero. It ends at `measuredDeltaMs`, the difference
 * of the range's two rounded times, which can be 1 ms from the interpolated value.
 */
export function createDeltaSeries(
  { deltaCurve, traces }: Comparison,
  range: TrackRange,
  measuredDeltaMs?: number | null,
): SeriesData {
  const { startM, endM } = range;
  const startDeltaMs = getDeltaAtDistance(traces.a, traces.b, startM);
  const x = [startM];
  const y = [0];
  deltaCurve.distanceM.forEach((distanceM, index) => {
    if (distanceM <= startM || distanceM >= endM) return;
    x.push(distanceM);
    y.push(deltaCurve.deltaMs[index]! - startDeltaMs);
  });
  x.push(endM);
  y.push(measuredDeltaMs ?? getDeltaAtDistance(traces.a, traces.b, endM) - startDeltaMs);
  return { x, y, gaps: deltaCurve.unusableRanges.map(convertToChartRange) };
}

export function createMetricSeries(trace: LapTrace, channel: MetricChannel): SeriesData {
  return {
    x: trace.distanceM,
    y: trace[channel],
    gaps: trace.unusableRanges.map(convertToChartRange),
  };
}

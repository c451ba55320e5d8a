import type { Trace } from '@/types/analysis';
import type { MapPolyline } from '@/types/map';

const MAX_POINT_COUNT = 5000;

type TracePositions = Pick<Trace, 'sampleCount' | 'elapsedMs' | 'lat' | 'lon' | 'unusableRanges'>;

/** Returns a trace's path, decimated and split where the GPS signal was lost. */
export function createTracePolylines(
  trace: TracePositions,
  getColor: (sampleIndex: number) => string,
): MapPolyline[] {
  const gaps = trace.unusableRanges.filter((range) => range.reason === 'gpsGap');
  const stride = Math.ceil(trace.sampleCount / MAX_POINT_COUNT);
  const runs: number[][] = [[]];
  for (let index = 0; index < trace.sampleCount; index++) {
    const nextMs = trace.elapsedMs[index + 1] ?? Infinity;
    const isBeforeGap = gaps.some(
      (gap) => gap.startMs < nextMs && gap.endMs > trace.elapsedMs[index]!,
    );
    const run = runs[runs.length - 1]!;
    if (run.length === 0 || index % stride === 0 || isBeforeGap || nextMs === Infinity) {
      run.push(index);
    }
    if (isBeforeGap) runs.push([]);
  }
  return runs
    .filter((run) => run.length > 1)
    .map((run) => ({
      id: `trace:${run[0]}`,
      points: run.map((index) => ({ lat: trace.lat[index]!, lon: trace.lon[index]! })),
      color: getColor(run[0]!),
      pointColors: run.map((index) => getColor(index)),
    }));
}

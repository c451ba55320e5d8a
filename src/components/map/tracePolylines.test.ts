import { range } from 'd3-array';

import type { UnusableRange } from '@/types/analysis';

import { createTracePolylines } from './tracePolylines';

/** Each sample's latitude and time equal its index. */
function createTrace(sampleCount: number, unusableRanges: UnusableRange[] = []) {
  const indices = Float64Array.from(range(sampleCount));
  return { sampleCount, elapsedMs: indices, lat: indices, lon: indices, unusableRanges };
}

it('colours each point by its sample', () => {
  const [polyline] = createTracePolylines(createTrace(3), (index) => `color${index}`);

  expect(polyline?.pointColors).toEqual(['color0', 'color1', 'color2']);
});

it('splits the path at a GPS gap', () => {
  const gap = { reason: 'gpsGap' as const, startM: 0, endM: 0, startMs: 2, endMs: 3 };

  const polylines = createTracePolylines(createTrace(6, [gap]), String);

  expect(polylines.map(({ points }) => points.map(({ lat }) => lat))).toEqual([
    [0, 1, 2],
    [3, 4, 5],
  ]);
});

it('decimates a long trace and keeps its last sample', () => {
  const { points } = createTracePolylines(createTrace(100_000), String)[0]!;

  expect(points).toHaveLength(5001);
  expect(points.at(-1)?.lat).toBe(99_999);
});

import { range } from 'd3-array';

import { decimateSeries } from './decimateSeries';
import { interpolateSeries } from './interpolateSeries';

const RAMP = { x: [0, 10, 20, 30, 40], y: [0, 100, 200, 300, 400] };

describe('decimateSeries', () => {
  it('keeps at most two points per column and the two ends', () => {
    const x = range(10_000);

    const points = decimateSeries({ x, y: x.map(Math.sin) }, { start: 0, end: 9999 }, 100);

    expect(points.length).toBeLessThanOrEqual(2 * 100 + 2);
  });

  it('keeps a peak and a trough of one sample each', () => {
    const x = range(10_000);
    const y = x.map(() => 50);
    y[4321] = 200;
    y[4322] = -7;

    const points = decimateSeries({ x, y }, { start: 0, end: 9999 }, 100);

    expect(points).toEqual(
      expect.arrayContaining([
        [4321, 200],
        [4322, -7],
      ]),
    );
  });

  it('interpolates the ends of a domain that lies between samples', () => {
    expect(decimateSeries(RAMP, { start: 5, end: 25 }, 100)).toEqual([
      [5, 50],
      [10, 100],
      [20, 200],
      [25, 250],
    ]);
  });

  it('breaks the line at a gap and omits the samples inside it', () => {
    const series = { ...RAMP, gaps: [{ start: 10, end: 30 }] };

    expect(decimateSeries(series, { start: 0, end: 40 }, 100)).toEqual([
      [0, 0],
      [10, 100],
      [30, NaN],
      [30, 300],
      [40, 400],
    ]);
  });

  it('keeps a missing value that shares a column with data', () => {
    const points = decimateSeries({ x: RAMP.x, y: [0, 1, NaN, 3, 4] }, { start: 0, end: 40 }, 1);

    expect(points).toContainEqual([20, NaN]);
  });

  it('keeps the only point of a series', () => {
    expect(decimateSeries({ x: [3], y: [7] }, { start: 3, end: 3 }, 100)).toEqual([[3, 7]]);
  });

  it('returns no point for an empty series', () => {
    expect(decimateSeries({ x: [], y: [] }, { start: 0, end: 1 }, 100)).toEqual([]);
  });
});

describe('interpolateSeries', () => {
  it.each([
    [15, 150],
    [-5, 0],
    [45, 400],
  ])('gives at x = %d the value %d', (x, expectedY) => {
    expect(interpolateSeries(RAMP, x)).toBe(expectedY);
  });

  it('gives no value inside a gap', () => {
    expect(interpolateSeries({ ...RAMP, gaps: [{ start: 10, end: 30 }] }, 20)).toBeNaN();
  });
});

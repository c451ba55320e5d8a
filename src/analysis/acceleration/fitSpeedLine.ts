import { mean, sum } from 'd3-array';

import type { RunPoint } from '@/types/acceleration';

export interface SpeedLine {
  /** Returns the time at which the line has `speedKmh`. */
  getTimeAtSpeed(speedKmh: number): number;
  maxResidualKmh: number;
}

/** Fits speed against time by least squares. Returns null unless the speed rises. */
export function fitSpeedLine(points: readonly RunPoint[]): SpeedLine | null {
  const meanMs = mean(points, (point) => point.elapsedMs) ?? NaN;
  const meanKmh = mean(points, (point) => point.speedKmh) ?? NaN;
  const slope =
    sum(points, (point) => (point.elapsedMs - meanMs) * (point.speedKmh - meanKmh)) /
    sum(points, (point) => (point.elapsedMs - meanMs) ** 2);
  if (!(slope > 0)) return null;

  const residualsKmh = points.map((point) =>
    Math.abs(point.speedKmh - meanKmh - slope * (point.elapsedMs - meanMs)),
  );
  return {
    getTimeAtSpeed: (speedKmh) => meanMs + (speedKmh - meanKmh) / slope,
    maxResidualKmh: Math.max(...residualsKmh),
  };
}

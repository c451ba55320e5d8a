import type { RunPoint } from '@/types/acceleration';

export interface SpeedLine {
  /** Returns the time at which the line has `speedKmh`. */
  getTimeAtSpeed(speedKmh: number): number;
  maxResidualKmh: number;
}

/** Fits speed against time by least squares. Returns null unless the speed rises. */
export function fitSpeedLine(points: readonly RunPoint[]): SpeedLine | null {
  const computeMean = (getValue: (point: RunPoint) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const meanMs = computeMean((point) => point.elapsedMs);
  const meanKmh = computeMean((point) => point.speedKmh);
  const slope =
    computeMean((point) => (point.elapsedMs - meanMs) * (point.speedKmh - meanKmh)) /
    computeMean((point) => (point.elapsedMs - meanMs) ** 2);
  if (!(slope > 0)) return null;

  const residualsKmh = points.map((point) =>
    Math.abs(point.speedKmh - meanKmh - slope * (point.elapsedMs - meanMs)),
  );
  return {
    getTimeAtSpeed: (speedKmh) => meanMs + (speedKmh - meanKmh) / slope,
    maxResidualKmh: Math.max(...residualsKmh),
  };
}

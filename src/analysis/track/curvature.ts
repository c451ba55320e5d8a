import { clampValue } from '@/utils/math';

import { smoothPeriodic } from '../geo/closedCurve';
import type { ClosedPath } from './trackPath';

/** Returns the smoothed curvature at each vertex in radians per metre, positive to the left. */
export function computeCurvature({ vertices, spacingM, lengthM }: ClosedPath): number[] {
  const curvature = vertices.map((vertex) => {
    const { next } = vertex;
    const sine = vertex.axisX * next.axisY - vertex.axisY * next.axisX;
    const cosine = vertex.axisX * next.axisX + vertex.axisY * next.axisY;
    return Math.atan2(sine, cosine) / spacingM;
  });
  const sigmaM = clampValue(lengthM / 250, 5, 12);
  return smoothPeriodic(curvature, sigmaM / spacingM);
}

/**
 * The curvature that separates straights from corners. It scales with the circuit, because a bend
 * that a kart takes flat out is a corner at the speeds of a full-size track.
 */
export function getCornerThreshold({ lengthM }: ClosedPath): number {
  return 1 / clampValue(lengthM / 8, 100, 400);
}

import { KMH_PER_METRE_PER_SECOND, STANDARD_GRAVITY } from '@/constants/units';

import { computeCurvatures, getElement, smoothValues, type Path } from './path';

export interface VehiclePerformance {
  topSpeedKmh: number;
  /** At low speed; it falls to 0 at the top speed. */
  accelerationG: number;
  brakingG: number;
  lateralG: number;
}

/** Indices of path points. */
export interface CurveRange {
  startIndex: number;
  endIndex: number;
  direction: 'left' | 'right';
}

const MIN_CURVE_CURVATURE = 1 / 250;
const MIN_CURVE_POINT_COUNT = 8;
/** Gives a constant-radius corner one slowest point, as a driven line has. */
const APEX_SPEED_REDUCTION = 0.08;
const MIN_LONGITUDINAL_GRIP = 0.3;
const SMOOTHING_POINT_COUNT = 2;

export function findCurves(curvatures: readonly number[]): CurveRange[] {
  const curves: CurveRange[] = [];
  curvatures.forEach((curvature, index) => {
    if (Math.abs(curvature) < MIN_CURVE_CURVATURE) return;
    const direction = curvature > 0 ? 'right' : 'left';
    const curve = curves.at(-1);
    if (curve?.endIndex === index - 1 && curve.direction === direction) curve.endIndex = index;
    else curves.push({ startIndex: index, endIndex: index, direction });
  });
  return curves.filter((curve) => curve.endIndex - curve.startIndex >= MIN_CURVE_POINT_COUNT);
}

function computeSpeedLimits(curvatures: number[], performance: VehiclePerformance): number[] {
  const limitsMps = curvatures.map((curvature) =>
    Math.sqrt((performance.lateralG * STANDARD_GRAVITY) / Math.abs(curvature)),
  );
  for (const { startIndex, endIndex } of findCurves(curvatures)) {
    for (let index = startIndex; index <= endIndex; index++) {
      const apexProximity = Math.sin((Math.PI * (index - startIndex)) / (endIndex - startIndex));
      limitsMps[index]! *= 1 + APEX_SPEED_REDUCTION * (1 - apexProximity);
    }
  }
  const topSpeedMps = performance.topSpeedKmh / KMH_PER_METRE_PER_SECOND;
  return limitsMps.map((limitMps) => Math.min(limitMps, topSpeedMps));
}

/** Returns the speed in m/s at each point. An open path starts and ends at rest. */
export function computeSpeedProfile(path: Path, performance: VehiclePerformance): number[] {
  const curvatures = computeCurvatures(path.points, path.isClosed);
  const speedsMps = computeSpeedLimits(curvatures, performance);
  const pointCount = speedsMps.length;
  if (!path.isClosed) speedsMps[0] = speedsMps[pointCount - 1] = 0;

  function limitSpeedChange(step: 1 | -1, getMaximumG: (speedMps: number) => number): void {
    // Two passes carry a limit across the start of a closed path.
    for (let count = 0; count < 2 * pointCount; count++) {
      const index = step === 1 ? count % pointCount : pointCount - 1 - (count % pointCount);
      const speedMps = getElement(speedsMps, index - step, path.isClosed);
      const lateralUse =
        (speedMps ** 2 * curvatures[index]!) / (performance.lateralG * STANDARD_GRAVITY);
      const grip = Math.sqrt(Math.max(MIN_LONGITUDINAL_GRIP ** 2, 1 - lateralUse ** 2));
      const gain = 2 * grip * getMaximumG(speedMps) * STANDARD_GRAVITY * path.spacingM;
      speedsMps[index] = Math.min(speedsMps[index]!, Math.sqrt(speedMps ** 2 + gain));
    }
  }

  limitSpeedChange(1, (speedMps) => {
    const topSpeedFraction = (speedMps * KMH_PER_METRE_PER_SECOND) / performance.topSpeedKmh;
    return performance.accelerationG * (1 - topSpeedFraction ** 2);
  });
  limitSpeedChange(-1, () => performance.brakingG);

  // Squared speed is linear in distance under constant acceleration, so smoothing keeps its slope.
  const squaredSpeeds = speedsMps.map((speedMps) => speedMps ** 2);
  return smoothValues(squaredSpeeds, SMOOTHING_POINT_COUNT, path.isClosed).map(Math.sqrt);
}

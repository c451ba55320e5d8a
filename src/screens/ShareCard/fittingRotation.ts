import { extent, greatest, range } from 'd3-array';

import { createLocalFrame, toGeoPoint, toLocalPoint } from '@/analysis/geo/localFrame';
import type { GeoPoint } from '@/types/geo';
import type { ViewSize } from '@/types/map';

const ANGLES_RAD = range(-90, 90, 5).map((angleDeg) => (angleDeg * Math.PI) / 180);
/** A drawing stays north-up unless a rotation enlarges it by this factor. */
const MIN_SCALE_GAIN = 1.1;
const MAX_TESTED_POINT_COUNT = 300;

interface Vector {
  x: number;
  y: number;
}

/** Returns the rotation of positions under which `points` can be drawn largest within `size`. */
export function createFittingRotation(
  points: GeoPoint[],
  size: ViewSize,
): (point: GeoPoint) => GeoPoint {
  const frame = createLocalFrame(points[0] ?? { lat: 0, lon: 0 });
  const stride = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
  const vectors = points
    .filter((_, index) => index % stride === 0)
    .map((point) => toLocalPoint(frame, point));

  function computeScore(angleRad: number): number {
    const rotatedVectors = vectors.map((vector) => rotateVector(vector, angleRad));
    const [left = 0, right = 0] = extent(rotatedVectors, ({ x }) => x);
    const [bottom = 0, top = 0] = extent(rotatedVectors, ({ y }) => y);
    const scale = Math.min(size.width / (right - left), size.height / (top - bottom));
    return angleRad === 0 ? scale * MIN_SCALE_GAIN : scale;
  }

  const bestAngleRad = greatest(ANGLES_RAD, computeScore) ?? 0;
  return (point) => toGeoPoint(frame, rotateVector(toLocalPoint(frame, point), bestAngleRad));
}

function rotateVector({ x, y }: Vector, angleRad: number): Vector {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

import { range } from 'd3-array';

import { interpolatePosition } from '@/analysis/geo/localFrame';
import type { GeoPoint } from '@/types/geo';
import type { MapCamera, ViewSize } from '@/types/map';
import { createMetricProjection, type ViewPoint, type ViewRect } from '@/utils/mapProjection';
import { wrapLongitude } from '@/utils/math';

/** Keeps a stationary recording from zooming in without limit. */
const MIN_SPAN_M = 30;
const MAX_TESTED_POINT_COUNT = 200;
const OBSTACLE_CLEARANCE_PT = 12;
/** North stays up unless a quarter turn magnifies the scene by this factor. */
const MIN_ROTATION_GAIN = 1.2;
const ZOOM_OUT_FACTORS = range(1, 1.75, 0.05);
/** Fractions of the free space on each axis, nearest to the centre first. */
const SHIFTS = [0, -0.5, 0.5, -1, 1]
  .flatMap((x, _, fractions) => fractions.map((y) => ({ x, y })))
  .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

interface GeoBounds {
  northWest: GeoPoint;
  southEast: GeoPoint;
}

/** Across the 180th meridian, one longitude of the bounds lies beyond ±180°. */
export function computeBounds(points: GeoPoint[]): GeoBounds {
  const first = points[0] ?? { lat: 0, lon: 0 };
  const northWest = { ...first };
  const southEast = { ...first };
  for (const { lat, lon: wrappedLon } of points) {
    const lon = first.lon + wrapLongitude(wrappedLon - first.lon);
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lon = Math.min(northWest.lon, lon);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lon = Math.max(southEast.lon, lon);
  }
  return { northWest, southEast };
}

function isNearRect({ x, y }: ViewPoint, rect: ViewRect): boolean {
  return (
    x > rect.x - OBSTACLE_CLEARANCE_PT &&
    x < rect.x + rect.width + OBSTACLE_CLEARANCE_PT &&
    y > rect.y - OBSTACLE_CLEARANCE_PT &&
    y < rect.y + rect.height + OBSTACLE_CLEARANCE_PT
  );
}

/** Returns 90 for `points` that fit `size` much better with east at the top, otherwise 0. */
export function chooseHeadingDeg(points: GeoPoint[], { width, height }: ViewSize): number {
  const { northWest, southEast } = computeBounds(points);
  const spanM = createMetricProjection(northWest).projectPosition(southEast);
  const northUpScale = Math.max(spanM.x / width, spanM.y / height);
  const eastUpScale = Math.max(spanM.y / width, spanM.x / height);
  return northUpScale > eastUpScale * MIN_ROTATION_GAIN ? 90 : 0;
}

/**
 * Returns the closest camera that shows all `points` inside `paddingPt`. It shifts and zooms out
 * as far as needed to keep them from under `obstacles`, and centres them if that is impossible.
 * `headingDeg` must be a multiple of 90.
 */
export function fitCamera(
  points: GeoPoint[],
  size: ViewSize,
  paddingPt: number,
  obstacles: ViewRect[] = [],
  headingDeg?: number,
): MapCamera {
  const { northWest, southEast } = computeBounds(points);
  const center = interpolatePosition(northWest, southEast, 0.5);
  const { projectPosition, unprojectPoint } = createMetricProjection(center, headingDeg);
  const cornerM = projectPosition(southEast);
  const halfSpanM = { x: Math.abs(cornerM.x), y: Math.abs(cornerM.y) };
  const halfWidthPt = Math.max(1, size.width / 2 - paddingPt);
  const halfHeightPt = Math.max(1, size.height / 2 - paddingPt);
  const closestMetresPerPoint = Math.max(
    halfSpanM.x / halfWidthPt,
    halfSpanM.y / halfHeightPt,
    MIN_SPAN_M / Math.max(size.width, size.height),
  );
  const stride = Math.ceil(points.length / MAX_TESTED_POINT_COUNT);
  const testedPointsM = points.filter((_, index) => index % stride === 0).map(projectPosition);

  for (const zoomOutFactor of ZOOM_OUT_FACTORS) {
    const metresPerPoint = closestMetresPerPoint * zoomOutFactor;
    for (const shift of SHIFTS) {
      const centerM = {
        x: shift.x * (halfWidthPt * metresPerPoint - halfSpanM.x),
        y: shift.y * (halfHeightPt * metresPerPoint - halfSpanM.y),
      };
      const isObstructed = testedPointsM.some(({ x, y }) => {
        const point = {
          x: size.width / 2 + (x - centerM.x) / metresPerPoint,
          y: size.height / 2 + (y - centerM.y) / metresPerPoint,
        };
        return obstacles.some((obstacle) => isNearRect(point, obstacle));
      });
      if (!isObstructed) return { center: unprojectPoint(centerM), metresPerPoint, headingDeg };
    }
  }
  return { center, metresPerPoint: closestMetresPerPoint, headingDeg };
}

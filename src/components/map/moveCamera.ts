import { interpolatePosition } from '@/analysis/geo/localFrame';
import type { MapCamera, ViewSize } from '@/types/map';
import { createMapProjection, type ViewPoint } from '@/utils/mapProjection';
import { clampValue, interpolateLinear } from '@/utils/math';

const MIN_METRES_PER_POINT = 0.04;
const MAX_METRES_PER_POINT = 2000;

/** Moves the map's content by `translation`, as a dragging finger does. */
export function panCamera(camera: MapCamera, size: ViewSize, translation: ViewPoint): MapCamera {
  const center = createMapProjection(camera, size).unprojectPoint({
    x: size.width / 2 - translation.x,
    y: size.height / 2 - translation.y,
  });
  return { ...camera, center };
}

/** Magnifies by `factor`, keeping the position under `focalPoint` where it is. */
export function zoomCamera(
  camera: MapCamera,
  size: ViewSize,
  focalPoint: ViewPoint,
  factor: number,
): MapCamera {
  const metresPerPoint = clampValue(
    camera.metresPerPoint / factor,
    MIN_METRES_PER_POINT,
    MAX_METRES_PER_POINT,
  );
  const center = createMapProjection(camera, size).unprojectPoint(focalPoint);
  return panCamera({ ...camera, center, metresPerPoint }, size, {
    x: focalPoint.x - size.width / 2,
    y: focalPoint.y - size.height / 2,
  });
}

export function interpolateCamera(start: MapCamera, end: MapCamera, fraction: number): MapCamera {
  return {
    ...end,
    center: interpolatePosition(start.center, end.center, fraction),
    metresPerPoint: interpolateLinear(start.metresPerPoint, end.metresPerPoint, fraction),
  };
}

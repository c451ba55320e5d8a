import type { GeoPoint } from '@/types/geo';
import type { MapCamera, ViewSize } from '@/types/map';

/** In points from the top left corner of a view. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface ViewRect extends ViewPoint, ViewSize {}

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator, the projection of satellite tiles, with y growing southwards as on a screen. */
export function convertToMercator({ lat, lon }: GeoPoint): ViewPoint {
  return {
    x: EARTH_RADIUS_M * lon * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

function convertFromMercator({ x, y }: ViewPoint): GeoPoint {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

export interface MapProjection {
  pointsPerMercatorUnit: number;
  projectPosition(position: GeoPoint): ViewPoint;
  unprojectPoint(point: ViewPoint): GeoPoint;
}

export function createMapProjection(camera: MapCamera, size: ViewSize): MapProjection {
  const center = convertToMercator(camera.center);
  const scale = Math.cos(camera.center.lat * RADIANS_PER_DEGREE) / camera.metresPerPoint;
  return {
    pointsPerMercatorUnit: scale,
    projectPosition(position) {
      const { x, y } = convertToMercator(position);
      return {
        x: size.width / 2 + (x - center.x) * scale,
        y: size.height / 2 + (y - center.y) * scale,
      };
    },
    unprojectPoint({ x, y }) {
      return convertFromMercator({
        x: center.x + (x - size.width / 2) / scale,
        y: center.y + (y - size.height / 2) / scale,
      });
    },
  };
}

/** Projects to metres east (x) and south (y) of `origin`. */
export function createMetricProjection(origin: GeoPoint): MapProjection {
  return createMapProjection({ center: origin, metresPerPoint: 1 }, { width: 0, height: 0 });
}

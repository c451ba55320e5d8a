import type { GeoPoint } from '@/types/geo';
import type { MapCamera, ViewSize } from '@/types/map';

import { wrapLongitude } from './math';

/** In points from the top left corner of a view. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface ViewRect extends ViewPoint, ViewSize {}

const EARTH_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Web Mercator, the projection of satellite tiles, with y growing southwards as on a screen. x is
 * measured from `originLon`, so that it is continuous across the 180th meridian.
 */
export function convertToMercator({ lat, lon }: GeoPoint, originLon: number): ViewPoint {
  return {
    x: EARTH_RADIUS_M * wrapLongitude(lon - originLon) * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

function convertFromMercator({ x, y }: ViewPoint, originLon: number): GeoPoint {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(originLon + x / EARTH_RADIUS_M / RADIANS_PER_DEGREE),
  };
}

export interface MapProjection {
  pointsPerMercatorUnit: number;
  projectPosition(position: GeoPoint): ViewPoint;
  unprojectPoint(point: ViewPoint): GeoPoint;
}

export function createMapProjection(camera: MapCamera, size: ViewSize): MapProjection {
  const centerLon = camera.center.lon;
  const centerY = convertToMercator(camera.center, centerLon).y;
  const scale = Math.cos(camera.center.lat * RADIANS_PER_DEGREE) / camera.metresPerPoint;
  const headingRad = (camera.headingDeg ?? 0) * RADIANS_PER_DEGREE;
  const cosine = Math.cos(headingRad);
  const sine = Math.sin(headingRad);
  return {
    pointsPerMercatorUnit: scale,
    projectPosition(position) {
      const { x, y } = convertToMercator(position, centerLon);
      const eastPt = x * scale;
      const southPt = (y - centerY) * scale;
      return {
        x: size.width / 2 + eastPt * cosine + southPt * sine,
        y: size.height / 2 + southPt * cosine - eastPt * sine,
      };
    },
    unprojectPoint({ x, y }) {
      const rightPt = x - size.width / 2;
      const downPt = y - size.height / 2;
      return convertFromMercator(
        {
          x: (rightPt * cosine - downPt * sine) / scale,
          y: centerY + (downPt * cosine + rightPt * sine) / scale,
        },
        centerLon,
      );
    },
  };
}

/** Projects to metres from `origin`: east (x) and south (y) at a `headingDeg` of 0. */
export function createMetricProjection(origin: GeoPoint, headingDeg = 0): MapProjection {
  return createMapProjection(
    { center: origin, metresPerPoint: 1, headingDeg },
    { width: 0, height: 0 },
  );
}

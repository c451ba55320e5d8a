import type { GeoPoint } from '@/types/geo';
import { interpolateLinear, wrapLongitude } from '@/utils/math';

/** Metres east (`x`) and north (`y`) of a frame's origin. */
export interface Point {
  x: number;
  y: number;
}

/** A plane tangent to the WGS 84 ellipsoid; its scale is within 0.2% up to 10 km from `origin`. */
export interface LocalFrame {
  origin: GeoPoint;
  metresPerDegreeLat: number;
  metresPerDegreeLon: number;
}

const SEMI_MAJOR_AXIS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function createLocalFrame(origin: GeoPoint): LocalFrame {
  const latitudeRad = origin.lat * RADIANS_PER_DEGREE;
  const flatteningTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2;
  const normalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(flatteningTerm);
  const meridianRadiusM = (normalRadiusM * (1 - ECCENTRICITY_SQUARED)) / flatteningTerm;
  return {
    origin: { lat: origin.lat, lon: origin.lon },
    metresPerDegreeLat: meridianRadiusM * RADIANS_PER_DEGREE,
    metresPerDegreeLon: normalRadiusM * Math.cos(latitudeRad) * RADIANS_PER_DEGREE,
  };
}

export function toLocalPoint(frame: LocalFrame, position: GeoPoint): Point {
  return {
    x: wrapLongitude(position.lon - frame.origin.lon) * frame.metresPerDegreeLon,
    y: (position.lat - frame.origin.lat) * frame.metresPerDegreeLat,
  };
}

export function toGeoPoint(frame: LocalFrame, point: Point): GeoPoint {
  return {
    lat: frame.origin.lat + point.y / frame.metresPerDegreeLat,
    lon: wrapLongitude(frame.origin.lon + point.x / frame.metresPerDegreeLon),
  };
}

/** Returns the frame in which every position lies `shift` further west and south. */
export function shiftFrame(
  frame: LocalFrame,
  shift: { eastM: number; northM: number },
): LocalFrame {
  return { ...frame, origin: toGeoPoint(frame, { x: shift.eastM, y: shift.northM }) };
}

export function computeDistanceM(from: GeoPoint, to: GeoPoint): number {
  const { x, y } = toLocalPoint(createLocalFrame(from), to);
  return Math.hypot(x, y);
}

export function interpolatePosition(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  return {
    lat: interpolateLinear(from.lat, to.lat, fraction),
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

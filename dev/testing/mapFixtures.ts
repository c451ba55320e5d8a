import { range } from 'd3-array';

import type { GeoPoint } from '@/types/geo';
import type { MapCamera } from '@/types/map';

export const MAP_SIZE = { width: 300, height: 200 };

const METRES_PER_DEGREE = (2 * Math.PI * 6_378_137) / 360;

/** At 60° north, a degree of longitude is half as long as one of latitude. */
export function createPosition(eastM: number, northM: number): GeoPoint {
  return { lat: 60 + northM / METRES_PER_DEGREE, lon: 10 + (2 * eastM) / METRES_PER_DEGREE };
}

export const UNIT_CAMERA: MapCamera = { center: createPosition(0, 0), metresPerPoint: 1 };

/** Returns a closed circle around the centre of `UNIT_CAMERA`, starting in the east. */
export function createCircle(radiusM: number): GeoPoint[] {
  return range(0, 361, 3).map((angleDeg) => {
    const angleRad = (angleDeg * Math.PI) / 180;
    return createPosition(radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad));
  });
}

/** Matches a position to within about 5 cm. */
export function matchPosition(eastM: number, northM: number): GeoPoint {
  const { lat, lon } = createPosition(eastM, northM);
  return { lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) };
}

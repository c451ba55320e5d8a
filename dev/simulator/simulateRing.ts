import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { Recording, Sample } from '@/types/recording';
import { createRecording } from '@/utils/recording';

import { BASE_CIRCUIT } from './circuits';
import { convertToGeoPoint } from './sampling';

export const RING_LENGTH_M = 1000;

const RADIUS_M = RING_LENGTH_M / (2 * Math.PI);
const SAMPLE_INTERVAL_MS = 50;

/** Drives `totalDistanceM` anticlockwise round a circle, from a flying start. */
export function simulateRing(
  totalDistanceM: number,
  getSpeedMps: (distanceM: number) => number,
): Recording {
  const samples: Sample[] = [];
  for (let distanceM = 0; distanceM <= totalDistanceM;) {
    const angleRad = distanceM / RADIUS_M;
    const point = {
      eastM: RADIUS_M * Math.sin(angleRad),
      northM: RADIUS_M * (1 - Math.cos(angleRad)),
    };
    const speedMps = getSpeedMps(distanceM);
    samples.push({
      ...convertToGeoPoint(BASE_CIRCUIT.origin, point),
      t: samples.length * SAMPLE_INTERVAL_MS,
      speedKmh: speedMps * KMH_PER_METRE_PER_SECOND,
      leanDeg: 0,
      gLong: 0,
      gLat: 0,
      hdop: 1,
    });
    distanceM += (speedMps * SAMPLE_INTERVAL_MS) / 1000;
  }
  return createRecording(samples);
}

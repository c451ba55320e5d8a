import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { GpsOffset } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { Recording, Sample } from '@/types/recording';
import { createRecording } from '@/utils/recording';

import type { PathPoint } from './path';
import { createRandomSource } from './random';

/** The true state of the vehicle, before any sensor error. */
export interface MotionState extends PathPoint {
  speedMps: number;
  gLong: number;
  gLat: number;
}

export interface Motion {
  origin: GeoPoint;
  durationMs: number;
  /** Must be called with ascending times. */
  getState(elapsedMs: number): MotionState;
}

/** In milliseconds since the first sample. Samples strictly inside it are missing. */
export interface TimeGap {
  startMs: number;
  durationMs: number;
}

/** Noise values are standard deviations, and default to 0. */
export interface SamplingOptions {
  /** Default 20. */
  sampleRateHz?: number;
  /** `t` of the first sample. Default 0. */
  firstSampleTimeMs?: number;
  seed?: number;
  /** Drifts with a time constant of 3 s, as a receiver's error does. */
  positionNoiseM?: number;
  speedNoiseKmh?: number;
  accelerationNoiseG?: number;
  gpsOffset?: GpsOffset;
  /** Default 0.8. */
  hdop?: number;
  /** False for a vehicle that stays upright. Default true. */
  isLeaning?: boolean;
  gaps?: TimeGap[];
}

const POSITION_NOISE_TIME_CONSTANT_MS = 3000;
const EQUATORIAL_RADIUS_M = 6_378_137;
const SQUARED_ECCENTRICITY = 0.00669438;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Independent of the app's projection, so that tests can check that projection. */
export function convertToGeoPoint(origin: GeoPoint, point: PathPoint): GeoPoint {
  const latitudeRad = origin.lat / DEGREES_PER_RADIAN;
  const factor = 1 - SQUARED_ECCENTRICITY * Math.sin(latitudeRad) ** 2;
  const meridianRadiusM = (EQUATORIAL_RADIUS_M * (1 - SQUARED_ECCENTRICITY)) / factor ** 1.5;
  const parallelRadiusM = (EQUATORIAL_RADIUS_M * Math.cos(latitudeRad)) / Math.sqrt(factor);
  const lon = origin.lon + (point.eastM / parallelRadiusM) * DEGREES_PER_RADIAN;
  return {
    lat: origin.lat + (point.northM / meridianRadiusM) * DEGREES_PER_RADIAN,
    lon: lon - 360 * Math.round(lon / 360),
  };
}

function isInsideGap(elapsedMs: number, gap: TimeGap): boolean {
  return elapsedMs > gap.startMs && elapsedMs < gap.startMs + gap.durationMs;
}

/** Records `motion` as a logger would. */
export function sampleMotion(motion: Motion, options: SamplingOptions = {}): Recording {
  const { positionNoiseM = 0, speedNoiseKmh = 0, accelerationNoiseG = 0 } = options;
  const { gpsOffset = { eastM: 0, northM: 0 }, isLeaning = true, gaps = [] } = options;
  const intervalMs = 1000 / (options.sampleRateHz ?? 20);
  const random = createRandomSource(options.seed ?? 1);
  const driftRetention = Math.exp(-intervalMs / POSITION_NOISE_TIME_CONSTANT_MS);
  const driftStepM = positionNoiseM * Math.sqrt(1 - driftRetention ** 2);
  const drift = { eastM: 0, northM: 0 };
  const samples: Sample[] = [];

  for (let index = 0; index * intervalMs <= motion.durationMs; index++) {
    const elapsedMs = Math.round(index * intervalMs);
    if (gaps.some((gap) => isInsideGap(elapsedMs, gap))) continue;
    const state = motion.getState(elapsedMs);
    drift.eastM = drift.eastM * driftRetention + random.drawNormal(driftStepM);
    drift.northM = drift.northM * driftRetention + random.drawNormal(driftStepM);
    const { lat, lon } = convertToGeoPoint(motion.origin, {
      eastM: state.eastM + gpsOffset.eastM + drift.eastM,
      northM: state.northM + gpsOffset.northM + drift.northM,
    });
    const gLat = state.gLat + random.drawNormal(accelerationNoiseG);
    samples.push({
      t: (options.firstSampleTimeMs ?? 0) + elapsedMs,
      lat,
      lon,
      speedKmh: Math.abs(
        state.speedMps * KMH_PER_METRE_PER_SECOND + random.drawNormal(speedNoiseKmh),
      ),
      leanDeg: isLeaning ? Math.atan(gLat) * DEGREES_PER_RADIAN : 0,
      gLong: state.gLong + random.drawNormal(accelerationNoiseG),
      gLat,
      hdop: options.hdop ?? 0.8,
    });
  }
  return createRecording(samples);
}

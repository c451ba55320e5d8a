import { z } from 'zod';

import type { Peaks, RangeMeasurement, TrackLayout } from '@/types/analysis';
import type { Lap, Session } from '@/types/session';
import { VEHICLE_TYPES } from '@/types/vehicle';

/** Increase it for a change that an earlier release would misread. */
export const BUNDLE_VERSION = 1;

export type BundledLap = Omit<Lap, 'id' | 'sessionId'>;

/** Holds no id, no note and nothing else that is private to the sender's phone. */
export type SessionDescription = Pick<
  Session,
  | 'vehicleNameSnapshot'
  | 'vehicleTypeSnapshot'
  | 'startedAtMs'
  | 'durationS'
  | 'sampleRateHz'
  | 'gpsOffset'
  | 'peaks'
  | 'analysisVersion'
>;

export interface BundledTrack {
  /** Empty when the sender has not named the track. */
  name: string;
  layout: TrackLayout;
}

export interface Manifest {
  version: number;
  track: BundledTrack | null;
  session: SessionDescription;
  references: SessionDescription[];
}

// These bounds are far above any real session's. They keep loops and allocations finite.
const MAX_TIME_MS = 24 * 60 * 60 * 1000;
const MAX_DATE_MS = Date.UTC(9999, 0);
const MAX_TRACK_LENGTH_M = 200_000;
const MAX_PATH_POINTS = 100_000;
const MAX_CORNER_COUNT = 1000;
const MAX_SECTOR_COUNT = 10;
const MAX_NAME_LENGTH = 100;
const MAX_GPS_OFFSET_M = 1000;

const DETECTED_INVALID_REASONS = [
  'gpsGap',
  'lapTimeOutlier',
  'vehicleStopped',
  'offTrack',
  'multipleCircuits',
] as const;

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
const offsetSchema = z.number().min(-MAX_GPS_OFFSET_M).max(MAX_GPS_OFFSET_M);
const timeSchema = z.number().min(0).max(MAX_TIME_MS);
const optionalValueSchema = z.number().nullable();

const layoutSchema: z.ZodType<TrackLayout> = z.object({
  referencePath: z.array(pointSchema).min(3).max(MAX_PATH_POINTS),
  lengthM: z.number().min(1).max(MAX_TRACK_LENGTH_M),
  centroid: pointSchema,
  startLine: pointSchema.extend({ lat2: latitudeSchema, lon2: longitudeSchema }),
  sectorBoundariesM: z.array(z.number()).max(MAX_SECTOR_COUNT - 1),
  corners: z
    .array(
      z.object({
        number: z.int().positive(),
        direction: z.enum(['left', 'right']),
        startM: z.number(),
        apexM: z.number(),
        endM: z.number(),
      }),
    )
    .max(MAX_CORNER_COUNT),
});

const peaksSchema: z.ZodType<Peaks> = z.object({
  topSpeedKmh: z.number(),
  maxLeanDeg: optionalValueSchema,
  peakLateralG: optionalValueSchema,
  peakBrakingG: optionalValueSchema,
  peakAccelerationG: optionalValueSchema,
});

const rangeSchema: z.ZodType<RangeMeasurement> = z.object({
  timeMs: timeSchema,
  entryKmh: z.number(),
  minKmh: z.number(),
  exitKmh: z.number(),
  brakePointM: optionalValueSchema,
  apexM: z.number(),
  pathLengthM: z.number(),
  maxLeanDeg: optionalValueSchema,
  peakG: optionalValueSchema,
});

export const lapSchema: z.ZodType<BundledLap> = z.object({
  number: z.int().positive(),
  timeMs: timeSchema.int().positive(),
  sectorTimesMs: z.array(timeSchema.int()),
  detectedInvalidReason: z.enum(DETECTED_INVALID_REASONS).nullable(),
  invalidReason: z.enum([...DETECTED_INVALID_REASONS, 'userExcluded']).nullable(),
  startTimeMs: timeSchema,
  startIndex: z.int().nonnegative(),
  endIndex: z.int().nonnegative(),
  measurements: z.object({
    sectors: z.array(rangeSchema.nullable()),
    corners: z.array(rangeSchema.nullable()),
    peaks: peaksSchema,
    splitTimesMs: z.array(timeSchema).min(2),
  }),
});

const sessionSchema: z.ZodType<SessionDescription> = z.object({
  vehicleNameSnapshot: z.string().min(1).max(MAX_NAME_LENGTH),
  vehicleTypeSnapshot: z.enum(VEHICLE_TYPES),
  startedAtMs: z.number().min(0).max(MAX_DATE_MS),
  durationS: z
    .number()
    .min(0)
    .max(MAX_TIME_MS / 1000),
  sampleRateHz: z.number().nonnegative(),
  gpsOffset: z.object({ eastM: offsetSchema, northM: offsetSchema }),
  peaks: peaksSchema,
  analysisVersion: z.int().nonnegative(),
});

/** Read before the rest, whose shape a newer version may have changed. */
export const versionSchema = z.object({ version: z.int().positive() });

/** Parsing removes every property that is not listed here, when writing as well as when reading. */
export const manifestSchema: z.ZodType<Manifest> = versionSchema.extend({
  track: z.object({ name: z.string().max(MAX_NAME_LENGTH), layout: layoutSchema }).nullable(),
  session: sessionSchema,
  references: z.array(sessionSchema).max(2),
});

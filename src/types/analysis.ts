import type { GeoPoint, TimingLine } from './geo';

/** A span of track distance: metres along the reference path, from 0 at the start line. */
export interface TrackRange {
  startM: number;
  endM: number;
}

/** The range runs from before the braking zone to the exit. */
export interface Corner extends TrackRange {
  /** Starts at 1, in the order driven from the start line. */
  number: number;
  direction: 'left' | 'right';
  apexM: number;
}

/** The geometry that laps are measured against. Plain JSON. */
export interface TrackLayout {
  /** One closed circuit in the direction of travel, evenly spaced, starting at the start line. */
  referencePath: GeoPoint[];
  lengthM: number;
  centroid: GeoPoint;
  startLine: TimingLine;
  /** Ascending track distances of the boundaries between sectors: one fewer than the sectors. */
  sectorBoundariesM: number[];
  corners: Corner[];
}

/** The translation of a session's positions relative to the reference path. */
export interface GpsOffset {
  eastM: number;
  northM: number;
}

/** A value is null when the recording lacks its channel. */
export interface Peaks {
  topSpeedKmh: number;
  maxLeanDeg: number | null;
  peakLateralG: number | null;
  peakBrakingG: number | null;
  peakAccelerationG: number | null;
}

export interface RangeMeasurement {
  timeMs: number;
  entryKmh: number;
  minKmh: number;
  exitKmh: number;
  /** Track distance of the start of the main braking zone; null without one. */
  brakePointM: number | null;
  /** Track distance of the minimum speed. */
  apexM: number;
  pathLengthM: number;
  maxLeanDeg: number | null;
  peakG: number | null;
}

export type DetectedInvalidReason =
  'gpsGap' | 'lapTimeOutlier' | 'vehicleStopped' | 'offTrack' | 'multipleCircuits';

export type InvalidReason = DetectedInvalidReason | 'userExcluded';

export interface DetectedLap {
  /** Starts at 1. */
  number: number;
  timeMs: number;
  /** Sums to `timeMs`. */
  sectorTimesMs: number[];
  detectedInvalidReason: DetectedInvalidReason | null;
  /** Time of the opening crossing, in milliseconds since the recording's first clean sample. */
  startTimeMs: number;
  /** Index in the sample file of the last sample before the opening crossing. */
  startIndex: number;
  /** Index in the sample file of the first sample after the closing crossing. */
  endIndex: number;
}

export interface LapMeasurements {
  /** One entry per sector; null where the lap has no data for the range. */
  sectors: (RangeMeasurement | null)[];
  /** One entry per corner of the layout; null where the lap has no data for the range. */
  corners: (RangeMeasurement | null)[];
  peaks: Peaks;
}

export interface MeasuredLap extends DetectedLap {
  measurements: LapMeasurements;
}

export type TipKind = 'earlyBraking' | 'tightLine' | 'lowExit' | 'lowMinSpeed';

/** A tip is a kind and its numbers; its text is made at render time. */
export interface Tip {
  kind: TipKind;
  sectorIndex: number;
  cornerIndex: number;
  gainMs: number;
  /** Mean shortfall against the reference lap: metres for `earlyBraking`, otherwise km/h. */
  difference: number;
  affectedLapCount: number;
  consideredLapCount: number;
  /** Number of the lap that shows the fault most clearly. */
  exampleLapNumber: number;
}

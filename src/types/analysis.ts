import type { GeoPoint, TimingLine } from './geo';
import type { ChannelPresence, MetricChannel } from './recording';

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
  /** Track distance of the start of the main braking zone: negative before the line, null without one. */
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
  /** Elapsed time at evenly spaced track distances, from 0 to the track's length. */
  splitTimesMs: number[];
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

export interface KnownTrack {
  id: string;
  layout: TrackLayout;
}

export interface SessionAnalysis {
  /** Null at a new track and without a track. */
  matchedTrackId: string | null;
  /** The matched or newly detected layout; null when the recording holds no closed circuit. */
  layout: TrackLayout | null;
  gpsOffset: GpsOffset;
  laps: MeasuredLap[];
  peaks: Peaks;
  durationS: number;
  sampleRateHz: number;
  /** Number of samples that remain after cleaning; 0 means that the recording is unusable. */
  usableSampleCount: number;
}

/** A span of a trace whose values must not be drawn or measured as driving data. */
export interface UnusableRange extends TrackRange {
  reason: Exclude<DetectedInvalidReason, 'lapTimeOutlier'>;
  startMs: number;
  endMs: number;
}

/**
 * Clean, offset-corrected samples as one array per channel. `elapsedMs` rises from 0 to `timeMs`,
 * and `distanceM` never falls on its way from 0 to `lengthM`.
 */
export interface Trace {
  sampleCount: number;
  channels: ChannelPresence;
  timeMs: number;
  lengthM: number;
  elapsedMs: Float64Array;
  distanceM: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  speedKmh: Float32Array;
  leanDeg: Float32Array;
  gLong: Float32Array;
  gLat: Float32Array;
  unusableRanges: UnusableRange[];
}

/** A trace whose `distanceM` is track distance, and whose two ends lie on the start line. */
export type LapTrace = Trace;

export interface TracePoint extends GeoPoint, Record<MetricChannel, number> {
  elapsedMs: number;
  distanceM: number;
}

/** Lap B's elapsed time minus lap A's, at evenly spaced track distances from 0 to the length. */
export interface DeltaCurve {
  distanceM: Float64Array;
  deltaMs: Float64Array;
  /** Ascending, disjoint ranges in which either lap has no usable data. */
  unusableRanges: TrackRange[];
}

export type SectorRating = 'green' | 'amber' | 'red';

/** A stored lap after the user's choice to exclude or count it. */
export interface ScoredLap extends Pick<
  MeasuredLap,
  'number' | 'timeMs' | 'sectorTimesMs' | 'measurements'
> {
  invalidReason: InvalidReason | null;
}

/** `sessionBestOffPace`: the session's best is over 107% of the personal best, as on a wet track. */
export type TipReference = 'personalBest' | 'sessionBest' | 'sessionBestOffPace';

/** `noLapToCompare`: the only lap within 110% of the session's best is the reference itself. */
export type NoTipsReason = 'lowSampleRate' | 'noValidLap' | 'noLapToCompare' | 'noTimeLost';

export interface SessionTips {
  /** At most five, by descending `gainMs`. */
  tips: Tip[];
  reference: TipReference;
  /** Null when `tips` is not empty. */
  noTipsReason: NoTipsReason | null;
}

export interface LiveLap {
  number: number;
  timeMs: number;
  invalidReason: DetectedInvalidReason | null;
  /** Against the best time before this lap; null without one and for an invalid lap. */
  deltaMs: number | null;
  isNewBest: boolean;
}

export interface LiveTiming {
  /** `outLap`: the track is known, and the start line has not been crossed yet. */
  phase: 'findingTrack' | 'outLap' | 'timing';
  /** Null until a known track is recognised, and at a new track. */
  trackId: string | null;
  lapNumber: number | null;
  lapTimeMs: number | null;
  /** Null without a reference lap, and once the lap has stopped or left the track. */
  deltaMs: number | null;
  /** The same object until the next lap ends, or until this one proves to end in the pit lane. */
  lastLap: LiveLap | null;
  /** The personal best, or a faster valid lap of this session. */
  bestLapTimeMs: number | null;
}

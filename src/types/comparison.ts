import type {
  DeltaCurve,
  LapTrace,
  MeasuredLap,
  RangeMeasurement,
  TrackLayout,
  TrackRange,
} from './analysis';
import type { Lap, Session } from './session';

export const LAP_SIDES = ['a', 'b'] as const;

export type LapSide = (typeof LAP_SIDES)[number];
export type LapPair<Value> = Record<LapSide, Value>;

/** A lap that can be chosen as A or B. */
export interface LapOption extends Pick<Lap, 'id' | 'number' | 'timeMs' | 'invalidReason'> {
  /** Its `gpsOffset` is relative to the track of the comparison. */
  session: Session;
  isPersonalBest: boolean;
  /** A received lap as timed against the user's own lines. No row stores it. */
  retimedLap?: MeasuredLap;
}

/** A sector or a corner. */
export interface SegmentId {
  kind: 'sector' | 'corner';
  index: number;
}

export interface ComparedSegment extends SegmentId {
  range: TrackRange;
  /** Null for a corner in which the lap has no usable data. */
  timesMs: LapPair<number | null>;
  /** B minus A. */
  deltaMs: number | null;
  measurements: LapPair<RangeMeasurement | null>;
}

export interface Comparison {
  layout: TrackLayout;
  options: LapPair<LapOption>;
  laps: LapPair<MeasuredLap>;
  traces: LapPair<LapTrace>;
  deltaCurve: DeltaCurve;
  /** B's lap time minus A's. */
  gapMs: number;
  sectors: ComparedSegment[];
  corners: ComparedSegment[];
  /** False when a lap is sampled too slowly for brake points and corner speeds. */
  isDetailed: boolean;
}

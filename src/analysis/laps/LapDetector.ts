import type { TrackLayout } from '@/types/analysis';
import { clampValue, interpolateLinear } from '@/utils/math';

import { wrapValue } from '../geo/closedCurve';
import type { Point } from '../geo/localFrame';
import { findCrossingFraction, measureDistanceToLine } from '../geo/localLine';
import { measureDistance } from '../geo/vector';
import { STATIONARY_SPEED_KMH } from '../samples/motion';
import { PathCursor, type TrackTolerance } from '../track/PathCursor';
import { getTrackPath, type TrackPath } from '../track/trackPath';
import { IncidentLog, PIT_LANE_OFFSET_M } from './IncidentLog';
import { SectorTimer } from './SectorTimer';

/** A clean, offset-corrected sample in the track's frame. */
export interface TimedPoint extends Point {
  index: number;
  timeMs: number;
  speedKmh: number;
}

export interface Crossing {
  timeMs: number;
  /** Index of the last sample before the crossing. */
  index: number;
  speedKmh: number;
  isBesidePath: boolean;
  odometerM: number;
  /** Times of the sector boundaries in the lap that this crossing ends. */
  boundaryTimesMs: number[];
}

/** A GPS gap that began on the track, at `progressM`, until the cursor finds the track again. */
interface OpenGap {
  from: TimedPoint;
  to: TimedPoint;
  progressM: number;
}

const MIN_LAP_TIME_MS = 20_000;

/** A crossing further than this from track distance 0 belongs to another section of the track. */
const MAX_CROSSING_DISTANCE_M = 30;
/** Shorter steps would add position noise to the distance driven. */
const MIN_ODOMETER_STEP_M = 4;
const NEAR_LINE_DISTANCE_M = 30;
const NEAR_TRACK_EDGE_FRACTION = 0.75;

/** Finds start line crossings, point by point. Saved sessions and live timing both use it. */
export class LapDetector {
  readonly path: TrackPath;
  readonly cursor: PathCursor;
  readonly crossings: Crossing[] = [];
  readonly incidents = new IncidentLog();
  /** Null before the first crossing. */
  sectorTimer: SectorTimer | null = null;
  odometerM = 0;

  private previous: TimedPoint | null = null;
  private odometerPoint: TimedPoint | null = null;
  /** A lower bound on the distance to the start line, which is exact near the line. */
  private lineDistanceM = 0;

  private openGap: OpenGap | null = null;

  constructor(
    readonly layout: TrackLayout,
    tolerance?: TrackTolerance,
  ) {
    this.path = getTrackPath(layout);
    this.cursor = new PathCursor(this.path, tolerance);
  }

  addPoint(point: TimedPoint, isAfterGap: boolean): void {
    const previous = this.previous ?? point;
    this.previous = point;
    if (isAfterGap) this.beginGap(previous, point);

    const stepM = measureDistance(previous, point);
    if (point.speedKmh > STATIONARY_SPEED_KMH) {
      this.advanceOdometer(point);
      this.moveCursor(point);
    } else {
      this.incidents.addStationaryPoint(point.timeMs);
    }

    this.lineDistanceM -= stepM;
    if (this.lineDistanceM > NEAR_LINE_DISTANCE_M) return;
    this.lineDistanceM = measureDistanceToLine(this.path.startLine, point);
    const fraction = findCrossingFraction(this.path.startLine, previous, point);
    if (fraction !== null && !this.isOnOtherSection(stepM)) {
      this.addCrossing(previous, point, fraction);
    }
  }

  /** The distance ahead within which samples can be left out without changing any result. */
  getClearanceM(): number {
    const { cursor, lineDistanceM, sectorTimer } = this;
    if (this.openGap !== null) return 0;
    if (cursor.state !== 'onTrack') return lineDistanceM;
    const nearEdgeM = NEAR_TRACK_EDGE_FRACTION * cursor.tolerance.maxOffsetM;
    if (cursor.lateralM > nearEdgeM || cursor.lateralM < -nearEdgeM) return 0;
    const boundaryDistanceM = sectorTimer?.getDistanceToBoundaryM() ?? lineDistanceM;
    return boundaryDistanceM < lineDistanceM ? boundaryDistanceM : lineDistanceM;
  }

  private advanceOdometer(point: TimedPoint): void {
    const stepM = measureDistance((this.odometerPoint ??= point), point);
    if (stepM < MIN_ODOMETER_STEP_M) return;
    this.odometerM += stepM;
    this.odometerPoint = point;
  }

  private beginGap(from: TimedPoint, to: TimedPoint): void {
    this.incidents.addIncident('gpsGap', from.timeMs, to.timeMs);
    if (this.cursor.state === 'onTrack') {
      this.openGap = { from, to, progressM: this.cursor.progressM };
    }
    this.cursor.resetPosition();
  }

  private moveCursor({ x, y, timeMs }: TimedPoint): void {
    const { cursor } = this;
    if (cursor.moveTo(x, y)) {
      if (this.openGap !== null) this.addCrossingInGap(this.openGap, timeMs);
      this.sectorTimer?.addProgress(timeMs, cursor.progressM);
    } else if (cursor.state === 'offTrack') {
      this.incidents.addIncident('offTrack', timeMs, timeMs);
    }
    if (cursor.state !== 'searching') this.openGap = null;
    this.incidents.addMovingPoint(timeMs, this.isBesidePath());
  }

  private isBesidePath(): boolean {
    const { state, lateralM } = this.cursor;
    return state !== 'onTrack' || lateralM > PIT_LANE_OFFSET_M || lateralM < -PIT_LANE_OFFSET_M;
  }

  private isOnOtherSection(stepM: number): boolean {
    if (this.cursor.state !== 'onTrack' || this.cursor.missCount > 0) return false;
    const { lengthM } = this.path;
    const fromLineM = wrapValue(this.cursor.progressM + lengthM / 2, lengthM) - lengthM / 2;
    return Math.abs(fromLineM) > MAX_CROSSING_DISTANCE_M + stepM;
  }

  /** The chord across a gap can miss the line; track distance still shows that it was passed. */
  private addCrossingInGap(gap: OpenGap, timeMs: number): void {
    const { from, to, progressM } = gap;
    const lineProgressM = (Math.floor(progressM / this.path.lengthM) + 1) * this.path.lengthM;
    if (this.cursor.progressM < lineProgressM) return;
    const distanceFraction = (lineProgressM - progressM) / (this.cursor.progressM - progressM);
    const fraction = (distanceFraction * (timeMs - from.timeMs)) / (to.timeMs - from.timeMs);
    this.addCrossing(from, to, clampValue(fraction, 0, 1));
  }

  private addCrossing(from: TimedPoint, to: TimedPoint, fraction: number): void {
    const timeMs = interpolateLinear(from.timeMs, to.timeMs, fraction);
    const speedKmh = interpolateLinear(from.speedKmh, to.speedKmh, fraction);
    const lastTimeMs = this.crossings[this.crossings.length - 1]?.timeMs ?? -Infinity;
    if (speedKmh <= STATIONARY_SPEED_KMH || timeMs - lastTimeMs <= MIN_LAP_TIME_MS) return;

    this.crossings.push({
      timeMs,
      index: from.index,
      speedKmh,
      isBesidePath: this.isBesidePath(),
      odometerM: this.odometerM,
      boundaryTimesMs: this.sectorTimer?.finishLap(timeMs) ?? [],
    });
    this.sectorTimer = new SectorTimer(this.layout, timeMs);
    if (this.cursor.state === 'onTrack' && to === this.previous) {
      this.sectorTimer.addProgress(to.timeMs, this.cursor.progressM);
    }
  }
}

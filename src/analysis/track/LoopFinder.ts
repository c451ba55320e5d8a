import type { GeoPoint } from '@/types/geo';

import { createLocalFrame, toLocalPoint, type LocalFrame, type Point } from '../geo/localFrame';
import {
  computeDirection,
  computeDotProduct,
  interpolatePoint,
  measureAhead,
  measureDistance,
  measureLeft,
} from '../geo/vector';
import { STATIONARY_SPEED_KMH } from '../samples/motion';

export interface Waypoint extends Point {
  index: number;
  /** False for a waypoint interpolated between two distant samples. */
  isSample: boolean;
  heading: Point;
  timeMs: number;
  speedKmh: number;
  odometerM: number;
  /** Running totals since the start of the recording. */
  stationarySampleCount: number;
  gapDistanceM: number;
}

/** A stretch of the recording that returns to where it began, in the same direction. */
export interface Loop {
  start: Waypoint;
  end: Waypoint;
  lengthM: number;
  /** Distance of `end` to the left of `start`. */
  closureErrorM: number;
}

const WAYPOINT_SPACING_M = 4;
/** Smaller than the distance between two parallel sections, larger than that between two lines. */
const CLOSURE_RADIUS_M = 8;
/** A phone's fixes on two passes of one straight lie this far apart. */
const LOW_RATE_CLOSURE_RADIUS_M = 16;
const MIN_CLOSURE_COSINE = 0.8;
const MIN_LOOP_LENGTH_M = 150;
const CELL_KEY_STRIDE = 2 ** 20;
/** Bounds the cost of a look-up, however often a cell has been visited. */
const MAX_WAYPOINTS_PER_CELL = 32;

/** Finds the positions at which a recording closes a loop, sample by sample. */
export class LoopFinder {
  readonly waypoints: Waypoint[] = [];
  readonly frame: LocalFrame;
  readonly closureRadiusM: number;

  private readonly cells = new Map<number, Waypoint[]>();
  private stationarySampleCount = 0;
  private hasPendingGap = false;

  constructor(
    origin: GeoPoint,
    readonly hasLowSampleRate = false,
  ) {
    this.closureRadiusM = hasLowSampleRate ? LOW_RATE_CLOSURE_RADIUS_M : CLOSURE_RADIUS_M;
    this.frame = createLocalFrame(origin);
  }

  /** Returns a loop that this sample closes, if any. */
  addSample(
    position: GeoPoint,
    timeMs: number,
    speedKmh: number,
    isAfterGap: boolean,
  ): Loop | null {
    this.hasPendingGap ||= isAfterGap;
    if (speedKmh <= STATIONARY_SPEED_KMH) {
      this.stationarySampleCount++;
      return null;
    }
    const point = toLocalPoint(this.frame, position);
    const previous = this.waypoints[this.waypoints.length - 1];
    const stepM = previous ? measureDistance(previous, point) : 0;
    if (previous && stepM < WAYPOINT_SPACING_M) return null;

    const partCount = this.hasPendingGap ? 1 : Math.ceil(stepM / CLOSURE_RADIUS_M) || 1;
    const gapDistanceM = (previous?.gapDistanceM ?? 0) + (this.hasPendingGap ? stepM : 0);
    const heading = computeDirection(previous ?? point, point);
    if (previous?.index === 0) previous.heading = heading;
    this.hasPendingGap = false;

    let closedLoop: Loop | null = null;
    for (let part = 1; part <= partCount; part++) {
      const { x, y } = interpolatePoint(previous ?? point, point, part / partCount);
      const loop = this.addWaypoint({
        x,
        y,
        index: this.waypoints.length,
        isSample: part === partCount,
        heading,
        timeMs,
        speedKmh,
        odometerM: (previous?.odometerM ?? 0) + (stepM * part) / partCount,
        stationarySampleCount: this.stationarySampleCount,
        gapDistanceM,
      });
      closedLoop ??= loop;
    }
    return closedLoop;
  }

  private addWaypoint(end: Waypoint): Loop | null {
    const start = this.findPreviousPass(end);
    this.waypoints.push(end);
    const key = getCellKey(end.x, end.y, this.closureRadiusM);
    const cell = this.cells.get(key) ?? [];
    if (cell.push(end) > MAX_WAYPOINTS_PER_CELL) cell.shift();
    this.cells.set(key, cell);
    if (!start) return null;

    const lengthM = end.odometerM - start.odometerM - measureAhead(start, start.heading, end);
    return { start, end, lengthM, closureErrorM: measureLeft(start, start.heading, end) };
  }

  /** Returns the latest waypoint of an earlier pass that `waypoint` has just passed. */
  private findPreviousPass(waypoint: Waypoint): Waypoint | null {
    const radiusM = this.closureRadiusM;
    let latest: Waypoint | null = null;
    for (let corner = 0; corner < 4; corner++) {
      const x = waypoint.x + (corner % 2 === 0 ? -radiusM : radiusM);
      const y = waypoint.y + (corner < 2 ? -radiusM : radiusM);
      const cell = this.cells.get(getCellKey(x, y, radiusM)) ?? [];
      for (let index = cell.length - 1; index >= 0; index--) {
        const candidate = cell[index]!;
        if (latest && candidate.index < latest.index) break;
        if (isClosure(candidate, waypoint, radiusM)) latest = candidate;
      }
    }
    return latest;
  }
}

/** A cell is two radii wide, so that four cells cover the circle around any point. */
function getCellKey(x: number, y: number, radiusM: number): number {
  return Math.floor(x / (2 * radiusM)) * CELL_KEY_STRIDE + Math.floor(y / (2 * radiusM));
}

function isClosure(start: Waypoint, end: Waypoint, radiusM: number): boolean {
  return (
    end.odometerM - start.odometerM >= MIN_LOOP_LENGTH_M &&
    computeDotProduct(start.heading, end.heading) >= MIN_CLOSURE_COSINE &&
    measureAhead(start, start.heading, end) >= 0 &&
    measureDistance(start, end) <= radiusM
  );
}

export function hasStop({ start, end }: Loop): boolean {
  return end.stationarySampleCount > start.stationarySampleCount;
}

export function getGapDistanceM({ start, end }: Loop): number {
  return end.gapDistanceM - start.gapDistanceM;
}

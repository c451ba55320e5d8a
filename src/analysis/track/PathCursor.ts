import { clampValue } from '@/utils/math';

import type { Point } from '../geo/localFrame';
import { computeDirection, measureAhead, measureDistance } from '../geo/vector';
import { isLowSampleRate } from '../samples/sampleRate';
import { findNearestVertex, getVertexAxis, type ClosedPath, type PathVertex } from './trackPath';

/** `searching`: the cursor has no position, and no heading yet to search with. */
type CursorState = 'searching' | 'onTrack' | 'offTrack';

/** A vehicle is off the track once over `maxMissCount` consecutive fixes exceed `maxOffsetM`. */
export interface TrackTolerance {
  maxOffsetM: number;
  maxMissCount: number;
}

const LOGGER_TOLERANCE: TrackTolerance = { maxOffsetM: 16, maxMissCount: 0 };
/** A recording under 5 Hz comes from a phone, whose fixes miss a corner by 20 m or more. */
const PHONE_TOLERANCE: TrackTolerance = { maxOffsetM: 40, maxMissCount: 3 };

const MIN_HEADING_BASELINE_M = 2;
/** A search result this far ahead continues the line; a vehicle can turn inside a hairpin. */
const MAX_CONTINUOUS_JUMP_M = 50;
/** A search result up to this fraction of a circuit behind belongs to the same circuit. */
const MAX_BACKWARD_FRACTION = 0.1;

export function getTrackTolerance(sampleIntervalMs: number): TrackTolerance {
  return isLowSampleRate(sampleIntervalMs) ? PHONE_TOLERANCE : LOGGER_TOLERANCE;
}

/**
 * Projects consecutive positions onto a closed path. It only moves forward, so a nearby section
 * cannot capture it, and it searches the whole path only after a gap or an excursion.
 */
export class PathCursor {
  state: CursorState = 'searching';
  /** Track distance, not wrapped: it rises by the path's length with each circuit. */
  progressM = 0;
  /** Signed distance to the left of the path. */
  lateralM = 0;
  /** The last vertex that the position has passed. */
  vertex: PathVertex;
  /** Consecutive fixes beyond the tolerance; while it is above 0, the fields above are stale. */
  missCount = 0;

  private circuitStartM = 0;
  /** The last position that was on the track, or that the path was searched from. */
  private lastX = NaN;
  private lastY = NaN;
  private readonly maxOffsetSquared: number;
  private readonly maxVertexDistanceSquared: number;

  constructor(
    private readonly path: ClosedPath,
    readonly tolerance = LOGGER_TOLERANCE,
  ) {
    this.vertex = path.vertices[0]!;
    this.maxOffsetSquared = tolerance.maxOffsetM ** 2;
    this.maxVertexDistanceSquared = (tolerance.maxOffsetM + 2 * path.spacingM) ** 2;
  }

  /** Puts the cursor at the start of the path, for a lap that is known to begin at `point`. */
  moveToStart(point: Point): void {
    this.state = 'onTrack';
    this.lastX = point.x;
    this.lastY = point.y;
  }

  /** Forgets the position and the heading, as after a GPS gap. */
  resetPosition(): void {
    this.state = 'searching';
    this.lastX = NaN;
  }

  /**
   * Returns whether the position is on the track; only then are the public fields updated. This
   * runs for every sample, so its arithmetic is written out instead of calling helpers.
   */
  moveTo(x: number, y: number): boolean {
    if (this.state !== 'onTrack') return this.searchAfterExcursion({ x, y });

    const startVertex = this.vertex;
    let vertex = startVertex;
    let next = vertex.next;
    let pastNextM = (x - next.x) * next.axisX + (y - next.y) * next.axisY;
    while (pastNextM >= 0 && next !== startVertex) {
      vertex = next;
      next = next.next;
      pastNextM = (x - next.x) * next.axisX + (y - next.y) * next.axisY;
    }

    const eastM = x - vertex.x;
    const northM = y - vertex.y;
    const lateralM = eastM * vertex.normalX + northM * vertex.normalY;
    if (
      lateralM * lateralM > this.maxOffsetSquared ||
      eastM * eastM + northM * northM > this.maxVertexDistanceSquared
    ) {
      return this.searchNearProgress({ x, y });
    }

    const pastVertexM = eastM * vertex.axisX + northM * vertex.axisY;
    const alongM =
      pastVertexM > 0 && pastNextM < 0
        ? (this.path.spacingM * pastVertexM) / (pastVertexM - pastNextM)
        : pastVertexM;
    if (vertex !== startVertex) {
      if (vertex.distanceM < startVertex.distanceM) this.circuitStartM += this.path.lengthM;
      this.vertex = vertex;
    }
    this.missCount = 0;
    this.progressM = this.circuitStartM + vertex.distanceM + alongM;
    this.lateralM = lateralM;
    this.lastX = x;
    this.lastY = y;
    return true;
  }

  private searchNearProgress(point: Point): boolean {
    const lastPoint = { x: this.lastX, y: this.lastY };
    const maxJumpM = MAX_CONTINUOUS_JUMP_M + measureDistance(lastPoint, point);
    if (this.searchPath(lastPoint, point, maxJumpM)) return true;
    if (++this.missCount > this.tolerance.maxMissCount) this.state = 'offTrack';
    return false;
  }

  private searchAfterExcursion(point: Point): boolean {
    const lastPoint = { x: this.lastX, y: this.lastY };
    if (measureDistance(lastPoint, point) < MIN_HEADING_BASELINE_M) return false;
    this.lastX = point.x;
    this.lastY = point.y;
    if (Number.isNaN(lastPoint.x)) return false;
    this.state = 'offTrack';
    return this.searchPath(lastPoint, point, Infinity);
  }

  /** Moves to the nearest vertex that runs in the direction from `from` to `point`, if any. */
  private searchPath(from: Point, point: Point, maxJumpM: number): boolean {
    const { vertices, spacingM, lengthM } = this.path;
    const heading = computeDirection(from, point);
    const vertex =
      vertices[findNearestVertex(this.path, point, this.tolerance.maxOffsetM, heading)];
    if (!vertex) return false;

    const minProgressM = this.progressM - MAX_BACKWARD_FRACTION * lengthM;
    const circuitStartM = Math.ceil((minProgressM - vertex.distanceM) / lengthM) * lengthM;
    const alongM = clampValue(
      measureAhead(vertex, getVertexAxis(vertex), point),
      -spacingM,
      spacingM,
    );
    const progressM = circuitStartM + vertex.distanceM + alongM;
    if (progressM > this.progressM + maxJumpM) return false;

    this.state = 'onTrack';
    this.progressM = progressM;
    this.lateralM = measureAhead(vertex, { x: vertex.normalX, y: vertex.normalY }, point);
    this.vertex = vertex;
    this.circuitStartM = circuitStartM;
    this.missCount = 0;
    this.lastX = point.x;
    this.lastY = point.y;
    return true;
  }
}

/** Returns the start of the circuit that a lap belongs to, given its first progress on the track. */
export function findCircuitStartM(progressM: number, lengthM: number): number {
  return Math.floor(progressM / lengthM + MAX_BACKWARD_FRACTION) * lengthM;
}

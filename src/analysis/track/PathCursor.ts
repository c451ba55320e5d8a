import { wrapValue } from '../geo/closedCurve';
import type { Point } from '../geo/localFrame';
import { computeDirection, measureDistance } from '../geo/vector';
import { isLowSampleRate } from '../samples/sampleRate';
import { findNearestVertex, type ClosedPath } from './trackPath';

/** `searching`: the cursor has no position, and no heading yet to search with. */
export type CursorState = 'searching' | 'onTrack' | 'offTrack';

const MAX_OFFSET_M = 16;
/** A recording under 5 Hz comes from a phone, whose fixes miss a corner by 20 m or more. */
const MAX_LOW_RATE_OFFSET_M = 40;

const MIN_HEADING_BASELINE_M = 2;
/** A search result this far ahead continues the line; a vehicle can turn inside a hairpin. */
const MAX_CONTINUOUS_JUMP_M = 50;
/** A search result up to this fraction of a circuit behind belongs to the same circuit. */
const MAX_BACKWARD_FRACTION = 0.1;

/** Further than this from the path, a vehicle is off the track. */
export function getMaxOffsetM(sampleIntervalMs: number): number {
  return isLowSampleRate(sampleIntervalMs) ? MAX_LOW_RATE_OFFSET_M : MAX_OFFSET_M;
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
  vertexIndex = 0;

  private circuitStartM = 0;
  private headingOrigin: Point | null = null;
  private lastX = 0;
  private lastY = 0;

  constructor(
    private readonly path: ClosedPath,
    readonly maxOffsetM = MAX_OFFSET_M,
  ) {}

  /** Puts the cursor just before the start of the path, for a lap that is known to begin there. */
  moveToStart(point: Point): void {
    this.state = 'onTrack';
    this.lastX = point.x;
    this.lastY = point.y;
  }

  /** Forgets the position and the heading, as after a GPS gap. */
  resetPosition(): void {
    this.state = 'searching';
    this.headingOrigin = null;
  }

  /** Returns whether the position is on the track; only then are the public fields updated. */
  moveTo(x: number, y: number): boolean {
    if (this.state !== 'onTrack') return this.searchPath({ x, y });
    if (this.followPath(x, y, this.vertexIndex, this.circuitStartM)) return true;

    const lastProgressM = this.progressM;
    const lastPoint = { x: this.lastX, y: this.lastY };
    const maxJumpM = MAX_CONTINUOUS_JUMP_M + measureDistance(lastPoint, { x, y });
    this.state = 'offTrack';
    this.headingOrigin = lastPoint;
    return this.searchPath({ x, y }, lastProgressM + maxJumpM);
  }

  private followPath(x: number, y: number, startIndex: number, startCircuitM: number): boolean {
    const { vertices, spacingM, lengthM } = this.path;
    const { maxOffsetM } = this;
    const count = vertices.length;
    let index = startIndex;
    let circuitStartM = startCircuitM;
    let vertex = vertices[index]!;
    let next = vertices[index + 1 < count ? index + 1 : 0]!;
    let pastNextM = (x - next.x) * next.axisX + (y - next.y) * next.axisY;
    while (pastNextM >= 0) {
      if (++index === count) {
        index = 0;
        circuitStartM += lengthM;
      }
      if (index === startIndex) return false;
      vertex = next;
      next = vertices[index + 1 < count ? index + 1 : 0]!;
      pastNextM = (x - next.x) * next.axisX + (y - next.y) * next.axisY;
    }

    const eastM = x - vertex.x;
    const northM = y - vertex.y;
    const pastVertexM = eastM * vertex.axisX + northM * vertex.axisY;
    const lateralM = (northM * (next.x - vertex.x) - eastM * (next.y - vertex.y)) / spacingM;
    const reachM = maxOffsetM + 2 * spacingM;
    if (lateralM > maxOffsetM || lateralM < -maxOffsetM) return false;
    if (eastM * eastM + northM * northM > reachM * reachM) return false;

    const alongM =
      pastVertexM > 0 ? (spacingM * pastVertexM) / (pastVertexM - pastNextM) : pastVertexM;
    this.progressM = circuitStartM + vertex.distanceM + alongM;
    this.lateralM = lateralM;
    this.vertexIndex = index;
    this.circuitStartM = circuitStartM;
    this.lastX = x;
    this.lastY = y;
    return true;
  }

  private searchPath(point: Point, maxProgressM = Infinity): boolean {
    const origin = (this.headingOrigin ??= point);
    const isContinuing = maxProgressM !== Infinity;
    if (!isContinuing && measureDistance(origin, point) < MIN_HEADING_BASELINE_M) return false;
    this.headingOrigin = point;
    this.state = 'offTrack';

    const { vertices, lengthM } = this.path;
    const heading = computeDirection(origin, point);
    const nearestIndex = findNearestVertex(this.path, point, this.maxOffsetM, heading);
    if (nearestIndex < 0) return false;

    const index = wrapValue(nearestIndex - 1, vertices.length);
    const { distanceM } = vertices[index]!;
    const minProgressM = this.progressM - MAX_BACKWARD_FRACTION * lengthM;
    const circuitStartM = Math.ceil((minProgressM - distanceM) / lengthM) * lengthM;
    if (circuitStartM + distanceM > maxProgressM) return false;
    if (!this.followPath(point.x, point.y, index, circuitStartM)) return false;
    this.state = 'onTrack';
    return true;
  }
}

/** Returns the start of the circuit that a lap belongs to, given its first progress on the track. */
export function findCircuitStartM(progressM: number, lengthM: number): number {
  return Math.floor(progressM / lengthM + MAX_BACKWARD_FRACTION) * lengthM;
}

import { greatest } from 'd3-array';

import type { TimingLine } from '@/types/geo';

import { findPeriodicRuns, getWrapped, wrapValue } from '../geo/closedCurve';
import { DEFAULT_LINE_HALF_WIDTH_M, toTimingLine } from '../geo/localLine';
import { measureDistance } from '../geo/vector';
import { computeCurvature, getCornerThreshold } from './curvature';
import type { LoopFinder, Waypoint } from './LoopFinder';
import { reframePoint, type LoopPath } from './loopPath';
import { MAX_PIT_LANE_SPEED_KMH } from './pitLanes';
import { findNearestVertex, getVertexAxis } from './trackPath';

/** A run of vertices. `end` is exclusive, and may exceed the vertex count. */
export interface VertexRange {
  start: number;
  end: number;
}

const MIN_STRAIGHT_LENGTH_M = 30;
/** Of straights that are about equally long, the first one driven is chosen. */
const EQUAL_LENGTH_FRACTION = 0.9;
const MIN_PIT_LANE_OFFSET_M = 5;
const MAX_PIT_LANE_OFFSET_M = 60;
const MIN_PIT_LANE_WAYPOINT_COUNT = 6;
const CLEARANCE_M = DEFAULT_LINE_HALF_WIDTH_M + 3;
/** Vertices within this track distance of a line belong to the line's own section. */
const OWN_SECTION_LENGTH_M = 2 * CLEARANCE_M;

function findStraights(path: LoopPath, curvature: readonly number[]): VertexRange[] {
  const threshold = getCornerThreshold(path);
  return findPeriodicRuns(
    curvature.length,
    (index) => Math.abs(curvature[index]!) < threshold,
  ).filter(({ start, end }) => (end - start) * path.spacingM >= MIN_STRAIGHT_LENGTH_M);
}

/** Returns the straight that most of `pitWaypoints` run beside, in the same direction. */
function findPitStraight(
  finder: LoopFinder,
  path: LoopPath,
  straights: readonly VertexRange[],
  pitWaypoints: readonly Waypoint[],
): VertexRange | undefined {
  const slowWaypoints = pitWaypoints.filter(({ speedKmh }) => speedKmh <= MAX_PIT_LANE_SPEED_KMH);
  const besideIndices = slowWaypoints.flatMap((waypoint) => {
    const point = reframePoint(finder, waypoint, path.frame);
    const index = findNearestVertex(path, point, MAX_PIT_LANE_OFFSET_M, waypoint.heading);
    const isBeside =
      index >= 0 && measureDistance(point, path.vertices[index]!) > MIN_PIT_LANE_OFFSET_M;
    return isBeside ? [index] : [];
  });
  const countBeside = ({ start, end }: VertexRange): number =>
    besideIndices.filter((index) => wrapValue(index - start, path.vertices.length) < end - start)
      .length;
  const straight = greatest(straights, countBeside);
  return straight && countBeside(straight) >= MIN_PIT_LANE_WAYPOINT_COUNT ? straight : undefined;
}

function findLongestStraight(
  straights: readonly VertexRange[],
  vertexCount: number,
): VertexRange | undefined {
  const maxCount = Math.max(...straights.map(({ start, end }) => end - start));
  const longest = straights.filter(
    ({ start, end }) => end - start >= EQUAL_LENGTH_FRACTION * maxCount,
  );
  return greatest(longest, ({ start, end }) => -(((start + end) / 2) % vertexCount));
}

function isClearOfOtherSections({ vertices, spacingM }: LoopPath, index: number): boolean {
  const vertex = getWrapped(vertices, index);
  const ownCount = Math.ceil(OWN_SECTION_LENGTH_M / spacingM);
  for (let offset = ownCount; offset < vertices.length - ownCount; offset++) {
    const clearanceM = measureDistance(vertex, getWrapped(vertices, index + offset));
    if (clearanceM < CLEARANCE_M) return false;
    offset += Math.floor((clearanceM - CLEARANCE_M) / spacingM);
  }
  return true;
}

/** Returns a line at the middle of `range`, or at the nearest straight and clear vertex to it. */
export function createLineInRange(
  path: LoopPath,
  { start, end }: VertexRange,
  curvature = computeCurvature(path),
): TimingLine {
  const middle = Math.round((start + end) / 2);
  const threshold = getCornerThreshold(path);
  const candidates = [middle];
  for (let offset = 1; offset < (end - start) / 3; offset++) {
    candidates.push(middle + offset, middle - offset);
  }
  const straightCandidates = candidates.filter(
    (index) => Math.abs(getWrapped(curvature, index)) < threshold,
  );
  const index =
    straightCandidates.find((candidate) => isClearOfOtherSections(path, candidate)) ??
    straightCandidates[0] ??
    middle;
  const vertex = getWrapped(path.vertices, index);
  const halfWidthM = DEFAULT_LINE_HALF_WIDTH_M;
  return toTimingLine(path.frame, { center: vertex, direction: getVertexAxis(vertex), halfWidthM });
}

/**
 * Returns a line on the pit straight: the one beside the first of `pitLanes` that runs
 * beside any. Failing that, the line is on the longest straight.
 */
export function chooseStartLine(
  finder: LoopFinder,
  path: LoopPath,
  pitLanes: readonly Waypoint[][],
): TimingLine {
  const curvature = computeCurvature(path);
  const straights = findStraights(path, curvature);
  const pitStraight = pitLanes
    .map((waypoints) => findPitStraight(finder, path, straights, waypoints))
    .find((straight) => straight !== undefined);
  const vertexCount = path.vertices.length;
  const range = pitStraight ??
    findLongestStraight(straights, vertexCount) ?? { start: 0, end: vertexCount / 8 };
  return createLineInRange(path, range, curvature);
}

import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { TimingLine } from '@/types/geo';

import { wrapValue } from '../geo/closedCurve';
import { toLocalPoint } from '../geo/localFrame';
import { DEFAULT_LINE_HALF_WIDTH_M, toTimingLine } from '../geo/localLine';
import { computeDirection, interpolatePoint, measureAhead, measureDistance } from '../geo/vector';
import { getFix, type CleanRecording } from '../samples/cleanRecording';
import { extrapolateEnds, EXTRAPOLATION_MS } from '../samples/extrapolateEnds';
import { chooseStartLine, createLineInRange, type VertexRange } from './chooseStartLine';
import { findPathCrossing } from './createLayout';
import type { Loop, LoopFinder, Waypoint } from './LoopFinder';
import { buildLoopPath, reframePoint, type LoopPath } from './loopPath';
import { ON_CIRCUIT_RADIUS_M } from './pitLanes';
import { findNearestVertex, getVertexAxis } from './trackPath';

const MAX_OVERLAP_FRACTION = 0.25;
/** A vehicle at speed is on the circuit within this many closure radii of the path. */
const AT_SPEED_RADIUS_FACTOR = 1.5;
const AT_SPEED_KMH = 40;
const OVERLAP_MARGIN_VERTICES = 2;
/** Each end of a recording that was cut at the line is at most `EXTRAPOLATION_MS` from it. */
const MAX_CUT_MISMATCH_MS = 1.5 * EXTRAPOLATION_MS;

/** Returns the stretch that a recording which starts and ends on the circuit drives once more. */
function findOverlap(finder: LoopFinder, path: LoopPath): VertexRange | null {
  const findVertex = (waypoint: Waypoint): number => {
    const radiusM =
      waypoint.speedKmh > AT_SPEED_KMH
        ? AT_SPEED_RADIUS_FACTOR * finder.closureRadiusM
        : ON_CIRCUIT_RADIUS_M;
    const point = reframePoint(finder, waypoint, path.frame);
    return findNearestVertex(path, point, radiusM, waypoint.heading);
  };
  const start = findVertex(finder.waypoints[0]!);
  const end = findVertex(finder.waypoints[finder.waypoints.length - 1]!);
  const count = wrapValue(end - start, path.vertices.length);
  const isOverlap = start >= 0 && end >= 0 && count <= MAX_OVERLAP_FRACTION * path.vertices.length;
  return isOverlap ? { start, end: start + count } : null;
}

function crossesRange(path: LoopPath, line: TimingLine, { start, end }: VertexRange): boolean {
  const crossing = findPathCrossing(path, line);
  if (!crossing) return false;
  const offset = wrapValue(crossing.distanceM / path.spacingM - start, path.vertices.length);
  return offset > OVERLAP_MARGIN_VERTICES && offset < end - start - OVERLAP_MARGIN_VERTICES;
}

/** Returns the line at which an export of whole laps was cut: it starts and ends there, at speed. */
export function findCutLine(recording: CleanRecording, path: LoopPath): TimingLine | null {
  const { before, after } = extrapolateEnds(recording);
  if (!before || !after) return null;
  const first = toLocalPoint(path.frame, getFix(recording, 0));
  const last = toLocalPoint(path.frame, getFix(recording, recording.sampleCount - 1));
  const center = interpolatePoint(first, last, 0.5);
  const heading = computeDirection(toLocalPoint(path.frame, before), first);
  const vertex = path.vertices[findNearestVertex(path, center, DEFAULT_LINE_HALF_WIDTH_M, heading)];
  if (!vertex || measureDistance(first, last) > DEFAULT_LINE_HALF_WIDTH_M) return null;

  const direction = getVertexAxis(vertex);
  const speed = Math.min(before.speedKmh, after.speedKmh) / KMH_PER_METRE_PER_SECOND;
  const mismatchMs = (1000 * Math.abs(measureAhead(first, direction, last))) / speed;
  if (mismatchMs > MAX_CUT_MISMATCH_MS) return null;
  return toTimingLine(path.frame, { center, direction, halfWidthM: DEFAULT_LINE_HALF_WIDTH_M });
}

/**
 * The line is chosen on the first loop, as live timing does, so that both give the same lap times.
 * It moves only where the recording's two ends show that it would lose a lap.
 */
export function chooseSessionLine(
  finder: LoopFinder,
  firstLoop: Loop,
  path: LoopPath,
  pitLanes: readonly Waypoint[][],
): TimingLine {
  // A phone's recording is never timed live, and its first loop may be far from the path.
  const firstPath = finder.hasLowSampleRate ? path : buildLoopPath(finder, firstLoop);
  const line = chooseStartLine(finder, firstPath, pitLanes);
  const overlap = findOverlap(finder, path);
  if (overlap && !crossesRange(path, line, overlap)) return createLineInRange(path, overlap);
  return findPathCrossing(path, line) ? line : chooseStartLine(finder, path, pitLanes);
}

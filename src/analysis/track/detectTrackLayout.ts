import { least } from 'd3-array';

import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint, TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import { runToCompletion, type Steps } from '@/utils/steps';

import { wrapValue } from '../geo/closedCurve';
import { toLocalPoint } from '../geo/localFrame';
import {
  DEFAULT_LINE_HALF_WIDTH_M,
  findCrossingFraction,
  reverseLine,
  toLocalLine,
  toTimingLine,
} from '../geo/localLine';
import { measureDistance } from '../geo/vector';
import { cleanRecording, type CleanRecording } from '../samples/cleanRecording';
import { isLowSampleRate } from '../samples/sampleRate';
import {
  chooseStartLine,
  createLineInRange,
  listApproach,
  listDeparture,
  type VertexRange,
} from './chooseStartLine';
import { createLayout, findPathCrossing } from './createLayout';
import { fitStartLine, type LineFit } from './fitStartLine';
import type { Loop, LoopFinder, Waypoint } from './LoopFinder';
import {
  buildLoopPath,
  hasEnoughSamples,
  isCircuit,
  reframePoint,
  type LoopPath,
} from './loopPath';
import { findLoops, selectDominantLoops, selectReferencePath } from './selectLoop';
import { findNearestVertex } from './trackPath';

const MAX_OVERLAP_FRACTION = 0.25;
/** A recording starts or ends on the circuit if it is this close to the path, or is at speed. */
const ON_CIRCUIT_RADIUS_M = 4;
const AT_SPEED_RADIUS_M = 12;
const AT_SPEED_KMH = 40;
const OVERLAP_MARGIN_VERTICES = 2;
/** A phone's fixes scatter too widely for the default line. */
const LOW_RATE_LINE_HALF_WIDTH_M = 30;

/** Returns the stretch that a recording which starts and ends on the circuit drives once more. */
function findOverlap(finder: LoopFinder, path: LoopPath): VertexRange | null {
  const findVertex = (waypoint: Waypoint): number => {
    const radiusM = waypoint.speedKmh > AT_SPEED_KMH ? AT_SPEED_RADIUS_M : ON_CIRCUIT_RADIUS_M;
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

/**
 * The line is chosen on the first loop, as live timing does, so that both give the same lap times.
 * It moves only where the recording's two ends show that it would lose a lap.
 */
function chooseSessionLine(
  finder: LoopFinder,
  firstLoop: Loop,
  path: LoopPath,
  pitLanes: readonly Waypoint[][],
): TimingLine {
  const line = chooseStartLine(finder, buildLoopPath(finder, firstLoop), pitLanes);
  const overlap = findOverlap(finder, path);
  if (overlap && !crossesRange(path, line, overlap)) return createLineInRange(path, overlap);
  return findPathCrossing(path, line) ? line : chooseStartLine(finder, path, pitLanes);
}

function createFittedLayout(
  finder: LoopFinder,
  path: LoopPath,
  line: TimingLine,
  fit: Pick<LineFit, 'halfWidthM' | 'pitLanes'>,
): TrackLayout | null {
  const crossing = findPathCrossing(path, line);
  if (!crossing) return null;
  const { point: center, heading, distanceM } = crossing;
  const startLine = fitStartLine(finder, path, line, { ...fit, center, heading });
  return createLayout(path, distanceM, startLine);
}

/** Returns the layout of one loop, from what the recording has shown up to its end. */
export function createLayoutFromLoop(finder: LoopFinder, loop: Loop): TrackLayout | null {
  const path = buildLoopPath(finder, loop);
  const pitLanes = [listApproach(finder, loop.start)];
  const line = chooseStartLine(finder, path, pitLanes);
  return createFittedLayout(finder, path, line, {
    halfWidthM: DEFAULT_LINE_HALF_WIDTH_M,
    pitLanes,
  });
}

export function* detectCleanTrackLayout(recording: CleanRecording): Steps<TrackLayout | null> {
  const { finder, loops } = yield* scaleProgress(findLoops(recording), 0, 0.6);
  const circuits = selectDominantLoops(loops.filter(isCircuit));
  const [firstLoop] = circuits;
  if (!firstLoop) return null;
  const path = yield* scaleProgress(selectReferencePath(recording, finder, circuits), 0.6, 0.95);
  const pitLanes = [
    listApproach(finder, firstLoop.start),
    listDeparture(finder, circuits[circuits.length - 1]!.end),
  ];
  const line = chooseSessionLine(finder, firstLoop, path, pitLanes);
  yield 1;
  const halfWidthM = isLowSampleRate(recording.sampleIntervalMs)
    ? LOW_RATE_LINE_HALF_WIDTH_M
    : DEFAULT_LINE_HALF_WIDTH_M;
  return createFittedLayout(finder, path, line, { halfWidthM, pitLanes });
}

/** Finds the recording's circuit and start line; null if it holds no closed circuit. */
export function detectTrackLayout(recording: Recording): Steps<TrackLayout | null> {
  return detectCleanTrackLayout(cleanRecording(recording));
}

/** Returns the loops that cross `line`. */
function selectCrossingLoops(finder: LoopFinder, loops: readonly Loop[], line: TimingLine): Loop[] {
  const localLine = toLocalLine(finder.frame, line);
  const lines = [localLine, reverseLine(localLine)];
  let crossingCount = 0;
  const crossingCounts = finder.waypoints.map((to, index) => {
    const from = finder.waypoints[index - 1] ?? to;
    if (lines.some((each) => findCrossingFraction(each, from, to) !== null)) crossingCount++;
    return crossingCount;
  });
  return loops.filter(
    ({ start, end }) => crossingCounts[end.index]! > crossingCounts[start.index]!,
  );
}

/**
 * Returns the layout whose start line is exactly `line`; null if no loop crosses it. The line
 * vouches for the circuit, so loops with a stop serve where there is no other.
 */
export function* createLayoutFromLine(
  recording: Recording,
  line: TimingLine,
): Steps<TrackLayout | null> {
  const clean = cleanRecording(recording);
  const { finder, loops } = yield* scaleProgress(findLoops(clean), 0, 0.6);
  const crossingLoops = selectCrossingLoops(finder, loops, line).filter(hasEnoughSamples);
  const circuits = crossingLoops.filter(isCircuit);
  const dominantLoops = selectDominantLoops(circuits.length > 0 ? circuits : crossingLoops);
  if (dominantLoops.length === 0) return null;
  const path = yield* scaleProgress(selectReferencePath(clean, finder, dominantLoops), 0.6, 1);
  const crossing = findPathCrossing(path, line);
  return crossing ? createLayout(path, crossing.distanceM, line) : null;
}

/** Returns a line across the driven path where it passes nearest to `position`. */
export function createLineAcrossRecording(
  recording: Recording,
  position: GeoPoint,
): TimingLine | null {
  const { finder } = runToCompletion(findLoops(cleanRecording(recording)));
  if (finder.waypoints.length < 2) return null;
  const point = toLocalPoint(finder.frame, position);
  const center = least(finder.waypoints, (waypoint) => measureDistance(waypoint, point))!;
  const halfWidthM = DEFAULT_LINE_HALF_WIDTH_M;
  return toTimingLine(finder.frame, { center, direction: center.heading, halfWidthM });
}

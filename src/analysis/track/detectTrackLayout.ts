import { least } from 'd3-array';

import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint, TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import { runToCompletion, type Steps } from '@/utils/steps';

import { toLocalPoint } from '../geo/localFrame';
import {
  DEFAULT_LINE_HALF_WIDTH_M,
  findCrossingFraction,
  reverseLine,
  toLocalLine,
  toTimingLine,
} from '../geo/localLine';
import { measureDistance } from '../geo/vector';
import { runInChunks } from '../runInChunks';
import {
  cleanRecording,
  cleanRecordingInSteps,
  type CleanRecording,
} from '../samples/cleanRecording';
import { chooseSessionLine, findCutLine } from './chooseSessionLine';
import { chooseStartLine } from './chooseStartLine';
import { createLayout, findPathCrossing } from './createLayout';
import { findLoops, selectDominantLoops } from './findLoops';
import { fitStartLine, type LineFit } from './fitStartLine';
import type { Loop, LoopFinder } from './LoopFinder';
import { buildLoopPath, hasEnoughSamples, isCircuit, type LoopPath } from './loopPath';
import { listApproach, listDeparture } from './pitLanes';
import { selectReferencePath } from './selectReferencePath';

/** A phone's fixes scatter too widely for the default line. */
const LOW_RATE_LINE_HALF_WIDTH_M = 30;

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
  const pitLanes = [listApproach(finder, path, loop.start)];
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
    listApproach(finder, path, firstLoop.start),
    listDeparture(finder, circuits[circuits.length - 1]!.end),
  ];
  const line = findCutLine(recording, path) ?? chooseSessionLine(finder, firstLoop, path, pitLanes);
  yield 1;
  const halfWidthM = finder.hasLowSampleRate
    ? LOW_RATE_LINE_HALF_WIDTH_M
    : DEFAULT_LINE_HALF_WIDTH_M;
  return createFittedLayout(finder, path, line, { halfWidthM, pitLanes });
}

/** Finds the recording's circuit and start line; null if it holds no closed circuit. */
export function* detectTrackLayout(recording: Recording): Steps<TrackLayout | null> {
  const clean = yield* scaleProgress(cleanRecordingInSteps(recording), 0, 0.05);
  return yield* scaleProgress(detectCleanTrackLayout(clean), 0.05, 1);
}

/** Returns the loops that cross `line`. */
function* selectCrossingLoops(
  { frame, waypoints }: LoopFinder,
  loops: readonly Loop[],
  line: TimingLine,
): Steps<Loop[]> {
  const localLine = toLocalLine(frame, line);
  const lines = [localLine, reverseLine(localLine)];
  const crossingCounts = [0];
  yield* runInChunks(waypoints.length - 1, (start, end) => {
    for (let index = start; index < end; index++) {
      const from = waypoints[index]!;
      const to = waypoints[index + 1]!;
      const isCrossing = lines.some((each) => findCrossingFraction(each, from, to) !== null);
      crossingCounts.push(crossingCounts[index]! + (isCrossing ? 1 : 0));
    }
  });
  return loops.filter(
    ({ start, end }) => crossingCounts[end.index]! > crossingCounts[start.index]!,
  );
}

/**
 * Returns the layout whose start line is exactly `line`; null if no loop crosses it. A given line
 * implies a circuit, so loops with a stop are used where there is no other.
 */
export function* createLayoutFromLine(
  recording: Recording,
  line: TimingLine,
): Steps<TrackLayout | null> {
  const clean = yield* scaleProgress(cleanRecordingInSteps(recording), 0, 0.05);
  const { finder, loops } = yield* scaleProgress(findLoops(clean), 0.05, 0.5);
  const crossingSteps = selectCrossingLoops(finder, loops.filter(hasEnoughSamples), line);
  const crossingLoops = yield* scaleProgress(crossingSteps, 0.5, 0.6);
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

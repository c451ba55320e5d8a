import { bisectLeft, bisectRight, least, sum } from 'd3-array';

import { sliceRecording } from '@/utils/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

import { shiftFrame } from '../geo/localFrame';
import { mapInSteps } from '../mapInSteps';
import type { CleanRecording } from '../samples/cleanRecording';
import {
  fitRecordingOffset,
  MAX_FIT_ERROR_M,
  measureLateralErrors,
  selectFitPoints,
  ZERO_GPS_OFFSET,
} from './gpsOffset';
import { getGapDistanceM, type Loop, type LoopFinder } from './LoopFinder';
import { buildLoopPath, type LoopPath } from './loopPath';

const MAX_CANDIDATE_COUNT = 4;
/** In circuits: candidates that start closer together are the same lap. */
const MIN_CANDIDATE_SEPARATION = 0.9;
const MAX_CANDIDATE_TIME_FACTOR = 1.1;
/** Trades a loop's duration against the sideways mismatch of its two ends. */
const CLOSURE_PENALTY_MS_PER_M = 500;

function computeCostMs({ start, end, closureErrorM }: Loop): number {
  return end.timeMs - start.timeMs + CLOSURE_PENALTY_MS_PER_M * Math.abs(closureErrorM);
}

/** Returns the fastest few loops that are different laps, without GPS gaps if there are such. */
function* selectCandidates(loops: readonly Loop[]): Steps<Loop[]> {
  const gaplessLoops = loops.filter((loop) => getGapDistanceM(loop) === 0);
  let remaining = gaplessLoops.length > 0 ? gaplessLoops : loops;
  const candidates: Loop[] = [];
  while (remaining.length > 0 && candidates.length < MAX_CANDIDATE_COUNT) {
    yield 0;
    const candidate = least(remaining, computeCostMs)!;
    candidates.push(candidate);
    const maxCostMs = MAX_CANDIDATE_TIME_FACTOR * computeCostMs(candidates[0]!);
    remaining = remaining.filter(
      (loop) =>
        Math.abs(loop.start.odometerM - candidate.start.odometerM) >
          MIN_CANDIDATE_SEPARATION * candidate.lengthM && computeCostMs(loop) <= maxCostMs,
    );
  }
  return candidates;
}

/** The mean distance from `path` of the fixes during `loops`, each limited to `MAX_FIT_ERROR_M`. */
function* measureScatterM(
  path: LoopPath,
  recording: CleanRecording,
  loops: readonly Loop[],
): Steps<number> {
  const startIndex = bisectLeft(recording.t, loops[0]!.start.timeMs);
  const endIndex = bisectRight(recording.t, loops[loops.length - 1]!.end.timeMs);
  const samples = { ...recording, ...sliceRecording(recording, startIndex, endIndex) };
  const points = yield* scaleProgress(selectFitPoints(samples, path.frame), 0, 0.5);
  const errors = yield* scaleProgress(measureLateralErrors(path, points, ZERO_GPS_OFFSET), 0.5, 1);
  const outlierCount = points.length - errors.length;
  const totalM = sum(errors, ({ errorM }) => Math.abs(errorM)) + outlierCount * MAX_FIT_ERROR_M;
  return totalM / (points.length || 1);
}

/**
 * Returns the fast circuit that lies closest to the rest of the recording, since the very fastest
 * may have cut a chicane. It is moved by the recording's fit, which makes the GPS offset zero.
 */
export function* selectReferencePath(
  recording: CleanRecording,
  finder: LoopFinder,
  loops: readonly Loop[],
): Steps<LoopPath> {
  const candidates = yield* selectCandidates(loops);
  const scoringSteps = mapInSteps(candidates, function* (loop) {
    const path = buildLoopPath(finder, loop);
    return { loop, path, scatterM: yield* measureScatterM(path, recording, loops) };
  });
  const scoredPaths = yield* scaleProgress(scoringSteps, 0, 0.8);
  const closest = least(scoredPaths, ({ scatterM }) => scatterM)!;
  const path = finder.hasLowSampleRate
    ? buildLoopPath(finder, closest.loop, closest.scatterM)
    : closest.path;
  const fitSteps = fitRecordingOffset(path, recording);
  const offset = yield* scaleProgress(fitSteps, 0.8, 1);
  return { ...path, frame: shiftFrame(path.frame, offset) };
}

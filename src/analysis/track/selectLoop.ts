import { bisectLeft, bisectRight, least, range, sum } from 'd3-array';

import { sliceRecording } from '@/utils/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

import { shiftFrame } from '../geo/localFrame';
import { mapInSteps } from '../mapInSteps';
import { runInChunks } from '../runInChunks';
import type { CleanRecording } from '../samples/cleanRecording';
import { extrapolateEnds } from '../samples/extrapolateEnds';
import { getGapThresholdMs, isLowSampleRate } from '../samples/sampleRate';
import {
  fitRecordingOffset,
  MAX_FIT_ERROR_M,
  measureLateralErrors,
  selectFitPoints,
  ZERO_GPS_OFFSET,
} from './gpsOffset';
import { getGapDistanceM, LoopFinder, type Loop } from './LoopFinder';
import { buildLoopPath, type LoopPath } from './loopPath';

/** About 40 km of circuits. Loops are sorted and filtered in one step, so their count is bounded. */
const MAX_LOOP_COUNT = 10_000;
const LENGTH_TOLERANCE_FRACTION = 0.025;
/** Bounds on the length of a full circuit, as a multiple of that of a lap with a shortcut. */
const MIN_FULL_CIRCUIT_FACTOR = 1.1;
const MAX_FULL_CIRCUIT_FACTOR = 1.6;
const MAX_CANDIDATE_COUNT = 4;
/** In circuits: candidates that start closer together are the same lap. */
const MIN_CANDIDATE_SEPARATION = 0.9;
const MAX_CANDIDATE_TIME_FACTOR = 1.1;
/** Trades a loop's duration against the sideways mismatch of its two ends. */
const CLOSURE_PENALTY_MS_PER_M = 500;

/** A recording with over `MAX_LOOP_COUNT` loops gives an evenly spaced selection of them. */
export function* findLoops(
  recording: CleanRecording,
): Steps<{ finder: LoopFinder; loops: Loop[] }> {
  const { t, lat, lon, speedKmh } = recording;
  const finder = new LoopFinder(
    { lat: lat[0] ?? 0, lon: lon[0] ?? 0 },
    isLowSampleRate(recording.sampleIntervalMs),
  );
  const gapThresholdMs = getGapThresholdMs(recording.sampleIntervalMs);
  const loops: Loop[] = [];
  const { before, after } = extrapolateEnds(recording);
  if (before) finder.addSample(before, before.t, before.speedKmh, false);
  yield* runInChunks(recording.sampleCount, (start, end) => {
    for (let index = start; index < end; index++) {
      const isAfterGap = index > 0 && t[index]! - t[index - 1]! > gapThresholdMs;
      const position = { lat: lat[index]!, lon: lon[index]! };
      const loop = finder.addSample(position, t[index]!, speedKmh[index]!, isAfterGap);
      if (loop) loops.push(loop);
    }
  });
  const lastLoop = after && finder.addSample(after, after.t, after.speedKmh, false);
  if (lastLoop) loops.push(lastLoop);
  const stride = Math.ceil(loops.length / MAX_LOOP_COUNT) || 1;
  return { finder, loops: range(0, loops.length, stride).map((index) => loops[index]!) };
}

/**
 * Returns, in driving order, the largest group of loops of one length. A loop closes every few
 * metres, so that group is the circuit on which most of the distance was driven.
 */
function selectLargestGroup(loops: readonly Loop[]): Loop[] {
  const lengthsM = Float64Array.from(loops, (loop) => loop.lengthM).sort();
  let best = { start: 0, end: 0 };
  let start = 0;
  for (let end = 0; end < lengthsM.length; end++) {
    while (lengthsM[start]! * (1 + 2 * LENGTH_TOLERANCE_FRACTION) < lengthsM[end]!) start++;
    if (end - start >= best.end - best.start) best = { start, end };
  }
  const middleM = (lengthsM[best.start]! + lengthsM[best.end]!) / 2;
  const selectLoops = (circuitCount: number): Loop[] =>
    loops.filter(
      ({ lengthM }) =>
        Math.abs((lengthM * circuitCount) / middleM - 1) <=
        circuitCount * LENGTH_TOLERANCE_FRACTION,
    );
  // Where consecutive laps take lines far apart, most loops close only after two circuits.
  const halfLoops = selectLoops(2);
  return halfLoops.length > 0 ? halfLoops : selectLoops(1);
}

/**
 * Returns the loops of the session's circuit, in driving order. A route that was driven only once
 * is taken for a shortcut if the recording also holds a longer circuit.
 */
export function selectDominantLoops(loops: readonly Loop[]): Loop[] {
  const group = selectLargestGroup(loops);
  const [first] = group;
  if (!first) return [];
  const closedDistanceM = group[group.length - 1]!.end.odometerM - first.end.odometerM;
  if (closedDistanceM > first.lengthM) return group;
  const longerLoops = loops.filter(
    ({ lengthM }) =>
      lengthM > MIN_FULL_CIRCUIT_FACTOR * first.lengthM &&
      lengthM < MAX_FULL_CIRCUIT_FACTOR * first.lengthM,
  );
  return longerLoops.length > 0 ? selectLargestGroup(longerLoops) : group;
}

function computeCostMs({ start, end, closureErrorM }: Loop): number {
  return end.timeMs - start.timeMs + CLOSURE_PENALTY_MS_PER_M * Math.abs(closureErrorM);
}

/** Returns the fastest few loops that are different laps, without GPS gaps if there are such. */
function selectCandidates(loops: readonly Loop[]): Loop[] {
  const gaplessLoops = loops.filter((loop) => getGapDistanceM(loop) === 0);
  let remaining = gaplessLoops.length > 0 ? gaplessLoops : loops;
  const candidates: Loop[] = [];
  while (remaining.length > 0 && candidates.length < MAX_CANDIDATE_COUNT) {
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
  const candidates = selectCandidates(loops);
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

import { range } from 'd3-array';

import type { Steps } from '@/utils/steps';

import { runInChunks } from '../runInChunks';
import type { CleanRecording } from '../samples/cleanRecording';
import { extrapolateEnds } from '../samples/extrapolateEnds';
import { getGapThresholdMs, isLowSampleRate } from '../samples/sampleRate';
import { LoopFinder, type Loop } from './LoopFinder';

/** About 40 km of circuits. Loops are sorted and filtered in one step, so their count is bounded. */
const MAX_LOOP_COUNT = 10_000;
const LENGTH_TOLERANCE_FRACTION = 0.025;
/** Bounds on the length of a full circuit, as a multiple of that of a lap with a shortcut. */
const MIN_FULL_CIRCUIT_FACTOR = 1.1;
const MAX_FULL_CIRCUIT_FACTOR = 1.6;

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

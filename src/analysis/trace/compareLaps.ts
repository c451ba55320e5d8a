import type { DeltaCurve, LapTrace, TrackRange } from '@/types/analysis';
import { clampValue } from '@/utils/math';

import { getElapsedMsAtDistance } from './interpolateTrace';

const TARGET_SPACING_M = 2;
const MIN_INTERVAL_COUNT = 200;
const MAX_INTERVAL_COUNT = 4000;

/** Adds `sign` times the lap's elapsed time at each inner grid point, in one pass over both. */
function addElapsedTimes(deltaMs: Float64Array, trace: LapTrace, sign: 1 | -1): void {
  const { distanceM, elapsedMs } = trace;
  const intervalCount = deltaMs.length - 1;
  const spacingM = trace.lengthM / intervalCount;
  let index = 1;
  let beforeM = 0;
  let afterM = distanceM[1]!;
  for (let point = 1; point < intervalCount; point++) {
    const targetM = point * spacingM;
    while (afterM < targetM) {
      beforeM = afterM;
      afterM = distanceM[++index]!;
    }
    const beforeMs = elapsedMs[index - 1]!;
    const fraction = (targetM - beforeM) / (afterM - beforeM);
    deltaMs[point]! += sign * (beforeMs + fraction * (elapsedMs[index]! - beforeMs));
  }
}

function mergeRanges(ranges: readonly TrackRange[]): TrackRange[] {
  const merged: TrackRange[] = [];
  for (const { startM, endM } of [...ranges].sort((a, b) => a.startM - b.startM)) {
    const last = merged[merged.length - 1];
    if (last && startM <= last.endM) last.endM = Math.max(last.endM, endM);
    else merged.push({ startM, endM });
  }
  return merged;
}

/** Both traces must have been built on one layout. A rising curve means that B is losing time. */
export function compareLaps(traceA: LapTrace, traceB: LapTrace): DeltaCurve {
  const { lengthM } = traceA;
  const intervalCount = clampValue(
    Math.round(lengthM / TARGET_SPACING_M),
    MIN_INTERVAL_COUNT,
    MAX_INTERVAL_COUNT,
  );
  const distanceM = new Float64Array(intervalCount + 1);
  for (let point = 1; point <= intervalCount; point++) {
    distanceM[point] = lengthM * (point / intervalCount);
  }
  const deltaMs = new Float64Array(intervalCount + 1);
  addElapsedTimes(deltaMs, traceA, -1);
  addElapsedTimes(deltaMs, traceB, 1);
  deltaMs[intervalCount] = traceB.timeMs - traceA.timeMs;
  const unusableRanges = mergeRanges([...traceA.unusableRanges, ...traceB.unusableRanges]);
  return { distanceM, deltaMs, unusableRanges };
}

export function getDeltaAtDistance(traceA: LapTrace, traceB: LapTrace, distanceM: number): number {
  return getElapsedMsAtDistance(traceB, distanceM) - getElapsedMsAtDistance(traceA, distanceM);
}

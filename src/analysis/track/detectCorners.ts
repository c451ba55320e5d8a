import { sum } from 'd3-array';

import type { Corner } from '@/types/analysis';

import { findPeriodicRuns, getWrapped, wrapValue } from '../geo/closedCurve';
import { computeCurvature, getCornerThreshold } from './curvature';
import type { ClosedPath } from './trackPath';

/** A run of vertices that turn one way. `end` is exclusive, and may exceed the vertex count. */
interface Bend {
  start: number;
  end: number;
}

/** A bend in track distance, with its change of heading. */
interface MeasuredBend extends Omit<Corner, 'number'> {
  turnRad: number;
}

/** A circuit turns through at least 2π. If its bends make up under half of that, it is a ring. */
const MIN_TOTAL_TURN_RAD = Math.PI;
const MIN_TURN_RAD = (25 * Math.PI) / 180;
/** A bend splits in two where its curvature falls to this fraction of the peaks on both sides. */
const SPLIT_CURVATURE_FRACTION = 0.35;
/** The straight after a corner is shared between its exit and the next corner's braking zone. */
const EXIT_FRACTION = 0.25;
const MAX_EXIT_LENGTH_M = 60;
const MAX_APPROACH_LENGTH_M = 350;

function sumCurvature(curvature: readonly number[], { start, end }: Bend): number {
  let total = 0;
  for (let index = start; index < end; index++) total += getWrapped(curvature, index);
  return total;
}

function splitBend(curvature: readonly number[], bend: Bend): Bend[] {
  let peak = 0;
  let valleyIndex = bend.start;
  let valley = Infinity;
  for (let index = bend.start; index < bend.end; index++) {
    const value = getWrapped(curvature, index);
    if (valley < SPLIT_CURVATURE_FRACTION * Math.min(peak, value)) {
      const remainder = splitBend(curvature, { start: valleyIndex, end: bend.end });
      return [{ start: bend.start, end: valleyIndex }, ...remainder];
    }
    if (value >= peak) {
      peak = value;
      valley = Infinity;
    } else if (value < valley) {
      valley = value;
      valleyIndex = index;
    }
  }
  return [bend];
}

/** The apex is where half of the bend's change of heading is done. */
function findApexIndex(curvature: readonly number[], bend: Bend): number {
  let remaining = sumCurvature(curvature, bend) / 2;
  let index = bend.start;
  while (remaining > 0) remaining -= getWrapped(curvature, index++);
  return index;
}

/** Returns the bends in one direction, as corners without their braking zone and exit. */
function findBends(
  path: ClosedPath,
  leftCurvature: readonly number[],
  direction: Corner['direction'],
): MeasuredBend[] {
  const { spacingM, lengthM } = path;
  const curvature = leftCurvature.map((value) => (direction === 'left' ? value : -value));
  const threshold = getCornerThreshold(path);
  return findPeriodicRuns(curvature.length, (index) => curvature[index]! > threshold)
    .flatMap((bend) => splitBend(curvature, bend))
    .filter((bend) => sumCurvature(curvature, bend) * spacingM >= MIN_TURN_RAD)
    .map((bend) => {
      const apexIndex = findApexIndex(curvature, bend);
      const apexM = wrapValue(apexIndex * spacingM, lengthM);
      const startM = apexM - (apexIndex - bend.start) * spacingM;
      const endM = apexM + (bend.end - apexIndex) * spacingM;
      return { direction, startM, apexM, endM, turnRad: sumCurvature(curvature, bend) * spacingM };
    });
}

function getExitM(bendEndM: number, nextBendStartM: number): number {
  return bendEndM + Math.min(MAX_EXIT_LENGTH_M, EXIT_FRACTION * (nextBendStartM - bendEndM));
}

function splitRing(lengthM: number, direction: Corner['direction'], count: number): Corner[] {
  return Array.from({ length: count }, (_, index) => ({
    number: index + 1,
    direction,
    startM: lengthM * (index / count),
    apexM: lengthM * ((index + 0.5) / count),
    endM: lengthM * ((index + 1) / count),
  }));
}

/**
 * Returns disjoint corners in driving order. A range that spans the start line is cut there. A ring,
 * which has no distinct bends, is split into `ringCornerCount` equal corners.
 */
export function detectCorners(path: ClosedPath, ringCornerCount: number): Corner[] {
  const { lengthM } = path;
  const curvature = computeCurvature(path);
  const bends = [...findBends(path, curvature, 'left'), ...findBends(path, curvature, 'right')];
  if (sum(bends, (bend) => bend.turnRad) < MIN_TOTAL_TURN_RAD) {
    return splitRing(lengthM, sum(curvature) > 0 ? 'left' : 'right', ringCornerCount);
  }
  bends.sort((first, second) => first.apexM - second.apexM);

  const exitsM = bends.map((bend, index) =>
    getExitM(bend.endM, bends[index + 1]?.startM ?? bends[0]!.startM + lengthM),
  );
  return bends.map((bend, index) => ({
    number: index + 1,
    direction: bend.direction,
    startM: Math.max(
      0,
      exitsM[index - 1] ?? exitsM[bends.length - 1]! - lengthM,
      bend.startM - MAX_APPROACH_LENGTH_M,
    ),
    apexM: bend.apexM,
    endM: Math.min(lengthM, exitsM[index]!),
  }));
}

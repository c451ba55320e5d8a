import { STANDARD_GRAVITY } from '@/constants/units';
import type { GeoPoint } from '@/types/geo';
import { clampValue, interpolateLinear } from '@/utils/math';

import {
  computeCurvatures,
  interpolatePoint,
  measureDistance,
  smoothValues,
  type PathPoint,
} from './path';
import type { Motion, MotionState } from './sampling';

/** Acceleration is constant from one node to the next. */
export interface TrajectoryNode extends PathPoint {
  speedMps: number;
  /** Time spent at rest on this node. */
  restMs: number;
}

/** Bounds the value at the sharp ends of a shortcut. */
const MAX_LATERAL_G = 2.5;

export function createNodes(
  points: readonly PathPoint[],
  speedsMps: readonly number[],
): TrajectoryNode[] {
  return points.map(({ eastM, northM }, index) => ({
    eastM,
    northM,
    speedMps: speedsMps[index]!,
    restMs: 0,
  }));
}

function measureStepTime(from: TrajectoryNode, to: TrajectoryNode): number {
  return from.restMs + (2000 * measureDistance(from, to)) / (from.speedMps + to.speedMps);
}

/** Returns the milliseconds from the arrival at `startIndex` to the arrival at `endIndex`. */
export function measureTravelTime(
  nodes: readonly TrajectoryNode[],
  startIndex: number,
  endIndex: number,
): number {
  let timeMs = 0;
  for (let index = startIndex; index < endIndex; index++) {
    timeMs += measureStepTime(nodes[index]!, nodes[index + 1]!);
  }
  return timeMs;
}

export function computeArrivalTimes(nodes: readonly TrajectoryNode[]): number[] {
  const timesMs = [0];
  for (let index = 1; index < nodes.length; index++) {
    timesMs.push(timesMs[index - 1]! + measureStepTime(nodes[index - 1]!, nodes[index]!));
  }
  return timesMs;
}

export function createMotion(nodes: readonly TrajectoryNode[], origin: GeoPoint): Motion {
  const arrivalTimesMs = computeArrivalTimes(nodes);
  const curvatures = smoothValues(computeCurvatures(nodes, false), 2, false);
  let index = 0;

  function getState(elapsedMs: number): MotionState {
    while (index < nodes.length - 1 && arrivalTimesMs[index + 1]! <= elapsedMs) index++;
    const from = nodes[index]!;
    const to = nodes[index + 1];
    const movingS = (elapsedMs - arrivalTimesMs[index]! - from.restMs) / 1000;
    if (!to || movingS < 0) return { ...from, gLong: 0, gLat: 0 };

    const stepM = measureDistance(from, to);
    const acceleration = (to.speedMps ** 2 - from.speedMps ** 2) / (2 * stepM);
    const speedMps = from.speedMps + acceleration * movingS;
    const fraction = (movingS * (from.speedMps + speedMps)) / 2 / stepM;
    const curvature = interpolateLinear(curvatures[index]!, curvatures[index + 1]!, fraction);
    const gLat = (speedMps ** 2 * curvature) / STANDARD_GRAVITY;
    const { eastM, northM } = interpolatePoint(from, to, fraction);
    return {
      eastM,
      northM,
      speedMps,
      gLong: acceleration / STANDARD_GRAVITY,
      gLat: clampValue(gLat, -MAX_LATERAL_G, MAX_LATERAL_G),
    };
  }

  return { origin, durationMs: arrivalTimesMs.at(-1)! + nodes.at(-1)!.restMs, getState };
}

import { clampValue } from '@/utils/math';

import { getElement, measureHeading, movePoint } from './path';
import { measureTravelTime, type TrajectoryNode } from './trajectory';

/** Node indices, both inclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the strength of an edit, from 0 to 1, at a node index. */
export type WeightFunction = (index: number) => number;

/** In m/s². */
const PIT_ACCELERATION = 3;
const FIT_TOLERANCE_MS = 1e-6;
const MAX_FIT_ITERATION_COUNT = 30;

/** Rises smoothly from 0 at `zeroIndex` to 1 at `fullIndex`, in either direction. */
export function computeRamp(index: number, zeroIndex: number, fullIndex: number): number {
  const fraction = clampValue((index - zeroIndex) / (fullIndex - zeroIndex || 1), 0, 1);
  return fraction ** 2 * (3 - 2 * fraction);
}

/** The weight is 0 at both ends of `range`, and 1 over its middle. */
export function createPlateau({ startIndex, endIndex }: IndexRange): WeightFunction {
  const rampLength = 0.35 * (endIndex - startIndex);
  return (index) =>
    computeRamp(index, startIndex, startIndex + rampLength) *
    computeRamp(index, endIndex, endIndex - rampLength);
}

export function editNodes(
  nodes: TrajectoryNode[],
  { startIndex, endIndex }: IndexRange,
  editNode: (node: TrajectoryNode, index: number) => void,
): void {
  const lastIndex = Math.min(endIndex, nodes.length - 1);
  for (let index = Math.max(0, startIndex); index <= lastIndex; index++) {
    editNode(nodes[index]!, index);
  }
}

/** Changes the speed inside `range` so that it takes exactly `addedMs` longer. */
export function addTravelTime(nodes: TrajectoryNode[], range: IndexRange, addedMs: number): void {
  const getWeight = createPlateau(range);
  const measureRange = (): number => measureTravelTime(nodes, range.startIndex, range.endIndex);
  const targetMs = measureRange() + addedMs;

  for (let iteration = 0; iteration < MAX_FIT_ITERATION_COUNT; iteration++) {
    const errorMs = targetMs - measureRange();
    if (Math.abs(errorMs) < FIT_TOLERANCE_MS) return;
    let weightedMs = 0;
    for (let index = range.startIndex; index < range.endIndex; index++) {
      weightedMs += getWeight(index) * measureTravelTime(nodes, index, index + 1);
    }
    editNodes(nodes, range, (node, index) => {
      node.speedMps /= Math.exp((getWeight(index) * errorMs) / weightedMs);
    });
  }
  throw new Error(`Cannot add ${addedMs} ms to nodes ${range.startIndex}..${range.endIndex}`);
}

/** Moves the nodes sideways; a positive `offsetM` is to the right. */
export function offsetNodes(
  nodes: TrajectoryNode[],
  range: IndexRange,
  offsetM: number,
  getWeight: WeightFunction = createPlateau(range),
): void {
  const headingsRad = new Map<number, number>();
  editNodes(nodes, range, (_, index) => {
    const previous = getElement(nodes, index - 1, false);
    headingsRad.set(index, measureHeading(previous, getElement(nodes, index + 1, false)));
  });
  editNodes(nodes, range, (node, index) => {
    const rightRad = headingsRad.get(index)! + Math.PI / 2;
    Object.assign(node, movePoint(node, rightRad, offsetM * getWeight(index)));
  });
}

/** Caps the speed inside `range`, with gentle braking before it and acceleration after it. */
export function limitSpeed(nodes: TrajectoryNode[], range: IndexRange, limitMps: number): void {
  nodes.forEach((node, index) => {
    const distanceM = Math.max(0, range.startIndex - index, index - range.endIndex);
    const reachableMps = Math.sqrt(limitMps ** 2 + 2 * PIT_ACCELERATION * distanceM);
    node.speedMps = Math.min(node.speedMps, reachableMps);
  });
}

export function stopAtNode(nodes: TrajectoryNode[], index: number, restMs: number): void {
  limitSpeed(nodes, { startIndex: index, endIndex: index }, 0);
  nodes[index]!.restMs = restMs;
}

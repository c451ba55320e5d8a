import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { TrackRange } from '@/types/analysis';

import type { Circuit, CircuitCorner } from './circuit';
import { computeCurvatures, interpolatePoint } from './path';
import { measureTravelTime, type TrajectoryNode } from './trajectory';
import {
  addTravelTime,
  computeRamp,
  createPlateau,
  editNodes,
  limitSpeed,
  offsetNodes,
  stopAtNode,
  type IndexRange,
} from './trajectoryEdits';

/**
 * `cornerIndex` indexes `Circuit.corners`. Distances are from the lap's start line, and may run
 * past either end of the lap. A negative `lossMs` is a gain.
 */
export type LapChange =
  | { kind: 'timeLoss'; range: TrackRange; lossMs: number }
  | { kind: 'earlyBraking'; cornerIndex: number; distanceM: number }
  | { kind: 'lowMinSpeed' | 'lowExit'; cornerIndex: number; fraction: number }
  /** A wider or, when negative, tighter line. Without `lossMs` the speed is unchanged. */
  | { kind: 'line'; cornerIndex: number; addedLengthM: number; lossMs?: number }
  /** A pit lane or an excursion. A positive `offsetM` is to the right. */
  | { kind: 'detour'; range: TrackRange; offsetM: number; speedLimitKmh?: number }
  | { kind: 'shortcut'; range: TrackRange }
  | { kind: 'stop'; atM: number; durationMs: number }
  | { kind: 'gpsGap'; atM: number; durationMs: number };

/** One lap within the nodes of a whole session. */
export interface LapNodes {
  circuit: Circuit;
  nodes: TrajectoryNode[];
  firstIndex: number;
}

/** A changed line starts and ends this far outside the corner's arc. */
const LINE_TRANSITION_M = 20;
/** A low exit speed persists this far beyond the corner's arc, unless the next corner is nearer. */
const MAX_EXIT_RECOVERY_M = 200;

export function getNodeIndex(lap: LapNodes, distanceM: number): number {
  return lap.firstIndex + Math.round(distanceM / lap.circuit.path.spacingM);
}

export function getNodeRange(lap: LapNodes, range: TrackRange): IndexRange {
  return { startIndex: getNodeIndex(lap, range.startM), endIndex: getNodeIndex(lap, range.endM) };
}

function getCorner({ circuit, firstIndex }: LapNodes, cornerIndex: number): CircuitCorner {
  const corner = circuit.corners[cornerIndex];
  if (!corner) throw new Error(`${circuit.name} has no corner with index ${cornerIndex}`);
  return {
    direction: corner.direction,
    brakeIndex: firstIndex + corner.brakeIndex,
    startIndex: firstIndex + corner.startIndex,
    apexIndex: firstIndex + corner.apexIndex,
    endIndex: firstIndex + corner.endIndex,
  };
}

/** Moves the braking curve back, then holds the apex speed up to the apex. */
function brakeEarlier(lap: LapNodes, cornerIndex: number, distanceM: number): void {
  const { nodes } = lap;
  const { brakeIndex, apexIndex } = getCorner(lap, cornerIndex);
  const shift = Math.round(distanceM / lap.circuit.path.spacingM);
  const scale = nodes[brakeIndex - shift]!.speedMps / nodes[brakeIndex]!.speedMps;
  const apexSpeedMps = nodes[apexIndex]!.speedMps;
  editNodes(nodes, { startIndex: brakeIndex - shift, endIndex: apexIndex }, (node, index) => {
    const shiftedMps = nodes[Math.min(index + shift, apexIndex)]!.speedMps * scale;
    node.speedMps = Math.min(node.speedMps, Math.max(apexSpeedMps, shiftedMps));
  });
}

function lowerMinSpeed(lap: LapNodes, cornerIndex: number, fraction: number): void {
  const { brakeIndex, apexIndex, endIndex } = getCorner(lap, cornerIndex);
  const range = { startIndex: brakeIndex, endIndex: endIndex + LINE_TRANSITION_M };
  editNodes(lap.nodes, range, (node, index) => {
    const zeroIndex = index < apexIndex ? range.startIndex : range.endIndex;
    node.speedMps *= 1 - fraction * computeRamp(index, zeroIndex, apexIndex);
  });
}

function lowerExitSpeed(lap: LapNodes, cornerIndex: number, fraction: number): void {
  const { apexIndex, endIndex } = getCorner(lap, cornerIndex);
  const nextApexM = lap.circuit.corners[cornerIndex + 1]?.apexIndex ?? lap.circuit.lengthM;
  const recoveryIndex = Math.min(getNodeIndex(lap, nextApexM), endIndex + MAX_EXIT_RECOVERY_M);
  const apexSpeedMps = lap.nodes[apexIndex]!.speedMps;
  editNodes(lap.nodes, { startIndex: apexIndex, endIndex: recoveryIndex }, (node, index) => {
    const weight =
      computeRamp(index, apexIndex, endIndex) *
      computeRamp(index, recoveryIndex, (endIndex + recoveryIndex) / 2);
    const floorMps = Math.min(apexSpeedMps, node.speedMps);
    node.speedMps = Math.max(floorMps, node.speedMps * (1 - fraction * weight));
  });
}

function changeLine(lap: LapNodes, change: Extract<LapChange, { kind: 'line' }>): void {
  const { nodes } = lap;
  const corner = getCorner(lap, change.cornerIndex);
  const startIndex = corner.startIndex - LINE_TRANSITION_M;
  const endIndex = corner.endIndex + LINE_TRANSITION_M;
  const range = { startIndex, endIndex };
  const originalMs = measureTravelTime(nodes, startIndex, endIndex);
  const getWeight = createPlateau(range);
  // An offset to the right shortens a path by the offset times the angle turned to the right.
  const weightedTurnRad = computeCurvatures(nodes.slice(startIndex, endIndex + 1), false).reduce(
    (sum, curvature, offset) => sum + curvature * getWeight(startIndex + offset),
    0,
  );
  offsetNodes(nodes, range, -change.addedLengthM / weightedTurnRad);
  if (change.lossMs === undefined) return;
  const naturalLossMs = measureTravelTime(nodes, startIndex, endIndex) - originalMs;
  addTravelTime(nodes, range, change.lossMs - naturalLossMs);
}

function takeShortcut(nodes: TrajectoryNode[], range: IndexRange): void {
  const from = { ...nodes[range.startIndex]! };
  const to = { ...nodes[range.endIndex]! };
  editNodes(nodes, range, (node, index) => {
    const fraction = (index - range.startIndex) / (range.endIndex - range.startIndex);
    Object.assign(node, interpolatePoint(from, to, fraction));
    node.speedMps = from.speedMps + (to.speedMps - from.speedMps) * fraction;
  });
}

function takeDetour(lap: LapNodes, change: Extract<LapChange, { kind: 'detour' }>): void {
  const range = getNodeRange(lap, change.range);
  offsetNodes(lap.nodes, range, change.offsetM);
  if (change.speedLimitKmh === undefined) return;
  limitSpeed(lap.nodes, range, change.speedLimitKmh / KMH_PER_METRE_PER_SECOND);
}

export function applyLapChange(lap: LapNodes, change: LapChange): void {
  switch (change.kind) {
    case 'timeLoss':
      return addTravelTime(lap.nodes, getNodeRange(lap, change.range), change.lossMs);
    case 'earlyBraking':
      return brakeEarlier(lap, change.cornerIndex, change.distanceM);
    case 'lowMinSpeed':
      return lowerMinSpeed(lap, change.cornerIndex, change.fraction);
    case 'lowExit':
      return lowerExitSpeed(lap, change.cornerIndex, change.fraction);
    case 'line':
      return changeLine(lap, change);
    case 'detour':
      return takeDetour(lap, change);
    case 'shortcut':
      return takeShortcut(lap.nodes, getNodeRange(lap, change.range));
    case 'stop':
      return stopAtNode(lap.nodes, getNodeIndex(lap, change.atM), change.durationMs);
    case 'gpsGap':
      // A gap removes samples and leaves the motion unchanged.
      return;
  }
}

/** Loses `lossMs` in the middle of one of `sectorCount` equal sectors, far from its boundaries. */
export function createSectorLoss(
  circuit: Circuit,
  sectorIndex: number,
  lossMs: number,
  sectorCount = 3,
): LapChange {
  const sectorLengthM = circuit.lengthM / sectorCount;
  const startM = (sectorIndex + 0.25) * sectorLengthM;
  return { kind: 'timeLoss', range: { startM, endM: startM + sectorLengthM / 2 }, lossMs };
}

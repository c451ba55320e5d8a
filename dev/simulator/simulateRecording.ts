import type { Recording } from '@/types/recording';

import type { Circuit } from './circuit';
import { BASE_CIRCUIT } from './circuits';
import {
  applyLapChange,
  getNodeIndex,
  getNodeRange,
  type LapChange,
  type LapNodes,
} from './lapChanges';
import { buildPath, type PathVertex } from './path';
import { sampleMotion, type SamplingOptions, type TimeGap } from './sampling';
import { computeSpeedProfile } from './speedProfile';
import {
  computeArrivalTimes,
  createMotion,
  createNodes,
  measureTravelTime,
  type TrajectoryNode,
} from './trajectory';
import { addTravelTime, computeRamp, offsetNodes, stopAtNode } from './trajectoryEdits';

/** An empty script is the circuit's standard lap. Times are fitted after the changes. */
export interface LapScript {
  changes?: LapChange[];
  lapTimeMs?: number;
  /** The times of equally long sectors, measured from the circuit's own start line. */
  sectorTimesMs?: number[];
}

export interface RecordingScript extends SamplingOptions {
  /** Default `BASE_CIRCUIT`. */
  circuit?: Circuit;
  /** The timed laps. An out-lap comes before them and an in-lap after them. */
  laps: LapScript[];
  /** Time at rest in the pits at each end of the recording. Default 2,000. */
  restMs?: number;
}

export interface SimulatedSession {
  recording: Recording;
  /** Exact, and not rounded. */
  lapTimesMs: number[];
  /** `t` of each crossing of the circuit's start line: one more than the laps. */
  crossingTimesMs: number[];
}

const DEFAULT_REST_MS = 2000;
const PIT_OFFSET_M = 28;
const PIT_ROAD_LENGTH_M = 70;
const UNTIMED_LAP_LOSS_FRACTION = 0.08;

/** Fits each sector's time without changing the speed on the start straight. */
function fitSectorTimes(lap: LapNodes, sectorTimesMs: readonly number[]): void {
  const { lengthM, startStraightReachM } = lap.circuit;
  const sectorLengthM = lengthM / sectorTimesMs.length;
  sectorTimesMs.forEach((sectorTimeMs, sectorIndex) => {
    const startM = sectorIndex * sectorLengthM;
    const endM = startM + sectorLengthM;
    const sector = getNodeRange(lap, { startM, endM });
    const adjustableRange = getNodeRange(lap, {
      startM: Math.max(startM, startStraightReachM),
      endM: Math.min(endM, lengthM - startStraightReachM),
    });
    const currentMs = measureTravelTime(lap.nodes, sector.startIndex, sector.endIndex);
    addTravelTime(lap.nodes, adjustableRange, sectorTimeMs - currentMs);
  });
}

/** The pit roads lie outside the first and last corners, so they never cross the start straight. */
function addPitRoads(nodes: TrajectoryNode[], circuit: Circuit, restMs: number): void {
  const getOutwardOffset = (cornerIndex: number): number =>
    circuit.corners.at(cornerIndex)?.direction === 'right' ? -PIT_OFFSET_M : PIT_OFFSET_M;
  const lastIndex = nodes.length - 1;
  const entryIndex = lastIndex - PIT_ROAD_LENGTH_M;
  offsetNodes(nodes, { startIndex: 0, endIndex: PIT_ROAD_LENGTH_M }, getOutwardOffset(0), (index) =>
    computeRamp(index, PIT_ROAD_LENGTH_M, 0),
  );
  offsetNodes(
    nodes,
    { startIndex: entryIndex, endIndex: lastIndex },
    getOutwardOffset(-1),
    (index) => computeRamp(index, entryIndex, lastIndex),
  );
  stopAtNode(nodes, 0, restMs);
  stopAtNode(nodes, lastIndex, restMs);
}

/** Returns the nodes from the end of the start straight, over all laps, to its beginning. */
function createSessionNodes(circuit: Circuit, lapCount: number, restMs: number): TrajectoryNode[] {
  const { path, speedsMps, startStraightReachM } = circuit;
  const nodes = Array.from({ length: lapCount + 2 }, () => createNodes(path.points, speedsMps))
    .flat()
    .slice(startStraightReachM, -startStraightReachM);
  const untimedNodeCount = path.points.length - 2 * startStraightReachM;
  const lossMs = circuit.lapTimeMs * UNTIMED_LAP_LOSS_FRACTION;
  for (const startIndex of [0, nodes.length - 1 - untimedNodeCount]) {
    addTravelTime(nodes, { startIndex, endIndex: startIndex + untimedNodeCount }, lossMs);
  }
  addPitRoads(nodes, circuit, restMs);
  return nodes;
}

export function simulateSession(script: RecordingScript): SimulatedSession {
  const { circuit = BASE_CIRCUIT, laps, restMs = DEFAULT_REST_MS } = script;
  const nodes = createSessionNodes(circuit, laps.length, restMs);
  const getLap = (lapIndex: number): LapNodes => ({
    circuit,
    nodes,
    firstIndex: (lapIndex + 1) * circuit.path.points.length - circuit.startStraightReachM,
  });

  laps.forEach(({ changes = [] }, lapIndex) => {
    changes.forEach((change) => applyLapChange(getLap(lapIndex), change));
  });
  laps.forEach(({ lapTimeMs, sectorTimesMs }, lapIndex) => {
    fitSectorTimes(getLap(lapIndex), sectorTimesMs ?? (lapTimeMs ? [lapTimeMs] : []));
  });

  const arrivalTimesMs = computeArrivalTimes(nodes);
  const getElapsedTime = (lapIndex: number, distanceM: number): number =>
    arrivalTimesMs[getNodeIndex(getLap(lapIndex), distanceM)]!;
  const lapGaps = laps.flatMap(({ changes = [] }, lapIndex): TimeGap[] =>
    changes
      .filter((change) => change.kind === 'gpsGap')
      .map(({ atM, durationMs }) => ({ startMs: getElapsedTime(lapIndex, atM), durationMs })),
  );
  const gaps = [...(script.gaps ?? []), ...lapGaps];

  return {
    recording: sampleMotion(createMotion(nodes, circuit.origin), { ...script, gaps }),
    lapTimesMs: laps.map((_, index) => getElapsedTime(index + 1, 0) - getElapsedTime(index, 0)),
    crossingTimesMs: Array.from(
      { length: laps.length + 1 },
      (_, index) => (script.firstSampleTimeMs ?? 0) + getElapsedTime(index, 0),
    ),
  };
}

export function simulateRecording(script: RecordingScript): Recording {
  return simulateSession(script).recording;
}

/** Drives an open route, such as a road, from rest to rest, near `BASE_CIRCUIT`. */
export function simulateRoute(
  vertices: readonly PathVertex[],
  options: SamplingOptions = {},
): Recording {
  const path = buildPath(vertices, false);
  const nodes = createNodes(path.points, computeSpeedProfile(path, BASE_CIRCUIT.performance));
  nodes[0]!.restMs = nodes.at(-1)!.restMs = DEFAULT_REST_MS;
  return sampleMotion(createMotion(nodes, BASE_CIRCUIT.origin), options);
}

import type { GeoPoint, TimingLine } from '@/types/geo';

import {
  buildArcs,
  buildPath,
  computeCurvatures,
  measureDistance,
  measureHeading,
  movePoint,
  resamplePath,
  type Path,
  type PathVertex,
} from './path';
import { convertToGeoPoint } from './sampling';
import {
  computeSpeedProfile,
  findCurves,
  type CurveRange,
  type VehiclePerformance,
} from './speedProfile';
import { createNodes, measureTravelTime } from './trajectory';

export interface CircuitDefinition {
  name: string;
  /** Position of the start line. */
  origin: GeoPoint;
  /** In the order driven. The start straight runs from the last vertex to the first. */
  vertices: readonly PathVertex[];
  performance: VehiclePerformance;
  /** Scales the shape to this length. */
  lengthM?: number;
  /** Scales the speed so that an unchanged lap takes this time. */
  lapTimeMs?: number;
}

/** Indices of path points, which are 1 m apart, so they also read as track distances. */
export interface CircuitCorner extends CurveRange {
  /** The speed maximum before the corner. Equals `apexIndex` for a corner without braking. */
  brakeIndex: number;
  apexIndex: number;
}

export interface Circuit extends Required<CircuitDefinition> {
  path: Path;
  speedsMps: number[];
  corners: CircuitCorner[];
  /** The start straight extends this far on each side of the start line. */
  startStraightReachM: number;
  startLine: TimingLine;
}

const START_LINE_HALF_WIDTH_M = 10;

function locateCorners(path: Path, speedsMps: readonly number[]): CircuitCorner[] {
  let previousApexIndex = 0;
  return findCurves(computeCurvatures(path.points, true)).map((curve) => {
    const curveSpeedsMps = speedsMps.slice(curve.startIndex, curve.endIndex + 1);
    const apexIndex = curve.startIndex + curveSpeedsMps.indexOf(Math.min(...curveSpeedsMps));
    const approachSpeedsMps = speedsMps.slice(previousApexIndex, apexIndex + 1);
    const brakeIndex =
      previousApexIndex + approachSpeedsMps.indexOf(Math.max(...approachSpeedsMps));
    previousApexIndex = apexIndex;
    return { ...curve, brakeIndex, apexIndex };
  });
}

/** Scales the vertices, since resampling a path by a large ratio adds noise to its curvature. */
function scaleVertices({ vertices, lengthM }: CircuitDefinition): PathVertex[] {
  const scale = lengthM === undefined ? 1 : lengthM / buildPath(vertices, true).lengthM;
  return vertices.map(([eastM, northM, radiusM]) => [
    eastM * scale,
    northM * scale,
    radiusM * scale,
  ]);
}

function createStartLine(origin: GeoPoint, { points }: Path): TimingLine {
  const rightRad = measureHeading(points[0]!, points[1]!) + Math.PI / 2;
  const left = convertToGeoPoint(origin, movePoint(points[0]!, rightRad, -START_LINE_HALF_WIDTH_M));
  const right = convertToGeoPoint(origin, movePoint(points[0]!, rightRad, START_LINE_HALF_WIDTH_M));
  return { ...left, lat2: right.lat, lon2: right.lon };
}

export function createCircuit(definition: CircuitDefinition): Circuit {
  const vertices = scaleVertices(definition);
  const shape = buildPath(vertices, true);
  const lengthM = definition.lengthM ?? shape.lengthM;
  const scale = lengthM / shape.lengthM;
  const start = shape.points[0]!;
  const scaledPoints = shape.points.map((point) => ({
    eastM: (point.eastM - start.eastM) * scale,
    northM: (point.northM - start.northM) * scale,
  }));
  const path = resamplePath(scaledPoints, true);

  const naturalSpeedsMps = computeSpeedProfile(path, definition.performance);
  const nodes = createNodes(path.points, naturalSpeedsMps);
  const naturalLapTimeMs = measureTravelTime([...nodes, nodes[0]!], 0, nodes.length);
  const lapTimeMs = definition.lapTimeMs ?? Math.round(naturalLapTimeMs);
  const speedsMps = naturalSpeedsMps.map((speedMps) => (speedMps * naturalLapTimeMs) / lapTimeMs);
  const firstCornerStart = buildArcs(vertices, true)[0]![0]!;

  return {
    ...definition,
    lengthM,
    lapTimeMs,
    path,
    speedsMps,
    corners: locateCorners(path, speedsMps),
    startStraightReachM: Math.ceil(measureDistance(start, firstCornerStart) * scale),
    startLine: createStartLine(definition.origin, path),
  };
}

/** Returns the same circuit and start line, driven in the opposite direction. */
export function reverseCircuit(circuit: Circuit): Circuit {
  return createCircuit({ ...circuit, vertices: [...circuit.vertices].reverse() });
}

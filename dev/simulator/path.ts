import { clampValue, interpolateLinear } from '@/utils/math';

/** Metres from the origin of the simulation. */
export interface PathPoint {
  eastM: number;
  northM: number;
}

/** A polygon corner that is rounded with an arc. Straights join the arcs. */
export type PathVertex = readonly [eastM: number, northM: number, radiusM: number];

/** Points at an even spacing of about 1 m. A closed path does not repeat its first point. */
export interface Path {
  points: PathPoint[];
  spacingM: number;
  lengthM: number;
  isClosed: boolean;
}

const ARC_STEP_M = 0.2;
/** Half the window that blends each arc into its straights, so that curvature is continuous. */
const TRANSITION_POINT_COUNT = 4;

export function measureDistance(from: PathPoint, to: PathPoint): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

export function interpolatePoint(from: PathPoint, to: PathPoint, fraction: number): PathPoint {
  return {
    eastM: interpolateLinear(from.eastM, to.eastM, fraction),
    northM: interpolateLinear(from.northM, to.northM, fraction),
  };
}

/** In radians, clockwise from north. */
export function measureHeading(from: PathPoint, to: PathPoint): number {
  return Math.atan2(to.eastM - from.eastM, to.northM - from.northM);
}

export function movePoint(point: PathPoint, headingRad: number, distanceM: number): PathPoint {
  return {
    eastM: point.eastM + distanceM * Math.sin(headingRad),
    northM: point.northM + distanceM * Math.cos(headingRad),
  };
}

function measureTurn(previous: PathPoint, point: PathPoint, next: PathPoint): number {
  const turnRad = measureHeading(point, next) - measureHeading(previous, point);
  return Math.atan2(Math.sin(turnRad), Math.cos(turnRad));
}

/** Wraps `index` on a closed path and clamps it on an open one. */
export function getElement<Element>(
  elements: readonly Element[],
  index: number,
  isClosed: boolean,
): Element {
  const count = elements.length;
  return elements[isClosed ? ((index % count) + count) % count : clampValue(index, 0, count - 1)]!;
}

/** In 1/m, positive in right turns, and 0 at the ends of an open path. */
export function computeCurvatures(points: readonly PathPoint[], isClosed: boolean): number[] {
  return points.map((point, index) => {
    const previous = getElement(points, index - 1, isClosed);
    const next = getElement(points, index + 1, isClosed);
    if (previous === point || next === point) return 0;
    return (2 * measureTurn(previous, point, next)) / measureDistance(previous, next);
  });
}

export function smoothValues(values: number[], halfWindow: number, isClosed: boolean): number[] {
  return values.map((_, index) => {
    const reach = isClosed ? halfWindow : Math.min(halfWindow, index, values.length - 1 - index);
    let sum = 0;
    for (let offset = -reach; offset <= reach; offset++) {
      sum += getElement(values, index + offset, isClosed);
    }
    return sum / (2 * reach + 1);
  });
}

/** Returns the points of each vertex's arc. The ends of an open path are not rounded. */
export function buildArcs(vertices: readonly PathVertex[], isClosed: boolean): PathPoint[][] {
  const points = vertices.map(([eastM, northM]) => ({ eastM, northM }));
  return points.map((point, index) => {
    const previous = getElement(points, index - 1, isClosed);
    const next = getElement(points, index + 1, isClosed);
    if (previous === point || next === point) return [point];

    const radiusM = vertices[index]![2];
    const headingRad = measureHeading(previous, point);
    const turnRad = measureTurn(previous, point, next);
    const arcStart = movePoint(point, headingRad, -radiusM * Math.tan(Math.abs(turnRad) / 2));
    const inwardRad = headingRad + (Math.sign(turnRad) * Math.PI) / 2;
    const centre = movePoint(arcStart, inwardRad, radiusM);
    const stepCount = Math.max(1, Math.ceil((Math.abs(turnRad) * radiusM) / ARC_STEP_M));
    return Array.from({ length: stepCount + 1 }, (_, step) =>
      movePoint(centre, inwardRad + (turnRad * step) / stepCount, -radiusM),
    );
  });
}

export function resamplePath(polyline: readonly PathPoint[], isClosed: boolean): Path {
  const source = isClosed ? [...polyline, polyline[0]!] : polyline;
  const distancesM = [0];
  for (let index = 1; index < source.length; index++) {
    distancesM.push(distancesM[index - 1]! + measureDistance(source[index - 1]!, source[index]!));
  }
  const lengthM = distancesM.at(-1)!;
  const segmentCount = Math.round(lengthM);
  const spacingM = lengthM / segmentCount;

  let index = 0;
  const points = Array.from({ length: segmentCount + (isClosed ? 0 : 1) }, (_, pointIndex) => {
    const distanceM = pointIndex * spacingM;
    while (index < source.length - 2 && distancesM[index + 1]! <= distanceM) index++;
    const fraction =
      (distanceM - distancesM[index]!) / (distancesM[index + 1]! - distancesM[index]!);
    return interpolatePoint(source[index]!, source[index + 1]!, fraction);
  });
  return { points, spacingM, lengthM, isClosed };
}

function smoothPoints(points: readonly PathPoint[], isClosed: boolean): PathPoint[] {
  const smoothAxis = (axis: keyof PathPoint): number[] =>
    smoothValues(
      points.map((point) => point[axis]),
      TRANSITION_POINT_COUNT,
      isClosed,
    );
  const northValuesM = smoothAxis('northM');
  return smoothAxis('eastM').map((eastM, index) => ({ eastM, northM: northValuesM[index]! }));
}

/** A closed path starts in the middle of the straight from its last vertex to its first. */
export function buildPath(vertices: readonly PathVertex[], isClosed: boolean): Path {
  const polyline = buildArcs(vertices, isClosed).flat();
  if (isClosed) polyline.unshift(interpolatePoint(polyline.at(-1)!, polyline[0]!, 0.5));
  const { points } = resamplePath(polyline, isClosed);
  return resamplePath(smoothPoints(smoothPoints(points, isClosed), isClosed), isClosed);
}

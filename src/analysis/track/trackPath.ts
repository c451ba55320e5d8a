import type { TrackLayout } from '@/types/analysis';

import { computeTangent, getWrapped } from '../geo/closedCurve';
import { createLocalFrame, toLocalPoint, type LocalFrame, type Point } from '../geo/localFrame';
import { toLocalLine, type LocalLine } from '../geo/localLine';
import { computeDirection, computeDotProduct, interpolatePoint } from '../geo/vector';

/**
 * A point of the path with its cross-section: the line through it, normal to (`axisX`, `axisY`).
 * Track distance is interpolated between cross-sections, so it is continuous on any driven line.
 */
export interface PathVertex extends Point {
  axisX: number;
  axisY: number;
  distanceM: number;
}

/** An evenly spaced closed path in a local frame. */
export interface ClosedPath {
  vertices: PathVertex[];
  spacingM: number;
  lengthM: number;
}

export interface TrackPath extends ClosedPath {
  frame: LocalFrame;
  startLine: LocalLine;
}

const SKEW_BLEND_LENGTH_M = 40;
/** Cosine of the largest angle between the start line's normal and the path that is blended. */
const MIN_SKEW_COSINE = 0.6;
const ORIGIN: Point = { x: 0, y: 0 };

const pathsByLayout = new WeakMap<TrackLayout, TrackPath>();

export function createClosedPath(points: readonly Point[], lengthM: number): ClosedPath {
  const spacingM = lengthM / points.length;
  const lastIndex = points.length - 1;
  const vertices = points.map(({ x, y }, index) => {
    const previous = points[index === 0 ? lastIndex : index - 1]!;
    const axis = computeDirection(previous, points[index === lastIndex ? 0 : index + 1]!);
    return { x, y, axisX: axis.x, axisY: axis.y, distanceM: index * spacingM };
  });
  return { vertices, spacingM, lengthM };
}

export function getVertexAxis(vertex: PathVertex): Point {
  return { x: vertex.axisX, y: vertex.axisY };
}

/** Turns the cross-sections near a skewed start line, so that the line is track distance 0. */
function alignCrossSections({ vertices, spacingM }: ClosedPath, startLine: LocalLine): void {
  if (computeDotProduct(getVertexAxis(vertices[0]!), startLine.direction) < MIN_SKEW_COSINE) return;
  const { axisX, axisY } = vertices[0]!;
  const skew = {
    x: axisX * startLine.direction.x + axisY * startLine.direction.y,
    y: axisX * startLine.direction.y - axisY * startLine.direction.x,
  };
  const blendCount = Math.ceil(SKEW_BLEND_LENGTH_M / spacingM);
  for (let index = 1 - blendCount; index < blendCount; index++) {
    const vertex = getWrapped(vertices, index);
    const fade = Math.abs(index) / blendCount;
    const rotation = computeDirection(ORIGIN, interpolatePoint(skew, { x: 1, y: 0 }, fade));
    const axis = getVertexAxis(vertex);
    vertex.axisX = axis.x * rotation.x - axis.y * rotation.y;
    vertex.axisY = axis.x * rotation.y + axis.y * rotation.x;
  }
}

/** Returns the layout's geometry in metres. It is cached, so a layout must not be mutated. */
export function getTrackPath(layout: TrackLayout): TrackPath {
  const cachedPath = pathsByLayout.get(layout);
  if (cachedPath) return cachedPath;

  const frame = createLocalFrame(layout.centroid);
  const points = layout.referencePath.map((position) => toLocalPoint(frame, position));
  const startLine = toLocalLine(frame, layout.startLine, computeTangent(points, 0));
  const path = { ...createClosedPath(points, layout.lengthM), frame, startLine };
  alignCrossSections(path, startLine);
  pathsByLayout.set(layout, path);
  return path;
}

/** Minimum cosine of the angle between a heading and the path for both to count as one direction. */
const MIN_HEADING_COSINE = 0.5;

/** Returns the index of the nearest vertex within `radiusM` that runs along `heading`, or -1. */
export function findNearestVertex(
  { vertices, spacingM }: ClosedPath,
  point: Point,
  radiusM: number,
  heading?: Point,
): number {
  let nearestIndex = -1;
  let nearestM = radiusM;
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index]!;
    const x = point.x - vertex.x;
    const y = point.y - vertex.y;
    const distanceM = Math.sqrt(x * x + y * y);
    if (distanceM > nearestM) {
      // Each vertex is at most one spacing closer than the one before it.
      index += Math.floor((distanceM - nearestM) / spacingM);
    } else if (
      !heading ||
      heading.x * vertex.axisX + heading.y * vertex.axisY >= MIN_HEADING_COSINE
    ) {
      nearestIndex = index;
      nearestM = distanceM;
    }
  }
  return nearestIndex;
}

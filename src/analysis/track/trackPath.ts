import type { TrackLayout } from '@/types/analysis';

import { computeTangent, getWrapped } from '../geo/closedCurve';
import { createLocalFrame, toLocalPoint, type LocalFrame, type Point } from '../geo/localFrame';
import { toLocalLine, type LocalLine } from '../geo/localLine';

/**
 * A point of the path with its cross-section: the line through it, normal to (`axisX`, `axisY`).
 * Track distance is interpolated between cross-sections, so it is continuous on any driven line.
 */
export interface PathVertex extends Point {
  axisX: number;
  axisY: number;
  /** The left unit normal of the segment to `next`. */
  normalX: number;
  normalY: number;
  distanceM: number;
  next: PathVertex;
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
/** Cross-sections turned further than this would intersect on the track. */
const MAX_SKEW_RAD = Math.PI / 4;
/** Minimum cosine of the angle between a heading and the path for both to count as one direction. */
const MIN_HEADING_COSINE = 0.5;

const pathsByLayout = new WeakMap<TrackLayout, TrackPath>();

export function createClosedPath(points: readonly Point[], lengthM: number): ClosedPath {
  const count = points.length;
  const spacingM = lengthM / count;
  const vertices: PathVertex[] = [];
  let previous = points[count - 1]!;
  for (let index = 0; index < count; index++) {
    const point = points[index]!;
    const next = points[index + 1] ?? points[0]!;
    const chordX = next.x - previous.x;
    const chordY = next.y - previous.y;
    const chordM = Math.sqrt(chordX * chordX + chordY * chordY) || 1;
    vertices.push({
      x: point.x,
      y: point.y,
      axisX: chordX / chordM,
      axisY: chordY / chordM,
      normalX: (point.y - next.y) / spacingM,
      normalY: (next.x - point.x) / spacingM,
      distanceM: index * spacingM,
      next: vertices[0]!,
    });
    if (index > 0) vertices[index - 1]!.next = vertices[index]!;
    previous = point;
  }
  return { vertices, spacingM, lengthM };
}

export function getVertexAxis(vertex: PathVertex): Point {
  return { x: vertex.axisX, y: vertex.axisY };
}

/** Turns the cross-sections near a skewed start line, so that the line is track distance 0. */
function alignCrossSections({ vertices, spacingM }: ClosedPath, { direction }: LocalLine): void {
  const { axisX, axisY } = vertices[0]!;
  const skewRad = Math.atan2(
    axisX * direction.y - axisY * direction.x,
    axisX * direction.x + axisY * direction.y,
  );
  if (Math.abs(skewRad) > MAX_SKEW_RAD) return;
  const blendCount = Math.ceil(SKEW_BLEND_LENGTH_M / spacingM);
  for (let index = 1 - blendCount; index < blendCount; index++) {
    const vertex = getWrapped(vertices, index);
    const angleRad =
      Math.atan2(vertex.axisY, vertex.axisX) + skewRad * (1 - Math.abs(index) / blendCount);
    vertex.axisX = Math.cos(angleRad);
    vertex.axisY = Math.sin(angleRad);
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

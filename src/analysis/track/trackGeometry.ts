import { bisectRight } from 'd3-array';

import type { TrackLayout, TrackRange } from '@/types/analysis';
import type { GeoPoint, TimingLine } from '@/types/geo';

import { computeTangent, getWrapped, wrapValue } from '../geo/closedCurve';
import { toGeoPoint, toLocalPoint, type Point } from '../geo/localFrame';
import { DEFAULT_LINE_HALF_WIDTH_M, toTimingLine } from '../geo/localLine';
import { computeDirection, interpolatePoint, measureAhead } from '../geo/vector';
import { findNearestVertex, getTrackPath, type TrackPath } from './trackPath';

function interpolatePath({ vertices, spacingM }: TrackPath, distanceM: number): Point {
  const index = Math.floor(distanceM / spacingM);
  const fraction = distanceM / spacingM - index;
  return interpolatePoint(getWrapped(vertices, index), getWrapped(vertices, index + 1), fraction);
}

export function getPointAtDistance(layout: TrackLayout, distanceM: number): GeoPoint {
  const path = getTrackPath(layout);
  return toGeoPoint(path.frame, interpolatePath(path, distanceM));
}

/** Returns the line perpendicular to the path at `distanceM`. */
export function getTimingLineAtDistance(
  layout: TrackLayout,
  distanceM: number,
  halfWidthM = DEFAULT_LINE_HALF_WIDTH_M,
): TimingLine {
  const path = getTrackPath(layout);
  const direction = computeDirection(
    interpolatePath(path, distanceM - path.spacingM),
    interpolatePath(path, distanceM + path.spacingM),
  );
  const center = interpolatePath(path, distanceM);
  return toTimingLine(path.frame, { center, direction, halfWidthM });
}

export function findNearestTrackDistance(layout: TrackLayout, position: GeoPoint): number {
  const path = getTrackPath(layout);
  const point = toLocalPoint(path.frame, position);
  const index = findNearestVertex(path, point, Infinity);
  const vertex = path.vertices[index]!;
  const aheadM = measureAhead(vertex, computeTangent(path.vertices, index), point);
  const alongM = Math.abs(aheadM) < path.spacingM ? aheadM : 0;
  return wrapValue(vertex.distanceM + alongM, path.lengthM);
}

export function getRangePath(layout: TrackLayout, { startM, endM }: TrackRange): GeoPoint[] {
  const { spacingM } = getTrackPath(layout);
  const positions = [getPointAtDistance(layout, startM)];
  for (let index = Math.floor(startM / spacingM) + 1; index * spacingM < endM; index++) {
    positions.push(getWrapped(layout.referencePath, index));
  }
  positions.push(getPointAtDistance(layout, endM));
  return positions;
}

export function getSectorRanges({ sectorBoundariesM, lengthM }: TrackLayout): TrackRange[] {
  return [...sectorBoundariesM, lengthM].map((endM, index) => ({
    startM: sectorBoundariesM[index - 1] ?? 0,
    endM,
  }));
}

export function findSectorIndex(layout: TrackLayout, distanceM: number): number {
  return bisectRight(layout.sectorBoundariesM, distanceM);
}

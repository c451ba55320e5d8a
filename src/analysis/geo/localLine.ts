import type { TimingLine } from '@/types/geo';

import { toGeoPoint, toLocalPoint, type LocalFrame, type Point } from './localFrame';
import {
  computeDirection,
  computeDotProduct,
  interpolatePoint,
  measureAhead,
  measureDistance,
  measureLeft,
  moveLeft,
} from './vector';

/** A timing line in a local frame. `direction` is its unit normal, in the direction of travel. */
export interface LocalLine {
  center: Point;
  direction: Point;
  halfWidthM: number;
}

export const DEFAULT_LINE_HALF_WIDTH_M = 15;

/** Without `heading`, the result's `direction` is either of the line's two normals. */
export function toLocalLine(frame: LocalFrame, line: TimingLine, heading?: Point): LocalLine {
  const firstEnd = toLocalPoint(frame, line);
  const secondEnd = toLocalPoint(frame, { lat: line.lat2, lon: line.lon2 });
  const along = computeDirection(firstEnd, secondEnd);
  const localLine = {
    center: interpolatePoint(firstEnd, secondEnd, 0.5),
    direction: { x: -along.y, y: along.x },
    halfWidthM: measureDistance(firstEnd, secondEnd) / 2,
  };
  const isReversed = heading !== undefined && computeDotProduct(localLine.direction, heading) < 0;
  return isReversed ? reverseLine(localLine) : localLine;
}

export function reverseLine(line: LocalLine): LocalLine {
  return { ...line, direction: { x: -line.direction.x, y: -line.direction.y } };
}

export function toTimingLine(frame: LocalFrame, line: LocalLine): TimingLine {
  const leftEnd = toGeoPoint(frame, moveLeft(line.center, line.direction, line.halfWidthM));
  const rightEnd = toGeoPoint(frame, moveLeft(line.center, line.direction, -line.halfWidthM));
  return { ...leftEnd, lat2: rightEnd.lat, lon2: rightEnd.lon };
}

/** The fraction of the segment at which it crosses `line` in the line's direction, or null. */
export function findCrossingFraction(line: LocalLine, from: Point, to: Point): number | null {
  const toAheadM = measureAhead(line.center, line.direction, to);
  if (toAheadM < 0) return null;
  const fromAheadM = measureAhead(line.center, line.direction, from);
  if (fromAheadM >= 0) return null;

  const fraction = fromAheadM / (fromAheadM - toAheadM);
  const leftM = measureLeft(line.center, line.direction, interpolatePoint(from, to, fraction));
  return Math.abs(leftM) <= line.halfWidthM ? fraction : null;
}

export function measureDistanceToLine(
  { center, direction, halfWidthM }: LocalLine,
  point: Point,
): number {
  const aheadM = measureAhead(center, direction, point);
  const beyondEndM = Math.max(0, Math.abs(measureLeft(center, direction, point)) - halfWidthM);
  return Math.sqrt(aheadM * aheadM + beyondEndM * beyondEndM);
}

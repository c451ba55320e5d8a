import { interpolateLinear } from '@/utils/math';

import type { Point } from './localFrame';

export function measureDistance(from: Point, to: Point): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  return Math.sqrt(x * x + y * y);
}

/** Returns the unit vector from `from` to `to`, or the zero vector if they coincide. */
export function computeDirection(from: Point, to: Point): Point {
  const length = measureDistance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Signed distance of `point` ahead of `origin`, along the unit vector `direction`. */
export function measureAhead(origin: Point, direction: Point, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** Signed distance of `point` to the left of the ray from `origin` along the unit `direction`. */
export function measureLeft(origin: Point, direction: Point, point: Point): number {
  return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y;
}

export function moveLeft(point: Point, direction: Point, distance: number): Point {
  return { x: point.x - direction.y * distance, y: point.y + direction.x * distance };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolateLinear(from.x, to.x, fraction),
    y: interpolateLinear(from.y, to.y, fraction),
  };
}

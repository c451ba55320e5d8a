import type { Point } from './localFrame';
import { computeDirection, measureDistance } from './vector';

/** Returns `value` modulo `period`, in [0, period). */
export function wrapValue(value: number, period: number): number {
  return ((value % period) + period) % period;
}

export function getWrapped<Item>(items: readonly Item[], index: number): Item {
  return items[wrapValue(index, items.length)]!;
}

export function measurePerimeter(points: readonly Point[]): number {
  let perimeter = measureDistance(points[points.length - 1]!, points[0]!);
  for (let index = 1; index < points.length; index++) {
    perimeter += measureDistance(points[index - 1]!, points[index]!);
  }
  return perimeter;
}

export function computeTangent(points: readonly Point[], index: number): Point {
  return computeDirection(getWrapped(points, index - 1), getWrapped(points, index + 1));
}

/** Tangent of the parabola through a point and its unevenly spaced neighbours. */
function computeSplineTangent(points: readonly Point[], index: number): Point {
  const previous = getWrapped(points, index - 1);
  const point = getWrapped(points, index);
  const next = getWrapped(points, index + 1);
  const incoming = computeDirection(previous, point);
  const outgoing = computeDirection(point, next);
  const outgoingLength = measureDistance(point, next);
  const weight = outgoingLength / (measureDistance(previous, point) + outgoingLength || 1);
  return {
    x: incoming.x * weight + outgoing.x * (1 - weight),
    y: incoming.y * weight + outgoing.y * (1 - weight),
  };
}

/** Cubic Hermite interpolation, so that the sparse fixes of a 1 Hz recording give round corners. */
function interpolateSpline(points: readonly Point[], index: number, fraction: number): Point {
  const from = getWrapped(points, index);
  const to = getWrapped(points, index + 1);
  const fromTangent = computeSplineTangent(points, index);
  const toTangent = computeSplineTangent(points, index + 1);
  const length = measureDistance(from, to);
  const toWeight = fraction * fraction * (3 - 2 * fraction);
  const fromTangentWeight = length * fraction * (1 - fraction) * (1 - fraction);
  const toTangentWeight = length * fraction * fraction * (fraction - 1);
  const blendAxis = (axis: keyof Point): number =>
    from[axis] * (1 - toWeight) +
    to[axis] * toWeight +
    fromTangent[axis] * fromTangentWeight +
    toTangent[axis] * toTangentWeight;
  return { x: blendAxis('x'), y: blendAxis('y') };
}

/** Returns `count` evenly spaced points, the first of them `startDistance` along the curve. */
export function resampleClosedCurve(
  points: readonly Point[],
  count: number,
  startDistance = 0,
): Point[] {
  const spacing = measurePerimeter(points) / count;
  const resampled: Point[] = [];
  let index = -1;
  let segmentStart = 0;
  let segmentLength = 0;
  while (resampled.length < count) {
    const distance = startDistance + resampled.length * spacing;
    while (segmentStart + segmentLength <= distance) {
      segmentStart += segmentLength;
      index++;
      segmentLength = measureDistance(getWrapped(points, index), getWrapped(points, index + 1));
    }
    resampled.push(interpolateSpline(points, index, (distance - segmentStart) / segmentLength));
  }
  return resampled;
}

/** Gaussian filter over a periodic series; `sigma` is in elements. */
export function smoothPeriodic(values: readonly number[], sigma: number): number[] {
  const count = values.length;
  const radius = Math.min(Math.ceil(2.5 * sigma), count);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const padded = values.slice(count - radius).concat(values, values.slice(0, radius));
  return values.map((_, index) => {
    let sum = 0;
    for (let tap = 0; tap < weights.length; tap++) sum += padded[index + tap]! * weights[tap]!;
    return sum / totalWeight;
  });
}

/** Adds the smoothed residual back, because a single Gaussian pass shrinks tight corners. */
function smoothWithoutShrinking(values: readonly number[], sigma: number): number[] {
  const smoothed = smoothPeriodic(values, sigma);
  const residuals = values.map((value, index) => value - smoothed[index]!);
  return smoothPeriodic(residuals, sigma).map((residual, index) => smoothed[index]! + residual);
}

export function smoothClosedCurve(points: readonly Point[], sigma: number): Point[] {
  const smoothAxis = (axis: keyof Point): number[] =>
    smoothWithoutShrinking(
      points.map((point) => point[axis]),
      sigma,
    );
  const yValues = smoothAxis('y');
  return smoothAxis('x').map((x, index) => ({ x, y: yValues[index]! }));
}

/** Returns the runs of consecutive indices that satisfy `isInRun`; `end` may exceed `count`. */
export function findPeriodicRuns(
  count: number,
  isInRun: (index: number) => boolean,
): { start: number; end: number }[] {
  const runs: { start: number; end: number }[] = [];
  for (let start = 0; start < count; start++) {
    if (!isInRun(start) || isInRun(wrapValue(start - 1, count))) continue;
    let end = start + 1;
    while (isInRun(end % count)) end++;
    runs.push({ start, end });
  }
  return runs;
}

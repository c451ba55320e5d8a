import type { TimingLine } from '@/types/geo';

import type { Point } from '../geo/localFrame';
import { findCrossingFraction, toLocalLine, toTimingLine, type LocalLine } from '../geo/localLine';
import { interpolatePoint, measureLeft, moveLeft } from '../geo/vector';
import type { LoopFinder, Waypoint } from './LoopFinder';
import { reframePoint, type LoopPath } from './loopPath';
import { MAX_PIT_LANE_SPEED_KMH } from './pitLanes';

export interface LineFit {
  /** Where the path crosses the line. */
  center: Point;
  heading: Point;
  halfWidthM: number;
  pitLanes: readonly Waypoint[][];
}

/** Nearer to the path than this, a pit lane cannot be told from a wide line on the track. */
const MIN_PIT_LANE_OFFSET_M = 10;
const PIT_LANE_MARGIN_M = 3;

/** Returns how far to the left of the line's centre each slow pass of `points` crosses it. */
function listCrossingOffsetsM(
  line: LocalLine,
  points: readonly (Point & { speedKmh: number })[],
): number[] {
  return points.slice(1).flatMap((to, index) => {
    const fraction = findCrossingFraction(line, points[index]!, to);
    if (fraction === null || to.speedKmh > MAX_PIT_LANE_SPEED_KMH) return [];
    return measureLeft(line.center, line.direction, interpolatePoint(points[index]!, to, fraction));
  });
}

/**
 * Slides `line` along itself onto the path, and ends it short of the pit lane, where a crossing
 * would start a lap. Crossing times on the track stay the same.
 */
export function fitStartLine(
  finder: LoopFinder,
  path: LoopPath,
  line: TimingLine,
  { center, heading, halfWidthM, pitLanes }: LineFit,
): TimingLine {
  const { direction } = toLocalLine(path.frame, line, heading);
  const searchLine = { center, direction, halfWidthM: halfWidthM + PIT_LANE_MARGIN_M };
  const offsetsM = pitLanes.flatMap((waypoints) =>
    listCrossingOffsetsM(
      searchLine,
      waypoints.map((waypoint) => ({ ...waypoint, ...reframePoint(finder, waypoint, path.frame) })),
    ),
  );
  const measureSideM = (sign: 1 | -1): number =>
    offsetsM
      .filter((offsetM) => sign * offsetM >= MIN_PIT_LANE_OFFSET_M)
      .reduce((sideM, offsetM) => Math.min(sideM, sign * offsetM - PIT_LANE_MARGIN_M), halfWidthM);
  const leftM = measureSideM(1);
  const rightM = measureSideM(-1);
  return toTimingLine(path.frame, {
    center: moveLeft(center, direction, (leftM - rightM) / 2),
    direction,
    halfWidthM: (leftM + rightM) / 2,
  });
}

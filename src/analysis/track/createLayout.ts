import { least, mean } from 'd3-array';

import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint, TimingLine } from '@/types/geo';

import { resampleClosedCurve } from '../geo/closedCurve';
import { toGeoPoint, type Point } from '../geo/localFrame';
import { findCrossingFraction, reverseLine, toLocalLine } from '../geo/localLine';
import { computeDirection, interpolatePoint, measureDistance } from '../geo/vector';
import { detectCorners } from './detectCorners';
import type { LoopPath } from './loopPath';
import { createClosedPath } from './trackPath';

interface PathCrossing {
  distanceM: number;
  point: Point;
  heading: Point;
}

const LONG_TRACK_LENGTH_M = 3000;
const SHORT_TRACK_SECTOR_COUNT = 3;
const LONG_TRACK_SECTOR_COUNT = 5;
/** About a millimetre; it halves the size of a stored layout. */
const COORDINATE_SCALE = 1e8;

function roundPosition({ lat, lon }: GeoPoint): GeoPoint {
  return {
    lat: Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    lon: Math.round(lon * COORDINATE_SCALE) / COORDINATE_SCALE,
  };
}

export function listEqualBoundariesM(lengthM: number, sectorCount: number): number[] {
  return Array.from(
    { length: sectorCount - 1 },
    (_, index) => ((index + 1) * lengthM) / sectorCount,
  );
}

/** Returns the path's crossing of `line` that is nearest to the line's centre. */
export function findPathCrossing(path: LoopPath, line: TimingLine): PathCrossing | undefined {
  const localLine = toLocalLine(path.frame, line);
  const reversedLine = reverseLine(localLine);
  const crossings: PathCrossing[] = [];
  let distanceM = 0;
  path.vertices.forEach((from) => {
    const to = from.next;
    const segmentM = measureDistance(from, to);
    const fraction =
      findCrossingFraction(localLine, from, to) ?? findCrossingFraction(reversedLine, from, to);
    if (fraction !== null) {
      const point = interpolatePoint(from, to, fraction);
      crossings.push({
        distanceM: distanceM + fraction * segmentM,
        point,
        heading: computeDirection(from, to),
      });
    }
    distanceM += segmentM;
  });
  return least(crossings, ({ point }) => measureDistance(point, localLine.center));
}

/** Returns the layout that starts `startM` along `path`, where `startLine` crosses it. */
export function createLayout(path: LoopPath, startM: number, startLine: TimingLine): TrackLayout {
  const { frame, vertices, lengthM } = path;
  const points = resampleClosedCurve(vertices, vertices.length, startM);
  const center = { x: mean(points, ({ x }) => x)!, y: mean(points, ({ y }) => y)! };
  const sectorCount =
    lengthM > LONG_TRACK_LENGTH_M ? LONG_TRACK_SECTOR_COUNT : SHORT_TRACK_SECTOR_COUNT;
  return {
    referencePath: points.map((point) => roundPosition(toGeoPoint(frame, point))),
    lengthM,
    centroid: toGeoPoint(frame, center),
    startLine,
    sectorBoundariesM: listEqualBoundariesM(lengthM, sectorCount),
    corners: detectCorners(createClosedPath(points, lengthM), sectorCount),
  };
}

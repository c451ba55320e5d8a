import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { min, range } from 'd3-array';

import { createLocalFrame, toGeoPoint, toLocalPoint } from '@/analysis/geo/localFrame';
import type { GeoPoint } from '@/types/geo';

/** The server's limit. */
const MAX_POINT_COUNT = 64;
const MAX_GRID_COORDINATE = 255;

/** Returns `SessionSummary.trackOutline`: the shape of `outline` without its location or scale. */
export function encodeOutline(outline: GeoPoint[]): string {
  if (!outline[0]) return '';
  const frame = createLocalFrame(outline[0]);
  const points = limitPointCount(outline).map((position) => toLocalPoint(frame, position));
  const westM = min(points, ({ x }) => x)!;
  const southM = min(points, ({ y }) => y)!;
  const offsetsM = points.flatMap(({ x, y }) => [x - westM, y - southM]);
  const cellsPerMetre = MAX_GRID_COORDINATE / Math.max(1, ...offsetsM);
  return bytesToHex(Uint8Array.from(offsetsM, (offsetM) => Math.round(offsetM * cellsPerMetre)));
}

/** Returns the shape at an arbitrary location, with one metre per grid cell. */
export function decodeOutline(encodedOutline: string): GeoPoint[] {
  const frame = createLocalFrame({ lat: 0, lon: 0 });
  const bytes = hexToBytes(encodedOutline);
  return range(0, bytes.length, 2).map((index) =>
    toGeoPoint(frame, { x: bytes[index]!, y: bytes[index + 1]! }),
  );
}

function limitPointCount(points: GeoPoint[]): GeoPoint[] {
  if (points.length <= MAX_POINT_COUNT) return points;
  const stride = (points.length - 1) / (MAX_POINT_COUNT - 1);
  return range(MAX_POINT_COUNT).map((index) => points[Math.round(index * stride)]!);
}

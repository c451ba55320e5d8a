import { extent, range } from 'd3-array';
import simplify from 'simplify-js';

import { createLocalFrame, toGeoPoint, toLocalPoint } from '@/analysis/geo/localFrame';
import { cleanRecording } from '@/analysis/samples/cleanRecording';
import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { Recording } from '@/types/recording';

/** An outline stays within this fraction of its own size from the full path. */
const TOLERANCE_RATIO = 0.003;
const MAX_ROUTE_INPUT_POINTS = 2000;

export function createOutline(path: readonly GeoPoint[]): GeoPoint[] {
  const [origin] = path;
  if (!origin) return [];
  const frame = createLocalFrame(origin);
  const points = path.map((point) => toLocalPoint(frame, point));
  const sizeM = Math.max(...points.map(({ x, y }) => Math.hypot(x, y)));
  return simplify(points, sizeM * TOLERANCE_RATIO, true).map((point) => toGeoPoint(frame, point));
}

export function createRouteOutline(recording: Recording): GeoPoint[] {
  const { sampleCount, lat, lon } = cleanRecording(recording);
  const stride = Math.ceil(sampleCount / MAX_ROUTE_INPUT_POINTS);
  return createOutline(
    range(0, sampleCount, stride).map((index) => ({ lat: lat[index]!, lon: lon[index]! })),
  );
}

/** True when the route's bounding box is within one lap length of the track's centroid. */
export function isRouteNearTrack(routeOutline: readonly GeoPoint[], layout: TrackLayout): boolean {
  const frame = createLocalFrame(layout.centroid);
  const points = routeOutline.map((point) => toLocalPoint(frame, point));
  return (['x', 'y'] as const).every((axis) => {
    const [minimumM = Infinity, maximumM = -Infinity] = extent(points, (point) => point[axis]);
    return minimumM <= layout.lengthM && maximumM >= -layout.lengthM;
  });
}

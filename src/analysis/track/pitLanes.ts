import type { LoopFinder, Waypoint } from './LoopFinder';
import { reframePoint, type LoopPath } from './loopPath';
import { findNearestVertex } from './trackPath';

export const MAX_PIT_LANE_SPEED_KMH = 65;
/** Closer to the path than this, a waypoint is on the circuit. */
export const ON_CIRCUIT_RADIUS_M = 4;

const SEARCH_LENGTH_M = 800;

function isOnCircuit(finder: LoopFinder, path: LoopPath, waypoint: Waypoint): boolean {
  const point = reframePoint(finder, waypoint, path.frame);
  return findNearestVertex(path, point, ON_CIRCUIT_RADIUS_M, waypoint.heading) >= 0;
}

function selectNearbyWaypoints(
  waypoints: readonly Waypoint[],
  { odometerM }: Waypoint,
): Waypoint[] {
  return waypoints.filter((waypoint) => Math.abs(waypoint.odometerM - odometerM) < SEARCH_LENGTH_M);
}

/** Returns the waypoints just before the recording first joins `path`, at `loopStart` or earlier. */
export function listApproach(finder: LoopFinder, path: LoopPath, loopStart: Waypoint): Waypoint[] {
  const earlier = finder.waypoints.slice(0, loopStart.index);
  const join = earlier.find((waypoint) => isOnCircuit(finder, path, waypoint)) ?? loopStart;
  return selectNearbyWaypoints(earlier.slice(0, join.index), join);
}

/** Returns the waypoints just after the recording leaves a loop at `loopEnd`. */
export function listDeparture({ waypoints }: LoopFinder, loopEnd: Waypoint): Waypoint[] {
  return selectNearbyWaypoints(waypoints.slice(loopEnd.index), loopEnd);
}

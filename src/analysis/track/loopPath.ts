import { clampValue } from '@/utils/math';

import { measurePerimeter, resampleClosedCurve, smoothClosedCurve } from '../geo/closedCurve';
import {
  createLocalFrame,
  toGeoPoint,
  toLocalPoint,
  type LocalFrame,
  type Point,
} from '../geo/localFrame';
import { measureAhead, moveLeft } from '../geo/vector';
import { getGapDistanceM, hasStop, type Loop, type LoopFinder, type Waypoint } from './LoopFinder';
import { createClosedPath, type ClosedPath } from './trackPath';

/** The smoothed line of one circuit, starting anywhere. */
export interface LoopPath extends ClosedPath {
  frame: LocalFrame;
}

const TARGET_VERTEX_COUNT = 1000;
const MIN_VERTEX_SPACING_M = 2;
const MAX_VERTEX_SPACING_M = 5;
const MIN_SMOOTHING_SIGMA_VERTICES = 2;
/** Smoothing rises with the scatter of the fixes, which would otherwise turn into corners. */
const MIN_SMOOTHING_SIGMA_SAMPLES = 0.8;
const MAX_SMOOTHING_SIGMA_SAMPLES = 1.4;
const SMOOTHING_SIGMA_SAMPLES_PER_M = 0.35;
const SEAM_BLEND_LENGTH_M = 100;
const SEAM_SEARCH_LENGTH_M = 30;
const MIN_SEAM_STEP_M = 2;
const MAX_GAP_FRACTION = 0.15;
const MIN_SAMPLE_COUNT = 8;

/** A loop with a stop is a drag strip with its return road, a paddock or a road. */
export function isCircuit(loop: Loop): boolean {
  return !hasStop(loop) && hasEnoughSamples(loop);
}

export function hasEnoughSamples(loop: Loop): boolean {
  return (
    getGapDistanceM(loop) <= MAX_GAP_FRACTION * loop.lengthM &&
    loop.end.index - loop.start.index >= MIN_SAMPLE_COUNT
  );
}

/** Converts a point of the finder's frame, whose origin may be far from the track, to `frame`. */
export function reframePoint(finder: LoopFinder, point: Point, frame: LocalFrame): Point {
  return toLocalPoint(frame, toGeoPoint(finder.frame, point));
}

/** Returns the loop's samples, with its first ones moved sideways to meet its last. */
function closeSeam(finder: LoopFinder, { start, end, closureErrorM }: Loop): Point[] {
  const overlapsStart = (waypoint: Waypoint): boolean =>
    end.odometerM - waypoint.odometerM < SEAM_SEARCH_LENGTH_M &&
    measureAhead(start, start.heading, waypoint) > -MIN_SEAM_STEP_M;
  return finder.waypoints
    .slice(start.index, end.index)
    .filter((waypoint) => (waypoint.isSample || waypoint === start) && !overlapsStart(waypoint))
    .map((waypoint) => {
      const weight = Math.max(0, 1 - (waypoint.odometerM - start.odometerM) / SEAM_BLEND_LENGTH_M);
      return moveLeft(waypoint, start.heading, closureErrorM * weight);
    });
}

/** `scatterM` is the mean distance of the recording's fixes from the loop. */
export function buildLoopPath(finder: LoopFinder, loop: Loop, scatterM = 0): LoopPath {
  const frame = createLocalFrame(toGeoPoint(finder.frame, loop.start));
  const samples = closeSeam(finder, loop).map((point) => reframePoint(finder, point, frame));
  const spacingM = clampValue(
    loop.lengthM / TARGET_VERTEX_COUNT,
    MIN_VERTEX_SPACING_M,
    MAX_VERTEX_SPACING_M,
  );
  const count = Math.round(loop.lengthM / spacingM);
  const sampleSpacingVertices = count / samples.length;
  const sigmaSamples = clampValue(
    SMOOTHING_SIGMA_SAMPLES_PER_M * scatterM,
    MIN_SMOOTHING_SIGMA_SAMPLES,
    MAX_SMOOTHING_SIGMA_SAMPLES,
  );
  const sigma = Math.max(MIN_SMOOTHING_SIGMA_VERTICES, sigmaSamples * sampleSpacingVertices);
  const smoothed = smoothClosedCurve(resampleClosedCurve(samples, count), sigma);
  const points = resampleClosedCurve(smoothed, count);
  return { ...createClosedPath(points, measurePerimeter(points)), frame };
}

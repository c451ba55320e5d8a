import type { GpsOffset } from '@/types/analysis';
import { clampValue } from '@/utils/math';
import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

import { toLocalPoint, type LocalFrame, type Point } from '../geo/localFrame';
import { runInChunks } from '../runInChunks';
import { getDurationMs, type CleanRecording } from '../samples/cleanRecording';
import { STATIONARY_SPEED_KMH } from '../samples/motion';
import { PathCursor } from './PathCursor';
import type { ClosedPath } from './trackPath';

export const ZERO_GPS_OFFSET: GpsOffset = { eastM: 0, northM: 0 };
export const MAX_FIT_ERROR_M = 10;

const TARGET_POINT_COUNT = 600;
const MIN_POINT_INTERVAL_MS = 200;
const MAX_POINT_INTERVAL_MS = 1000;
const MAX_PROJECTION_COUNT = 4;
const CONVERGENCE_M = 0.3;
const REWEIGHTING_COUNT = 3;
const INITIAL_ERROR_SCALE_M = 1.5;
const MIN_ERROR_SCALE_M = 0.1;
const DEFAULT_PRIOR_WEIGHT = 0.01;

/** The path's left normal at a position, and the position's uncorrected distance along it. */
interface LateralError {
  normalX: number;
  normalY: number;
  errorM: number;
}

/** Returns positions of the moving vehicle, downsampled to between 1 and 5 Hz. */
export function* selectFitPoints(recording: CleanRecording, frame: LocalFrame): Steps<Point[]> {
  const { lat, lon, speedKmh, sampleCount, sampleIntervalMs } = recording;
  const intervalMs = clampValue(
    getDurationMs(recording) / TARGET_POINT_COUNT,
    MIN_POINT_INTERVAL_MS,
    MAX_POINT_INTERVAL_MS,
  );
  const stride = Math.max(1, Math.floor(intervalMs / (sampleIntervalMs || 1)));
  const points: Point[] = [];
  yield* runInChunks(Math.ceil(sampleCount / stride), (start, end) => {
    for (let index = start * stride; index < end * stride; index += stride) {
      if (speedKmh[index]! <= STATIONARY_SPEED_KMH) continue;
      points.push(toLocalPoint(frame, { lat: lat[index]!, lon: lon[index]! }));
    }
  });
  return points;
}

/** Returns the errors of the points that lie within `MAX_FIT_ERROR_M` of the path. */
export function* measureLateralErrors(
  path: ClosedPath,
  points: readonly Point[],
  offset: GpsOffset,
): Steps<LateralError[]> {
  const cursor = new PathCursor(path);
  const errors: LateralError[] = [];
  yield* runInChunks(points.length, (start, end) => {
    for (let index = start; index < end; index++) {
      const { x, y } = points[index]!;
      if (!cursor.moveTo(x - offset.eastM, y - offset.northM)) continue;
      if (Math.abs(cursor.lateralM) > MAX_FIT_ERROR_M) continue;
      const { normalX, normalY } = cursor.vertex;
      const errorM = cursor.lateralM + normalX * offset.eastM + normalY * offset.northM;
      errors.push({ normalX, normalY, errorM });
    }
  });
  return errors;
}

/**
 * One step of reweighted least squares. Residuals against `offset` that are large next to `scaleM`
 * weigh less (Cauchy), so that a different line in one corner does not move the result.
 */
function solveWeightedOffset(
  errors: readonly LateralError[],
  { eastM, northM }: GpsOffset,
  scaleM: number,
  priorWeight: number,
): { offset: GpsOffset; meanResidualM: number } {
  let sumXX = priorWeight;
  let sumYY = priorWeight;
  let sumXY = 0;
  let sumXError = 0;
  let sumYError = 0;
  let sumResidualM = 0;
  for (let index = 0; index < errors.length; index++) {
    const { normalX, normalY, errorM } = errors[index]!;
    const residualM = errorM - normalX * eastM - normalY * northM;
    const weight = 1 / (1 + (residualM * residualM) / (scaleM * scaleM));
    sumXX += weight * normalX * normalX;
    sumYY += weight * normalY * normalY;
    sumXY += weight * normalX * normalY;
    sumXError += weight * normalX * errorM;
    sumYError += weight * normalY * errorM;
    sumResidualM += residualM < 0 ? -residualM : residualM;
  }
  const determinant = sumXX * sumYY - sumXY * sumXY;
  const offset = {
    eastM: (sumYY * sumXError - sumXY * sumYError) / determinant,
    northM: (sumXX * sumYError - sumXY * sumXError) / determinant,
  };
  return { offset, meanResidualM: sumResidualM / (errors.length || 1) };
}

function solveRobustOffset(errors: readonly LateralError[], priorWeight: number): GpsOffset {
  let solution = solveWeightedOffset(errors, ZERO_GPS_OFFSET, Infinity, priorWeight);
  let scaleM = INITIAL_ERROR_SCALE_M;
  for (let iteration = 0; iteration < REWEIGHTING_COUNT; iteration++) {
    solution = solveWeightedOffset(errors, solution.offset, scaleM, priorWeight);
    scaleM = Math.max(MIN_ERROR_SCALE_M, solution.meanResidualM);
  }
  return solution.offset;
}

/**
 * Fits the translation that brings `points`, in driving order, closest to the path. `priorWeight`,
 * in points, pulls it to zero along a direction that the points do not determine.
 */
export function* fitGpsOffset(
  path: ClosedPath,
  points: readonly Point[],
  { initialOffset = ZERO_GPS_OFFSET, priorWeight = DEFAULT_PRIOR_WEIGHT } = {},
): Steps<GpsOffset> {
  let offset = initialOffset;
  for (let pass = 0; pass < MAX_PROJECTION_COUNT; pass++) {
    const errors = yield* scaleProgress(
      measureLateralErrors(path, points, offset),
      pass / MAX_PROJECTION_COUNT,
      (pass + 1) / MAX_PROJECTION_COUNT,
    );
    const previous = offset;
    offset = solveRobustOffset(errors, priorWeight);
    const changeM = Math.hypot(offset.eastM - previous.eastM, offset.northM - previous.northM);
    if (changeM < CONVERGENCE_M) break;
  }
  return offset;
}

export function* fitRecordingOffset(
  path: ClosedPath & { frame: LocalFrame },
  recording: CleanRecording,
): Steps<GpsOffset> {
  const points = yield* scaleProgress(selectFitPoints(recording, path.frame), 0, 0.2);
  return yield* scaleProgress(fitGpsOffset(path, points), 0.2, 1);
}

import { isLowSampleRate, measureSampleIntervalMs } from '@/analysis/samples/sampleRate';
import { KMH_PER_METRE_PER_SECOND, STANDARD_GRAVITY } from '@/constants/units';
import type { Recording } from '@/types/recording';
import { wrapLongitude } from '@/utils/math';
import type { Steps } from '@/utils/steps';

/** Differences span at least this long before and after a sample, which smooths position noise. */
const MIN_HALF_WINDOW_MS = 300;
const MIN_HALF_WINDOW_INTERVALS = 1.5;
/** A longer window spans a gap in the recording. */
const MAX_WINDOW_MS = 6000;
/** Below this speed, the direction of travel is mostly position noise. */
const MIN_TURNING_SPEED_KMH = 10;
/** No vehicle of the app exceeds this; a larger value comes from a bad position. */
const MAX_DERIVED_G = 4;
/** The largest squared error of a usable column, as a share of the squared GPS-derived values. */
const MAX_RELATIVE_ERROR = 0.5;
const MAX_COMPARED_SAMPLE_COUNT = 5000;
const SAMPLES_PER_STEP = 4096;

/** Returns the clockwise change of direction, in radians, between two sample indices around `index`. */
type TurnMeasure = (before: number, index: number, after: number) => number;

/** Fills `gLong` and `gLat` of `recording` from GPS. `headingsDeg` is empty without that column. */
export function* deriveGForces(recording: Recording, headingsDeg: number[]): Steps<void> {
  const { sampleCount, t, speedKmh, gLong, gLat } = recording;
  const intervalMs = measureSampleIntervalMs(recording);
  const halfWindowMs = Math.max(MIN_HALF_WINDOW_MS, MIN_HALF_WINDOW_INTERVALS * intervalMs);
  // A phone's positions scatter by metres, which reads as several g; its Doppler heading does not.
  const measureTurn =
    isLowSampleRate(intervalMs) && headingsDeg.some((heading) => heading > 0)
      ? createHeadingTurnMeasure(headingsDeg)
      : createPositionTurnMeasure(recording);

  let before = 0;
  let after = 0;
  for (let index = 1; index < sampleCount - 1; index++) {
    if (index % SAMPLES_PER_STEP === 0) yield index / sampleCount;
    const timeMs = t[index]!;
    while (before < index - 1 && Math.abs(timeMs - t[before + 1]!) >= halfWindowMs) before++;
    if (after <= index) after = index + 1;
    while (after < sampleCount - 1 && Math.abs(t[after]! - timeMs) < halfWindowMs) after++;

    const windowMs = t[after]! - t[before]!;
    const isCentred = timeMs - t[before]! >= halfWindowMs && t[after]! - timeMs >= halfWindowMs;
    if (!isCentred || windowMs > MAX_WINDOW_MS) continue;
    const gPerKmh = 1000 / windowMs / KMH_PER_METRE_PER_SECOND / STANDARD_GRAVITY;
    gLong[index] = discardOutlier((speedKmh[after]! - speedKmh[before]!) * gPerKmh);
    if (speedKmh[index]! < MIN_TURNING_SPEED_KMH) continue;
    gLat[index] = discardOutlier(measureTurn(before, index, after) * speedKmh[index]! * gPerKmh);
  }
}

function createPositionTurnMeasure({ lat, lon }: Recording): TurnMeasure {
  const lonScale = Math.cos((lat[0]! * Math.PI) / 180);
  return (before, index, after) => {
    const entryX = wrapLongitude(lon[index]! - lon[before]!) * lonScale;
    const entryY = lat[index]! - lat[before]!;
    const exitX = wrapLongitude(lon[after]! - lon[index]!) * lonScale;
    const exitY = lat[after]! - lat[index]!;
    // The directions of the two chords are half of the window apart.
    return 2 * Math.atan2(entryY * exitX - entryX * exitY, entryX * exitX + entryY * exitY);
  };
}

function createHeadingTurnMeasure(headingsDeg: number[]): TurnMeasure {
  const getTurnDeg = (start: number, end: number): number =>
    ((headingsDeg[end]! - headingsDeg[start]! + 540) % 360) - 180;
  // In two halves, because a hairpin can turn by over 180° within one window.
  return (before, index, after) =>
    ((getTurnDeg(before, index) + getTurnDeg(index, after)) * Math.PI) / 180;
}

function discardOutlier(valueG: number): number {
  return valueG > MAX_DERIVED_G || valueG < -MAX_DERIVED_G ? 0 : valueG;
}

/**
 * Returns the column, with its sign corrected, that agrees best with `derivedG`. Returns null when
 * none does: the device was tilted, or the columns hold only zeros.
 */
export function selectAccelerationColumn(
  columns: number[][],
  derivedG: Float32Array,
): Float32Array | null {
  let bestColumn: number[] | null = null;
  let minRelativeError = MAX_RELATIVE_ERROR;
  for (const column of columns) {
    const { relativeError } = compareWithReference(column, derivedG);
    if (relativeError < minRelativeError) {
      bestColumn = column;
      minRelativeError = relativeError;
    }
  }
  return bestColumn && alignSign(bestColumn, derivedG);
}

/** Returns `values`, negated if they run opposite to `reference`. */
export function alignSign(values: number[], reference: Float32Array): Float32Array {
  const result = new Float32Array(values);
  if (compareWithReference(values, reference).isOpposite) {
    for (let index = 0; index < result.length; index++) result[index] = -result[index]!;
  }
  return result;
}

function compareWithReference(
  values: number[],
  reference: Float32Array,
): { isOpposite: boolean; relativeError: number } {
  const stride = Math.ceil(values.length / MAX_COMPARED_SAMPLE_COUNT);
  let productSum = 0;
  let valueSquareSum = 0;
  let referenceSquareSum = 0;
  for (let index = 0; index < values.length; index += stride) {
    const value = values[index]!;
    const referenceValue = reference[index]!;
    productSum += value * referenceValue;
    valueSquareSum += value * value;
    referenceSquareSum += referenceValue * referenceValue;
  }
  const squaredError = valueSquareSum - 2 * Math.abs(productSum) + referenceSquareSum;
  return { isOpposite: productSum < 0, relativeError: squaredError / referenceSquareSum };
}

import { computeMedian } from '@/analysis/computeMedian';
import { computeDistanceM } from '@/analysis/geo/localFrame';
import { KMH_PER_METRE_PER_SECOND, KMH_PER_MPH } from '@/constants/units';

import { ImportError } from './importError';
import type { RawSamples } from './RowReader';

const KMH_PER_KNOT = 1.852;
const KMH_FACTOR_BY_UNIT = new Map([
  ['kmh', 1],
  ['kph', 1],
  ['mph', KMH_PER_MPH],
  ['ms', KMH_PER_METRE_PER_SECOND],
  ['mps', KMH_PER_METRE_PER_SECOND],
  ['knots', KMH_PER_KNOT],
  ['kts', KMH_PER_KNOT],
]);
/** Long enough to outweigh position noise, and short enough that a corner is nearly straight. */
const WINDOW_MS = 400;
const MAX_WINDOW_COUNT = 500;
/** In the file's unit. */
const MIN_WINDOW_SPEED = 5;
const MIN_WINDOW_COUNT_FOR_MISMATCH = 30;
const MAX_MISMATCH_RATIO = 5;

/** Returns the factor from the file's speeds to km/h. Without a known `unit`, positions decide. */
export function findSpeedFactor(samples: RawSamples, unit: string): number {
  const ratios = measureSpeedRatios(samples);
  const measuredFactor = ratios.length > 0 ? computeMedian(ratios) : 1;
  const getMismatch = (factor: number): number =>
    Math.max(factor / measuredFactor, measuredFactor / factor);

  const factor =
    KMH_FACTOR_BY_UNIT.get(unit) ??
    [...KMH_FACTOR_BY_UNIT.values()].reduce((best, candidate) =>
      getMismatch(candidate) < getMismatch(best) ? candidate : best,
    );
  if (ratios.length >= MIN_WINDOW_COUNT_FOR_MISMATCH && getMismatch(factor) > MAX_MISMATCH_RATIO) {
    throw new ImportError({ code: 'speedMismatch' });
  }
  return factor;
}

/** Returns km/h from positions divided by the file's speed, for windows across the recording. */
function measureSpeedRatios({ elapsedMs, lat, lon, speed }: RawSamples): number[] {
  const ratios: number[] = [];
  const lastIndex = elapsedMs.length - 1;
  const stride = Math.ceil(elapsedMs.length / MAX_WINDOW_COUNT);
  for (let start = 0; start < lastIndex; start += stride) {
    let end = start + 1;
    while (end < lastIndex && Math.abs(elapsedMs[end]! - elapsedMs[start]!) < WINDOW_MS) end++;
    const durationS = (elapsedMs[end]! - elapsedMs[start]!) / 1000;
    const meanSpeed = (speed[start]! + speed[end]!) / 2;
    if (durationS <= 0 || meanSpeed < MIN_WINDOW_SPEED) continue;
    const distanceM = computeDistanceM(
      { lat: lat[start]!, lon: lon[start]! },
      { lat: lat[end]!, lon: lon[end]! },
    );
    ratios.push(((distanceM / durationS) * KMH_PER_METRE_PER_SECOND) / meanSpeed);
  }
  return ratios;
}

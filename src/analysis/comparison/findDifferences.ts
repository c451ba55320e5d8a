import type { RangeMeasurement } from '@/types/analysis';
import type { LapPair } from '@/types/comparison';

/** In the order driven. */
const DIFFERENCE_KINDS = [
  'entrySpeed',
  'brakePoint',
  'pathLength',
  'minSpeed',
  'exitSpeed',
] as const;
const MAX_DIFFERENCE_COUNT = 2;
/** Just over 1 mph, so that a difference never shows as zero in either unit. */
const MIN_SPEED_DIFFERENCE_KMH = 1.7;
/** A difference that accounts for the delta outranks a somewhat larger one that opposes it. */
const EXPLANATION_WEIGHT = 3;

export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

export interface DrivingDifference {
  kind: DifferenceKind;
  /** In km/h for a speed, otherwise in metres. */
  values: LapPair<number>;
  /** True when B's value is the one that saves time: a later brake point, say. */
  isGain: boolean;
}

interface DifferenceRule {
  field: keyof RangeMeasurement;
  /** Smaller differences are within the noise of GPS. */
  minimum: number;
  /** The difference that costs about as much time as that of any other kind. */
  getUnit(valueA: number): number;
  gainSign: 1 | -1;
}

function createSpeedRule(field: keyof RangeMeasurement, fraction: number): DifferenceRule {
  return {
    field,
    minimum: MIN_SPEED_DIFFERENCE_KMH,
    getUnit: (speedKmh) => Math.max(speedKmh * fraction, 1),
    gainSign: 1,
  };
}

const RULES: Record<DifferenceKind, DifferenceRule> = {
  entrySpeed: createSpeedRule('entryKmh', 0.05),
  brakePoint: { field: 'brakePointM', minimum: 3, getUnit: () => 6, gainSign: 1 },
  pathLength: { field: 'pathLengthM', minimum: 1.5, getUnit: () => 3, gainSign: -1 },
  minSpeed: createSpeedRule('minKmh', 0.04),
  exitSpeed: createSpeedRule('exitKmh', 0.03),
};

/** Returns the two differences that best account for a corner's delta, in the order driven. */
export function findDifferences({ a, b }: LapPair<RangeMeasurement>): DrivingDifference[] {
  const isLapBFaster = b.timeMs < a.timeMs;
  const candidates = DIFFERENCE_KINDS.flatMap((kind) => {
    const { field, minimum, getUnit, gainSign } = RULES[kind];
    const valueA = a[field];
    const valueB = b[field];
    if (valueA === null || valueB === null || Math.abs(valueB - valueA) < minimum) return [];
    const isGain = (valueB - valueA) * gainSign > 0;
    const weight = isGain === isLapBFaster ? EXPLANATION_WEIGHT : 1;
    const score = (weight * Math.abs(valueB - valueA)) / getUnit(valueA);
    return [{ score, difference: { kind, values: { a: valueA, b: valueB }, isGain } }];
  });
  const highest = [...candidates]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_DIFFERENCE_COUNT);
  return candidates.filter((item) => highest.includes(item)).map((item) => item.difference);
}

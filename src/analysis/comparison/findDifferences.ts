import { greatest } from 'd3-array';

import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { RangeMeasurement } from '@/types/analysis';
import type { LapPair } from '@/types/comparison';
import { createLapPair } from '@/utils/lapPair';

/** In the order driven. */
const DIFFERENCE_KINDS = [
  'entrySpeed',
  'brakePoint',
  'pathLength',
  'averageSpeed',
  'minSpeed',
  'exitSpeed',
] as const;
/** Just over 1 mph, so that a difference never shows as zero in either unit. */
const MIN_SPEED_DIFFERENCE_KMH = 1.7;
/** A smaller delta needs no cause. */
const MIN_EXPLAINED_DELTA_MS = 30;
/** The smallest length that does not round to 0 m. */
const MIN_SHOWN_LENGTH_M = 0.5;
/** A difference that accounts for the delta outranks a somewhat larger one that opposes it. */
const CAUSE_WEIGHT = 3;

type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

export interface DrivingDifference {
  kind: DifferenceKind;
  /** In km/h for a speed, otherwise in metres. */
  values: LapPair<number>;
  /** True when B's value is the one that saves time: a later brake point, say. */
  isGain: boolean;
}

interface DifferenceRule {
  kind: DifferenceKind;
  field: keyof RangeMeasurement;
  /** Smaller differences are within the noise of GPS. */
  minimum: number;
  /** The difference that costs about as much time as that of any other rule. */
  getUnit(valueA: number): number;
}

function createSpeedRule(
  kind: DifferenceKind,
  field: keyof RangeMeasurement,
  fraction: number,
): DifferenceRule {
  const getUnit = (speedKmh: number): number => Math.max(speedKmh * fraction, 1);
  return { kind, field, minimum: MIN_SPEED_DIFFERENCE_KMH, getUnit };
}

const RULES: DifferenceRule[] = [
  createSpeedRule('entrySpeed', 'entryKmh', 0.05),
  { kind: 'brakePoint', field: 'brakePointM', minimum: 3, getUnit: () => 6 },
  { kind: 'pathLength', field: 'pathLengthM', minimum: 1.5, getUnit: () => 3 },
  createSpeedRule('minSpeed', 'minKmh', 0.04),
  createSpeedRule('exitSpeed', 'exitKmh', 0.03),
];

/** False for a corner taken flat out, whose lowest speed is merely its entry or its exit. */
export function hasSpeedMinimum({ a, b }: LapPair<RangeMeasurement>): boolean {
  return [a, b].every(({ entryKmh, minKmh, exitKmh, brakePointM }) => {
    const slowsDown = brakePointM !== null || entryKmh - minKmh >= MIN_SPEED_DIFFERENCE_KMH;
    return slowsDown && exitKmh - minKmh >= MIN_SPEED_DIFFERENCE_KMH;
  });
}

function createDifference(kind: DifferenceKind, values: LapPair<number>): DrivingDifference {
  return {
    kind,
    values,
    isGain: kind === 'pathLength' ? values.b < values.a : values.b > values.a,
  };
}

/** Time is length over speed, so one of the two accounts for any delta. */
function findOverallCause(measurements: LapPair<RangeMeasurement>): DrivingDifference | undefined {
  const { a, b } = measurements;
  const deltaMs = b.timeMs - a.timeMs;
  if (Math.abs(deltaMs) < MIN_EXPLAINED_DELTA_MS) return undefined;
  const addedLengthM = b.pathLengthM - a.pathLengthM;
  const lengthShare = addedLengthM / a.pathLengthM / (deltaMs / a.timeMs);
  if (lengthShare > 0.5) {
    if (Math.abs(addedLengthM) < MIN_SHOWN_LENGTH_M) return undefined;
    return createDifference('pathLength', { a: a.pathLengthM, b: b.pathLengthM });
  }
  const averagesKmh = createLapPair((side) => {
    const { pathLengthM, timeMs } = measurements[side];
    return (pathLengthM / (timeMs / 1000)) * KMH_PER_METRE_PER_SECOND;
  });
  return createDifference('averageSpeed', averagesKmh);
}

/** Returns the main cause of a corner's delta and the largest other difference, in driving order. */
export function findDifferences(measurements: LapPair<RangeMeasurement>): DrivingDifference[] {
  const isLapBFaster = measurements.b.timeMs < measurements.a.timeMs;
  const candidates = RULES.flatMap(({ kind, field, minimum, getUnit }) => {
    const { a, b } = createLapPair((side) => measurements[side][field]);
    if (a === null || b === null || Math.abs(b - a) < minimum) return [];
    if (kind === 'minSpeed' && !hasSpeedMinimum(measurements)) return [];
    const difference = createDifference(kind, { a, b });
    const isCause = difference.isGain === isLapBFaster;
    return {
      difference,
      isCause,
      score: ((isCause ? CAUSE_WEIGHT : 1) * Math.abs(b - a)) / getUnit(a),
    };
  });

  function findLargest(items: typeof candidates): DrivingDifference | undefined {
    return greatest(items, (item) => item.score)?.difference;
  }

  const cause =
    findLargest(candidates.filter((item) => item.isCause)) ?? findOverallCause(measurements);
  // An opposing difference alone would contradict the sign of the delta.
  if (!cause) return [];
  const other = findLargest(candidates.filter((item) => item.difference !== cause));
  return DIFFERENCE_KINDS.flatMap(
    (kind) => [cause, other].find((item) => item?.kind === kind) ?? [],
  );
}

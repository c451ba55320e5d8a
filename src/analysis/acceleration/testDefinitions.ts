import { KMH_PER_MPH, METRES_PER_FOOT, METRES_PER_MILE } from '@/constants/units';
import type { AccelerationTest, RunTarget } from '@/types/acceleration';

/** A test is defined in its own unit, whatever the user's unit system. */
export type TestUnit = 'kmh' | 'mph' | 'feet';

export interface TestDefinition {
  /** 0 for a standing start. */
  startKmh: number;
  finish: RunTarget;
  splitUnit: TestUnit;
  /** In `splitUnit`. */
  splitValues: number[];
}

export function createRunTarget(value: number, unit: TestUnit): RunTarget {
  if (unit === 'feet') return { channel: 'distanceM', value: value * METRES_PER_FOOT };
  return { channel: 'speedKmh', value: unit === 'mph' ? value * KMH_PER_MPH : value };
}

function defineTest(
  startKmh: number,
  finishValue: number,
  splitUnit: TestUnit,
  splitValues: number[],
): TestDefinition {
  return { startKmh, finish: createRunTarget(finishValue, splitUnit), splitUnit, splitValues };
}

const FEET_PER_MILE = METRES_PER_MILE / METRES_PER_FOOT;

export const TEST_DEFINITIONS: Record<AccelerationTest, TestDefinition> = {
  '0-50': defineTest(0, 50, 'kmh', [10, 20, 30, 40]),
  '0-100': defineTest(0, 100, 'kmh', [20, 40, 60, 80]),
  '100-200': defineTest(100, 200, 'kmh', [120, 140, 160, 180]),
  '0-60mph': defineTest(0, 60, 'mph', [20, 30, 40, 50]),
  'eighth-mile': defineTest(0, FEET_PER_MILE / 8, 'feet', [60, 330]),
  'quarter-mile': defineTest(0, FEET_PER_MILE / 4, 'feet', [60, 330, 660, 1000]),
};

import type { AccelerationTest } from '@/types/acceleration';
import type { UnitSystem } from '@/types/settings';

export const DEFAULT_ACCELERATION_TESTS: Record<UnitSystem, AccelerationTest> = {
  metric: '0-100',
  imperial: '0-60mph',
};

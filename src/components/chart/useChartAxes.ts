import { useMemo } from 'react';

import { useFormatters } from '@/hooks/useFormatters';

import type { ChartAxis } from './chartTypes';

const CLOCK_TICK_STEPS_S = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400];

/** For values in metres. */
export function useDistanceAxis(): ChartAxis {
  const { convertDistance, distanceUnit } = useFormatters();
  return useMemo(
    () => ({ factor: convertDistance(1), unit: distanceUnit }),
    [convertDistance, distanceUnit],
  );
}

/** For values in milliseconds, shown as minutes and seconds. */
export function useTimeAxis(): ChartAxis {
  const { formatClockTime } = useFormatters();
  return useMemo(
    () => ({
      factor: 1 / 1000,
      tickSteps: CLOCK_TICK_STEPS_S,
      formatTick: (timeMs) => formatClockTime(timeMs, 0),
    }),
    [formatClockTime],
  );
}

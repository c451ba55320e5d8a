import { KMH_PER_MPH } from '@/constants/units';

import { createAxisTicks } from './axisTicks';
import type { ChartAxis } from './chartTypes';

function listTickTexts(axis: ChartAxis, start: number, end: number, count: number): string[] {
  return createAxisTicks(axis, { start, end }, count, (value, digitCount) =>
    value.toFixed(digitCount),
  ).map((tick) => tick.text);
}

it('makes ticks round in the shown unit', () => {
  expect(listTickTexts({ factor: 1 / KMH_PER_MPH }, 60, 250, 3)).toEqual(['50', '100', '150']);
});

it('shows as many decimals as the step needs', () => {
  expect(listTickTexts({ factor: 1 / 1000 }, 150, 420, 3)).toEqual(['0.2', '0.3', '0.4']);
});

it('gives at least two ticks', () => {
  expect(listTickTexts({}, 110, 290, 1).length).toBeGreaterThanOrEqual(2);
});

it('uses the given steps for a unit that is not decimal', () => {
  expect(listTickTexts({ tickSteps: [10, 30, 60] }, 0, 125, 4)).toEqual([
    '0',
    '30',
    '60',
    '90',
    '120',
  ]);
});

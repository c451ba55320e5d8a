import { createI18n } from './createI18n';
import { createFormatters } from './formatters';

const { t } = createI18n('en');
const metric = createFormatters('en-GB', 'metric', t);
const imperial = createFormatters('en-US', 'imperial', t);

afterEach(() => jest.useRealTimers());

it.each([
  [35_608.74, '35.609'],
  [59_999.6, '1:00.000'],
  [65_004, '1:05.004'],
  [121_920, '2:01.920'],
])('formats a lap of %d ms as %s', (timeMs, expectedText) => {
  expect(metric.formatLapTime(timeMs)).toBe(expectedText);
});

it('carries a rounded running time into the minutes', () => {
  expect(metric.formatClockTime(119_960)).toBe('2:00.0');
});

it.each([
  [300, '+0.300'],
  [-500, '−0.500'],
  [-0.4, '0.000'],
])('formats a delta of %d ms as %s', (deltaMs, expectedText) => {
  expect(metric.formatDelta(deltaMs)).toBe(expectedText);
});

it('uses the decimal separator of the locale', () => {
  expect(createFormatters('de-DE', 'metric', t).formatLapTime(121_920)).toBe('2:01,920');
});

it.each([
  [59.4, '59\u00a0s'],
  [59.6, '1\u00a0min'],
  [3900, '1\u00a0h 5\u00a0min'],
])('formats a duration of %d s as %s', (durationS, expectedText) => {
  expect(metric.formatDuration(durationS)).toBe(expectedText);
});

it.each([
  ['formatSpeed', 160.9344, '100\u00a0mph'],
  ['formatDistance', 30.48, '100\u00a0ft'],
  ['formatTrackLength', 3218.688, '2.00\u00a0mi'],
  ['formatWeight', 45.36, '100\u00a0lb'],
] as const)('%s converts %d to imperial units', (formatterName, value, expectedText) => {
  expect(imperial[formatterName](value)).toBe(expectedText);
});

it.each([
  [new Date(2026, 5, 15, 0, 0), /^Today$/],
  [new Date(2026, 5, 14, 23, 55), /^Yesterday$/],
  [new Date(2026, 5, 13, 23, 55), /^Sat,? 13 June$/],
  [new Date(2025, 5, 14), /^Sat,? 14 June 2025$/],
])('names the day of %s by the local calendar', (date, expectedPattern) => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 0, 10) });

  expect(metric.formatDay(date.getTime())).toMatch(expectedPattern);
});

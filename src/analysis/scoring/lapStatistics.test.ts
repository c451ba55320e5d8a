import type { ScoredLap } from '@/types/analysis';

import {
  classifySectorDelta,
  computeConsistencyMs,
  computeIdealLapMs,
  findBestLap,
} from './lapStatistics';

type TimedLap = Pick<ScoredLap, 'timeMs' | 'sectorTimesMs' | 'invalidReason'>;

function createLap(
  sectorTimesMs: number[],
  invalidReason: TimedLap['invalidReason'] = null,
): TimedLap {
  return {
    timeMs: sectorTimesMs.reduce((sum, timeMs) => sum + timeMs),
    sectorTimesMs,
    invalidReason,
  };
}

const laps = [
  createLap([20_000, 20_000, 20_000]),
  createLap([19_700, 20_500, 20_100]),
  createLap([20_000, 15_000, 20_000], 'offTrack'),
];

describe('lap statistics', () => {
  it.each([
    [-1, 'green'],
    [0, 'green'],
    [1, 'amber'],
    [200, 'amber'],
    [201, 'red'],
  ])('rate a sector delta of %i ms %s', (deltaMs, rating) => {
    expect(classifySectorDelta(deltaMs)).toBe(rating);
  });

  it('take the best lap from valid laps', () => {
    expect(findBestLap(laps)?.timeMs).toBe(60_000);
  });

  it('sum the best sectors of valid laps into the ideal lap', () => {
    expect(computeIdealLapMs(laps)).toBe(59_700);
  });

  it('have no best or ideal lap without a valid lap', () => {
    expect([findBestLap(laps.slice(2)), computeIdealLapMs(laps.slice(2))]).toEqual([null, null]);
  });

  it('leave a cool-down lap out of the consistency', () => {
    const session = [60_000, 61_000, 62_000, 80_000].map((timeMs) => createLap([timeMs]));

    expect(computeConsistencyMs(session)).toBe(1000);
  });

  it('have no consistency with one lap', () => {
    expect(computeConsistencyMs(laps.slice(0, 1))).toBeNull();
  });
});

import { listChartSections } from './chartSections';

const LAPS = [
  { number: 1, startTimeMs: 9000, timeMs: 60_000, sectorTimesMs: [25_000, 35_000] },
  { number: 2, startTimeMs: 69_000, timeMs: 61_000, sectorTimesMs: [26_000, 35_000] },
];

describe('listChartSections', () => {
  it('gives the sectors of a lap on the clock of that lap', () => {
    expect(listChartSections(LAPS[1]!, LAPS)).toEqual([
      { number: 1, startMs: 0, endMs: 26_000 },
      { number: 2, startMs: 26_000, endMs: 61_000 },
    ]);
  });

  it('gives the laps of a whole session on the clock of the session', () => {
    expect(listChartSections(null, LAPS)).toEqual([
      { number: 1, startMs: 9000, endMs: 69_000 },
      { number: 2, startMs: 69_000, endMs: 130_000 },
    ]);
  });
});

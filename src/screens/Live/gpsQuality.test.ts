import { createRunSamples } from '@dev/testing/storedSessions';

import { classifyGpsQuality } from './gpsQuality';

const SAMPLE = createRunSamples(0, 50)[0]!;

describe('classifyGpsQuality', () => {
  it.each([
    [{ hdop: 2 }, '3d', 'good'],
    [{ hdop: 2.1 }, '3d', 'weak'],
    [{ hdop: 1 }, '2d', 'weak'],
    [{ hdop: 1 }, 'none', 'none'],
    [{ lat: 0, lon: 0 }, '3d', 'none'],
  ] as const)('rates %j with fix %s as %s', (overrides, gpsFix, expected) => {
    expect(classifyGpsQuality({ ...SAMPLE, ...overrides }, gpsFix)).toBe(expected);
  });
});

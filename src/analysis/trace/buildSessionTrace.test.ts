import { simulateRecording } from '@dev/simulator/simulateRecording';
import { editSamples } from '@dev/testing/sampleEdits';

import { ZERO_GPS_OFFSET } from '../track/gpsOffset';
import { buildSessionTrace } from './buildSessionTrace';

describe('a session trace', () => {
  it('leaves a (0, 0) position out of the map bounds', () => {
    const recording = simulateRecording({ laps: [] });
    const withoutFix = editSamples(recording, (sample, index) =>
      index === 900 ? { ...sample, lat: 0, lon: 0 } : sample,
    );

    expect(Math.min(...buildSessionTrace(withoutFix, ZERO_GPS_OFFSET).lat)).toBe(
      Math.min(...recording.lat),
    );
  });

  it('marks gaps on a clock that starts at the first sample', () => {
    const gaps = [{ startMs: 30_000, durationMs: 4000 }];
    const interrupted = simulateRecording({ laps: [], gaps, firstSampleTimeMs: 500_000 });

    expect(buildSessionTrace(interrupted, ZERO_GPS_OFFSET).unusableRanges).toMatchObject([
      { reason: 'gpsGap', startMs: 30_000, endMs: 34_000 },
    ]);
  });
});

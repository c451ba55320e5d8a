import type { Sample } from '@/types/recording';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { simulateSession } from '@dev/simulator/simulateRecording';
import { analyzeSamples, analyzeScript, createKnownTrack } from '@dev/testing/analysisFixtures';
import { editSamples } from '@dev/testing/sampleEdits';

import { getElapsedMsAtDistance } from './interpolateTrace';
import { measureRange } from './measureRange';

const track = createKnownTrack(BASE_CIRCUIT);
const { recording, crossingTimesMs } = simulateSession({ laps: [{}] });
const trace = analyzeSamples(recording, track).getTrace(1);
const CORNER_INDEX = 1;
const corner = track.layout.corners[CORNER_INDEX]!;
const { brakeIndex, apexIndex } = BASE_CIRCUIT.corners[CORNER_INDEX]!;

function getScriptSpeedKmh(distanceM: number): number {
  return BASE_CIRCUIT.speedsMps[distanceM]! * 3.6;
}

describe('measureRange', () => {
  it('gives the entry, minimum and exit speeds of the script', () => {
    expect(measureRange(trace, { startM: 150, endM: 280 })).toMatchObject({
      entryKmh: expect.closeTo(getScriptSpeedKmh(150), 0),
      minKmh: expect.closeTo(getScriptSpeedKmh(apexIndex), 0),
      exitKmh: expect.closeTo(getScriptSpeedKmh(280), 0),
      pathLengthM: expect.closeTo(130, 0),
    });
  });

  it.each([0, 0.3])(
    'finds the brake point within 3 m under %d km/h of speed noise',
    (speedNoiseKmh) => {
      const noisy = analyzeScript({ laps: [{}], speedNoiseKmh, accelerationNoiseG: 0.5 }, track);

      expect(
        Math.abs(measureRange(noisy.getTrace(1), corner)!.brakePointM! - brakeIndex),
      ).toBeLessThan(3);
    },
  );

  it('has no brake point on a straight', () => {
    expect(measureRange(trace, { startM: 940, endM: 1000 })!.brakePointM).toBeNull();
  });

  it('ignores a 0.2 s touch of the brake 100 m before the brake point', () => {
    const touchMs = crossingTimesMs[0]! + getElapsedMsAtDistance(trace, brakeIndex - 100);
    const computeLossKmh = ({ t }: Sample): number =>
      6 * Math.max(0, Math.min((t - touchMs) / 200, (touchMs + 1700 - t) / 1500));
    const touched = editSamples(recording, (sample) => ({
      ...sample,
      speedKmh: sample.speedKmh - computeLossKmh(sample),
    }));
    const range = { startM: brakeIndex - 110, endM: corner.endM };

    const { brakePointM } = measureRange(analyzeSamples(touched, track).getTrace(1), range)!;

    expect(brakePointM).toBeCloseTo(measureRange(trace, range)!.brakePointM!, 1);
  });

  it('has no lean or G without those channels', () => {
    const channels = { hasLean: false, hasGForces: false, hasHdop: false };

    expect(measureRange({ ...trace, channels }, corner)).toMatchObject({
      maxLeanDeg: null,
      peakG: null,
    });
  });
});

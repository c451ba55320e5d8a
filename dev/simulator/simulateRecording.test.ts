import { listSamples } from '@/utils/recording';

import { BASE_CIRCUIT } from './circuits';
import { SLOW_SECTOR_SCRIPT, THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from './scripts';
import { simulateRecording, simulateSession } from './simulateRecording';

/** The base circuit's start straight runs east, so a line across it is a longitude. */
function measureLapTimes(lineLon: number): number[] {
  const samples = listSamples(simulateRecording(THREE_LAP_SCRIPT));
  const crossingTimesMs = samples.slice(1).flatMap((sample, index) => {
    const previous = samples[index]!;
    const isOnStraight = Math.abs(sample.lat - BASE_CIRCUIT.origin.lat) < 0.0004;
    if (!isOnStraight || previous.lon >= lineLon || sample.lon < lineLon) return [];
    const fraction = (lineLon - previous.lon) / (sample.lon - previous.lon);
    return [previous.t + fraction * (sample.t - previous.t)];
  });
  return crossingTimesMs.slice(1).map((timeMs, index) => timeMs - crossingTimesMs[index]!);
}

describe('simulateRecording', () => {
  it.each([-0.001, 0, 0.001])(
    'gives the scripted lap times at a line %f° from the start line',
    (offsetDeg) => {
      const lapTimesMs = measureLapTimes(BASE_CIRCUIT.origin.lon + offsetDeg);

      expect(lapTimesMs.map(Math.round)).toEqual(THREE_LAP_TIMES_MS);
    },
  );

  it('adds a scripted time loss to the lap time', () => {
    const { lapTimesMs } = simulateSession(SLOW_SECTOR_SCRIPT);

    expect(lapTimesMs.map(Math.round)).toEqual([60_000, 60_300]);
  });

  it('covers the circuit length at the recorded speed', () => {
    const { recording, crossingTimesMs } = simulateSession({ laps: [{}] });

    const distanceM = listSamples(recording)
      .filter(({ t }) => t >= crossingTimesMs[0]! && t < crossingTimesMs[1]!)
      .reduce((sum, sample) => sum + (sample.speedKmh / 3.6) * 0.05, 0);

    expect(distanceM).toBeCloseTo(1000, 0);
  });

  it('repeats its noise for the same seed', () => {
    const script = { laps: [{}], positionNoiseM: 0.5, seed: 7 };

    expect(simulateRecording(script).lat).toEqual(simulateRecording(script).lat);
  });
});

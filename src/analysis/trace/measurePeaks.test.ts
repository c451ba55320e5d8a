import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { analyzeSamples } from '@dev/testing/analysisFixtures';
import { editSamples } from '@dev/testing/sampleEdits';

const recording = simulateRecording({ laps: [{}] });

describe('session peaks', () => {
  it('take the lean from corners, not from one bad sample or a parked bike', () => {
    const leaning = editSamples(recording, (sample, index) => {
      if (sample.speedKmh < 1) return { ...sample, leanDeg: 88 };
      return {
        ...sample,
        leanDeg: index === 1500 ? 78 : Math.max(-45, Math.min(45, 2 * sample.leanDeg)),
      };
    });

    expect(analyzeSamples(leaning).peaks.maxLeanDeg).toBe(45);
  });

  it('take the top speed from the script, not from a 1,180 km/h sample', () => {
    const spiked = editSamples(recording, (sample, index) =>
      index === 1500 ? { ...sample, speedKmh: 1180 } : sample,
    );

    const { topSpeedKmh } = analyzeSamples(spiked).peaks;

    expect(Math.abs(topSpeedKmh - Math.max(...BASE_CIRCUIT.speedsMps) * 3.6)).toBeLessThan(1);
  });
});

import { getRecordOffset } from '@/formats/sampleFile';
import type { Sample } from '@/types/recording';

import { createRunSamples } from '../testing/storedSessions';
import { AutomaticRecorder } from './AutomaticRecorder';

/** Feeds 200 s of samples, moving in the given range; returns each recording's range of `t`. */
function recordRide(startT: number, endT: number, freeBytes = Infinity): number[][] {
  const recordings: Sample[][] = [];
  const recorder = new AutomaticRecorder({
    isEnabled: () => true,
    getFreeBytes: () => (recordings.length === 0 ? freeBytes : 0),
    onStart: () => undefined,
    onStop: (samples) => recordings.push(samples),
  });
  for (const sample of createRunSamples(0, 200_000)) {
    recorder.addSample({ ...sample, speedKmh: sample.t > startT && sample.t <= endT ? 72 : 0 });
  }
  return recordings.map((samples) => [samples[0]!.t, samples.at(-1)!.t]);
}

describe('AutomaticRecorder', () => {
  it('keeps the 10 s before a ride and the 60 s after it', () => {
    expect(recordRide(30_000, 50_000)).toEqual([[20_000, 110_000]]);
  });

  it('ignores less than 3 s above 20 km/h', () => {
    expect(recordRide(30_000, 32_900)).toEqual([]);
  });

  it('stops when the storage is full', () => {
    expect(recordRide(30_000, 100_000, getRecordOffset(401))).toEqual([[20_000, 40_000]]);
  });
});

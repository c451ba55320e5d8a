import fc from 'fast-check';

import type { Sample } from '@/types/recording';
import { createRecording, listSamples } from '@/utils/recording';
import { moveSample } from '@dev/testing/sampleEdits';

import { cleanRecording, toSourceIndex } from './cleanRecording';
import { SampleFilter } from './SampleFilter';

/** Northwards at 72 km/h, which is 1 m per 50 ms. */
function createSamples(count: number): Sample[] {
  const first = { t: 0, lat: 52, lon: 17, speedKmh: 72, leanDeg: 0, gLong: 0, gLat: 0, hdop: 1 };
  return Array.from({ length: count }, (_, index) =>
    moveSample({ ...first, t: 10_000 + index * 50 }, { eastM: 0, northM: index }),
  );
}

function listCleanTimes(samples: Sample[]): number[] {
  return Array.from(cleanRecording(createRecording(samples)).t);
}

function setTimes(times: number[]): Sample[] {
  return createSamples(times.length).map((sample, index) => ({ ...sample, t: times[index]! }));
}

describe('cleanRecording', () => {
  it('drops samples whose t does not increase', () => {
    expect(listCleanTimes(setTimes([1000, 1050, 1050, 1040, 1100]))).toEqual([1000, 1050, 1100]);
  });

  it.each<[string, number, Partial<Sample>]>([
    ['a (0, 0) position', 5, { lat: 0, lon: 0 }],
    ['a latitude out of range', 5, { lat: 91 }],
    ['a position that is not a number', 5, { lon: NaN }],
    ['a speed of 1,180 km/h', 5, { speedKmh: 1180 }],
    ['a sudden speed of 0', 5, { speedKmh: 0 }],
    ['a jump of 100 m', 5, { lon: 17.0015 }],
    ['a t that is a day ahead', 5, { t: 86_400_000 }],
    ['a t of 0', 5, { t: 0 }],
    ['a (0, 0) position', 0, { lat: 0, lon: 0 }],
    ['a jump of 100 m', 0, { lon: 17.0015 }],
    ['a t that is a day ahead', 0, { t: 86_400_000 }],
  ])('drops only the sample with %s at index %i', (_, faultIndex, fault) => {
    const samples = createSamples(10);
    const expectedTimes = samples.map(({ t }) => t).filter((t) => t !== samples[faultIndex]!.t);
    samples[faultIndex] = { ...samples[faultIndex]!, ...fault };

    expect(listCleanTimes(samples)).toEqual(expectedTimes);
  });

  it('takes a fall of t by over 5 s as a restart, and continues the clock after a gap', () => {
    const times = listCleanTimes(setTimes([6000, 6050, 999, 1049, 1099]));

    expect(times).toEqual([6000, 6050, 11_050, 11_100]);
  });

  it('continues without a gap where t wraps at 32 bits', () => {
    expect(listCleanTimes(setTimes([2 ** 32 - 80, 2 ** 32 - 30, 20, 70]))).toEqual([
      0, 50, 100, 150,
    ]);
  });

  it('takes a fall of t by 5 s as stale samples', () => {
    expect(listCleanTimes(setTimes([6000, 6050, 1050, 1100, 6100]))).toEqual([6000, 6050, 6100]);
  });

  it('follows a jump in position once it has lasted 1 s', () => {
    const samples = createSamples(60).map((sample, index) =>
      index < 10 ? sample : moveSample(sample, { eastM: 5000, northM: 0 }),
    );

    expect(listCleanTimes(samples).slice(9, 11)).toEqual([10_450, 11_500]);
  });

  it('keeps the times on both sides of a restart in a recording of several chunks', () => {
    const samples = createSamples(7000);
    const restarted = samples.map((sample, index) =>
      index < 3000 ? sample : { ...sample, t: sample.t - 160_000 },
    );

    // The first sample after the restart is dropped, and the restart counts as 5 s.
    const expectedTimes = [
      ...samples.slice(0, 3000).map(({ t }) => t),
      ...samples.slice(3001).map(({ t }) => t + 4900),
    ];
    expect(listCleanTimes(restarted)).toEqual(expectedTimes);
  });

  it('returns no samples for a recording without a fix', () => {
    const samples = createSamples(5).map((sample) => ({ ...sample, lat: 0, lon: 0 }));

    expect(listCleanTimes(samples)).toEqual([]);
  });

  describe('with arbitrary faults', () => {
    const fault = fc.oneof(
      fc.record({ t: fc.nat(200_000) }),
      fc.record({ lat: fc.double({ min: -100, max: 100 }) }),
      fc.record({ speedKmh: fc.integer({ min: -10, max: 2000 }) }),
    );
    const recordings = fc.array(fc.tuple(fc.nat(99), fault), { maxLength: 40 }).map((edits) => {
      const samples = createSamples(100);
      for (const [index, edit] of edits) samples[index] = { ...samples[index]!, ...edit };
      return createRecording(samples);
    });

    it('keeps the samples and times that the live filter keeps', () => {
      const property = fc.property(recordings, (recording) => {
        const filter = new SampleFilter();
        const liveTimes = listSamples(recording).flatMap(
          (sample) => filter.filterSample(sample) ?? [],
        );

        expect(Array.from(cleanRecording(recording, 0).t)).toEqual(liveTimes);
      });
      fc.assert(property, { seed: 1 });
    });

    it('returns strictly rising times', () => {
      const property = fc.property(recordings, (recording) =>
        cleanRecording(recording).t.every((t, index, times) => t > (times[index - 1] ?? -1)),
      );
      fc.assert(property, { seed: 2 });
    });

    it('maps each clean sample to its source', () => {
      const property = fc.property(recordings, (recording) => {
        const clean = cleanRecording(recording);
        return clean.lat.every((lat, index) => lat === recording.lat[toSourceIndex(clean, index)]);
      });
      fc.assert(property, { seed: 3 });
    });
  });
});

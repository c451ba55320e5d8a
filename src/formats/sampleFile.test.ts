import { createRecording, getSample } from '@/utils/recording';

import {
  decodeSampleFile,
  decodeSampleFileInSteps,
  encodeSampleFile,
  encodeSampleFileInSteps,
} from './sampleFile';

const SAMPLE = {
  t: 1050,
  lat: 49.3276946,
  lon: -8.5656167,
  speedKmh: 164.25,
  leanDeg: -38.5,
  gLong: 0.25,
  gLat: -0.75,
  hdop: 1.5,
};

it('decodes the samples that it encoded', () => {
  const recording = decodeSampleFile(encodeSampleFile(createRecording([SAMPLE])));

  expect(getSample(recording, 0)).toEqual(SAMPLE);
});

it('keeps the channel mask', () => {
  const channels = { hasLean: false, hasGForces: true, hasHdop: false };

  const recording = decodeSampleFile(encodeSampleFile(createRecording([SAMPLE], channels)));

  expect(recording.channels).toEqual(channels);
});

it('ignores a truncated last record', () => {
  const bytes = encodeSampleFile(createRecording([SAMPLE, SAMPLE]));

  expect(decodeSampleFile(bytes.subarray(0, -1)).sampleCount).toBe(1);
});

it('saturates a speed above the range of its field', () => {
  const bytes = encodeSampleFile(createRecording([{ ...SAMPLE, speedKmh: 1180 }]));

  expect(decodeSampleFile(bytes).speedKmh[0]).toBeCloseTo(655.35);
});

it('refuses bytes without the magic number', () => {
  expect(() => decodeSampleFile(new Uint8Array(30))).toThrow(
    expect.objectContaining({ code: 'damaged' }),
  );
});

it('refuses a newer format version', () => {
  const bytes = encodeSampleFile(createRecording([SAMPLE]));
  bytes[4] = 2;

  expect(() => decodeSampleFile(bytes)).toThrow(expect.objectContaining({ code: 'newerVersion' }));
});

describe('a long recording', () => {
  const recording = createRecording(Array.from({ length: 20_000 }, (_, t) => ({ ...SAMPLE, t })));

  it('keeps every sample across the steps', () => {
    expect(decodeSampleFile(encodeSampleFile(recording))).toEqual(recording);
  });

  it('is encoded in several steps', () => {
    expect([...encodeSampleFileInSteps(recording)].length).toBeGreaterThan(1);
  });

  it('is decoded in several steps', () => {
    expect([...decodeSampleFileInSteps(encodeSampleFile(recording))].length).toBeGreaterThan(1);
  });
});

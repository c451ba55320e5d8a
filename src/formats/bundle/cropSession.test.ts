import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createTestBundle } from '@dev/testing/createTestBundle';
import { range } from 'd3-array';

import { computeDistanceM } from '@/analysis/geo/localFrame';
import type { Sample } from '@/types/recording';
import { createRecording, getSample, listSamples } from '@/utils/recording';
import { runToCompletion } from '@/utils/steps';

import { decodeBundle, encodeBundle } from './bundleFile';
import { cropToTrack } from './cropSession';

const ROAD_SPEED_KMH = 270;
const ROAD_SAMPLE_COUNT = 800;
const METRES_PER_DEGREE = 111_200;

/** 40 s due north of `origin`: outwards for `direction` 1, and towards it for -1. */
function createRoadSamples(origin: Sample, direction: 1 | -1): Sample[] {
  const samples = range(1, ROAD_SAMPLE_COUNT + 1).map((step) => ({
    ...origin,
    t: origin.t + direction * step * 50,
    lat: origin.lat + (step * 0.05 * ROAD_SPEED_KMH) / 3.6 / METRES_PER_DEGREE,
    speedKmh: ROAD_SPEED_KMH * Math.min(1, step / 400),
  }));
  return direction === 1 ? samples : samples.reverse();
}

const TRACK_SAMPLES = listSamples(
  simulateRecording({ ...THREE_LAP_SCRIPT, firstSampleTimeMs: 100_000 }),
);
const BUNDLE = createTestBundle(
  createRecording([
    ...createRoadSamples(TRACK_SAMPLES[0]!, -1),
    ...TRACK_SAMPLES,
    ...createRoadSamples(TRACK_SAMPLES.at(-1)!, 1),
  ]),
);
const { layout } = BUNDLE.track!;
const cropped = runToCompletion(cropToTrack(BUNDLE.session, layout));

it('keeps no position over 85 m from the track', () => {
  const samples = listSamples(cropped.recording);

  for (const sample of [samples[0]!, samples.at(-1)!]) {
    const distancesM = layout.referencePath.map((point) => computeDistanceM(point, sample));
    expect(Math.min(...distancesM)).toBeLessThan(85);
  }
});

it('keeps the out-lap and the in-lap', () => {
  expect(cropped.recording.t[0]).toBeLessThanOrEqual(TRACK_SAMPLES[0]!.t);
  expect(cropped.recording.t.at(-1)).toBeGreaterThanOrEqual(TRACK_SAMPLES.at(-1)!.t);
});

it("keeps each lap's samples and time of day", () => {
  const describeLaps = ({ laps, recording, startedAtMs }: typeof cropped) =>
    laps.map((lap) => [
      getSample(recording, lap.startIndex),
      getSample(recording, lap.endIndex),
      Math.round(startedAtMs + lap.startTimeMs),
    ]);

  expect(cropped.laps).toHaveLength(3);
  expect(describeLaps(cropped)).toEqual(describeLaps(BUNDLE.session));
});

it('leaves the road out of the top speed', () => {
  expect(BUNDLE.session.peaks.topSpeedKmh).toBe(ROAD_SPEED_KMH);
  expect(cropped.peaks.topSpeedKmh).toBeLessThan(ROAD_SPEED_KMH);
});

it('leaves the road out of the duration', () => {
  const { t } = cropped.recording;

  expect(cropped.durationS).toBe((t.at(-1)! - t[0]!) / 1000);
});

it('gives a bundle that a recipient accepts', () => {
  const bytes = runToCompletion(encodeBundle({ ...BUNDLE, session: cropped }));

  expect(runToCompletion(decodeBundle(bytes)).session.laps).toEqual(cropped.laps);
});

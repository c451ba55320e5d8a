import type { Recording } from '@/types/recording';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { createRectangle } from '@dev/simulator/fieldCircuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { createRandomSource } from '@dev/simulator/random';
import { createStandardLaps, THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import { analyzeSamples, createKnownTrack, measureMaxError } from '@dev/testing/analysisFixtures';
import { cropRecording, editSamples, moveSample } from '@dev/testing/sampleEdits';

import { computeDistanceM } from '../geo/localFrame';
import { compareLaps } from '../trace/compareLaps';

const track = createKnownTrack(BASE_CIRCUIT);
const { recording, crossingTimesMs } = simulateSession(THREE_LAP_SCRIPT);

/** Keeps the samples of the first laps, without `marginMs` next to each outer crossing. */
function cropToLaps(lapCount: number, marginMs: number): Recording {
  return cropRecording(
    recording,
    crossingTimesMs[0]! + marginMs,
    crossingTimesMs[lapCount]! - marginMs,
  );
}

describe('an export that was cut at the start line', () => {
  it.each([1, 3])('keeps all of its %i laps at a new track', (lapCount) => {
    const { lapTimesMs } = analyzeSamples(cropToLaps(lapCount, 1));

    expect(measureMaxError(lapTimesMs, THREE_LAP_TIMES_MS.slice(0, lapCount))).toBeLessThan(10);
  });

  it.each([
    [140, 3],
    [210, 1],
  ])('with %i ms missing at each end has %i laps at a known track', (marginMs, lapCount) => {
    expect(analyzeSamples(cropToLaps(3, marginMs), track).laps).toHaveLength(lapCount);
  });

  it('gives the same trace as the whole recording', () => {
    const whole = analyzeSamples(recording, track).getTrace(1);

    const cut = analyzeSamples(cropToLaps(1, 100), track).getTrace(1);

    expect(measureMaxError(compareLaps(whole, cut).deltaMs.slice(5, -5), 0)).toBeLessThan(10);
  });
});

describe('a first session', () => {
  it('of one full lap and one with a shortcut has the full circuit as its track', () => {
    const changes: LapChange[] = [{ kind: 'shortcut', range: { startM: 200, endM: 620 } }];
    const session = simulateSession({ laps: [{}, { changes }] });
    const [startMs, , endMs] = session.crossingTimesMs as [number, number, number];

    const { invalidReasons } = analyzeSamples(
      cropRecording(session.recording, startMs - 1000, endMs + 1000),
    );

    expect(invalidReasons).toEqual([null, 'offTrack']);
  });

  it('does not take a wide line at speed for a pit lane', () => {
    const circuit = createRectangle(300, 160);
    const changes: LapChange[] = [
      { kind: 'detour', range: { startM: 140, endM: 305 }, offsetM: -13 },
    ];
    const session = simulateSession({ circuit, laps: [{ changes }, {}, {}] });

    const { layout } = analyzeSamples(
      cropRecording(session.recording, session.crossingTimesMs[0]! + 500, Infinity),
    );

    // The middles of both long straights are on the meridian of the circuit's origin.
    const { lat, lon } = layout!.referencePath[0]!;
    expect(computeDistanceM({ lat, lon }, { lat, lon: circuit.origin.lon })).toBeLessThan(20);
  });
});

describe('a 1 Hz recording', () => {
  const script = { laps: createStandardLaps(4), sampleRateHz: 1 };

  it.each([0, 5])('with %i m of scatter has the corners of its circuit', (scatterM) => {
    const random = createRandomSource(1);
    const scattered = editSamples(simulateRecording(script), (sample) =>
      moveSample(sample, {
        eastM: random.drawNormal(scatterM),
        northM: random.drawNormal(scatterM),
      }),
    );

    const { corners } = analyzeSamples(scattered).layout!;

    expect(corners).toHaveLength(BASE_CIRCUIT.corners.length);
  });

  it('of one lap has a track although its two ends are 12 m apart', () => {
    const session = simulateSession({ laps: [{}], sampleRateHz: 1 });
    const [startMs, endMs] = session.crossingTimesMs as [number, number];
    const drifting = editSamples(
      cropRecording(session.recording, startMs - 2500, endMs + 2500),
      (sample) =>
        moveSample(sample, { eastM: 0, northM: (12 * (sample.t - startMs)) / (endMs - startMs) }),
    );

    expect(analyzeSamples(drifting).invalidReasons).toEqual([null]);
  });

  it.each([
    [3, null],
    [6, 'offTrack'],
  ])('with %i fixes in a row 45 m off the path has the invalid reason %s', (fixCount, reason) => {
    const session = simulateSession({ laps: [{}, {}], sampleRateHz: 1 });
    const startMs = session.crossingTimesMs[0]! + 1000;
    const strayed = editSamples(session.recording, (sample) =>
      sample.t >= startMs && sample.t < startMs + 1000 * fixCount
        ? moveSample(sample, { eastM: 0, northM: 45 })
        : sample,
    );

    expect(analyzeSamples(strayed, track).invalidReasons[0]).toBe(reason);
  });
});

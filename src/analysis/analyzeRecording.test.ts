import fc from 'fast-check';

import { listSamples } from '@/utils/recording';
import { runToCompletion } from '@/utils/steps';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { createStandardLaps, THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording, type RecordingScript } from '@dev/simulator/simulateRecording';
import {
  analyzeSamples,
  analyzeScript,
  createKnownTrack,
  measureMaxError,
} from '@dev/testing/analysisFixtures';

import { analyzeRecording } from './analyzeRecording';
import { LiveLapTimer } from './live/LiveLapTimer';
import { cleanRecording, cleanRecordingInSteps } from './samples/cleanRecording';
import { compareLaps, getDeltaAtDistance } from './trace/compareLaps';
import { measurePeaksInSteps } from './trace/measurePeaks';
import { findLoops } from './track/findLoops';

const track = createKnownTrack(BASE_CIRCUIT);
const RUN_COUNT = 20;

const distanceM = fc.integer({ min: 0, max: 999 });
const durationMs = fc.integer({ min: 1500, max: 20_000 });
const offsetM = fc.integer({ min: -5, max: 5 });
const range = fc
  .tuple(distanceM, fc.integer({ min: 80, max: 400 }))
  .map(([startM, lengthM]) => ({ startM, endM: startM + lengthM }));
const fault = fc.oneof<fc.Arbitrary<LapChange>[]>(
  fc.record({ kind: fc.constant('gpsGap'), atM: distanceM, durationMs }),
  fc.record({ kind: fc.constant('stop'), atM: distanceM, durationMs }),
  fc.record({ kind: fc.constant('shortcut'), range }),
);

function createScripts(
  lap: fc.Arbitrary<RecordingScript['laps'][number]>,
  sampleRatesHz: number[],
): fc.Arbitrary<RecordingScript> {
  return fc.record({
    laps: fc.array(lap, { minLength: 2, maxLength: 4 }),
    sampleRateHz: fc.constantFrom(...sampleRatesHz),
    gpsOffset: fc.record({ eastM: offsetM, northM: offsetM }),
    positionNoiseM: fc.constantFrom(0, 0.5),
    firstSampleTimeMs: fc.nat(4e9),
    seed: fc.nat(1000),
  });
}

const cleanScripts = createScripts(
  fc.record({ lapTimeMs: fc.integer({ min: 56_000, max: 70_000 }) }),
  [5, 10, 20, 25],
);
const faultyLap = fc.record({ changes: fc.array(fault, { maxLength: 1 }) });
const faultyScripts = createScripts(faultyLap, [1, 10, 25]);

function assertForScripts(
  scripts: fc.Arbitrary<RecordingScript>,
  check: (script: RecordingScript) => void,
): void {
  fc.assert(fc.property(scripts, check), { seed: 7, numRuns: RUN_COUNT });
}

function isNonDecreasing(values: ArrayLike<number>): boolean {
  return Array.from(values).every((value, index) => value >= (values[index - 1] ?? 0));
}

describe('analysis invariants', () => {
  it('every clean lap is found and valid', () => {
    assertForScripts(cleanScripts, (script) => {
      expect(analyzeScript(script, track).invalidReasons).toEqual(script.laps.map(() => null));
    });
  });

  it('sector times are whole, not negative, and sum to the lap time', () => {
    expect.hasAssertions();
    assertForScripts(faultyScripts, (script) => {
      for (const { sectorTimesMs, timeMs } of analyzeScript(script, track).laps) {
        expect(sectorTimesMs.every((sectorMs) => Number.isInteger(sectorMs) && sectorMs >= 0)).toBe(
          true,
        );
        expect(sectorTimesMs.reduce((sum, sectorMs) => sum + sectorMs)).toBe(timeMs);
      }
    });
  });

  it('a lap trace never runs backwards in time or distance', () => {
    assertForScripts(faultyScripts, (script) => {
      const session = analyzeScript(script, track);
      const traces = session.laps.map(({ number }) => session.getTrace(number));

      expect(
        traces.every(
          (trace) => isNonDecreasing(trace.elapsedMs) && isNonDecreasing(trace.distanceM),
        ),
      ).toBe(true);
    });
  });

  it('the delta is finite, and runs from 0 to the lap time difference', () => {
    expect.hasAssertions();
    const reference = analyzeScript({ laps: [{}] }, track).getTrace(1);
    assertForScripts(faultyScripts, (script) => {
      const session = analyzeScript(script, track);
      for (const { number, timeMs } of session.matchedTrackId ? session.laps : []) {
        const { deltaMs } = compareLaps(reference, session.getTrace(number));

        expect(deltaMs.every(Number.isFinite)).toBe(true);
        expect([deltaMs[0], deltaMs.at(-1)]).toEqual([0, timeMs - 60_000]);
      }
    });
  });

  it("the delta's change over a sector is the sector delta", () => {
    assertForScripts(cleanScripts, (script) => {
      const session = analyzeScript(script, track);
      const [sectorsA, sectorsB] = session.laps.map((lap) => lap.sectorTimesMs);
      const deltasMs = [0, ...track.layout.sectorBoundariesM, track.layout.lengthM].map(
        (boundaryM) => getDeltaAtDistance(session.getTrace(1), session.getTrace(2), boundaryM),
      );

      const changesMs = deltasMs.slice(1).map((deltaMs, index) => deltaMs - deltasMs[index]!);
      const sectorDeltasMs = sectorsB!.map((timeMs, index) => timeMs - sectorsA![index]!);
      expect(measureMaxError(changesMs, sectorDeltasMs)).toBeLessThanOrEqual(2);
    });
  });

  it('live timing and the saved session agree within 10 ms under GPS noise', () => {
    assertForScripts(cleanScripts, (script) => {
      const recording = simulateRecording(script);
      const timer = new LiveLapTimer([track]);
      const liveLaps = new Set(
        listSamples(recording).map((sample) => timer.addSample(sample).lastLap),
      );

      const liveTimesMs = [...liveLaps].flatMap((lap) => lap?.timeMs ?? []);
      expect(
        measureMaxError(liveTimesMs, analyzeSamples(recording, track).lapTimesMs),
      ).toBeLessThanOrEqual(10);
    });
  });

  it('progress rises from 0 to 1', () => {
    const progress = [...analyzeRecording(simulateRecording(THREE_LAP_SCRIPT), [])];

    expect(isNonDecreasing(progress)).toBe(true);
    expect(progress.at(-1)).toBe(1);
  });
});

describe('a recording of 90 minutes', () => {
  const recording = simulateRecording({ laps: createStandardLaps(88), sampleRateHz: 10 });

  it('is cleaned in steps', () => {
    expect([...cleanRecordingInSteps(recording)].length).toBeGreaterThan(20);
  });

  it('has its peaks measured in steps', () => {
    expect([...measurePeaksInSteps(recording)].length).toBeGreaterThan(20);
  });

  it('leaves at most 10,000 loops to choose from in one step', () => {
    const { loops } = runToCompletion(findLoops(cleanRecording(recording)));

    expect(loops.length).toBeLessThanOrEqual(10_000);
  });

  it('has all of its laps at a new track', () => {
    expect(analyzeSamples(recording).lapTimesMs).toEqual(Array(88).fill(60_000));
  });
});

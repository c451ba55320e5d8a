import type { KnownTrack, LiveLap, LiveTiming } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { listSamples } from '@/utils/recording';
import type { Circuit } from '@dev/simulator/circuit';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { createRectangle, HAIRPIN_BEFORE_LINE } from '@dev/simulator/fieldCircuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { createStandardLaps, THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import {
  simulateRecording,
  simulateRoute,
  type RecordingScript,
} from '@dev/simulator/simulateRecording';
import {
  analyzeSamples,
  analyzeScript,
  createKnownTrack,
  measureMaxError,
} from '@dev/testing/analysisFixtures';
import { editSamples, joinRecordings } from '@dev/testing/sampleEdits';

import { LiveLapTimer } from './LiveLapTimer';

const track = createKnownTrack(BASE_CIRCUIT);

function streamRecording(recording: Recording, timer = new LiveLapTimer([])): LiveTiming[] {
  return listSamples(recording).map((sample) => timer.addSample(sample));
}

/** Streams `script` with the circuit's standard lap as the personal best. */
function streamAgainstBest(script: RecordingScript, knownTrack: KnownTrack = track): LiveTiming[] {
  const best = analyzeScript({ circuit: script.circuit, laps: [{}] }, knownTrack);
  const timer = new LiveLapTimer([knownTrack]);
  timer.setPersonalBest(knownTrack.id, { timeMs: best.lapTimesMs[0]!, trace: best.getTrace(1) });
  return streamRecording(simulateRecording(script), timer);
}

/** Returns the final state of each finished lap. */
function listLaps(timings: readonly LiveTiming[]): LiveLap[] {
  const laps: LiveLap[] = [];
  for (const { lastLap } of timings) if (lastLap) laps[lastLap.number - 1] = lastLap;
  return laps;
}

/** A missing delta is NaN, which fails every comparison. */
function listDeltas(timings: readonly LiveTiming[], lapNumber: number): number[] {
  return timings
    .filter((timing) => timing.lapNumber === lapNumber)
    .map(({ deltaMs }) => deltaMs ?? NaN);
}

describe('LiveLapTimer at a known track', () => {
  it('recognises the track on the out-lap', () => {
    const phases = streamAgainstBest({ laps: [{}] }).map(
      ({ phase, trackId }) => `${phase} ${trackId}`,
    );

    expect([...new Set(phases)]).toEqual([
      'findingTrack null',
      `outLap ${track.id}`,
      `timing ${track.id}`,
    ]);
  });

  it('picks the layout being driven from those of the venue', () => {
    const circuits: Circuit[] = [
      { ...createRectangle(300, 217), name: 'long' },
      { ...createRectangle(300, 67), name: 'short' },
    ];
    const timer = new LiveLapTimer(circuits.map((circuit) => createKnownTrack(circuit)));

    const timings = streamRecording(simulateRecording({ circuit: circuits[1], laps: [{}] }), timer);

    expect(timings.at(-1)).toMatchObject({
      trackId: 'short',
      lastLap: { number: 1, invalidReason: null },
    });
  });

  it('stays within 20 ms of the reference past a hairpin beside the start straight', () => {
    const circuit = HAIRPIN_BEFORE_LINE;

    const timings = streamAgainstBest({ circuit, laps: [{}] }, createKnownTrack(circuit));

    expect(measureMaxError(listDeltas(timings, 1), 0)).toBeLessThan(20);
  });

  describe.each([
    { eastM: 3, northM: 0 },
    { eastM: -2, northM: 2.2 },
  ])('with the GPS $eastM m east and $northM m north', (gpsOffset) => {
    const timings = streamAgainstBest({ laps: createStandardLaps(2), gpsOffset });

    it('keeps the delta within 50 ms', () => {
      const deltasMs = [...listDeltas(timings, 1), ...listDeltas(timings, 2)];

      expect(measureMaxError(deltasMs, 0)).toBeLessThan(50);
    });

    it('times the laps within 2 ms', () => {
      const lapTimesMs = listLaps(timings).map(({ timeMs }) => timeMs);

      expect(measureMaxError(lapTimesMs, [60_000, 60_000])).toBeLessThanOrEqual(2);
    });
  });

  describe('after a lap of 59.500 s against a best of 60.000 s', () => {
    const timings = streamAgainstBest({ laps: [{ lapTimeMs: 59_500 }, { lapTimeMs: 59_500 }] });

    it('reports the gain and a new best', () => {
      expect(listLaps(timings)[0]).toMatchObject({
        timeMs: 59_500,
        deltaMs: -500,
        isNewBest: true,
      });
    });

    it('takes that lap as the reference', () => {
      expect(measureMaxError(listDeltas(timings, 2), 0)).toBeLessThan(20);
    });
  });

  it('keeps the best and the reference after a shortcut', () => {
    const changes: LapChange[] = [{ kind: 'shortcut', range: { startM: 330, endM: 680 } }];

    const timings = streamAgainstBest({ laps: [{ changes }, {}] });

    expect(listLaps(timings)[0]).toMatchObject({ invalidReason: 'offTrack', isNewBest: false });
    expect(timings.at(-1)!.bestLapTimeMs).toBe(60_000);
    expect(measureMaxError(listDeltas(timings, 2), 0)).toBeLessThan(20);
  });

  it('revokes a best that proves to end in the pit lane', () => {
    const changes: LapChange[] = [
      { kind: 'detour', range: { startM: 940, endM: 1180 }, offsetM: -9 },
      { kind: 'stop', atM: 1090, durationMs: 5000 },
    ];

    const timings = streamAgainstBest({ laps: [{ changes, lapTimeMs: 59_000 }, {}] });

    expect(listLaps(timings)[0]!.invalidReason).toBe('vehicleStopped');
    expect(timings.at(-1)!.bestLapTimeMs).toBe(60_000);
  });

  it('has no delta against a personal best recorded under 5 Hz', () => {
    const timer = new LiveLapTimer([track]);
    timer.setPersonalBest(track.id, { timeMs: 58_000, trace: null });

    const timings = streamRecording(simulateRecording({ laps: [{}] }), timer);

    expect(listDeltas(timings, 1).every(Number.isNaN)).toBe(true);
    expect(listLaps(timings)[0]).toMatchObject({ deltaMs: 2000, isNewBest: false });
  });

  it('ignores impossible samples', () => {
    const recording = editSamples(simulateRecording({ laps: [{}] }), (sample, index) =>
      index % 97 === 0 ? { ...sample, lat: 0, lon: 0 } : sample,
    );

    expect(listLaps(streamRecording(recording, new LiveLapTimer([track])))).toMatchObject([
      { timeMs: 60_000, invalidReason: null },
    ]);
  });
});

describe('LiveLapTimer at a new track', () => {
  const recording = simulateRecording({
    ...THREE_LAP_SCRIPT,
    positionNoiseM: 0.3,
    speedNoiseKmh: 0.2,
  });
  const timings = streamRecording(recording);

  it('gives the lap times of the saved session', () => {
    expect(listLaps(timings).map(({ timeMs }) => timeMs)).toEqual(
      analyzeSamples(recording).lapTimesMs,
    );
  });

  it('starts timing during lap 1, when the first loop closes', () => {
    expect(timings.find(({ phase }) => phase === 'timing')).toMatchObject({
      lapNumber: 1,
      trackId: null,
    });
  });

  it('shows the delta to the best lap of the session', () => {
    expect(Math.abs(listDeltas(timings, 3).at(-1)! - 684)).toBeLessThan(50);
  });

  it('replaces a loop of the paddock with the circuit', () => {
    const paddock = simulateRoute([
      [0, 60, 0],
      [100, 60, 10],
      [100, 110, 10],
      [20, 110, 10],
      [20, 60, 10],
      [90, 60, 0],
    ]);

    const laps = listLaps(streamRecording(joinRecordings([paddock, recording], 20_000)));

    expect(laps.map(({ invalidReason }) => invalidReason)).toEqual([null, null, null]);
  });
});

import type { Recording } from '@/types/recording';
import { createRecording, getSample } from '@/utils/recording';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import {
  createRectangle,
  OPPOSITE_STRAIGHT,
  PARALLEL_STRAIGHT,
} from '@dev/simulator/fieldCircuits';
import { createRandomSource } from '@dev/simulator/random';
import { convertToGeoPoint } from '@dev/simulator/sampling';
import { createStandardLaps, THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import { simulateSession } from '@dev/simulator/simulateRecording';
import {
  analyzeSamples,
  analyzeScript,
  createKnownTrack,
  measureMaxError,
} from '@dev/testing/analysisFixtures';
import { cropRecording, editSamples, joinRecordings, moveSample } from '@dev/testing/sampleEdits';

import { setSectorBoundaries } from '../track/editLayout';
import { getTimingLineAtDistance } from '../track/trackGeometry';

const track = createKnownTrack(BASE_CIRCUIT);

function simulateParkingOnLine(durationS: number): Recording {
  const random = createRandomSource(1);
  const parked = { ...BASE_CIRCUIT.origin, speedKmh: 1, leanDeg: 0, gLong: 0, gLat: 0, hdop: 1 };
  return createRecording(
    Array.from({ length: durationS * 20 }, (_, index) =>
      moveSample(
        { ...parked, t: index * 50 },
        { eastM: random.drawNormal(0.5), northM: random.drawNormal(0.5) },
      ),
    ),
  );
}

describe('lap times', () => {
  it.each([5, 10, 20, 25])('are within 1 ms of the script at %i Hz', (sampleRateHz) => {
    const { lapTimesMs } = analyzeScript({ ...THREE_LAP_SCRIPT, sampleRateHz }, track);

    expect(measureMaxError(lapTimesMs, THREE_LAP_TIMES_MS)).toBeLessThanOrEqual(1);
  });

  it('are valid and within 50 ms of the script at 1 Hz', () => {
    const session = analyzeScript({ ...THREE_LAP_SCRIPT, sampleRateHz: 1 });

    expect(session.invalidReasons).toEqual([null, null, null]);
    expect(measureMaxError(session.lapTimesMs, THREE_LAP_TIMES_MS)).toBeLessThanOrEqual(50);
  });

  it('are rounded once, to whole milliseconds', () => {
    const circuit = createRectangle(200, 100, 45_000);
    const laps = [{ lapTimeMs: 35_608.74 }, { lapTimeMs: 59_999.6 }];

    expect(analyzeScript({ circuit, laps }, createKnownTrack(circuit)).lapTimesMs).toEqual([
      35_609, 60_000,
    ]);
  });

  it('are split at the sector boundaries', () => {
    const sectorTimesMs = [19_700, 20_500, 20_100];

    // The simulator's sectors end on whole metres of its path.
    const boundariesM = [333, 667].map((distanceM) => (distanceM * track.layout.lengthM) / 1000);
    const layout = setSectorBoundaries(track.layout, boundariesM);

    const { laps } = analyzeScript({ laps: [{ sectorTimesMs }] }, { ...track, layout });

    expect(measureMaxError(laps[0]!.sectorTimesMs, sectorTimesMs)).toBeLessThanOrEqual(10);
  });

  it('are those of a skewed line when such a line is given', () => {
    const firstEnd = convertToGeoPoint(BASE_CIRCUIT.origin, { eastM: -4, northM: -10 });
    const secondEnd = convertToGeoPoint(BASE_CIRCUIT.origin, { eastM: 4, northM: 10 });
    const line = { ...firstEnd, lat2: secondEnd.lat, lon2: secondEnd.lon };
    // 5 m to the left of the path, this line is crossed 2 m later.
    const changes = [{ kind: 'detour', range: { startM: 950, endM: 1050 }, offsetM: -5 } as const];
    const { recording, lapTimesMs } = simulateSession({ laps: [{}, { changes }, {}] });
    const delayMs = 2000 / BASE_CIRCUIT.speedsMps[0]!;

    const session = analyzeSamples(recording, createKnownTrack(BASE_CIRCUIT, line));

    expect(Math.abs(session.lapTimesMs[1]! - lapTimesMs[1]! - delayMs)).toBeLessThan(3);
  });

  it('ignore the line while the vehicle is parked on it', () => {
    const { recording, crossingTimesMs } = simulateSession({ laps: createStandardLaps(3) });
    const driving = cropRecording(recording, 0, crossingTimesMs[3]! + 100);

    const session = analyzeSamples(joinRecordings([driving, simulateParkingOnLine(120)]), track);

    expect(session.lapTimesMs).toEqual([60_000, 60_000, 60_000]);
    expect(session.invalidReasons).toEqual([null, null, null]);
  });

  it.each([OPPOSITE_STRAIGHT, PARALLEL_STRAIGHT])('count one lap per circuit: $name', (circuit) => {
    const wideLine = getTimingLineAtDistance(createKnownTrack(circuit).layout, 0, 20);

    const session = analyzeScript(
      { circuit, laps: createStandardLaps(3) },
      createKnownTrack(circuit, wideLine),
    );

    expect(
      measureMaxError(session.lapTimesMs, Array(3).fill(circuit.lapTimeMs)),
    ).toBeLessThanOrEqual(1);
    expect(session.invalidReasons).toEqual([null, null, null]);
  });

  it('count laps of just over 20 s', () => {
    const circuit = createRectangle(110, 60, 20_010);

    expect(
      analyzeScript({ circuit, laps: createStandardLaps(4) }, createKnownTrack(circuit)).lapTimesMs,
    ).toEqual(Array(4).fill(20_010));
  });

  it.each([19_990, 18_000])('give no valid double lap for laps of %i ms', (lapTimeMs) => {
    const circuit = createRectangle(110, 60, lapTimeMs);

    const session = analyzeScript(
      { circuit, laps: createStandardLaps(6) },
      createKnownTrack(circuit),
    );

    expect(session.invalidReasons).toEqual(Array(3).fill('multipleCircuits'));
  });

  it('are right after a logger restart, and the lap that holds it is invalid', () => {
    const { recording, crossingTimesMs } = simulateSession({ laps: createStandardLaps(4) });
    const restartMs = Math.round(crossingTimesMs[1]! + 30_000);
    const restarted = editSamples(recording, (sample) =>
      sample.t < restartMs ? sample : { ...sample, t: sample.t - restartMs },
    );

    const session = analyzeSamples(restarted, track);

    expect(session.invalidReasons).toEqual([null, 'gpsGap', null, null]);
    expect(session.lapTimesMs.slice(2)).toEqual([60_000, 60_000]);
    expect(Math.min(...session.laps[1]!.sectorTimesMs)).toBeGreaterThan(0);
  });

  it.each([
    { atM: 970, durationMs: 3000 },
    { atM: 750, durationMs: 25_000 },
  ])('are right after a gap of $durationMs ms across the line', (gap) => {
    const laps = [{}, { changes: [{ kind: 'gpsGap', ...gap } as const] }, {}, {}];

    const session = analyzeScript({ laps }, track);

    expect(session.invalidReasons).toEqual([null, 'gpsGap', 'gpsGap', null]);
    expect(session.lapTimesMs[3]).toBe(60_000);
  });

  it('come with the indices of the raw samples around each crossing', () => {
    const { recording, crossingTimesMs } = simulateSession({ laps: createStandardLaps(2) });
    const withRepeats = editSamples(recording, (sample, index) =>
      index % 100 === 0 ? [sample, sample] : sample,
    );

    const { startIndex, endIndex } = analyzeSamples(withRepeats, track).laps[1]!;

    expect(getSample(withRepeats, startIndex).t).toBe(Math.floor(crossingTimesMs[1]! / 50) * 50);
    expect(getSample(withRepeats, endIndex).t).toBe(Math.ceil(crossingTimesMs[2]! / 50) * 50);
  });
});

import { runToCompletion } from '@/utils/steps';
import { createCircuit } from '@dev/simulator/circuit';
import { ASHDOWN_PARK, BASE_CIRCUIT } from '@dev/simulator/circuits';
import { createRectangle, FIGURE_OF_EIGHT, PARALLEL_STRAIGHT } from '@dev/simulator/fieldCircuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { convertToGeoPoint } from '@dev/simulator/sampling';
import { createStandardLaps, THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import {
  simulateRecording,
  simulateRoute,
  simulateSession,
  type LapScript,
} from '@dev/simulator/simulateRecording';
import { analyzeSamples, analyzeScript, measureMaxError } from '@dev/testing/analysisFixtures';
import { cropRecording, editSamples, joinRecordings, moveSample } from '@dev/testing/sampleEdits';

import { computeDistanceM } from '../geo/localFrame';
import { createLayoutFromLine, createLineAcrossRecording } from './detectTrackLayout';

const threeLaps = simulateSession(THREE_LAP_SCRIPT);

describe('a new track', () => {
  const { layout, lapTimesMs, gpsOffset } = analyzeSamples(threeLaps.recording);

  it('has the length of one circuit', () => {
    expect(Math.abs(layout!.lengthM - 1000)).toBeLessThan(1);
  });

  it('has its start line in the middle of the longest straight', () => {
    expect(computeDistanceM(layout!.referencePath[0]!, BASE_CIRCUIT.origin)).toBeLessThan(5);
  });

  it('gives its first session the lap times of the script', () => {
    expect(lapTimesMs).toEqual(THREE_LAP_TIMES_MS);
  });

  it('gives its first session a GPS offset of zero', () => {
    expect(gpsOffset).toEqual({ eastM: 0, northM: 0 });
  });

  it('numbers the corners in driving order, with their directions', () => {
    expect(layout!.corners.map(({ number, direction }) => [number, direction])).toEqual(
      BASE_CIRCUIT.corners.map(({ direction }, index) => [index + 1, direction]),
    );
  });

  it.each([
    [2990, 3],
    [3010, 5],
  ])('of %i m has %i sectors', (lengthM, sectorCount) => {
    const circuit = createCircuit({ ...ASHDOWN_PARK, lengthM });

    expect(analyzeScript({ circuit, laps: [{}] }).laps[0]!.sectorTimesMs).toHaveLength(sectorCount);
  });

  it.each([FIGURE_OF_EIGHT, PARALLEL_STRAIGHT])('is the whole circuit: $name', (circuit) => {
    const session = analyzeScript({ circuit, laps: createStandardLaps(2) });

    expect(Math.abs(session.layout!.lengthM - circuit.lengthM)).toBeLessThan(2);
  });

  it('may be 20 km long', () => {
    const circuit = createCircuit({ ...ASHDOWN_PARK, lengthM: 20_000, lapTimeMs: 480_000 });

    const session = analyzeScript({ circuit, laps: createStandardLaps(2), positionNoiseM: 0.3 });

    expect(session.invalidReasons).toEqual([null, null]);
    expect(measureMaxError(session.lapTimesMs, 480_000)).toBeLessThan(30);
  });

  it('is found in an export of one lap with a second on each side', () => {
    const [startMs, endMs] = threeLaps.crossingTimesMs as [number, number];
    // The lap runs between two points of a short straight, away from the longest one.
    const lap = cropRecording(threeLaps.recording, startMs + 20_000, endMs + 22_000);

    expect(analyzeSamples(lap).invalidReasons).toEqual([null]);
  });

  it('is found after a drive from home with a loop round a block', () => {
    const road = simulateRoute([
      [-9000, 4000, 0],
      [-5000, 4000, 15],
      [-5000, 4150, 15],
      [-5200, 4150, 15],
      [-5200, 4000, 15],
      [-2000, 4000, 80],
      [0, 300, 0],
    ]);

    const session = analyzeSamples(joinRecordings([road, threeLaps.recording], 30_000));

    expect(session.lapTimesMs).toEqual(THREE_LAP_TIMES_MS);
  });

  it('does not follow a fast lap that cut the track', () => {
    const changes: LapChange[] = [{ kind: 'shortcut', range: { startM: 400, endM: 520 } }];

    expect(analyzeScript({ laps: [{ changes }, {}, {}] }).invalidReasons).toEqual([
      'offTrack',
      null,
      null,
    ]);
  });

  it('is one circuit where consecutive laps take lines 14 m apart', () => {
    const circuit = createRectangle(300, 160);
    const range = { startM: 0, endM: circuit.lengthM };
    const wideLap: LapScript = { changes: [{ kind: 'detour', range, offsetM: -14 }] };
    const laps = [wideLap, {}, wideLap, {}, wideLap];

    expect(analyzeScript({ circuit, laps }).layout!.lengthM).toBeLessThan(1.1 * circuit.lengthM);
  });

  it('is found when every lap has a GPS gap at a bridge', () => {
    const lap = { changes: [{ kind: 'gpsGap', atM: 600, durationMs: 1500 } as const] };

    expect(analyzeScript({ laps: [lap, lap, lap] }).lapTimesMs).toEqual([60_000, 60_000, 60_000]);
  });

  describe('with a pit lane 13 m beside a short straight', () => {
    const circuit = createRectangle(300, 160);
    const pitMiddle = convertToGeoPoint(circuit.origin, { eastM: 150, northM: -80 });
    const pitVisit: LapChange[] = [
      { kind: 'detour', range: { startM: 140, endM: 305 }, offsetM: -13, speedLimitKmh: 30 },
    ];
    const { recording, crossingTimesMs } = simulateSession({
      circuit,
      laps: [{ changes: pitVisit }, {}, {}, {}],
    });
    const session = analyzeSamples(
      cropRecording(recording, crossingTimesMs[0]! + 15_000, Infinity),
    );

    it('has its start line on that straight', () => {
      expect(computeDistanceM(session.layout!.referencePath[0]!, pitMiddle)).toBeLessThan(10);
    });

    it('starts no lap in the pit lane', () => {
      expect(session.invalidReasons).toEqual([null, null, null]);
    });
  });
});

describe('a recording without a circuit', () => {
  it('has no track after 0.8 of a lap', () => {
    const [startMs] = threeLaps.crossingTimesMs as [number];

    const session = analyzeSamples(cropRecording(threeLaps.recording, startMs, startMs + 48_000));

    expect(session).toMatchObject({ layout: null, laps: [], usableSampleCount: 960 });
  });

  it('has no track on a drag strip with a return road 20 m away', () => {
    const run = simulateRoute([
      [0, 0, 0],
      [600, 0, 9],
      [600, -20, 9],
      [-40, -20, 9],
      [-40, 0, 9],
      [0, 0, 0],
    ]);

    expect(analyzeSamples(joinRecordings([run, run, run])).layout).toBeNull();
  });

  it.each([0, 1, 2])('has no track with %i samples', (sampleCount) => {
    const recording = editSamples(threeLaps.recording, (sample, index) =>
      index < sampleCount ? sample : [],
    );

    expect(analyzeSamples(recording)).toMatchObject({
      layout: null,
      usableSampleCount: sampleCount,
    });
  });
});

describe('a line given by hand', () => {
  it('is kept exactly', () => {
    const layout = runToCompletion(
      createLayoutFromLine(threeLaps.recording, BASE_CIRCUIT.startLine),
    );

    expect(layout!.startLine).toEqual(BASE_CIRCUIT.startLine);
  });

  it('gives no layout if no circuit crosses it', () => {
    const elsewhere = editSamples(threeLaps.recording, (sample) =>
      moveSample(sample, { eastM: 0, northM: -50 }),
    );

    expect(runToCompletion(createLayoutFromLine(elsewhere, BASE_CIRCUIT.startLine))).toBeNull();
  });

  it('lies across the driven path nearest to a tap', () => {
    const recording = simulateRecording({ laps: createStandardLaps(2) });
    const tap = convertToGeoPoint(BASE_CIRCUIT.origin, { eastM: 20, northM: 30 });

    const line = createLineAcrossRecording(recording, tap)!;

    const start = runToCompletion(createLayoutFromLine(recording, line))!.referencePath[0]!;
    const expectedStart = convertToGeoPoint(BASE_CIRCUIT.origin, { eastM: 20, northM: 0 });
    expect(computeDistanceM(start, expectedStart)).toBeLessThan(3);
  });
});

import type { DeltaCurve } from '@/types/analysis';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { FIGURE_OF_EIGHT, NARROW_HAIRPIN } from '@dev/simulator/fieldCircuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { analyzeScript, createKnownTrack, measureMaxError } from '@dev/testing/analysisFixtures';

import { computeTips } from '../scoring/computeTips';
import { compareLaps, getDeltaAtDistance } from './compareLaps';
import { getTracePointAtTime } from './interpolateTrace';

const track = createKnownTrack(BASE_CIRCUIT);
const reference = analyzeScript({ laps: [{}] }, track);

function compareWithReference(changes: LapChange[]): DeltaCurve {
  return compareLaps(
    reference.getTrace(1),
    analyzeScript({ laps: [{ changes }] }, track).getTrace(1),
  );
}

function selectDeltas({ distanceM, deltaMs }: DeltaCurve, startM: number, endM: number): number[] {
  return Array.from(deltaMs).filter(
    (_, index) => distanceM[index]! >= startM && distanceM[index]! <= endM,
  );
}

describe('compareLaps', () => {
  it('shows a known loss in its corner, and nowhere else', () => {
    const { startIndex: startM, endIndex: endM } = BASE_CIRCUIT.corners[3]!;

    const curve = compareWithReference([
      { kind: 'timeLoss', range: { startM, endM }, lossMs: 300 },
    ]);

    expect(measureMaxError(selectDeltas(curve, 0, startM), 0)).toBeLessThan(10);
    expect(measureMaxError(selectDeltas(curve, endM, Infinity), 300)).toBeLessThan(10);
  });

  it('stays flat around a 10 m longer line that loses 44 ms', () => {
    const { startIndex, endIndex } = BASE_CIRCUIT.corners[1]!;

    const curve = compareWithReference([
      { kind: 'line', cornerIndex: 1, addedLengthM: 10, lossMs: 44 },
    ]);

    expect(measureMaxError(selectDeltas(curve, 0, startIndex - 21), 0)).toBeLessThan(5);
    expect(measureMaxError(selectDeltas(curve, endIndex + 21, Infinity), 44)).toBeLessThan(5);
    expect(curve.deltaMs.at(-1)).toBe(44);
  });

  describe.each([
    { eastM: 3, northM: 0 },
    { eastM: 0, northM: -3 },
    { eastM: -3, northM: 4 },
  ])('for the same lap moved by $eastM m east and $northM m north', (gpsOffset) => {
    const moved = analyzeScript({ laps: [{}], gpsOffset }, track);

    it('stays within 20 ms', () => {
      const { deltaMs } = compareLaps(reference.getTrace(1), moved.getTrace(1));

      expect(measureMaxError(deltaMs, 0)).toBeLessThan(20);
    });

    it('has the same sector times', () => {
      expect(
        measureMaxError(moved.laps[0]!.sectorTimesMs, reference.laps[0]!.sectorTimesMs),
      ).toBeLessThanOrEqual(2);
    });

    it('gives no tip', () => {
      const input = { layout: track.layout, laps: moved.scoredLaps, sampleRateHz: 20 };

      expect(computeTips({ ...input, personalBest: reference.laps[0]! }).tips).toEqual([]);
    });
  });

  it.each([FIGURE_OF_EIGHT, NARROW_HAIRPIN])(
    'has no step over 50 ms between samples: $name',
    (circuit) => {
      const knownTrack = createKnownTrack(circuit);
      const traceA = analyzeScript({ circuit, laps: [{}] }, knownTrack).getTrace(1);
      const traceB = analyzeScript(
        {
          circuit,
          laps: [{ lapTimeMs: circuit.lapTimeMs + 900 }],
          gpsOffset: { eastM: 4.5, northM: 1 },
          positionNoiseM: 0.2,
        },
        knownTrack,
      ).getTrace(1);

      const deltasMs = Array.from(traceB.distanceM, (distanceM) =>
        getDeltaAtDistance(traceA, traceB, distanceM),
      );

      expect(measureMaxError(deltasMs.slice(1), deltasMs.slice(0, -1))).toBeLessThan(50);
    },
  );

  it('marks a GPS gap as unusable, and is right after it', () => {
    const curve = compareWithReference([{ kind: 'gpsGap', atM: 400, durationMs: 4000 }]);

    expect(curve.unusableRanges).toEqual([
      { startM: expect.closeTo(400, -1), endM: expect.any(Number) },
    ]);
    expect(
      measureMaxError(selectDeltas(curve, curve.unusableRanges[0]!.endM, 1000), 0),
    ).toBeLessThan(10);
  });
});

describe('a lap trace', () => {
  it.each<[string, LapChange]>([
    ['vehicleStopped', { kind: 'stop', atM: 500, durationMs: 30_000 }],
    ['offTrack', { kind: 'shortcut', range: { startM: 330, endM: 680 } }],
    ['gpsGap', { kind: 'gpsGap', atM: 480, durationMs: 3000 }],
  ])('has no measurement of the sector with a %s stretch', (reason, change) => {
    const session = analyzeScript({ laps: [{}, { changes: [change] }] }, track);

    expect(session.getTrace(2).unusableRanges.map((range) => range.reason)).toEqual([reason]);
    expect(session.laps[1]!.measurements.sectors[1]).toBeNull();
  });

  it('marks an excursion and the stop just after it as one stop', () => {
    const changes: LapChange[] = [
      { kind: 'detour', range: { startM: 5, endM: 70 }, offsetM: -20 },
      { kind: 'stop', atM: 110, durationMs: 5000 },
    ];

    const { unusableRanges } = analyzeScript({ laps: [{}, { changes }] }, track).getTrace(2);

    expect(unusableRanges).toMatchObject([
      { reason: 'vehicleStopped', endM: expect.closeTo(110, -1) },
    ]);
  });

  it('begins on the start line, also when the GPS is offset', () => {
    const trace = analyzeScript({ laps: [{}], gpsOffset: { eastM: 3, northM: 2 } }, track).getTrace(
      1,
    );

    expect(getTracePointAtTime(trace, 0)).toMatchObject({
      distanceM: 0,
      lat: expect.closeTo(BASE_CIRCUIT.origin.lat, 5),
      lon: expect.closeTo(BASE_CIRCUIT.origin.lon, 5),
    });
  });
});

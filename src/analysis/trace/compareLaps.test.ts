import type { DeltaCurve } from '@/types/analysis';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { FIGURE_OF_EIGHT, NARROW_HAIRPIN } from '@dev/simulator/fieldCircuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { analyzeScript, createKnownTrack, measureMaxError } from '@dev/testing/analysisFixtures';

import { computeTips } from '../scoring/computeTips';
import { compareLaps, getDeltaAtDistance } from './compareLaps';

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

  describe('for a lap with a GPS gap', () => {
    const curve = compareWithReference([{ kind: 'gpsGap', atM: 400, durationMs: 4000 }]);

    it('marks the gap as unusable', () => {
      expect(curve.unusableRanges).toEqual([
        { startM: expect.closeTo(400, -1), endM: expect.any(Number) },
      ]);
    });

    it('stays within 10 ms after the gap', () => {
      const deltasMs = selectDeltas(curve, curve.unusableRanges[0]!.endM, 1000);

      expect(measureMaxError(deltasMs, 0)).toBeLessThan(10);
    });
  });
});

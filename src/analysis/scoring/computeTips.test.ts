import { sum } from 'd3-array';

import type { RangeMeasurement, ScoredLap, SessionTips, TipKind } from '@/types/analysis';
import { clampValue } from '@/utils/math';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { RING_LENGTH_M, simulateRing } from '@dev/simulator/simulateRing';
import { analyzeSamples, analyzeScript, createKnownTrack } from '@dev/testing/analysisFixtures';

import { moveStartLine, setSectorBoundaries } from '../track/editLayout';
import { computeTips, type TipInput } from './computeTips';
import { computeCornerTags, computeSectorTags } from './tags';

type CornerEdit = Partial<RangeMeasurement>;

const track = createKnownTrack(BASE_CIRCUIT);
const { layout } = track;
const standardLap = analyzeScript({ laps: [{}] }, track).scoredLaps[0]!;
const REFERENCE_CORNER: RangeMeasurement = {
  timeMs: 5000,
  entryKmh: 120,
  minKmh: 60,
  exitKmh: 100,
  brakePointM: 200,
  apexM: 240,
  pathLengthM: 120,
  maxLeanDeg: 40,
  peakG: 1,
};
const EARLY_BRAKING: CornerEdit = { brakePointM: 185, timeMs: 5200 };

/** `edits` are applied to the first corners, in order. */
function createLap(number: number, timeMs: number, ...edits: CornerEdit[]): ScoredLap {
  const corners = layout.corners.map((_, index) => ({ ...REFERENCE_CORNER, ...edits[index] }));
  return { ...standardLap, number, timeMs, measurements: { ...standardLap.measurements, corners } };
}

const personalBest = createLap(1, 60_000);

function getTips(laps: ScoredLap[], overrides: Partial<TipInput> = {}): SessionTips {
  return computeTips({ layout, laps, sampleRateHz: 20, personalBest, ...overrides });
}

describe('corner tags', () => {
  it.each<[CornerEdit, TipKind[]]>([
    [{ brakePointM: 190 }, []],
    [{ brakePointM: 189.9 }, ['earlyBraking']],
    [{ brakePointM: null }, []],
    [{ minKmh: 57, pathLengthM: 118 }, []],
    [{ minKmh: 56.9, pathLengthM: 118 }, ['tightLine']],
    [{ minKmh: 57 }, []],
    [{ minKmh: 56.9 }, ['lowMinSpeed']],
    [{ exitKmh: 95 }, []],
    [{ exitKmh: 94.9 }, ['lowExit']],
  ])('for %j are %j', (edit, tags) => {
    expect(computeCornerTags({ ...REFERENCE_CORNER, ...edit }, REFERENCE_CORNER)).toEqual(tags);
  });

  it('put earlyBraking in the sector of the brake point, and others in that of the apex', () => {
    const splitLayout = setSectorBoundaries(layout, [210, 700]);
    const lap = createLap(2, 60_500, {}, { ...EARLY_BRAKING, exitKmh: 90 });

    expect(computeSectorTags(splitLayout, lap.measurements, personalBest.measurements)).toEqual([
      ['earlyBraking'],
      ['lowExit'],
      [],
    ]);
  });
});

describe('computeTips', () => {
  it('averages the loss over the laps with the tag', () => {
    const laps = [
      createLap(1, 60_100),
      createLap(2, 60_200, EARLY_BRAKING),
      createLap(3, 60_400, { brakePointM: 175, timeMs: 5400 }),
    ];

    expect(getTips(laps).tips).toEqual([
      {
        kind: 'earlyBraking',
        sectorIndex: 0,
        cornerIndex: 0,
        gainMs: 300,
        difference: 20,
        affectedLapCount: 2,
        consideredLapCount: 3,
        exampleLapNumber: 3,
      },
    ]);
  });

  it('gives one tip for a corner, for its earliest cause', () => {
    const { tips } = getTips([createLap(1, 60_200, { ...EARLY_BRAKING, minKmh: 50, exitKmh: 80 })]);

    expect(tips.map(({ kind }) => kind)).toEqual(['earlyBraking']);
  });

  it('gives the five largest gains, in order', () => {
    const edits = [35, 90, 50, 80, 40, 70, 60].map((lossMs) => ({
      exitKmh: 90,
      timeMs: 5000 + lossMs,
    }));

    expect(getTips([createLap(1, 60_280, ...edits)]).tips.map(({ gainMs }) => gainMs)).toEqual([
      90, 80, 70, 60, 50,
    ]);
  });

  it('gives no tip for a tag that lost no time', () => {
    expect(getTips([createLap(1, 60_100, { brakePointM: 180 })])).toMatchObject({
      tips: [],
      noTipsReason: 'noTimeLost',
    });
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('for a loss of %i ms gives %i tips', (lossMs, tipCount) => {
    const lap = createLap(1, 60_100, { ...EARLY_BRAKING, timeMs: 5000 + lossMs });

    expect(getTips([lap]).tips).toHaveLength(tipCount);
  });

  it('does not blame a flat-out corner for speed lost before it', () => {
    const flatOut = { brakePointM: null, entryKmh: 60, minKmh: 60, exitKmh: 100 };
    const lap = createLap(1, 60_200, {
      ...flatOut,
      entryKmh: 52,
      minKmh: 52,
      exitKmh: 94,
      timeMs: 5200,
    });

    expect(getTips([lap], { personalBest: createLap(1, 60_000, flatOut) }).tips).toEqual([]);
  });

  it.each([
    [66_000, 1],
    [66_001, 0],
  ])('for a lap of %i ms beside one of 60 s gives %i tips', (timeMs, tipCount) => {
    expect(getTips([personalBest, createLap(2, timeMs, EARLY_BRAKING)]).tips).toHaveLength(
      tipCount,
    );
  });

  it.each([
    [64_200, 'personalBest', 1],
    [64_201, 'sessionBestOffPace', 0],
  ])('compares a session whose best is %i ms with the %s', (timeMs, reference, tipCount) => {
    const sessionTips = getTips([createLap(1, timeMs, EARLY_BRAKING)]);

    expect([sessionTips.reference, sessionTips.tips.length]).toEqual([reference, tipCount]);
  });

  it.each([
    [5, null],
    [4.9, 'lowSampleRate'],
  ])('at %d Hz has the reason %s', (sampleRateHz, reason) => {
    expect(getTips([createLap(1, 60_200, EARLY_BRAKING)], { sampleRateHz }).noTipsReason).toBe(
      reason,
    );
  });

  it('ignores invalid laps', () => {
    const lap: ScoredLap = {
      ...createLap(1, 60_200, EARLY_BRAKING),
      invalidReason: 'userExcluded',
    };

    expect(getTips([lap]).noTipsReason).toBe('noValidLap');
  });

  it('says when the only lap is the reference', () => {
    expect(getTips([personalBest]).noTipsReason).toBe('noLapToCompare');
  });
});

describe('tips from samples', () => {
  function listTipKinds(changes: LapChange[]): [TipKind, number][] {
    const { scoredLaps } = analyzeScript({ laps: [{ changes }] }, track);
    return getTips(scoredLaps, { personalBest: standardLap }).tips.map((tip) => [
      tip.kind,
      tip.cornerIndex,
    ]);
  }

  it.each<[TipKind, LapChange[]]>([
    ['earlyBraking', [{ kind: 'earlyBraking', cornerIndex: 1, distanceM: 12 }]],
    ['lowMinSpeed', [{ kind: 'lowMinSpeed', cornerIndex: 1, fraction: 0.08 }]],
    ['lowExit', [{ kind: 'lowExit', cornerIndex: 1, fraction: 0.08 }]],
    [
      'tightLine',
      [
        { kind: 'line', cornerIndex: 1, addedLengthM: -2 },
        { kind: 'lowMinSpeed', cornerIndex: 1, fraction: 0.12 },
      ],
    ],
  ])('name a scripted %s and its corner', (kind, changes) => {
    expect(listTipKinds(changes)).toEqual([[kind, 1]]);
  });

  it.each<[string, LapChange[]]>([
    ['alone', []],
    ['once, before early braking', [{ kind: 'earlyBraking', cornerIndex: 2, distanceM: 15 }]],
  ])('count the straight after a low exit %s', (_, laterChanges) => {
    const changes: LapChange[] = [
      { kind: 'lowExit', cornerIndex: 1, fraction: 0.1 },
      ...laterChanges,
    ];
    const { scoredLaps, lapTimesMs } = analyzeScript({ laps: [{ changes }] }, track);

    const { tips } = getTips(scoredLaps, { personalBest: standardLap });

    // The script loses a few percent more after the next brake point.
    const explainedFraction = sum(tips, (tip) => tip.gainMs) / (lapTimesMs[0]! - 60_000);
    expect(explainedFraction).toBeCloseTo(0.97, 1);
  });

  it.each([
    ['both laps', 5],
    ['only the early lap', -5],
  ])('name early braking where the start line is in the braking zone of %s', (_, offsetM) => {
    const lineM = BASE_CIRCUIT.corners[1]!.brakeIndex + offsetM;
    const movedTrack = { ...track, layout: moveStartLine(layout, lineM) };
    const changes: LapChange[] = [{ kind: 'earlyBraking', cornerIndex: 1, distanceM: 15 }];
    const { scoredLaps } = analyzeScript({ laps: [{}, {}, { changes }, {}] }, movedTrack);

    const { tips } = getTips(scoredLaps.slice(1), {
      layout: movedTrack.layout,
      personalBest: null,
    });

    expect(tips).toMatchObject([
      {
        kind: 'earlyBraking',
        cornerIndex: 0,
        sectorIndex: 0,
        difference: expect.closeTo(15, -0.7),
      },
    ]);
  });

  it('name light, early braking on a ring without distinct bends', () => {
    // 0.15 g from 72 to 43 km/h, 150 m after the line; 15 m earlier in the second lap.
    const recording = simulateRing(3100, (distanceM) => {
      const lapDistanceM = distanceM % RING_LENGTH_M;
      const brakePointM = Math.floor(distanceM / RING_LENGTH_M) === 1 ? 135 : 150;
      const brakingSquared = 20 ** 2 - 3 * (lapDistanceM - brakePointM);
      const accelerationSquared = 12 ** 2 + 6 * (lapDistanceM - 260);
      return Math.sqrt(clampValue(Math.max(brakingSquared, accelerationSquared), 12 ** 2, 20 ** 2));
    });
    const session = analyzeSamples(recording);

    const { tips } = getTips(session.scoredLaps, { layout: session.layout!, personalBest: null });

    expect(tips).toMatchObject([{ kind: 'earlyBraking', sectorIndex: 0 }]);
  });

  it('are absent for braking 8 m earlier', () => {
    expect(listTipKinds([{ kind: 'earlyBraking', cornerIndex: 1, distanceM: 8 }])).toEqual([]);
  });
});

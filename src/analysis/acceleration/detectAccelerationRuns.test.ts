import { ZERO_TO_100_SCRIPT } from '@dev/simulator/scripts';
import {
  createConstantRun,
  createRealisticRun,
  simulateAcceleration,
  STANDSTILL_PHASE,
  type AccelerationScript,
  type SpeedPhase,
} from '@dev/simulator/simulateAcceleration';

import type { AccelerationResult, AccelerationTest } from '@/types/acceleration';

import { detectAccelerationRuns } from './detectAccelerationRuns';
import { computeSplits } from './runTrace';

/** The script's acceleration, in m/s². */
const ACCELERATION = 100 / 3.6 / 4.2;

function computeTimeOverDistance(distanceM: number): number {
  return 1000 * Math.sqrt((2 * distanceM) / ACCELERATION);
}

function detectRuns(
  script: Partial<AccelerationScript>,
  test: AccelerationTest = '0-100',
): AccelerationResult[] {
  return detectAccelerationRuns(simulateAcceleration({ ...ZERO_TO_100_SCRIPT, ...script }), test);
}

function sumDurations(phases: SpeedPhase[]): number {
  return phases.reduce((sum, phase) => sum + phase.durationMs, 0);
}

describe('timing', () => {
  describe.each([10, 20, 25])('at %d Hz', (sampleRateHz) => {
    it.each<[AccelerationTest, number]>([
      ['0-50', 2100],
      ['0-100', 4200],
      ['100-200', 4200],
      ['0-60mph', 42 * 96.56064],
      ['eighth-mile', computeTimeOverDistance(201.168)],
      ['quarter-mile', computeTimeOverDistance(402.336)],
    ])('times %s within 1 ms of the arithmetic', (test, expectedMs) => {
      const runs = detectRuns({ sampleRateHz }, test);

      expect(runs).toHaveLength(1);
      expect(Math.abs(runs[0]!.resultMs - expectedMs)).toBeLessThanOrEqual(1);
    });
  });

  it.each([0.5, 0.8, 1.1])('times a %f g launch with gear changes within 10 ms', (launchG) => {
    const phases = createRealisticRun(launchG);
    const finishIndex = phases.findIndex((phase) => phase.endSpeedKmh === 100);

    const [run] = detectRuns({ phases });

    const expectedMs = sumDurations(phases.slice(1, finishIndex + 1));
    expect(Math.abs(run!.resultMs - expectedMs)).toBeLessThanOrEqual(10);
  });

  it('times 0–100 within 20 ms under 0.15 km/h of speed noise, for 200 seeds', () => {
    const errorsMs = Array.from({ length: 200 }, (_, seed) =>
      Math.abs(detectRuns({ speedNoiseKmh: 0.15, seed })[0]!.resultMs - 4200),
    );

    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(20);
  });

  it('starts at most 300 ms before the first sample above 2 km/h', () => {
    const [run] = detectRuns({ phases: createConstantRun(20_000, 60) }, '0-50');

    expect(run!.trace[1]!.elapsedMs).toBe(300);
  });

  it('gives the speed at the finish as the trap speed', () => {
    const [run] = detectRuns({}, 'quarter-mile');

    expect(run!.trapKmh).toBeCloseTo(3.6 * Math.sqrt(2 * ACCELERATION * 402.336), 1);
  });

  it('measures the distance', () => {
    const [run] = detectRuns({});

    expect(run!.distanceM).toBeCloseTo((ACCELERATION * 4.2 ** 2) / 2, 1);
  });

  it('measures the peak acceleration', () => {
    const [run] = detectRuns({});

    expect(run!.peakG).toBeCloseTo(ACCELERATION / 9.80665, 2);
  });

  it('finds each of several runs', () => {
    const runs = detectRuns({ phases: [...createConstantRun(4200), ...createConstantRun(5100)] });

    expect(runs.map((run) => run.resultMs)).toEqual([4200, 5100]);
  });
});

describe('splits', () => {
  it('gives the time to each intermediate speed', () => {
    const splits = computeSplits(detectRuns({})[0]!.trace, '0-100');

    expect(splits.map((split) => Math.round(split.elapsedMs))).toEqual([840, 1680, 2520, 3360]);
  });

  it('gives the 60 ft time of a quarter mile', () => {
    const [split] = computeSplits(detectRuns({}, 'quarter-mile')[0]!.trace, 'quarter-mile');

    expect(split!.elapsedMs).toBeCloseTo(computeTimeOverDistance(18.288), 0);
  });
});

describe('validity', () => {
  it.each([
    [2, null],
    [2.01, 'weakGps'],
  ])('at hdop %f gives the invalid reason %s', (hdop, invalidReason) => {
    expect(detectRuns({ hdop })).toMatchObject([{ invalidReason }]);
  });

  it('marks a run invalid for one sample with a high hdop', () => {
    const recording = simulateAcceleration(ZERO_TO_100_SCRIPT);
    recording.hdop[100] = 2.5;

    expect(detectAccelerationRuns(recording, '0-100')).toMatchObject([
      { invalidReason: 'weakGps' },
    ]);
  });

  it.each([
    [300, null],
    [350, 'sampleGap'],
  ])('with samples %d ms apart gives the invalid reason %s', (durationMs, invalidReason) => {
    expect(detectRuns({ gaps: [{ startMs: 5000, durationMs }] })).toMatchObject([
      { resultMs: 4200, invalidReason },
    ]);
  });

  it('marks a run invalid when a gap hides the launch', () => {
    expect(detectRuns({ gaps: [{ startMs: 2900, durationMs: 500 }] })).toMatchObject([
      { invalidReason: 'sampleGap' },
    ]);
  });

  it('ignores a gap after the finish', () => {
    expect(detectRuns({ gaps: [{ startMs: 8000, durationMs: 1000 }] })).toMatchObject([
      { invalidReason: null },
    ]);
  });
});

describe('false runs', () => {
  const launch = { durationMs: 5000, endSpeedKmh: 120 };

  it.each<AccelerationTest>(['0-50', '0-100', 'quarter-mile'])(
    'finds no %s run when the speed drops to 0 for one sample at 100 km/h',
    (test) => {
      const recording = simulateAcceleration({
        phases: [
          { durationMs: 1, endSpeedKmh: 100 },
          { durationMs: 30_000, endSpeedKmh: 101 },
        ],
      });
      recording.speedKmh[60] = 0;

      expect(detectAccelerationRuns(recording, test)).toEqual([]);
    },
  );

  it('times a run through a one-sample speed dropout', () => {
    const recording = simulateAcceleration(ZERO_TO_100_SCRIPT);
    recording.speedKmh[120] = 0;

    expect(detectAccelerationRuns(recording, '0-100')).toMatchObject([{ resultMs: 4200 }]);
  });

  it.each([30, 110])('does not take a jump from rest to %d km/h as a launch', (endSpeedKmh) => {
    const phases = [STANDSTILL_PHASE, { durationMs: 1, endSpeedKmh }, launch];

    expect(detectRuns({ phases })).toEqual([]);
  });

  it('finds no run after less than 1 s at rest', () => {
    expect(detectRuns({ phases: [{ durationMs: 800, endSpeedKmh: 0 }, launch] })).toEqual([]);
  });

  it('finds no run that starts from a creep', () => {
    const creep = [1000, 2000].map((durationMs) => ({ durationMs, endSpeedKmh: 5 }));

    expect(detectRuns({ phases: [STANDSTILL_PHASE, ...creep, launch] })).toEqual([]);
  });

  it('re-arms after an abandoned run', () => {
    const phases = [...createConstantRun(4000, 60), ...createConstantRun(4200)];

    expect(detectRuns({ phases })).toMatchObject([{ resultMs: 4200 }]);
  });

  it('finds no run when the vehicle set off during a long gap', () => {
    expect(detectRuns({ gaps: [{ startMs: 2000, durationMs: 4000 }] })).toEqual([]);
  });

  it('finds no run across a logger restart', () => {
    const recording = simulateAcceleration({ ...ZERO_TO_100_SCRIPT, firstSampleTimeMs: 60_000 });
    recording.t.set(
      recording.t.slice(100).map((t) => t - 65_000),
      100,
    );

    expect(detectAccelerationRuns(recording, '0-100')).toEqual([]);
  });
});

import type { InvalidReason } from '@/types/analysis';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import type { LapChange } from '@dev/simulator/lapChanges';
import { createStandardLaps } from '@dev/simulator/scripts';
import { simulateSession, type LapScript } from '@dev/simulator/simulateRecording';
import { analyzeSamples, analyzeScript, createKnownTrack } from '@dev/testing/analysisFixtures';
import { editSamples, moveSample } from '@dev/testing/sampleEdits';

const track = createKnownTrack(BASE_CIRCUIT);
const PIT_LANE_RANGE = { startM: 900, endM: 1100 };

/** Returns the reasons of five laps, of which the third follows `lap`. */
function listReasons(lap: LapScript, sampleRateHz = 20): (InvalidReason | null)[] {
  return analyzeScript({ laps: [{}, {}, lap, {}, {}], sampleRateHz }, track).invalidReasons;
}

function createPitLane(offsetM: number): LapChange {
  return { kind: 'detour', range: PIT_LANE_RANGE, offsetM, speedLimitKmh: 30 };
}

describe('lap validity', () => {
  it.each([
    { sampleRateHz: 20, durationMs: 1000, reason: null },
    { sampleRateHz: 20, durationMs: 1050, reason: 'gpsGap' },
    { sampleRateHz: 1, durationMs: 2000, reason: null },
    { sampleRateHz: 1, durationMs: 3000, reason: 'gpsGap' },
  ])(
    'is $reason for a gap of $durationMs ms at $sampleRateHz Hz',
    ({ sampleRateHz, durationMs, reason }) => {
      const gaps = [{ startMs: 80_000, durationMs }];

      const session = analyzeScript({ laps: createStandardLaps(2), sampleRateHz, gaps }, track);

      expect(session.invalidReasons).toEqual([reason, null]);
    },
  );

  it.each([
    [179_900, null],
    [180_100, 'lapTimeOutlier'],
  ])('for a lap of %i ms at a median of 60 s is %s', (lapTimeMs, reason) => {
    expect(listReasons({ lapTimeMs })[2]).toBe(reason);
  });

  it.each([
    [15, null],
    [17, 'offTrack'],
  ])('for a line %i m from the path is %s', (offsetM, reason) => {
    const changes: LapChange[] = [
      { kind: 'detour', range: { startM: 5, endM: 70 }, offsetM: -offsetM },
    ];

    expect(listReasons({ changes })).toEqual([null, null, reason, null, null]);
  });

  it('is vehicleStopped after a spin to standstill, and spares the lap before', () => {
    const changes: LapChange[] = [{ kind: 'stop', atM: 120, durationMs: 2000 }];

    expect(listReasons({ changes })).toEqual([null, null, 'vehicleStopped', null, null]);
  });

  it('is vehicleStopped for a stop in a pit lane that misses the line', () => {
    const changes: LapChange[] = [
      createPitLane(-25),
      { kind: 'stop', atM: 1000, durationMs: 40_000 },
    ];

    expect(listReasons({ changes })).toEqual([null, null, 'vehicleStopped', null]);
  });

  it.each([980, 1020])(
    'fails both laps at a pit lane across the line, with a stop at %i m',
    (atM) => {
      const changes: LapChange[] = [createPitLane(-8), { kind: 'stop', atM, durationMs: 10_000 }];

      expect(listReasons({ changes })).toEqual([
        null,
        null,
        'vehicleStopped',
        'vehicleStopped',
        null,
      ]);
    },
  );

  it('fails both laps at a drive through a pit lane across the line', () => {
    expect(listReasons({ changes: [createPitLane(-8)] })).toEqual([
      null,
      null,
      'offTrack',
      'offTrack',
      null,
    ]);
  });

  it('accepts a wide line across the start line at full speed', () => {
    const changes: LapChange[] = [{ kind: 'detour', range: PIT_LANE_RANGE, offsetM: -8 }];

    expect(listReasons({ changes })).toEqual(Array(5).fill(null));
  });

  it.each([20, 1])('is offTrack for a 250 m shortcut at %i Hz', (sampleRateHz) => {
    const changes: LapChange[] = [{ kind: 'shortcut', range: { startM: 330, endM: 680 } }];

    expect(listReasons({ changes }, sampleRateHz)).toEqual([null, null, 'offTrack', null, null]);
  });

  it('accepts the scatter of a 1 Hz phone', () => {
    const { recording } = simulateSession({ laps: createStandardLaps(3), sampleRateHz: 1 });
    const scattered = editSamples(recording, (sample, index) =>
      index % 60 === 20 ? moveSample(sample, { eastM: 22, northM: 12 }) : sample,
    );

    expect(analyzeSamples(scattered, track).invalidReasons).toEqual([null, null, null]);
  });
});

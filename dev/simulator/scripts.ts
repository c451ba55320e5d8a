import type { Recording } from '@/types/recording';

import { ASHDOWN_PARK, BASE_CIRCUIT, FOXHOLLOW_KART_TRACK } from './circuits';
import { createSectorLoss } from './lapChanges';
import {
  createConstantRun,
  createRealisticRun,
  simulateAcceleration,
  type AccelerationScript,
} from './simulateAcceleration';
import { simulateRecording, type LapScript, type RecordingScript } from './simulateRecording';
import { createRealisticScript } from './trackDay';

/** Returns `lapCount` standard laps. */
export function createStandardLaps(lapCount: number): LapScript[] {
  return Array.from({ length: lapCount }, () => ({}));
}

export const THREE_LAP_TIMES_MS = [61_237, 60_000, 60_684];

export const THREE_LAP_SCRIPT: RecordingScript = {
  laps: THREE_LAP_TIMES_MS.map((lapTimeMs) => ({ lapTimeMs })),
};

/** Lap 1 takes 60.000 s. Lap 2 loses 300 ms in sector 2. */
export const SLOW_SECTOR_SCRIPT: RecordingScript = {
  laps: [{}, { changes: [createSectorLoss(BASE_CIRCUIT, 1, 300)] }],
};

/** Lap 1 takes 60.000 s. Lap 2 brakes 15 m earlier in sector 1. */
export const EARLY_BRAKING_SCRIPT: RecordingScript = {
  laps: [{}, { changes: [{ kind: 'earlyBraking', cornerIndex: 1, distanceM: 15 }] }],
};

export const ZERO_TO_100_TIME_MS = 4200;

/** Continues to 270 km/h, so that it completes all six tests. */
export const ZERO_TO_100_SCRIPT: AccelerationScript = {
  phases: createConstantRun(ZERO_TO_100_TIME_MS),
};

/** What the fake logger can stream, by name. */
export const STREAM_SCRIPTS = {
  threeLaps: () => simulateRecording(THREE_LAP_SCRIPT),
  slowSector: () => simulateRecording(SLOW_SECTOR_SCRIPT),
  earlyBraking: () => simulateRecording(EARLY_BRAKING_SCRIPT),
  bikeSession: () =>
    simulateRecording(
      createRealisticScript({ circuit: ASHDOWN_PARK, lapCount: 5, faultScale: 0.8, seed: 21 }),
    ),
  kartSession: () =>
    simulateRecording({
      ...createRealisticScript({
        circuit: FOXHOLLOW_KART_TRACK,
        lapCount: 8,
        faultScale: 0.7,
        seed: 22,
      }),
      isLeaning: false,
    }),
  zeroTo100: () => simulateAcceleration(ZERO_TO_100_SCRIPT),
  realisticLaunch: () =>
    simulateAcceleration({ phases: createRealisticRun(0.8), speedNoiseKmh: 0.15 }),
  launchWithGpsGap: () =>
    simulateAcceleration({
      phases: createRealisticRun(0.8),
      gaps: [{ startMs: 4000, durationMs: 500 }],
    }),
} satisfies Record<string, () => Recording>;

export type StreamScriptName = keyof typeof STREAM_SCRIPTS;

import { randomUUID } from 'node:crypto';

import type { Seed, SeedSession } from '@dev/seed/applySeed';
import { createSampleVehicle } from '@dev/seed/createSampleVehicle';
import { createRealisticRun, simulateAcceleration } from '@dev/simulator/simulateAcceleration';
import { simulateRecording, simulateRoute } from '@dev/simulator/simulateRecording';
import { createTrackDaySessions } from '@dev/simulator/trackDay';
import { fromByteArray } from 'base64-js';

import { detectAccelerationRuns } from '@/analysis/acceleration/detectAccelerationRuns';
import { encodeSampleFile } from '@/formats/sampleFile';
import { ACCELERATION_TESTS, type AccelerationRun } from '@/types/acceleration';
import type { Recording } from '@/types/recording';

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const BIKE = createSampleVehicle({
  id: '0b0e7c52-6f0c-4a53-9a55-0d8f3c1b0001',
  tyres: 'Pirelli Supercorsa SC1',
});

export const CAR = createSampleVehicle({
  id: '0b0e7c52-6f0c-4a53-9a55-0d8f3c1b0002',
  type: 'car',
  name: 'Miata',
  make: 'Mazda',
  model: 'MX-5',
  year: 2016,
  engineCc: 1998,
  powerHp: 160,
  weightKg: 1058,
});

/** An open road, on which no track is found. */
export function simulateRoad(): Recording {
  return simulateRoute([
    [0, 0, 0],
    [400, 0, 40],
    [500, 300, 60],
    [200, 500, 25],
    [700, 700, 0],
  ]);
}

/** By default the session is on `BIKE` and began an hour ago. */
export function createSeedSession(
  recording: Recording,
  overrides: Partial<SeedSession> = {},
): SeedSession {
  return {
    sampleFileBase64: fromByteArray(encodeSampleFile(recording)),
    vehicleId: BIKE.id,
    startedAtMs: Date.now() - 60 * MINUTE_MS,
    ...overrides,
  };
}

/** Two vehicles, and the bike's sessions on two named tracks over two past days. */
export function createTrackDaySeed(): Pick<Seed, 'vehicles' | 'sessions'> {
  const firstDayMs = new Date().setUTCHours(0, 0, 0, 0) - 2 * DAY_MS;
  const sessions = createTrackDaySessions().map((session) =>
    createSeedSession(simulateRecording(session.script), {
      trackName: session.trackName,
      startedAtMs:
        firstDayMs + session.dayIndex * DAY_MS + session.minutesAfterMidnight * MINUTE_MS,
    }),
  );
  return { vehicles: [BIKE, CAR], sessions };
}

/** One run of every acceleration test, an hour ago. */
export function createAccelerationRuns(vehicleId: string): AccelerationRun[] {
  const recording = simulateAcceleration({ phases: createRealisticRun(0.8) });
  const createdAtMs = Date.now() - 60 * MINUTE_MS;
  return ACCELERATION_TESTS.flatMap((test) =>
    detectAccelerationRuns(recording, test).map((result) => ({
      ...result,
      id: randomUUID(),
      vehicleId,
      test,
      createdAtMs,
      note: '',
    })),
  );
}

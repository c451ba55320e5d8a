import { toByteArray } from 'base64-js';

import type { Adapters } from '@/adapters/adapters';
import { insertAccelerationRun } from '@/database/accelerationRunRepository';
import { insertVehicle } from '@/database/vehicleRepository';
import { createServiceContext, type ServiceContext } from '@/services/serviceContext';
import { saveSession } from '@/services/sessions/saveSession';
import { loadSettings, type Settings, updateSettings } from '@/stores/settingsStore';
import type { AccelerationRun } from '@/types/acceleration';
import type { Vehicle } from '@/types/vehicle';

import { convertToReceivedSession } from './convertToReceivedSession';

const DAY_MS = 86_400_000;

export interface SeedSession {
  sampleFileBase64: string;
  vehicleId: string;
  startedAtMs: number;
  trackName?: string;
  /** Makes it a received session. */
  senderHandle?: string;
  /** Stores this many copies, each a day before the previous one. */
  copyCount?: number;
}

export interface Seed {
  settings: Partial<Settings>;
  vehicles: Vehicle[];
  sessions: SeedSession[];
  accelerationRuns?: AccelerationRun[];
  /** Overwrites the stored schema version, as a newer release of the app would. */
  schemaVersion?: number;
}

/** Stores `seed` through the app's own services, before the app starts. */
export async function applySeed(adapters: Adapters, seed: Seed): Promise<void> {
  await loadSettings();
  updateSettings(seed.settings);
  const context = await createServiceContext(adapters);
  for (const vehicle of seed.vehicles) await insertVehicle(context.database, vehicle);
  for (const session of seed.sessions) await storeSession(context, session);
  for (const run of seed.accelerationRuns ?? []) await insertAccelerationRun(context.database, run);
  if (seed.schemaVersion !== undefined) {
    await context.database.runStatement(`PRAGMA user_version = ${seed.schemaVersion}`);
  }
}

async function storeSession(
  context: ServiceContext,
  { sampleFileBase64, senderHandle, copyCount = 1, ...session }: SeedSession,
): Promise<void> {
  const sampleFileBytes = toByteArray(sampleFileBase64);
  for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
    const startedAtMs = session.startedAtMs - copyIndex * DAY_MS;
    const sessionId = await saveSession(context, { ...session, startedAtMs, sampleFileBytes });
    if (senderHandle) await convertToReceivedSession(context, sessionId, senderHandle);
  }
}

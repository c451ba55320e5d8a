import { toByteArray } from 'base64-js';

import type { Adapters } from '@/adapters/adapters';
import { insertVehicle } from '@/database/vehicleRepository';
import { createServiceContext } from '@/services/serviceContext';
import { saveSession } from '@/services/sessions/saveSession';
import { loadSettings, type Settings, updateSettings } from '@/stores/settingsStore';
import type { Vehicle } from '@/types/vehicle';

import { convertToReceivedSession } from './convertToReceivedSession';

export interface SeedSession {
  sampleFileBase64: string;
  vehicleId: string;
  startedAtMs: number;
  trackName?: string;
  /** Makes it a received session. */
  senderHandle?: string;
}

export interface Seed {
  settings: Partial<Settings>;
  vehicles: Vehicle[];
  sessions: SeedSession[];
}

/** Stores `seed` through the app's own services, before the app starts. */
export async function applySeed(adapters: Adapters, seed: Seed): Promise<void> {
  await loadSettings();
  updateSettings(seed.settings);
  const context = await createServiceContext(adapters);
  for (const vehicle of seed.vehicles) await insertVehicle(context.database, vehicle);
  for (const { sampleFileBase64, senderHandle, ...session } of seed.sessions) {
    const sampleFileBytes = toByteArray(sampleFileBase64);
    const sessionId = await saveSession(context, { ...session, sampleFileBytes });
    if (senderHandle) await convertToReceivedSession(context, sessionId, senderHandle);
  }
}

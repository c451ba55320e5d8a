import { toByteArray } from 'base64-js';

import type { Adapters } from '@/adapters/adapters';
import { insertVehicle } from '@/database/vehicleRepository';
import { createServiceContext } from '@/services/serviceContext';
import { saveSession } from '@/services/sessions/saveSession';
import { loadSettings, type Settings, updateSettings } from '@/stores/settingsStore';
import type { Vehicle } from '@/types/vehicle';

export interface SeedSession {
  sampleFileBase64: string;
  vehicleId: string;
  startedAtMs: number;
  trackName?: string;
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
  for (const { sampleFileBase64, ...session } of seed.sessions) {
    await saveSession(context, { ...session, sampleFileBytes: toByteArray(sampleFileBase64) });
  }
}

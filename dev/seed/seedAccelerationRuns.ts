import { detectAccelerationRuns } from '@/analysis/acceleration/detectAccelerationRuns';
import { insertAccelerationRun } from '@/database/accelerationRunRepository';
import type { ServiceContext } from '@/services/serviceContext';

import { createRealisticRun, simulateAcceleration } from '../simulator/simulateAcceleration';

const RUN_INTERVAL_MS = 5 * 60_000;
const RUN_PLANS = [
  { launchG: 0.72, hdop: 0.9, note: '' },
  { launchG: 0.83, hdop: 2.6, note: '' },
  { launchG: 0.75, hdop: 0.9, note: 'Stock gearing' },
  { launchG: 0.78, hdop: 0.8, note: '−1 front sprocket' },
];

/** Gives the vehicle a history of 0–100 and quarter-mile runs that ends 5 minutes ago. */
export async function seedAccelerationRuns(
  context: ServiceContext,
  vehicleId: string,
): Promise<void> {
  for (const [index, { launchG, hdop, note }] of RUN_PLANS.entries()) {
    const phases = createRealisticRun(launchG);
    const recording = simulateAcceleration({ phases, hdop, speedNoiseKmh: 0.15, seed: index });
    const createdAtMs = Date.now() - (RUN_PLANS.length - index) * RUN_INTERVAL_MS;
    for (const test of ['0-100', 'quarter-mile'] as const) {
      for (const result of detectAccelerationRuns(recording, test)) {
        const run = { ...result, id: context.createId(), vehicleId, test, createdAtMs, note };
        await insertAccelerationRun(context.database, run);
      }
    }
  }
}

import { randomBytes } from 'node:crypto';

import type { SqlConnection } from '@/adapters/sqlConnection';
import { insertVehicle } from '@/database/vehicleRepository';
import { createServiceContext, type ServiceContext } from '@/services/serviceContext';
import type { Vehicle } from '@/types/vehicle';

import { createSampleVehicle } from '../seed/createSampleVehicle';
import { MemoryFileStore } from './MemoryFileStore';
import { openSqlJsConnection } from './sqlJsConnection';

export interface TestContext extends ServiceContext {
  fileStore: MemoryFileStore;
  reportedErrors: unknown[];
}

/** Creates a service context on real SQLite and in-memory files. */
export async function createTestContext(connection?: SqlConnection): Promise<TestContext> {
  const fileStore = new MemoryFileStore();
  const reportedErrors: unknown[] = [];
  const context = await createServiceContext({
    openSqlConnection: async () => connection ?? openSqlJsConnection(),
    fileStore,
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    crashReporter: { reportError: (error) => reportedErrors.push(error) },
  });
  return { ...context, fileStore, reportedErrors };
}

export async function insertTestVehicle(
  context: ServiceContext,
  overrides: Partial<Vehicle> = {},
): Promise<Vehicle> {
  const vehicle = createSampleVehicle({ id: context.createId(), ...overrides });
  await insertVehicle(context.database, vehicle);
  return vehicle;
}

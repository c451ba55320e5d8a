import type { Vehicle } from '@/types/vehicle';

import { insertTestVehicle } from './createTestContext';
import { LoggerHarness } from './LoggerHarness';

/** Gives each test of a file a new harness with one vehicle, and fails it on a crash report. */
export function setUpLoggerHarness(
  onCreate: (fixture: { harness: LoggerHarness; vehicle: Vehicle }) => void,
): void {
  let harness: LoggerHarness;
  beforeEach(async () => {
    harness = await LoggerHarness.create();
    onCreate({ harness, vehicle: await insertTestVehicle(harness.context) });
  });
  afterEach(() => {
    harness.dispose();
    expect(harness.context.reportedErrors).toEqual([]);
  });
}

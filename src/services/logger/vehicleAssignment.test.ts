import { insertTestVehicle } from '@dev/testing/createTestContext';
import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import { storeSession } from '@dev/testing/storedSessions';

import { deleteVehicle } from '@/database/vehicleRepository';
import type { Vehicle } from '@/types/vehicle';

let harness: LoggerHarness;
let vehicle: Vehicle;
setUpLoggerHarness((fixture) => ({ harness, vehicle } = fixture));

beforeEach(async () => {
  await harness.pairLogger();
  await harness.runtime.assignment.assignVehicle(vehicle.id);
  await harness.advanceTime(1000);
});

async function assignKartOutOfRange(): Promise<Vehicle> {
  const kart = await insertTestVehicle(harness.context, { name: 'Rental 9', type: 'kart' });
  harness.logger.settings.setState({ isInRange: false });
  await harness.advanceTime(60_000);
  await harness.runtime.assignment.assignVehicle(kart.id);
  await harness.advanceTime(60_000);
  return kart;
}

async function returnToRange(): Promise<void> {
  await harness.advanceTime(60_000);
  harness.logger.settings.setState({ isInRange: true });
  await harness.waitForIdleSync();
}

describe('vehicle assignment', () => {
  it('is stored on the logger', () => {
    expect(harness.logger.assignedVehicleId).toBe(vehicle.id);
  });

  it('is pending while the logger is out of range', async () => {
    const kart = await assignKartOutOfRange();

    const expectedSnapshot = { vehicleId: kart.id, isPending: true };
    expect(harness.runtime.assignment.store.getState()).toEqual(expectedSnapshot);
  });

  it('reaches the logger at the next connection, also after a launch', async () => {
    const kart = await assignKartOutOfRange();

    await harness.restartApp();
    await returnToRange();

    expect(harness.logger.assignedVehicleId).toBe(kart.id);
  });

  it('is cleared in the app and on the logger when the vehicle is deleted', async () => {
    await deleteVehicle(harness.context.database, vehicle.id);
    await harness.advanceTime(1000);

    expect(harness.runtime.assignment.store.getState().vehicleId).toBeNull();
    expect(harness.logger.assignedVehicleId).toBeNull();
  });

  it('applies to a session recorded after an assignment made while disconnected', async () => {
    const kart = await assignKartOutOfRange();
    storeSession(harness, { vehicleId: vehicle.id });

    await returnToRange();

    expect(await harness.listSessions()).toMatchObject([{ vehicleId: kart.id }]);
  });

  it('does not apply to a session recorded before it', async () => {
    storeSession(harness, { vehicleId: vehicle.id });
    await assignKartOutOfRange();

    await returnToRange();

    expect(await harness.listSessions()).toMatchObject([{ vehicleId: vehicle.id }]);
  });
});

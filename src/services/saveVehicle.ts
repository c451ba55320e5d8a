import { insertVehicle, updateVehicle } from '@/database/vehicleRepository';
import type { VehicleSpecification } from '@/types/vehicle';

import type { ServiceContext } from './serviceContext';

/** Creates the vehicle when `vehicleId` is null; returns its id. */
export async function saveVehicle(
  { database, createId }: ServiceContext,
  vehicleId: string | null,
  specification: VehicleSpecification,
): Promise<string> {
  if (vehicleId !== null) {
    await updateVehicle(database, vehicleId, specification);
    return vehicleId;
  }
  const vehicle = { ...specification, id: createId(), createdAtMs: Date.now() };
  await insertVehicle(database, vehicle);
  return vehicle.id;
}

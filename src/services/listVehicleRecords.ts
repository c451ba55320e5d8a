import { listAccelerationBests } from '@/database/accelerationRunRepository';
import { listPersonalBests } from '@/database/personalBestRepository';
import { listVehicleSessionCounts } from '@/database/sessionRepository';
import { listVehicles } from '@/database/vehicleRepository';
import type { AccelerationBest } from '@/types/acceleration';
import type { PersonalBest } from '@/types/session';
import type { Vehicle } from '@/types/vehicle';

import type { ServiceContext } from './serviceContext';

/** A vehicle with what it has achieved. */
export interface VehicleRecord {
  vehicle: Vehicle;
  sessionCount: number;
  lapCount: number;
  personalBests: PersonalBest[];
  accelerationBests: AccelerationBest[];
}

export async function listVehicleRecords({ database }: ServiceContext): Promise<VehicleRecord[]> {
  const [vehicles, sessionCounts, personalBests, accelerationBests] = await Promise.all([
    listVehicles(database),
    listVehicleSessionCounts(database),
    listPersonalBests(database),
    listAccelerationBests(database),
  ]);
  return vehicles.map((vehicle) => {
    const isOfVehicle = ({ vehicleId }: { vehicleId: string }): boolean => vehicleId === vehicle.id;
    const { sessionCount = 0, lapCount = 0 } = sessionCounts.find(isOfVehicle) ?? {};
    return {
      vehicle,
      sessionCount,
      lapCount,
      personalBests: personalBests.filter(isOfVehicle),
      accelerationBests: accelerationBests.filter(isOfVehicle),
    };
  });
}

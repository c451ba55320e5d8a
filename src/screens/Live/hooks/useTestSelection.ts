import { useState } from 'react';

import { DEFAULT_ACCELERATION_TESTS } from '@/constants/acceleration';
import { useFormatters } from '@/hooks/useFormatters';
import { useAssignedVehicleId } from '@/hooks/useLogger';
import { useVehicles } from '@/hooks/useVehicles';
import type { AccelerationTest } from '@/types/acceleration';
import type { Vehicle } from '@/types/vehicle';

export interface TestSelection {
  test: AccelerationTest;
  vehicle: Vehicle | null;
  selectTest(test: AccelerationTest): void;
  selectVehicle(vehicleId: string): void;
}

/** Until the user chooses, the vehicle is the logger's, or the only one in the garage. */
export function useTestSelection(): TestSelection {
  const { unitSystem } = useFormatters();
  const vehicles = useVehicles().data ?? [];
  const assignedVehicleId = useAssignedVehicleId();
  const [selectedTest, selectTest] = useState<AccelerationTest | null>(null);
  const [selectedVehicleId, selectVehicle] = useState<string | null>(null);
  const vehicle =
    vehicles.find(({ id }) => id === selectedVehicleId) ??
    vehicles.find(({ id }) => id === assignedVehicleId) ??
    (vehicles.length === 1 ? vehicles[0]! : null);
  const test = selectedTest ?? DEFAULT_ACCELERATION_TESTS[unitSystem];
  return { test, vehicle, selectTest, selectVehicle };
}

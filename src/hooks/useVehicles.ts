import type { UseQueryResult } from '@tanstack/react-query';

import { findVehicle, listVehicles } from '@/database/vehicleRepository';
import type { Vehicle } from '@/types/vehicle';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useDatabaseQuery(['vehicles'], ({ database }) => listVehicles(database));
}

/** The data is null without `vehicleId`, or once that vehicle is deleted. */
export function useVehicle(vehicleId: string | undefined): UseQueryResult<Vehicle | null> {
  return useDatabaseQuery(['vehicle', vehicleId], async ({ database }) =>
    vehicleId ? findVehicle(database, vehicleId) : null,
  );
}

import type { UseQueryResult } from '@tanstack/react-query';

import { listVehicleRecords, type VehicleRecord } from '@/services/listVehicleRecords';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useVehicleRecords(): UseQueryResult<VehicleRecord[]> {
  return useDatabaseQuery(['vehicleRecords'], listVehicleRecords);
}

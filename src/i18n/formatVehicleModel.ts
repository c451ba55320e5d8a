import type { VehicleSpecification } from '@/types/vehicle';

/** "2019 Yamaha YZF-R6"; empty when the vehicle has none of the three. */
export function formatVehicleModel({ year, make, model }: VehicleSpecification): string {
  return [year, make, model].filter(Boolean).join(' ');
}

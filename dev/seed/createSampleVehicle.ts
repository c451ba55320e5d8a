import type { Vehicle } from '@/types/vehicle';

export function createSampleVehicle(overrides: Partial<Vehicle> & Pick<Vehicle, 'id'>): Vehicle {
  return {
    type: 'bike',
    name: 'Track R6',
    make: 'Yamaha',
    model: 'YZF-R6',
    year: 2019,
    engineCc: 599,
    powerHp: 118,
    weightKg: 190,
    tyres: null,
    notes: null,
    createdAtMs: Date.now(),
    ...overrides,
  };
}

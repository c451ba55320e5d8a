export const VEHICLE_TYPES = ['bike', 'kart', 'quad', 'car'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];

export interface VehicleSpecification {
  type: VehicleType;
  name: string;
  make: string;
  model: string;
  year: number | null;
  engineCc: number | null;
  powerHp: number | null;
  weightKg: number | null;
  tyres: string | null;
  notes: string | null;
}

export interface Vehicle extends VehicleSpecification {
  id: string;
  createdAtMs: number;
}

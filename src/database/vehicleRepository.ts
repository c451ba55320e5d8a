import type { SqlValue } from '@/adapters/sqlConnection';
import type { Vehicle, VehicleSpecification } from '@/types/vehicle';

import { getFirstRow, type SqlExecutor } from './database';

const SELECT_VEHICLES = `
  SELECT id, type, name, make, model, year, engine_cc AS engineCc, power_hp AS powerHp,
    weight_kg AS weightKg, tyres, notes, created_at_ms AS createdAtMs
  FROM vehicles`;

export function listVehicles(executor: SqlExecutor): Promise<Vehicle[]> {
  return executor.getRows(`${SELECT_VEHICLES} ORDER BY created_at_ms, rowid`);
}

export function findVehicle(executor: SqlExecutor, vehicleId: string): Promise<Vehicle | null> {
  return getFirstRow(executor, `${SELECT_VEHICLES} WHERE id = ?`, [vehicleId]);
}

export function insertVehicle(executor: SqlExecutor, vehicle: Vehicle): Promise<void> {
  return executor.runStatement(
    `INSERT INTO vehicles
      (type, name, make, model, year, engine_cc, power_hp, weight_kg, tyres, notes, id, created_at_ms)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listSpecificationValues(vehicle), vehicle.id, vehicle.createdAtMs],
  );
}

export function updateVehicle(
  executor: SqlExecutor,
  vehicleId: string,
  specification: VehicleSpecification,
): Promise<void> {
  return executor.runStatement(
    `UPDATE vehicles SET type = ?, name = ?, make = ?, model = ?, year = ?, engine_cc = ?,
      power_hp = ?, weight_kg = ?, tyres = ?, notes = ?
    WHERE id = ?`,
    [...listSpecificationValues(specification), vehicleId],
  );
}

export function deleteVehicle(executor: SqlExecutor, vehicleId: string): Promise<void> {
  return executor.runStatement('DELETE FROM vehicles WHERE id = ?', [vehicleId]);
}

function listSpecificationValues(specification: VehicleSpecification): SqlValue[] {
  const { type, name, make, model, year, engineCc, powerHp, weightKg, tyres, notes } =
    specification;
  return [type, name, make, model, year, engineCc, powerHp, weightKg, tyres, notes];
}

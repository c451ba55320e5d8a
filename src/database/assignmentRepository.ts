import { getFirstRow, type SqlExecutor } from './database';

export interface VehicleAssignment {
  id: number;
  /** Null when the assignment was cleared or its vehicle deleted. */
  vehicleId: string | null;
  appliedAtMs: number | null;
}

/** Returns the newest assignment, of those made by `atMs` when it is given. */
export function findAssignment(
  executor: SqlExecutor,
  serial: string,
  atMs = Number.MAX_SAFE_INTEGER,
): Promise<VehicleAssignment | null> {
  return getFirstRow(
    executor,
    `SELECT id, vehicle_id AS vehicleId, applied_at_ms AS appliedAtMs FROM vehicle_assignments
    WHERE serial = ? AND assigned_at_ms <= ? ORDER BY id DESC LIMIT 1`,
    [serial, atMs],
  );
}

export function insertAssignment(
  executor: SqlExecutor,
  assignment: { serial: string; vehicleId: string | null; assignedAtMs: number },
): Promise<void> {
  return executor.runStatement(
    'INSERT INTO vehicle_assignments (serial, vehicle_id, assigned_at_ms) VALUES (?, ?, ?)',
    [assignment.serial, assignment.vehicleId, assignment.assignedAtMs],
  );
}

export function markAssignmentApplied(
  executor: SqlExecutor,
  assignmentId: number,
  appliedAtMs: number,
): Promise<void> {
  return executor.runStatement('UPDATE vehicle_assignments SET applied_at_ms = ? WHERE id = ?', [
    appliedAtMs,
    assignmentId,
  ]);
}

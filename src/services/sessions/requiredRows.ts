import type { SqlExecutor } from '@/database/database';
import { findSession } from '@/database/sessionRepository';
import { findTrack } from '@/database/trackRepository';
import { findVehicle } from '@/database/vehicleRepository';
import type { Session, Track } from '@/types/session';
import type { Vehicle } from '@/types/vehicle';

import { SessionError } from './sessionError';

export async function requireOwnSession(
  executor: SqlExecutor,
  sessionId: string,
): Promise<Session> {
  return requireOwnRow(await findSession(executor, sessionId), `Session ${sessionId}`);
}

export async function requireOwnTrack(executor: SqlExecutor, trackId: string): Promise<Track> {
  return requireOwnRow(await findTrack(executor, trackId), `Track ${trackId}`);
}

export async function requireVehicle(executor: SqlExecutor, vehicleId: string): Promise<Vehicle> {
  const vehicle = await findVehicle(executor, vehicleId);
  if (!vehicle) throw new SessionError('vehicleNotFound', `Vehicle ${vehicleId} does not exist`);
  return vehicle;
}

function requireOwnRow<Row extends Session | Track>(row: Row | null, description: string): Row {
  if (!row) throw new SessionError('notFound', `${description} does not exist`);
  if (row.source !== 'own') {
    throw new SessionError('readOnly', `${description} has source ${row.source} and is read-only`);
  }
  return row;
}

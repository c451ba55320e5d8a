import type { FirmwareRelease } from '@/api/schemas';

import { getFirstRow, type SqlExecutor } from './database';

/** An image that was sent for installation, and whose outcome the app has not seen yet. */
export interface PendingFirmwareUpdate {
  serial: string;
  fromVersion: string;
  toVersion: string;
}

export function findPendingUpdate(
  executor: SqlExecutor,
  serial: string,
): Promise<PendingFirmwareUpdate | null> {
  return getFirstRow(
    executor,
    `SELECT serial, from_version AS fromVersion, to_version AS toVersion
    FROM pending_firmware_updates WHERE serial = ?`,
    [serial],
  );
}

export function upsertPendingUpdate(
  executor: SqlExecutor,
  { serial, fromVersion, toVersion }: PendingFirmwareUpdate,
): Promise<void> {
  return executor.runStatement(
    'REPLACE INTO pending_firmware_updates (serial, from_version, to_version) VALUES (?, ?, ?)',
    [serial, fromVersion, toVersion],
  );
}

export function deletePendingUpdate(executor: SqlExecutor, serial: string): Promise<void> {
  return executor.runStatement('DELETE FROM pending_firmware_updates WHERE serial = ?', [serial]);
}

export async function findLatestRelease(executor: SqlExecutor): Promise<FirmwareRelease | null> {
  const row = await getFirstRow<{ releaseJson: string }>(
    executor,
    'SELECT release_json AS releaseJson FROM latest_firmware_release',
  );
  return row && JSON.parse(row.releaseJson);
}

/** Null records that the server publishes no release. */
export function updateLatestRelease(
  executor: SqlExecutor,
  release: FirmwareRelease | null,
): Promise<void> {
  return executor.runStatement(
    'REPLACE INTO latest_firmware_release (id, release_json) VALUES (1, ?)',
    [JSON.stringify(release)],
  );
}

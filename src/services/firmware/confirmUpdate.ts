import { deletePendingUpdate, type PendingFirmwareUpdate } from '@/database/firmwareRepository';
import { LoggerError } from '@/logger/loggerErrors';
import type { LoggerStatus } from '@/types/logger';

import { isLinkUp, type LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { compareVersions } from './compareVersions';
import { pollForResult } from './pollForResult';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const RESTART_TIMEOUT_MS = 90_000;

export type UpdateOutcome = 'succeeded' | 'failed';

/**
 * Confirms the new image if the logger runs it. Returns null, and keeps the update pending, when
 * the logger does not give the outcome.
 */
export async function confirmUpdate(
  { database }: ServiceContext,
  connection: LoggerConnection,
  update: PendingFirmwareUpdate,
): Promise<UpdateOutcome | null> {
  const isNewVersion = ({ firmwareVersion }: LoggerStatus): boolean =>
    compareVersions(firmwareVersion, update.toVersion) === 0;
  try {
    let status = await connection.sendRequest('getStatus', {});
    if (status.serial !== update.serial) return null;
    const isOnTrial = isNewVersion(status) && !status.isFirmwareConfirmed;
    if (isOnTrial) {
      await connection.sendRequest('confirmFirmware', {});
      status = await connection.sendRequest('getStatus', {});
    }
    if (isNewVersion(status) && !status.isFirmwareConfirmed) return null;
    await deletePendingUpdate(database, update.serial);
    // When both images have one version, only the trial distinguishes an installation from a revert.
    const isDistinct = isOnTrial || compareVersions(update.fromVersion, update.toVersion) !== 0;
    return isNewVersion(status) && isDistinct ? 'succeeded' : 'failed';
  } catch (error) {
    if (error instanceof LoggerError) return null;
    throw error;
  }
}

/** Waits until the logger drops the link to swap its images. */
export async function waitForShutdown(connection: LoggerConnection): Promise<void> {
  await pollForResult(() => !isLinkUp(connection.store.getState().state), SHUTDOWN_TIMEOUT_MS);
}

/** Returns null after a timeout. The update then stays pending for a later connection to confirm. */
export function waitForOutcome(
  context: ServiceContext,
  connection: LoggerConnection,
  update: PendingFirmwareUpdate,
): Promise<UpdateOutcome | null> {
  return pollForResult(() => {
    connection.reconnectNow();
    return confirmUpdate(context, connection, update);
  }, RESTART_TIMEOUT_MS);
}

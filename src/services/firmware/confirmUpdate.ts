import { deletePendingUpdate, type PendingFirmwareUpdate } from '@/database/firmwareRepository';
import { LoggerError } from '@/logger/loggerErrors';
import type { LoggerStatus } from '@/types/logger';
import { waitForDelay } from '@/utils/steps';

import { isLinkUp, type LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { compareVersions } from './compareVersions';

const POLL_INTERVAL_MS = 500;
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
    if (isNewVersion(status) && !status.isFirmwareConfirmed) {
      await connection.sendRequest('confirmFirmware', {});
      status = await connection.sendRequest('getStatus', {});
    }
    if (isNewVersion(status) && !status.isFirmwareConfirmed) return null;
    await deletePendingUpdate(database, update.serial);
    return isNewVersion(status) ? 'succeeded' : 'failed';
  } catch (error) {
    if (error instanceof LoggerError) return null;
    throw error;
  }
}

/** Waits until the logger drops the link to swap its images. */
export async function waitForShutdown(connection: LoggerConnection): Promise<void> {
  const deadlineMs = Date.now() + SHUTDOWN_TIMEOUT_MS;
  while (isLinkUp(connection.store.getState().state) && Date.now() < deadlineMs) {
    await waitForDelay(POLL_INTERVAL_MS);
  }
}

/** After a timeout the update stays pending, and a later connection can still confirm it. */
export async function waitForOutcome(
  context: ServiceContext,
  connection: LoggerConnection,
  update: PendingFirmwareUpdate,
): Promise<UpdateOutcome> {
  const deadlineMs = Date.now() + RESTART_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const outcome = await confirmUpdate(context, connection, update);
    if (outcome) return outcome;
    await waitForDelay(POLL_INTERVAL_MS);
    connection.reconnectNow();
  }
  return 'failed';
}

import { listLoggerDownloads } from '@/database/downloadRepository';
import { isRefusal } from '@/logger/loggerErrors';
import type { StoredSession } from '@/types/logger';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { fetchStoredSessions, getSessionKey } from './storedSessions';

/** Returns the sessions on the logger that this phone has imported. */
export async function fetchErasableSessions(
  { database }: ServiceContext,
  connection: LoggerConnection,
): Promise<StoredSession[]> {
  const { serial } = await connection.sendRequest('getStatus', {});
  const sessions = await fetchStoredSessions(connection);
  const downloads = await listLoggerDownloads(database, serial);
  const importedKeys = new Set(
    downloads.filter(({ state }) => state === 'imported').map(getSessionKey),
  );
  return sessions.filter((session) => importedKeys.has(getSessionKey(session)));
}

export async function eraseStoredSessions(
  connection: LoggerConnection,
  sessions: StoredSession[],
): Promise<void> {
  for (const { sid, crc32 } of sessions) {
    try {
      await connection.sendRequest('eraseSession', { sid, crc32 });
    } catch (error) {
      if (!isRefusal(error, 'unknownSession')) throw error;
    }
  }
  await connection.sendRequest('getStatus', {});
}

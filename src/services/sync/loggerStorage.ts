import { listLoggerDownloads } from '@/database/downloadRepository';
import { isRefusal } from '@/logger/loggerErrors';
import type { Download, StoredSession } from '@/types/logger';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { fetchStoredSessions, getSessionKey } from './storedSessions';

/** Returns the sessions on the logger that this phone has imported. */
export function fetchErasableSessions(
  context: ServiceContext,
  connection: LoggerConnection,
): Promise<StoredSession[]> {
  return fetchSessionsInState(context, connection, 'imported');
}

/** Counts the sessions on the logger of which this phone has no complete copy. */
export async function countUnsyncedSessions(
  context: ServiceContext,
  connection: LoggerConnection,
): Promise<number> {
  return (await fetchSessionsInState(context, connection, 'pending')).length;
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

/** A session without a download counts as 'pending'. */
async function fetchSessionsInState(
  { database }: ServiceContext,
  connection: LoggerConnection,
  state: Download['state'],
): Promise<StoredSession[]> {
  const { serial } = await connection.sendRequest('getStatus', {});
  const sessions = await fetchStoredSessions(connection);
  const downloads = await listLoggerDownloads(database, serial);
  const stateByKey = new Map(
    downloads.map((download) => [getSessionKey(download), download.state]),
  );
  return sessions.filter(
    (session) => (stateByKey.get(getSessionKey(session)) ?? 'pending') === state,
  );
}

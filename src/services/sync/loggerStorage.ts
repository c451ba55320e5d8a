import { isRefusal } from '@/logger/loggerErrors';
import type { Download, StoredSession } from '@/types/logger';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { isPhoneCopyLost, listStoredDownloads } from './phoneCopies';
import { fetchStoredSessions } from './storedSessions';

/** Sessions that one confirmation erases. The phone has no copy of an 'unusable' one. */
export interface ErasableGroup {
  kind: 'imported' | 'unusable';
  sessions: StoredSession[];
}

/** Returns no empty group, and no imported session whose copy on the phone is lost. */
export async function fetchErasableGroups(
  context: ServiceContext,
  connection: LoggerConnection,
): Promise<ErasableGroup[]> {
  const { downloads } = await fetchStorageContents(context, connection);
  const imported: Download[] = [];
  for (const download of downloads.filter(({ state }) => state === 'imported')) {
    if (!(await isPhoneCopyLost(context, download))) imported.push(download);
  }
  const unusable = downloads.filter(({ state }) => state === 'rejected' || state === 'corrupt');
  const groups: ErasableGroup[] = [
    { kind: 'imported', sessions: imported },
    { kind: 'unusable', sessions: unusable },
  ];
  return groups.filter(({ sessions }) => sessions.length > 0);
}

/** Counts the sessions on the logger that a sync would download. */
export async function countUnsyncedSessions(
  context: ServiceContext,
  connection: LoggerConnection,
): Promise<number> {
  const { sessionCount, downloads } = await fetchStorageContents(context, connection);
  return sessionCount - downloads.filter(({ state }) => state !== 'pending').length;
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

async function fetchStorageContents(
  context: ServiceContext,
  connection: LoggerConnection,
): Promise<{ sessionCount: number; downloads: Download[] }> {
  const { serial } = await connection.sendRequest('getStatus', {});
  const storedSessions = await fetchStoredSessions(connection);
  const downloads = await listStoredDownloads(context, serial, storedSessions);
  return { sessionCount: storedSessions.length, downloads };
}

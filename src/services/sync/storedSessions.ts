import { findAssignment } from '@/database/assignmentRepository';
import type { SqlExecutor } from '@/database/database';
import { deleteDownload, insertDownload, listLoggerDownloads } from '@/database/downloadRepository';
import type { CommandReply } from '@/logger/commands';
import { isTimeout } from '@/logger/loggerErrors';
import type { StoredSession } from '@/types/logger';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';

/** A receiver without the date reports 1980, or a date 19.6 years early after a week rollover. */
const EARLIEST_PLAUSIBLE_START_MS = Date.UTC(2020, 0, 1);
const CLOCK_TOLERANCE_MS = 24 * 60 * 60 * 1000;
const MAX_PAGE_ATTEMPTS = 3;

export async function fetchStoredSessions(connection: LoggerConnection): Promise<StoredSession[]> {
  const sessions: StoredSession[] = [];
  for (let afterSid = 0; ;) {
    const page = await fetchPage(connection, afterSid);
    sessions.push(...page.sessions.filter((session) => session !== null));
    if (!page.nextAfterSid || page.nextAfterSid <= afterSid) return sessions;
    afterSid = page.nextAfterSid;
  }
}

/** Adds a download for each new session, and drops the pending ones that the logger has erased. */
export async function registerStoredSessions(
  { database }: ServiceContext,
  serial: string,
  sessions: StoredSession[],
): Promise<void> {
  const downloads = await listLoggerDownloads(database, serial);
  const knownKeys = new Set(downloads.map(getSessionKey));
  const storedKeys = new Set(sessions.map(getSessionKey));
  const newSessions = sessions.filter((session) => !knownKeys.has(getSessionKey(session)));
  const erasedDownloads = downloads.filter(
    (download) => download.state === 'pending' && !storedKeys.has(getSessionKey(download)),
  );
  if (newSessions.length === 0 && erasedDownloads.length === 0) return;

  await database.runTransaction(async (transaction) => {
    for (const { id } of erasedDownloads) await deleteDownload(transaction, id);
    for (const session of newSessions) await registerSession(transaction, serial, session);
  });
}

/** Identifies a session on one logger; a sid alone can repeat after the logger is reset. */
export function getSessionKey({ sid, crc32 }: Pick<StoredSession, 'sid' | 'crc32'>): string {
  return `${sid}:${crc32}`;
}

async function fetchPage(
  connection: LoggerConnection,
  afterSid: number,
): Promise<CommandReply<'listSessions'>> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await connection.sendRequest('listSessions', { afterSid });
    } catch (error) {
      if (!isTimeout(error) || attemptNumber === MAX_PAGE_ATTEMPTS) throw error;
    }
  }
}

async function registerSession(
  transaction: SqlExecutor,
  serial: string,
  session: StoredSession,
): Promise<void> {
  const { startedAtMs } = session;
  if (!isPlausibleStart(startedAtMs)) {
    return insertDownload(transaction, { ...session, serial, startedAtMs: Date.now() });
  }
  // An assignment that had not reached the logger when it started recording overrides its own.
  const assignment = await findAssignment(transaction, serial, startedAtMs);
  const wasPending = assignment !== null && (assignment.appliedAtMs ?? Infinity) > startedAtMs;
  const { vehicleId } = wasPending ? assignment : session;
  return insertDownload(transaction, { ...session, serial, startedAtMs, vehicleId });
}

function isPlausibleStart(startedAtMs: number | null): startedAtMs is number {
  if (startedAtMs === null) return false;
  return (
    startedAtMs >= EARLIEST_PLAUSIBLE_START_MS && startedAtMs <= Date.now() + CLOCK_TOLERANCE_MS
  );
}

import { listLoggerDownloads, requeueDownload } from '@/database/downloadRepository';
import { findSession } from '@/database/sessionRepository';
import type { Download, StoredSession } from '@/types/logger';

import type { ServiceContext } from '../serviceContext';
import { findSampleFileFault } from '../sessions/sampleFiles';
import { getReceivedBytes } from './partialFiles';
import { getSessionKey } from './storedSessions';

/** Returns the downloads of `storedSessions`, and none for a session that is not registered. */
export async function listStoredDownloads(
  { database }: ServiceContext,
  serial: string,
  storedSessions: StoredSession[],
): Promise<Download[]> {
  const storedKeys = new Set(storedSessions.map(getSessionKey));
  const downloads = await listLoggerDownloads(database, serial);
  return downloads.filter((download) => storedKeys.has(getSessionKey(download)));
}

/** True when the phone should hold the samples of `download`, and their file is absent or damaged. */
export async function isPhoneCopyLost(
  context: ServiceContext,
  download: Download,
): Promise<boolean> {
  const { state, sessionId, sizeBytes } = download;
  if (state === 'downloaded') return (await getReceivedBytes(context, download)) !== sizeBytes;
  if (state !== 'imported' || sessionId === null) return false;
  const session = await findSession(context.database, sessionId);
  return session !== null && (await findSampleFileFault(context, session)) !== null;
}

/** Makes pending again the downloads whose copy is lost, and with `retriesCorrupt` the corrupt ones. */
export async function requeueDownloads(
  context: ServiceContext,
  downloads: Download[],
  retriesCorrupt: boolean,
): Promise<void> {
  for (const download of downloads) {
    const isRetried = retriesCorrupt && download.state === 'corrupt';
    if (isRetried || (await isPhoneCopyLost(context, download))) {
      await requeueDownload(context.database, download);
    }
  }
}

import {
  findDownload,
  markDownloadImported,
  updateDownloadState,
} from '@/database/downloadRepository';
import { SampleFileError } from '@/formats/sampleFile';
import type { Download } from '@/types/logger';

import { isDeletedRun } from '../logger/recordedRuns';
import { saveLoggerRecording } from '../logger/saveLoggerRecording';
import type { ServiceContext } from '../serviceContext';
import { SessionError } from '../sessions/sessionError';
import { getPartialFilePath } from './partialFiles';

export type RejectionReason = 'tooLong' | 'noSamples' | 'damaged';

export type ImportOutcome =
  /** `sessionId` is null when the user had already deleted this run. */
  | { status: 'imported'; sessionId: string | null }
  | { status: 'rejected'; rejectionReason: RejectionReason }
  | { status: 'needsVehicle' };

/** Turns a verified download into a session. Its state commits with the session's rows. */
export async function importDownload(
  context: ServiceContext,
  downloadId: number,
): Promise<ImportOutcome> {
  const download = await findDownload(context.database, downloadId);
  if (download?.state !== 'downloaded') {
    throw new Error(
      `Expected download ${downloadId} in state downloaded, found ${download?.state}`,
    );
  }
  const outcome = await saveDownload(context, download).catch(classifyRefusal);
  if (outcome.status === 'needsVehicle') return outcome;
  if (outcome.status === 'rejected') {
    await updateDownloadState(context.database, downloadId, 'rejected');
  }
  await context.fileStore.deleteFile(getPartialFilePath(download)).catch(context.reportError);
  return outcome;
}

async function saveDownload(context: ServiceContext, download: Download): Promise<ImportOutcome> {
  const sampleFileBytes = await context.fileStore.readFile(getPartialFilePath(download));
  if (await isDeletedRun(context, { ...download, sampleFileBytes })) {
    await updateDownloadState(context.database, download.id, 'imported');
    return { status: 'imported', sessionId: null };
  }
  const sessionId = await saveLoggerRecording(
    context,
    { ...download, sampleFileBytes },
    (transaction, savedId) => markDownloadImported(transaction, download.id, savedId),
  );
  return { status: 'imported', sessionId };
}

/** Rethrows every error that may not recur in a later attempt or a newer app. */
function classifyRefusal(error: unknown): ImportOutcome {
  const code =
    error instanceof SessionError || error instanceof SampleFileError ? error.code : null;
  if (code === 'vehicleNotFound') return { status: 'needsVehicle' };
  if (code === 'tooLong' || code === 'noSamples' || code === 'damaged') {
    return { status: 'rejected', rejectionReason: code };
  }
  throw error;
}

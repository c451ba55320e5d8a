import { deleteSessionRow, findSession, listTrackSessions } from '@/database/sessionRepository';
import { deleteTrackRow, deleteUnusedTracks } from '@/database/trackRepository';

import type { ServiceContext } from '../serviceContext';
import { deleteSampleFiles } from './sampleFiles';
import { runWithSessionLock } from './sessionLock';

/** A received session takes its private track and its reference session with it. */
export function deleteSession(context: ServiceContext, sessionId: string): Promise<void> {
  return runWithSessionLock(context, async () => {
    const session = await findSession(context.database, sessionId);
    if (!session) return;
    if (session.source !== 'own' && session.trackId !== null) {
      await deleteTrackAndFiles(context, session.trackId);
      return;
    }
    await context.database.runTransaction(async (transaction) => {
      await deleteSessionRow(transaction, sessionId);
      await deleteUnusedTracks(transaction);
    });
    await deleteSampleFiles(context, [session.sampleFilePath]);
  });
}

/** Deletes the track with all of its sessions. */
export function deleteTrack(context: ServiceContext, trackId: string): Promise<void> {
  return runWithSessionLock(context, () => deleteTrackAndFiles(context, trackId));
}

async function deleteTrackAndFiles(context: ServiceContext, trackId: string): Promise<void> {
  const sessions = await listTrackSessions(context.database, trackId);
  await deleteTrackRow(context.database, trackId);
  await deleteSampleFiles(
    context,
    sessions.map((session) => session.sampleFilePath),
  );
}

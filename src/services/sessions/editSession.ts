import { updateSessionNote, updateSessionVehicle } from '@/database/sessionRepository';
import { deleteUnusedTracks, upsertTrack } from '@/database/trackRepository';

import type { ServiceContext } from '../serviceContext';
import { createOwnTrack } from './createTrack';
import { requireDetectedLayout } from './layoutDrafts';
import { requireOwnSession, requireOwnTrack, requireVehicle } from './requiredRows';
import { readSessionRecording } from './sampleFiles';
import { analyzeSessionOnTrack, writeAnalysisResult } from './sessionAnalysis';
import { SessionError } from './sessionError';
import { runWithSessionLock } from './sessionLock';

export const MAX_NOTE_LENGTH = 500;

export function setSessionNote(
  context: ServiceContext,
  sessionId: string,
  note: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await requireOwnSession(transaction, sessionId);
    await updateSessionNote(transaction, sessionId, note.trim().slice(0, MAX_NOTE_LENGTH));
  });
}

export function setSessionVehicle(
  context: ServiceContext,
  sessionId: string,
  vehicleId: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await requireOwnSession(transaction, sessionId);
    const vehicle = await requireVehicle(transaction, vehicleId);
    await updateSessionVehicle(transaction, sessionId, vehicle);
  });
}

/**
 * Times the session on the track `trackId`, or, when it is null, on a new track detected from the
 * session. Refuses a track on which the session has no lap.
 */
export function moveSessionToTrack(
  context: ServiceContext,
  sessionId: string,
  trackId: string | null,
): Promise<void> {
  return runWithSessionLock(context, async () => {
    const session = await requireOwnSession(context.database, sessionId);
    const recording = await readSessionRecording(context, session);
    const track = await (trackId === null
      ? createOwnTrack(context, await requireDetectedLayout(recording))
      : requireOwnTrack(context.database, trackId));
    const result = await analyzeSessionOnTrack(recording, track);
    if (result.laps.length === 0) {
      throw new SessionError('noLapsOnTrack', `Session ${sessionId} has no lap on ${track.id}`);
    }
    await context.database.runTransaction(async (transaction) => {
      if (trackId === null) await upsertTrack(transaction, track);
      await writeAnalysisResult(transaction, session, result);
      await deleteUnusedTracks(transaction);
    });
  });
}

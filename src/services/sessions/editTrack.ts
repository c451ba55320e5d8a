import { deleteSessionLaps } from '@/database/lapRepository';
import { listTrackSessions } from '@/database/sessionRepository';
import { updateTrackName, upsertTrack } from '@/database/trackRepository';
import type { TrackLayout } from '@/types/analysis';
import type { Session, Track } from '@/types/session';
import { waitForDelay } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { assignSessionsToNewTrack } from './assignSessionsToNewTrack';
import { createOwnTrack, createTrack, normalizeTrackName } from './createTrack';
import { isUnreadableRecordingError } from './reanalyzeSession';
import { requireOwnSession, requireOwnTrack } from './requiredRows';
import { readSessionRecording } from './sampleFiles';
import {
  type AnalysisResult,
  analyzeSessionOnTrack,
  type ProgressListener,
  writeAnalysisResult,
} from './sessionAnalysis';
import { runWithSessionLock } from './sessionLock';

export interface TrackSetup {
  name: string;
  layout: TrackLayout;
  /** Lets a session with an unreadable file lose its laps, instead of rejecting the change. */
  dropsUnreadableLaps?: boolean;
  onProgress?: ProgressListener;
}

export class UnreadableSessionsError extends Error {
  constructor(readonly sessionIds: string[]) {
    super(`The sample files of sessions ${sessionIds.join(', ')} are unreadable`);
    this.name = 'UnreadableSessionsError';
  }
}

/** The rest of the progress is the commit. */
const ANALYSIS_PROGRESS_SHARE = 0.9;

export function renameTrack(context: ServiceContext, trackId: string, name: string): Promise<void> {
  return runWithSessionLock(context, async () => {
    await requireOwnTrack(context.database, trackId);
    await updateTrackName(context.database, trackId, normalizeTrackName(name));
  });
}

/** Confirms the track. A changed layout re-analyses all of its sessions, or none of them. */
export function saveTrackSetup(
  context: ServiceContext,
  trackId: string,
  setup: TrackSetup,
): Promise<void> {
  return runWithSessionLock(context, async () => {
    const track = await requireOwnTrack(context.database, trackId);
    const isLayoutChanged = JSON.stringify(track.layout) !== JSON.stringify(setup.layout);
    const sessions = isLayoutChanged ? await listTrackSessions(context.database, trackId) : [];
    await commitTrackSetup(context, track, sessions, setup);
  });
}

/** Creates a confirmed track for a session that has none. */
export function saveNewTrackSetup(
  context: ServiceContext,
  sessionId: string,
  setup: TrackSetup,
): Promise<void> {
  return runWithSessionLock(context, async () => {
    const session = await requireOwnSession(context.database, sessionId);
    const track = await createOwnTrack(context, setup.layout);
    await commitTrackSetup(context, track, [session], setup);
    await assignSessionsToNewTrack(context, track, session.sampleRateHz).catch(context.reportError);
  });
}

async function commitTrackSetup(
  context: ServiceContext,
  previousTrack: Track,
  sessions: readonly Session[],
  { name, layout, dropsUnreadableLaps = false, onProgress }: TrackSetup,
): Promise<void> {
  const track = createTrack({ ...previousTrack, name, layout, isConfirmed: true });
  const results = await analyzeSessions(context, track, sessions, (progress) =>
    onProgress?.(progress * ANALYSIS_PROGRESS_SHARE),
  );
  const unreadableIds = sessions.map(({ id }) => id).filter((id) => !results.has(id));
  if (unreadableIds.length > 0 && !dropsUnreadableLaps) {
    throw new UnreadableSessionsError(unreadableIds);
  }

  await context.database.runTransaction(async (transaction) => {
    await upsertTrack(transaction, track);
    for (const session of sessions) {
      const result = results.get(session.id);
      if (result) await writeAnalysisResult(transaction, session, result);
      else await deleteSessionLaps(transaction, session.id);
    }
  });
  onProgress?.(1);
}

/** Returns the results by session id, without the sessions whose file is unreadable. */
async function analyzeSessions(
  context: ServiceContext,
  track: Track,
  sessions: readonly Session[],
  onProgress: ProgressListener,
): Promise<Map<string, AnalysisResult>> {
  const results = new Map<string, AnalysisResult>();
  for (const [index, session] of sessions.entries()) {
    try {
      const recording = await readSessionRecording(context, session);
      const result = await analyzeSessionOnTrack(recording, track, (progress) =>
        onProgress((index + progress) / sessions.length),
      );
      results.set(session.id, result);
    } catch (error) {
      if (!isUnreadableRecordingError(error)) throw error;
    }
    onProgress((index + 1) / sessions.length);
    // A short session is analysed within one time slice, which alone would never yield to the UI.
    await waitForDelay(0);
  }
  return results;
}

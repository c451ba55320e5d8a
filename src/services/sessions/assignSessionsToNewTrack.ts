import { analyzeRecording } from '@/analysis/analyzeRecording';
import { hasDetailedSampleRate } from '@/analysis/samples/sampleRate';
import { countValidLaps, isNearTrack } from '@/analysis/track/matchTrack';
import { listSessionLaps } from '@/database/lapRepository';
import { listTrackSessions } from '@/database/sessionRepository';
import { deleteTrackRow, listTracks } from '@/database/trackRepository';
import type { Session, Track } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { setMissingTrackName } from './createTrack';
import { isRouteNearTrack } from './outline';
import { isUnreadableRecordingError, reanalyzeSession } from './reanalyzeSession';
import { readSessionRecording } from './sampleFiles';
import { type AnalysisResult, createAnalysisResult, writeAnalysisResult } from './sessionAnalysis';

/**
 * Moves the earlier sessions that were driven on `newTrack` to it. `sampleRateHz` is that of the
 * recording that its path comes from. The caller holds the session lock.
 */
export async function assignSessionsToNewTrack(
  context: ServiceContext,
  newTrack: Track,
  sampleRateHz: number,
): Promise<void> {
  for (const session of await listTrackSessions(context.database, null)) {
    if (session.source === 'own' && isRouteNearTrack(session.routeOutline, newTrack.layout)) {
      await reanalyzeSession(context, session);
    }
  }
  if (!hasDetailedSampleRate(sampleRateHz)) return;
  for (const track of await listTracks(context.database)) {
    const isCandidate = track.id !== newTrack.id && !track.isConfirmed;
    if (isCandidate && isNearTrack(newTrack.layout, track.layout.centroid)) {
      await mergeLowRateTrack(context, track, newTrack);
    }
  }
}

/**
 * A path from fixes under 5 Hz can be too coarse for a logger's session to match it. Such a track
 * is replaced by `newTrack`, if every one of its sessions matches that and keeps its valid laps.
 */
async function mergeLowRateTrack(
  context: ServiceContext,
  track: Track,
  newTrack: Track,
): Promise<void> {
  const sessions = await listTrackSessions(context.database, track.id);
  if (sessions.some((session) => hasDetailedSampleRate(session.sampleRateHz))) return;
  const results = new Map<Session, AnalysisResult>();
  for (const session of sessions) {
    const result = await analyzeIfMatching(context, session, newTrack);
    const storedLaps = await listSessionLaps(context.database, session.id);
    if (!result || countValidLaps(result) < countValidLaps({ laps: storedLaps })) return;
    results.set(session, result);
  }
  if (results.size === 0) return;
  await context.database.runTransaction(async (transaction) => {
    for (const [session, result] of results) {
      await writeAnalysisResult(transaction, session, result);
    }
    await setMissingTrackName(transaction, newTrack.id, track.name);
    await deleteTrackRow(transaction, track.id);
  });
}

/** Returns null when the session does not match `track`, or its file is unreadable. */
async function analyzeIfMatching(
  context: ServiceContext,
  session: Session,
  track: Track,
): Promise<AnalysisResult | null> {
  try {
    const recording = await readSessionRecording(context, session);
    const analysis = await runCooperatively(analyzeRecording(recording, [track]));
    if (analysis.matchedTrackId === null) return null;
    return createAnalysisResult(recording, analysis, track.id);
  } catch (error) {
    if (isUnreadableRecordingError(error)) return null;
    throw error;
  }
}

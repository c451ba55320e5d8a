import { analyzeOnTrack } from '@/analysis/analyzeRecording';
import { isSameCircuit } from '@/analysis/track/matchTrack';
import { listTrackSessions } from '@/database/sessionRepository';
import { listTracks } from '@/database/trackRepository';
import type { TrackLayout } from '@/types/analysis';
import type { LapOption } from '@/types/comparison';
import type { Session, Track } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { readSessionRecording } from '../sessions/sampleFiles';

/** Returns the received sessions driven on the circuit of an own track, newest first. */
export async function listReceivedSessions(
  { database }: ServiceContext,
  track: Track,
): Promise<Session[]> {
  if (track.source !== 'own') return [];
  const sessions: Session[] = [];
  for (const receivedTrack of await listTracks(database, 'received')) {
    if (!isSameCircuit(track.layout, receivedTrack.layout)) continue;
    sessions.push(...(await listTrackSessions(database, receivedTrack.id)));
  }
  return sessions
    .filter((session) => session.source === 'received')
    .sort((first, second) => second.startedAtMs - first.startedAtMs);
}

/**
 * Times a received session against the user's own lines. The sender's start line may be anywhere
 * on the circuit, so this reads the whole recording. It stores nothing.
 */
export async function retimeReceivedSession(
  context: ServiceContext,
  session: Session,
  layout: TrackLayout,
): Promise<LapOption[]> {
  const recording = await readSessionRecording(context, session);
  const { laps, gpsOffset } = await runCooperatively(analyzeOnTrack(recording, layout));
  const retimedSession = { ...session, gpsOffset };
  return laps.map((lap) => ({
    id: `${session.id}:${lap.number}`,
    number: lap.number,
    timeMs: lap.timeMs,
    invalidReason: lap.detectedInvalidReason,
    isPersonalBest: false,
    session: retimedSession,
    retimedLap: lap,
  }));
}

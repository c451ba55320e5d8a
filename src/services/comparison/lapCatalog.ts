import { findBestLap } from '@/analysis/scoring/lapStatistics';
import { listLapSummaries } from '@/database/lapRepository';
import { findSession, listTrackSessions } from '@/database/sessionRepository';
import type { LapOption } from '@/types/comparison';
import type { LapSummary, Session, Track } from '@/types/session';

import type { ServiceContext } from '../serviceContext';
import { loadSessionScoring, type SessionScoring } from '../sessions/sessionScoring';

/**
 * `references` covers the session and those that it is scored against, which is enough to open
 * Compare. `track` covers every session of the track, which in a season is thousands of laps.
 */
type CatalogScope = 'references' | 'track';

export interface LapCatalog {
  session: Session;
  track: Track;
  /** The stored laps in scope: the session's own first, then the newest session's. */
  options: LapOption[];
  /** The personal best, or the sender's reference lap for a received session. */
  referenceLapId: string | null;
  /** When the session holds the personal best: the lap that it beat. */
  previousBestLapId: string | null;
}

function findPersonalBestIds(laps: LapSummary[]): Set<string | undefined> {
  // Of equal laps, the one driven first is the best.
  const oldestFirst = [...laps].sort((first, second) => first.startedAtMs - second.startedAtMs);
  const vehicleIds = new Set(laps.flatMap((lap) => lap.vehicleId ?? []));
  return new Set(
    Array.from(
      vehicleIds,
      (vehicleId) => findBestLap(oldestFirst.filter((lap) => lap.vehicleId === vehicleId))?.id,
    ),
  );
}

async function listReferenceSessions(
  { database }: ServiceContext,
  { session, referenceLap, previousBestLap, tipReferenceLap }: SessionScoring,
): Promise<Session[]> {
  const references = [referenceLap, previousBestLap, tipReferenceLap];
  const sessionIds = new Set([session.id, ...references.flatMap((lap) => lap?.sessionId ?? [])]);
  const sessions = await Promise.all(Array.from(sessionIds, (id) => findSession(database, id)));
  return sessions.filter((candidate) => candidate !== null);
}

/** Reads no sample. Returns null when the session does not exist or has no track. */
export async function loadLapCatalog(
  context: ServiceContext,
  sessionId: string,
  scope: CatalogScope = 'track',
): Promise<LapCatalog | null> {
  const scoring = await loadSessionScoring(context, sessionId);
  if (!scoring?.track) return null;
  const { session, track, referenceLap, previousBestLap } = scoring;
  const sessions =
    scope === 'track'
      ? await listTrackSessions(context.database, track.id)
      : await listReferenceSessions(context, scoring);
  const sessionsById = new Map(sessions.map((trackSession) => [trackSession.id, trackSession]));
  const laps = await listLapSummaries(context.database, [...sessionsById.keys()]);
  const personalBestIds = findPersonalBestIds(laps);

  const options = [
    ...laps.filter((lap) => lap.sessionId === sessionId),
    ...laps.filter((lap) => lap.sessionId !== sessionId),
  ].flatMap(({ id, number, timeMs, invalidReason, sessionId: lapSessionId }) => {
    const lapSession = sessionsById.get(lapSessionId);
    const isPersonalBest = personalBestIds.has(id);
    return lapSession
      ? { id, number, timeMs, invalidReason, isPersonalBest, session: lapSession }
      : [];
  });
  return {
    session,
    track,
    options,
    referenceLapId: referenceLap?.id ?? null,
    previousBestLapId: previousBestLap?.id ?? null,
  };
}

import { findBestLap } from '@/analysis/scoring/lapStatistics';
import { listTrackLaps } from '@/database/lapRepository';
import { listTrackSessions } from '@/database/sessionRepository';
import type { LapOption } from '@/types/comparison';
import type { LapSummary, Session, Track } from '@/types/session';

import type { ServiceContext } from '../serviceContext';
import { loadSessionScoring } from '../sessions/sessionScoring';

export interface LapCatalog {
  session: Session;
  track: Track;
  /** Every stored lap on the track: the session's own first, then the newest session's. */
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

/** Reads no sample. Returns null when the session does not exist or has no track. */
export async function loadLapCatalog(
  context: ServiceContext,
  sessionId: string,
): Promise<LapCatalog | null> {
  const scoring = await loadSessionScoring(context, sessionId);
  if (!scoring?.track) return null;
  const { session, track, referenceLap, previousBestLap } = scoring;
  const sessions = await listTrackSessions(context.database, track.id);
  const laps = await listTrackLaps(context.database, track.id);
  const sessionsById = new Map(sessions.map((trackSession) => [trackSession.id, trackSession]));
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

import { listPersonalBests } from '@/database/personalBestRepository';
import { listSessionSummaries } from '@/database/sessionRepository';
import { listTrackSummaries } from '@/database/trackRepository';
import type { PersonalBest, SessionSummary, TrackSummary } from '@/types/session';

import type { ServiceContext } from '../serviceContext';

export interface SessionListItem extends SessionSummary {
  track: TrackSummary | null;
  isPersonalBest: boolean;
}

export interface TrackListItem extends TrackSummary {
  /** The newest first. */
  sessions: SessionListItem[];
  /** The fastest first. */
  personalBests: PersonalBest[];
}

export interface SessionOverview {
  /** Own and received sessions, the newest first. */
  sessions: SessionListItem[];
  /** Own tracks, the most recently driven first. */
  tracks: TrackListItem[];
}

/** Loads what the session and track lists show. It parses no layout and no measurement. */
export async function loadSessionOverview({ database }: ServiceContext): Promise<SessionOverview> {
  const sessionSummaries = await listSessionSummaries(database);
  const trackSummaries = await listTrackSummaries(database);
  const personalBests = await listPersonalBests(database);

  const tracksById = new Map<string | null, TrackSummary>(
    trackSummaries.map((track) => [track.id, track]),
  );
  const bestSessionIds = new Set(personalBests.map((best) => best.sessionId));
  const sessions = sessionSummaries.map((session) => ({
    ...session,
    track: tracksById.get(session.trackId) ?? null,
    isPersonalBest: bestSessionIds.has(session.id),
  }));
  const tracks = trackSummaries
    .filter((track) => track.source === 'own')
    .map((track) => ({
      ...track,
      sessions: sessions.filter((session) => session.trackId === track.id),
      personalBests: personalBests
        .filter((best) => best.track.id === track.id)
        .sort((first, second) => first.timeMs - second.timeMs),
    }))
    .sort((first, second) => getLastDrivenMs(second) - getLastDrivenMs(first));
  return { sessions, tracks };
}

function getLastDrivenMs(track: TrackListItem): number {
  return track.sessions[0]?.startedAtMs ?? 0;
}

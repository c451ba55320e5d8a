import type { SessionListItem } from '@/services/sessions/sessionOverview';

/** A null key selects every session. */
export interface SessionFilters {
  vehicleKey: string | null;
  trackKey: string | null;
}

export type SessionListRow =
  | { kind: 'day'; key: string; dateMs: number }
  | { kind: 'session'; key: string; session: SessionListItem };

export const NO_FILTERS: SessionFilters = { vehicleKey: null, trackKey: null };

/** A deleted vehicle and a sender's vehicle have no id, and are told apart by name. */
export function getVehicleKey(session: SessionListItem): string {
  return session.vehicleId ?? `${session.senderHandle ?? ''}/${session.vehicleNameSnapshot}`;
}

/** Each received session has a private track, so named tracks are grouped by name. */
export function getTrackKey({ track }: SessionListItem): string {
  if (!track) return 'none';
  return track.name === '' ? `number/${track.number}` : `name/${track.name}`;
}

/** Returns the newest session of each key. `sessions` must be sorted newest first. */
export function listDistinctSessions(
  sessions: readonly SessionListItem[],
  getKey: (session: SessionListItem) => string,
): SessionListItem[] {
  const sessionsByKey = new Map<string, SessionListItem>();
  for (const session of sessions) {
    if (!sessionsByKey.has(getKey(session))) sessionsByKey.set(getKey(session), session);
  }
  return [...sessionsByKey.values()];
}

/** Clears each filter whose last session has been deleted or reassigned. */
export function dropObsoleteFilters(
  sessions: readonly SessionListItem[],
  { vehicleKey, trackKey }: SessionFilters,
): SessionFilters {
  return {
    vehicleKey: sessions.some((item) => getVehicleKey(item) === vehicleKey) ? vehicleKey : null,
    trackKey: sessions.some((item) => getTrackKey(item) === trackKey) ? trackKey : null,
  };
}

/** Returns the matching sessions, with a heading before each local calendar day. */
export function createSessionRows(
  sessions: readonly SessionListItem[],
  { vehicleKey, trackKey }: SessionFilters,
): SessionListRow[] {
  const rows: SessionListRow[] = [];
  let previousDay = '';
  for (const session of sessions) {
    if (vehicleKey !== null && getVehicleKey(session) !== vehicleKey) continue;
    if (trackKey !== null && getTrackKey(session) !== trackKey) continue;
    const day = new Date(session.startedAtMs).toDateString();
    if (day !== previousDay) rows.push({ kind: 'day', key: day, dateMs: session.startedAtMs });
    rows.push({ kind: 'session', key: session.id, session });
    previousDay = day;
  }
  return rows;
}

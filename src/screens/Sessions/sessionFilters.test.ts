import type { SessionListItem } from '@/services/sessions/sessionOverview';

import {
  createSessionRows,
  dropObsoleteFilters,
  getVehicleKey,
  NO_FILTERS,
} from './sessionFilters';

function createSession(id: string, overrides: Partial<SessionListItem> = {}): SessionListItem {
  return {
    id,
    trackId: null,
    track: null,
    vehicleId: 'bike',
    vehicleNameSnapshot: 'Track R6',
    startedAtMs: 0,
    durationS: 600,
    routeOutline: [],
    source: 'own',
    senderHandle: null,
    lapCount: 0,
    bestLapMs: null,
    isPersonalBest: false,
    ...overrides,
  };
}

it('starts a new group at local midnight', () => {
  const sessions = [
    createSession('sunday', { startedAtMs: new Date(2026, 5, 14, 0, 5).getTime() }),
    createSession('saturday-late', { startedAtMs: new Date(2026, 5, 13, 23, 55).getTime() }),
    createSession('saturday-early', { startedAtMs: new Date(2026, 5, 13, 0, 5).getTime() }),
  ];

  const rows = createSessionRows(sessions, NO_FILTERS);

  expect(rows.map((row) => row.kind)).toEqual(['day', 'session', 'day', 'session', 'session']);
});

it("tells a deleted vehicle from a sender's vehicle of the same name", () => {
  const deleted = createSession('deleted', { vehicleId: null });
  const received = createSession('received', { vehicleId: null, senderHandle: 'rider_22' });

  const rows = createSessionRows([deleted, received], {
    ...NO_FILTERS,
    vehicleKey: getVehicleKey(deleted),
  });

  expect(rows).toMatchObject([{ kind: 'day' }, { key: 'deleted' }]);
});

it('clears a filter that no session has any more', () => {
  const filters = { ...NO_FILTERS, vehicleKey: 'car' };

  expect(dropObsoleteFilters([createSession('only')], filters)).toEqual(NO_FILTERS);
});

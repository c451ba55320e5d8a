import { convertToReceivedSession } from '@dev/seed/convertToReceivedSession';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { listVehicleSessionCounts } from '@/database/sessionRepository';

import { loadSessionOverview } from './sessionOverview';

let library: SessionLibrary;
let bestId: string;
let slowerId: string;
let receivedId: string;

beforeEach(async () => {
  library = await SessionLibrary.create();
  bestId = await library.saveLaps([{ lapTimeMs: 61_000 }, {}]);
  slowerId = await library.saveLaps([{ lapTimeMs: 62_000 }]);
  const sentId = await library.saveLaps([{ lapTimeMs: 63_000 }]);
  receivedId = await convertToReceivedSession(library.context, sentId, 'rider_22');
});

it('lists own and received sessions, the newest first, without reference sessions', async () => {
  const { sessions } = await loadSessionOverview(library.context);

  expect(sessions).toMatchObject([
    { id: receivedId, senderHandle: 'rider_22', isPersonalBest: false },
    { id: slowerId, lapCount: 1, isPersonalBest: false },
    { id: bestId, lapCount: 2, isPersonalBest: true, bestLapMs: expect.closeTo(60_000, -1) },
  ]);
});

it('lists only own tracks, with their sessions and bests', async () => {
  const { tracks } = await loadSessionOverview(library.context);

  expect(tracks).toMatchObject([
    { sessions: [{ id: slowerId }, { id: bestId }], personalBests: [{ sessionId: bestId }] },
  ]);
});

it('parses no layout and no measurement', async () => {
  const { database } = library.context;
  await database.runStatement(`UPDATE tracks SET layout_json = 'invalid'`);
  await database.runStatement(`UPDATE laps SET measurements_json = 'invalid'`);

  expect((await loadSessionOverview(library.context)).sessions).toHaveLength(3);
});

it("counts a vehicle's sessions and laps", async () => {
  expect(await listVehicleSessionCounts(library.context.database)).toEqual([
    { vehicleId: library.vehicle.id, sessionCount: 2, lapCount: 3 },
  ]);
});

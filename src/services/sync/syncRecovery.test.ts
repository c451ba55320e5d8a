import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import { EIGHTY_CHUNK_FILE, listSyncStarts, storeSession } from '@dev/testing/storedSessions';

import { findLastSyncTime } from '@/database/loggerRepository';
import type { Session } from '@/types/session';
import type { Vehicle } from '@/types/vehicle';

import { deleteSession } from '../sessions/deleteSession';
import { getPartialFilePath } from './partialFiles';
import { summarizeSync } from './syncSummary';

let harness: LoggerHarness;
let vehicle: Vehicle;
setUpLoggerHarness((fixture) => ({ harness, vehicle } = fixture));

describe('a session that fails its CRC in three downloads', () => {
  beforeEach(async () => {
    const sid = storeSession(harness, { vehicleId: vehicle.id });
    harness.logger.storage.findSession(sid)!.sampleFileBytes = EIGHTY_CHUNK_FILE.map(() => 0);
    await harness.pairAndSync();
  });

  it('is skipped as damaged, and the sync finishes', () => {
    expect(harness.syncSnapshot.items).toMatchObject([{ rejectionReason: 'damaged' }]);
    expect(summarizeSync(harness.syncSnapshot).phase).toBe('finished');
  });

  it('does not withhold the sync time', async () => {
    expect(await findLastSyncTime(harness.context.database, 'KL-20417')).not.toBeNull();
  });

  it('is not downloaded again by an automatic sync', async () => {
    await harness.restartApp();
    await harness.waitForIdleSync();
    await harness.advanceTime(10_000);

    expect(listSyncStarts(harness, 'sid')).toHaveLength(3);
  });

  it('is tried again by "Sync now"', async () => {
    harness.logger.storage.sessions[0]!.sampleFileBytes = EIGHTY_CHUNK_FILE;

    await harness.syncNow();

    expect(await harness.readSessionFiles()).toEqual([EIGHTY_CHUNK_FILE]);
  });

  it('is listed once after "Sync now" fails again', async () => {
    storeSession(harness);
    await harness.syncNow();

    await harness.syncNow();

    expect(harness.syncSnapshot.items).toHaveLength(2);
  });
});

describe.each([7, null])('a session with bootId %s whose sample file is missing', (bootId) => {
  let session: Session;

  beforeEach(async () => {
    storeSession(harness, { vehicleId: vehicle.id, bootId });
    await harness.pairAndSync();
    session = (await harness.listSessions())[0]!;
    await harness.context.fileStore.deleteFile(session.sampleFilePath);
  });

  it('gets its samples back from the logger', async () => {
    await harness.syncNow();

    expect(await harness.listSessions()).toMatchObject([{ id: session.id }]);
    expect(await harness.readSessionFiles()).toEqual([EIGHTY_CHUNK_FILE]);
  });

  it('stays deleted when the user deletes it during the download', async () => {
    const sync = harness.runtime.sync.syncNow();
    await harness.waitUntil(() => listSyncStarts(harness, 'sid').length === 2);

    await deleteSession(harness.context, session.id);
    await harness.waitForResult(sync);

    expect(await harness.listSessions()).toEqual([]);
  });
});

it('downloads a session again when its file is lost before the vehicle is chosen', async () => {
  storeSession(harness);
  await harness.pairAndSync();
  const { download } = harness.syncSnapshot.items[0]!;
  await harness.context.fileStore.deleteFile(getPartialFilePath(download));

  await harness.syncNow();
  await harness.runtime.sync.chooseVehicle([download.id], vehicle.id);
  await harness.waitForIdleSync();

  expect(await harness.readSessionFiles()).toEqual([EIGHTY_CHUNK_FILE]);
});

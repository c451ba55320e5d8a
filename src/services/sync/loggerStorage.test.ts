import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import { createRunFile, storeSession } from '@dev/testing/storedSessions';

import type { Vehicle } from '@/types/vehicle';

import { deleteSession } from '../sessions/deleteSession';
import { type ErasableGroup, eraseStoredSessions, fetchErasableGroups } from './loggerStorage';

let harness: LoggerHarness;
let vehicle: Vehicle;
setUpLoggerHarness((fixture) => ({ harness, vehicle } = fixture));

function fetchGroups(): Promise<ErasableGroup[]> {
  return harness.waitForResult(fetchErasableGroups(harness.context, harness.runtime.connection));
}

it('erases nothing from the logger in a sync', async () => {
  storeSession(harness, { vehicleId: vehicle.id });

  await harness.pairAndSync();

  expect(harness.logger.storage.sessions).toHaveLength(1);
});

it('erases the imported sessions only', async () => {
  storeSession(harness, { vehicleId: vehicle.id });
  const unansweredSid = storeSession(harness);
  await harness.pairAndSync();
  const unsyncedSid = storeSession(harness, { vehicleId: vehicle.id });

  const sessions = (await fetchGroups()).flatMap((group) => group.sessions);
  await harness.waitForResult(eraseStoredSessions(harness.runtime.connection, sessions));

  const sids = harness.logger.storage.sessions.map(({ entry }) => entry.sid);
  expect(sids).toEqual([unansweredSid, unsyncedSid]);
});

it('offers a session that the user has deleted from the phone', async () => {
  const sid = storeSession(harness, { vehicleId: vehicle.id });
  await harness.pairAndSync();
  await deleteSession(harness.context, (await harness.listSessions())[0]!.id);

  expect(await fetchGroups()).toMatchObject([{ kind: 'imported', sessions: [{ sid }] }]);
});

it('does not offer a session whose copy on the phone is damaged', async () => {
  storeSession(harness, { vehicleId: vehicle.id });
  await harness.pairAndSync();
  const [session] = await harness.listSessions();
  await harness.context.fileStore.writeFile(session!.sampleFilePath, createRunFile(0, 1000));

  expect(await fetchGroups()).toEqual([]);
});

it('offers empty and corrupt recordings in a group of their own', async () => {
  const importedSid = storeSession(harness, { vehicleId: vehicle.id });
  const emptySid = storeSession(harness, {
    sampleFileBytes: createRunFile(0, 0),
    vehicleId: vehicle.id,
  });
  const corruptSid = storeSession(harness);
  harness.logger.storage.findSession(corruptSid)!.entry.crc32 = 1;

  await harness.pairAndSync();

  expect(await fetchGroups()).toMatchObject([
    { kind: 'imported', sessions: [{ sid: importedSid }] },
    { kind: 'unusable', sessions: [{ sid: emptySid }, { sid: corruptSid }] },
  ]);
});

import type { TransferFault } from '@dev/fakeLogger/fakeLoggerSettings';
import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import {
  createRunFile,
  EIGHTY_CHUNK_FILE,
  listSyncStarts,
  storeSession,
  waitForAcknowledgement,
} from '@dev/testing/storedSessions';

import { deleteSession } from '@/services/sessions/deleteSession';
import type { Vehicle } from '@/types/vehicle';

let harness: LoggerHarness;
let vehicle: Vehicle;
setUpLoggerHarness((fixture) => ({ harness, vehicle } = fixture));

beforeEach(() => void storeSession(harness, { vehicleId: vehicle.id }));

async function syncWithFaults(...transferFaults: TransferFault[]): Promise<void> {
  harness.logger.settings.setState({ transferFaults });
  await harness.pairAndSync();
}

async function expectOneIdenticalSession(): Promise<void> {
  expect(await harness.readSessionFiles()).toEqual([EIGHTY_CHUNK_FILE]);
}

describe('a transfer', () => {
  it.each<[TransferFault['type'], number[]]>([
    ['disconnect', [1, 41]],
    ['corruptChunk', [1, 40]],
    ['loseChunk', [1, 40]],
    ['duplicateChunk', [1]],
    ['loseAcknowledgement', [1]],
    ['corruptFlashRead', [1, 1]],
  ])('with %s at chunk 40 starts from the chunks %j', async (type, expectedSeqs) => {
    await syncWithFaults({ type, seq: 40 });

    expect(listSyncStarts(harness, 'fromSeq')).toEqual(expectedSeqs);
    await expectOneIdenticalSession();
  });

  it('requests a lost last chunk after its timeout', async () => {
    await syncWithFaults({ type: 'loseChunk', seq: 80 });

    expect(listSyncStarts(harness, 'fromSeq')).toEqual([1, 80]);
  });

  it('recovers when the acknowledgements of a whole window are lost', async () => {
    const faults = [5, 6, 7, 8].map((seq) => ({ type: 'loseAcknowledgement' as const, seq }));

    await syncWithFaults(...faults);

    expect(listSyncStarts(harness, 'fromSeq')).toEqual([1, 9]);
  });

  it('survives a corrupt chunk 8, a lost acknowledgement of 40 and a restart after 60', async () => {
    const transferFaults: TransferFault[] = [
      { type: 'corruptChunk', seq: 8 },
      { type: 'loseAcknowledgement', seq: 40 },
    ];
    harness.logger.settings.setState({ transferFaults });
    await harness.pairLogger();
    await waitForAcknowledgement(harness, 60);

    await harness.restartApp();
    await harness.waitForIdleSync();

    expect(listSyncStarts(harness, 'fromSeq').at(-1)).toBeGreaterThan(60);
    await expectOneIdenticalSession();
  });

  it('completes at 1.5 kB/s with an MTU of 23 without a restart', async () => {
    harness.logger.storage.sessions = [];
    storeSession(harness, { sampleFileBytes: createRunFile(0, 60_000), chunkSizeBytes: 3072 });
    harness.logger.settings.setState({ bandwidthBytesPerS: 1500, mtuBytes: 23 });

    await syncWithFaults();

    expect(listSyncStarts(harness, 'fromSeq')).toEqual([1]);
  });

  it('goes on to the next session when one never matches its CRC', async () => {
    const badSid = storeSession(harness, { vehicleId: vehicle.id });
    harness.logger.storage.findSession(badSid)!.entry.crc32 = 1;

    await syncWithFaults();

    const statuses = harness.syncSnapshot.items.map(({ status }) => status);
    expect(statuses).toEqual(['rejected', 'imported']);
  });

  it('leaves no partial file behind', async () => {
    await syncWithFaults();

    expect(await harness.context.fileStore.listFiles('downloads')).toEqual([]);
  });
});

describe.each([
  ['in the middle of a chunk', 5000],
  ["in the session's own file", 12_000],
])('a disk that fills up %s', (_description, capacityBytes) => {
  beforeEach(async () => {
    harness.context.fileStore.capacityBytes = capacityBytes;
    await syncWithFaults();
  });

  it('stops the sync with the reason', async () => {
    expect(harness.syncSnapshot.problem).toBe('storageFull');
    expect(await harness.listSessions()).toEqual([]);
  });

  it('resumes on foreground once there is space, without starting over', async () => {
    harness.context.fileStore.capacityBytes = Infinity;

    harness.runtime.handleForeground();
    await harness.waitForIdleSync();

    expect(listSyncStarts(harness, 'fromSeq').slice(1)).not.toContain(1);
    await expectOneIdenticalSession();
  });
});

describe('a retry', () => {
  it('takes effect while the stopped sync is still ending', async () => {
    harness.context.fileStore.capacityBytes = 5000;
    await harness.pairLogger();
    await harness.waitUntil(() => harness.syncSnapshot.problem !== null);
    harness.context.fileStore.capacityBytes = Infinity;

    await harness.syncNow();

    await expectOneIdenticalSession();
  });
});

describe('an imported session', () => {
  beforeEach(() => syncWithFaults());

  it('is not imported again after an unpair and a new pairing', async () => {
    await harness.runtime.connection.unpairLogger();

    await syncWithFaults();

    await expectOneIdenticalSession();
  });

  it('does not come back after it is deleted', async () => {
    const [session] = await harness.listSessions();
    await deleteSession(harness.context, session!.id);

    await harness.syncNow();

    expect(await harness.listSessions()).toEqual([]);
  });

  it('does not hide another recording that reuses its sid', async () => {
    Object.assign(harness.logger.storage, { sessions: [], nextSid: 1 });
    storeSession(harness, { sampleFileBytes: createRunFile(0, 9000), vehicleId: vehicle.id });

    await harness.syncNow();

    expect(await harness.listSessions()).toHaveLength(2);
  });
});

import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import {
  createRunFile,
  createRunSamples,
  listSyncStarts,
  storeSession,
  waitForAcknowledgement,
} from '@dev/testing/storedSessions';

import { findLastSyncTime } from '@/database/loggerRepository';
import type { Vehicle } from '@/types/vehicle';

let harness: LoggerHarness;
let vehicle: Vehicle;
setUpLoggerHarness((fixture) => ({ harness, vehicle } = fixture));

/** Rides for 20 s, after which the logger is at rest. */
function startRide(): void {
  harness.logger.assignedVehicleId = vehicle.id;
  harness.logger.player.loadScript(createRunSamples(0, 20_000));
  harness.logger.player.playScript();
  harness.logger.handleStateChange();
}

describe('the queue', () => {
  it('takes the newest session first', async () => {
    for (let count = 0; count < 3; count++) storeSession(harness, { vehicleId: vehicle.id });

    await harness.pairAndSync();

    expect(listSyncStarts(harness, 'sid')).toEqual([3, 2, 1]);
  });

  it('holds the sessions of every page of the list', async () => {
    const session = { sampleFileBytes: createRunFile(0, 1000), vehicleId: vehicle.id };
    for (let count = 0; count < 45; count++) storeSession(harness, session);

    await harness.pairAndSync();

    expect(await harness.listSessions()).toHaveLength(45);
  });

  it('estimates the time left from the rate of the link', async () => {
    // 528 kB are about 714 kB of lines, which take 11.9 s at 60 kB/s.
    storeSession(harness, { sampleFileBytes: createRunFile(0, 1_200_000), chunkSizeBytes: 3072 });
    await harness.pairLogger();

    await harness.advanceTime(4000);

    expect(Math.abs(harness.syncSnapshot.remainingS! - 8)).toBeLessThanOrEqual(1);
  });

  it('skips a recording without samples, and does not download it again', async () => {
    storeSession(harness, { sampleFileBytes: createRunFile(0, 0), vehicleId: vehicle.id });

    await harness.pairAndSync();
    await harness.syncNow();

    expect(harness.syncSnapshot.items).toMatchObject([{ rejectionReason: 'noSamples' }]);
    expect(listSyncStarts(harness, 'sid')).toEqual([1]);
  });

  it('stores no sync time until a sync completes', async () => {
    storeSession(harness);
    harness.logger.settings.setState({ transferFaults: [{ type: 'leaveRange', seq: 9 }] });

    await harness.pairLogger();
    await harness.advanceTime(5000);

    expect(await findLastSyncTime(harness.context.database, 'KL-20417')).toBeNull();
  });
});

describe("a session's date", () => {
  it('is the Saturday of its recording when it is synced on Monday', async () => {
    const startedAtMs = new Date(2027, 5, 12, 23, 55).getTime();
    storeSession(harness, { startedAtMs, vehicleId: vehicle.id });

    await harness.pairAndSync();

    expect(await harness.listSessions()).toMatchObject([{ startedAtMs }]);
  });

  it.each([Date.UTC(1980, 0, 6), Date.UTC(2080, 0, 1), null])(
    'is the sync date when the logger reports %s',
    async (startedAtMs) => {
      storeSession(harness, { startedAtMs, vehicleId: vehicle.id });

      await harness.pairAndSync();

      const [session] = await harness.listSessions();
      expect(new Date(session!.startedAtMs).toDateString()).toBe('Mon Jun 14 2027');
    },
  );
});

describe('a recording on the logger', () => {
  it('syncs by itself once it ends, 60 s after the stop', async () => {
    await harness.pairAndSync();
    startRide();

    await harness.advanceTime(79_000);
    expect(listSyncStarts(harness, 'sid')).toEqual([]);
    await harness.advanceTime(4000);

    expect(await harness.listSessions()).toHaveLength(1);
  });

  it('is ended at rest and synced by "Sync now"', async () => {
    await harness.pairAndSync();
    startRide();
    await harness.advanceTime(25_000);

    await harness.syncNow();

    expect(await harness.listSessions()).toHaveLength(1);
  });

  it('continues when "Sync now" is pressed while the vehicle moves', async () => {
    await harness.pairAndSync();
    startRide();
    await harness.advanceTime(10_000);

    await expect(harness.syncNow()).rejects.toMatchObject({ errorCode: 'moving' });

    expect(harness.logger.recorder.isRecording).toBe(true);
  });

  it('interrupts a transfer, which resumes after it', async () => {
    storeSession(harness, { vehicleId: vehicle.id });
    harness.logger.settings.setState({ roundTripMs: 400 });
    await harness.pairLogger();
    startRide();

    await harness.advanceTime(10_000);
    expect(harness.syncSnapshot).toMatchObject({ problem: null, items: [{ status: 'waiting' }] });
    await harness.advanceTime(120_000);

    expect(await harness.listSessions()).toHaveLength(2);
  });
});

describe('a running sync', () => {
  beforeEach(async () => {
    storeSession(harness, { vehicleId: vehicle.id });
    await harness.pairLogger();
    await waitForAcknowledgement(harness, 20);
  });

  it('stays paused over a reconnection', async () => {
    harness.runtime.sync.pauseSync();
    harness.logger.link?.drop();
    await harness.advanceTime(30_000);

    expect(listSyncStarts(harness, 'fromSeq')).toEqual([1]);
  });

  it('resumes after a pause from where it stopped', async () => {
    harness.runtime.sync.pauseSync();

    await harness.syncNow();

    expect(listSyncStarts(harness, 'fromSeq')[1]).toBeGreaterThan(20);
    expect(await harness.listSessions()).toHaveLength(1);
  });

  it('resumes the sample stream during a hold', async () => {
    const handleSample = jest.fn();
    harness.runtime.connection.subscribeToSamples(handleSample);
    harness.logger.settings.setState({ streamsAtRest: true });

    harness.runtime.sync.holdSync();
    await harness.advanceTime(300);

    expect(handleSample).toHaveBeenCalled();
  });

  it('continues only when the last hold is released', async () => {
    const releases = [harness.runtime.sync.holdSync(), harness.runtime.sync.holdSync()];
    const sessionCounts: number[] = [];

    for (const releaseHold of releases) {
      releaseHold();
      await harness.advanceTime(30_000);
      sessionCounts.push((await harness.listSessions()).length);
    }

    expect(sessionCounts).toEqual([0, 1]);
  });
});

describe.each([null, 'a-deleted-vehicle'])('a session with the vehicle %s', (vehicleId) => {
  beforeEach(async () => {
    storeSession(harness, { vehicleId });
    await harness.pairAndSync();
  });

  it('waits for the answer', async () => {
    expect(harness.syncSnapshot.items).toMatchObject([{ status: 'needsVehicle' }]);
    expect(await harness.listSessions()).toEqual([]);
  });

  it('is imported on the answer, after an unpair and a launch', async () => {
    await harness.runtime.connection.unpairLogger();
    await harness.restartApp();

    await harness.runtime.sync.chooseVehicle(
      [harness.syncSnapshot.items[0]!.download.id],
      vehicle.id,
    );
    await harness.waitUntil(() => harness.syncSnapshot.items[0]?.status === 'imported');

    expect(await harness.listSessions()).toMatchObject([{ vehicleId: vehicle.id }]);
  });
});

import { type LiveHarness, setUpLiveHarness } from '@dev/testing/LiveHarness';
import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { createRunFile, createRunSamples, storeSession } from '@dev/testing/storedSessions';

import { createRecording } from '@/utils/recording';

import { summarizeSync } from '../sync/syncSummary';

/** More than the database and file operations of one save with a merge. */
const KILL_POINTS = Array.from({ length: 24 }, (_, operationCount) => operationCount);

let live: LiveHarness;
let harness: LoggerHarness;

setUpLiveHarness((created) => {
  live = created;
  harness = created.loggerHarness;
});

function sendRun(startT: number, endT: number): Promise<void> {
  return live.sendSamples(createRecording(createRunSamples(startT, endT)));
}

/** Stores the run on the logger as a recording of its current boot. */
function storeRun(startT: number, endT: number): void {
  storeSession(harness, {
    sampleFileBytes: createRunFile(startT, endT),
    chunkSizeBytes: 3072,
    bootId: harness.logger.bootId,
    vehicleId: live.vehicle.id,
  });
}

it.each(KILL_POINTS)(
  'has one complete session when the app is killed %i operations after Stop',
  async (operationCount) => {
    storeRun(0, 15_000);
    await harness.syncNow();
    await live.startRecording();
    await sendRun(10_000, 20_000);

    harness.appProcess.killAfterOperations(operationCount);
    await live.stopRecording().catch(() => undefined);
    await live.restartApp();

    expect(await harness.readSessionFiles()).toEqual([createRunFile(0, 20_000)]);
  },
);

describe('a logger that restarts during a manual recording', () => {
  beforeEach(async () => {
    await live.startRecording();
    await sendRun(5000, 20_000);
    storeRun(0, 20_000);
    harness.logger.restartLogger();
    await harness.waitUntil(() => harness.state === 'connected');
    await harness.advanceTime(100);
  });

  it('leaves a recording active', () => {
    expect(live.runtime.recorder.store.getState().activeRecording).not.toBeNull();
  });

  it('gives one session per boot, with no copy from the sync', async () => {
    await sendRun(1000, 8000);
    storeRun(0, 10_000);

    await live.stopRecording();
    await harness.syncNow();

    const expectedFiles = [createRunFile(0, 10_000), createRunFile(0, 20_000)];
    expect(await harness.readSessionFiles()).toEqual(expect.arrayContaining(expectedFiles));
    expect(await harness.listSessions()).toHaveLength(2);
  });
});

describe('an unpair during a manual recording', () => {
  beforeEach(async () => {
    await live.startRecording();
    await sendRun(0, 20_000);
    await harness.runtime.connection.unpairLogger();
    await harness.advanceTime(100);
  });

  it('saves the recording', async () => {
    expect(await harness.readSessionFiles()).toEqual([createRunFile(0, 20_000)]);
  });

  it('does not hold the sync of the next paired logger', async () => {
    storeRun(30_000, 40_000);

    await harness.pairAndSync();

    expect(await harness.listSessions()).toHaveLength(2);
  });
});

describe.each(['refused', 'ignored'] as const)(
  'a logger with only the fixed messages, and other commands %s',
  (protocolExtensions) => {
    beforeEach(async () => {
      await harness.runtime.connection.unpairLogger();
      harness.logger.settings.setState({ protocolExtensions });
      await harness.pairLogger();
      await harness.runtime.assignment.assignVehicle(live.vehicle.id);
    });

    it('records from the moment that it is paired', async () => {
      await live.startRecording();
      await sendRun(0, 20_000);

      await live.stopRecording();

      expect(await harness.readSessionFiles()).toEqual([createRunFile(0, 20_000)]);
    });

    it('reports sync as unsupported, not as stopped', async () => {
      await harness.waitForIdleSync();

      expect(summarizeSync(harness.syncSnapshot).phase).toBe('unsupported');
    });
  },
);

import { THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import { simulateSession } from '@dev/simulator/simulateRecording';
import { insertTestVehicle } from '@dev/testing/createTestContext';
import { type LiveHarness, setUpLiveHarness } from '@dev/testing/LiveHarness';
import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { listSyncStarts, storeSession } from '@dev/testing/storedSessions';

import { listManualRecordings } from '@/database/manualRecordingRepository';
import { deleteVehicle } from '@/database/vehicleRepository';
import { decodeSampleFile } from '@/formats/sampleFile';

import type { RecorderSnapshot } from './ManualRecorder';

const { recording, crossingTimesMs } = simulateSession(THREE_LAP_SCRIPT);
const MIDDLE_OF_LAP_3_MS = crossingTimesMs[2]! + 30_000;

let live: LiveHarness;
let harness: LoggerHarness;

setUpLiveHarness((created) => {
  live = created;
  harness = created.loggerHarness;
});

function getSnapshot(): RecorderSnapshot {
  return live.runtime.recorder.store.getState();
}

async function readSavedTimes(): Promise<number[]> {
  const [bytes] = await harness.readSessionFiles();
  return [...decodeSampleFile(bytes!).t];
}

function expectLapTimes(lapTimesMs: number[], lapCount: number): void {
  const expected = THREE_LAP_TIMES_MS.slice(0, lapCount).map((timeMs) =>
    expect.closeTo(timeMs, -1),
  );
  expect(lapTimesMs).toEqual(expected);
}

async function dropLinkAndReconnect(dropLink: () => void): Promise<void> {
  dropLink();
  await harness.waitUntil(() => harness.state === 'disconnected');
  await harness.waitUntil(() => harness.state === 'connected');
}

describe('recording', () => {
  it('saves the laps of 5 minutes of notifications that arrive at once', async () => {
    await live.startRecording();
    await live.sendSamples(recording);

    await live.stopRecording();

    expectLapTimes(await live.listLapTimes(), 3);
  });

  it('leaves only the session file after Stop', async () => {
    await live.startRecording();
    await live.sendSamples(recording, 0, 20_000);

    await live.stopRecording();

    expect(await harness.context.fileStore.listFiles('recordings')).toEqual([]);
    expect(await listManualRecordings(harness.context.database)).toEqual([]);
  });

  it('drops a malformed line and goes on', async () => {
    await live.startRecording();
    await live.sendSamples(recording, 0, 9000);
    await live.sendText('{"t":9000,"lat":\n');
    await live.sendSamples(recording, 9000);

    await live.stopRecording();

    expect(await readSavedTimes()).toEqual([...recording.t]);
  });

  it('continues in the same session after a dropped link', async () => {
    await live.startRecording();
    await live.sendSamples(recording, 0, 9050);
    await dropLinkAndReconnect(() => harness.logger.link!.drop());
    await live.sendSamples(recording, 9050);

    await live.stopRecording();

    expect(await readSavedTimes()).toEqual([...recording.t]);
  });

  it('starts one recording when Start is pressed twice', async () => {
    await Promise.all([live.startRecording(), live.startRecording()]);

    expect(await listManualRecordings(harness.context.database)).toHaveLength(1);
  });

  it('holds automatic sync, which would pause the samples', async () => {
    await live.startRecording();
    storeSession(harness);

    await dropLinkAndReconnect(() => harness.logger.link!.drop());
    await harness.advanceTime(5000);

    expect(listSyncStarts(harness, 'sid')).toEqual([]);
  });

  it('refuses and removes a recording without samples', async () => {
    await live.startRecording();

    await expect(live.stopRecording()).rejects.toMatchObject({ code: 'noSamples' });

    expect(await listManualRecordings(harness.context.database)).toEqual([]);
    expect(getSnapshot().unsavedRecordings).toEqual([]);
  });

  it('stops and saves at the 12 h limit', async () => {
    await live.startRecording();
    await live.sendSamples(recording, 0, 20_000);
    harness.clock.setSystemTime(harness.clock.now + 12 * 3_600_000);

    await live.sendSamples(recording, 20_000, 21_000);
    await harness.waitUntil(() => getSnapshot().automaticSave !== null);

    expect(getSnapshot()).toMatchObject({
      activeRecording: null,
      automaticSave: { reason: 'limitReached' },
    });
    expect(await readSavedTimes()).toHaveLength(400);
  });
});

describe('recovery', () => {
  it('has laps 1 and 2 at the next launch when the app is killed in lap 3', async () => {
    await live.startRecording();
    await live.sendSamples(recording, 0, MIDDLE_OF_LAP_3_MS);

    await live.restartApp();
    await harness.waitUntil(() => getSnapshot().automaticSave?.reason === 'recovered');

    expectLapTimes(await live.listLapTimes(), 2);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'has exactly one session when the app is killed %d operations into Stop',
    async (operationCount) => {
      await live.startRecording();
      await live.sendSamples(recording, 0, 20_000);
      harness.appProcess.killAfterOperations(operationCount);
      await live.stopRecording().catch(() => undefined);

      await live.restartApp();

      expect(await harness.listSessions()).toMatchObject([{ sampleCount: 400 }]);
      expect(await harness.context.fileStore.listFiles('recordings')).toEqual([]);
    },
  );

  it('removes a recording that was killed before its first sample', async () => {
    await live.startRecording();

    await live.restartApp();

    expect(await listManualRecordings(harness.context.database)).toEqual([]);
    expect(getSnapshot()).toMatchObject({ automaticSave: null, unsavedRecordings: [] });
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    // Cuts the file in the middle of a record.
    harness.context.fileStore.capacityBytes = 1001;
    await live.startRecording();
    await live.sendSamples(recording, 0, 20_000);
  });

  it('is reported while recording goes on', () => {
    expect(getSnapshot()).toMatchObject({
      activeRecording: { vehicleId: live.vehicle.id },
      hasWriteFailed: true,
    });
  });

  it('loses no sample when space is freed before Stop', async () => {
    harness.context.fileStore.capacityBytes = Infinity;
    await live.sendSamples(recording, 20_000);

    await live.stopRecording();

    expect(await readSavedTimes()).toEqual([...recording.t]);
  });

  it('loses no sample when the save is retried after space is freed', async () => {
    await expect(live.stopRecording()).rejects.toThrow('No disk space');
    const [unsaved] = getSnapshot().unsavedRecordings;
    harness.context.fileStore.capacityBytes = Infinity;

    await harness.waitForResult(live.runtime.recorder.saveRecording(unsaved!));

    expect(unsaved!.failure).toBe('storageFull');
    expect(await readSavedTimes()).toEqual([...recording.t.subarray(0, 400)]);
  });
});

describe('a vehicle deleted during the recording', () => {
  beforeEach(async () => {
    await live.startRecording();
    await live.sendSamples(recording, 0, 20_000);
    await deleteVehicle(harness.context.database, live.vehicle.id);
    await expect(live.stopRecording()).rejects.toMatchObject({ code: 'vehicleNotFound' });
  });

  it('keeps the recording unsaved across launches', async () => {
    await live.restartApp();

    expect(getSnapshot().unsavedRecordings).toMatchObject([{ failure: 'vehicleNotFound' }]);
  });

  it('saves the recording with another vehicle', async () => {
    const vehicle = await insertTestVehicle(harness.context);
    const [unsaved] = getSnapshot().unsavedRecordings;

    await harness.waitForResult(live.runtime.recorder.saveRecording(unsaved!, vehicle.id));

    expect(await harness.listSessions()).toMatchObject([{ vehicleId: vehicle.id }]);
  });

  it('deletes the file when the user discards the recording', async () => {
    await live.runtime.recorder.discardRecording(getSnapshot().unsavedRecordings[0]!.id);

    expect(await harness.context.fileStore.listFiles('recordings')).toEqual([]);
  });
});

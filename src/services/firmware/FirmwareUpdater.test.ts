import { FIRMWARE_FAULTS } from '@dev/fakeLogger/FakeFirmware';
import { readSampleImage } from '@dev/firmware/readSampleImage';
import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';

import { readFirmwareImage } from '@/formats/firmwareImage';
import { createFirmwareRuntime } from '@/stores/firmware/firmwareRuntime';
import { runToCompletion } from '@/utils/steps';

import type { FirmwareUpdater } from './FirmwareUpdater';

const IMAGE = runToCompletion(readFirmwareImage(readSampleImage('releases/1.5.0/firmware.bin')));
const API_WITHOUT_RELEASE = { fetchLatestRelease: async () => null, downloadImage: jest.fn() };

let harness: LoggerHarness;
let updater: FirmwareUpdater;
let isRecordingManually: boolean;

async function launchUpdater() {
  ({ updater } = await createFirmwareRuntime(harness.appProcess.context, {
    connection: harness.runtime.connection,
    api: API_WITHOUT_RELEASE,
    isRecordingManually: () => isRecordingManually,
  }));
}

const getUpdate = () => updater.store.getState().update;
const runUpdate = () => harness.waitForResult(updater.runUpdate(IMAGE));

function countChunkWrites() {
  return harness.logger.receivedRequests.filter(({ command }) => command === 'writeFirmwareChunk')
    .length;
}

setUpLoggerHarness((fixture) => ({ harness } = fixture));

beforeEach(async () => {
  isRecordingManually = false;
  await launchUpdater();
  await harness.pairAndSync();
});

it('succeeds once the logger has confirmed the new version', async () => {
  await runUpdate();

  expect(getUpdate()?.outcome).toBe('succeeded');
  expect(harness.logger.firmware).toMatchObject({ version: '1.5.0', isConfirmed: true });
});

describe('preconditions', () => {
  it('refuses at 29% battery, read afresh', async () => {
    harness.logger.settings.setState({ batteryPct: 29 });

    await expect(runUpdate()).rejects.toMatchObject({ code: 'batteryLow', batteryPct: 29 });
  });

  it('accepts 30% battery', async () => {
    harness.logger.settings.setState({ batteryPct: 30 });

    await runUpdate();

    expect(getUpdate()?.outcome).toBe('succeeded');
  });

  it('refuses during a recording', async () => {
    isRecordingManually = true;

    await expect(runUpdate()).rejects.toMatchObject({ code: 'recording' });
  });

  it('refuses during a sync', async () => {
    harness.runtime.connection.beginActivity('syncing');

    await expect(runUpdate()).rejects.toMatchObject({ code: 'syncing' });
  });

  it('waits for a sync that ends within 1 s', async () => {
    setTimeout(harness.runtime.connection.beginActivity('syncing'), 1000);

    await runUpdate();

    expect(getUpdate()?.outcome).toBe('succeeded');
  });

  it('refuses when the link drops during the wait for a sync', async () => {
    harness.runtime.connection.beginActivity('syncing');
    setTimeout(() => harness.logger.settings.setState({ isInRange: false }), 1000);

    await expect(runUpdate()).rejects.toMatchObject({ code: 'notConnected' });
  });

  it('refuses without a link', async () => {
    harness.logger.settings.setState({ isInRange: false });
    await harness.waitUntil(() => harness.state === 'disconnected');

    await expect(runUpdate()).rejects.toMatchObject({ code: 'notConnected' });
  });
});

const FATAL_FAULTS = FIRMWARE_FAULTS.filter((fault) => fault !== 'uploadDisconnect');

describe.each(FATAL_FAULTS)('with the fault %s', (firmwareFault) => {
  beforeEach(async () => {
    harness.logger.settings.setState({ firmwareFault });
    await runUpdate();
    await harness.waitForIdleSync();
  });

  it('fails and leaves the old version', () => {
    expect(getUpdate()?.outcome).toBe('failed');
    expect(harness.logger.firmware).toMatchObject({ version: '1.4.2', isConfirmed: true });
  });

  it('succeeds on retry', async () => {
    await runUpdate();

    expect(getUpdate()?.outcome).toBe('succeeded');
  });
});

it('fails when the bootloader rejects another image of the installed version', async () => {
  await runUpdate();
  await harness.waitForIdleSync();
  harness.logger.settings.setState({ firmwareFault: 'signatureRejected' });

  await runUpdate();

  expect(getUpdate()?.outcome).toBe('failed');
});

it('succeeds with another image of the installed version', async () => {
  await runUpdate();
  await harness.waitForIdleSync();

  await runUpdate();

  expect(getUpdate()?.outcome).toBe('succeeded');
});

it('continues the upload after a dropped link', async () => {
  harness.logger.settings.setState({ firmwareFault: 'uploadDisconnect' });

  await runUpdate();

  expect(getUpdate()?.outcome).toBe('succeeded');
});

describe('when the logger leaves range during the upload', () => {
  let run: Promise<void>;

  beforeEach(async () => {
    run = updater.runUpdate(IMAGE);
    await harness.waitUntil(() => countChunkWrites() === 20);
    harness.logger.settings.setState({ isInRange: false });
    await harness.advanceTime(5000);
  });

  it('fails once the wait for the link has timed out', async () => {
    await harness.waitForResult(run);

    expect(getUpdate()).toMatchObject({ step: 'send', outcome: 'failed' });
  });

  it('can be cancelled during the wait', async () => {
    updater.cancelSending();
    await harness.advanceTime(1000);

    expect(getUpdate()).toBeNull();
  });
});

it('resumes a cancelled upload without sending a chunk twice', async () => {
  const cancelledRun = updater.runUpdate(IMAGE);
  await harness.waitUntil(() => countChunkWrites() === 20);
  updater.cancelSending();
  await harness.waitForResult(cancelledRun);

  await runUpdate();

  expect(countChunkWrites()).toBe(Math.ceil(IMAGE.bytes.length / 3072));
});

it('ignores a cancellation once the install step has begun', async () => {
  const run = updater.runUpdate(IMAGE);
  await harness.waitUntil(() => getUpdate()?.step === 'install');

  updater.cancelSending();
  await harness.waitForResult(run);

  expect(getUpdate()?.outcome).toBe('succeeded');
});

it('confirms at the next launch when the app is killed during the restart', async () => {
  void updater.runUpdate(IMAGE);
  await harness.waitUntil(() => getUpdate()?.step === 'restart');

  await harness.restartApp();
  await launchUpdater();
  await harness.waitUntil(() => getUpdate() !== null);

  expect(getUpdate()?.outcome).toBe('succeeded');
  expect(harness.logger.firmware.isConfirmed).toBe(true);
});

describe('when the restart times out', () => {
  beforeEach(async () => {
    const run = updater.runUpdate(IMAGE);
    await harness.waitUntil(() => getUpdate()?.step === 'restart');
    harness.logger.settings.setState({ isInRange: false });
    await harness.waitForResult(run);
  });

  it("fails without a claim about the logger's version", () => {
    expect(getUpdate()).toMatchObject({ outcome: 'failed', hasRestartTimedOut: true });
  });

  it('confirms when the logger returns', async () => {
    harness.logger.settings.setState({ isInRange: true });
    await harness.waitUntil(() => getUpdate()?.outcome !== 'failed');

    expect(harness.logger.firmware).toMatchObject({ version: '1.5.0', isConfirmed: true });
  });
});

import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import { FAKE_DEVICE_ID } from '@dev/fakeLogger/FakeLoggerTransport';
import type { LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';

import { upsertPairedLogger } from '@/database/loggerRepository';
import { encodeAscii } from '@/logger/lineCodec';
import type { DeviceState } from '@/types/logger';

import type { ConnectionSnapshot } from './loggerConnection';

let harness: LoggerHarness;
setUpLoggerHarness((fixture) => ({ harness } = fixture));

function getSnapshot(): ConnectionSnapshot {
  return harness.runtime.connection.store.getState();
}

function recordStates(): DeviceState[] {
  const states: DeviceState[] = [];
  harness.runtime.connection.store.subscribe(({ state }, previous) => {
    if (state !== previous.state) states.push(state);
  });
  return states;
}

describe('pairing', () => {
  it('replaces a logger that an interrupted pairing left stored', async () => {
    const { database } = harness.context;
    await harness.pairAndSync();
    const logger = getSnapshot().logger!;
    await harness.runtime.connection.unpairLogger();
    await upsertPairedLogger(database, { ...logger, status: { ...logger.status, serial: 'KL-1' } });

    await harness.pairAndSync();

    const rows = await database.getRows('SELECT serial FROM loggers WHERE is_paired');
    expect(rows).toEqual([{ serial: FAKE_SERIAL }]);
  });

  it('passes through connecting and syncing to connected', async () => {
    const states = recordStates();

    await harness.pairAndSync();

    expect(states).toEqual(['connecting', 'connected', 'syncing', 'connected']);
  });

  it('returns to unpaired, and does not retry, when the connection fails', async () => {
    harness.logger.settings.setState({ acceptsConnections: false });
    const states = recordStates();

    await expect(harness.pairLogger()).rejects.toThrow();
    await harness.advanceTime(60_000);

    expect(states).toEqual(['connecting', 'unpaired']);
  });

  it('closes a link that opens after the pairing was cancelled', async () => {
    const { connection } = harness.runtime;
    const pairing = connection.pairLogger(FAKE_DEVICE_ID);

    await connection.unpairLogger();

    await expect(harness.waitForResult(pairing)).rejects.toThrow();
    expect([harness.state, harness.logger.link]).toEqual(['unpaired', null]);
  });

  it('does not access Bluetooth at launch while no logger is paired', async () => {
    const subscribe = jest.spyOn(harness.transport, 'subscribeToBluetoothState');

    await harness.restartApp();

    expect(subscribe).not.toHaveBeenCalled();
  });
});

describe('a paired logger', () => {
  beforeEach(async () => {
    await harness.pairAndSync();
  });

  it('reconnects after a drop', async () => {
    const states = recordStates();

    harness.logger.link?.drop();
    await harness.waitForIdleSync();

    expect(states.slice(0, 3)).toEqual(['disconnected', 'connecting', 'connected']);
  });

  it('reconnects at launch', async () => {
    await harness.restartApp();
    await harness.waitForIdleSync();

    expect(getSnapshot().logger?.status.serial).toBe(FAKE_SERIAL);
  });

  it('doubles the delay between attempts up to 15 s', async () => {
    const attemptTimesMs = [Date.now()];
    jest.spyOn(harness.transport, 'connect').mockImplementation(async () => {
      attemptTimesMs.push(Date.now());
      throw new Error('Out of range');
    });

    harness.logger.link?.drop();
    await harness.advanceTime(45_000);

    const delaysMs = attemptTimesMs.slice(1).map((atMs, index) => atMs - attemptTimesMs[index]!);
    expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it('reconnects at once on foreground', async () => {
    harness.logger.link?.drop();

    harness.runtime.handleForeground();
    await harness.advanceTime(0);

    expect(harness.state).toBe('connecting');
  });

  it('makes no attempt while Bluetooth is off, and one as soon as it is on', async () => {
    const states = recordStates();

    harness.logger.settings.setState({ isBluetoothOn: false });
    await harness.advanceTime(60_000);
    harness.logger.settings.setState({ isBluetoothOn: true });

    expect(states).toEqual(['disconnected', 'connecting']);
  });

  it('reports a permission that was revoked while the app was closed', async () => {
    jest.spyOn(harness.transport, 'checkPermission').mockResolvedValue(false);

    await harness.restartApp();
    await harness.advanceTime(5000);

    expect(getSnapshot()).toMatchObject({ state: 'disconnected', bluetoothState: 'unauthorized' });
  });

  it('never reconnects after an unpair, even after a launch', async () => {
    await harness.runtime.connection.unpairLogger();
    await harness.advanceTime(60_000);
    await harness.restartApp();
    await harness.advanceTime(60_000);

    expect([harness.state, harness.logger.link]).toEqual(['unpaired', null]);
  });

  it('stays connected when the unpair cannot be stored', async () => {
    harness.appProcess.kill();

    await expect(harness.runtime.connection.unpairLogger()).rejects.toThrow();

    expect(harness.state).toBe('connected');
  });

  it('refuses a device that reports another serial', async () => {
    const status = { ...harness.logger.getStatus(), serial: 'KL-99999' };
    jest.spyOn(harness.logger, 'getStatus').mockReturnValue(status);
    const states = recordStates();

    harness.logger.link?.drop();
    await harness.advanceTime(10_000);

    expect(states).not.toContain('connected');
  });

  it('keeps the last known status and its time over a launch', async () => {
    harness.logger.settings.setState({ batteryPct: 41 });
    await harness.advanceTime(10_000);
    const lastSeenAtMs = Date.now();

    harness.logger.settings.setState({ isInRange: false });
    await harness.advanceTime(60_000);
    await harness.restartApp();

    expect(getSnapshot().logger).toMatchObject({ lastSeenAtMs, status: { batteryPct: 41 } });
  });

  it('learns of a change within 20 s when the logger pushes no status', async () => {
    jest.spyOn(harness.logger, 'handleStateChange').mockImplementation();

    harness.logger.settings.setState({ gpsFix: 'none' });
    await harness.advanceTime(20_100);

    expect(getSnapshot().logger?.status.gpsFix).toBe('none');
  });

  it('returns to updating, without a sync, when the logger restarts in an update', async () => {
    const states = recordStates();

    harness.runtime.connection.beginActivity('updating');
    harness.logger.link?.drop();
    await harness.advanceTime(10_000);

    expect(states).toEqual(['updating', 'disconnected', 'connecting', 'updating']);
  });

  it('delivers the samples on both sides of a malformed line', async () => {
    const sampleTimes: number[] = [];
    harness.runtime.connection.subscribeToSamples(({ t }) => sampleTimes.push(t));
    harness.logger.settings.setState({ streamsAtRest: true });

    await harness.advanceTime(110);
    harness.logger.link?.sendBytes(encodeAscii('{"t":12,"lat":\n'));
    await harness.advanceTime(130);

    expect(sampleTimes).toEqual([50, 100, 150, 200]);
  });
});

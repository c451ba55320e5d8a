import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import { HARNESS_START_MS, type LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import { createRunFile, storeSession } from '@dev/testing/storedSessions';

import type { Vehicle } from '@/types/vehicle';

import { deleteSession } from '../sessions/deleteSession';
import { type LoggerRecording, saveLoggerRecording } from './saveLoggerRecording';

const BOOT_ID = 7;

let harness: LoggerHarness;
let vehicle: Vehicle;
setUpLoggerHarness((fixture) => ({ harness, vehicle } = fixture));

function saveRun(startT: number, endT: number, overrides: Partial<LoggerRecording> = {}) {
  return saveLoggerRecording(harness.context, {
    serial: FAKE_SERIAL,
    bootId: BOOT_ID,
    sampleFileBytes: createRunFile(startT, endT),
    startedAtMs: HARNESS_START_MS + startT,
    vehicleId: vehicle.id,
    ...overrides,
  });
}

async function syncRun(startT: number, endT: number, vehicleId: string | null): Promise<void> {
  storeSession(harness, {
    sampleFileBytes: createRunFile(startT, endT),
    bootId: BOOT_ID,
    vehicleId,
  });
  await harness.pairLogger();
  await harness.waitForIdleSync();
}

describe('saveLoggerRecording', () => {
  it('merges overlapping recordings into one session with every sample once', async () => {
    await saveRun(10_000, 30_000);
    await saveRun(0, 20_000);

    expect(await harness.readSessionFiles()).toEqual([createRunFile(0, 30_000)]);
  });

  it('keeps the id of a merged session and dates it from its first sample', async () => {
    const id = await saveRun(10_000, 30_000);
    await saveRun(0, 20_000, { startedAtMs: 0 });

    expect(await harness.listSessions()).toMatchObject([{ id, startedAtMs: HARNESS_START_MS }]);
  });

  it('joins two sessions that one recording spans', async () => {
    await saveRun(0, 10_000);
    await saveRun(20_000, 30_000);
    await saveRun(5000, 25_000);

    expect(await harness.readSessionFiles()).toEqual([createRunFile(0, 30_000)]);
  });

  it('merges two recordings that are saved at the same time', async () => {
    await Promise.all([saveRun(0, 20_000), saveRun(10_000, 30_000)]);

    expect(await harness.listSessions()).toHaveLength(1);
  });

  it.each<[string, Partial<LoggerRecording>]>([
    ['another boot', { bootId: 8 }],
    ['an unknown boot', { bootId: null }],
    ['another logger', { serial: 'KL-31882' }],
    ['a later time', { sampleFileBytes: createRunFile(20_000, 30_000) }],
  ])('keeps a recording of %s apart', async (_description, overrides) => {
    await saveRun(0, 20_000);
    await saveRun(0, 20_000, overrides);

    expect(await harness.listSessions()).toHaveLength(2);
  });
});

describe('a synced copy of a manual recording', () => {
  it('completes the manual session without asking for a vehicle', async () => {
    await saveRun(5000, 15_000);

    await syncRun(0, 20_000, null);

    expect(await harness.readSessionFiles()).toEqual([createRunFile(0, 20_000)]);
  });

  it('does not bring back a deleted session', async () => {
    await deleteSession(harness.context, await saveRun(0, 20_000));

    await syncRun(0, 20_000, vehicle.id);

    expect(await harness.listSessions()).toEqual([]);
  });

  it('is imported when the deleted session held only part of the riding', async () => {
    await deleteSession(harness.context, await saveRun(0, 5000));

    await syncRun(0, 20_000, vehicle.id);

    expect(await harness.listSessions()).toHaveLength(1);
  });
});

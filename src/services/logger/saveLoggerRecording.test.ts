import { FAKE_SERIAL } from '@dev/fakeLogger/FakeLogger';
import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { HARNESS_START_MS, type LoggerHarness } from '@dev/testing/LoggerHarness';
import { setUpLoggerHarness } from '@dev/testing/setUpLoggerHarness';
import { createRunFile, storeSession } from '@dev/testing/storedSessions';

import { listSessionLaps } from '@/database/lapRepository';
import { encodeSampleFile } from '@/formats/sampleFile';
import type { Vehicle } from '@/types/vehicle';
import { sliceRecording } from '@/utils/recording';

import { deleteSession } from '../sessions/deleteSession';
import { setSessionNote } from '../sessions/editSession';
import { setLapDecision } from '../sessions/lapChoices';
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
  await harness.pairAndSync();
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

  it('keeps the notes of both sessions that it joins', async () => {
    await setSessionNote(harness.context, await saveRun(0, 10_000), 'Damp');
    await setSessionNote(harness.context, await saveRun(20_000, 30_000), 'New tyres');

    await saveRun(5000, 25_000);

    expect(await harness.listSessions()).toMatchObject([{ note: 'Damp\nNew tyres' }]);
  });

  it('keeps a lap of the later session excluded when it joins two', async () => {
    const recording = simulateRecording(THREE_LAP_SCRIPT);
    const savePart = (startIndex: number, endIndex: number) =>
      saveRun(0, 0, {
        startedAtMs: HARNESS_START_MS + recording.t[startIndex]!,
        sampleFileBytes: encodeSampleFile(sliceRecording(recording, startIndex, endIndex)),
      });
    const { database } = harness.context;
    const firstId = await savePart(0, 100);
    const [lap] = await listSessionLaps(database, await savePart(101, recording.sampleCount));
    await setLapDecision(harness.context, lap!.id, 'exclude');

    await savePart(0, recording.sampleCount);

    const laps = await listSessionLaps(database, firstId);
    expect(laps.filter(({ invalidReason }) => invalidReason === 'userExcluded')).toHaveLength(1);
  });

  it('is not failed by a deletion of the overlapping session that starts during it', async () => {
    const sessionId = await saveRun(0, 20_000);

    const saving = saveRun(10_000, 30_000);
    await deleteSession(harness.context, sessionId);

    await expect(saving).resolves.toBe(sessionId);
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

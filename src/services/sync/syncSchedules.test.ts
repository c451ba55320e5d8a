import type { TransferFault } from '@dev/fakeLogger/fakeLoggerSettings';
import { insertTestVehicle } from '@dev/testing/createTestContext';
import { LoggerHarness } from '@dev/testing/LoggerHarness';
import { createRunFile, storeSession } from '@dev/testing/storedSessions';
import fc from 'fast-check';

/** 100 samples make 2,208 bytes: 20 chunks of 111 bytes. */
const SAMPLE_FILE = createRunFile(0, 5000);
const CHUNK_COUNT = 20;
/** More than a whole sync and import take, so that a kill can fall on any of their operations. */
const MAX_OPERATION_COUNT = 60;

interface Schedule {
  transferFaults: TransferFault[];
  /** For each launch, the number of database and file operations before the app is killed. */
  operationCounts: number[];
  /** The delays between link drops that ignore the chunk boundaries. */
  dropDelaysMs: number[];
  mtuBytes: number;
}

const seqArbitrary = fc.integer({ min: 1, max: CHUNK_COUNT });

const linkFaultArbitrary = fc.record({
  type: fc.constantFrom(
    'disconnect',
    'loseChunk',
    'duplicateChunk',
    'corruptChunk',
    'loseAcknowledgement',
  ),
  seq: seqArbitrary,
});

const flashFaultArbitrary = fc.record({ type: fc.constant('corruptFlashRead'), seq: seqArbitrary });

const scheduleArbitrary: fc.Arbitrary<Schedule> = fc.record({
  // The app skips a session whose third download is corrupt too.
  transferFaults: fc
    .tuple(
      fc.array(linkFaultArbitrary, { maxLength: 10 }),
      fc.array(flashFaultArbitrary, { maxLength: 2 }),
    )
    .map((faultLists) => faultLists.flat()),
  operationCounts: fc.array(fc.nat(MAX_OPERATION_COUNT), { maxLength: 4 }),
  dropDelaysMs: fc.array(fc.nat(2000), { maxLength: 3 }),
  mtuBytes: fc.constantFrom(23, 185, 247),
});

async function runSchedule(harness: LoggerHarness, schedule: Schedule): Promise<void> {
  const vehicle = await insertTestVehicle(harness.context);
  storeSession(harness, { sampleFileBytes: SAMPLE_FILE, vehicleId: vehicle.id });
  await harness.pairLogger();
  let dropAtMs = 0;
  for (const delayMs of schedule.dropDelaysMs) {
    setTimeout(() => harness.logger.link?.drop(), (dropAtMs += delayMs));
  }
  for (const operationCount of schedule.operationCounts) {
    harness.appProcess.killAfterOperations(operationCount);
    await harness.waitUntil(() => harness.appProcess.isKilled() || harness.isSyncIdle());
    await harness.restartApp();
  }
  await harness.advanceTime(dropAtMs);
  await harness.waitForIdleSync();
}

it('ends each of 500 fault schedules with exactly one byte-identical session', async () => {
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const { transferFaults, mtuBytes } = schedule;
    const harness = await LoggerHarness.create({ transferFaults, mtuBytes });
    try {
      await runSchedule(harness, schedule);

      expect(await harness.readSessionFiles()).toEqual([SAMPLE_FILE]);
      expect(await harness.context.fileStore.listFiles('downloads')).toEqual([]);
      expect(harness.context.reportedErrors).toEqual([]);
    } finally {
      harness.dispose();
    }
  });

  await fc.assert(property, { seed: 20417, numRuns: 500 });
}, 180_000);

import { ZERO_TO_100_SCRIPT } from '@dev/simulator/scripts';
import { simulateAcceleration } from '@dev/simulator/simulateAcceleration';
import { type LiveHarness, setUpLiveHarness } from '@dev/testing/LiveHarness';
import { listSyncStarts, storeSession } from '@dev/testing/storedSessions';

import { listAccelerationRuns } from '@/database/accelerationRunRepository';
import type { AccelerationRunSummary } from '@/types/acceleration';

import type { AccelerationTester } from './AccelerationTester';

const recording = simulateAcceleration(ZERO_TO_100_SCRIPT);

let live: LiveHarness;
let tester: AccelerationTester;

setUpLiveHarness((created) => {
  live = created;
  tester = live.runtime.acceleration;
  tester.startTest('0-100', live.vehicle.id);
});

function listRuns(): Promise<AccelerationRunSummary[]> {
  return listAccelerationRuns(live.loggerHarness.context.database, live.vehicle.id, '0-100');
}

/** A reconnection makes an automatic sync due. */
async function makeSyncDue(): Promise<void> {
  storeSession(live.loggerHarness);
  live.loggerHarness.logger.link!.drop();
  await live.loggerHarness.advanceTime(10_000);
}

describe('AccelerationTester', () => {
  it('saves a finished run under the vehicle', async () => {
    await live.sendSamples(recording);

    expect(await listRuns()).toMatchObject([{ resultMs: 4200, invalidReason: null }]);
  });

  it('publishes the position while running', async () => {
    await live.sendSamples(recording, 0, 5050);

    expect(tester.store.getState()).toMatchObject({
      phase: 'running',
      position: { elapsedMs: expect.closeTo(5000 - 3017, -1) },
    });
  });

  it('times no further run until the test is started again', async () => {
    await live.sendSamples(recording);

    await live.sendSamples(
      simulateAcceleration({ ...ZERO_TO_100_SCRIPT, firstSampleTimeMs: 60_000 }),
    );

    expect(await listRuns()).toHaveLength(1);
  });

  it('starts no automatic sync while the test is armed', async () => {
    await makeSyncDue();

    expect(listSyncStarts(live.loggerHarness, 'sid')).toEqual([]);
  });

  it('lets the held sync start when the test stops', async () => {
    await makeSyncDue();

    tester.stopTest();
    await live.loggerHarness.advanceTime(1000);

    expect(listSyncStarts(live.loggerHarness, 'sid')).toHaveLength(1);
  });

  describe('when the save of a result fails', () => {
    beforeEach(async () => {
      const { context } = live.loggerHarness;
      jest
        .spyOn(context.database, 'runStatement')
        .mockRejectedValueOnce(new Error('disk I/O error'));
      await live.sendSamples(recording);
      expect(context.reportedErrors.splice(0)).toHaveLength(1);
    });

    it('keeps the result, marked as unsaved', () => {
      expect(tester.store.getState().result?.hasSaveFailed).toBe(true);
    });

    it('saves it on a retry', async () => {
      await tester.saveResult();

      expect(await listRuns()).toHaveLength(1);
    });
  });
});

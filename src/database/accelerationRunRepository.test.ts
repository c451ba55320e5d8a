import { createTestContext, insertTestVehicle } from '@dev/testing/createTestContext';

import { computeRunStatistics } from '@/analysis/acceleration/runStatistics';
import type { AccelerationRun } from '@/types/acceleration';

import {
  findAccelerationRun,
  insertAccelerationRun,
  listAccelerationBests,
  listAccelerationRuns,
} from './accelerationRunRepository';
import { deleteVehicle } from './vehicleRepository';

async function storeRuns(overridesList: Partial<AccelerationRun>[]) {
  const context = await createTestContext();
  const { id: vehicleId } = await insertTestVehicle(context);
  const runs = overridesList.map((overrides, index): AccelerationRun => ({
    id: context.createId(),
    vehicleId,
    test: '0-100',
    resultMs: 4200,
    trapKmh: 100,
    distanceM: 58.3,
    peakG: 0.67,
    invalidReason: null,
    trace: [{ elapsedMs: 0, speedKmh: 0, distanceM: 0 }],
    createdAtMs: index,
    note: '',
    ...overrides,
  }));
  for (const run of runs) await insertAccelerationRun(context.database, run);
  return { database: context.database, vehicleId, runs };
}

const MIXED_RUNS: Partial<AccelerationRun>[] = [
  { resultMs: 4400 },
  { resultMs: 3000, invalidReason: 'weakGps' },
  { resultMs: 4200 },
  { resultMs: 11_900, test: 'quarter-mile' },
];

describe('acceleration runs', () => {
  it('reads a run back with its trace', async () => {
    const { database, runs } = await storeRuns([{}]);

    expect(await findAccelerationRun(database, runs[0]!.id)).toEqual(runs[0]);
  });

  it('lists the best valid result of each test', async () => {
    const { database, vehicleId } = await storeRuns(MIXED_RUNS);

    expect(await listAccelerationBests(database)).toEqual([
      { vehicleId, test: '0-100', resultMs: 4200 },
      { vehicleId, test: 'quarter-mile', resultMs: 11_900 },
    ]);
  });

  it('keeps an invalid run in the history and out of best and average', async () => {
    const { database, vehicleId } = await storeRuns(MIXED_RUNS);

    const history = await listAccelerationRuns(database, vehicleId, '0-100');

    expect(history.map((run) => run.resultMs)).toEqual([4200, 3000, 4400]);
    expect(computeRunStatistics(history)).toEqual({ bestMs: 4200, averageMs: 4300 });
  });

  it('deletes the runs of a deleted vehicle', async () => {
    const { database, vehicleId } = await storeRuns([{}]);

    await deleteVehicle(database, vehicleId);

    expect(await listAccelerationBests(database)).toEqual([]);
  });
});

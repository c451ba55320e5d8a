import { createSampleVehicle } from '@dev/seed/createSampleVehicle';
import { createTestContext, insertTestVehicle } from '@dev/testing/createTestContext';
import { openSqlJsConnection } from '@dev/testing/sqlJsConnection';

import { StorageFullError } from '@/adapters/fileStore';

import { openDatabase } from './database';
import { NewerDatabaseError } from './migrations/migrateDatabase';
import { insertVehicle, listVehicles } from './vehicleRepository';

it('rolls back a transaction that throws', async () => {
  const { database } = await createTestContext();

  const result = database.runTransaction(async (transaction) => {
    await insertVehicle(transaction, createSampleVehicle({ id: 'rolled-back' }));
    throw new Error('Simulated failure');
  });

  await expect(result).rejects.toThrow('Simulated failure');
  expect(await listVehicles(database)).toEqual([]);
});

it('keeps a concurrent write out of a failing transaction', async () => {
  const context = await createTestContext();

  await Promise.allSettled([
    context.database.runTransaction(() => Promise.reject(new Error('Simulated failure'))),
    insertTestVehicle(context),
  ]);

  expect(await listVehicles(context.database)).toHaveLength(1);
});

it('keeps a concurrent read out of an open transaction', async () => {
  const { database } = await createTestContext();
  let concurrentRead: Promise<unknown> | undefined;

  const result = database.runTransaction(async (transaction) => {
    await insertVehicle(transaction, createSampleVehicle({ id: 'rolled-back' }));
    concurrentRead = listVehicles(database);
    await listVehicles(transaction);
    throw new Error('Simulated failure');
  });

  await expect(result).rejects.toThrow('Simulated failure');
  expect(await concurrentRead).toEqual([]);
});

it('notifies subscribers after a write', async () => {
  const context = await createTestContext();
  const listener = jest.fn();
  context.database.subscribeToChanges(listener);

  await insertTestVehicle(context);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('rejects a write to a full disk with StorageFullError', async () => {
  const connection = await openSqlJsConnection();
  const context = await createTestContext(connection);
  await connection.executeScript('PRAGMA max_page_count = 1');

  const result = insertTestVehicle(context, { notes: 'x'.repeat(100_000) });

  await expect(result).rejects.toThrow(StorageFullError);
});

it('leaves a database from a newer release untouched', async () => {
  const connection = await openSqlJsConnection();
  await connection.executeScript('CREATE TABLE future (id TEXT); PRAGMA user_version = 999;');
  const originalBytes = connection.exportBytes();

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(connection.exportBytes()).toEqual(originalBytes);
});

import { Mutex } from 'async-mutex';

import type { Database } from '@/database/database';

import type { ServiceContext } from '../serviceContext';

const mutexByDatabase = new WeakMap<Database, Mutex>();

/**
 * Serialises the operations that read tracks or sample files and commit later: without it, two
 * saves at a new venue would each create a track. The lock is not reentrant.
 */
export function runWithSessionLock<Result>(
  context: ServiceContext,
  work: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexByDatabase.get(context.database) ?? new Mutex();
  mutexByDatabase.set(context.database, mutex);
  return mutex.runExclusive(work);
}

import { v4 as createUuid } from 'uuid';

import type { Adapters } from '@/adapters/adapters';
import type { FileStore } from '@/adapters/fileStore';
import { type Database, openDatabase } from '@/database/database';

/** The dependencies that every service takes as its first parameter. */
export interface ServiceContext {
  database: Database;
  fileStore: FileStore;
  createId(): string;
  /** Reports an unexpected error; it shows nothing to the user. */
  reportError(error: unknown): void;
}

type ContextAdapters = Pick<
  Adapters,
  'openSqlConnection' | 'fileStore' | 'getRandomBytes' | 'crashReporter'
>;

export async function createServiceContext(adapters: ContextAdapters): Promise<ServiceContext> {
  return {
    database: await openDatabase(await adapters.openSqlConnection()),
    fileStore: adapters.fileStore,
    // Hermes has no crypto.getRandomValues, which uuid uses by default.
    createId: () => createUuid({ random: adapters.getRandomBytes(16) }),
    reportError: adapters.crashReporter.reportError,
  };
}

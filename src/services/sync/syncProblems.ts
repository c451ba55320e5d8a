import { StorageFullError } from '@/adapters/fileStore';
import { isDisconnection, isRefusal, LoggerError } from '@/logger/loggerErrors';

import { TransferAbortedError } from './ChunkReceiver';
import type { SyncProblem } from './syncQueue';

/** SQLite reports SQLITE_FULL only in its message. */
export function isStorageFull(error: unknown): boolean {
  if (error instanceof StorageFullError) return true;
  return error instanceof Error && error.message.includes('database or disk is full');
}

/** Returns null for an interruption that ends by itself, after which the sync continues. */
export function classifySyncError(error: unknown): SyncProblem | null {
  if (error instanceof TransferAbortedError) return null;
  if (isDisconnection(error) || isRefusal(error, 'recording')) return null;
  if (isStorageFull(error)) return 'storageFull';
  return error instanceof LoggerError ? 'noResponse' : 'unexpected';
}

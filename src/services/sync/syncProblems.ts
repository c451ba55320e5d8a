import { StorageFullError } from '@/adapters/fileStore';
import { isDisconnection, isRefusal, isTimeout, LoggerError } from '@/logger/loggerErrors';
import type { LoggerStatus } from '@/types/logger';

import { TransferAbortedError } from './ChunkReceiver';
import type { SyncProblem } from './syncQueue';

/** Returns null for an interruption that ends by itself, after which the sync continues. */
export function classifySyncError(error: unknown, { bootId }: LoggerStatus): SyncProblem | null {
  if (error instanceof TransferAbortedError) return null;
  if (isDisconnection(error) || isRefusal(error, 'recording')) return null;
  if (error instanceof StorageFullError) return 'storageFull';
  // A logger with only the fixed messages has no bootId, and may ignore an unknown command.
  const isIgnored = isTimeout(error) && bootId === null;
  if (isIgnored || isRefusal(error, 'unknownCommand')) return 'unsupported';
  return error instanceof LoggerError ? 'noResponse' : 'unexpected';
}

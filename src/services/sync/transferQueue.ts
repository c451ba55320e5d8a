import { isRefusal, LoggerRefusalError } from '@/logger/loggerErrors';
import type { Download } from '@/types/logger';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { TransferError } from './ChunkReceiver';
import type { DownloadImporter } from './DownloadImporter';
import { downloadSession } from './downloadSession';
import { type SyncStore, updateItem } from './syncQueue';
import { isAwaitingTransfer, sumReceivedBytes } from './syncSummary';

/** A shorter measurement of the link's rate gives an erratic estimate. */
const MIN_ESTIMATE_INTERVAL_MS = 1000;
/** The rate varies with the distance to the logger, so the estimate uses a sliding window. */
const RATE_WINDOW_MS = 8000;
/** Limits how often the screens render during a transfer. */
const PROGRESS_INTERVAL_MS = 200;

export interface SyncRun {
  context: ServiceContext;
  connection: LoggerConnection;
  store: SyncStore;
  importer: DownloadImporter;
  signal: AbortSignal;
}

/** Downloads the waiting items in order, and hands each to the importer as it completes. */
export async function transferQueue(run: SyncRun): Promise<void> {
  const { store, signal } = run;
  const estimateRemainingS = createTimeEstimator(store);
  for (const { download, status } of store.getState().items) {
    if (signal.aborted || store.getState().problem) return;
    if (status === 'waiting') await transferItem(run, download, estimateRemainingS);
  }
}

async function transferItem(
  { context, connection, store, importer, signal }: SyncRun,
  download: Download,
  estimateRemainingS: () => number | null,
): Promise<void> {
  let receivedBytes = 0;
  let publishedAtMs = 0;

  function handleProgress(byteCount: number): void {
    receivedBytes = byteCount;
    if (Date.now() - publishedAtMs < PROGRESS_INTERVAL_MS) return;
    publishedAtMs = Date.now();
    updateItem(store, download.id, { status: 'downloading', receivedBytes });
    store.setState({ remainingS: estimateRemainingS() });
  }

  try {
    const options = { signal, onProgress: handleProgress };
    const state = await downloadSession(context, connection, download, options);
    updateItem(store, download.id, { receivedBytes });
    if (state === 'downloaded') void importer.enqueueImport(download.id);
    else updateItem(store, download.id, { status: 'rejected', rejectionReason: 'damaged' });
  } catch (error) {
    const isSessionFault =
      error instanceof TransferError ||
      (error instanceof LoggerRefusalError && !isRefusal(error, 'recording'));
    updateItem(store, download.id, {
      status: isSessionFault ? 'failed' : 'waiting',
      receivedBytes,
    });
    if (!isSessionFault) throw error;
  }
}

function createTimeEstimator(store: SyncStore): () => number | null {
  const readings: { atMs: number; receivedBytes: number }[] = [];
  return () => {
    const { items } = store.getState();
    const newest = { atMs: Date.now(), receivedBytes: sumReceivedBytes(items) };
    readings.push(newest);
    while (readings[1] && newest.atMs - readings[1].atMs >= RATE_WINDOW_MS) readings.shift();
    const elapsedMs = newest.atMs - readings[0]!.atMs;
    const transferredBytes = newest.receivedBytes - readings[0]!.receivedBytes;
    if (elapsedMs < MIN_ESTIMATE_INTERVAL_MS || transferredBytes <= 0) return null;
    const remainingBytes = items
      .filter(isAwaitingTransfer)
      .reduce((sum, item) => sum + item.download.sizeBytes - item.receivedBytes, 0);
    return Math.ceil((remainingBytes / transferredBytes) * (elapsedMs / 1000));
  };
}

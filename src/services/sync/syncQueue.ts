import { createStore, type StoreApi } from 'zustand/vanilla';

import { listUnfinishedDownloads } from '@/database/downloadRepository';
import type { Download } from '@/types/logger';

import type { ServiceContext } from '../serviceContext';
import type { RejectionReason } from './importDownload';
import { getReceivedBytes } from './partialFiles';

export type SyncItemStatus =
  | 'waiting'
  | 'downloading'
  | 'analyzing'
  | 'needsVehicle'
  | 'imported'
  /** The next sync tries again. */
  | 'failed'
  | 'rejected';

export interface SyncItem {
  download: Download;
  status: SyncItemStatus;
  receivedBytes: number;
  sessionId?: string | null;
  rejectionReason?: RejectionReason;
}

/** Why the last sync stopped early. */
export type SyncProblem = 'storageFull' | 'noResponse' | 'unsupported' | 'unexpected';

export interface SyncSnapshot {
  isRunning: boolean;
  /** Set by the user; nothing starts by itself until "Sync now". */
  isPaused: boolean;
  problem: SyncProblem | null;
  /** In the order of transfer. Finished items stay until a later sync finds new sessions. */
  items: SyncItem[];
  /** Null until enough bytes have arrived to estimate it. */
  remainingS: number | null;
}

export type SyncStore = StoreApi<SyncSnapshot>;

export function createSyncStore(): SyncStore {
  return createStore<SyncSnapshot>(() => ({
    isRunning: false,
    isPaused: false,
    problem: null,
    items: [],
    remainingS: null,
  }));
}

export function isItemFinished({ status }: SyncItem): boolean {
  return status === 'imported' || status === 'rejected';
}

export function updateItem(store: SyncStore, downloadId: number, changes: Partial<SyncItem>): void {
  store.setState(({ items }) => ({
    items: items.map((item) => (item.download.id === downloadId ? { ...item, ...changes } : item)),
  }));
}

/** Rebuilds the queue from the database. No transfer or import may be running. */
export async function reloadQueue(context: ServiceContext, store: SyncStore): Promise<void> {
  const downloads = await listUnfinishedDownloads(context.database);
  const unansweredIds = store
    .getState()
    .items.filter(({ status }) => status === 'needsVehicle')
    .map(({ download }) => download.id);
  const unfinishedItems = await Promise.all(
    downloads.map(async (download): Promise<SyncItem> => ({
      download,
      status:
        download.state === 'downloaded' && unansweredIds.includes(download.id)
          ? 'needsVehicle'
          : 'waiting',
      receivedBytes: await getReceivedBytes(context, download),
    })),
  );
  store.setState(({ items }) => {
    const isNewBatch = unfinishedItems.length > 0 && items.every(isItemFinished);
    const finishedItems = items.filter(
      (item) => isItemFinished(item) && !downloads.some(({ id }) => id === item.download.id),
    );
    return { items: [...(isNewBatch ? [] : finishedItems), ...unfinishedItems] };
  });
}

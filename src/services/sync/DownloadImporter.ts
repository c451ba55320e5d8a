import { Mutex } from 'async-mutex';

import { StorageFullError } from '@/adapters/fileStore';
import { updateDownloadVehicles } from '@/database/downloadRepository';

import type { ServiceContext } from '../serviceContext';
import { importDownload } from './importDownload';
import { isItemFinished, reloadQueue, type SyncStore, updateItem } from './syncQueue';

/** Imports complete downloads one at a time, while the link carries on with the next. */
export class DownloadImporter {
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: ServiceContext,
    private readonly store: SyncStore,
  ) {}

  /** Never rejects: the outcome goes to the download's queue item. */
  enqueueImport(downloadId: number): Promise<void> {
    updateItem(this.store, downloadId, { status: 'analyzing' });
    return this.mutex.runExclusive(() => this.importItem(downloadId));
  }

  /** Reloads the queue, and starts the imports that need no logger. */
  async refreshQueue(): Promise<void> {
    await this.mutex.runExclusive(() => reloadQueue(this.context, this.store));
    for (const { download, status } of this.store.getState().items) {
      if (status === 'waiting' && download.state === 'downloaded') {
        void this.enqueueImport(download.id);
      }
    }
  }

  /** Resolves once the answer is stored; the imports that it unblocks continue. */
  async chooseVehicle(downloadIds: number[], vehicleId: string): Promise<void> {
    await updateDownloadVehicles(this.context.database, downloadIds, vehicleId);
    for (const { download, status } of this.store.getState().items) {
      if (!downloadIds.includes(download.id)) continue;
      updateItem(this.store, download.id, { download: { ...download, vehicleId } });
      // An import in progress may have read the row before the answer.
      if (status === 'needsVehicle' || status === 'analyzing') void this.enqueueImport(download.id);
    }
  }

  waitForImports(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  private async importItem(downloadId: number): Promise<void> {
    const item = this.store.getState().items.find(({ download }) => download.id === downloadId);
    if (!item || isItemFinished(item)) return;
    updateItem(this.store, downloadId, { status: 'analyzing' });
    try {
      updateItem(this.store, downloadId, await importDownload(this.context, downloadId));
    } catch (error) {
      updateItem(this.store, downloadId, { status: 'failed' });
      if (error instanceof StorageFullError) this.store.setState({ problem: 'storageFull' });
      else this.context.reportError(error);
    }
  }
}

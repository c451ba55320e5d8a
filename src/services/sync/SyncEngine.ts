import { updateLastSyncTime } from '@/database/loggerRepository';
import type { LoggerStatus } from '@/types/logger';

import {
  type ConnectionSnapshot,
  isLinkUp,
  type LoggerConnection,
} from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { DownloadImporter } from './DownloadImporter';
import { deleteUnusedPartialFiles } from './partialFiles';
import { listStoredDownloads, requeueDownloads } from './phoneCopies';
import { fetchStoredSessions, registerStoredSessions } from './storedSessions';
import { classifySyncError } from './syncProblems';
import { createSyncStore } from './syncQueue';
import { transferQueue } from './transferQueue';

type SyncTrigger = 'user' | 'automatic';

/** Decides when a sync runs. Only one runs at a time, and its failures go to `store`. */
export class SyncEngine {
  readonly store = createSyncStore();

  private readonly importer: DownloadImporter;
  private activeRun: { controller: AbortController; completion: Promise<void> } | null = null;
  /** An automatic sync is pending, and starts as soon as nothing blocks it. */
  private isSyncDue = false;
  private holdCount = 0;

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: LoggerConnection,
  ) {
    this.importer = new DownloadImporter(context, this.store);
    connection.store.subscribe((current, previous) => this.handleConnection(current, previous));
  }

  /** Call once at launch, before the link is up. */
  async restoreQueue(): Promise<void> {
    await this.importer.refreshQueue();
    const downloads = this.store.getState().items.map((item) => item.download);
    await deleteUnusedPartialFiles(this.context, downloads);
  }

  /**
   * Also resumes and retries, and ends a recording that is at rest. Resolves when the sync and its
   * imports have ended; rejects with the refusal 'moving' during a ride.
   */
  syncNow = async (): Promise<void> => {
    const snapshot = this.connection.store.getState();
    if (isLinkUp(snapshot.state) && isRecording(snapshot)) {
      await this.connection.sendRequest('stopRecording', {});
    }
    const isRunEnding = this.activeRun?.controller.signal.aborted || this.store.getState().problem;
    if (isRunEnding) await this.activeRun?.completion;
    this.store.setState({ isPaused: false, problem: null });
    const { state, logger } = this.connection.store.getState();
    if (logger && state === 'connected' && !this.activeRun) this.startRun(logger.status, 'user');
    if (!this.activeRun) {
      this.isSyncDue = true;
      this.connection.reconnectNow();
      await this.importer.refreshQueue();
    }
    await this.activeRun?.completion;
    await this.importer.waitForImports();
  };

  pauseSync = (): void => {
    this.store.setState({ isPaused: true });
    this.interruptRun();
  };

  /**
   * Interrupts a running sync, because a transfer pauses the sample stream, and prevents an
   * automatic one until the returned function is called.
   */
  holdSync = (): (() => void) => {
    let isReleased = false;
    this.holdCount++;
    this.interruptRun();
    return () => {
      if (!isReleased) this.holdCount--;
      isReleased = true;
      this.startRunIfDue();
    };
  };

  chooseVehicle = (downloadIds: number[], vehicleId: string): Promise<void> =>
    this.importer.chooseVehicle(downloadIds, vehicleId);

  /** The user may have freed disk space while the app was in the background. */
  retryAfterProblem(): void {
    this.isSyncDue ||= this.store.getState().problem !== null;
    this.startRunIfDue();
  }

  private handleConnection(current: ConnectionSnapshot, previous: ConnectionSnapshot): void {
    if (previous.logger && !current.logger) void this.clearQueueAfterUnpair();
    const isAvailable = isAvailableForTransfer(current);
    if (isAvailable && !isAvailableForTransfer(previous)) this.isSyncDue = true;
    const hasLostLink = !isLinkUp(current.state);
    if (hasLostLink || (isRecording(current) && !isRecording(previous))) this.interruptRun();
    // Deferred, so that the store's other subscribers see this change first and can hold the sync.
    if (this.isSyncDue) void Promise.resolve().then(() => this.startRunIfDue());
  }

  private startRunIfDue(): void {
    const snapshot = this.connection.store.getState();
    const isBlocked = this.activeRun || this.holdCount > 0 || this.store.getState().isPaused;
    if (!this.isSyncDue || isBlocked || snapshot.state !== 'connected') return;
    if (snapshot.logger && !isRecording(snapshot))
      this.startRun(snapshot.logger.status, 'automatic');
  }

  private startRun(status: LoggerStatus, trigger: SyncTrigger): void {
    this.isSyncDue = false;
    this.store.setState({ isRunning: true, problem: null });
    const controller = new AbortController();
    const endActivity = this.connection.beginActivity('syncing');
    const completion = this.runSync(status, trigger, controller.signal).finally(() => {
      this.activeRun = null;
      this.store.setState({ isRunning: false, remainingS: null });
      endActivity();
      this.startRunIfDue();
    });
    this.activeRun = { controller, completion };
  }

  private async runSync(
    loggerStatus: LoggerStatus,
    trigger: SyncTrigger,
    signal: AbortSignal,
  ): Promise<void> {
    const { context, connection, store, importer } = this;
    const { serial } = loggerStatus;
    try {
      await this.prepareQueue(serial, trigger);
      await transferQueue({ context, connection, store, importer, signal });
      const isComplete = store
        .getState()
        .items.every(({ status }) => status !== 'waiting' && status !== 'failed');
      if (isComplete) await updateLastSyncTime(context.database, serial, Date.now());
    } catch (error) {
      const problem = classifySyncError(error, loggerStatus);
      if (problem) store.setState({ problem });
      if (problem === 'unexpected') context.reportError(error);
    }
    // Restarts the sample stream at once, also when the last acknowledgement was lost.
    await connection.sendRequest('abortTransfer', {}).catch(() => undefined);
  }

  private async prepareQueue(serial: string, trigger: SyncTrigger): Promise<void> {
    const { context } = this;
    const storedSessions = await fetchStoredSessions(this.connection);
    await registerStoredSessions(context, serial, storedSessions);
    const downloads = await listStoredDownloads(context, serial, storedSessions);
    await requeueDownloads(context, downloads, trigger === 'user');
    await this.importer.refreshQueue();
  }

  private interruptRun(): void {
    if (!this.activeRun) return;
    this.isSyncDue = true;
    this.activeRun.controller.abort();
  }

  private async clearQueueAfterUnpair(): Promise<void> {
    await this.activeRun?.completion;
    await this.importer.waitForImports();
    this.store.setState(({ items }) => ({
      isPaused: false,
      problem: null,
      items: items.filter(({ status }) => status === 'needsVehicle'),
    }));
  }
}

function isRecording({ logger }: ConnectionSnapshot): boolean {
  return logger !== null && logger.status.recordingSid !== null;
}

function isAvailableForTransfer(snapshot: ConnectionSnapshot): boolean {
  return isLinkUp(snapshot.state) && !isRecording(snapshot);
}

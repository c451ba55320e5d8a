import { createStore } from 'zustand/vanilla';

import {
  deletePendingUpdate,
  findPendingUpdate,
  type PendingFirmwareUpdate,
  upsertPendingUpdate,
} from '@/database/firmwareRepository';
import type { FirmwareImage } from '@/formats/firmwareImage';
import { LoggerError, LoggerRefusalError } from '@/logger/loggerErrors';
import type { LoggerStatus } from '@/types/logger';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import {
  confirmUpdate,
  type UpdateOutcome,
  waitForOutcome,
  waitForShutdown,
} from './confirmUpdate';
import { sendImage, type SendProgress } from './sendImage';
import { fetchStatusForUpdate } from './updatePreconditions';

export const UPDATE_STEPS = ['send', 'install', 'restart'] as const;

export type UpdateStep = (typeof UPDATE_STEPS)[number];

export interface FirmwareUpdate extends PendingFirmwareUpdate, SendProgress {
  /** The step that is running, or at which the update ended. */
  step: UpdateStep;
  /** Null while the update runs. */
  outcome: UpdateOutcome | null;
  /** The logger has not reported since its restart, so its version is unknown. */
  hasRestartTimedOut?: boolean;
  batteryPct: number;
  /** Null for an update that began before this launch. */
  image: FirmwareImage | null;
}

/** Runs one update at a time, and keeps its outcome until the user dismisses it. */
export class FirmwareUpdater {
  readonly store = createStore<{ update: FirmwareUpdate | null }>(() => ({ update: null }));

  private sendController: AbortController | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: LoggerConnection,
    private readonly isRecordingManually: () => boolean,
  ) {}

  /** Rejects with an `UpdateRefusedError` or a `LoggerError`. */
  checkPreconditions(): Promise<LoggerStatus> {
    return fetchStatusForUpdate(this.connection, this.isRecordingManually());
  }

  /** Rejects like `checkPreconditions`; a failure after that becomes the update's outcome. */
  async runUpdate(image: FirmwareImage): Promise<void> {
    const { serial, firmwareVersion, batteryPct } = await this.checkPreconditions();
    const endActivity = this.connection.beginActivity('updating');
    const pendingUpdate = { serial, fromVersion: firmwareVersion, toVersion: image.version };
    this.showUpdate({ ...pendingUpdate, step: 'send', outcome: null, batteryPct, image });
    try {
      await this.runSteps(image, pendingUpdate);
    } catch (error) {
      if (!(error instanceof LoggerError)) this.context.reportError(error);
      this.applyChanges({ outcome: 'failed' });
    } finally {
      endActivity();
    }
  }

  /** Has no effect once the install step has begun. The logger keeps the part that it received. */
  cancelSending(): void {
    this.sendController?.abort();
  }

  dismissOutcome(): void {
    if (this.store.getState().update?.outcome) this.store.setState({ update: null });
  }

  /** For each new link: an image left unconfirmed would revert at the logger's next boot. */
  async resumePendingUpdate({ serial, batteryPct }: LoggerStatus): Promise<void> {
    const pendingUpdate = await findPendingUpdate(this.context.database, serial);
    if (!pendingUpdate || this.isRunning()) return;
    const outcome = await confirmUpdate(this.context, this.connection, pendingUpdate);
    if (!outcome || this.isRunning()) return;
    this.showUpdate({ ...pendingUpdate, step: 'restart', outcome, batteryPct, image: null });
  }

  private async runSteps(image: FirmwareImage, update: PendingFirmwareUpdate): Promise<void> {
    const { context, connection } = this;
    const { signal } = (this.sendController = new AbortController());
    await sendImage(connection, image, signal, (progress) => this.applyChanges(progress));
    if (signal.aborted) return this.store.setState({ update: null });

    this.applyChanges({ step: 'install' });
    await upsertPendingUpdate(context.database, update);
    await this.requestInstallation(update);
    await waitForShutdown(connection);

    this.applyChanges({ step: 'restart' });
    const outcome = await waitForOutcome(context, connection, update);
    this.applyChanges({ outcome: outcome ?? 'failed', hasRestartTimedOut: outcome === null });
  }

  /** Without a reply the logger may still be installing, so only a refusal ends the update. */
  private async requestInstallation({ serial }: PendingFirmwareUpdate): Promise<void> {
    try {
      await this.connection.sendRequest('installFirmware', {});
    } catch (error) {
      if (!(error instanceof LoggerRefusalError)) return;
      await deletePendingUpdate(this.context.database, serial);
      throw error;
    }
  }

  private isRunning(): boolean {
    return this.store.getState().update?.outcome === null;
  }

  private showUpdate(update: Omit<FirmwareUpdate, keyof SendProgress>): void {
    this.store.setState({ update: { ...update, sentBytes: 0, remainingS: null } });
  }

  private applyChanges(changes: Partial<FirmwareUpdate>): void {
    this.store.setState(({ update }) => ({ update: update && { ...update, ...changes } }));
  }
}

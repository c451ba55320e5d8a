import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { hasApiErrorCode } from '@/api/apiError';
import {
  deletePendingSend,
  findPendingSend,
  listPendingSends,
  updateSendFailure,
} from '@/database/sendRepository';

import type { ServiceContext } from '../serviceContext';
import type { AccountService } from './accountService';
import { deleteUnusedBundles } from './outbox';
import { bindRecipient, type StoredSend, storeSend } from './sendRecipient';
import type { SharingEvents } from './sharingEvents';
import { classifyFailure, isTransientFailure } from './sharingFailure';
import { transmitSend } from './transmitSend';

const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface ActiveSend {
  sendId: string;
  /** From 0 to 1. */
  progress: number;
}

/** Works through the signed-in account's pending sends, one at a time. */
export class SendQueue {
  readonly store = createStore<{ activeSend: ActiveSend | null }>(() => ({ activeSend: null }));

  private readonly mutex = new Mutex();
  /** The sends whose attempt waits for the mutex. */
  private readonly scheduledSendIds = new Set<string>();
  private abortController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;

  constructor(
    private readonly context: ServiceContext,
    private readonly accounts: AccountService,
    private readonly events: SharingEvents,
  ) {}

  /**
   * Stores the send, then looks its recipient up. An unknown handle removes the send and rejects;
   * any other failure leaves it pending. The handle of a listed recent recipient needs no lookup:
   * it means that user, whoever has the handle now.
   */
  async sendSession(sessionId: string, recipientHandle: string): Promise<void> {
    const { userId, client } = this.accounts.requireAuthorization();
    const send = await storeSend(this.context, { userId, sessionId, recipientHandle });
    try {
      if (send.recipientId === null) await bindRecipient(this.context, client, send);
    } catch (error) {
      if (!hasApiErrorCode(error, 'userNotFound')) return this.recordFailure(send, error);
      await this.cancelSend(send.id);
      throw error;
    }
    this.scheduleAttempt(send.id);
  }

  async retrySend(sendId: string): Promise<void> {
    await updateSendFailure(this.context.database, sendId, null);
    this.scheduleAttempt(sendId);
  }

  async cancelSend(sendId: string): Promise<void> {
    if (this.store.getState().activeSend?.sendId === sendId) this.abortController?.abort();
    await deletePendingSend(this.context.database, sendId);
    this.runInQueue(() => deleteUnusedBundles(this.context));
  }

  /** Attempts every send that does not wait for the user. */
  resumeSends(): void {
    this.clearRetryTimer();
    this.runInQueue(async () => {
      await deleteUnusedBundles(this.context);
      const { account } = this.accounts.store.getState();
      const sends = account ? await listPendingSends(this.context.database, account.userId) : [];
      for (const { id, failure } of sends) {
        if (failure === null || isTransientFailure(failure)) this.scheduleAttempt(id);
      }
    });
  }

  /** Interrupts the work and keeps every send pending. */
  suspendSends(): void {
    this.clearRetryTimer();
    this.scheduledSendIds.clear();
    this.abortController?.abort();
  }

  private scheduleAttempt(sendId: string): void {
    this.scheduledSendIds.add(sendId);
    this.runInQueue(async () => {
      if (!this.scheduledSendIds.delete(sendId)) return;
      this.abortController = new AbortController();
      await this.attemptSend(sendId, this.abortController.signal);
      await deleteUnusedBundles(this.context);
    });
  }

  private async attemptSend(sendId: string, signal: AbortSignal): Promise<void> {
    const send = await findPendingSend(this.context.database, sendId);
    const { authorization } = this.accounts.store.getState();
    if (!send || send.userId !== authorization?.userId) return;

    this.store.setState({ activeSend: { sendId, progress: 0 } });
    const onProgress = (progress: number): void => {
      // axios throttles progress events, so one can arrive after the attempt has ended.
      if (this.store.getState().activeSend?.sendId !== sendId) return;
      this.store.setState({ activeSend: { sendId, progress } });
    };
    try {
      const transmission = { client: authorization.client, send, signal, onProgress };
      const recipientHandle = await transmitSend(this.context, transmission);
      this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
      this.events.emit('sendDelivered', { recipientHandle });
    } catch (error) {
      if (!signal.aborted) await this.recordFailure(send, error);
    } finally {
      this.store.setState({ activeSend: null });
    }
  }

  private async recordFailure(send: StoredSend, error: unknown): Promise<void> {
    // The send resumes at the next sign-in.
    if (hasApiErrorCode(error, 'unauthorized')) return;
    // The send was cancelled or deleted with its session.
    if (!(await findPendingSend(this.context.database, send.id))) return;
    const failure = classifyFailure(error);
    if (failure === 'unexpected') this.context.reportError(error);
    await updateSendFailure(this.context.database, send.id, failure);
    const isTransient = isTransientFailure(failure);
    if (isTransient) this.scheduleRetry();
    // A transient failure is announced once, not at each automatic retry.
    if (!isTransient || send.failure === null) {
      this.events.emit('sendFailed', { sendId: send.id, failure });
    }
  }

  private scheduleRetry(): void {
    if (this.retryTimer !== undefined) return;
    this.retryTimer = setTimeout(() => this.resumeSends(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private clearRetryTimer(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private runInQueue(work: () => Promise<void>): void {
    this.mutex.runExclusive(work).catch(this.context.reportError);
  }
}

import { type Clock, withGlobal } from '@sinonjs/fake-timers';

import type { LoggerTransport } from '@/adapters/loggerTransport';
import { listSessionSummaries } from '@/database/sessionRepository';
import { requireOwnSession } from '@/services/sessions/requiredRows';
import type { SyncSnapshot } from '@/services/sync/syncQueue';
import { createLoggerRuntime, type LoggerRuntime } from '@/stores/logger/loggerRuntime';
import type { DeviceState } from '@/types/logger';
import type { Session } from '@/types/session';

import { createFakeLogger, type FakeLoggerOptions } from '../fakeLogger/createFakeLogger';
import type { FakeLogger } from '../fakeLogger/FakeLogger';
import { FAKE_DEVICE_ID } from '../fakeLogger/FakeLoggerTransport';
import { type AppProcess, startAppProcess } from './appProcess';
import { createTestContext, type TestContext } from './createTestContext';

/** Monday 14 June 2027, 09:00 local time. */
export const HARNESS_START_MS = new Date(2027, 5, 14, 9).getTime();

const MAX_WAIT_MS = 600_000;

/** The app's logger runtime against the fake logger, on real SQLite and a virtual clock. */
export class LoggerHarness {
  runtime!: LoggerRuntime;
  appProcess!: AppProcess;

  private constructor(
    readonly clock: Clock,
    readonly context: TestContext,
    readonly logger: FakeLogger,
    readonly transport: LoggerTransport,
  ) {}

  /** The logger sends no samples at rest unless `options` asks for them. Call `dispose` after use. */
  static async create(options: FakeLoggerOptions = {}): Promise<LoggerHarness> {
    const context = await createTestContext();
    const clock = withGlobal(globalThis).install({
      now: HARNESS_START_MS,
      toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'],
    });
    const { logger, transport } = createFakeLogger({ streamsAtRest: false, ...options });
    const harness = new LoggerHarness(clock, context, logger, transport);
    await harness.launchApp();
    return harness;
  }

  get state(): DeviceState {
    return this.runtime.connection.store.getState().state;
  }

  get syncSnapshot(): SyncSnapshot {
    return this.runtime.sync.store.getState();
  }

  /** Resolves at the moment of connection, before the automatic sync has done anything. */
  async pairLogger(): Promise<void> {
    await this.runtime.connection.requestBluetoothAccess();
    await this.waitForResult(this.runtime.connection.pairLogger(FAKE_DEVICE_ID));
  }

  async pairAndSync(): Promise<void> {
    await this.pairLogger();
    await this.waitForIdleSync();
  }

  syncNow(): Promise<void> {
    return this.waitForResult(this.runtime.sync.syncNow());
  }

  /** Kills the app without letting it write anything more, and launches it again. */
  async restartApp(): Promise<void> {
    this.appProcess.kill();
    this.runtime.dispose();
    await this.launchApp();
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.clock.tickAsync(durationMs);
  }

  /** Advances the clock timer by timer. */
  async waitUntil(condition: () => boolean): Promise<void> {
    const deadlineMs = this.clock.now + MAX_WAIT_MS;
    await this.clock.tickAsync(0);
    while (!condition()) {
      if (this.clock.now > deadlineMs || this.clock.countTimers() === 0) {
        throw new Error(`Condition not met in state ${this.state}: ${condition}`);
      }
      await this.clock.nextAsync();
    }
  }

  async waitForResult<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.waitUntil(() => isSettled);
    return promise;
  }

  /** Waits until the link is up with no sync and no import running. */
  waitForIdleSync(): Promise<void> {
    return this.waitUntil(() => this.isSyncIdle());
  }

  isSyncIdle(): boolean {
    const { items } = this.syncSnapshot;
    return this.state === 'connected' && items.every(({ status }) => status !== 'analyzing');
  }

  /** Newest first. */
  async listSessions(): Promise<Session[]> {
    const { database } = this.context;
    const summaries = await listSessionSummaries(database);
    return Promise.all(summaries.map(({ id }) => requireOwnSession(database, id)));
  }

  async readSessionFiles(): Promise<Uint8Array[]> {
    const sessions = await this.listSessions();
    return Promise.all(sessions.map((row) => this.context.fileStore.readFile(row.sampleFilePath)));
  }

  dispose(): void {
    this.runtime.dispose();
    this.clock.uninstall();
  }

  private async launchApp(): Promise<void> {
    this.appProcess = startAppProcess(this.context);
    this.runtime = await createLoggerRuntime(this.appProcess.context, this.transport);
  }
}

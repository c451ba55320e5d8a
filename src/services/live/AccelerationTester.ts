import { createStore } from 'zustand/vanilla';

import { StorageFullError } from '@/adapters/fileStore';
import { AccelerationDetector } from '@/analysis/acceleration/AccelerationDetector';
import { insertAccelerationRun } from '@/database/accelerationRunRepository';
import type {
  AccelerationPhase,
  AccelerationRun,
  AccelerationTest,
  RunPoint,
} from '@/types/acceleration';

import type { ServiceContext } from '../serviceContext';
import { createDisplayThrottle } from './createDisplayThrottle';
import type { LiveSource } from './liveSource';

export interface AccelerationSnapshot {
  phase: AccelerationPhase;
  /** Null outside a run. */
  position: RunPoint | null;
  /** The run that ended the test. It stays until `dismissResult`. */
  result: { run: AccelerationRun; hasSaveFailed: boolean } | null;
}

/** Runs one acceleration test at a time on the live samples, and saves its result. */
export class AccelerationTester {
  readonly store = createStore<AccelerationSnapshot>(() => ({
    phase: 'waiting',
    position: null,
    result: null,
  }));
  private cleanups: (() => void)[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly source: LiveSource,
  ) {}

  /** Lasts until a run finishes or `stopTest` is called. Sync is held, since it pauses samples. */
  startTest(test: AccelerationTest, vehicleId: string): void {
    const releaseSync = this.source.sync.holdSync();
    this.stopTest();
    const detector = new AccelerationDetector(test);
    const throttle = createDisplayThrottle(() =>
      this.store.setState({ phase: detector.phase, position: detector.position }),
    );
    const unsubscribe = this.source.connection.subscribeToSamples((sample) => {
      const result = detector.addSample(sample);
      if (!result) return throttle.requestUpdate();
      const id = this.context.createId();
      const run = { ...result, id, vehicleId, test, createdAtMs: Date.now(), note: '' };
      this.store.setState({ result: { run, hasSaveFailed: false } });
      this.stopTest();
      this.saveResult().catch((error: unknown) => {
        if (!(error instanceof StorageFullError)) this.context.reportError(error);
      });
    });
    this.cleanups = [unsubscribe, throttle.cancelUpdate, releaseSync];
  }

  stopTest(): void {
    this.cleanups.splice(0).forEach((runCleanup) => runCleanup());
    this.store.setState({ phase: 'waiting', position: null });
  }

  /** Runs by itself when a test ends; call it again only after a failure. */
  async saveResult(): Promise<void> {
    const run = this.store.getState().result?.run;
    if (!run) return;
    try {
      await insertAccelerationRun(this.context.database, run);
      this.setSaveFailure(run, false);
    } catch (error) {
      this.setSaveFailure(run, true);
      throw error;
    }
  }

  dismissResult(): void {
    this.store.setState({ result: null });
  }

  private setSaveFailure(run: AccelerationRun, hasSaveFailed: boolean): void {
    if (this.store.getState().result?.run !== run) return;
    this.store.setState({ result: { run, hasSaveFailed } });
  }
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveTiming } from '@/types/analysis';
import type { Sample } from '@/types/recording';

import { type ConnectionSnapshot, isLinkUp } from '../logger/loggerConnection';
import type { RecorderSnapshot } from '../recording/ManualRecorder';
import type { ServiceContext } from '../serviceContext';
import { type CorneringPeaks, NO_CORNERING_PEAKS, updateCorneringPeaks } from './corneringPeaks';
import { createDisplayThrottle } from './createDisplayThrottle';
import { LapTimingSession } from './LapTimingSession';
import type { LiveSource } from './liveSource';

export interface TelemetrySnapshot {
  /** Null when the link is down or samples have stopped, so that no stale value is shown. */
  sample: Sample | null;
  /** The last second of samples, oldest first; empty when `sample` is null. */
  recentSamples: readonly Sample[];
  /** As of the last sample. Its running values are current only while `sample` is set. */
  timing: LiveTiming | null;
  peaks: CorneringPeaks;
}

const STALE_TIMEOUT_MS = 1000;
const RECENT_SAMPLE_COUNT = 20;

/** Processes every sample as it arrives, and publishes the readouts at the display rate. */
export class LiveTelemetry {
  readonly store = createStore<TelemetrySnapshot>(() => ({
    sample: null,
    recentSamples: [],
    timing: null,
    peaks: NO_CORNERING_PEAKS,
  }));
  private readonly throttle = createDisplayThrottle(() => this.publishSnapshot());
  private readonly cleanups: (() => void)[];
  private lapTiming: LapTimingSession;
  private recentSamples: Sample[] = [];
  private peaks = NO_CORNERING_PEAKS;
  private staleTimer: ReturnType<typeof setTimeout> | undefined;
  /** The logger's automatic recording, as last reported. */
  private recordingSid: number | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly source: LiveSource,
    private readonly recorderStore: StoreApi<RecorderSnapshot>,
  ) {
    this.lapTiming = this.createLapTiming();
    this.cleanups = [
      source.connection.subscribeToSamples((sample) => this.handleSample(sample)),
      source.connection.store.subscribe((snapshot) => this.handleConnectionChange(snapshot)),
      source.assignment.store.subscribe(({ vehicleId }, previous) => {
        if (vehicleId !== previous.vehicleId && !this.isRecording()) this.beginOuting();
      }),
      recorderStore.subscribe(({ activeRecording }, previous) => {
        const hasStarted = activeRecording && !previous.activeRecording;
        const hasStopped = !activeRecording && previous.activeRecording;
        if (hasStarted || (hasStopped && !this.isRecording())) this.beginOuting();
      }),
    ];
  }

  dispose(): void {
    this.cleanups.forEach((runCleanup) => runCleanup());
    this.markStale();
  }

  private isRecording(): boolean {
    return this.recorderStore.getState().activeRecording !== null || this.recordingSid !== null;
  }

  private createLapTiming(): LapTimingSession {
    return new LapTimingSession(
      this.context,
      () =>
        this.recorderStore.getState().activeRecording?.vehicleId ??
        this.source.assignment.store.getState().vehicleId,
      () => this.throttle.requestUpdate(),
    );
  }

  /** An outing starts and ends with a recording, so that lap numbers agree with the saved session. */
  private beginOuting(): void {
    this.lapTiming = this.createLapTiming();
    this.peaks = NO_CORNERING_PEAKS;
    this.store.setState({ timing: null, peaks: this.peaks });
  }

  private handleConnectionChange({ state, logger }: ConnectionSnapshot): void {
    if (!isLinkUp(state)) return this.markStale();
    const recordingSid = logger?.status.recordingSid ?? null;
    if (recordingSid === this.recordingSid) return;
    this.recordingSid = recordingSid;
    if (!this.recorderStore.getState().activeRecording) this.beginOuting();
  }

  private handleSample(sample: Sample): void {
    this.recentSamples.push(sample);
    if (this.recentSamples.length > RECENT_SAMPLE_COUNT) this.recentSamples.shift();
    this.peaks = updateCorneringPeaks(this.peaks, this.recentSamples);
    this.lapTiming.addSample(sample);
    this.throttle.requestUpdate();
  }

  private publishSnapshot(): void {
    const sample = this.recentSamples.at(-1) ?? null;
    clearTimeout(this.staleTimer);
    if (sample) this.staleTimer = setTimeout(() => this.markStale(), STALE_TIMEOUT_MS);
    this.store.setState({
      sample,
      recentSamples: [...this.recentSamples],
      timing: this.lapTiming.timing,
      peaks: this.peaks,
    });
  }

  private markStale(): void {
    this.throttle.cancelUpdate();
    this.recentSamples = [];
    this.publishSnapshot();
  }
}

import { getRecordOffset } from '@/formats/sampleFile';
import type { Sample } from '@/types/recording';

const START_SPEED_KMH = 20;
const START_DELAY_MS = 3000;
const PRE_ROLL_MS = 10_000;
const REST_SPEED_KMH = 2;
const STOP_DELAY_MS = 60_000;

export interface RecorderHost {
  isEnabled(): boolean;
  getFreeBytes(): number;
  /** `elapsedMs` is the time that the recording already covers. */
  onStart(elapsedMs: number): void;
  onStop(samples: Sample[]): void;
}

/** The logger's rule for starting and stopping a recording by itself. */
export class AutomaticRecorder {
  isRecording = false;
  /** While not recording, only the samples that a recording would start with. */
  private samples: Sample[] = [];
  private lastSlowT: number | null = null;
  private lastMovingT = 0;

  constructor(private readonly host: RecorderHost) {}

  get isAtRest(): boolean {
    return (this.samples.at(-1)?.speedKmh ?? 0) < REST_SPEED_KMH;
  }

  addSample(sample: Sample): void {
    const hasSpace = getRecordOffset(this.samples.length + 1) <= this.host.getFreeBytes();
    if (this.isRecording && !hasSpace) this.stopRecording();
    this.samples.push(sample);
    if (sample.speedKmh >= REST_SPEED_KMH) this.lastMovingT = sample.t;

    if (!this.isRecording) this.detectStart(sample, hasSpace);
    else if (sample.t - this.lastMovingT >= STOP_DELAY_MS) this.stopRecording();
  }

  /** Ends a recording in progress, and discards the pre-roll otherwise. */
  stopRecording(): void {
    const { samples, isRecording } = this;
    this.samples = [];
    this.isRecording = false;
    this.lastSlowT = null;
    if (isRecording) this.host.onStop(samples);
  }

  private detectStart(sample: Sample, hasSpace: boolean): void {
    while (sample.t - this.samples[0]!.t > PRE_ROLL_MS + START_DELAY_MS) this.samples.shift();
    if (this.lastSlowT === null || sample.speedKmh <= START_SPEED_KMH) this.lastSlowT = sample.t;
    if (sample.t - this.lastSlowT < START_DELAY_MS || !hasSpace || !this.host.isEnabled()) return;
    this.isRecording = true;
    this.host.onStart(sample.t - this.samples[0]!.t);
  }
}

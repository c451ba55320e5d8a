import { LOGGER_SAMPLE_RATE_HZ } from '@/logger/messages';
import type { Sample } from '@/types/recording';

const SAMPLE_INTERVAL_MS = 1000 / LOGGER_SAMPLE_RATE_HZ;

const INITIAL_REST_SAMPLE: Sample = {
  t: 0,
  lat: 49.3278,
  lon: 8.5659,
  speedKmh: 0,
  leanDeg: 0,
  gLong: 0,
  gLat: 0,
  hdop: 0.8,
};

/** The logger's clock and sensors: a script while one plays, and a parked vehicle otherwise. */
export class SamplePlayer {
  private script: Sample[] = [];
  /** Null unless the script is playing. */
  private nextIndex: number | null = null;
  private scriptOffsetMs = 0;
  private clockMs = 0;
  private lastSample = INITIAL_REST_SAMPLE;

  constructor(private readonly onSample: (sample: Sample, isScripted: boolean) => void) {}

  get isPlaying(): boolean {
    return this.nextIndex !== null;
  }

  /** Parks the vehicle at the script's first position. */
  loadScript(script: Sample[]): void {
    this.script = script;
    this.nextIndex = null;
    this.lastSample = { ...(script[0] ?? this.lastSample), t: this.lastSample.t };
  }

  playScript(): void {
    const [firstSample] = this.script;
    if (!firstSample) return;
    this.nextIndex = 0;
    this.scriptOffsetMs = this.lastSample.t + SAMPLE_INTERVAL_MS - firstSample.t;
  }

  stopScript(): void {
    this.nextIndex = null;
  }

  resetClock(): void {
    this.stopScript();
    this.clockMs = 0;
    this.lastSample = { ...this.lastSample, t: 0 };
  }

  advanceClock(elapsedMs: number): void {
    this.clockMs += elapsedMs;
    for (let next = this.peekSample(); next.t <= this.clockMs; next = this.peekSample()) {
      const isScripted = this.isPlaying;
      if (this.nextIndex !== null && ++this.nextIndex === this.script.length) this.stopScript();
      this.lastSample = next;
      this.onSample(next, isScripted);
    }
  }

  private peekSample(): Sample {
    if (this.nextIndex !== null) {
      const sample = this.script[this.nextIndex]!;
      return { ...sample, t: Math.max(0, sample.t + this.scriptOffsetMs) };
    }
    const { t, lat, lon } = this.lastSample;
    return { ...INITIAL_REST_SAMPLE, t: t + SAMPLE_INTERVAL_MS, lat, lon };
  }
}

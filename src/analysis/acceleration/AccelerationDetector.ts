import type {
  AccelerationPhase,
  AccelerationResult,
  AccelerationTest,
  RunPoint,
} from '@/types/acceleration';
import type { Sample } from '@/types/recording';

import { MAX_SAMPLE_INTERVAL_MS, MAX_VALID_HDOP, RunRecorder } from './RunRecorder';
import { TEST_DEFINITIONS, type TestDefinition } from './testDefinitions';

const STANDSTILL_KMH = 2;
const ARMING_DURATION_MS = 1000;
/** Noise can take the speed over the launch threshold and back; that keeps the test armed. */
const FALSE_LAUNCH_DURATION_MS = 500;
/** After a longer gap, the vehicle may have set off at any time within it. */
const MAX_ARMED_GAP_MS = 2000;
const CREEP_SPEED_KMH = 8;
const CREEP_DURATION_MS = 2000;
/** A gear change loses less; a larger loss means that the driver aborted the run. */
const MAX_SPEED_LOSS_KMH = 15;
const MAX_RUN_DURATION_MS = 60_000;
/** About 4 g. */
const MAX_SPEED_CHANGE_KMH_PER_MS = 0.14;
const SPEED_NOISE_MARGIN_KMH = 5;

function isPossibleSpeedChange(changeKmh: number, intervalMs: number): boolean {
  return Math.abs(changeKmh) <= SPEED_NOISE_MARGIN_KMH + MAX_SPEED_CHANGE_KMH_PER_MS * intervalMs;
}

/** Times one test sample by sample, run after run, for live data and files alike. */
export class AccelerationDetector {
  private readonly definition: TestDefinition;
  /** The last accepted sample. */
  private previous: Sample | null = null;
  /** `t` of the last sample, accepted or not. */
  private lastTimeMs = 0;
  /** `t` since when the speed has been under the launch threshold. */
  private readySinceMs: number | null = null;
  private run: RunRecorder | null = null;

  constructor(test: AccelerationTest) {
    this.definition = TEST_DEFINITIONS[test];
  }

  get phase(): AccelerationPhase {
    if (this.run) return 'running';
    if (this.previous && this.previous.hdop > MAX_VALID_HDOP) return 'weakGps';
    return this.isArmed() ? 'armed' : 'waiting';
  }

  /** Null outside a run. */
  get position(): RunPoint | null {
    return this.run?.position ?? null;
  }

  /** Returns the result when `sample` completes a run. */
  addSample(sample: Sample): AccelerationResult | null {
    const intervalMs = sample.t - this.lastTimeMs;
    this.lastTimeMs = sample.t;
    if (!this.filterSample(sample)) return null;

    if (!this.run && this.isLaunch(sample, intervalMs)) {
      this.run = new RunRecorder(this.definition, this.previous!);
    }
    const result = this.run ? this.continueRun(this.run, sample) : null;
    if (!this.run) this.updateReadiness(sample);
    this.previous = sample;
    return result;
  }

  /** Rejects a brief outlier. When time or speed stays discontinuous, starts again from `sample`. */
  private filterSample(sample: Sample): boolean {
    const { previous } = this;
    if (!previous) return true;
    const intervalMs = sample.t - previous.t;
    if (intervalMs > 0 && isPossibleSpeedChange(sample.speedKmh - previous.speedKmh, intervalMs)) {
      if (!this.run && intervalMs > MAX_ARMED_GAP_MS) this.reset();
      return true;
    }
    if (Math.abs(intervalMs) <= MAX_SAMPLE_INTERVAL_MS) return false;
    this.reset();
    return true;
  }

  private isUnderLaunchSpeed({ speedKmh }: Sample): boolean {
    const { startKmh } = this.definition;
    return startKmh > 0 ? speedKmh < startKmh : speedKmh <= STANDSTILL_KMH;
  }

  private isArmed(): boolean {
    if (this.readySinceMs === null || !this.previous) return false;
    const isRollingStart = this.definition.startKmh > 0;
    return isRollingStart || this.previous.t - this.readySinceMs >= ARMING_DURATION_MS;
  }

  private isLaunch(sample: Sample, intervalMs: number): boolean {
    return (
      this.isArmed() &&
      !this.isUnderLaunchSpeed(sample) &&
      isPossibleSpeedChange(sample.speedKmh - this.previous!.speedKmh, intervalMs)
    );
  }

  private updateReadiness(sample: Sample): void {
    this.readySinceMs = this.isUnderLaunchSpeed(sample) ? (this.readySinceMs ?? sample.t) : null;
  }

  private continueRun(run: RunRecorder, sample: Sample): AccelerationResult | null {
    run.addSample(sample);
    const { elapsedMs } = run.position;
    const isAbandoned =
      this.isUnderLaunchSpeed(sample) ||
      (elapsedMs > CREEP_DURATION_MS && sample.speedKmh < CREEP_SPEED_KMH) ||
      sample.speedKmh < run.peakSpeedKmh - MAX_SPEED_LOSS_KMH ||
      elapsedMs > MAX_RUN_DURATION_MS;
    const result = isAbandoned ? null : run.getResult();

    if (isAbandoned && elapsedMs <= FALSE_LAUNCH_DURATION_MS) this.run = null;
    else if (isAbandoned || result) this.reset();
    return result;
  }

  private reset(): void {
    this.run = null;
    this.readySinceMs = null;
  }
}

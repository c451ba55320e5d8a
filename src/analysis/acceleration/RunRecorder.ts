import type { AccelerationInvalidReason, AccelerationResult, RunPoint } from '@/types/acceleration';
import type { Sample } from '@/types/recording';
import { clampValue } from '@/utils/math';

import { fitSpeedLine } from './fitSpeedLine';
import {
  advanceRunPoint,
  findCrossing,
  interpolateAtSpeed,
  measurePeakG,
  SPEED_FIT_WINDOW_MS,
} from './runTrace';
import type { TestDefinition } from './testDefinitions';

export const MAX_VALID_HDOP = 2;
export const MAX_SAMPLE_INTERVAL_MS = 300;
const MAX_BACK_INTERPOLATION_MS = 300;

function convertToPoint(sample: Sample): RunPoint {
  return { elapsedMs: sample.t, speedKmh: sample.speedKmh, distanceM: 0 };
}

/** Collects the samples of one run, from the first above the start speed. */
export class RunRecorder {
  peakSpeedKmh = 0;
  private readonly samples: Sample[] = [];
  private trace: RunPoint[] = [];
  private startTimeMs = 0;
  private invalidReason: AccelerationInvalidReason | null = null;

  constructor(
    private readonly definition: TestDefinition,
    private readonly sampleBeforeLaunch: Sample,
  ) {}

  get position(): RunPoint {
    return this.trace.at(-1)!;
  }

  addSample(sample: Sample): void {
    const previous = this.samples.at(-1) ?? this.sampleBeforeLaunch;
    if (sample.hdop > MAX_VALID_HDOP) this.invalidReason ??= 'weakGps';
    if (sample.t - previous.t > MAX_SAMPLE_INTERVAL_MS) this.invalidReason ??= 'sampleGap';
    this.peakSpeedKmh = Math.max(this.peakSpeedKmh, sample.speedKmh);
    this.samples.push(sample);

    if (sample.t - this.samples[0]!.t <= SPEED_FIT_WINDOW_MS) {
      this.startTimeMs = this.estimateStartTime();
      this.trace = [{ elapsedMs: 0, speedKmh: this.definition.startKmh, distanceM: 0 }];
      this.samples.forEach((runSample) => this.extendTrace(runSample));
    } else {
      this.extendTrace(sample);
    }
  }

  /** Returns null until the run has reached its finish. */
  getResult(): AccelerationResult | null {
    const { finish: target } = this.definition;
    if (this.position[target.channel] < target.value) return null;
    const finish = findCrossing(this.trace, target)!;
    const trace = [...this.trace.filter((point) => point.elapsedMs < finish.elapsedMs), finish];
    return {
      resultMs: Math.round(finish.elapsedMs),
      trapKmh: finish.speedKmh,
      distanceM: finish.distanceM,
      peakG: measurePeakG(trace),
      invalidReason: this.invalidReason,
      trace,
    };
  }

  private extendTrace(sample: Sample): void {
    this.trace.push(advanceRunPoint(this.position, sample.t - this.startTimeMs, sample.speedKmh));
  }

  private estimateStartTime(): number {
    const points = this.samples.map(convertToPoint);
    const firstPoint = points[0]!;
    const { startKmh } = this.definition;
    if (startKmh > 0) {
      const pointBeforeLaunch = convertToPoint(this.sampleBeforeLaunch);
      return interpolateAtSpeed(pointBeforeLaunch, firstPoint, startKmh).elapsedMs;
    }
    const fittedMs = fitSpeedLine(points)?.getTimeAtSpeed(0) ?? this.sampleBeforeLaunch.t;
    const earliestMs = firstPoint.elapsedMs - MAX_BACK_INTERPOLATION_MS;
    return clampValue(fittedMs, earliestMs, firstPoint.elapsedMs);
  }
}

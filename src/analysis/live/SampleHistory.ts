import { bisector } from 'd3-array';

import type { Sample } from '@/types/recording';
import { createRecording } from '@/utils/recording';

import { cleanRecording, type CleanRecording } from '../samples/cleanRecording';

/** Longer than any lap that can be a best. */
const RETENTION_MS = 30 * 60_000;

const timeBisector = bisector((sample: Sample) => sample.t);

/** The recent clean samples of a stream. */
export class SampleHistory {
  samples: Sample[] = [];

  addSample(sample: Sample): void {
    this.samples.push(sample);
    if (sample.t - this.samples[0]!.t <= 1.5 * RETENTION_MS) return;
    this.samples = this.samples.slice(timeBisector.left(this.samples, sample.t - RETENTION_MS));
  }

  /** Returns the samples from the last one before `startMs` to the first one after `endMs`. */
  getRecording(startMs: number, endMs: number): CleanRecording {
    const firstIndex = Math.max(0, timeBisector.left(this.samples, startMs) - 1);
    const lastIndex = timeBisector.right(this.samples, endMs);
    return cleanRecording(createRecording(this.samples.slice(firstIndex, lastIndex + 1)), 0);
  }
}

import type { Recording } from '@/types/recording';
import { allocateRecording, getSample, setSample, sliceRecording } from '@/utils/recording';
import type { Steps } from '@/utils/steps';

const SAMPLES_PER_STEP = 2000;

/** Interleaves two recordings of one boot by `t`. Where both have a sample, `first`'s is kept. */
export function* mergeRecordings(first: Recording, second: Recording): Steps<Recording> {
  const merged = allocateRecording(first.sampleCount + second.sampleCount, first.channels);
  let firstIndex = 0;
  let secondIndex = 0;
  let mergedCount = 0;
  while (firstIndex < first.sampleCount || secondIndex < second.sampleCount) {
    const firstT = first.t[firstIndex] ?? Infinity;
    const secondT = second.t[secondIndex] ?? Infinity;
    const sample =
      firstT <= secondT ? getSample(first, firstIndex) : getSample(second, secondIndex);
    setSample(merged, mergedCount++, sample);
    if (firstT <= secondT) firstIndex++;
    if (secondT <= firstT) secondIndex++;
    if (mergedCount % SAMPLES_PER_STEP === 0) yield (firstIndex + secondIndex) / merged.sampleCount;
  }
  return sliceRecording(merged, 0, mergedCount);
}

import type { AccelerationResult, AccelerationTest } from '@/types/acceleration';
import type { Recording } from '@/types/recording';
import { getSample } from '@/utils/recording';

import { AccelerationDetector } from './AccelerationDetector';

export function detectAccelerationRuns(
  recording: Recording,
  test: AccelerationTest,
): AccelerationResult[] {
  const detector = new AccelerationDetector(test);
  const results: AccelerationResult[] = [];
  for (let index = 0; index < recording.sampleCount; index++) {
    const result = detector.addSample(getSample(recording, index));
    if (result) results.push(result);
  }
  return results;
}

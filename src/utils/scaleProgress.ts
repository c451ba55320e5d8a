import { interpolateLinear } from './math';
import type { Steps } from './steps';

/** Runs `steps` as the part of a longer computation between `start` and `end` of its progress. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield interpolateLinear(start, end, step.value);
    step = steps.next();
  }
  return step.value;
}

/** Long computation as a generator that yields its progress, from 0 to 1, between steps. */
export type Steps<Result> = Generator<number, Result, void>;

const TIME_SLICE_MS = 24;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps`, and returns control to the event loop after each time slice. */
export async function runCooperatively<Result>(
  steps: Steps<Result>,
  onProgress?: (progress: number) => void,
): Promise<Result> {
  let sliceStartMs = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await waitForDelay(0);
      sliceStartMs = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

import { waitForDelay } from '@/utils/steps';

const POLL_INTERVAL_MS = 500;

/** Calls `readResult` after each interval until it returns a truthy value; null after `timeoutMs`. */
export async function pollForResult<Result>(
  readResult: () => Result | Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    await waitForDelay(POLL_INTERVAL_MS);
    const result = await readResult();
    if (result) return result;
  }
  return null;
}

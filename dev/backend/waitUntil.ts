import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 45_000;

/** Polls until `getValue` returns something other than `undefined`, and returns that. */
export async function waitUntil<T>(
  description: string,
  getValue: () => Promise<T | undefined> | T | undefined,
): Promise<T> {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value !== undefined) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}

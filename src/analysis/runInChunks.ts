import type { Steps } from '@/utils/steps';

export const CHUNK_SIZE = 2048;

/**
 * Calls `processChunk` on consecutive index ranges (`end` is exclusive). Hot loops go in the
 * callback, because Hermes runs the body of a generator much slower than a plain function.
 */
export function* runInChunks(
  count: number,
  processChunk: (start: number, end: number) => void,
): Steps<void> {
  for (let start = 0; start < count; start += CHUNK_SIZE) {
    const end = Math.min(count, start + CHUNK_SIZE);
    processChunk(start, end);
    yield end / count;
  }
}

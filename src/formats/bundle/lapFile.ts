// A long session has megabytes of lap measurements. With one JSON object a line, they are written
// and read a lap at a time, whereas parsing one document would block the UI.
import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';

import { parseJsonOrUndefined } from '@/utils/json';
import type { Steps } from '@/utils/steps';

import { assertSizeLimit, BundleError, parseBundlePart } from './bundleError';
import { type BundledLap, lapSchema } from './manifestSchema';

const MAX_LAP_COUNT = 5000;
/** A lap takes about 2 kB, and 250 bytes more for each corner. */
const MAX_LINE_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;

export function* encodeLapFile(laps: BundledLap[]): Steps<Uint8Array> {
  const lines: Uint8Array[] = [];
  for (const lap of laps) {
    const line = strToU8(`${JSON.stringify(lapSchema.parse(lap))}\n`);
    assertLineLimits(lines.length + 1, line);
    lines.push(line);
    yield 0;
  }
  return concatBytes(...lines);
}

export function* decodeLapFile(bytes: Uint8Array): Steps<BundledLap[]> {
  const laps: BundledLap[] = [];
  let startOffset = 0;
  while (startOffset < bytes.length) {
    const lineFeedOffset = bytes.indexOf(LINE_FEED, startOffset);
    const line = bytes.subarray(startOffset, lineFeedOffset < 0 ? undefined : lineFeedOffset + 1);
    assertLineLimits(laps.length + 1, line);
    laps.push(parseBundlePart(lapSchema, parseJsonOrUndefined(strFromU8(line))));
    startOffset += line.length;
    yield startOffset / bytes.length;
  }
  return laps;
}

function assertLineLimits(lineNumber: number, line: Uint8Array): void {
  if (lineNumber > MAX_LAP_COUNT) {
    throw new BundleError('bundleTooLarge', `The lap count exceeds ${MAX_LAP_COUNT}`);
  }
  assertSizeLimit(`Line ${lineNumber} of the laps`, line.length, MAX_LINE_BYTES);
}

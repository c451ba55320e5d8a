import { concatBytes } from '@noble/hashes/utils.js';
import { sum } from 'd3-array';
import { Zip, ZipDeflate } from 'fflate';

import type { Steps } from '@/utils/steps';

/** Takes about 15 ms on Hermes. */
const DEFLATE_CHUNK_BYTES = 16 * 1024;

export function* writeZip(bytesByName: Map<string, Uint8Array>): Steps<Uint8Array> {
  const totalBytes = sum(bytesByName.values(), (bytes) => bytes.length);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  let finishedBytes = 0;
  for (const [name, bytes] of bytesByName) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
      entry.push(bytes.subarray(offset, offset + DEFLATE_CHUNK_BYTES));
      yield (finishedBytes + offset) / totalBytes;
    }
    entry.push(new Uint8Array(), true);
    finishedBytes += bytes.length;
  }
  zip.end();
  return concatBytes(...chunks);
}

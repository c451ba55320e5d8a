import { Zip, ZipDeflate } from 'fflate';

import type { Steps } from '@/utils/steps';

/** Takes about 15 ms on Hermes. */
const DEFLATE_CHUNK_BYTES = 16 * 1024;

export function* writeZip(bytesByName: Map<string, Uint8Array>): Steps<Uint8Array> {
  const totalBytes = countBytes([...bytesByName.values()]);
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
  return joinChunks(chunks);
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

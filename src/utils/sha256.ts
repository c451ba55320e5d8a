import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Steps } from './steps';

/** Takes about 10 ms on Hermes. */
const HASH_CHUNK_BYTES = 16 * 1024;

/** Returns the digest in lower-case hexadecimal. */
export function* computeSha256Hex(bytes: Uint8Array): Steps<string> {
  const hash = sha256.create();
  for (let offset = 0; offset < bytes.length; offset += HASH_CHUNK_BYTES) {
    hash.update(bytes.subarray(offset, offset + HASH_CHUNK_BYTES));
    yield offset / bytes.length;
  }
  return bytesToHex(hash.digest());
}

import { buf as computeSignedCrc32 } from 'crc-32';

/** CRC-32 as in zlib, unsigned. Pass the previous result as `previousCrc32` to continue it. */
export function computeCrc32(bytes: Uint8Array, previousCrc32 = 0): number {
  return computeSignedCrc32(bytes, previousCrc32) >>> 0;
}

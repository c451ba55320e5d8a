import { bytesToHex } from '@noble/hashes/utils.js';

import { createDataView } from '@/utils/bytes';
import { computeSha256Hex } from '@/utils/sha256';
import type { Steps } from '@/utils/steps';

const MAX_FIRMWARE_IMAGE_BYTES = 4_000_000;

// The MCUboot layout: header, payload, optional protected TLV area, TLV area. All little-endian.
const HEADER_MAGIC = 0x96f3b83d;
const HEADER_BYTES = 32;
const TLV_AREA_MAGIC = 0x6907;
const TLV_HEADER_BYTES = 4;
const SHA256_TLV_TYPE = 0x10;

export interface FirmwareImage {
  /** "major.minor.revision"; the header's build number does not order releases. */
  version: string;
  bytes: Uint8Array;
  /** Of the whole file, which is what the server and the logger compare. */
  sha256: string;
}

export class FirmwareImageError extends Error {
  constructor(
    readonly code: 'imageTooLarge' | 'notAnImage' | 'imageCorrupt',
    message: string,
  ) {
    super(message);
    this.name = 'FirmwareImageError';
  }
}

export function assertFirmwareImageSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FIRMWARE_IMAGE_BYTES) return;
  throw new FirmwareImageError(
    'imageTooLarge',
    `Image size ${sizeBytes} exceeds ${MAX_FIRMWARE_IMAGE_BYTES} bytes`,
  );
}

/** Verifies the image's own SHA-256. Its signature is for the logger's bootloader to check. */
export function* readFirmwareImage(bytes: Uint8Array): Steps<FirmwareImage> {
  const view = createDataView(bytes);
  if (bytes.length < HEADER_BYTES || view.getUint32(0, true) !== HEADER_MAGIC) {
    throw new FirmwareImageError('notAnImage', `No MCUboot header in ${bytes.length} bytes`);
  }
  const headerSize = view.getUint16(8, true);
  const protectedAreaSize = view.getUint16(10, true);
  const payloadSize = view.getUint32(12, true);
  const hashedSize = headerSize + payloadSize + protectedAreaSize;

  const expectedDigest = findDigest(bytes.subarray(hashedSize));
  const digest = yield* computeSha256Hex(bytes.subarray(0, hashedSize));
  if (digest !== expectedDigest) {
    throw new FirmwareImageError(
      'imageCorrupt',
      `Expected image SHA-256 ${expectedDigest}, computed ${digest}`,
    );
  }
  const version = [view.getUint8(20), view.getUint8(21), view.getUint16(22, true)].join('.');
  return { version, bytes, sha256: yield* computeSha256Hex(bytes) };
}

/** Returns null when the TLV area is truncated or holds no SHA-256. */
function findDigest(area: Uint8Array): string | null {
  const view = createDataView(area);
  if (area.length < TLV_HEADER_BYTES || view.getUint16(0, true) !== TLV_AREA_MAGIC) return null;
  const areaSize = view.getUint16(2, true);
  if (areaSize > area.length) return null;

  let offset = TLV_HEADER_BYTES;
  while (offset + TLV_HEADER_BYTES <= areaSize) {
    const valueOffset = offset + TLV_HEADER_BYTES;
    const endOffset = valueOffset + view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === SHA256_TLV_TYPE) {
      return bytesToHex(area.subarray(valueOffset, endOffset));
    }
    offset = endOffset;
  }
  return null;
}

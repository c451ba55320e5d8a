// fflate's readers do not suit an untrusted file on a phone. `unzipSync` cannot yield, and keeps
// inflating past an entry's declared size. `Unzip` finds an entry's end by searching for a
// signature, which compressed data can contain by chance.
import { Inflate, strFromU8 } from 'fflate';

import { createDataView } from '@/utils/bytes';
import { computeCrc32 } from '@/utils/crc32';
import type { Steps } from '@/utils/steps';

import { assertIntact, BundleError } from './bundleError';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, so one chunk cannot produce more than about 8 MiB. */
const INFLATE_CHUNK_BYTES = 8 * 1024;

export interface ZipEntry {
  name: string;
  /** As the archive declares it; `inflateZipEntry` enforces it. */
  unpackedBytes: number;
  crc32: number;
  isDeflated: boolean;
  packedData: Uint8Array;
}

/** Reads the central directory of an archive without a comment, and unpacks nothing. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  try {
    return readCentralDirectory(archive);
  } catch (error) {
    throw convertToBundleError(error);
  }
}

export function* inflateZipEntry(entry: ZipEntry): Steps<Uint8Array> {
  const { name, packedData } = entry;
  assertIntact(entry.isDeflated, `${name} is not deflated`);
  const bytes = new Uint8Array(entry.unpackedBytes);
  let lengthBytes = 0;
  let crc32 = 0;
  const inflate = new Inflate((chunk) => {
    assertIntact(lengthBytes + chunk.length <= bytes.length, `${name} exceeds its declared size`);
    bytes.set(chunk, lengthBytes);
    lengthBytes += chunk.length;
    crc32 = computeCrc32(chunk, crc32);
  });

  for (let offset = 0; offset < packedData.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    try {
      inflate.push(packedData.subarray(offset, endOffset), endOffset >= packedData.length);
    } catch (error) {
      throw convertToBundleError(error);
    }
    yield offset / packedData.length;
  }
  assertIntact(lengthBytes === bytes.length && crc32 === entry.crc32, `${name} fails its CRC-32`);
  return bytes;
}

/** Field offsets follow PKWARE's APPNOTE, section 4.3. A read out of bounds throws RangeError. */
function readCentralDirectory(archive: Uint8Array): ZipEntry[] {
  const view = createDataView(archive);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  const endRecord = archive.length - END_RECORD_BYTES;
  assertIntact(readUint32(endRecord) === END_RECORD_SIGNATURE, 'No end of central directory');

  const entries: ZipEntry[] = [];
  let header = readUint32(endRecord + 16);
  while (entries.length < readUint16(endRecord + 10)) {
    const nameStart = header + DIRECTORY_HEADER_BYTES;
    const nameEnd = nameStart + readUint16(header + 28);
    const localHeader = readUint32(header + 42);
    const dataStart =
      localHeader +
      LOCAL_HEADER_BYTES +
      readUint16(localHeader + 26) +
      readUint16(localHeader + 28);
    entries.push({
      name: strFromU8(archive.subarray(nameStart, nameEnd), true),
      unpackedBytes: readUint32(header + 24),
      crc32: readUint32(header + 16),
      isDeflated: readUint16(header + 10) === DEFLATE_METHOD,
      packedData: archive.subarray(dataStart, dataStart + readUint32(header + 20)),
    });
    header = nameEnd + readUint16(header + 30) + readUint16(header + 32);
  }
  return entries;
}

function convertToBundleError(error: unknown): BundleError {
  return error instanceof BundleError ? error : new BundleError('bundleDamaged', String(error));
}

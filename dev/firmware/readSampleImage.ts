import { readFileSync } from 'node:fs';
import { join } from 'node:path';

type SampleImageName =
  'imgtool-unsigned.bin' | 'imgtool-signed.bin' | 'releases/1.5.0/firmware.bin';

export function readSampleImage(name: SampleImageName): Uint8Array {
  return new Uint8Array(readFileSync(join(__dirname, name)));
}

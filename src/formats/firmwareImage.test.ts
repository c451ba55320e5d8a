import { createHash } from 'node:crypto';

import { readSampleImage } from '@dev/firmware/readSampleImage';

import { runToCompletion } from '@/utils/steps';

import { readFirmwareImage } from './firmwareImage';

const readImage = (bytes: Uint8Array) => runToCompletion(readFirmwareImage(bytes));

it.each([
  ['imgtool-unsigned.bin', '1.2.3'],
  ['imgtool-signed.bin', '2.0.300'],
] as const)('reads the version of %s as %s', (name, expectedVersion) => {
  expect(readImage(readSampleImage(name)).version).toBe(expectedVersion);
});

it('gives the digest of the whole file', () => {
  const bytes = readSampleImage('imgtool-signed.bin');

  expect(readImage(bytes).sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
});

it.each([
  ['version', 21],
  ['payload size', 15],
  ['payload', 0x210],
  ['protected area', 0x460],
])('refuses an image with a changed byte in its %s', (_part, offset) => {
  const bytes = readSampleImage('imgtool-signed.bin');
  bytes[offset]! ^= 0x80;

  expect(() => readImage(bytes)).toThrow(expect.objectContaining({ code: 'imageCorrupt' }));
});

it.each([1, 100, 700])('refuses an image that lacks its last %i bytes', (missingBytes) => {
  const bytes = readSampleImage('imgtool-signed.bin').subarray(0, -missingBytes);

  expect(() => readImage(bytes)).toThrow(expect.objectContaining({ code: 'imageCorrupt' }));
});

it.each([0, 2000])('refuses %i bytes without the MCUboot header', (sizeBytes) => {
  expect(() => readImage(new Uint8Array(sizeBytes))).toThrow(
    expect.objectContaining({ code: 'notAnImage' }),
  );
});

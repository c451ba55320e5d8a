import { strFromU8, strToU8 } from 'fflate';
import type { z } from 'zod';

import { parseJsonOrUndefined } from '@/utils/json';
import type { Steps } from '@/utils/steps';

import { decodeSampleFile, encodeSampleFile, SampleFileError } from '../sampleFile';
import { assertIntact, assertSizeLimit, BundleError, MAX_BUNDLE_BYTES } from './bundleError';
import {
  BUNDLE_VERSION,
  manifestSchema,
  type SessionDescription,
  versionSchema,
} from './manifestSchema';
import type { BundledSession, SessionBundle } from './sessionBundle';
import { validateBundle } from './validateBundle';
import { inflateZipEntry, listZipEntries, type ZipEntry } from './zipReader';
import { writeZip } from './zipWriter';

const MANIFEST_NAME = 'manifest.json';
const SAMPLES_NAME = 'session.kbls';
/** 12 hours at 50 Hz are 47.5 MB of samples. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_MANIFEST_BYTES = 16 * 1024 * 1024;

export function* encodeBundle(bundle: SessionBundle): Steps<Uint8Array> {
  const manifest = manifestSchema.parse({ ...bundle, version: BUNDLE_VERSION });
  yield 0;
  const bytesByName = new Map([
    [MANIFEST_NAME, strToU8(JSON.stringify(manifest))],
    [SAMPLES_NAME, encodeSampleFile(bundle.session.recording)],
    ...bundle.references.map(
      ({ recording }, index) => [getReferenceName(index), encodeSampleFile(recording)] as const,
    ),
  ]);
  assertUnpackedSize(
    [...bytesByName].map(([name, { length }]) => ({ name, unpackedBytes: length })),
  );
  const bytes = yield* writeZip(bytesByName);
  assertSizeLimit('The bundle', bytes.length, MAX_BUNDLE_BYTES);
  return bytes;
}

/** Reads untrusted bytes. Throws `BundleError` unless the bundle is sound in every part. */
export function* decodeBundle(bytes: Uint8Array): Steps<SessionBundle> {
  const entries = listZipEntries(bytes);
  assertUnpackedSize(entries);

  const json = parseJsonOrUndefined(strFromU8(yield* inflateNamedEntry(entries, MANIFEST_NAME)));
  const { version } = parseManifest(versionSchema, json);
  if (version > BUNDLE_VERSION) {
    throw new BundleError('bundleNewerVersion', `Version ${version} exceeds ${BUNDLE_VERSION}`);
  }
  const manifest = parseManifest(manifestSchema, json);

  const session = yield* attachRecording(manifest.session, entries, SAMPLES_NAME);
  const references: BundledSession[] = [];
  for (const [index, description] of manifest.references.entries()) {
    references.push(yield* attachRecording(description, entries, getReferenceName(index)));
  }
  const bundle = { track: manifest.track, session, references };
  yield 1;
  validateBundle(bundle);
  return bundle;
}

function getReferenceName(index: number): string {
  return `reference-${index + 1}.kbls`;
}

function assertUnpackedSize(entries: Pick<ZipEntry, 'name' | 'unpackedBytes'>[]): void {
  let totalBytes = 0;
  for (const { name, unpackedBytes } of entries) {
    if (name === MANIFEST_NAME) assertSizeLimit(name, unpackedBytes, MAX_MANIFEST_BYTES);
    totalBytes += unpackedBytes;
  }
  assertSizeLimit('The unpacked bundle', totalBytes, MAX_UNPACKED_BYTES);
}

function inflateNamedEntry(entries: ZipEntry[], name: string): Steps<Uint8Array> {
  const entry = entries.find((candidate) => candidate.name === name);
  assertIntact(entry !== undefined, `The bundle has no ${name}`);
  return inflateZipEntry(entry);
}

function parseManifest<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json);
  if (!result.success) throw new BundleError('bundleDamaged', result.error.message);
  return result.data;
}

function* attachRecording(
  description: SessionDescription,
  entries: ZipEntry[],
  name: string,
): Steps<BundledSession> {
  const bytes = yield* inflateNamedEntry(entries, name);
  try {
    return { ...description, recording: decodeSampleFile(bytes) };
  } catch (error) {
    const isNewer = error instanceof SampleFileError && error.code === 'newerVersion';
    throw new BundleError(isNewer ? 'bundleNewerVersion' : 'bundleDamaged', String(error));
  }
}

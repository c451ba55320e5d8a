import { strFromU8, strToU8 } from 'fflate';

import type { Recording } from '@/types/recording';
import { parseJsonOrUndefined } from '@/utils/json';
import type { Steps } from '@/utils/steps';

import { decodeSampleFileInSteps, encodeSampleFileInSteps, SampleFileError } from '../sampleFile';
import {
  assertIntact,
  assertSizeLimit,
  BundleError,
  MAX_BUNDLE_BYTES,
  parseBundlePart,
} from './bundleError';
import { decodeLapFile, encodeLapFile } from './lapFile';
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
const SESSION_STEM = 'session';
/** 12 hours at 50 Hz are 47.5 MB of samples. */
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
/** The manifest is parsed in one step. Nearly all of it is the track's path, at 20 kB a kilometre. */
const MAX_MANIFEST_BYTES = 1024 * 1024;

export function* encodeBundle(bundle: SessionBundle): Steps<Uint8Array> {
  const manifest = manifestSchema.parse({ ...bundle, version: BUNDLE_VERSION });
  const bytesByName = new Map<string, Uint8Array>([
    [MANIFEST_NAME, strToU8(JSON.stringify(manifest))],
  ]);
  const sessionsByStem = new Map([
    [SESSION_STEM, bundle.session],
    ...bundle.references.map((reference, index) => [getReferenceStem(index), reference] as const),
  ]);
  for (const [stem, { laps, recording }] of sessionsByStem) {
    bytesByName.set(`${stem}.jsonl`, yield* encodeLapFile(laps));
    bytesByName.set(`${stem}.kbls`, yield* encodeSampleFileInSteps(recording));
  }
  assertUnpackedSize(
    [...bytesByName].map(([name, { length }]) => ({ name, unpackedBytes: length })),
  );
  const bytes = yield* writeZip(bytesByName);
  assertSizeLimit('The bundle', bytes.length, MAX_BUNDLE_BYTES);
  return bytes;
}

/** Reads untrusted bytes. Throws `BundleError` unless every part of the bundle is valid. */
export function* decodeBundle(bytes: Uint8Array): Steps<SessionBundle> {
  const entries = listZipEntries(bytes);
  assertUnpackedSize(entries);

  const json = parseJsonOrUndefined(strFromU8(yield* inflateNamedEntry(entries, MANIFEST_NAME)));
  const { version } = parseBundlePart(versionSchema, json);
  if (version > BUNDLE_VERSION) {
    throw new BundleError('bundleNewerVersion', `Version ${version} exceeds ${BUNDLE_VERSION}`);
  }
  const manifest = parseBundlePart(manifestSchema, json);

  const session = yield* readSession(manifest.session, entries, SESSION_STEM);
  const references: BundledSession[] = [];
  for (const [index, description] of manifest.references.entries()) {
    references.push(yield* readSession(description, entries, getReferenceStem(index)));
  }
  const bundle = { track: manifest.track, session, references };
  yield* validateBundle(bundle);
  return bundle;
}

function getReferenceStem(index: number): string {
  return `reference-${index + 1}`;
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

function* readSession(
  description: SessionDescription,
  entries: ZipEntry[],
  stem: string,
): Steps<BundledSession> {
  const recording = yield* decodeRecording(yield* inflateNamedEntry(entries, `${stem}.kbls`));
  const laps = yield* decodeLapFile(yield* inflateNamedEntry(entries, `${stem}.jsonl`));
  return { ...description, laps, recording };
}

function* decodeRecording(bytes: Uint8Array): Steps<Recording> {
  try {
    return yield* decodeSampleFileInSteps(bytes);
  } catch (error) {
    const isNewer = error instanceof SampleFileError && error.code === 'newerVersion';
    throw new BundleError(isNewer ? 'bundleNewerVersion' : 'bundleDamaged', String(error));
  }
}

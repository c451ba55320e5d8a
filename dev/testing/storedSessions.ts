import { encodeSampleFile } from '@/formats/sampleFile';
import { LOGGER_SAMPLE_RATE_HZ } from '@/logger/messages';
import type { Sample } from '@/types/recording';
import { createRecording } from '@/utils/recording';

import type { NewSession } from '../fakeLogger/FakeStorage';
import type { LoggerHarness } from './LoggerHarness';

const SAMPLE_INTERVAL_MS = 1000 / LOGGER_SAMPLE_RATE_HZ;
const DEGREES_PER_SAMPLE = 0.000009;

/** A straight run north at 72 km/h, whose samples depend only on their `t`. */
export function createRunSamples(startT: number, endT: number): Sample[] {
  return Array.from({ length: (endT - startT) / SAMPLE_INTERVAL_MS }, (_, index) => {
    const t = startT + index * SAMPLE_INTERVAL_MS;
    const lat = 50 + (t / SAMPLE_INTERVAL_MS) * DEGREES_PER_SAMPLE;
    return { t, lat, lon: 8, speedKmh: 72, leanDeg: 0, gLong: 0, gLat: 0, hdop: 1 };
  });
}

export function createRunFile(startT: number, endT: number): Uint8Array {
  return encodeSampleFile(createRecording(createRunSamples(startT, endT)));
}

/** 400 samples make 8,808 bytes: 80 chunks of 111 bytes, the last one shorter. */
export const EIGHTY_CHUNK_FILE = createRunFile(0, 20_000);

/** Stores `EIGHTY_CHUNK_FILE`, dated now, unless `overrides` says otherwise; returns the sid. */
export function storeSession(harness: LoggerHarness, overrides: Partial<NewSession> = {}): number {
  return harness.logger.storage.addSession({
    sampleFileBytes: EIGHTY_CHUNK_FILE,
    chunkSizeBytes: 111,
    startedAtMs: Date.now(),
    ...overrides,
  });
}

/** Returns one parameter of each `startSync` that the logger has received. */
export function listSyncStarts(harness: LoggerHarness, parameter: 'sid' | 'fromSeq'): unknown[] {
  return harness.logger.receivedRequests
    .filter(({ command }) => command === 'startSync')
    .map((request) => request[parameter]);
}

export function waitForAcknowledgement(harness: LoggerHarness, seq: number): Promise<void> {
  return harness.waitUntil(() =>
    harness.logger.receivedRequests.some((request) => request.seq === seq),
  );
}

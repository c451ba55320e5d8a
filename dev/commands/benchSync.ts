import { encodeSampleFile } from '@/formats/sampleFile';
import { encodeJsonLine } from '@/logger/lineCodec';
import { LOGGER_SAMPLE_RATE_HZ } from '@/logger/messages';
import { sliceRecording } from '@/utils/recording';

import type { FakeSession } from '../fakeLogger/FakeStorage';
import { countChunks, createChunk } from '../fakeLogger/FakeTransfer';
import { createStandardLaps } from '../simulator/scripts';
import { simulateRecording } from '../simulator/simulateRecording';
import { insertTestVehicle } from '../testing/createTestContext';
import { LoggerHarness } from '../testing/LoggerHarness';

const LINK = { bandwidthBytesPerS: 60_000, roundTripMs: 60 };
const SESSION_MINUTES = 20;

function createSampleFile(): Uint8Array {
  const recording = simulateRecording({ laps: createStandardLaps(SESSION_MINUTES) });
  const sampleCount = SESSION_MINUTES * 60 * LOGGER_SAMPLE_RATE_HZ;
  return encodeSampleFile(sliceRecording(recording, 0, sampleCount));
}

/** Counts each chunk's line once, so a retransmission, a reply or a sample earns nothing. */
function countChunkLineBytes(session: FakeSession): number {
  let byteCount = 0;
  for (let seq = 1; seq <= countChunks(session); seq++) {
    byteCount += encodeJsonLine(createChunk(session, seq)).length;
  }
  return byteCount;
}

/** The clock is virtual: it counts the link and the protocol's waits, and no CPU or disk time. */
async function measureSync(): Promise<{ durationS: number; linkUtilization: number }> {
  const harness = await LoggerHarness.create({ ...LINK, streamsAtRest: true });
  const vehicle = await insertTestVehicle(harness.context);
  await harness.pairLogger();
  await harness.waitForIdleSync();
  const sampleFileBytes = createSampleFile();
  const { storage } = harness.logger;
  storage.addSession({ sampleFileBytes, startedAtMs: Date.now(), vehicleId: vehicle.id });

  const startedAtMs = Date.now();
  await harness.waitForResult(harness.runtime.sync.syncNow());
  const durationS = (Date.now() - startedAtMs) / 1000;
  const files = await harness.readSessionFiles();
  harness.dispose();

  if (files.length !== 1 || Buffer.compare(files[0]!, sampleFileBytes) !== 0) {
    throw new Error(`Expected one byte-identical session, found ${files.length} sessions`);
  }
  const capacityBytes = LINK.bandwidthBytesPerS * durationS;
  const linkUtilization = countChunkLineBytes(storage.sessions[0]!) / capacityBytes;
  return { durationS, linkUtilization: Number(linkUtilization.toFixed(3)) };
}

void measureSync().then((result) => console.log(JSON.stringify(result)));

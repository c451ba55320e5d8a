import { fromByteArray } from 'base64-js';

import type { FirmwareImage } from '@/formats/firmwareImage';
import { LoggerError } from '@/logger/loggerErrors';

import { isLinkUp, type LoggerConnection } from '../logger/loggerConnection';
import { pollForResult } from './pollForResult';

const CHUNK_BYTES = 3072;
/** Erasing the flash slot takes seconds, and so does a chunk at the smallest MTU. */
const REQUEST_OPTIONS = { timeoutMs: 20_000 };
const MAX_STALLED_WRITES = 3;
const MAX_RESUME_COUNT = 5;
const RECONNECTION_TIMEOUT_MS = 30_000;
const LINK_FAILURE_CODES: LoggerError['code'][] = ['disconnected', 'writeFailed', 'timeout'];

export interface SendProgress {
  sentBytes: number;
  /** Null until a chunk has been timed. */
  remainingS: number | null;
}

/** Continues after a dropped link. Returns early when `signal` is aborted. */
export async function sendImage(
  connection: LoggerConnection,
  image: FirmwareImage,
  signal: AbortSignal,
  onProgress: (progress: SendProgress) => void,
): Promise<void> {
  for (let resumeCount = 0; !signal.aborted; resumeCount++) {
    try {
      return await sendMissingChunks(connection, image, signal, onProgress);
    } catch (error) {
      const isLinkFailure = error instanceof LoggerError && LINK_FAILURE_CODES.includes(error.code);
      if (!isLinkFailure || resumeCount === MAX_RESUME_COUNT) throw error;
      if (!(await waitForLinkOrAbort(connection, signal))) throw error;
    }
  }
}

function waitForLinkOrAbort(
  connection: LoggerConnection,
  signal: AbortSignal,
): Promise<boolean | null> {
  return pollForResult(() => {
    connection.reconnectNow();
    return signal.aborted || isLinkUp(connection.store.getState().state);
  }, RECONNECTION_TIMEOUT_MS);
}

async function sendMissingChunks(
  connection: LoggerConnection,
  { bytes, sha256 }: FirmwareImage,
  signal: AbortSignal,
  onProgress: (progress: SendProgress) => void,
): Promise<void> {
  const upload = { sizeBytes: bytes.length, sha256 };
  const start = await connection.sendRequest('beginFirmwareUpload', upload, REQUEST_OPTIONS);
  const startedAtMs = Date.now();
  let offsetBytes = start.offsetBytes;
  let stalledWriteCount = 0;
  onProgress({ sentBytes: offsetBytes, remainingS: null });

  while (offsetBytes < bytes.length && !signal.aborted) {
    const payload = fromByteArray(bytes.subarray(offsetBytes, offsetBytes + CHUNK_BYTES));
    const chunk = { offsetBytes, payload };
    // The logger owns the offset, and may ask for an earlier part again.
    ({ offsetBytes } = await connection.sendRequest('writeFirmwareChunk', chunk, REQUEST_OPTIONS));
    if (offsetBytes <= chunk.offsetBytes && ++stalledWriteCount === MAX_STALLED_WRITES) {
      throw new LoggerError('invalidReply', `The upload stalled at offsetBytes ${offsetBytes}`);
    }
    const bytesPerS = ((offsetBytes - start.offsetBytes) * 1000) / (Date.now() - startedAtMs);
    const remainingS = bytesPerS > 0 ? (bytes.length - offsetBytes) / bytesPerS : null;
    onProgress({ sentBytes: offsetBytes, remainingS });
  }
}

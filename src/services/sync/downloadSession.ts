import { updateDownloadState } from '@/database/downloadRepository';
import type { Download } from '@/types/logger';
import { computeCrc32 } from '@/utils/crc32';
import { runCooperatively, type Steps } from '@/utils/steps';

import type { LoggerConnection } from '../logger/loggerConnection';
import type { ServiceContext } from '../serviceContext';
import { ChunkReceiver, type TransferOptions } from './ChunkReceiver';
import { getPartialFilePath, getReceivedBytes } from './partialFiles';

const MAX_DOWNLOAD_ATTEMPTS = 3;
const CRC_STEP_BYTES = 64 * 1024;

/** Resumes the partial file and verifies the session's CRC. Stores and returns the new state. */
export async function downloadSession(
  context: ServiceContext,
  connection: LoggerConnection,
  download: Download,
  options: TransferOptions,
): Promise<'downloaded' | 'corrupt'> {
  const { fileStore, database } = context;
  const path = getPartialFilePath(download);
  for (let attemptCount = 0; attemptCount < MAX_DOWNLOAD_ATTEMPTS; attemptCount++) {
    const receivedBytes = await getReceivedBytes(context, download);
    if (receivedBytes === 0) await fileStore.writeFile(path, new Uint8Array());
    options.onProgress(receivedBytes);
    if (receivedBytes < download.sizeBytes) {
      const receiver = new ChunkReceiver(fileStore, connection, download, receivedBytes);
      await receiver.receiveChunks(options);
    }
    const crc32 = await runCooperatively(computeFileCrc32(await fileStore.readFile(path)));
    if (crc32 === download.crc32) {
      await updateDownloadState(database, download.id, 'downloaded');
      return 'downloaded';
    }
    await fileStore.deleteFile(path);
  }
  await updateDownloadState(database, download.id, 'corrupt');
  return 'corrupt';
}

function* computeFileCrc32(bytes: Uint8Array): Steps<number> {
  let crc32 = 0;
  for (let offset = 0; offset < bytes.length; offset += CRC_STEP_BYTES) {
    crc32 = computeCrc32(bytes.subarray(offset, offset + CRC_STEP_BYTES), crc32);
    yield offset / bytes.length;
  }
  return crc32;
}

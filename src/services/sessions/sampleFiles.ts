import { buildLapTrace } from '@/analysis/trace/buildLapTrace';
import type { SqlExecutor } from '@/database/database';
import { listSampleFilePaths } from '@/database/sessionRepository';
import {
  decodeSampleFileHeader,
  decodeSampleFileInSteps,
  decodeSampleRecords,
  getRecordOffset,
  SAMPLE_FILE_HEADER_BYTES,
  SampleFileError,
} from '@/formats/sampleFile';
import type { DetectedLap, LapTrace, TrackLayout } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import type { Session } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';

export interface SampleFile {
  path: string;
  bytes: Uint8Array;
}

const SAMPLE_DIRECTORY = 'sessions';

export function createSampleFilePath(context: ServiceContext): string {
  return `${SAMPLE_DIRECTORY}/${context.createId()}.kbls`;
}

/**
 * Writes `files`, then commits `writeRows`; a failure leaves neither. The caller holds the session
 * lock, because a file without its row is otherwise removed as an orphan.
 */
export async function commitWithSampleFiles(
  context: ServiceContext,
  files: readonly SampleFile[],
  writeRows: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> {
  try {
    for (const { path, bytes } of files) await context.fileStore.writeFile(path, bytes);
    await context.database.runTransaction(writeRows);
  } catch (error) {
    await deleteSampleFiles(
      context,
      files.map((file) => file.path),
    );
    throw error;
  }
}

/** Never rejects: a file that remains is removed as an orphan at the next launch. */
export async function deleteSampleFiles(
  context: ServiceContext,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) await context.fileStore.deleteFile(path).catch(context.reportError);
}

/** The caller holds the session lock. */
export async function deleteOrphanedSampleFiles(context: ServiceContext): Promise<void> {
  const storedPaths = await context.fileStore.listFiles(SAMPLE_DIRECTORY);
  const referencedPaths = new Set(await listSampleFilePaths(context.database));
  await deleteSampleFiles(
    context,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}

/** Returns the fault of the session's file, judged by its size and header; null when sound. */
export async function findSampleFileFault(
  context: ServiceContext,
  session: Session,
): Promise<SampleFileError['code'] | null> {
  try {
    await validateSampleFile(context, session);
    return null;
  } catch (error) {
    if (error instanceof SampleFileError) return error.code;
    throw error;
  }
}

/** Throws `SampleFileError`, as do the other read functions. */
export async function readSessionRecording(
  context: ServiceContext,
  session: Session,
): Promise<Recording> {
  await validateSampleFile(context, session);
  const bytes = await context.fileStore.readFile(session.sampleFilePath);
  return runCooperatively(decodeSampleFileInSteps(bytes));
}

/** Reads only the samples from `startIndex` to `endIndex`, inclusive. */
async function readLapRecording(
  context: ServiceContext,
  session: Session,
  lap: Pick<DetectedLap, 'startIndex' | 'endIndex'>,
): Promise<Recording> {
  await validateSampleFile(context, session);
  const offsetBytes = getRecordOffset(lap.startIndex);
  const lengthBytes = getRecordOffset(lap.endIndex + 1) - offsetBytes;
  const bytes = await context.fileStore.readRange(session.sampleFilePath, offsetBytes, lengthBytes);
  return decodeSampleRecords(bytes, session.channels);
}

export async function readLapTrace(
  context: ServiceContext,
  session: Session,
  lap: DetectedLap,
  layout: TrackLayout,
): Promise<LapTrace> {
  const lapRecording = await readLapRecording(context, session, lap);
  return buildLapTrace(lapRecording, lap, layout, session.gpsOffset);
}

async function validateSampleFile({ fileStore }: ServiceContext, session: Session): Promise<void> {
  const path = session.sampleFilePath;
  const sizeBytes = await fileStore.getFileSize(path);
  if (sizeBytes === null) throw new SampleFileError('missing', `File ${path} does not exist`);
  decodeSampleFileHeader(await fileStore.readRange(path, 0, SAMPLE_FILE_HEADER_BYTES));
  const expectedBytes = getRecordOffset(session.sampleCount);
  if (sizeBytes < expectedBytes) {
    throw new SampleFileError(
      'damaged',
      `Expected ${expectedBytes} bytes in ${path}, found ${sizeBytes}`,
    );
  }
}

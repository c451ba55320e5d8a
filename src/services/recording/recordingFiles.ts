import {
  deleteManualRecording,
  findManualRecording,
  listManualRecordings,
} from '@/database/manualRecordingRepository';
import { getRecordOffset } from '@/formats/sampleFile';

import { saveLoggerRecording } from '../logger/saveLoggerRecording';
import type { ServiceContext } from '../serviceContext';
import { deleteSampleFiles } from '../sessions/sampleFiles';
import { SessionError } from '../sessions/sessionError';

const RECORDING_DIRECTORY = 'recordings';

export function getRecordingPath(recordingId: string): string {
  return `${RECORDING_DIRECTORY}/${recordingId}.kbls`;
}

/** A recording that was cut before its first write has no file, which reads as no bytes. */
export async function readRecordingFile(
  { fileStore }: ServiceContext,
  recordingId: string,
): Promise<Uint8Array> {
  const path = getRecordingPath(recordingId);
  return (await fileStore.getFileSize(path)) === null ? new Uint8Array() : fileStore.readFile(path);
}

/** Turns the recording into a session and returns its id. A rejection changes nothing. */
export async function commitRecording(
  context: ServiceContext,
  recordingId: string,
  sampleFileBytes: Uint8Array,
  replacementVehicleId?: string,
): Promise<string> {
  const recording = await findManualRecording(context.database, recordingId);
  if (!recording) throw new SessionError('notFound', `Recording ${recordingId} does not exist`);
  if (sampleFileBytes.length < getRecordOffset(1)) {
    throw new SessionError('noSamples', `Recording ${recordingId} has no samples`);
  }
  const vehicleId = replacementVehicleId ?? recording.vehicleId;
  const sessionId = await saveLoggerRecording(
    context,
    { ...recording, vehicleId, sampleFileBytes },
    (transaction) => deleteManualRecording(transaction, recordingId),
  );
  await deleteSampleFiles(context, [getRecordingPath(recordingId)]);
  return sessionId;
}

export async function deleteRecording(context: ServiceContext, recordingId: string): Promise<void> {
  await deleteManualRecording(context.database, recordingId);
  await deleteSampleFiles(context, [getRecordingPath(recordingId)]);
}

/** Removes the files that an app killed just after a commit left behind. */
export async function deleteOrphanedRecordingFiles(context: ServiceContext): Promise<void> {
  const storedPaths = await context.fileStore.listFiles(RECORDING_DIRECTORY);
  const recordings = await listManualRecordings(context.database);
  const referencedPaths = recordings.map((recording) => getRecordingPath(recording.id));
  await deleteSampleFiles(
    context,
    storedPaths.filter((path) => !referencedPaths.includes(path)),
  );
}

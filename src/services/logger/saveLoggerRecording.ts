import type { SqlExecutor } from '@/database/database';
import { moveSessionDownloads } from '@/database/downloadRepository';
import { moveLapChoices } from '@/database/lapChoiceRepository';
import { upsertRecordedRange } from '@/database/recordedRangeRepository';
import { deleteSessionRow, updateSessionNote } from '@/database/sessionRepository';
import { decodeSampleFileInSteps, encodeSampleFileInSteps } from '@/formats/sampleFile';
import type { Session } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { MAX_NOTE_LENGTH } from '../sessions/editSession';
import { requireOwnSession } from '../sessions/requiredRows';
import {
  deleteSampleFiles,
  findSampleFileFault,
  readSessionRecording,
} from '../sessions/sampleFiles';
import {
  createSession,
  replaceSessionSamples,
  type SessionRowWriter,
  type SessionSamples,
} from '../sessions/saveSession';
import { SessionError } from '../sessions/sessionError';
import { runWithSessionLock } from '../sessions/sessionLock';
import { mergeRecordings } from './mergeRecordings';
import { getTimeRange, listRunSessions, type RecordedRun } from './recordedRuns';

export interface LoggerRecording extends SessionSamples, RecordedRun {
  /** Used only for a new session; with null, that rejects with 'vehicleNotFound'. */
  vehicleId: string | null;
}

/**
 * Saves a manual or a stored recording and returns its session's id. Recordings of the same boot
 * that overlap in `t` become one session: the earliest, which keeps its vehicle.
 */
export function saveLoggerRecording(
  context: ServiceContext,
  input: LoggerRecording,
  writeRows?: SessionRowWriter,
): Promise<string> {
  return runWithSessionLock(context, async () => {
    const [target, ...absorbedSessions] = await listRunSessions(context.database, input);
    if (!target) {
      const { vehicleId } = input;
      if (vehicleId === null) throw new SessionError('vehicleNotFound', 'vehicleId is null');
      return createSession(context, { ...input, vehicleId }, createRangeWriter(input, writeRows));
    }

    const merged = await mergeSessionSamples(context, input, [target, ...absorbedSessions]);
    await replaceSessionSamples(context, target.id, merged, async (transaction) => {
      for (const { id } of absorbedSessions) await absorbSession(transaction, id, target.id);
      await createRangeWriter(merged, writeRows)(transaction, target.id);
    });
    const absorbedPaths = absorbedSessions.map((session) => session.sampleFilePath);
    await deleteSampleFiles(context, absorbedPaths);
    return target.id;
  });
}

/** Skips a session with an unreadable file. The result is dated by the first of `sessions`. */
async function mergeSessionSamples(
  context: ServiceContext,
  input: LoggerRecording,
  sessions: Session[],
): Promise<LoggerRecording> {
  let merged = await runCooperatively(decodeSampleFileInSteps(input.sampleFileBytes));
  let bootAtMs = input.startedAtMs - merged.t[0]!;
  for (const session of sessions) {
    if (await findSampleFileFault(context, session)) continue;
    const recording = await readSessionRecording(context, session);
    if (session === sessions[0]) bootAtMs = session.startedAtMs - recording.t[0]!;
    merged = await runCooperatively(mergeRecordings(recording, merged));
  }
  const sampleFileBytes = await runCooperatively(encodeSampleFileInSteps(merged));
  return { ...input, sampleFileBytes, startedAtMs: bootAtMs + merged.t[0]! };
}

/** Moves the note, lap choices and downloads of `sessionId` to `targetId`, and deletes its row. */
async function absorbSession(
  transaction: SqlExecutor,
  sessionId: string,
  targetId: string,
): Promise<void> {
  const target = await requireOwnSession(transaction, targetId);
  const session = await requireOwnSession(transaction, sessionId);
  const note = `${target.note}\n${session.note}`.trim().slice(0, MAX_NOTE_LENGTH);
  await updateSessionNote(transaction, targetId, note);
  await moveLapChoices(transaction, sessionId, targetId);
  await moveSessionDownloads(transaction, sessionId, targetId);
  await deleteSessionRow(transaction, sessionId);
}

function createRangeWriter(run: RecordedRun, writeRows?: SessionRowWriter): SessionRowWriter {
  const range = getTimeRange(run);
  return async (transaction, sessionId) => {
    if (range) await upsertRecordedRange(transaction, { ...range, sessionId });
    await writeRows?.(transaction, sessionId);
  };
}

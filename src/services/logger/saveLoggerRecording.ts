import { Mutex } from 'async-mutex';

import type { Database, SqlExecutor } from '@/database/database';
import {
  listOverlappingRanges,
  type LoggerTimeRange,
  upsertRecordedRange,
} from '@/database/recordedRangeRepository';
import { deleteSessionRow, findSession } from '@/database/sessionRepository';
import {
  decodeSampleFile,
  decodeSampleFileHeader,
  decodeSampleRecords,
  encodeSampleFile,
  getRecordOffset,
  SAMPLE_FILE_HEADER_BYTES,
  SAMPLE_RECORD_BYTES,
} from '@/formats/sampleFile';
import type { Session } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import {
  deleteSampleFiles,
  findSampleFileFault,
  readSessionRecording,
} from '../sessions/sampleFiles';
import {
  replaceSessionSamples,
  saveSession,
  type SessionRowWriter,
  type SessionSamples,
} from '../sessions/saveSession';
import { SessionError } from '../sessions/sessionError';
import { mergeRecordings } from './mergeRecordings';

export interface LoggerRecording extends SessionSamples {
  serial: string;
  /** Null when the logger does not report it; the recording then merges with no other. */
  bootId: number | null;
  /** Used only for a new session; with null, that rejects with 'vehicleNotFound'. */
  vehicleId: string | null;
}

type RecordedRun = Pick<LoggerRecording, 'serial' | 'bootId' | 'sampleFileBytes'>;

const RIDING_SPEED_KMH = 20;

/** Without it, a manual and a stored recording that are saved together would not see each other. */
const mutexByDatabase = new WeakMap<Database, Mutex>();

/**
 * Saves a manual or a stored recording and returns its session's id. Recordings of the same boot
 * that overlap in `t` become one session.
 */
export function saveLoggerRecording(
  context: ServiceContext,
  input: LoggerRecording,
  writeRows?: SessionRowWriter,
): Promise<string> {
  const mutex = mutexByDatabase.get(context.database) ?? new Mutex();
  mutexByDatabase.set(context.database, mutex);
  return mutex.runExclusive(async () => {
    const range = getTimeRange(input);
    const sessions = range ? await listOverlappingSessions(context.database, range) : [];
    if (sessions.length > 0) return mergeIntoSessions(context, input, sessions, writeRows);

    const { vehicleId } = input;
    if (vehicleId === null) throw new SessionError('vehicleNotFound', 'vehicleId is null');
    return saveSession(context, { ...input, vehicleId }, createRangeWriter(range, writeRows));
  });
}

/** True when all the riding in `run` was in a session that the user has deleted. */
export async function isDeletedRun(
  { database }: ServiceContext,
  run: RecordedRun,
): Promise<boolean> {
  const range = getTimeRange(run);
  const ranges = range ? await listOverlappingRanges(database, range) : [];
  if (ranges.length === 0 || ranges.some(({ sessionId }) => sessionId !== null)) return false;
  const recording = decodeSampleFile(run.sampleFileBytes);
  return recording.t.every(
    (t, index) =>
      recording.speedKmh[index]! < RIDING_SPEED_KMH ||
      ranges.some(({ startT, endT }) => t >= startT && t <= endT),
  );
}

/** The earliest of `sessions` takes all samples, and keeps its vehicle and note. */
async function mergeIntoSessions(
  context: ServiceContext,
  input: LoggerRecording,
  sessions: Session[],
  writeRows?: SessionRowWriter,
): Promise<string> {
  const [target, ...absorbedSessions] = sessions as [Session, ...Session[]];
  let merged = decodeSampleFile(input.sampleFileBytes);
  let bootAtMs = input.startedAtMs - merged.t[0]!;
  for (const session of sessions) {
    if (await findSampleFileFault(context, session)) continue;
    const recording = await readSessionRecording(context, session);
    if (session === target) bootAtMs = session.startedAtMs - recording.t[0]!;
    merged = await runCooperatively(mergeRecordings(recording, merged));
  }

  const samples = {
    ...input,
    sampleFileBytes: encodeSampleFile(merged),
    startedAtMs: bootAtMs + merged.t[0]!,
  };
  const writeRange = createRangeWriter(getTimeRange(samples), writeRows);
  await replaceSessionSamples(context, target.id, samples, async (transaction) => {
    for (const { id } of absorbedSessions) await deleteSessionRow(transaction, id);
    await writeRange(transaction, target.id);
  });
  const absorbedPaths = absorbedSessions.map((session) => session.sampleFilePath);
  await deleteSampleFiles(context, absorbedPaths);
  return target.id;
}

async function listOverlappingSessions(
  executor: SqlExecutor,
  range: LoggerTimeRange,
): Promise<Session[]> {
  const ranges = await listOverlappingRanges(executor, range);
  const sessions = await Promise.all(
    ranges.map(({ sessionId }) => (sessionId === null ? null : findSession(executor, sessionId))),
  );
  return sessions.filter((session) => session !== null);
}

function createRangeWriter(
  range: LoggerTimeRange | null,
  writeRows?: SessionRowWriter,
): SessionRowWriter {
  return async (transaction, sessionId) => {
    if (range) await upsertRecordedRange(transaction, { ...range, sessionId });
    await writeRows?.(transaction, sessionId);
  };
}

/** Null without a bootId, without samples, or when `t` restarts. It decodes only two records. */
function getTimeRange({ serial, bootId, sampleFileBytes }: RecordedRun): LoggerTimeRange | null {
  const channels = decodeSampleFileHeader(sampleFileBytes);
  const recordBytes = sampleFileBytes.subarray(SAMPLE_FILE_HEADER_BYTES);
  const sampleCount = Math.floor(recordBytes.length / SAMPLE_RECORD_BYTES);
  if (bootId === null || sampleCount === 0) return null;

  function readTime(index: number): number {
    const bytes = sampleFileBytes.subarray(getRecordOffset(index), getRecordOffset(index + 1));
    return decodeSampleRecords(bytes, channels).t[0]!;
  }

  const startT = readTime(0);
  const endT = readTime(sampleCount - 1);
  return endT < startT ? null : { serial, bootId, startT, endT };
}

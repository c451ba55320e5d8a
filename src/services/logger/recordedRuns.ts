import type { SqlExecutor } from '@/database/database';
import { listOverlappingRanges, type LoggerTimeRange } from '@/database/recordedRangeRepository';
import { findSession } from '@/database/sessionRepository';
import {
  countSampleRecords,
  decodeSampleFileHeader,
  decodeSampleFileInSteps,
  decodeSampleRecords,
  getRecordOffset,
} from '@/formats/sampleFile';
import type { Session } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';

/** A manual or a stored recording, with what identifies other copies of it. */
export interface RecordedRun {
  serial: string;
  /** Null when the logger does not report it; the run then overlaps no other. */
  bootId: number | null;
  /** The session that these samples were saved in before, if any. */
  sessionId?: string | null;
  sampleFileBytes: Uint8Array;
}

const RIDING_SPEED_KMH = 20;

/** Returns the sessions that hold a part of `run`, earliest first. */
export async function listRunSessions(executor: SqlExecutor, run: RecordedRun): Promise<Session[]> {
  const range = getTimeRange(run);
  const owners = range ? await listOverlappingRanges(executor, range) : [run];
  const sessions = await Promise.all(
    owners.map(({ sessionId }) => (sessionId ? findSession(executor, sessionId) : null)),
  );
  return sessions.filter((session) => session !== null);
}

/** True when all the riding in `run` was in a session that the user has deleted. */
export async function isDeletedRun(
  { database }: ServiceContext,
  run: RecordedRun,
): Promise<boolean> {
  if (run.sessionId) return (await findSession(database, run.sessionId)) === null;
  const range = getTimeRange(run);
  const ranges = range ? await listOverlappingRanges(database, range) : [];
  if (ranges.length === 0 || ranges.some(({ sessionId }) => sessionId !== null)) return false;
  const recording = await runCooperatively(decodeSampleFileInSteps(run.sampleFileBytes));
  return recording.t.every(
    (t, index) =>
      recording.speedKmh[index]! < RIDING_SPEED_KMH ||
      ranges.some(({ startT, endT }) => t >= startT && t <= endT),
  );
}

/** Null without a bootId, without samples, or when `t` restarts. It decodes only two records. */
export function getTimeRange({
  serial,
  bootId,
  sampleFileBytes,
}: RecordedRun): LoggerTimeRange | null {
  const channels = decodeSampleFileHeader(sampleFileBytes);
  const sampleCount = countSampleRecords(sampleFileBytes);
  if (bootId === null || sampleCount === 0) return null;

  function readTime(index: number): number {
    const bytes = sampleFileBytes.subarray(getRecordOffset(index), getRecordOffset(index + 1));
    return decodeSampleRecords(bytes, channels).t[0]!;
  }

  const startT = readTime(0);
  const endT = readTime(sampleCount - 1);
  return endT < startT ? null : { serial, bootId, startT, endT };
}

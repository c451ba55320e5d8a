import type { SqlExecutor } from '@/database/database';
import { insertSession } from '@/database/sessionRepository';
import { deleteUnusedTracks, upsertTrack } from '@/database/trackRepository';
import { decodeSampleFileInSteps } from '@/formats/sampleFile';
import type { Session } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { assignSessionsToNewTrack } from './assignSessionsToNewTrack';
import { setMissingTrackName } from './createTrack';
import { requireOwnSession, requireVehicle } from './requiredRows';
import { commitWithSampleFiles, createSampleFilePath, deleteSampleFiles } from './sampleFiles';
import {
  type AnalysisOptions,
  analyzeNewRecording,
  analyzeStoredSession,
  type ProgressListener,
  writeAnalysisResult,
  writeSessionLaps,
} from './sessionAnalysis';
import { runWithSessionLock } from './sessionLock';

export interface SessionSamples {
  sampleFileBytes: Uint8Array;
  /** Epoch time of the first sample. */
  startedAtMs: number;
  onProgress?: ProgressListener;
}

export interface NewSession extends SessionSamples, AnalysisOptions {
  vehicleId: string;
  /** Names the session's track, unless it has a name already. */
  trackName?: string | null;
}

/** Writes the caller's rows in the transaction that stores the session. */
export type SessionRowWriter = (transaction: SqlExecutor, sessionId: string) => Promise<void>;

/** Analyses and stores a recording, and returns the session's id. A rejection stores nothing. */
export function saveSession(
  context: ServiceContext,
  input: NewSession,
  writeRows?: SessionRowWriter,
): Promise<string> {
  return runWithSessionLock(context, () => createSession(context, input, writeRows));
}

/** `saveSession` for a caller that holds the session lock. */
export async function createSession(
  context: ServiceContext,
  input: NewSession,
  writeRows?: SessionRowWriter,
): Promise<string> {
  const recording = await runCooperatively(decodeSampleFileInSteps(input.sampleFileBytes));
  const result = await analyzeNewRecording(context, recording, input);
  const sessionId = context.createId();
  const file = { path: createSampleFilePath(context), bytes: input.sampleFileBytes };

  await commitWithSampleFiles(context, [file], async (transaction) => {
    const vehicle = await requireVehicle(transaction, input.vehicleId);
    const session: Session = {
      ...result.fields,
      id: sessionId,
      vehicleId: vehicle.id,
      vehicleNameSnapshot: vehicle.name,
      vehicleTypeSnapshot: vehicle.type,
      startedAtMs: input.startedAtMs,
      sampleFilePath: file.path,
      note: '',
      source: 'own',
      senderHandle: null,
    };
    if (result.newTrack) await upsertTrack(transaction, result.newTrack);
    await insertSession(transaction, session);
    await writeSessionLaps(transaction, session, result.laps);
    if (session.trackId !== null && input.trackName) {
      await setMissingTrackName(transaction, session.trackId, input.trackName);
    }
    await writeRows?.(transaction, sessionId);
  });

  if (result.newTrack) {
    await assignSessionsToNewTrack(context, result.newTrack, result.fields.sampleRateHz).catch(
      context.reportError,
    );
  }
  return sessionId;
}

/**
 * Gives a session a fuller recording of the same run. Its track, note and lap choices stay.
 * `writeRows` runs before the laps are written. The caller holds the session lock.
 */
export async function replaceSessionSamples(
  context: ServiceContext,
  sessionId: string,
  samples: SessionSamples,
  writeRows?: SessionRowWriter,
): Promise<void> {
  const previous = await requireOwnSession(context.database, sessionId);
  const recording = await runCooperatively(decodeSampleFileInSteps(samples.sampleFileBytes));
  const result = await analyzeStoredSession(context, previous, recording, samples.onProgress);
  const file = { path: createSampleFilePath(context), bytes: samples.sampleFileBytes };
  const session = { ...previous, startedAtMs: samples.startedAtMs, sampleFilePath: file.path };

  await commitWithSampleFiles(context, [file], async (transaction) => {
    await writeRows?.(transaction, sessionId);
    await writeAnalysisResult(transaction, session, result);
    await deleteUnusedTracks(transaction);
  });

  await deleteSampleFiles(context, [previous.sampleFilePath]);
  if (result.newTrack) {
    await assignSessionsToNewTrack(context, result.newTrack, result.fields.sampleRateHz).catch(
      context.reportError,
    );
  }
}

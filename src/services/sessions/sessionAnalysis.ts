import { ANALYSIS_VERSION, analyzeOnTrack, analyzeRecording } from '@/analysis/analyzeRecording';
import { createLayoutFromLine } from '@/analysis/track/detectTrackLayout';
import { MAX_RECORDING_DURATION_S } from '@/constants/recording';
import type { SqlExecutor } from '@/database/database';
import { listLapChoices } from '@/database/lapChoiceRepository';
import { deleteSessionLaps, insertLaps } from '@/database/lapRepository';
import { updateSessionAnalysis } from '@/database/sessionRepository';
import { findTrack, listTracks, upsertTrack } from '@/database/trackRepository';
import type { MeasuredLap, SessionAnalysis } from '@/types/analysis';
import type { TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import type { Session, Track } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { createOwnTrack } from './createTrack';
import { applyLapChoices } from './lapChoices';
import { createRouteOutline } from './outline';
import { SessionError } from './sessionError';

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

type AnalysedFields = Pick<
  Session,
  | 'trackId'
  | 'durationS'
  | 'sampleCount'
  | 'sampleRateHz'
  | 'channels'
  | 'gpsOffset'
  | 'peaks'
  | 'routeOutline'
  | 'analysisVersion'
>;

/** An analysis in the form that is stored. */
export interface AnalysisResult {
  fields: AnalysedFields;
  laps: MeasuredLap[];
  /** The track that the analysis detected, which is not stored yet. */
  newTrack: Track | null;
}

export interface AnalysisOptions {
  /** The start line of a new track, in place of the detected one. */
  startLine?: TimingLine | null;
  onProgress?: ProgressListener;
}

/** Analyses on a matching own track, or else on a new one. It stores nothing. */
export async function analyzeNewRecording(
  context: ServiceContext,
  recording: Recording,
  { startLine, onProgress }: AnalysisOptions = {},
): Promise<AnalysisResult> {
  const knownTracks = await listTracks(context.database);
  const analysis = await runCooperatively(analyzeRecording(recording, knownTracks), onProgress);
  if (analysis.matchedTrackId !== null) {
    return createAnalysisResult(recording, analysis, analysis.matchedTrackId);
  }
  const lineLayout =
    startLine && (await runCooperatively(createLayoutFromLine(recording, startLine)));
  if (lineLayout) {
    const newTrack = await createOwnTrack(context, lineLayout);
    return { ...(await analyzeSessionOnTrack(recording, newTrack)), newTrack };
  }
  const newTrack = analysis.layout && (await createOwnTrack(context, analysis.layout));
  return { ...createAnalysisResult(recording, analysis, newTrack?.id ?? null), newTrack };
}

/** Analyses on the session's track; without one, as a new recording. */
export async function analyzeStoredSession(
  context: ServiceContext,
  { trackId }: Session,
  recording: Recording,
  onProgress?: ProgressListener,
): Promise<AnalysisResult> {
  const track = trackId === null ? null : await findTrack(context.database, trackId);
  return track
    ? analyzeSessionOnTrack(recording, track, onProgress)
    : analyzeNewRecording(context, recording, { onProgress });
}

export async function analyzeSessionOnTrack(
  recording: Recording,
  track: Track,
  onProgress?: ProgressListener,
): Promise<AnalysisResult> {
  const analysis = await runCooperatively(analyzeOnTrack(recording, track.layout), onProgress);
  return createAnalysisResult(recording, analysis, track.id);
}

/** Replaces the analysis of a stored session. */
export async function writeAnalysisResult(
  transaction: SqlExecutor,
  session: Session,
  result: AnalysisResult,
): Promise<void> {
  if (result.newTrack) await upsertTrack(transaction, result.newTrack);
  await updateSessionAnalysis(transaction, { ...session, ...result.fields });
  await deleteSessionLaps(transaction, session.id);
  await writeSessionLaps(transaction, session, result.laps);
}

/** A lap's id derives from its number, so that an open screen keeps its lap after a re-analysis. */
export async function writeSessionLaps(
  transaction: SqlExecutor,
  session: Session,
  laps: readonly MeasuredLap[],
): Promise<void> {
  const choices = await listLapChoices(transaction, session.id);
  await insertLaps(
    transaction,
    laps.map((lap) => ({
      ...lap,
      id: `${session.id}:${lap.number}`,
      sessionId: session.id,
      invalidReason: applyLapChoices(session, lap, choices),
    })),
  );
}

export function createAnalysisResult(
  recording: Recording,
  analysis: SessionAnalysis,
  trackId: string | null,
): AnalysisResult {
  const { durationS, sampleRateHz, gpsOffset, peaks, laps } = analysis;
  if (analysis.usableSampleCount === 0) {
    throw new SessionError('noSamples', `None of ${recording.sampleCount} samples is usable`);
  }
  if (durationS > MAX_RECORDING_DURATION_S) {
    throw new SessionError(
      'tooLong',
      `Duration ${durationS} s exceeds ${MAX_RECORDING_DURATION_S} s`,
    );
  }
  const fields: AnalysedFields = {
    trackId,
    durationS,
    sampleCount: recording.sampleCount,
    sampleRateHz,
    channels: recording.channels,
    gpsOffset,
    peaks,
    routeOutline: trackId === null ? createRouteOutline(recording) : [],
    analysisVersion: ANALYSIS_VERSION,
  };
  return { fields, laps, newTrack: null };
}

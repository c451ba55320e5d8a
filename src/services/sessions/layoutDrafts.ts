import { analyzeOnTrack } from '@/analysis/analyzeRecording';
import {
  createLayoutFromLine,
  createLineAcrossRecording,
  detectTrackLayout,
} from '@/analysis/track/detectTrackLayout';
import { moveStartLine } from '@/analysis/track/editLayout';
import { findNearestTrackDistance } from '@/analysis/track/trackGeometry';
import { listLapChoices } from '@/database/lapChoiceRepository';
import { findFastestLap } from '@/database/lapRepository';
import { countTrackSessions, findSession } from '@/database/sessionRepository';
import { findTrack } from '@/database/trackRepository';
import type { ScoredLap, TrackLayout } from '@/types/analysis';
import type { GeoPoint, TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import type { Session, Track } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { applyLapChoices } from './lapChoices';
import { readSessionRecording } from './sampleFiles';
import { SessionError } from './sessionError';

export interface SetupSource {
  track: Track | null;
  /** The session whose laps are previewed. */
  session: Session | null;
  sessionCount: number;
}

export interface PlacedLine {
  line: TimingLine | null;
  /** Null when no full circuit crosses the line. */
  layout: TrackLayout | null;
}

/** Without `sessionId`, the session with the track's fastest lap is previewed. */
export async function loadSetupSource(
  { database }: ServiceContext,
  trackId: string | undefined,
  sessionId: string | undefined,
): Promise<SetupSource> {
  const previewId =
    sessionId ?? (trackId && (await findFastestLap(database, { trackId }))?.sessionId);
  return {
    track: trackId ? await findTrack(database, trackId) : null,
    session: previewId ? await findSession(database, previewId) : null,
    sessionCount: trackId ? await countTrackSessions(database, trackId) : 0,
  };
}

/** Returns the laps that the session would have on `layout`. */
export async function previewLaps(
  context: ServiceContext,
  session: Session,
  layout: TrackLayout,
): Promise<ScoredLap[]> {
  const recording = await readSessionRecording(context, session);
  const choices = await listLapChoices(context.database, session.id);
  const { laps } = await runCooperatively(analyzeOnTrack(recording, layout));
  return laps.map((lap) => ({ ...lap, invalidReason: applyLapChoices(session, lap, choices) }));
}

/** Returns `layout` with its start line where the detection puts it for this session. */
export async function detectStartLine(
  context: ServiceContext,
  session: Session,
  layout: TrackLayout,
): Promise<TrackLayout> {
  const detectedLayout = await requireDetectedLayout(await readSessionRecording(context, session));
  return moveStartLine(layout, findNearestTrackDistance(layout, detectedLayout.referencePath[0]!));
}

/** Puts a start line across the session's route, where it is nearest to `point`. */
export async function createLayoutAtPoint(
  context: ServiceContext,
  session: Session,
  point: GeoPoint,
): Promise<PlacedLine> {
  const recording = await readSessionRecording(context, session);
  const line = createLineAcrossRecording(recording, point);
  return { line, layout: line && (await runCooperatively(createLayoutFromLine(recording, line))) };
}

export async function requireDetectedLayout(recording: Recording): Promise<TrackLayout> {
  const layout = await runCooperatively(detectTrackLayout(recording));
  if (!layout) {
    throw new SessionError('noCircuit', `No closed circuit in ${recording.sampleCount} samples`);
  }
  return layout;
}

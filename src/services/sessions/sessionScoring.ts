import { hasDetailedSampleRate, MIN_DETAILED_SAMPLE_RATE_HZ } from '@/analysis/samples/sampleRate';
import { computeTips } from '@/analysis/scoring/computeTips';
import { findBestLap } from '@/analysis/scoring/lapStatistics';
import type { SqlExecutor } from '@/database/database';
import { type BestLapFilter, findFastestLap, listSessionLaps } from '@/database/lapRepository';
import { findSession } from '@/database/sessionRepository';
import { findTrack } from '@/database/trackRepository';
import type { SessionTips } from '@/types/analysis';
import type { Lap, Session, Track } from '@/types/session';

import type { ServiceContext } from '../serviceContext';

export interface SessionScoring extends SessionTips {
  session: Session;
  track: Track | null;
  laps: Lap[];
  /** The session's fastest valid lap. */
  bestLap: Lap | null;
  /**
   * The lap that sector deltas are measured against: the personal best, the sender's reference lap
   * for a received session, or `bestLap` when the vehicle was deleted.
   */
  referenceLap: Lap | null;
  /** True when `bestLap` is the user's current personal best. */
  isPersonalBest: boolean;
  /** When `isPersonalBest`: the fastest lap of the earlier sessions, if there is one. */
  previousBestLap: Lap | null;
  /** The lap that tips compare with. */
  tipReferenceLap: Lap | null;
  /** True when this session and that of `referenceLap` are sampled fast enough for tags. */
  hasSectorTags: boolean;
}

const NO_TRACK_SCORING = {
  track: null,
  laps: [],
  bestLap: null,
  referenceLap: null,
  isPersonalBest: false,
  previousBestLap: null,
  tipReferenceLap: null,
  hasSectorTags: false,
  tips: [],
  reference: 'sessionBest',
  noTipsReason: 'noValidLap',
} satisfies Omit<SessionScoring, 'session'>;

/** Scores a session from stored measurements; it reads no sample. Null when it does not exist. */
export async function loadSessionScoring(
  { database }: ServiceContext,
  sessionId: string,
): Promise<SessionScoring | null> {
  const session = await findSession(database, sessionId);
  if (!session) return null;
  const track = session.trackId === null ? null : await findTrack(database, session.trackId);
  return track ? scoreSession(database, session, track) : { ...NO_TRACK_SCORING, session };
}

async function scoreSession(
  executor: SqlExecutor,
  session: Session,
  track: Track,
): Promise<SessionScoring> {
  const laps = await listSessionLaps(executor, session.id);
  const bestLap = findBestLap(laps);
  const filter = getReferenceFilter(session, track);
  const referenceLap = await findFastestLap(executor, filter);
  const detailedLap = await findFastestLap(executor, {
    ...filter,
    minSampleRateHz: MIN_DETAILED_SAMPLE_RATE_HZ,
  });
  const isPersonalBest = session.vehicleId !== null && referenceLap?.sessionId === session.id;
  const previousBestLap = isPersonalBest
    ? await findFastestLap(executor, { ...filter, startedBeforeMs: session.startedAtMs })
    : null;
  const sessionTips = computeTips({
    layout: track.layout,
    laps,
    sampleRateHz: session.sampleRateHz,
    personalBest: filter.sessionId === undefined ? detailedLap : null,
  });
  return {
    ...sessionTips,
    session,
    track,
    laps,
    bestLap,
    referenceLap,
    isPersonalBest,
    previousBestLap,
    tipReferenceLap: sessionTips.reference === 'personalBest' ? detailedLap : bestLap,
    hasSectorTags:
      hasDetailedSampleRate(session.sampleRateHz) && referenceLap?.id === detailedLap?.id,
  };
}

/** A received track holds only the received session and the sender's reference lap. */
function getReferenceFilter(session: Session, track: Track): BestLapFilter {
  if (session.source !== 'own') return { trackId: track.id };
  if (session.vehicleId === null) return { trackId: track.id, sessionId: session.id };
  return { trackId: track.id, vehicleId: session.vehicleId };
}

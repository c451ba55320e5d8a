import { findBestLap } from '@/analysis/scoring/lapStatistics';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Tip } from '@/types/analysis';
import type { RootStackParamList } from '@/types/navigation';
import type { Lap } from '@/types/session';

export type ReferenceKind = 'personalBest' | 'sessionBest' | 'senderBest';

/** The fastest lap other than the reference, whose deltas would all be zero. */
export function getDefaultLap({ laps, referenceLap, bestLap }: SessionScoring): Lap | undefined {
  return findBestLap(laps.filter((lap) => lap.id !== referenceLap?.id)) ?? bestLap ?? laps[0];
}

export function getReferenceKind({ session, referenceLap }: SessionScoring): ReferenceKind {
  if (session.vehicleId !== null) return 'personalBest';
  return referenceLap?.sessionId === session.id ? 'sessionBest' : 'senderBest';
}

/** Returns null without a reference lap. */
export function getSectorDeltaMs(
  { referenceLap }: SessionScoring,
  lap: Lap,
  sectorIndex: number,
): number | null {
  const timeMs = lap.sectorTimesMs[sectorIndex];
  const referenceMs = referenceLap?.sectorTimesMs[sectorIndex];
  return timeMs === undefined || referenceMs === undefined ? null : timeMs - referenceMs;
}

/** Lap B is `lap`. Lap A is the reference, or the previous best when `lap` is the reference. */
export function getCompareParams(scoring: SessionScoring, lap: Lap): RootStackParamList['Compare'] {
  const { session, referenceLap, previousBestLap } = scoring;
  const lapA = lap.id === referenceLap?.id ? previousBestLap : referenceLap;
  return lapA
    ? { sessionId: session.id, lapAId: lapA.id, lapBId: lap.id }
    : { sessionId: session.id, lapAId: lap.id };
}

/** Lap B is the tip's example lap, and the comparison opens on the tip's corner. */
export function getTipCompareParams(
  scoring: SessionScoring,
  tip: Tip,
): RootStackParamList['Compare'] {
  return {
    sessionId: scoring.session.id,
    lapAId: scoring.tipReferenceLap?.id,
    lapBId: scoring.laps.find((lap) => lap.number === tip.exampleLapNumber)?.id,
    focus: { kind: 'corner', index: tip.cornerIndex },
  };
}

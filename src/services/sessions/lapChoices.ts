import { deleteLapChoices, insertLapChoice } from '@/database/lapChoiceRepository';
import { findLap, updateLapValidity } from '@/database/lapRepository';
import type { DetectedLap, InvalidReason } from '@/types/analysis';
import type { Lap, LapChoice, Session } from '@/types/session';

import type { ServiceContext } from '../serviceContext';
import { requireOwnSession } from './requiredRows';
import { SessionError } from './sessionError';

/** Returns the decision that would change the lap's validity; null when none can. */
export function getAvailableDecision(lap: Lap): LapChoice['decision'] | null {
  if (lap.invalidReason === null) return 'exclude';
  return resolveInvalidReason(lap, 'count') === null ? 'count' : null;
}

/** Returns the lap's invalid reason after the latest choice that falls within its time. */
export function applyLapChoices(
  session: Session,
  lap: DetectedLap,
  choices: readonly LapChoice[],
): InvalidReason | null {
  const startEpochMs = session.startedAtMs + lap.startTimeMs;
  const lapChoices = choices.filter(
    ({ epochMs }) => epochMs >= startEpochMs && epochMs < startEpochMs + lap.timeMs,
  );
  return resolveInvalidReason(lap, lapChoices[lapChoices.length - 1]?.decision);
}

export function setLapDecision(
  context: ServiceContext,
  lapId: string,
  decision: LapChoice['decision'],
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const lap = await findLap(transaction, lapId);
    if (!lap) throw new SessionError('notFound', `Lap ${lapId} does not exist`);
    const session = await requireOwnSession(transaction, lap.sessionId);
    const startEpochMs = session.startedAtMs + lap.startTimeMs;
    const invalidReason = resolveInvalidReason(lap, decision);

    await deleteLapChoices(transaction, session.id, startEpochMs, startEpochMs + lap.timeMs);
    if (invalidReason !== lap.detectedInvalidReason) {
      const epochMs = Math.round(startEpochMs + lap.timeMs / 2);
      await insertLapChoice(transaction, session.id, { epochMs, decision });
    }
    await updateLapValidity(transaction, lapId, invalidReason);
  });
}

/** Only `offTrack` can be overridden: the other detected reasons make the time meaningless. */
function resolveInvalidReason(
  { detectedInvalidReason }: DetectedLap,
  decision: LapChoice['decision'] | undefined,
): InvalidReason | null {
  if (decision === 'exclude') return detectedInvalidReason ?? 'userExcluded';
  if (decision === 'count' && detectedInvalidReason === 'offTrack') return null;
  return detectedInvalidReason;
}

import { cropSession, cropToTrack } from '@/formats/bundle/cropSession';
import type { BundledSession, SessionBundle } from '@/formats/bundle/sessionBundle';
import type { Lap } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { requireOwnSession } from '../sessions/requiredRows';
import { readSessionRecording } from '../sessions/sampleFiles';
import { SessionError } from '../sessions/sessionError';
import { runWithSessionLock } from '../sessions/sessionLock';
import { loadSessionScoring } from '../sessions/sessionScoring';

/** Reads a session for sending. The lock keeps a re-analysis from changing it halfway. */
export function collectBundle(context: ServiceContext, sessionId: string): Promise<SessionBundle> {
  return runWithSessionLock(context, async () => {
    const scoring = await loadSessionScoring(context, sessionId);
    if (!scoring) throw new SessionError('notFound', `Session ${sessionId} does not exist`);
    const { track, laps, referenceLap, tipReferenceLap } = scoring;
    const recording = await readSessionRecording(context, scoring.session);
    const session = { ...scoring.session, recording, laps };
    if (!track) return { track: null, session, references: [] };

    const references: BundledSession[] = [];
    const hasOneReference = tipReferenceLap?.id === referenceLap?.id;
    for (const lap of hasOneReference ? [referenceLap] : [referenceLap, tipReferenceLap]) {
      if (lap && lap.sessionId !== sessionId) references.push(await readReference(context, lap));
    }
    return {
      track,
      session: await runCooperatively(cropToTrack(session, track.layout)),
      references,
    };
  });
}

async function readReference(context: ServiceContext, lap: Lap): Promise<BundledSession> {
  const session = await requireOwnSession(context.database, lap.sessionId);
  const recording = await readSessionRecording(context, session);
  return runCooperatively(cropSession({ ...session, recording, laps: [lap] }, lap));
}

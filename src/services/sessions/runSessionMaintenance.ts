import { ANALYSIS_VERSION } from '@/analysis/analyzeRecording';
import { findSession, listOutdatedSessionIds } from '@/database/sessionRepository';
import { waitForDelay } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { reanalyzeSession } from './reanalyzeSession';
import { deleteOrphanedSampleFiles } from './sampleFiles';
import { runWithSessionLock } from './sessionLock';

/** Runs in the background at launch. A received session keeps the analysis of its sender. */
export async function runSessionMaintenance(context: ServiceContext): Promise<void> {
  await runWithSessionLock(context, () => deleteOrphanedSampleFiles(context));

  for (const sessionId of await listOutdatedSessionIds(context.database, ANALYSIS_VERSION)) {
    // The lock is taken per session, so that a sync or a deletion waits for one session at most.
    await runWithSessionLock(context, async () => {
      const session = await findSession(context.database, sessionId);
      if (session) await reanalyzeSession(context, session);
    });
    await waitForDelay(0);
  }
}

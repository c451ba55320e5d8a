import { SampleFileError } from '@/formats/sampleFile';
import type { Session } from '@/types/session';

import type { ServiceContext } from '../serviceContext';
import { readSessionRecording } from './sampleFiles';
import { analyzeStoredSession, writeAnalysisResult } from './sessionAnalysis';
import { SessionError } from './sessionError';

/** True for the errors of a sample file that is absent, corrupt or holds no usable sample. */
export function isUnreadableRecordingError(error: unknown): boolean {
  return (
    error instanceof SampleFileError ||
    (error instanceof SessionError && error.code === 'noSamples')
  );
}

/**
 * Never rejects: after a failure the session keeps its stored analysis, and Session Detail shows a
 * fault of its file. The caller holds the session lock.
 */
export async function reanalyzeSession(context: ServiceContext, session: Session): Promise<void> {
  try {
    const recording = await readSessionRecording(context, session);
    const result = await analyzeStoredSession(context, session, recording);
    await context.database.runTransaction((transaction) =>
      writeAnalysisResult(transaction, session, result),
    );
  } catch (error) {
    if (!isUnreadableRecordingError(error)) context.reportError(error);
  }
}

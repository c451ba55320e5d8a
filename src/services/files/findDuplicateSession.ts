import { computeDistanceM, interpolatePosition } from '@/analysis/geo/localFrame';
import { cleanRecordingInSteps, getFix } from '@/analysis/samples/cleanRecording';
import { findSession, listSessionSummaries } from '@/database/sessionRepository';
import { SampleFileError } from '@/formats/sampleFile';
import type { Recording } from '@/types/recording';
import { clampValue } from '@/utils/math';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { readSessionRecording } from '../sessions/sampleFiles';

const MAX_DURATION_DIFFERENCE_S = 1;
/** Covers the rounding of times and positions in an export. Two runs never agree this closely. */
const MAX_POSITION_DIFFERENCE_M = 0.5;
const MAX_COMPARED_SAMPLE_COUNT = 5000;

/**
 * Returns the id of the own session that holds the same run. It compares positions over time and
 * not bytes, so that a re-saved file or an export in another format is recognised too.
 */
export async function findDuplicateSessionId(
  context: ServiceContext,
  recording: Recording,
  durationS: number,
): Promise<string | null> {
  const candidates = (await listSessionSummaries(context.database)).filter(
    (summary) =>
      summary.source === 'own' &&
      Math.abs(summary.durationS - durationS) <= MAX_DURATION_DIFFERENCE_S,
  );
  if (candidates.length === 0) return null;
  const imported = await runCooperatively(cleanRecordingInSteps(recording));
  for (const { id } of candidates) {
    const storedRecording = await readRecordingOrNull(context, id);
    if (!storedRecording) continue;
    const stored = await runCooperatively(cleanRecordingInSteps(storedRecording));
    if (isSameRun(imported, stored)) return id;
  }
  return null;
}

/** A session whose samples are lost must not block importing them again. */
async function readRecordingOrNull(
  context: ServiceContext,
  sessionId: string,
): Promise<Recording | null> {
  const session = await findSession(context.database, sessionId);
  try {
    return session && (await readSessionRecording(context, session));
  } catch (error) {
    if (error instanceof SampleFileError) return null;
    throw error;
  }
}

function isSameRun(imported: Recording, stored: Recording): boolean {
  if (stored.sampleCount < 2) return false;
  const stride = Math.ceil(imported.sampleCount / MAX_COMPARED_SAMPLE_COUNT);
  const { t } = stored;
  let end = 1;
  for (let index = 0; index < imported.sampleCount; index += stride) {
    const timeMs = t[0]! + imported.t[index]! - imported.t[0]!;
    while (end < stored.sampleCount - 1 && t[end]! < timeMs) end++;
    const fraction = clampValue((timeMs - t[end - 1]!) / (t[end]! - t[end - 1]!), 0, 1);
    const storedPosition = interpolatePosition(
      getFix(stored, end - 1),
      getFix(stored, end),
      fraction,
    );
    const distanceM = computeDistanceM(getFix(imported, index), storedPosition);
    if (distanceM > MAX_POSITION_DIFFERENCE_M) return false;
  }
  return true;
}

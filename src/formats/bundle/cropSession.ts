import { cleanRecordingInSteps, getDurationMs } from '@/analysis/samples/cleanRecording';
import { measurePeaksInSteps } from '@/analysis/trace/measurePeaks';
import type { TrackLayout } from '@/types/analysis';
import { sliceRecording } from '@/utils/recording';
import type { Steps } from '@/utils/steps';

import type { BundledSession } from './sessionBundle';
import { findTrackVisit, type SampleSpan } from './trackVisit';

/** Removes the drive to and from the track, and never a part of a lap. */
export function* cropToTrack(session: BundledSession, layout: TrackLayout): Steps<BundledSession> {
  const visit = yield* findTrackVisit(session.recording, layout);
  const spans = visit ? [visit, ...session.laps] : session.laps;
  if (spans.length === 0) throw new Error('The session has no sample at its track');
  return yield* cropSession(session, {
    startIndex: Math.min(...spans.map((span) => span.startIndex)),
    endIndex: Math.max(...spans.map((span) => span.endIndex)),
  });
}

/** `span` must contain every lap of `session`. Its times and peaks then describe that span only. */
export function* cropSession(
  session: BundledSession,
  { startIndex, endIndex }: SampleSpan,
): Steps<BundledSession> {
  const { sampleCount } = session.recording;
  if (startIndex === 0 && endIndex === sampleCount - 1) return session;

  // Raw `t` can restart, so the removed time is measured on the clock of the cleaned samples.
  const remainder = sliceRecording(session.recording, startIndex, sampleCount);
  const remainingMs = getDurationMs(yield* cleanRecordingInSteps(remainder));
  const removedMs = Math.round(session.durationS * 1000 - remainingMs);
  const recording = sliceRecording(session.recording, startIndex, endIndex + 1);
  const cleanedRecording = yield* cleanRecordingInSteps(recording);
  return {
    ...session,
    recording,
    startedAtMs: session.startedAtMs + removedMs,
    durationS: getDurationMs(cleanedRecording) / 1000,
    peaks: yield* measurePeaksInSteps(cleanedRecording),
    laps: session.laps.map((lap) => ({
      ...lap,
      startTimeMs: Math.max(0, lap.startTimeMs - removedMs),
      startIndex: lap.startIndex - startIndex,
      endIndex: lap.endIndex - startIndex,
    })),
  };
}

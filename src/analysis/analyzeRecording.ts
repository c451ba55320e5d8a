import type { KnownTrack, MeasuredLap, SessionAnalysis, TrackLayout } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

import { detectLaps, timeLaps, type LapDetection } from './laps/detectLaps';
import { measureLap } from './laps/measureLap';
import {
  cleanRecordingInSteps,
  getDurationMs,
  type CleanRecording,
} from './samples/cleanRecording';
import { toSampleRateHz } from './samples/sampleRate';
import { measurePeaksInSteps } from './trace/measurePeaks';
import { detectCleanTrackLayout } from './track/detectTrackLayout';
import { ZERO_GPS_OFFSET } from './track/gpsOffset';
import {
  isSameCircuit,
  selectMatchByCoverage,
  selectMatchByLaps,
  timeOnNearbyTracks,
  type TrackMatch,
} from './track/matchTrack';

/** Raise it when a change alters stored results: older sessions are then analysed again. */
export const ANALYSIS_VERSION = 1;

type TrackTiming = LapDetection & Pick<SessionAnalysis, 'matchedTrackId' | 'layout'>;

const NO_TRACK: TrackTiming = {
  matchedTrackId: null,
  layout: null,
  gpsOffset: ZERO_GPS_OFFSET,
  laps: [],
};

function toTrackTiming({ track, gpsOffset, laps }: TrackMatch): TrackTiming {
  return { matchedTrackId: track.id, layout: track.layout, gpsOffset, laps };
}

function* findTrackTiming(
  recording: CleanRecording,
  knownTracks: readonly KnownTrack[],
): Steps<TrackTiming> {
  const candidates = yield* scaleProgress(timeOnNearbyTracks(recording, knownTracks), 0, 0.2);
  const lapMatch = selectMatchByLaps(candidates);
  if (lapMatch) return toTrackTiming(lapMatch);

  const layout = yield* scaleProgress(detectCleanTrackLayout(recording), 0.2, 0.9);
  const match = layout
    ? candidates.find(({ track }) => isSameCircuit(track.layout, layout))
    : yield* scaleProgress(selectMatchByCoverage(recording, candidates), 0.9, 1);
  if (match) return toTrackTiming(match);
  if (!layout) return NO_TRACK;

  const detection = yield* scaleProgress(timeLaps(recording, layout, ZERO_GPS_OFFSET), 0.9, 1);
  return detection.laps.length > 0 ? { ...detection, matchedTrackId: null, layout } : NO_TRACK;
}

function* measureLaps(recording: Recording, timing: TrackTiming): Steps<MeasuredLap[]> {
  const laps: MeasuredLap[] = [];
  for (const lap of timing.laps) {
    laps.push(measureLap(recording, lap, timing.layout!, timing.gpsOffset));
    yield laps.length / timing.laps.length;
  }
  return laps;
}

function* measureSession(
  recording: Recording,
  clean: CleanRecording,
  timing: TrackTiming,
): Steps<SessionAnalysis> {
  const peaks = yield* scaleProgress(measurePeaksInSteps(clean), 0, 0.1);
  const laps = yield* scaleProgress(measureLaps(recording, timing), 0.1, 1);
  return {
    ...timing,
    laps,
    peaks,
    durationS: getDurationMs(clean) / 1000,
    sampleRateHz: toSampleRateHz(clean.sampleIntervalMs),
    usableSampleCount: clean.sampleCount,
  };
}

/** Matches the recording to a known track or detects a new one, then times and measures its laps. */
export function* analyzeRecording(
  recording: Recording,
  knownTracks: readonly KnownTrack[],
): Steps<SessionAnalysis> {
  const clean = yield* scaleProgress(cleanRecordingInSteps(recording), 0, 0.05);
  const timing = yield* scaleProgress(findTrackTiming(clean, knownTracks), 0.05, 0.5);
  return yield* scaleProgress(measureSession(recording, clean, timing), 0.5, 1);
}

/** Times and measures the recording's laps on `layout`, whether or not it would match. */
export function* analyzeOnTrack(recording: Recording, layout: TrackLayout): Steps<SessionAnalysis> {
  const clean = yield* scaleProgress(cleanRecordingInSteps(recording), 0, 0.05);
  const detection = yield* scaleProgress(detectLaps(clean, layout), 0.05, 0.2);
  const timing = { ...detection, matchedTrackId: null, layout };
  return yield* scaleProgress(measureSession(recording, clean, timing), 0.2, 1);
}

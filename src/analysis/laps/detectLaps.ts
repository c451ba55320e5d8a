import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { DetectedLap, GpsOffset, TrackLayout } from '@/types/analysis';
import { wrapLongitude } from '@/utils/math';
import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

import { shiftFrame, toLocalPoint, type LocalFrame } from '../geo/localFrame';
import { runInChunks } from '../runInChunks';
import { toSourceIndex, type CleanRecording } from '../samples/cleanRecording';
import { extrapolateEnds } from '../samples/extrapolateEnds';
import { MIN_STOP_DURATION_MS, STATIONARY_SPEED_KMH } from '../samples/motion';
import type { Fix } from '../samples/SampleFilter';
import { getGapThresholdMs, MIN_GAP_THRESHOLD_MS } from '../samples/sampleRate';
import { fitRecordingOffset } from '../track/gpsOffset';
import { getTrackTolerance } from '../track/PathCursor';
import { getTrackPath } from '../track/trackPath';
import { LapDetector, type TimedPoint } from './LapDetector';
import { computeSessionMedians, findInvalidReason } from './lapValidity';
import { toSectorTimesMs } from './SectorTimer';

export interface LapDetection {
  gpsOffset: GpsOffset;
  laps: DetectedLap[];
}

/**
 * Away from timing lines and track edges, one sample per stride decides as much as all of them. A
 * stride cannot hide a gap, or a stop: from `FAST_SPEED_KMH`, a stop takes longer than a stride.
 */
const MAX_FAST_STRIDE_MS = MIN_GAP_THRESHOLD_MS;
const MAX_SLOW_STRIDE_MS = MIN_STOP_DURATION_MS - 1;
const FAST_SPEED_KMH = 35;
/** Track distance advances faster than the vehicle on the inside of a corner. */
const REACH_FACTOR = 1.5;
const REACH_MARGIN_M = 1;

/** Returns the index of the next sample that the detector needs after `point`, up to `lastIndex`. */
function findNextIndex(
  detector: LapDetector,
  { t, speedKmh, sampleIntervalMs }: CleanRecording,
  point: TimedPoint,
  lastIndex: number,
): number {
  const speed = (point.speedKmh + STATIONARY_SPEED_KMH) / KMH_PER_METRE_PER_SECOND;
  const clearMs = (1000 * (detector.getClearanceM() - REACH_MARGIN_M)) / (REACH_FACTOR * speed);
  const maxStrideMs = point.speedKmh > FAST_SPEED_KMH ? MAX_FAST_STRIDE_MS : MAX_SLOW_STRIDE_MS;
  const strideMs = clearMs < maxStrideMs ? clearMs : maxStrideMs;
  let nextIndex = Math.min(lastIndex, point.index + Math.floor(strideMs / sampleIntervalMs));
  while (nextIndex > point.index && t[nextIndex]! - point.timeMs > strideMs) nextIndex--;
  if (!(nextIndex > point.index)) return point.index + 1;
  const isStopping = speedKmh[nextIndex]! <= STATIONARY_SPEED_KMH && !detector.incidents.isStopped;
  return isStopping ? point.index + 1 : nextIndex;
}

function addSamples(
  detector: LapDetector,
  recording: CleanRecording,
  frame: LocalFrame,
  { start, end }: { start: number; end: number },
): void {
  const { t, lat, lon, speedKmh } = recording;
  const { origin, metresPerDegreeLat, metresPerDegreeLon } = frame;
  const gapThresholdMs = getGapThresholdMs(recording.sampleIntervalMs);
  let previousMs = t[Math.max(0, start - 1)]!;
  let index = start;
  while (index < end) {
    const point = {
      index,
      timeMs: t[index]!,
      x: wrapLongitude(lon[index]! - origin.lon) * metresPerDegreeLon,
      y: (lat[index]! - origin.lat) * metresPerDegreeLat,
      speedKmh: speedKmh[index]!,
    };
    detector.addPoint(point, point.timeMs - previousMs > gapThresholdMs);
    previousMs = point.timeMs;
    index = findNextIndex(detector, recording, point, end - 1);
  }
}

function listLaps(detector: LapDetector, recording: CleanRecording): DetectedLap[] {
  const { crossings } = detector;
  const medians = computeSessionMedians(crossings);
  return crossings.slice(1).map((end, lapIndex) => {
    const start = crossings[lapIndex]!;
    const timeMs = Math.round(end.timeMs - start.timeMs);
    return {
      number: lapIndex + 1,
      timeMs,
      sectorTimesMs: toSectorTimesMs(end.boundaryTimesMs, start.timeMs, timeMs),
      detectedInvalidReason: findInvalidReason(detector, lapIndex, medians),
      startTimeMs: Math.max(0, Math.round(start.timeMs - recording.t[0]!)),
      startIndex: toSourceIndex(recording, start.index),
      endIndex: toSourceIndex(recording, Math.min(end.index + 1, recording.sampleCount - 1)),
    };
  });
}

/** Times the laps with a known GPS offset. */
export function* timeLaps(
  recording: CleanRecording,
  layout: TrackLayout,
  gpsOffset: GpsOffset,
): Steps<LapDetection> {
  const detector = new LapDetector(layout, getTrackTolerance(recording.sampleIntervalMs));
  const frame = shiftFrame(detector.path.frame, gpsOffset);
  const addExtrapolatedFix = (fix: Fix, index: number): void =>
    detector.addPoint(
      { ...toLocalPoint(frame, fix), index, timeMs: fix.t, speedKmh: fix.speedKmh },
      false,
    );
  const { before, after } = extrapolateEnds(recording);
  if (before) addExtrapolatedFix(before, 0);
  yield* runInChunks(recording.sampleCount, (start, end) =>
    addSamples(detector, recording, frame, { start, end }),
  );
  if (after) addExtrapolatedFix(after, recording.sampleCount - 1);
  return { gpsOffset, laps: listLaps(detector, recording) };
}

/** Fits the recording's GPS offset on a known track, then times its laps. */
export function* detectLaps(recording: CleanRecording, layout: TrackLayout): Steps<LapDetection> {
  const fitSteps = fitRecordingOffset(getTrackPath(layout), recording);
  const gpsOffset = yield* scaleProgress(fitSteps, 0, 0.4);
  return yield* scaleProgress(timeLaps(recording, layout, gpsOffset), 0.4, 1);
}

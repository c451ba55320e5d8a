import { KMH_PER_METRE_PER_SECOND } from '@/constants/units';
import type { GpsOffset, LapTrace, TrackLayout, UnusableRange } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { clampValue, interpolateLinear } from '@/utils/math';
import { sliceRecording } from '@/utils/recording';

import { shiftFrame, toLocalPoint, type Point } from '../geo/localFrame';
import { findCrossingFraction } from '../geo/localLine';
import { measureAhead } from '../geo/vector';
import { cleanRecording, getFix, type CleanRecording } from '../samples/cleanRecording';
import { EXTRAPOLATION_MS } from '../samples/extrapolateEnds';
import { STATIONARY_SPEED_KMH } from '../samples/motion';
import { getTrackPath, type TrackPath } from '../track/trackPath';
import { createTrace, toUnusableRanges } from './createTrace';
import { findFractionalIndex, getTracePointAtTime } from './interpolateTrace';
import { projectSamples } from './projectSamples';

const MAX_PIT_VISIT_BREAK_M = 100;
const INTERPOLATED_CHANNELS = ['lat', 'lon', 'speedKmh', 'leanDeg', 'gLong', 'gLat'] as const;

/** Replaces the two samples outside the lap with points interpolated on the start line. */
function trimToLap(trace: LapTrace, lapTimeMs: number): void {
  const lastIndex = trace.sampleCount - 1;
  const start = getTracePointAtTime(trace, 0);
  const end = getTracePointAtTime(trace, lapTimeMs);
  for (const channel of INTERPOLATED_CHANNELS) {
    trace[channel][0] = start[channel];
    trace[channel][lastIndex] = end[channel];
  }
  trace.elapsedMs[0] = 0;
  trace.elapsedMs[lastIndex] = lapTimeMs;
  trace.timeMs = lapTimeMs;
}

/** A pit lane runs within the track's limits in parts, which are not driving data either. */
function mergePitVisits(ranges: readonly UnusableRange[]): UnusableRange[] {
  const merged: UnusableRange[] = [];
  for (const range of ranges) {
    const last = merged[merged.length - 1];
    const isSameVisit =
      last !== undefined &&
      range.startM - last.endM < MAX_PIT_VISIT_BREAK_M &&
      last.reason !== 'gpsGap' &&
      range.reason !== 'gpsGap';
    if (isSameVisit) {
      const reason = range.reason === 'vehicleStopped' ? range.reason : last.reason;
      Object.assign(last, { reason, endM: range.endM, endMs: range.endMs });
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Builds the trace of the lap that starts at `startTimeMs` on the recording's own clock. */
export function buildTraceFromTime(
  recording: CleanRecording,
  { startTimeMs, timeMs }: { startTimeMs: number; timeMs: number },
  layout: TrackLayout,
  gpsOffset: GpsOffset,
): LapTrace {
  const firstIndex = Math.floor(findFractionalIndex(recording.t, startTimeMs));
  const lastIndex = Math.ceil(findFractionalIndex(recording.t, startTimeMs + timeMs));
  const samples = sliceRecording(recording, firstIndex, lastIndex + 1);
  const frame = shiftFrame(getTrackPath(layout).frame, gpsOffset);
  const { distanceM, spans } = projectSamples(samples, layout, frame, recording.sampleIntervalMs);

  const trace = createTrace(samples, distanceM, gpsOffset, startTimeMs);
  trimToLap(trace, timeMs);
  trace.unusableRanges = mergePitVisits(toUnusableRanges(trace, spans));
  return trace;
}

/**
 * Returns the time of the lap's opening crossing. A crossing inside a GPS gap or outside the
 * recording does not meet the line: the closing one then fixes the clock, or else the first speed.
 */
function findStartTimeMs(
  recording: CleanRecording,
  lapTimeMs: number,
  { frame, startLine }: TrackPath,
  gpsOffset: GpsOffset,
): number {
  const { t, sampleCount, speedKmh } = recording;
  const shiftedFrame = shiftFrame(frame, gpsOffset);
  const getPoint = (index: number): Point => toLocalPoint(shiftedFrame, getFix(recording, index));
  const findCrossingTimeMs = (index: number): number | null => {
    const fraction = findCrossingFraction(startLine, getPoint(index), getPoint(index + 1));
    return fraction === null ? null : interpolateLinear(t[index]!, t[index + 1]!, fraction);
  };

  const openingTimeMs = findCrossingTimeMs(0);
  if (openingTimeMs !== null) return openingTimeMs;
  const closingTimeMs = findCrossingTimeMs(sampleCount - 2);
  if (closingTimeMs !== null) return closingTimeMs - lapTimeMs;
  const aheadM = measureAhead(startLine.center, startLine.direction, getPoint(0));
  const speed = Math.max(speedKmh[0]!, STATIONARY_SPEED_KMH) / KMH_PER_METRE_PER_SECOND;
  return t[0]! - clampValue((1000 * aheadM) / speed, t[0]! - t[1]!, EXTRAPOLATION_MS);
}

/** `lapRecording` holds the raw samples from the lap's `startIndex` to its `endIndex`, inclusive. */
export function buildLapTrace(
  lapRecording: Recording,
  { timeMs }: { timeMs: number },
  layout: TrackLayout,
  gpsOffset: GpsOffset,
): LapTrace {
  const recording = cleanRecording(lapRecording, 0);
  if (recording.sampleCount < 2) {
    throw new RangeError(`Expected at least 2 usable lap samples, found ${recording.sampleCount}`);
  }
  const startTimeMs = findStartTimeMs(recording, timeMs, getTrackPath(layout), gpsOffset);
  return buildTraceFromTime(recording, { startTimeMs, timeMs }, layout, gpsOffset);
}

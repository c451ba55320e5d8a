import type { GpsOffset, LapTrace, TrackLayout, UnusableRange } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { interpolateLinear } from '@/utils/math';
import { sliceRecording } from '@/utils/recording';

import { shiftFrame, toLocalPoint } from '../geo/localFrame';
import { findCrossingFraction } from '../geo/localLine';
import { cleanRecording, type CleanRecording } from '../samples/cleanRecording';
import { getTrackPath } from '../track/trackPath';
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

/** Returns the time at which the segment that starts at `index` crosses the start line. */
function findCrossingTimeMs(
  { t, lat, lon }: Recording,
  index: number,
  layout: TrackLayout,
  gpsOffset: GpsOffset,
): number | null {
  const path = getTrackPath(layout);
  const frame = shiftFrame(path.frame, gpsOffset);
  const from = toLocalPoint(frame, { lat: lat[index]!, lon: lon[index]! });
  const to = toLocalPoint(frame, { lat: lat[index + 1]!, lon: lon[index + 1]! });
  const fraction = findCrossingFraction(path.startLine, from, to);
  return fraction === null ? null : interpolateLinear(t[index]!, t[index + 1]!, fraction);
}

/** `lapRecording` holds the raw samples from the lap's `startIndex` to its `endIndex`, inclusive. */
export function buildLapTrace(
  lapRecording: Recording,
  { timeMs }: { timeMs: number },
  layout: TrackLayout,
  gpsOffset: GpsOffset,
): LapTrace {
  const recording = cleanRecording(lapRecording, 0);
  const lastIndex = recording.sampleCount - 1;
  if (lastIndex < 1) {
    throw new RangeError(`Expected at least 2 usable lap samples, found ${recording.sampleCount}`);
  }
  // A crossing inside a GPS gap need not meet the line; the lap's other end then fixes the clock.
  const startTimeMs =
    findCrossingTimeMs(recording, 0, layout, gpsOffset) ??
    (findCrossingTimeMs(recording, lastIndex - 1, layout, gpsOffset) ?? recording.t[lastIndex]!) -
      timeMs;
  return buildTraceFromTime(recording, { startTimeMs, timeMs }, layout, gpsOffset);
}

import type { DetectedLap, GpsOffset, MeasuredLap, TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { Recording } from '@/types/recording';
import { sliceRecording } from '@/utils/recording';

import { measureSampleIntervalMs } from '../samples/sampleRate';
import { findBrakingZoneAtIndex } from '../trace/brakingZones';
import { buildLapTrace } from '../trace/buildLapTrace';
import { buildSessionTrace } from '../trace/buildSessionTrace';
import {
  findIndexAtDistance,
  findNearestTracePoint,
  getTracePointAtIndex,
} from '../trace/interpolateTrace';
import { measurePeaks } from '../trace/measurePeaks';
import { measureRange } from '../trace/measureRange';
import { measureSplitTimesMs } from '../trace/splitTimes';
import { getSectorRanges } from '../track/trackGeometry';

/** Longer than any braking zone, and under half of the minimum lap time. */
const LINE_WINDOW_RADIUS_MS = 8000;

/** Returns the negative track distance at which braking across the lap's opening line began. */
function findBrakePointBeforeLineM(
  recording: Recording,
  { startIndex }: DetectedLap,
  linePosition: GeoPoint,
  gpsOffset: GpsOffset,
): number | null {
  const radius = Math.ceil(LINE_WINDOW_RADIUS_MS / measureSampleIntervalMs(recording));
  const samples = sliceRecording(recording, Math.max(0, startIndex - radius), startIndex + radius);
  const trace = buildSessionTrace(samples, gpsOffset);
  if (trace.unusableRanges.length > 0) return null;
  const lineM = findNearestTracePoint(trace, linePosition).distanceM;
  const zone = findBrakingZoneAtIndex(trace, findIndexAtDistance(trace, lineM));
  const brakePointM = zone?.brakePointM ?? null;
  return brakePointM === null ? null : brakePointM - lineM;
}

/** `recording` holds the raw samples of the whole session. */
export function measureLap(
  recording: Recording,
  lap: DetectedLap,
  layout: TrackLayout,
  gpsOffset: GpsOffset,
): MeasuredLap {
  const lapRecording = sliceRecording(recording, lap.startIndex, lap.endIndex + 1);
  const trace = buildLapTrace(lapRecording, lap, layout, gpsOffset);
  const brakePointBeforeLineM = findBrakingZoneAtIndex(trace, 0)
    ? findBrakePointBeforeLineM(recording, lap, getTracePointAtIndex(trace, 0), gpsOffset)
    : null;
  const measurements = {
    sectors: getSectorRanges(layout).map((range) =>
      measureRange(trace, range, brakePointBeforeLineM),
    ),
    corners: layout.corners.map((corner) => measureRange(trace, corner, brakePointBeforeLineM)),
    peaks: measurePeaks(trace),
    splitTimesMs: measureSplitTimesMs(trace),
  };
  return { ...lap, measurements };
}

import { interpolatePosition } from '../geo/localFrame';
import { getFix, type CleanRecording } from './cleanRecording';
import { STATIONARY_SPEED_KMH } from './motion';
import type { Fix } from './SampleFilter';
import { getGapThresholdMs } from './sampleRate';

/** Under 1 g, a straight line is at most 0.4 m from the true position after this time. */
export const EXTRAPOLATION_MS = 200;

function extrapolateFix(
  recording: CleanRecording,
  edgeIndex: number,
  inwardSign: 1 | -1,
): Fix | null {
  const { sampleCount, sampleIntervalMs } = recording;
  const innerIndex = edgeIndex + inwardSign * Math.ceil(EXTRAPOLATION_MS / sampleIntervalMs);
  if (innerIndex < 0 || innerIndex >= sampleCount) return null;
  const edge = getFix(recording, edgeIndex);
  const inner = getFix(recording, innerIndex);
  const baselineMs = Math.abs(inner.t - edge.t);
  if (edge.speedKmh <= STATIONARY_SPEED_KMH || baselineMs > getGapThresholdMs(sampleIntervalMs)) {
    return null;
  }
  return {
    t: edge.t - inwardSign * EXTRAPOLATION_MS,
    ...interpolatePosition(edge, inner, -EXTRAPOLATION_MS / baselineMs),
    speedKmh: edge.speedKmh,
  };
}

/**
 * Returns a fix just before the first sample and one just after the last; null at a stationary end.
 * An export of whole laps is cut at the start line, so its first and last crossings lie outside it.
 */
export function extrapolateEnds(recording: CleanRecording): {
  before: Fix | null;
  after: Fix | null;
} {
  return {
    before: extrapolateFix(recording, 0, 1),
    after: extrapolateFix(recording, recording.sampleCount - 1, -1),
  };
}

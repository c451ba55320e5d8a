import { greatest, sum } from 'd3-array';

import type {
  LapTrace,
  MeasuredLap,
  TrackLayout,
  TrackRange,
  UnusableRange,
} from '@/types/analysis';
import type { ComparedSegment, Comparison, LapPair } from '@/types/comparison';
import { createLapPair } from '@/utils/lapPair';

import { getDeltaAtDistance } from '../trace/compareLaps';
import { getSectorRanges } from '../track/trackGeometry';

/** A corner that costs clearly more than the whole gap is not a part of it. */
const MAX_MAJORITY_SHARE = 1.2;

/** Where the gap between two laps arose. `isMajority` means over half of it. */
export type GapSource =
  { kind: 'corner'; corner: ComparedSegment; isMajority: boolean } | { kind: 'unusableRange' };

function subtractTimes({ a, b }: LapPair<number | null>): number | null {
  return a === null || b === null ? null : b - a;
}

export function compareSectors(layout: TrackLayout, laps: LapPair<MeasuredLap>): ComparedSegment[] {
  return getSectorRanges(layout).map((range, index) => {
    const timesMs = createLapPair((side) => laps[side].sectorTimesMs[index] ?? null);
    const measurements = createLapPair((side) => laps[side].measurements.sectors[index] ?? null);
    return { kind: 'sector', index, range, timesMs, deltaMs: subtractTimes(timesMs), measurements };
  });
}

export function compareCorners(layout: TrackLayout, laps: LapPair<MeasuredLap>): ComparedSegment[] {
  return layout.corners.map(({ startM, endM }, index) => {
    const measurements = createLapPair((side) => laps[side].measurements.corners[index] ?? null);
    const timesMs = createLapPair((side) => measurements[side]?.timeMs ?? null);
    const range = { startM, endM };
    return { kind: 'corner', index, range, timesMs, deltaMs: subtractTimes(timesMs), measurements };
  });
}

export function isInRange({ startM, endM }: TrackRange, distanceM: number): boolean {
  return distanceM >= startM && distanceM <= endM;
}

export function findLongestUnusableRange(trace: LapTrace, range: TrackRange): UnusableRange | null {
  const overlapping = trace.unusableRanges.filter(
    ({ startM, endM }) => endM > range.startM && startM < range.endM,
  );
  return greatest(overlapping, ({ startMs, endMs }) => endMs - startMs) ?? null;
}

/** Returns the corner whose delta goes furthest in the direction of `gapMs`. */
function findLargestContributor(corners: ComparedSegment[], gapMs: number): ComparedSegment | null {
  const measuredCorners = corners.filter((corner) => corner.deltaMs !== null);
  return greatest(measuredCorners, (corner) => corner.deltaMs! * Math.sign(gapMs)) ?? null;
}

/** Returns null for equal lap times, and when no corner adds to the gap. */
export function findGapSource({
  gapMs,
  corners,
  traces,
  deltaCurve,
}: Comparison): GapSource | null {
  if (gapMs === 0) return null;
  const unusableMs = sum(
    deltaCurve.unusableRanges,
    ({ startM, endM }) =>
      getDeltaAtDistance(traces.a, traces.b, endM) - getDeltaAtDistance(traces.a, traces.b, startM),
  );
  if (unusableMs / gapMs > 0.5) return { kind: 'unusableRange' };
  const corner = findLargestContributor(corners, gapMs);
  const share = (corner?.deltaMs ?? 0) / gapMs;
  return corner && share > 0
    ? { kind: 'corner', corner, isMajority: share > 0.5 && share < MAX_MAJORITY_SHARE }
    : null;
}

/**
 * Returns the corner that explains a segment: itself, or a sector's largest contributor. A sector's
 * own brake points cannot be compared, because each lap's may lie before a different corner.
 * Null when a lap has no usable data in the segment.
 */
export function findKeyCorner(
  { corners, layout }: Comparison,
  segment: ComparedSegment,
): ComparedSegment | null {
  if (!segment.measurements.a || !segment.measurements.b) return null;
  if (segment.kind === 'corner') return segment;
  const sectorCorners = corners.filter(({ index }) =>
    isInRange(segment.range, layout.corners[index]!.apexM),
  );
  return findLargestContributor(sectorCorners, segment.deltaMs ?? 0);
}

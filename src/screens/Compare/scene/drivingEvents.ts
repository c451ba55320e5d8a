import { findKeyCorner } from '@/analysis/comparison/compareSegments';
import { hasSpeedMinimum } from '@/analysis/comparison/findDifferences';
import { getTracePointAtDistance } from '@/analysis/trace/interpolateTrace';
import type { TracePoint, TrackRange } from '@/types/analysis';
import type { ComparedSegment, Comparison, LapSide } from '@/types/comparison';

import { DRAWING_ORDER } from '../lapColors';

/** The map and the chart draw an event with the same shape. */
export const EVENT_SHAPES = { brakes: 'dot', apex: 'ring' } as const;

export interface DrivingEvent {
  id: string;
  kind: keyof typeof EVENT_SHAPES;
  side: LapSide;
  point: TracePoint;
}

/**
 * Returns both brake points, then both apexes, of the corner that explains `focus`. The apex is
 * the lap's slowest point, or the middle of the bend where the laps do not slow for it.
 */
export function listDrivingEvents(
  comparison: Comparison,
  focus: ComparedSegment | null,
): DrivingEvent[] {
  const corner = focus && comparison.isDetailed ? findKeyCorner(comparison, focus) : null;
  const { a, b } = corner?.measurements ?? {};
  if (!corner || !a || !b) return [];
  const { apexM } = comparison.layout.corners[corner.index]!;
  const distancesM = {
    brakes: { a: a.brakePointM, b: b.brakePointM },
    apex: hasSpeedMinimum({ a, b }) ? { a: a.apexM, b: b.apexM } : { a: apexM, b: apexM },
  };
  return (['brakes', 'apex'] as const).flatMap((kind) =>
    DRAWING_ORDER.flatMap((side) => {
      const distanceM = distancesM[kind][side];
      // A brake point before the start line is not on this lap.
      if (distanceM === null || distanceM < 0) return [];
      const point = getTracePointAtDistance(comparison.traces[side], distanceM);
      return { id: `${kind}:${side}`, kind, side, point };
    }),
  );
}

/** Extends `range` to its events: a braking zone can begin before its corner's range. */
export function includeEvents({ startM, endM }: TrackRange, events: DrivingEvent[]): TrackRange {
  const distancesM = events.map((event) => event.point.distanceM);
  return { startM: Math.min(startM, ...distancesM), endM: Math.max(endM, ...distancesM) };
}

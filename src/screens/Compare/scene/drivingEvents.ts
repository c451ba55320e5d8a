import { findKeyCorner } from '@/analysis/comparison/compareSegments';
import { getTracePointAtDistance } from '@/analysis/trace/interpolateTrace';
import type { TracePoint } from '@/types/analysis';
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

/** Returns both brake points, then both apexes, of the corner that explains `focus`. */
export function listDrivingEvents(
  comparison: Comparison,
  focus: ComparedSegment | null,
): DrivingEvent[] {
  const corner = focus && comparison.isDetailed ? findKeyCorner(comparison, focus) : null;
  if (!corner) return [];
  return (['brakes', 'apex'] as const).flatMap((kind) =>
    DRAWING_ORDER.flatMap((side) => {
      const distanceM = corner.measurements[side]?.[kind === 'brakes' ? 'brakePointM' : 'apexM'];
      if (typeof distanceM !== 'number') return [];
      const point = getTracePointAtDistance(comparison.traces[side], distanceM);
      return { id: `${kind}:${side}`, kind, side, point };
    }),
  );
}

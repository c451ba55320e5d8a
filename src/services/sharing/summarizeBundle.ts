import { range } from 'd3-array';

import { findBestLap } from '@/analysis/scoring/lapStatistics';
import type { SessionSummary } from '@/api/schemas';
import type { SessionBundle } from '@/formats/bundle/sessionBundle';
import type { GeoPoint } from '@/types/geo';

import { createOutline, createRouteOutline } from '../sessions/outline';

/** The server's limit. */
const MAX_OUTLINE_POINTS = 64;

/** Returns what the recipient's inbox shows before the bundle is downloaded. */
export function summarizeBundle({ track, session }: SessionBundle): SessionSummary {
  const path = track?.layout.referencePath;
  const outline = path ? createOutline([...path, path[0]!]) : createRouteOutline(session.recording);
  return {
    trackName: track?.name || null,
    vehicleName: session.vehicleNameSnapshot,
    vehicleType: session.vehicleTypeSnapshot,
    startedAt: new Date(session.startedAtMs).toISOString(),
    lapCount: session.laps.length,
    bestLapMs: findBestLap(session.laps)?.timeMs ?? null,
    trackOutline: limitPointCount(outline),
  };
}

function limitPointCount(points: GeoPoint[]): GeoPoint[] {
  if (points.length <= MAX_OUTLINE_POINTS) return points;
  const stride = (points.length - 1) / (MAX_OUTLINE_POINTS - 1);
  return range(MAX_OUTLINE_POINTS).map((index) => points[Math.round(index * stride)]!);
}

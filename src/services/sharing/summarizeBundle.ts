import { findBestLap } from '@/analysis/scoring/lapStatistics';
import type { SessionSummary } from '@/api/schemas';
import type { SessionBundle } from '@/formats/bundle/sessionBundle';

import { createOutline, createRouteOutline } from '../sessions/outline';
import { encodeOutline } from './summaryOutline';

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
    trackOutline: encodeOutline(outline),
  };
}

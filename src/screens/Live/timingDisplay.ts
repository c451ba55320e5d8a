import type { TelemetrySnapshot } from '@/services/live/LiveTelemetry';

export type TimingDisplay =
  'stale' | 'findingTrack' | 'outLap' | 'finishedLap' | 'delta' | 'noReference' | 'noDelta';

const FINISHED_LAP_DISPLAY_MS = 6000;

/** Chooses what the timing panel shows. */
export function selectTimingDisplay({ sample, timing }: TelemetrySnapshot): TimingDisplay {
  if (!sample) return 'stale';
  if (!timing) return 'findingTrack';
  if (timing.phase !== 'timing') return timing.phase;
  if (timing.lastLap && (timing.lapTimeMs ?? Infinity) < FINISHED_LAP_DISPLAY_MS) {
    return 'finishedLap';
  }
  if (timing.deltaMs !== null) return 'delta';
  return timing.bestLapTimeMs === null ? 'noReference' : 'noDelta';
}

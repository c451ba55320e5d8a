import type { DetectedLap } from '@/types/analysis';

type TimedLap = Pick<DetectedLap, 'number' | 'startTimeMs' | 'timeMs' | 'sectorTimesMs'>;

export interface ChartSection {
  /** Starts at 1. */
  number: number;
  startMs: number;
  endMs: number;
}

/** Returns the sectors of `lap`, or for a null `lap` the laps of the whole session. */
export function listChartSections(lap: TimedLap | null, sessionLaps: TimedLap[]): ChartSection[] {
  if (!lap) {
    return sessionLaps.map(({ number, startTimeMs, timeMs }) => ({
      number,
      startMs: Math.round(startTimeMs),
      endMs: Math.round(startTimeMs) + timeMs,
    }));
  }
  let endMs = 0;
  return lap.sectorTimesMs.map((sectorTimeMs, index) => {
    const startMs = endMs;
    endMs += sectorTimeMs;
    return { number: index + 1, startMs, endMs };
  });
}

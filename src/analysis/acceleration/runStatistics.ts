import { mean } from 'd3-array';

import type { AccelerationRunSummary } from '@/types/acceleration';

type ScoredRun = Pick<AccelerationRunSummary, 'resultMs' | 'invalidReason'>;

export interface RunStatistics {
  bestMs: number;
  averageMs: number;
}

/** Leaves out invalid runs. Returns null without a valid one. */
export function computeRunStatistics(runs: readonly ScoredRun[]): RunStatistics | null {
  const resultsMs = runs.filter((run) => run.invalidReason === null).map((run) => run.resultMs);
  if (resultsMs.length === 0) return null;
  return { bestMs: Math.min(...resultsMs), averageMs: mean(resultsMs)! };
}

import { compareCorners, compareSectors } from '@/analysis/comparison/compareSegments';
import { hasDetailedSampleRate } from '@/analysis/samples/sampleRate';
import { compareLaps } from '@/analysis/trace/compareLaps';
import { findLap } from '@/database/lapRepository';
import { SampleFileError } from '@/formats/sampleFile';
import type { LapTrace, MeasuredLap, TrackLayout } from '@/types/analysis';
import {
  LAP_SIDES,
  type Comparison,
  type LapOption,
  type LapPair,
  type LapSide,
} from '@/types/comparison';

import type { ServiceContext } from '../serviceContext';
import { readLapTrace } from '../sessions/sampleFiles';

/** The sample file of one of the two laps is missing or damaged. */
export class UnreadableLapError extends Error {
  constructor(
    readonly side: LapSide,
    override readonly cause: SampleFileError,
  ) {
    super(`Cannot read the samples of lap ${side}: ${cause.message}`);
    this.name = 'UnreadableLapError';
  }
}

async function readLap(
  context: ServiceContext,
  layout: TrackLayout,
  option: LapOption,
  side: LapSide,
): Promise<{ lap: MeasuredLap; trace: LapTrace }> {
  const lap = option.retimedLap ?? (await findLap(context.database, option.id));
  if (!lap) throw new Error(`Lap ${option.id} does not exist`);
  try {
    return { lap, trace: await readLapTrace(context, option.session, lap, layout) };
  } catch (error) {
    throw error instanceof SampleFileError ? new UnreadableLapError(side, error) : error;
  }
}

/** Reads only the samples of the two laps. */
export async function loadComparison(
  context: ServiceContext,
  layout: TrackLayout,
  options: LapPair<LapOption>,
): Promise<Comparison> {
  const [a, b] = await Promise.all([
    readLap(context, layout, options.a, 'a'),
    readLap(context, layout, options.b, 'b'),
  ]);
  const laps = { a: a.lap, b: b.lap };
  return {
    layout,
    options,
    laps,
    traces: { a: a.trace, b: b.trace },
    deltaCurve: compareLaps(a.trace, b.trace),
    gapMs: b.lap.timeMs - a.lap.timeMs,
    sectors: compareSectors(layout, laps),
    corners: compareCorners(layout, laps),
    isDetailed: LAP_SIDES.every((side) =>
      hasDetailedSampleRate(options[side].session.sampleRateHz),
    ),
  };
}

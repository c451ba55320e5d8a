import { greatest, mean } from 'd3-array';

import type {
  NoTipsReason,
  RangeMeasurement,
  ScoredLap,
  SessionTips,
  Tip,
  TipKind,
  TipReference,
  TrackLayout,
} from '@/types/analysis';

import { hasDetailedSampleRate } from '../samples/sampleRate';
import { computeCornerLossMs } from './cornerLoss';
import { findBestLap, selectRepresentativeLaps } from './lapStatistics';
import { computeCornerTags, computeShortfall, findTagSectorIndex, TIP_KINDS } from './tags';

type ReferenceLap = Pick<ScoredLap, 'timeMs' | 'measurements'>;

export interface TipInput {
  layout: TrackLayout;
  laps: readonly ScoredLap[];
  sampleRateHz: number;
  /** The fastest valid lap recorded at 5 Hz or more; it may be one of `laps`. */
  personalBest: ReferenceLap | null;
}

/** One lap's pass through one corner. */
interface CornerPass {
  lapNumber: number;
  measurement: RangeMeasurement;
  causes: TipKind[];
  lossMs: number;
}

const MAX_TIP_COUNT = 5;
/** A smaller loss is within the accuracy of GPS timing, and too small to act on. */
const MIN_GAIN_MS = 30;
const OFF_PACE_PERCENT = 107;
/** A corner adds nothing to a speed deficit of which this share was there at its entry. */
const INHERITED_DEFICIT_FRACTION = 0.8;

/** In a corner without braking, a speed deficit at the entry belongs to the previous corner. */
function isInherited(kind: TipKind, lap: RangeMeasurement, reference: RangeMeasurement): boolean {
  if (lap.brakePointM !== null || reference.brakePointM !== null) return false;
  const entryDeficitKmh = reference.entryKmh - lap.entryKmh;
  return (
    reference.exitKmh > reference.entryKmh &&
    entryDeficitKmh >= INHERITED_DEFICIT_FRACTION * computeShortfall(kind, lap, reference)
  );
}

function listCornerPasses(
  layout: TrackLayout,
  cornerIndex: number,
  laps: readonly ScoredLap[],
  referenceLap: ReferenceLap,
): CornerPass[] {
  const reference = referenceLap.measurements.corners[cornerIndex]!;
  return laps.flatMap(({ number, measurements }) => {
    const measurement = measurements.corners[cornerIndex];
    if (!measurement) return [];
    const causes = computeCornerTags(measurement, reference).filter(
      (kind) => !isInherited(kind, measurement, reference),
    );
    const pair = { layout, lap: measurements, reference: referenceLap.measurements };
    const lossMs = computeCornerLossMs(pair, cornerIndex);
    return [{ lapNumber: number, measurement, causes, lossMs }];
  });
}

/** Returns the tip for the corner's earliest cause that lost time. */
function computeCornerTip(
  layout: TrackLayout,
  cornerIndex: number,
  laps: readonly ScoredLap[],
  referenceLap: ReferenceLap,
): Tip | null {
  const reference = referenceLap.measurements.corners[cornerIndex];
  if (!reference) return null;
  const passes = listCornerPasses(layout, cornerIndex, laps, referenceLap);

  for (const kind of TIP_KINDS) {
    const taggedPasses = passes.filter(({ causes }) => causes.includes(kind));
    const gainMs = Math.round(mean(taggedPasses, (pass) => pass.lossMs) ?? 0);
    if (gainMs < MIN_GAIN_MS) continue;
    return {
      kind,
      sectorIndex: findTagSectorIndex(layout, layout.corners[cornerIndex]!, kind, reference),
      cornerIndex,
      gainMs,
      difference: mean(taggedPasses, (pass) =>
        computeShortfall(kind, pass.measurement, reference),
      )!,
      affectedLapCount: taggedPasses.length,
      consideredLapCount: laps.length,
      exampleLapNumber: greatest(taggedPasses, (pass) => pass.lossMs)!.lapNumber,
    };
  }
  return null;
}

function chooseReference(
  sessionBest: ScoredLap,
  personalBest: ReferenceLap | null,
): { reference: TipReference; referenceLap: ReferenceLap } {
  if (!personalBest) return { reference: 'sessionBest', referenceLap: sessionBest };
  return sessionBest.timeMs * 100 > personalBest.timeMs * OFF_PACE_PERCENT
    ? { reference: 'sessionBestOffPace', referenceLap: sessionBest }
    : { reference: 'personalBest', referenceLap: personalBest };
}

function createEmptyTips(noTipsReason: NoTipsReason, reference: TipReference): SessionTips {
  return { tips: [], reference, noTipsReason };
}

export function computeTips({ layout, laps, sampleRateHz, personalBest }: TipInput): SessionTips {
  const sessionBest = findBestLap(laps);
  if (!sessionBest) return createEmptyTips('noValidLap', 'sessionBest');
  if (!hasDetailedSampleRate(sampleRateHz)) return createEmptyTips('lowSampleRate', 'sessionBest');

  const { reference, referenceLap } = chooseReference(sessionBest, personalBest);
  const consideredLaps = selectRepresentativeLaps(laps);
  const tips = layout.corners
    .flatMap((_, index) => computeCornerTip(layout, index, consideredLaps, referenceLap) ?? [])
    .sort((first, second) => second.gainMs - first.gainMs || first.cornerIndex - second.cornerIndex)
    .slice(0, MAX_TIP_COUNT);
  if (tips.length > 0) return { tips, reference, noTipsReason: null };

  const isOnlyReference = consideredLaps.length === 1 && referenceLap.timeMs === sessionBest.timeMs;
  return createEmptyTips(isOnlyReference ? 'noLapToCompare' : 'noTimeLost', reference);
}

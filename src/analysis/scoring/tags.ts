import type {
  Corner,
  LapMeasurements,
  RangeMeasurement,
  TipKind,
  TrackLayout,
} from '@/types/analysis';

import { findSectorIndex, getSectorRanges } from '../track/trackGeometry';

/** In the order in which the causes arise in a corner. */
export const TIP_KINDS: readonly TipKind[] = [
  'earlyBraking',
  'tightLine',
  'lowMinSpeed',
  'lowExit',
];

const EARLY_BRAKING_THRESHOLD_M = 10;
const LOW_SPEED_PERCENT = 95;
/** Two passes along one line measure up to this much apart. */
const PATH_LENGTH_TOLERANCE_M = 0.2;

function isLowSpeed(speedKmh: number, referenceKmh: number): boolean {
  return speedKmh * 100 < referenceKmh * LOW_SPEED_PERCENT;
}

export function hasLowExit(lap: RangeMeasurement, reference: RangeMeasurement): boolean {
  return isLowSpeed(lap.exitKmh, reference.exitKmh);
}

/** How far `lap` falls short of `reference`: metres for `earlyBraking`, otherwise km/h. */
export function computeShortfall(
  kind: TipKind,
  lap: RangeMeasurement,
  reference: RangeMeasurement,
): number {
  if (kind === 'lowExit') return reference.exitKmh - lap.exitKmh;
  if (kind !== 'earlyBraking') return reference.minKmh - lap.minKmh;
  if (lap.brakePointM === null || reference.brakePointM === null) return 0;
  return reference.brakePointM - lap.brakePointM;
}

/** Compares one corner of a lap with the same corner of the reference lap. */
export function computeCornerTags(lap: RangeMeasurement, reference: RangeMeasurement): TipKind[] {
  const hasLowMinimum = isLowSpeed(lap.minKmh, reference.minKmh);
  const hasShorterPath = lap.pathLengthM < reference.pathLengthM - PATH_LENGTH_TOLERANCE_M;
  const isTagged: Record<TipKind, boolean> = {
    earlyBraking: computeShortfall('earlyBraking', lap, reference) > EARLY_BRAKING_THRESHOLD_M,
    tightLine: hasLowMinimum && hasShorterPath,
    lowMinSpeed: hasLowMinimum && !hasShorterPath,
    lowExit: hasLowExit(lap, reference),
  };
  return TIP_KINDS.filter((kind) => isTagged[kind]);
}

/** `earlyBraking` belongs to the sector of the reference's brake point, the rest to the apex's. */
export function findTagSectorIndex(
  layout: TrackLayout,
  corner: Corner,
  kind: TipKind,
  reference: RangeMeasurement,
): number {
  const brakePointM = kind === 'earlyBraking' ? reference.brakePointM : null;
  return findSectorIndex(layout, brakePointM ?? corner.apexM);
}

/** Returns, for each sector, the tags of its corners. */
export function computeSectorTags(
  layout: TrackLayout,
  lap: LapMeasurements,
  reference: LapMeasurements,
): TipKind[][] {
  const sectorTags = getSectorRanges(layout).map(() => new Set<TipKind>());
  layout.corners.forEach((corner, cornerIndex) => {
    const lapCorner = lap.corners[cornerIndex];
    const referenceCorner = reference.corners[cornerIndex];
    if (!lapCorner || !referenceCorner) return;
    for (const kind of computeCornerTags(lapCorner, referenceCorner)) {
      sectorTags[findTagSectorIndex(layout, corner, kind, referenceCorner)]!.add(kind);
    }
  });
  return sectorTags.map((tags) => TIP_KINDS.filter((kind) => tags.has(kind)));
}

import type { TrackLayout } from '@/types/analysis';
import { clampValue } from '@/utils/math';

import { wrapValue } from '../geo/closedCurve';
import { createLayout, listEqualBoundariesM } from './createLayout';
import { getTimingLineAtDistance } from './trackGeometry';
import { getTrackPath } from './trackPath';

export const MIN_SECTOR_COUNT = 3;
export const MAX_SECTOR_COUNT = 10;
/** Ten such sectors fit the shortest circuit that is detected. */
export const MIN_SECTOR_LENGTH_M = 14;

const EQUAL_SECTOR_TOLERANCE_M = 0.5;

function assertSectorCount(sectorCount: number): void {
  const isInRange = sectorCount >= MIN_SECTOR_COUNT && sectorCount <= MAX_SECTOR_COUNT;
  if (!Number.isInteger(sectorCount) || !isInRange) {
    throw new RangeError(
      `Expected a sectorCount from ${MIN_SECTOR_COUNT} to ${MAX_SECTOR_COUNT}, received ${sectorCount}`,
    );
  }
}

export function splitSectorsEqually(layout: TrackLayout, sectorCount: number): TrackLayout {
  assertSectorCount(sectorCount);
  return { ...layout, sectorBoundariesM: listEqualBoundariesM(layout.lengthM, sectorCount) };
}

/** Sorts the boundaries, and moves them as needed to keep every sector's minimum length. */
export function setSectorBoundaries(
  layout: TrackLayout,
  boundariesM: readonly number[],
): TrackLayout {
  assertSectorCount(boundariesM.length + 1);
  let previousM = 0;
  const sectorBoundariesM = [...boundariesM]
    .sort((first, second) => first - second)
    .map((boundaryM, index) => {
      const maxM = layout.lengthM - (boundariesM.length - index) * MIN_SECTOR_LENGTH_M;
      previousM = clampValue(boundaryM, previousM + MIN_SECTOR_LENGTH_M, maxM);
      return previousM;
    });
  return { ...layout, sectorBoundariesM };
}

function hasEqualSectors({ sectorBoundariesM, lengthM }: TrackLayout): boolean {
  return listEqualBoundariesM(lengthM, sectorBoundariesM.length + 1).every(
    (equalM, index) => Math.abs(equalM - sectorBoundariesM[index]!) < EQUAL_SECTOR_TOLERANCE_M,
  );
}

/** Equal sectors stay equal; boundaries that the user set keep their positions on the ground. */
export function moveStartLine(layout: TrackLayout, trackDistanceM: number): TrackLayout {
  const startM = wrapValue(trackDistanceM, layout.lengthM);
  const startLine = getTimingLineAtDistance(layout, startM);
  const movedLayout = createLayout(getTrackPath(layout), startM, startLine);
  const boundariesM = hasEqualSectors(layout)
    ? layout.sectorBoundariesM
    : layout.sectorBoundariesM.map((boundaryM) => wrapValue(boundaryM - startM, layout.lengthM));
  return setSectorBoundaries(movedLayout, boundariesM);
}

import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { createStandardLaps } from '@dev/simulator/scripts';
import { analyzeScript, createKnownTrack, measureMaxError } from '@dev/testing/analysisFixtures';

import { computeDistanceM } from '../geo/localFrame';
import {
  MIN_SECTOR_LENGTH_M,
  moveStartLine,
  setSectorBoundaries,
  splitSectorsEqually,
} from './editLayout';
import {
  findNearestTrackDistance,
  findSectorIndex,
  getPointAtDistance,
  getRangePath,
  getSectorRanges,
} from './trackGeometry';

const { layout } = createKnownTrack(BASE_CIRCUIT);

describe('moveStartLine', () => {
  const moved = moveStartLine(layout, 300);

  it('starts the path at the new line', () => {
    expect(computeDistanceM(moved.referencePath[0]!, getPointAtDistance(layout, 300))).toBeLessThan(
      0.1,
    );
  });

  it('times laps at the new line', () => {
    const session = analyzeScript({ laps: createStandardLaps(2) }, { id: 'moved', layout: moved });

    expect(measureMaxError(session.lapTimesMs.slice(1, 2), 60_000)).toBeLessThanOrEqual(1);
  });

  it('renumbers the corners from the new line', () => {
    const firstApexM = layout.corners.find(({ apexM }) => apexM > 300)!.apexM - 300;

    expect(moved.corners).toHaveLength(layout.corners.length);
    expect(Math.abs(moved.corners[0]!.apexM - firstApexM)).toBeLessThan(3);
  });

  it('keeps equal sectors equal', () => {
    expect(moved.sectorBoundariesM).toEqual(layout.sectorBoundariesM);
  });

  it('keeps boundaries set by hand where they are on the ground', () => {
    const { sectorBoundariesM } = moveStartLine(setSectorBoundaries(layout, [200, 700]), 300);

    expect(measureMaxError(sectorBoundariesM, [400, 900])).toBeLessThan(1);
  });
});

describe('sectors', () => {
  it.each([3, 10])('can be split into %i equal ones', (sectorCount) => {
    const ranges = getSectorRanges(splitSectorsEqually(layout, sectorCount));

    const lengthsM = ranges.map(({ startM, endM }) => endM - startM);
    expect(measureMaxError(lengthsM, Array(sectorCount).fill(1000 / sectorCount))).toBeLessThan(
      0.5,
    );
  });

  it.each([2, 11])('cannot number %i', (sectorCount) => {
    expect(() => splitSectorsEqually(layout, sectorCount)).toThrow(RangeError);
  });

  it('are sorted and keep their minimum length', () => {
    expect(setSectorBoundaries(layout, [5000, 500, 500, -20]).sectorBoundariesM).toEqual([
      MIN_SECTOR_LENGTH_M,
      500,
      500 + MIN_SECTOR_LENGTH_M,
      layout.lengthM - MIN_SECTOR_LENGTH_M,
    ]);
  });

  it('are found by track distance', () => {
    expect([0, 333, 334, 999].map((distanceM) => findSectorIndex(layout, distanceM))).toEqual([
      0, 0, 1, 2,
    ]);
  });
});

describe('track geometry', () => {
  it.each([0.5, 251.3, 999])('maps the point at %d m back to its track distance', (distanceM) => {
    expect(findNearestTrackDistance(layout, getPointAtDistance(layout, distanceM))).toBeCloseTo(
      distanceM,
      1,
    );
  });

  it('gives a range a path of its length', () => {
    const path = getRangePath(layout, { startM: 100.5, endM: 350 });

    const lengthM = path
      .slice(1)
      .reduce((sum, to, index) => sum + computeDistanceM(path[index]!, to), 0);
    expect(lengthM).toBeCloseTo(249.5, 0);
  });
});

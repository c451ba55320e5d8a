import {
  getPointAtDistance,
  getRangePath,
  getSectorRanges,
  getTimingLineAtDistance,
} from '@/analysis/track/trackGeometry';
import { MAP_COLORS } from '@/constants/mapColors';
import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { MapLabel, MapScene } from '@/types/map';

export const TRACK_MAP_STYLE = { height: 260 };
const ANCHOR_FRACTIONS = [0.5, 0.33, 0.67, 0.16, 0.84];

/** Returns the track with its timing lines, and each sector in the colour of `getColor`. */
export function createSectorScene(
  layout: TrackLayout,
  getColor: (sectorIndex: number) => string,
): MapScene {
  return {
    band: layout.referencePath,
    polylines: getSectorRanges(layout).map((range, sectorIndex) => ({
      id: `sector-${sectorIndex}`,
      points: getRangePath(layout, range),
      color: getColor(sectorIndex),
    })),
    timingLines: [
      { id: 'start', line: layout.startLine, kind: 'start' },
      ...layout.sectorBoundariesM.map((distanceM, index) => ({
        id: `boundary-${index}`,
        line: getTimingLineAtDistance(layout, distanceM),
        kind: 'sector' as const,
      })),
    ],
  };
}

/** Distinguishes neighbouring sectors where their colour carries no rating. */
export function getAlternatingSectorColor(sectorIndex: number): string {
  return sectorIndex % 2 === 0 ? MAP_COLORS.line : MAP_COLORS.sectorLine;
}

/** Returns, for each sector, the points that its label can attach to, the midpoint first. */
export function listSectorAnchors(layout: TrackLayout): GeoPoint[][] {
  return getSectorRanges(layout).map(({ startM, endM }) =>
    ANCHOR_FRACTIONS.map((fraction) =>
      getPointAtDistance(layout, startM + fraction * (endM - startM)),
    ),
  );
}

/** Returns one caption per corner, in the order of `layout.corners`. */
export function createTurnLabels(
  layout: TrackLayout,
  formatTurn: (turnNumber: number) => string,
): MapLabel[] {
  return layout.corners.map(({ number, apexM }) => ({
    id: `turn-${number}`,
    anchor: getPointAtDistance(layout, apexM),
    text: formatTurn(number),
    color: MAP_COLORS.caption,
    kind: 'caption',
  }));
}

export function createRouteScene(routeOutline: GeoPoint[]): MapScene {
  return { polylines: [{ id: 'route', points: routeOutline, color: MAP_COLORS.line }] };
}

import type { TFunction } from 'i18next';

import { findLongestUnusableRange } from '@/analysis/comparison/compareSegments';
import { getPointAtDistance, getRangePath } from '@/analysis/track/trackGeometry';
import { createSectorScene, createTurnLabels } from '@/components/session/trackScene';
import { MAP_COLORS } from '@/constants/mapColors';
import type { TrackLayout, TrackRange } from '@/types/analysis';
import { LAP_SIDES, type Comparison } from '@/types/comparison';
import type { GeoPoint } from '@/types/geo';
import type { MapLabel, MapScene } from '@/types/map';

import { LAP_MAP_COLORS } from '../lapColors';
import { EVENT_SHAPES, includeEvents, type DrivingEvent } from './drivingEvents';
import { createDrivenLines, createFasterLapLines } from './lapPolylines';

/** The thin line that shows the circuit where no lap is drawn. */
const CONTEXT_LINE_WIDTH_PT = 1.5;

/** A short corner is shown with enough of the track around it to be recognised. */
const MIN_FOCUS_LENGTH_M = 100;

export type MapMode = 'lines' | 'faster';

interface SceneOptions {
  /** Kept across scenes: Apple Maps moves a line to the top whenever it is updated. */
  trackScene: MapScene;
  range: TrackRange;
  mode: MapMode;
  events: DrivingEvent[];
}

/** Names the longest unusable stretch of each lap within `range`. */
function createUnusableLabels(comparison: Comparison, range: TrackRange, t: TFunction): MapLabel[] {
  return LAP_SIDES.flatMap((side) => {
    const longest = findLongestUnusableRange(comparison.traces[side], range);
    if (!longest) return [];
    const middleM =
      (Math.max(longest.startM, range.startM) + Math.min(longest.endM, range.endM)) / 2;
    return {
      id: `unusable:${side}`,
      anchor: getPointAtDistance(comparison.layout, middleM),
      text: t('compare.map.unusable', {
        side: t(`compare.side.${side}`),
        reason: t(`sessions.invalidReason.${longest.reason}`),
      }),
      color: MAP_COLORS.amber,
    };
  });
}

/** Returns the path that the map zooms to. */
export function getFocusPath(
  layout: TrackLayout,
  range: TrackRange,
  events: DrivingEvent[],
): GeoPoint[] {
  const { startM, endM } = includeEvents(range, events);
  const marginM = Math.max(0, MIN_FOCUS_LENGTH_M - (endM - startM)) / 2;
  return getRangePath(layout, { startM: startM - marginM, endM: endM + marginM });
}

export function createTrackScene(layout: TrackLayout): MapScene {
  const scene = createSectorScene(layout, () => MAP_COLORS.contextLine);
  const polylines = scene.polylines.map((line) => ({ ...line, widthPt: CONTEXT_LINE_WIDTH_PT }));
  return { ...scene, polylines };
}

export function createCompareScene(
  comparison: Comparison,
  { trackScene, range, mode, events }: SceneOptions,
  t: TFunction,
): MapScene {
  const { layout } = comparison;
  const createLines = mode === 'lines' ? createDrivenLines : createFasterLapLines;
  const eventLabels = events.map(({ id, kind, side, point }) => ({
    id,
    anchor: point,
    text: t(`compare.map.${kind}`, { side: t(`compare.side.${side}`) }),
    color: LAP_MAP_COLORS[side],
    kind: kind === 'apex' ? ('caption' as const) : ('pill' as const),
  }));
  return {
    ...trackScene,
    polylines: [...trackScene.polylines, ...createLines(comparison, includeEvents(range, events))],
    markers: events.map(({ id, kind, side, point }) => ({
      id,
      position: point,
      color: LAP_MAP_COLORS[side],
      kind: EVENT_SHAPES[kind],
    })),
    labels: [
      ...eventLabels,
      ...createUnusableLabels(comparison, range, t),
      ...createTurnLabels(layout, String),
    ],
  };
}

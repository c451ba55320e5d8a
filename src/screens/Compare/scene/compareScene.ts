import type { TFunction } from 'i18next';

import { findLongestUnusableRange } from '@/analysis/comparison/compareSegments';
import { getPointAtDistance } from '@/analysis/track/trackGeometry';
import { createSectorScene, createTurnLabels } from '@/components/session/trackScene';
import { MAP_COLORS } from '@/constants/mapColors';
import type { TrackRange } from '@/types/analysis';
import { LAP_SIDES, type Comparison } from '@/types/comparison';
import type { MapLabel, MapScene } from '@/types/map';

import { LAP_MAP_COLORS } from '../lapColors';
import { EVENT_SHAPES, type DrivingEvent } from './drivingEvents';
import { createDrivenLines, createFasterLapLines } from './lapPolylines';

/** The thin line that shows the circuit where no lap is drawn. */
const CONTEXT_LINE_WIDTH_PT = 1.5;

export type MapMode = 'lines' | 'faster';

interface SceneOptions {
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

export function createCompareScene(
  comparison: Comparison,
  { range, mode, events }: SceneOptions,
  t: TFunction,
): MapScene {
  const { layout } = comparison;
  const trackScene = createSectorScene(layout, () => MAP_COLORS.contextLine);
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
    polylines: [
      ...trackScene.polylines.map((line) => ({ ...line, widthPt: CONTEXT_LINE_WIDTH_PT })),
      ...createLines(comparison, range),
    ],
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

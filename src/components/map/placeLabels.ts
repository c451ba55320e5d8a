import { range } from 'd3-array';

import type { GeoPoint } from '@/types/geo';
import type { MapCamera, MapLabel, MapStroke, ViewSize } from '@/types/map';
import { createMapProjection, type ViewPoint, type ViewRect } from '@/utils/mapProjection';
import { clampValue } from '@/utils/math';

import { OccupancyGrid } from './OccupancyGrid';

const LINE_COST = 1;
/** A label covers a line rather than a control or another label. */
const OBSTACLE_COST = 50;
/** A zoomed-in band is wide enough to carry a label beside the driven lines. */
const MAX_LINE_CLEARANCE_PT = 14;
/**
 * `gapsPt` are the distances tried from the anchor to the label's edge. A caption has no leader
 * line, so it must stay close enough to belong to its anchor.
 */
const SPACING_BY_KIND = {
  pill: { marginPt: 3, gapsPt: [9, 15, 23, 33, 45, 60, 78, 100, 130] },
  caption: { marginPt: 1, gapsPt: [7, 9, 12, 15] },
};
const DIRECTION_COUNT = 16;
/** Angles from the outward direction, alternating between its two sides. */
const ANGLE_OFFSETS_RAD = range(DIRECTION_COUNT).map(
  (index) => (Math.ceil(index / 2) * (index % 2 === 0 ? -2 : 2) * Math.PI) / DIRECTION_COUNT,
);

export interface PlacedLabel {
  label: MapLabel;
  /** The label's centre. */
  position: GeoPoint;
  size: ViewSize;
}

interface ViewAnchor extends ViewPoint {
  position: GeoPoint;
  /** The direction away from the view's centre. */
  outwardRad: number;
}

interface Placement {
  anchor: ViewAnchor;
  center: ViewPoint;
  cost: number;
}

interface LabelEnvironment {
  camera: MapCamera;
  size: ViewSize;
  strokes: MapStroke[];
  obstacles: ViewRect[];
}

/** Label text has a fixed font size, so its width follows from its length. */
function estimateLabelSize({ kind, text }: MapLabel): ViewSize {
  return kind === 'caption'
    ? { width: text.length * 5.5 + 2, height: 10 }
    : { width: Math.ceil(text.length * 6) + 16, height: 22 };
}

export function createCenteredRect(center: ViewPoint, { width, height }: ViewSize): ViewRect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the centre of a `footprint` whose edge lies `gapPt` from `anchor` at `angleRad`. */
function computeCenter(
  anchor: ViewPoint,
  angleRad: number,
  footprint: ViewSize,
  gapPt: number,
): ViewPoint {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const centerToEdgePt = Math.min(
    footprint.width / 2 / Math.abs(cosine),
    footprint.height / 2 / Math.abs(sine),
  );
  const distancePt = centerToEdgePt + gapPt;
  return { x: anchor.x + cosine * distancePt, y: anchor.y + sine * distancePt };
}

function findCheapestPlacement(
  grid: OccupancyGrid,
  anchors: ViewAnchor[],
  footprint: ViewSize,
  gapsPt: number[],
): Placement {
  let cheapest: Placement = { anchor: anchors[0]!, center: anchors[0]!, cost: Infinity };
  for (const gapPt of gapsPt) {
    for (const anchor of anchors) {
      for (const angleOffsetRad of ANGLE_OFFSETS_RAD) {
        const center = computeCenter(anchor, anchor.outwardRad + angleOffsetRad, footprint, gapPt);
        const cost = grid.sumCosts(createCenteredRect(center, footprint));
        if (cost === 0) return { anchor, center, cost };
        if (cost < cheapest.cost) cheapest = { anchor, center, cost };
      }
    }
  }
  return cheapest;
}

/** Places each label whose anchor is in view at the nearest free spot, earlier labels first. */
export function placeLabels(
  labels: MapLabel[],
  { camera, size, strokes, obstacles }: LabelEnvironment,
): PlacedLabel[] {
  if (labels.length === 0) return [];
  const { projectPosition, unprojectPoint } = createMapProjection(camera, size);
  const grid = new OccupancyGrid(size);
  for (const stroke of strokes) {
    grid.markLine(
      stroke.points.map(projectPosition),
      clampValue(stroke.widthPt, 4, MAX_LINE_CLEARANCE_PT),
      LINE_COST,
    );
  }
  for (const obstacle of obstacles) grid.markRect(obstacle, OBSTACLE_COST);

  function projectAnchor(position: GeoPoint): ViewAnchor[] {
    const { x, y } = projectPosition(position);
    if (x < 0 || y < 0 || x > size.width || y > size.height) return [];
    return [{ x, y, position, outwardRad: Math.atan2(y - size.height / 2, x - size.width / 2) }];
  }

  return labels.flatMap((label) => {
    const anchors = [label.anchor, ...(label.alternativeAnchors ?? [])].flatMap(projectAnchor);
    if (anchors.length === 0) return [];
    const { marginPt, gapsPt } = SPACING_BY_KIND[label.kind ?? 'pill'];
    const labelSize = estimateLabelSize(label);
    const footprint = {
      width: labelSize.width + 2 * marginPt,
      height: labelSize.height + 2 * marginPt,
    };
    const { anchor, center, cost } = findCheapestPlacement(grid, anchors, footprint, gapsPt);
    if (label.kind === 'caption' && cost > 0) return [];
    grid.markRect(createCenteredRect(center, footprint), OBSTACLE_COST);
    return [
      {
        label: { ...label, anchor: anchor.position },
        position: unprojectPoint(center),
        size: labelSize,
      },
    ];
  });
}

import { interpolatePosition } from '@/analysis/geo/localFrame';
import { MAP_COLORS } from '@/constants/mapColors';
import type { GeoPoint } from '@/types/geo';
import type { MapScene, MapStroke, MapTimingLine } from '@/types/map';
import { createMetricProjection } from '@/utils/mapProjection';
import { clampValue } from '@/utils/math';

const DEFAULT_LINE_WIDTH_PT = 4;
const MIN_BAND_WIDTH_PT = 13;
const MAX_BAND_WIDTH_PT = 34;
/** A typical circuit. The band is an illustration: the real width is unknown. */
const BAND_WIDTH_M = 9;
const TIMING_LINE_STYLES = {
  start: { color: MAP_COLORS.timingLine, widthPt: 3, overhangPt: 4 },
  sector: { color: MAP_COLORS.sectorLine, widthPt: 1.5, overhangPt: 1 },
};

export function listScenePoints(scene: Pick<MapScene, 'band' | 'polylines'>): GeoPoint[] {
  return scene.band ?? scene.polylines.flatMap((polyline) => polyline.points);
}

function computeBandWidthPt(metresPerPoint: number): number {
  return clampValue(BAND_WIDTH_M / metresPerPoint, MIN_BAND_WIDTH_PT, MAX_BAND_WIDTH_PT);
}

/** The stroke spans the band at any zoom, whatever the length of the measuring line. */
function createTimingLineStroke(
  { id, kind, line }: MapTimingLine,
  metresPerPoint: number,
): MapStroke {
  const { color, widthPt, overhangPt } = TIMING_LINE_STYLES[kind];
  const { projectPosition, unprojectPoint } = createMetricProjection(
    interpolatePosition(line, { lat: line.lat2, lon: line.lon2 }, 0.5),
  );
  const end = projectPosition(line);
  const halfLengthM = (computeBandWidthPt(metresPerPoint) / 2 + overhangPt) * metresPerPoint;
  const scale = halfLengthM / (Math.hypot(end.x, end.y) || 1);
  const points = [scale, -scale].map((factor) =>
    unprojectPoint({ x: end.x * factor, y: end.y * factor }),
  );
  return { id: `timingLine:${id}`, points, color, widthPt };
}

/** Returns the band, the polylines and the timing lines of a scene, in drawing order. */
export function createSceneStrokes(scene: MapScene, metresPerPoint: number): MapStroke[] {
  const strokes = [
    ...scene.polylines.map((polyline) => ({
      ...polyline,
      widthPt: polyline.widthPt ?? DEFAULT_LINE_WIDTH_PT,
    })),
    ...(scene.timingLines ?? []).map((line) => createTimingLineStroke(line, metresPerPoint)),
  ];
  if (scene.band) {
    strokes.unshift({
      id: 'band',
      points: [...scene.band, ...scene.band.slice(0, 1)],
      color: MAP_COLORS.band,
      widthPt: computeBandWidthPt(metresPerPoint),
    });
  }
  return strokes.filter((stroke) => stroke.points.length > 1);
}

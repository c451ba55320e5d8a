import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createColorScale } from '@/components/map/colorScale';
import { fitCamera } from '@/components/map/fitCamera';
import { createSceneStrokes } from '@/components/map/sceneStrokes';
import { StrokeLayer } from '@/components/map/StrokeLayer';
import { createTracePolylines } from '@/components/map/tracePolylines';
import { SHARE_CARD_COLORS } from '@/constants/shareCardColors';
import { useViewRect } from '@/hooks/useViewRect';
import type { Trace } from '@/types/analysis';
import type { GeoPoint, TimingLine } from '@/types/geo';
import type { MapStroke, ViewSize } from '@/types/map';

import { createFittingRotation } from '../fittingRotation';

const PADDING_PT = 20;
/** Widths for a drawing at least as large as a square of `REFERENCE_SIZE_PT`. */
const WIDTHS_PT = { edge: 22, surface: 19.5, line: 7.5 };
const REFERENCE_SIZE_PT = 340;
/** The start line is this many times as large as on a map. */
const START_LINE_SCALE = 1.45;

export interface Route {
  trace: Trace;
  startLine: TimingLine | null;
}

interface CardRouteProps extends Route {
  style: StyleProp<ViewStyle>;
}

/** The driven line, coloured by speed, on a ribbon of track that fills the given space. */
export function CardRoute({ style, ...route }: CardRouteProps): ReactElement {
  const [rect, measuringProps] = useViewRect();
  return (
    <View {...measuringProps} style={style}>
      <View style={StyleSheet.absoluteFill}>
        {rect && <RouteDrawing {...route} width={rect.width} height={rect.height} />}
      </View>
    </View>
  );
}

const RouteDrawing = memo(function RouteDrawing({
  trace,
  startLine,
  ...size
}: Route & ViewSize): ReactElement {
  const { getColor } = createColorScale('speedKmh', trace.speedKmh);
  const northUpLines = createTracePolylines(trace, (index) => getColor(trace.speedKmh[index]!));
  const rotatePoint = createFittingRotation(
    northUpLines.flatMap(({ points }) => points),
    size,
  );
  const lines = northUpLines.map((line) => ({ ...line, points: line.points.map(rotatePoint) }));
  const camera = fitCamera(
    lines.flatMap(({ points }) => points),
    size,
    PADDING_PT,
  );
  const widthScale = Math.min(1, Math.sqrt(size.width * size.height) / REFERENCE_SIZE_PT);

  function createRibbon(layer: 'edge' | 'surface', color: string): MapStroke[] {
    const widthPt = WIDTHS_PT[layer] * widthScale;
    return lines.map(({ id, points }) => ({ id: `${layer}:${id}`, points, color, widthPt }));
  }

  const strokes = [
    ...createRibbon('edge', SHARE_CARD_COLORS.trackEdge),
    ...createRibbon('surface', SHARE_CARD_COLORS.trackSurface),
    ...lines.map((line) => ({ ...line, widthPt: WIDTHS_PT.line * widthScale })),
    ...(startLine
      ? createStartStrokes(rotateLine(startLine, rotatePoint), camera.metresPerPoint, widthScale)
      : []),
  ];
  return <StrokeLayer size={size} camera={camera} strokes={strokes} />;
});

function rotateLine(line: TimingLine, rotatePoint: (point: GeoPoint) => GeoPoint): TimingLine {
  const end = rotatePoint({ lat: line.lat2, lon: line.lon2 });
  return { ...rotatePoint(line), lat2: end.lat, lon2: end.lon };
}

function createStartStrokes(
  line: TimingLine,
  metresPerPoint: number,
  widthScale: number,
): MapStroke[] {
  const scale = START_LINE_SCALE * widthScale;
  return createSceneStrokes(
    { polylines: [], timingLines: [{ id: 'start', kind: 'start', line }] },
    metresPerPoint * scale,
  ).map((stroke) => ({ ...stroke, widthPt: stroke.widthPt * scale }));
}

import Layers from 'lucide-react-native/icons/layers';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DarkTheme } from '@/components/common/DarkTheme';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { useViewRect } from '@/hooks/useViewRect';
import { updateSettings } from '@/stores/settingsStore';
import type { GeoPoint } from '@/types/geo';
import type { CursorLayer, MapMarker, MapScene, ViewSize } from '@/types/map';

import { chooseHeadingDeg } from './fitCamera';
import { MapChip } from './MapChip';
import {
  createLabelAnnotation,
  createMarkerAnnotation,
  type MarkerDragHandler,
} from './sceneAnnotations';
import { listScenePoints } from './sceneStrokes';
import { useMapCamera } from './useMapCamera';
import { useMapRenderer } from './useMapRenderer';
import { useSceneLayout } from './useSceneLayout';

const DEFAULT_PADDING_PT = 22;
const TAP_TOLERANCE_PT = 32;

interface TrackMapProps {
  scene: MapScene;
  accessibilityLabel: string;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
  /** The map zooms to these points; by default, to the whole scene. */
  focusPoints?: GeoPoint[];
  /** The free space around `focusPoints`. */
  paddingPt?: number;
  movingMarkers?: CursorLayer<MapMarker>;
  /** A one-finger drag then scrolls the page, until the user zooms the map. */
  isInScrollView?: boolean;
  topLeft?: ReactNode;
  /** Shown at the bottom right. The bottom left stays free for the imagery's attribution. */
  legend?: ReactNode;
  /** `toleranceM` is a fingertip's reach at the current zoom. */
  onPress?: (position: GeoPoint, toleranceM: number) => void;
  onLabelPress?: (id: string) => void;
  onMarkerDrag?: MarkerDragHandler;
}

function MapViewport({
  scene,
  size,
  focusPoints,
  paddingPt = DEFAULT_PADDING_PT,
  movingMarkers,
  isInScrollView,
  topLeft,
  legend,
  onPress,
  onLabelPress,
  onMarkerDrag,
}: Omit<TrackMapProps, 'accessibilityLabel' | 'style'> & { size: ViewSize }): ReactElement {
  const { t } = useTranslation();
  const { Renderer, hasImagery, isImageryAvailable } = useMapRenderer();
  const [topLeftRect, handleTopLeftLayout] = useViewRect();
  const [layerButtonRect, handleLayerButtonLayout] = useViewRect();
  const [legendRect, handleLegendLayout] = useViewRect();
  const hasTopLeft = Boolean(topLeft);
  const hasLegend = Boolean(legend);
  const controlRects = useMemo(
    () =>
      [
        hasTopLeft && topLeftRect,
        isImageryAvailable && layerButtonRect,
        hasLegend && legendRect,
      ].flatMap((rect) => rect || []),
    [hasTopLeft, topLeftRect, isImageryAvailable, layerButtonRect, hasLegend, legendRect],
  );

  const { band, polylines } = scene;
  const scenePoints = useMemo(() => listScenePoints({ band, polylines }), [band, polylines]);
  const headingDeg = useMemo(
    () => (hasImagery ? 0 : chooseHeadingDeg(scenePoints, size)),
    [hasImagery, scenePoints, size],
  );
  const { camera, isMovedByUser, setUserCamera } = useMapCamera(
    focusPoints ?? scenePoints,
    size,
    paddingPt,
    controlRects,
    headingDeg,
  );
  const { strokes, placedLabels } = useSceneLayout(scene, camera, size, controlRects, hasImagery);

  return (
    <>
      <Renderer
        size={size}
        camera={camera}
        strokes={strokes}
        annotations={[
          ...placedLabels.map((label) => createLabelAnnotation(label, onLabelPress)),
          ...(scene.markers ?? []).map((marker) => createMarkerAnnotation(marker, onMarkerDrag)),
        ]}
        movingAnnotations={
          movingMarkers && {
            cursor: movingMarkers.cursor,
            getItems: (value) =>
              movingMarkers.getItems(value).map((marker) => createMarkerAnnotation(marker)),
          }
        }
        isPanEnabled={!isInScrollView || isMovedByUser}
        onPress={(position) => onPress?.(position, TAP_TOLERANCE_PT * camera.metresPerPoint)}
        onCameraChange={setUserCamera}
      />
      {hasTopLeft && (
        <View onLayout={handleTopLeftLayout} style={[styles.slot, styles.topLeft]}>
          {topLeft}
        </View>
      )}
      {hasLegend && (
        <View onLayout={handleLegendLayout} style={[styles.slot, styles.legend]}>
          {legend}
        </View>
      )}
      {isImageryAvailable && (
        <View onLayout={handleLayerButtonLayout} style={[styles.slot, styles.topRight]}>
          <MapChip
            isIconOnly
            icon={Layers}
            label={hasImagery ? t('map.showOutline') : t('map.showSatellite')}
            onPress={() => updateSettings({ mapStyle: hasImagery ? 'outline' : 'satellite' })}
          />
        </View>
      )}
      {isMovedByUser && (
        <View style={[styles.slot, styles.topRight, isImageryAvailable && styles.secondRow]}>
          <MapChip
            isIconOnly
            icon={Scan}
            label={t('map.resetView')}
            onPress={() => setUserCamera(null)}
          />
        </View>
      )}
    </>
  );
}

/** An interactive map of a scene, over satellite imagery where that is available. */
export function TrackMap({ accessibilityLabel, style, ...props }: TrackMapProps): ReactElement {
  const [rect, handleLayout] = useViewRect();
  const { width = 0, height = 0 } = rect ?? {};
  const size = useMemo(() => ({ width, height }), [width, height]);
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={[styles.map, style]}
    >
      <DarkTheme>{rect && <MapViewport {...props} size={size} />}</DarkTheme>
      <View style={styles.border} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: MAP_COLORS.background },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: MAP_COLORS.band,
    borderRadius: RADIUS.md,
    pointerEvents: 'none',
  },
  slot: { position: 'absolute', maxWidth: '88%', pointerEvents: 'box-none' },
  topLeft: { top: SPACING.sm, left: SPACING.sm },
  topRight: { top: SPACING.sm, right: SPACING.sm },
  secondRow: { top: 52 },
  legend: { right: SPACING.sm, bottom: SPACING.sm },
});

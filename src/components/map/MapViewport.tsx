import Scan from 'lucide-react-native/icons/scan';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { GeoPoint } from '@/types/geo';
import type { CursorLayer, MapMarker, MapRendererProps, MapScene, ViewSize } from '@/types/map';
import type { ViewRect } from '@/utils/mapProjection';

import { chooseHeadingDeg } from './fitCamera';
import { MapChip } from './MapChip';
import {
  createLabelAnnotation,
  createMarkerAnnotation,
  type MarkerDragHandler,
} from './sceneAnnotations';
import { listScenePoints } from './sceneStrokes';
import { useMapCamera } from './useMapCamera';
import { useSceneLayout } from './useSceneLayout';

const DEFAULT_PADDING_PT = 22;
const TAP_TOLERANCE_PT = 32;

export interface MapContentProps {
  scene: MapScene;
  /** The map zooms to these points; by default, to the whole scene. */
  focusPoints?: GeoPoint[];
  /** The free space around `focusPoints`. */
  paddingPt?: number;
  movingMarkers?: CursorLayer<MapMarker>;
  /** A one-finger drag then scrolls the page, until the user zooms the map. */
  isInScrollView?: boolean;
  /** `toleranceM` is a fingertip's reach at the current zoom. */
  onPress?: (position: GeoPoint, toleranceM: number) => void;
  onLabelPress?: (id: string) => void;
  onMarkerDrag?: MarkerDragHandler;
}

interface MapViewportProps extends MapContentProps {
  size: ViewSize;
  Renderer: ComponentType<MapRendererProps>;
  hasImagery: boolean;
  /** The camera and the labels keep clear of these. */
  controlRects: ViewRect[];
  resetButtonStyle: StyleProp<ViewStyle>;
}

/** Fits a scene to a measured map, and holds the camera. */
export function MapViewport({
  scene,
  size,
  Renderer,
  hasImagery,
  controlRects,
  resetButtonStyle,
  focusPoints,
  paddingPt = DEFAULT_PADDING_PT,
  movingMarkers,
  isInScrollView,
  onPress,
  onLabelPress,
  onMarkerDrag,
}: MapViewportProps): ReactElement {
  const { t } = useTranslation();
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
      {isMovedByUser && (
        <View style={resetButtonStyle}>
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

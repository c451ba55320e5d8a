import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { CursorLayer, MapAnnotation, MapRendererProps } from '@/types/map';
import { createMapProjection, type MapProjection } from '@/utils/mapProjection';

import { panCamera, zoomCamera } from './moveCamera';
import { OutlineAnnotation } from './OutlineAnnotation';
import { StrokeLayer } from './StrokeLayer';
import { useDisplayedCamera } from './useDisplayedCamera';

const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const MAX_TAP_DISTANCE_PT = 12;

interface MovingAnnotationsProps {
  layer: CursorLayer<MapAnnotation>;
  projection: MapProjection;
}

function MovingAnnotations({ layer, projection }: MovingAnnotationsProps): ReactElement[] {
  return layer
    .getItems(useStore(layer.cursor))
    .map((annotation) => (
      <OutlineAnnotation key={annotation.id} annotation={annotation} projection={projection} />
    ));
}

/** The renderer that needs no tiles. */
export function OutlineMap({
  size,
  camera: targetCamera,
  strokes,
  annotations,
  movingAnnotations,
  isPanEnabled,
  onPress,
  onCameraChange,
}: MapRendererProps): ReactElement {
  const cameraStore = useDisplayedCamera(targetCamera);
  const camera = useStore(cameraStore);
  const projection = createMapProjection(camera, size);

  function reportCamera(): void {
    onCameraChange(cameraStore.getState());
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('mapPan')
      .runOnJS(true)
      .enabled(isPanEnabled)
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) =>
        cameraStore.setState((current) => panCamera(current, size, { x, y })),
      )
      .onEnd(reportCamera),
    Gesture.Pinch()
      .withTestId('mapPinch')
      .runOnJS(true)
      .onChange(({ focalX: x, focalY: y, scaleChange }) =>
        cameraStore.setState((current) => zoomCamera(current, size, { x, y }, scaleChange)),
      )
      .onEnd(reportCamera),
    Gesture.Tap()
      .withTestId('mapTap')
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE_PT)
      .onEnd((point, isSuccessful) => isSuccessful && onPress(projection.unprojectPoint(point))),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDelay(250)
      .maxDistance(MAX_TAP_DISTANCE_PT)
      .onStart((point) => onCameraChange(zoomCamera(camera, size, point, DOUBLE_TAP_ZOOM_FACTOR))),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction={isPanEnabled ? 'none' : 'pan-y'}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <StrokeLayer strokes={strokes} camera={camera} size={size} />
        </View>
      </GestureDetector>
      {annotations.map((annotation) => (
        <OutlineAnnotation key={annotation.id} annotation={annotation} projection={projection} />
      ))}
      {movingAnnotations && <MovingAnnotations layer={movingAnnotations} projection={projection} />}
    </>
  );
}

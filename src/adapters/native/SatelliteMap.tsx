import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useStore } from 'zustand';

import { MAP_CAMERA_ANIMATION_MS } from '@/constants/map';
import type { GeoPoint } from '@/types/geo';
import type {
  CursorLayer,
  MapAnnotation,
  MapCamera,
  MapRendererProps,
  MapStroke,
  ViewSize,
} from '@/types/map';
import { createMapProjection, createMetricProjection } from '@/utils/mapProjection';
import { wrapLongitude } from '@/utils/math';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MOVING_MARKER_Z_INDEX = 100;

function convertToLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lon: longitude };
}

function convertToRegion(camera: MapCamera, size: ViewSize): Region {
  const { unprojectPoint } = createMapProjection(camera, size);
  const northWest = unprojectPoint({ x: 0, y: 0 });
  const southEast = unprojectPoint({ x: size.width, y: size.height });
  return {
    ...convertToLatLng(camera.center),
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: wrapLongitude(southEast.lon - northWest.lon),
  };
}

function convertToCamera(region: Region, size: ViewSize): MapCamera {
  const center = convertToGeoPoint(region);
  const widthM = createMetricProjection(center).projectPosition({
    lat: center.lat,
    lon: center.lon + region.longitudeDelta,
  }).x;
  return { center, metresPerPoint: widthM / size.width };
}

const SatelliteStroke = memo(function SatelliteStroke({
  points,
  color,
  pointColors,
  widthPt,
  dashPatternPt,
  zIndex,
}: MapStroke & { zIndex: number }): ReactElement {
  return (
    <Polyline
      // Android throws when `strokeColors` is unset on a mounted polyline.
      key={pointColors ? 'gradient' : 'solid'}
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeColors={pointColors}
      strokeWidth={widthPt}
      lineDashPattern={dashPatternPt}
      // Android draws the dashes of a line with round caps as dots.
      lineCap={dashPatternPt ? 'butt' : 'round'}
      lineJoin="round"
      zIndex={zIndex}
    />
  );
});

interface SatelliteMarkerProps {
  annotation: MapAnnotation;
  zIndex: number;
}

function SatelliteMarker({ annotation, zIndex }: SatelliteMarkerProps): ReactElement {
  const { id, position, size, content, contentKey, accessibilityLabel, onDrag } = annotation;
  // The native marker follows the finger, so its props are held until the drop. The new key then
  // mounts it at the snapped position, even when that equals the one before the drag.
  const [heldAnnotation, setHeldAnnotation] = useState<MapAnnotation | null>(null);
  const [dropCount, setDropCount] = useState(0);
  return (
    <Marker
      key={`${heldAnnotation?.contentKey ?? contentKey}:${dropCount}`}
      identifier={id}
      coordinate={convertToLatLng(heldAnnotation?.position ?? position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessibilityLabel={accessibilityLabel}
      onPress={annotation.onPress}
      draggable={onDrag !== undefined}
      onDragStart={() => setHeldAnnotation(annotation)}
      onDrag={({ nativeEvent }) => onDrag?.(convertToGeoPoint(nativeEvent.coordinate), false)}
      onDragEnd={({ nativeEvent }) => {
        onDrag?.(convertToGeoPoint(nativeEvent.coordinate), true);
        setHeldAnnotation(null);
        setDropCount(dropCount + 1);
      }}
    >
      <View collapsable={false} style={size}>
        {content}
      </View>
    </Marker>
  );
}

function MovingMarkers({ cursor, getItems }: CursorLayer<MapAnnotation>): ReactElement[] {
  return getItems(useStore(cursor)).map((annotation, index) => (
    <SatelliteMarker
      key={annotation.id}
      annotation={annotation}
      zIndex={MOVING_MARKER_Z_INDEX + index}
    />
  ));
}

export function SatelliteMap({
  size,
  camera,
  strokes,
  annotations,
  movingAnnotations,
  isPanEnabled,
  onPress,
  onCameraChange,
}: MapRendererProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(camera, size));
  const [isReady, setIsReady] = useState(false);
  const shownCameraRef = useRef(camera);
  // Apple Maps does not report whether a gesture or an animation moved the region.
  const wasTouchedRef = useRef(false);

  const hasDraggableMarker = annotations.some(({ onDrag }) => onDrag !== undefined);

  useEffect(() => {
    if (!isReady || camera === shownCameraRef.current) return;
    shownCameraRef.current = camera;
    wasTouchedRef.current = false;
    mapRef.current?.animateToRegion(convertToRegion(camera, size), MAP_CAMERA_ANIMATION_MS);
  }, [camera, isReady, size]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType="satellite"
      userInterfaceStyle="dark"
      initialRegion={initialRegion}
      // On Android a parent scroll view takes over a marker's drag unless the map itself can pan.
      scrollEnabled={isPanEnabled || (Platform.OS === 'android' && hasDraggableMarker)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onTouchStart={() => {
        wasTouchedRef.current = true;
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress(convertToGeoPoint(nativeEvent.coordinate));
        }
      }}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture && !wasTouchedRef.current) return;
        shownCameraRef.current = convertToCamera(region, size);
        onCameraChange(shownCameraRef.current);
      }}
    >
      {strokes.map((stroke, index) => (
        <SatelliteStroke key={stroke.id} {...stroke} zIndex={index} />
      ))}
      {annotations.map((annotation, index) => (
        <SatelliteMarker key={annotation.id} annotation={annotation} zIndex={index} />
      ))}
      {movingAnnotations && <MovingMarkers {...movingAnnotations} />}
    </MapView>
  );
}

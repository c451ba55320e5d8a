import { StyleSheet, Text, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { createMeasurementStyle } from '@/constants/typography';
import type { GeoPoint } from '@/types/geo';
import type { MapAnnotation, MapMarker, MapStroke } from '@/types/map';

import type { PlacedLabel } from './placeLabels';

export const MARKER_DIAMETERS_PT = { dot: 10, ring: 12, vehicle: 18, handle: 26 };
const LEADER_WIDTH_PT = 1;
const MIN_TEXT_HEIGHT_PT = 14;
const LABEL_TEXT_PROPS = { allowFontScaling: false, numberOfLines: 1 };

export type MarkerDragHandler = (id: string, position: GeoPoint, isFinal: boolean) => void;

export function createMarkerAnnotation(
  { id, position, color, kind, text, accessibilityLabel }: MapMarker,
  onMarkerDrag?: MarkerDragHandler,
): MapAnnotation {
  const isHandle = kind === 'handle';
  const diameter = MARKER_DIAMETERS_PT[kind];
  const extent = isHandle ? MIN_TOUCH_TARGET : diameter;
  const size = { width: extent, height: extent };
  const paint =
    kind === 'ring'
      ? { borderColor: color, backgroundColor: MAP_COLORS.background }
      : { backgroundColor: color };
  return {
    id: `marker:${id}`,
    position,
    size,
    accessibilityLabel,
    contentKey: [kind, color, text].join(),
    content: (
      <View style={[styles.centered, size]}>
        <View style={[styles.centered, styles[kind], paint, { width: diameter, height: diameter }]}>
          {text ? (
            <Text allowFontScaling={false} style={isHandle ? styles.text : styles.smallText}>
              {text}
            </Text>
          ) : null}
        </View>
      </View>
    ),
    onDrag:
      isHandle && onMarkerDrag ? (point, isFinal) => onMarkerDrag(id, point, isFinal) : undefined,
  };
}

export function createLabelAnnotation(
  { label, position, size: labelSize }: PlacedLabel,
  onLabelPress?: (id: string) => void,
): MapAnnotation {
  const { id, text, color, kind, accessibilityLabel = text } = label;
  const isCaption = kind === 'caption';
  const onPress = onLabelPress && !isCaption ? () => onLabelPress(id) : undefined;
  const size = {
    width: Math.max(labelSize.width, MIN_TOUCH_TARGET),
    height: onPress ? MIN_TOUCH_TARGET : Math.max(labelSize.height, MIN_TEXT_HEIGHT_PT),
  };
  return {
    id: `label:${id}`,
    position,
    size,
    accessibilityLabel: isCaption ? undefined : accessibilityLabel,
    contentKey: [kind, color, text].join(),
    content: (
      <View style={[styles.centered, size]}>
        {isCaption ? (
          <Text {...LABEL_TEXT_PROPS} style={[styles.smallText, styles.caption, { color }]}>
            {text}
          </Text>
        ) : (
          <View style={[styles.centered, styles.pill, labelSize, { backgroundColor: color }]}>
            <Text {...LABEL_TEXT_PROPS} style={styles.text}>
              {text}
            </Text>
          </View>
        )}
      </View>
    ),
    onPress,
  };
}

/** Joins each pill to its anchor. */
export function createLeaderStrokes(placedLabels: PlacedLabel[]): MapStroke[] {
  return placedLabels
    .filter(({ label }) => label.kind !== 'caption')
    .map(({ label, position }) => ({
      id: `leader:${label.id}`,
      points: [label.anchor, position],
      color: label.color,
      widthPt: LEADER_WIDTH_PT,
    }));
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  dot: { borderRadius: RADIUS.full, borderWidth: 1.5, borderColor: MAP_COLORS.background },
  ring: { borderRadius: RADIUS.full, borderWidth: 2.5 },
  vehicle: { borderRadius: RADIUS.full, borderWidth: 2, borderColor: MAP_COLORS.marker },
  handle: { borderRadius: RADIUS.full, borderWidth: 2, borderColor: MAP_COLORS.marker },
  pill: { borderRadius: 6 },
  text: { ...createMeasurementStyle(13), color: MAP_COLORS.onFill },
  smallText: { ...createMeasurementStyle(11), color: MAP_COLORS.onFill },
  caption: { textShadowColor: MAP_COLORS.background, textShadowRadius: 3 },
});

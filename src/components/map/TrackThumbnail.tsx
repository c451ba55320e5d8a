import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import type { GeoPoint } from '@/types/geo';

import { fitCamera } from './fitCamera';
import { StrokeLayer } from './StrokeLayer';

const PADDING_FRACTION = 0.14;

interface TrackThumbnailProps {
  /** Drawn as given, without closing it. */
  outline: GeoPoint[];
  size: number;
}

export const TrackThumbnail = memo(function TrackThumbnail({
  outline,
  size: sideLength,
}: TrackThumbnailProps): ReactElement {
  const size = { width: sideLength, height: sideLength };
  const widthPt = Math.max(1.5, sideLength / 36);
  return (
    <View aria-hidden style={[styles.tile, size]}>
      {outline.length > 1 && (
        <StrokeLayer
          size={size}
          camera={fitCamera(outline, size, sideLength * PADDING_FRACTION)}
          strokes={[{ id: 'outline', points: outline, color: MAP_COLORS.line, widthPt }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.sm, backgroundColor: MAP_COLORS.thumbnail },
});

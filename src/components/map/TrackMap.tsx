import Layers from 'lucide-react-native/icons/layers';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DarkTheme } from '@/components/common/DarkTheme';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAP_COLORS } from '@/constants/mapColors';
import { useViewRect } from '@/hooks/useViewRect';
import { updateSettings } from '@/stores/settingsStore';

import { MapChip } from './MapChip';
import { type MapContentProps, MapViewport } from './MapViewport';
import { useMapRenderer } from './useMapRenderer';

interface TrackMapProps extends MapContentProps {
  accessibilityLabel: string;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
  topLeft?: ReactNode;
  /** Shown at the bottom right. The bottom left stays free for the imagery's attribution. */
  legend?: ReactNode;
}

/** An interactive map of a scene, over satellite imagery where that is available. */
export function TrackMap({
  accessibilityLabel,
  style,
  topLeft,
  legend,
  ...contentProps
}: TrackMapProps): ReactElement {
  const { t } = useTranslation();
  const { Renderer, hasImagery, isImageryAvailable } = useMapRenderer();
  // The controls are measured with the map, so that the scene is fitted around them only once.
  const [rect, measuringProps] = useViewRect();
  const [topLeftRect, topLeftProps] = useViewRect();
  const [layerButtonRect, layerButtonProps] = useViewRect();
  const [legendRect, legendProps] = useViewRect();
  const { width = 0, height = 0 } = rect ?? {};
  const size = useMemo(() => ({ width, height }), [width, height]);
  const controlRects = useMemo(
    () => [topLeftRect, layerButtonRect, legendRect].filter((control) => control !== null),
    [topLeftRect, layerButtonRect, legendRect],
  );

  return (
    <View
      {...measuringProps}
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.map, style]}
    >
      <DarkTheme>
        {rect && (
          <MapViewport
            {...contentProps}
            size={size}
            Renderer={Renderer}
            hasImagery={hasImagery}
            controlRects={controlRects}
            resetButtonStyle={[
              styles.slot,
              styles.topRight,
              isImageryAvailable && styles.secondRow,
            ]}
          />
        )}
        {topLeft && (
          <View {...topLeftProps} style={[styles.slot, styles.topLeft]}>
            {topLeft}
          </View>
        )}
        {legend && (
          <View {...legendProps} style={[styles.slot, styles.legend]}>
            {legend}
          </View>
        )}
        {isImageryAvailable && (
          <View {...layerButtonProps} style={[styles.slot, styles.topRight]}>
            <MapChip
              isIconOnly
              icon={Layers}
              label={hasImagery ? t('map.showOutline') : t('map.showSatellite')}
              onPress={() => updateSettings({ mapStyle: hasImagery ? 'outline' : 'satellite' })}
            />
          </View>
        )}
      </DarkTheme>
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

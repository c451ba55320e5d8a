import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { RADIUS } from '@/constants/layout';
import type { MetricChannel } from '@/types/recording';

import type { ColorScale } from './colorScale';
import { MapPanel, MapPanelText } from './MapChip';

interface ColorScaleLegendProps {
  scale: ColorScale;
  channel: MetricChannel;
}

export function ColorScaleLegend({ scale, channel }: ColorScaleLegendProps): ReactElement {
  const { formatValue, formatWithUnit } = useMetricDisplay(channel);
  return (
    <MapPanel>
      <MapPanelText>{formatValue(scale.min)}</MapPanelText>
      <View style={styles.bar}>
        {scale.colors.map((color) => (
          <View key={color} style={[styles.step, { backgroundColor: color }]} />
        ))}
      </View>
      <MapPanelText>{formatWithUnit(scale.max)}</MapPanelText>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.full },
  step: { width: 2, height: 5 },
});

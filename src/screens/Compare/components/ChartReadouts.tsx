import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MetricDisplay } from '@/components/chart/useMetricDisplay';
import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { LAP_SIDES, type LapPair } from '@/types/comparison';
import { createLapPair } from '@/utils/lapPair';

import { getLossColorName, LAP_COLOR_NAMES } from '../lapColors';

const MAX_FONT_SCALE = 1.2;

interface DeltaReadoutProps {
  distanceM: number;
  /** NaN in an unusable range. */
  deltaMs: number;
}

export function DeltaReadout({ distanceM, deltaMs }: DeltaReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDeltaSeconds } = useFormatters();
  const roundedMs = Math.round(deltaMs);
  return (
    <View style={styles.readout}>
      <Text
        testID="distanceReadout"
        variant="footnote"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.distance}
      >
        {t('compare.chart.atDistance', { distance: formatDistance(distanceM) })}
      </Text>
      <Text
        testID="deltaReadout"
        variant="measurementSmall"
        color={getLossColorName(roundedMs)}
        align="right"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.delta}
      >
        {Number.isNaN(deltaMs) ? NO_VALUE : formatDeltaSeconds(roundedMs)}
      </Text>
    </View>
  );
}

interface MetricReadoutProps {
  display: MetricDisplay;
  /** NaN in an unusable range. */
  values: LapPair<number>;
}

export function MetricReadout({ display, values }: MetricReadoutProps): ReactElement {
  const { t } = useTranslation();
  const rounded = createLapPair((side) => display.roundValue(values[side]));
  const valueProps = {
    variant: 'measurementSmall',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View testID="metricReadout" style={styles.readout}>
      {LAP_SIDES.map((side) => (
        <View key={side} style={styles.lapValue}>
          <Text
            variant="caption"
            color={LAP_COLOR_NAMES[side]}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t(`compare.side.${side}`)}
          </Text>
          <Text {...valueProps} color={LAP_COLOR_NAMES[side]} style={styles.value}>
            {display.formatValue(rounded[side])}
          </Text>
        </View>
      ))}
      <Text {...valueProps} align="right" style={styles.value}>
        {display.formatDifference(rounded.b - rounded.a)}
      </Text>
    </View>
  );
}

// Minimum widths keep the row still while its digits change.
const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  distance: { fontSize: 12, fontVariant: ['tabular-nums'] },
  delta: { minWidth: 58 },
  lapValue: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { minWidth: 28 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeSplits } from '@/analysis/acceleration/runTrace';
import type { TestUnit } from '@/analysis/acceleration/testDefinitions';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { appendUnit } from '@/i18n/numberFormatters';
import { DISPLAY_UNITS } from '@/i18n/unitFormatters';
import type { AccelerationRun } from '@/types/acceleration';

const UNIT_SYMBOLS: Record<TestUnit, string> = {
  kmh: DISPLAY_UNITS.metric.speed.symbol,
  mph: DISPLAY_UNITS.imperial.speed.symbol,
  feet: DISPLAY_UNITS.imperial.distance.symbol,
};

interface RunSplitsProps {
  run: AccelerationRun;
}

export function RunSplits({ run }: RunSplitsProps): ReactElement {
  const { formatNumber, formatSeconds, formatSpeed } = useFormatters();
  return (
    <View style={styles.row}>
      {computeSplits(run.trace, run.test).map(({ value, unit, elapsedMs, speedKmh }) => (
        <View key={value} accessible style={styles.split}>
          <Text variant="label" color="secondaryText">
            {appendUnit(formatNumber(value), UNIT_SYMBOLS[unit])}
          </Text>
          <Text variant="measurementSmall">{formatSeconds(elapsedMs)}</Text>
          {unit === 'feet' && (
            <Text variant="measurementTiny" color="secondaryText">
              {formatSpeed(speedKmh)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  split: { flexGrow: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEST_DEFINITIONS } from '@/analysis/acceleration/testDefinitions';
import { Badge } from '@/components/common/Badge';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Stat } from '@/components/common/Stat';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useAccelerationTester } from '@/hooks/useLive';
import type { AccelerationTest } from '@/types/acceleration';

import { FittedNumber } from '../FittedNumber';

interface RunningReadoutProps {
  test: AccelerationTest;
}

export function RunningReadout({ test }: RunningReadoutProps): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const position = useAccelerationTester((snapshot) => snapshot.position);
  if (!position) return null;
  const { startKmh, finish } = TEST_DEFINITIONS[test];

  return (
    <>
      <Badge label={t('acceleration.running')} tone="accent" />
      <FittedNumber
        value={formatters.formatNumber(position.elapsedMs / 1000, 1)}
        digitCount={4}
        maxFontSize={132}
      />
      <View style={styles.details}>
        <ProgressBar
          label={t(`acceleration.test.${test}`)}
          progress={(position[finish.channel] - startKmh) / (finish.value - startKmh)}
        />
        <View style={styles.stats}>
          <Stat
            label={t('acceleration.speed')}
            value={formatters.formatSpeedValue(position.speedKmh)}
            unit={formatters.speedUnit}
          />
          <Stat
            label={t('acceleration.distance')}
            value={formatters.formatNumber(formatters.convertDistance(position.distanceM))}
            unit={formatters.distanceUnit}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.sm },
  stats: { flexDirection: 'row' },
});

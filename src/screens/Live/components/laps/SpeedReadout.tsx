import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTelemetry } from '@/hooks/useLive';

import { FittedNumber } from '../FittedNumber';

export function SpeedReadout(): ReactElement {
  const { formatSpeedValue, speedUnit } = useFormatters();
  const speed = useTelemetry(({ sample }) => sample && formatSpeedValue(sample.speedKmh));
  return (
    <View accessible style={styles.readout}>
      <FittedNumber
        value={speed ?? NO_VALUE}
        color={speed === null ? 'raisedFill' : 'text'}
        digitCount={3}
        maxFontSize={200}
      />
      <Text variant="caption" color="secondaryText">
        {speedUnit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexGrow: 5,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function TransferProgress({ label, progress }: TransferProgressProps): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <Text variant="footnote" color="secondaryText" style={styles.label}>
          {label}
        </Text>
        <Text variant="measurementSmall">{formatPercent(progress * 100)}</Text>
      </View>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the buttons that it replaces, so that the list does not move.
  container: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', gap: SPACING.xs },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
});

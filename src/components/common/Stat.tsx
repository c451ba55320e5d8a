import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';

import { Text } from './Text';

/** Stands in for a value that does not exist. */
export const NO_VALUE = '–';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  variant?: TextVariant;
  color?: ColorName;
  /** Stands under the value, such as a meter. */
  children?: ReactNode;
}

/** An upper-case caption above a large value. */
export function Stat({
  label,
  value,
  unit,
  variant = 'measurementLarge',
  color,
  children,
}: StatProps): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant={variant} color={color}>
          {value}
        </Text>
        {unit ? (
          <Text variant="measurementTiny" color="secondaryText">
            {unit}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** Lays out stats side by side, and wraps them when their captions do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  stat: { flexGrow: 1, minWidth: '21%', gap: 2 },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});

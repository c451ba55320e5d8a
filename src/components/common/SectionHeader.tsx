import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="caption" color="secondaryText">
        {title}
      </Text>
      {detail ? (
        <Text variant="footnote" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});

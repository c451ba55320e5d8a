import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';

interface GaugeCardProps {
  title: string;
  children: ReactNode;
}

export function GaugeCard({ title, children }: GaugeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
});

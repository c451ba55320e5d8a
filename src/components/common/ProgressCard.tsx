import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface ProgressCardProps {
  label: string;
  detail?: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressCard({ label, detail, progress }: ProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{label}</Text>
      <ProgressBar progress={progress} label={label} />
      {detail ? (
        <Text variant="footnote" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});

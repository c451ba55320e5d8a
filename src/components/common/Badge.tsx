import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Background`] }]}>
      {Icon && <Icon size={12} strokeWidth={2.25} color={colors[tone]} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});

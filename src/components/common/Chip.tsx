import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon: TrailingIcon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const foreground = isSelected ? 'onFill' : 'text';
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="footnoteStrong" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={14} strokeWidth={2.5} color={colors[foreground]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  touchTarget: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));

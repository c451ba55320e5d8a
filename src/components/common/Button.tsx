import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  secondary: { background: 'fill', foreground: 'text' },
  tinted: { background: 'accentBackground', foreground: 'accent' },
  destructive: { background: 'dangerFill', foreground: 'onFill' },
  plain: { background: null, foreground: 'accent' },
  plainDestructive: { background: null, foreground: 'danger' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !isLoading && <Icon size={18} color={colors[foreground]} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  regular: { minHeight: 50, paddingHorizontal: SPACING.lg },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16 },
});

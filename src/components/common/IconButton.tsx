import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `tinted` has a round background, for the header of a tab. */
  variant?: 'plain' | 'tinted';
  color?: ColorName;
  /** Shown in a red badge unless it is empty. */
  badgeText?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = 'accent',
  badgeText,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, variant === 'tinted' && styles.tintedCircle]}>
        <Icon size={variant === 'tinted' ? 20 : 22} color={colors[color]} />
      </View>
      {badgeText ? (
        <View style={styles.badge}>
          <Text variant="label" color="onFill" allowFontScaling={false}>
            {badgeText}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  tintedCircle: { borderRadius: RADIUS.full, backgroundColor: colors.accentBackground },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.dangerFill,
  },
}));

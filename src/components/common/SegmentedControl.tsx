import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="footnoteStrong"
                color={isSelected ? 'text' : 'neutral'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  // Segments share the spare width, so that a long label gets more room than a short one.
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
  },
  selectedSegment: {
    backgroundColor: colors.raisedFill,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

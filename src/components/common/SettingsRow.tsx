import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  label: string;
  icon?: LucideIcon;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  description?: string;
  /** Limits the label and the description each, for texts without spaces to wrap at. */
  numberOfLines?: number;
  /** Moves under the label when both do not fit on one line. */
  value?: string | ReactElement | null;
  /** Stands at the end of the row, at its own width. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a `ListCard`. */
export function SettingsRow({
  label,
  icon,
  leading,
  description,
  numberOfLines,
  value,
  accessory,
  onPress,
  hasChevron = onPress !== undefined,
  isChecked,
  isDestructive = false,
  isDisabled,
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />)}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <Text
            variant="bodyMedium"
            color={isDestructive ? 'danger' : 'text'}
            numberOfLines={numberOfLines}
            style={styles.text}
          >
            {label}
          </Text>
          {value && typeof value === 'string' ? (
            <Text color="secondaryText" style={styles.text}>
              {value}
            </Text>
          ) : (
            value || null
          )}
        </View>
        {description ? (
          <Text variant="footnote" color="secondaryText" numberOfLines={numberOfLines}>
            {description}
          </Text>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} style={styles.chevron} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1, minWidth: 0 },
  chevron: { marginHorizontal: -SPACING.xs },
});

import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

/** At the normal font size. Four tiles then share a row of a 320 pt screen. */
const MIN_TILE_WIDTH = 66;
const MAX_LABEL_SCALE = 1.15;

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ActionTileRow({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

export function ActionTile({
  icon: Icon,
  label,
  isPrimary = false,
  isDisabled,
  onPress,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const foreground = isPrimary ? 'onFill' : 'accent';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE) },
        isPrimary && styles.primaryTile,
      ]}
    >
      <Icon size={20} color={colors[foreground]} />
      <Text
        variant="label"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  label: { alignSelf: 'stretch', paddingHorizontal: 2 },
  primaryTile: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));

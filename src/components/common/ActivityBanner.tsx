import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActivityBannerProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** From 0 to 1. */
  progress?: number;
  color?: 'accentFill' | 'dangerFill';
  onPress: () => void;
}

/** A strip above the tab bar for something that runs in the background. */
export function ActivityBanner({
  icon: Icon,
  title,
  detail,
  progress,
  color = 'accentFill',
  onPress,
}: ActivityBannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={{ backgroundColor: colors[color] }}>
      <View style={styles.content}>
        <Icon size={18} color={colors.onFill} />
        <View style={styles.texts}>
          <Text variant="footnoteStrong" color="onFill">
            {title}
          </Text>
          {detail ? (
            <Text variant="footnote" color="onFill" style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </View>
        <ChevronRight size={16} color={colors.onFill} />
      </View>
      {progress !== undefined && (
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  detail: { fontVariant: ['tabular-nums'] },
  progress: {
    position: 'absolute',
    top: 0,
    height: 3,
    opacity: 0.6,
    backgroundColor: colors.onFill,
  },
}));

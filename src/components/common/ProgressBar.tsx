import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { clampValue } from '@/utils/math';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'accent' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = clampValue(progress, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADIUS.full },
}));

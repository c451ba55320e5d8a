import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createMeasurementStyle } from '@/constants/typography';
import { createStyleHook } from '@/hooks/useTheme';

import { Text } from '../common/Text';

interface AvatarProps {
  handle: string;
  size?: number;
}

/** The handle's initial in a circle. */
export function Avatar({ handle, size = 32 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initial = handle.match(/[a-z0-9]/i)?.[0] ?? '@';
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text color="accent" allowFontScaling={false} style={createMeasurementStyle(size / 2)}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentBackground,
  },
}));

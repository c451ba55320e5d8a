import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '@/constants/layout';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

const CIRCUIT_PATH =
  'M52 136 L20 84 Q12 70 22 58 L54 20 Q66 8 74 24 Q92 60 132 50 L196 30 Q212 26 212 38 ' +
  'Q212 46 202 52 L160 74 Q148 80 136 78 Q118 76 124 94 Q130 110 116 118 Q104 124 96 110 ' +
  'L86 92 Q78 80 68 86 Q58 92 64 104 L78 126 Q84 140 72 144 Q59 147 52 136 Z';
const KERB_PATH = 'M44 18.5 L47.5 14.2 Q68 -6 82 20 L84.5 24.5';

interface CircuitIllustrationProps {
  icon: LucideIcon;
}

export function CircuitIllustration({ icon: Icon }: CircuitIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden>
      <Svg width={228} height={160} viewBox="0 -4 228 160" fill="none" strokeLinejoin="round">
        <Path d={CIRCUIT_PATH} stroke={colors.border} strokeWidth={14} />
        <Path d={CIRCUIT_PATH} stroke={colors.background} strokeWidth={1.5} strokeDasharray="5 6" />
        <Path d={KERB_PATH} stroke={colors.accent} strokeWidth={4} strokeDasharray="6 5" />
      </Svg>
      <View style={styles.iconCircle}>
        <Icon size={28} color={colors.onFill} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  iconCircle: {
    position: 'absolute',
    right: 16,
    bottom: 6,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentFill,
  },
}));

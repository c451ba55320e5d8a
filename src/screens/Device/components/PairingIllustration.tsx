import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { LoggerDrawing } from './LoggerDrawing';

const OUTER_SIZE = 196;
const INNER_SIZE = 156;
const PULSE_DURATION_MS = 1400;

interface PairingIllustrationProps {
  /** Sends a ring outwards while the radio is at work. */
  isActive?: boolean;
}

/** The logger inside the rings of its radio signal. */
export function PairingIllustration({ isActive = false }: PairingIllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, styles.outerRing]}>
      {isActive && <PulseRing />}
      <View style={[styles.ring, styles.innerRing]}>
        <LoggerDrawing width={112} statusLight="success" bluetoothLight="lapA" />
      </View>
    </View>
  );
}

function PulseRing(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + progress.get() * (OUTER_SIZE / INNER_SIZE - 1) }],
  }));
  return <Animated.View style={[styles.ring, styles.pulseRing, pulseStyle]} />;
}

const useStyles = createStyleHook((colors) => ({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  outerRing: { width: OUTER_SIZE, height: OUTER_SIZE, borderWidth: 1, borderColor: colors.border },
  innerRing: { width: INNER_SIZE, height: INNER_SIZE, backgroundColor: colors.accentBackground },
  pulseRing: {
    position: 'absolute',
    width: INNER_SIZE,
    height: INNER_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));

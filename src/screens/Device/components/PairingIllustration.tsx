import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { LoggerDrawing } from './LoggerDrawing';

/** The logger inside the rings of its radio signal. */
export function PairingIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, styles.outerRing]}>
      <View style={[styles.ring, styles.innerRing]}>
        <LoggerDrawing width={112} statusLight="success" bluetoothLight="lapA" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  outerRing: { width: 196, height: 196, borderWidth: 1, borderColor: colors.border },
  innerRing: { width: 156, height: 156, backgroundColor: colors.accentBackground },
}));

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createStyleHook } from '@/hooks/useTheme';

interface OverlayProps {
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed modal layer under a sheet or a dialog. */
export function Overlay({ justifyContent, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  return (
    // iOS cannot present a modal while another is animating out, so the modal itself never animates.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent }]}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));

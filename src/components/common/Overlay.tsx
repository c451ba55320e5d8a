import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { createStyleHook } from '@/hooks/useTheme';

import { ToastView } from './ToastView';

interface OverlayProps {
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The dimmed modal layer under a sheet or a dialog. */
export function Overlay({ justifyContent, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const layer = (
    <GestureHandlerRootView
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={styles.scrim}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent }]}>
        {children}
      </KeyboardAvoidingView>
      <ToastView />
    </GestureHandlerRootView>
  );

  // On iOS a Modal is a presented view controller: closing two at once, or opening one while its
  // sibling closes, can leave one on screen that blocks every touch. It also ignores the screen's
  // orientation lock. A window overlay covers system sheets, so close it before opening one.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {layer}
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useId } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { dismissToast, type Toast, useToastStore } from '@/stores/toastStore';

import { Button } from './Button';
import { DarkTheme } from './DarkTheme';
import { Text } from './Text';

const HEADER_HEIGHT = 60;
const TONE_ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };

/** The ids of the mounted views: the app's own, then one for each open sheet or dialog. */
const useViewIds = create<string[]>(() => []);

/** A failure shows above the open sheets and dialogs; any other toast stays under them. */
function useVisibleToast(): Toast | null {
  const id = useId();
  const toast = useToastStore((state) => state.toast);
  const isVisible = useViewIds((ids) => ids.at(toast?.tone === 'danger' ? -1 : 0) === id);

  useEffect(() => {
    useViewIds.setState((ids) => [...ids, id], true);
    return () => useViewIds.setState((ids) => ids.filter((otherId) => otherId !== id), true);
  }, [id]);

  return isVisible ? toast : null;
}

/** Draws the current toast under the header, where the keyboard does not hide it. */
export function ToastView(): ReactElement | null {
  const toast = useVisibleToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const position = {
    top: insets.top + HEADER_HEIGHT,
    left: insets.left + SCREEN_MARGIN,
    right: insets.right + SCREEN_MARGIN,
  };
  const { message, tone, action } = toast;
  const Icon = TONE_ICONS[tone];
  return (
    <DarkTheme>
      <View role="status" style={[styles.toast, position]}>
        <Pressable onPress={dismissToast} style={styles.content}>
          <Icon size={20} color={DARK_COLORS[tone]} />
          <Text variant="bodyMedium" style={styles.message}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Button
            variant="plain"
            size="small"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: DARK_COLORS.raisedFill,
    borderRadius: RADIUS.md,
    backgroundColor: DARK_COLORS.fill,
    boxShadow: `0 6px 20px ${DARK_COLORS.shadow}`,
  },
  // A long action moves under the message rather than squeezing it.
  content: {
    flexGrow: 1,
    flexBasis: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  message: { flex: 1 },
});

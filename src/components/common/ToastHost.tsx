import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_COLORS } from '@/constants/colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { dismissToast, useToastStore } from '@/stores/toastStore';

import { Button } from './Button';
import { DarkTheme } from './DarkTheme';
import { Text } from './Text';

const TOAST_DURATION_MS = 5000;
const HEADER_HEIGHT = 60;
const TONE_ICONS = { success: CircleCheck, danger: CircleAlert, neutral: Info };

/** Shows the current toast under the header, where neither the keyboard nor a sheet hides it. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const Icon = TONE_ICONS[tone];
  return (
    <DarkTheme>
      <View role="status" style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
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
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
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

import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRY_OFFSET = 240;
const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** False when the children are a virtualised list, which scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!props.isVisible) return null;
  return (
    <Overlay justifyContent="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
      offsetY.set(withTiming(0));
    });

  const insetStyle = { marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom };
  return (
    <Animated.View aria-label={title} style={[styles.panel, insetStyle, offsetStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="headline">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="footnote" color="secondaryText">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon={X}
              label={t('common.close')}
              color="secondaryText"
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1, gap: 2, paddingVertical: SPACING.xs },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
}));

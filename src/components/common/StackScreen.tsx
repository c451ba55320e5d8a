import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';

/** The width that the back button and one action take from the header, with their margins. */
const HEADER_BUTTONS_WIDTH = 132;

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** A plain icon button at the right of the header. */
  action?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children scroll and pad themselves. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen under the native header, clear of the safe area insets and the keyboard. */
export function StackScreen({
  title,
  subtitle,
  action,
  footer,
  isScrollable = true,
  children,
}: StackScreenProps): ReactElement {
  const navigation = useNavigation();
  const headerHeight = useHeaderHeight();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} />,
      headerRight: action ? () => action : undefined,
    });
  }, [navigation, title, subtitle, action]);

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.screen}
      >
        <ScreenBody footer={footer} isScrollable={isScrollable}>
          {children}
        </ScreenBody>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** The footer gets a divider only while content scrolls under it. */
function ScreenBody({
  footer,
  isScrollable,
  children,
}: Pick<StackScreenProps, 'footer' | 'isScrollable' | 'children'>): ReactElement {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = isScrollable && contentHeight - viewportHeight > SPACING.lg;
  const borderTopColor = hasOverflow ? colors.border : colors.background;
  return (
    <>
      {isScrollable ? (
        <ScreenScrollView
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children}
        </ScreenScrollView>
      ) : (
        children
      )}
      {footer ? <View style={[styles.footer, { borderTopColor }]}>{footer}</View> : null}
    </>
  );
}

function HeaderTitle({
  title,
  subtitle,
}: Pick<StackScreenProps, 'title' | 'subtitle'>): ReactElement {
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const lineProps = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;
  return (
    <View style={{ maxWidth }}>
      <Text role="heading" variant="headline" {...lineProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="footnote" color="secondaryText" {...lineProps}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});

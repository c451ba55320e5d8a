import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

/** A screen's scrolling content, with the screen margins and the gap between cards. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** Also for the content container of a screen's virtualised list. */
export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

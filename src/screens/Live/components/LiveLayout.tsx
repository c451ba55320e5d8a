import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS } from '@/constants/colors';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/useIsLandscape';

interface LiveLayoutProps {
  modeSelector: ReactNode;
  status?: ReactNode;
  /** The main button. It never scrolls out of reach. */
  action?: ReactNode;
  children: ReactNode;
}

/** In landscape, the mode selector, the status and the action share one bar. */
export function LiveLayout({
  modeSelector,
  status,
  action,
  children,
}: LiveLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.layout}>
      <View style={[styles.bar, isLandscape && styles.landscapeBar]}>
        <View style={isLandscape && styles.landscapeSelector}>{modeSelector}</View>
        {status && <View style={isLandscape && styles.landscapeStatus}>{status}</View>}
        {isLandscape && action}
      </View>
      {children}
      {!isLandscape && action && <View style={styles.footer}>{action}</View>}
    </View>
  );
}

/** For the content container of the scroll view or list within the layout. */
export const liveStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
});

const styles = StyleSheet.create({
  layout: { flex: 1 },
  bar: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  landscapeBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // Without a limit, a phone lets the selector's growing segments fill the whole bar.
  landscapeSelector: { minWidth: 208, maxWidth: 240 },
  landscapeStatus: { flex: 1 },
  // Covers the content's bottom padding, so that the gap is the same whether or not it scrolls.
  footer: {
    marginTop: -SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    backgroundColor: DARK_COLORS.background,
  },
});

import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';

interface CompareLayoutProps {
  isLandscape: boolean;
  /** A change scrolls back to the charts. */
  scrollKey: string;
  selectors: ReactNode;
  summary: ReactNode;
  map: ReactNode;
  /** The sector deltas, or the stepper of the focused segment. */
  navigator: ReactNode;
  charts: ReactNode;
  details: ReactNode;
  playbackBar: ReactNode;
}

/** Keeps the map in view while the charts scroll: above them in portrait, beside them in landscape. */
export function CompareLayout({
  isLandscape,
  scrollKey,
  selectors,
  summary,
  map,
  navigator,
  charts,
  details,
  playbackBar,
}: CompareLayoutProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  // The details lie below the charts, so the first render leaves them out.
  const hasDetails = useDeferredValue(true, false);
  const scrolledKeyRef = useRef(scrollKey);
  useEffect(() => {
    if (scrolledKeyRef.current === scrollKey) return;
    scrolledKeyRef.current = scrollKey;
    scrollViewRef.current?.scrollTo({ y: 0 });
  }, [scrollKey]);

  if (isLandscape) {
    return (
      <View style={styles.columns}>
        <View style={styles.mapColumn}>
          {map}
          {playbackBar || summary || navigator}
        </View>
        <ScrollView
          ref={scrollViewRef}
          style={styles.chartColumn}
          contentContainerStyle={styles.cards}
        >
          {charts}
          {(playbackBar || summary) && navigator}
          {selectors}
          {hasDetails && details}
        </ScrollView>
      </View>
    );
  }
  return (
    <>
      <ScrollView ref={scrollViewRef} stickyHeaderIndices={[1]}>
        <View style={[styles.margins, styles.header]}>
          {selectors}
          {summary}
        </View>
        <View style={[styles.margins, styles.stickyMap]}>{map}</View>
        <View style={[styles.margins, styles.cards]}>
          {navigator}
          {charts}
          {hasDetails && details}
        </View>
      </ScrollView>
      {playbackBar && <View style={styles.footer}>{playbackBar}</View>}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  header: { paddingTop: SPACING.xs },
  stickyMap: { paddingBottom: SPACING.sm, backgroundColor: colors.background },
  cards: { gap: SPACING.sm, paddingBottom: SPACING.xl },
  footer: {
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  mapColumn: { width: '45%', gap: SPACING.xs, paddingBottom: SPACING.xs },
  chartColumn: { flex: 1 },
}));

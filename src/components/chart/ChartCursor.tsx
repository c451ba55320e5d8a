import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';
import type { Cursor } from '@/types/cursor';

import type { ChartLayout } from './chartLayout';
import { interpolateSeries } from './interpolateSeries';

const DOT_DIAMETER_PT = 11;

interface ChartCursorProps {
  cursor: Cursor;
  layout: ChartLayout;
}

/** Plain views over the plot: a change inside the SVG would make a phone redraw all of it. */
export function ChartCursor({ cursor, layout }: ChartCursorProps): ReactElement | null {
  const styles = useStyles();
  const x = useStore(cursor);
  const { plot, xDomain, yDomain, scaleX, scaleY } = layout;
  if (x < xDomain.start || x > xDomain.end) return null;
  return (
    <View testID="chartCursor" style={[styles.cursor, { transform: [{ translateX: scaleX(x) }] }]}>
      <View style={[styles.line, { top: plot.top, height: plot.bottom - plot.top }]} />
      {layout.lines.map(({ series }) => {
        const y = interpolateSeries(series, x);
        if (!(y >= yDomain.start && y <= yDomain.end)) return null;
        const style = { backgroundColor: series.color, transform: [{ translateY: scaleY(y) }] };
        return <View key={series.id} style={[styles.dot, style]} />;
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cursor: { ...StyleSheet.absoluteFill, right: undefined, width: 1, pointerEvents: 'none' },
  line: { position: 'absolute', left: -0.5, width: 1, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    top: -DOT_DIAMETER_PT / 2,
    left: -DOT_DIAMETER_PT / 2,
    width: DOT_DIAMETER_PT,
    height: DOT_DIAMETER_PT,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.full,
  },
}));

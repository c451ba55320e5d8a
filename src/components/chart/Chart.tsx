import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';

import { ChartSurface, type ChartSurfaceProps } from './ChartSurface';

export interface ChartProps extends ChartSurfaceProps {
  title?: string;
  /** Follows the title, and keeps its case. */
  titleUnit?: string;
  /** Shown above the plot, and rendered alone when the cursor moves. */
  renderReadout?: (x: number) => ReactNode;
}

function CursorReadout({
  cursor,
  renderReadout,
}: Required<Pick<ChartProps, 'cursor' | 'renderReadout'>>): ReactNode {
  return renderReadout(useStore(cursor));
}

export function Chart({
  title,
  titleUnit,
  renderReadout,
  ...surfaceProps
}: ChartProps): ReactElement {
  const { cursor } = surfaceProps;
  return (
    <View>
      <View style={title !== undefined && styles.header}>
        {title !== undefined && (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.15}
            style={styles.title}
          >
            {title}
            {titleUnit ? (
              <Text variant="footnote" color="secondaryText" style={styles.unit}>
                {`  ${titleUnit}`}
              </Text>
            ) : null}
          </Text>
        )}
        {cursor && renderReadout && <CursorReadout cursor={cursor} renderReadout={renderReadout} />}
      </View>
      <ChartSurface {...surfaceProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  unit: { fontSize: 12, lineHeight: 15, letterSpacing: 0, textTransform: 'none' },
});

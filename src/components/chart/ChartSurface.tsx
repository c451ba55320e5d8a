import { useMemo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useViewRect } from '@/hooks/useViewRect';
import type { Cursor } from '@/types/cursor';
import { clampValue } from '@/utils/math';

import { ChartCursor } from './ChartCursor';
import { computeXDomain, createChartLayout } from './chartLayout';
import { ChartPlot, type ChartDecorations } from './ChartPlot';
import type { ChartAxis, ChartRange, ChartSeries } from './chartTypes';

/** A drag that starts sideways scrubs; one that starts vertically scrolls the page. */
const SCRUB_ACTIVATION_PT = 4;
const SCROLL_ACTIVATION_PT = 12;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The plot is redrawn when any array or object here changes identity. */
export interface ChartSurfaceProps extends ChartDecorations {
  /** A series without gaps of its own takes the chart's. */
  series: ChartSeries[];
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** By default, the extent of the series. */
  xDomain?: ChartRange;
  /** Of the plot and its x axis, without the title. */
  height: number;
  accessibilityLabel: string;
  cursor?: Cursor;
  /** Called after the user has moved the cursor. */
  onScrub?: (x: number) => void;
}

/** The measured area of a chart: its plot, its cursor and the gestures that move it. */
export function ChartSurface({
  series,
  xAxis,
  yAxis,
  xDomain,
  height,
  accessibilityLabel,
  cursor,
  onScrub,
  ...decorations
}: ChartSurfaceProps): ReactElement {
  const [rect, measuringProps] = useViewRect();
  const width = rect?.width;
  const { gaps, captions } = decorations;
  const layout = useMemo(() => {
    if (width === undefined) return null;
    return createChartLayout({
      series: series.map((item) => ({ ...item, gaps: item.gaps ?? gaps })),
      xDomain: xDomain ?? computeXDomain(series),
      width,
      height,
      minYSpan: yAxis.minSpan ?? 0,
      hasXAxis: !xAxis.isHidden,
      hasYAxis: !yAxis.isHidden,
      hasCaptions: captions !== undefined,
    });
  }, [series, gaps, xDomain, width, height, xAxis, yAxis, captions]);

  function moveCursor(x: number): void {
    cursor?.setState(x);
    onScrub?.(x);
  }

  function handleTouch({ x }: { x: number }): void {
    if (layout) moveCursor(layout.scaleX.invert(x));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (!layout || !cursor) return;
    const { start, end } = layout.xDomain;
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = (direction * (end - start)) / ACCESSIBILITY_STEP_COUNT;
    moveCursor(clampValue(cursor.getState() + step, start, end));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId(`scrub:${accessibilityLabel}`)
      .runOnJS(true)
      .enabled(cursor !== undefined)
      .activeOffsetX([-SCRUB_ACTIVATION_PT, SCRUB_ACTIVATION_PT])
      .failOffsetY([-SCROLL_ACTIVATION_PT, SCROLL_ACTIVATION_PT])
      .onStart(handleTouch)
      .onUpdate(handleTouch),
    Gesture.Tap()
      .runOnJS(true)
      .enabled(cursor !== undefined)
      .maxDistance(SCROLL_ACTIVATION_PT)
      .onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS maps no trait to the role "slider", so VoiceOver would not offer the two actions.
        accessibilityRole={cursor ? 'adjustable' : 'image'}
        aria-label={accessibilityLabel}
        accessibilityActions={cursor && ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        {...measuringProps}
        style={{ height }}
      >
        {layout && <ChartPlot layout={layout} xAxis={xAxis} yAxis={yAxis} {...decorations} />}
        {layout && cursor && <ChartCursor cursor={cursor} layout={layout} />}
      </View>
    </GestureDetector>
  );
}

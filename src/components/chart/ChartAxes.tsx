import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { appendUnit } from '@/i18n/numberFormatters';
import { clampValue } from '@/utils/math';

import { createAxisTicks } from './axisTicks';
import type { ChartLayout } from './chartLayout';
import type { ChartAxis, ChartCaption } from './chartTypes';

const FONT_SIZE = 10.5;
const CHARACTER_WIDTH_PT = 6;
const X_TICK_SPACING_PT = 72;
const Y_TICK_SPACING_PT = 32;
const MIN_TEXT_GAP_PT = 3;

interface AxisProps {
  layout: ChartLayout;
  axis: ChartAxis;
}

interface TextRowProps {
  layout: ChartLayout;
  items: ChartCaption[];
  baselineY: number;
  fontFamily?: string;
}

/** Texts centred on their x, kept inside the chart. One that would overlap another is omitted. */
export function TextRow({
  layout,
  items,
  baselineY,
  fontFamily = FONTS.regular,
}: TextRowProps): ReactElement {
  const { colors } = useTheme();
  const texts: ReactElement[] = [];
  // From the right, so that the last tick, which carries the unit, is always kept.
  let freeEndX = Infinity;
  for (const { x, text } of [...items].reverse()) {
    const halfWidth = (text.length * CHARACTER_WIDTH_PT) / 2;
    const centerX = clampValue(layout.scaleX(x), halfWidth, layout.width - halfWidth);
    if (centerX + halfWidth > freeEndX) continue;
    freeEndX = centerX - halfWidth - MIN_TEXT_GAP_PT;
    texts.unshift(
      <SvgText key={x} x={centerX} y={baselineY} textAnchor="middle">
        {text}
      </SvgText>,
    );
  }
  return (
    <G fill={colors.secondaryText} fontFamily={fontFamily} fontSize={FONT_SIZE}>
      {texts}
    </G>
  );
}

export function XAxis({ layout, axis }: AxisProps): ReactElement {
  const { formatNumber } = useFormatters();
  const tickCount = Math.round((layout.plot.right - layout.plot.left) / X_TICK_SPACING_PT);
  const items = createAxisTicks(axis, layout.xDomain, tickCount, formatNumber).map(
    ({ value, text }, index, ticks) => ({
      x: value,
      text: axis.unit && index === ticks.length - 1 ? appendUnit(text, axis.unit) : text,
    }),
  );
  return <TextRow layout={layout} items={items} baselineY={layout.height - 4} />;
}

export function YAxis({ layout, axis }: AxisProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { plot, scaleY, yDomain } = layout;
  const tickCount = Math.max(2, Math.round((plot.bottom - plot.top) / Y_TICK_SPACING_PT));
  return (
    <G fill={colors.secondaryText} fontFamily={FONTS.regular} fontSize={FONT_SIZE}>
      {createAxisTicks(axis, yDomain, tickCount, formatNumber).map(({ value, text }) => (
        <G key={value} transform={`translate(0 ${scaleY(value)})`}>
          <Line x1={plot.left} x2={plot.right} y1={0} y2={0} stroke={colors.border} />
          <SvgText x={plot.left - 6} y={3.5} textAnchor="end">
            {text}
          </SvgText>
        </G>
      ))}
    </G>
  );
}

import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { appendUnit } from '@/i18n/numberFormatters';
import { clampValue } from '@/utils/math';

import { createAxisTicks, type AxisTick } from './axisTicks';
import type { ChartLayout } from './chartLayout';
import type { ChartAxis, ChartCaption } from './chartTypes';

export const AXIS_FONT_SIZE = 10.5;
const CHARACTER_WIDTH_PT = 6;
const X_TICK_SPACING_PT = 72;
const Y_TICK_SPACING_PT = 32;
const MAX_Y_TICK_LENGTH = 5;
const MIN_TEXT_GAP_PT = 2;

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
    <G fill={colors.secondaryText} fontFamily={fontFamily} fontSize={AXIS_FONT_SIZE}>
      {texts}
    </G>
  );
}

function appendUnitToLast(
  ticks: AxisTick[],
  { unit }: ChartAxis,
  maxLength = Infinity,
): AxisTick[] {
  const last = ticks[ticks.length - 1];
  const text = last && unit && appendUnit(last.text, unit);
  return text && text.length <= maxLength ? [...ticks.slice(0, -1), { ...last, text }] : ticks;
}

export function XAxis({ layout, axis }: AxisProps): ReactElement {
  const { formatNumber } = useFormatters();
  const tickCount = Math.round((layout.plot.right - layout.plot.left) / X_TICK_SPACING_PT);
  const ticks = createAxisTicks(axis, layout.xDomain, tickCount, formatNumber);
  const items = appendUnitToLast(ticks, axis).map(({ value, text }) => ({ x: value, text }));
  return <TextRow layout={layout} items={items} baselineY={layout.height - 4} />;
}

export function YAxis({ layout, axis }: AxisProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { plot, scaleY, yDomain } = layout;
  const tickCount = Math.max(2, Math.round((plot.bottom - plot.top) / Y_TICK_SPACING_PT));
  const ticks = createAxisTicks(axis, yDomain, tickCount, formatNumber);
  return (
    <G fill={colors.secondaryText} fontFamily={FONTS.regular} fontSize={AXIS_FONT_SIZE}>
      {appendUnitToLast(ticks, axis, MAX_Y_TICK_LENGTH).map(({ value, text }) => (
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

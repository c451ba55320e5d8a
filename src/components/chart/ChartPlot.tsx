import { range } from 'd3-array';
import { area, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AXIS_FONT_SIZE, TextRow, XAxis, YAxis } from './ChartAxes';
import type { ChartLayout } from './chartLayout';
import type { ChartAxis, ChartCaption, ChartMark, ChartRange } from './chartTypes';
import type { SeriesPoint } from './decimateSeries';

const FILL_OPACITY = 0.16;
const CAPTION_BASELINE_PT = 11;
const MIN_GAP_WIDTH_PT = 4;
const HATCH_SPACING_PT = 6;
/** A tenth of a point is finer than any screen's pixel. */
const PATH_DIGIT_COUNT = 1;

export interface ChartDecorations {
  /** Hatched x ranges. */
  gaps?: ChartRange[];
  /** The x values of dashed vertical lines. */
  dividers?: number[];
  captions?: ChartCaption[];
  /** One short word before the captions. */
  captionTitle?: string;
  marks?: ChartMark[];
}

interface ChartPlotProps extends ChartDecorations {
  layout: ChartLayout;
  xAxis: ChartAxis;
  yAxis: ChartAxis;
}

type SeriesLineProps = ChartLayout['lines'][number] & { layout: ChartLayout };

function hasData([, y]: SeriesPoint): boolean {
  return !Number.isNaN(y);
}

function SeriesLine({ series, points, layout: { scaleX, scaleY } }: SeriesLineProps): ReactElement {
  const { colors } = useTheme();
  const createLinePath = line<SeriesPoint>(
    ([x]) => scaleX(x),
    ([, y]) => scaleY(y),
  )
    .defined(hasData)
    .digits(PATH_DIGIT_COUNT);

  function renderArea(color: string, limitValue: (y: number) => number): ReactElement {
    const createAreaPath = area<SeriesPoint>(
      ([x]) => scaleX(x),
      scaleY(0),
      ([, y]) => scaleY(limitValue(y)),
    )
      .defined(hasData)
      .digits(PATH_DIGIT_COUNT);
    return <Path d={createAreaPath(points) ?? ''} fill={color} fillOpacity={FILL_OPACITY} />;
  }

  return (
    <G>
      {series.fill === 'solid' && renderArea(series.color, (y) => y)}
      {series.fill === 'signed' && renderArea(colors.danger, (y) => Math.max(0, y))}
      {series.fill === 'signed' && renderArea(colors.success, (y) => Math.min(0, y))}
      <Path
        testID={`series:${series.id}`}
        d={createLinePath(points) ?? ''}
        fill="none"
        stroke={series.color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {series.hasPointMarkers &&
        points
          .filter(hasData)
          .map(([x, y], index) => (
            <Circle key={index} cx={scaleX(x)} cy={scaleY(y)} r={3} fill={series.color} />
          ))}
    </G>
  );
}

function GapBand({ gap, layout }: { gap: ChartRange; layout: ChartLayout }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = layout.plot;
  const left = layout.scaleX(gap.start);
  const width = Math.max(MIN_GAP_WIDTH_PT, layout.scaleX(gap.end) - left);
  const height = bottom - top;
  const hatchPath = range(HATCH_SPACING_PT, width + height, HATCH_SPACING_PT)
    .map((offset) => {
      const startX = Math.max(0, offset - height);
      const endX = Math.min(width, offset);
      return `M${left + startX} ${top + offset - startX}L${left + endX} ${top + offset - endX}`;
    })
    .join('');
  return (
    <G testID="chartGap">
      <Rect x={left} y={top} width={width} height={height} fill={colors.fill} fillOpacity={0.6} />
      <Path d={hatchPath} stroke={colors.secondaryText} strokeOpacity={0.3} />
    </G>
  );
}

/** Everything of a chart that does not depend on the cursor. */
export const ChartPlot = memo(function ChartPlot({
  layout,
  xAxis,
  yAxis,
  gaps = [],
  dividers = [],
  captions = [],
  captionTitle,
  marks = [],
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const { plot, xDomain, scaleX, scaleY } = layout;

  function isInDomain(x: number): boolean {
    return x >= xDomain.start && x <= xDomain.end;
  }

  return (
    <Svg width={layout.width} height={layout.height}>
      {!yAxis.isHidden && <YAxis layout={layout} axis={yAxis} />}
      {!xAxis.isHidden && <XAxis layout={layout} axis={xAxis} />}
      {captionTitle && (
        <SvgText
          x={0}
          y={CAPTION_BASELINE_PT}
          fill={colors.secondaryText}
          fontFamily={FONTS.measurement}
          fontSize={AXIS_FONT_SIZE}
        >
          {captionTitle}
        </SvgText>
      )}
      <TextRow
        layout={layout}
        items={captions.filter(({ x }) => isInDomain(x))}
        baselineY={CAPTION_BASELINE_PT}
        fontFamily={FONTS.measurement}
      />
      <G stroke={colors.secondaryText} strokeOpacity={0.4} strokeDasharray="2 3">
        {dividers.filter(isInDomain).map((x) => (
          <Line key={x} x1={scaleX(x)} x2={scaleX(x)} y1={plot.top} y2={plot.bottom} />
        ))}
      </G>
      {gaps
        .filter((gap) => gap.end > xDomain.start && gap.start < xDomain.end)
        .map((gap, index) => (
          <GapBand key={index} gap={gap} layout={layout} />
        ))}
      {layout.lines.map(({ series, points }) => (
        <SeriesLine key={series.id} series={series} points={points} layout={layout} />
      ))}
      {marks
        .filter(({ x, y }) => isInDomain(x) && !Number.isNaN(y))
        .map(({ id, x, y, color, kind }) => (
          <Circle
            key={id}
            cx={scaleX(x)}
            cy={scaleY(y)}
            r={kind === 'dot' ? 4 : 3.5}
            fill={kind === 'dot' ? color : colors.card}
            stroke={kind === 'dot' ? colors.card : color}
            strokeWidth={kind === 'dot' ? 1 : 2}
          />
        ))}
    </Svg>
  );
});

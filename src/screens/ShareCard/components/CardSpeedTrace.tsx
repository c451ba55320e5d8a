import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveBasis, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { getTracePointAtDistance } from '@/analysis/trace/interpolateTrace';
import { createColorScale } from '@/components/map/colorScale';
import type { Trace } from '@/types/analysis';
import type { ViewSize } from '@/types/map';

const POINT_COUNT = 240;
const LINE_WIDTH_PT = 3;
/** The share of the height below the lowest speed, in which the fill fades out. */
const FADE_SHARE = 0.2;
const FILL_OPACITY = 0.34;

interface CardSpeedTraceProps extends ViewSize {
  trace: Trace;
}

/** Speed over distance, in the colours of the route, for which it serves as the legend. */
export const CardSpeedTrace = memo(function CardSpeedTrace({
  trace,
  width,
  height,
}: CardSpeedTraceProps): ReactElement {
  const { min, max, colors } = createColorScale('speedKmh', trace.speedKmh);
  const bottomY = height * (1 - FADE_SHARE);
  const scaleY = scaleLinear([min, max], [bottomY, LINE_WIDTH_PT]);
  const points = range(POINT_COUNT + 1).map((index): [number, number] => [
    (index / POINT_COUNT) * width,
    scaleY(getTracePointAtDistance(trace, (index / POINT_COUNT) * trace.lengthM).speedKmh),
  ]);
  const gradientProps = { gradientUnits: 'userSpaceOnUse', x1: 0, x2: 0, y2: 0 } as const;

  function renderStops(getOpacity: (fraction: number) => number): ReactElement[] {
    return colors.map((color, index) => {
      const fraction = index / (colors.length - 1);
      return (
        <Stop key={color} offset={fraction} stopColor={color} stopOpacity={getOpacity(fraction)} />
      );
    });
  }

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="speedLine" {...gradientProps} y1={bottomY}>
          {renderStops(() => 1)}
        </LinearGradient>
        <LinearGradient id="speedFill" {...gradientProps} y1={height}>
          {renderStops((fraction) => fraction * FILL_OPACITY)}
        </LinearGradient>
      </Defs>
      <Path
        d={
          area()
            .y0(height)
            .y1(([, y]) => y)
            .curve(curveBasis)(points) ?? ''
        }
        fill="url(#speedFill)"
      />
      <Path
        d={line().curve(curveBasis)(points) ?? ''}
        fill="none"
        stroke="url(#speedLine)"
        strokeWidth={LINE_WIDTH_PT}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

import { range as createRange } from 'd3-array';

import { findFasterSide } from '@/analysis/comparison/findFasterSide';
import { getTracePath } from '@/analysis/trace/interpolateTrace';
import { getPointAtDistance } from '@/analysis/track/trackGeometry';
import { subtractGaps } from '@/components/chart/decimateSeries';
import { MAP_COLORS } from '@/constants/mapColors';
import type { TrackRange } from '@/types/analysis';
import type { Comparison } from '@/types/comparison';
import type { MapPolyline } from '@/types/map';

import { DRAWING_ORDER, LAP_MAP_COLORS } from '../lapColors';
import { convertToChartRange } from './chartSeries';

/** B is wider, so that it shows at both edges of A where the lines coincide. */
const LINE_WIDTHS_PT = { a: 2.25, b: 4.75 };
const FASTER_LAP_POINT_COUNT = 900;

function listUsableRanges(range: TrackRange, unusableRanges: TrackRange[]): TrackRange[] {
  return subtractGaps(convertToChartRange(range), unusableRanges.map(convertToChartRange)).map(
    ({ start, end }) => ({ startM: start, endM: end }),
  );
}

/** Both driven lines within `range`, without their unusable stretches. */
export function createDrivenLines({ traces }: Comparison, range: TrackRange): MapPolyline[] {
  return DRAWING_ORDER.flatMap((side) =>
    listUsableRanges(range, traces[side].unusableRanges).map((usableRange, index) => ({
      id: `line:${side}:${index}`,
      points: getTracePath(traces[side], usableRange),
      color: LAP_MAP_COLORS[side],
      widthPt: LINE_WIDTHS_PT[side],
    })),
  );
}

/** The track within `range`, in the colour of the lap that is faster at each point. */
export function createFasterLapLines(
  { layout, traces, deltaCurve }: Comparison,
  range: TrackRange,
): MapPolyline[] {
  const stepM = (range.endM - range.startM) / FASTER_LAP_POINT_COUNT;
  return listUsableRanges(range, deltaCurve.unusableRanges).map(({ startM, endM }, index) => {
    const distancesM = [...createRange(startM, endM, Math.max(1, stepM)), endM];
    return {
      id: `faster:${index}`,
      points: distancesM.map((distanceM) => getPointAtDistance(layout, distanceM)),
      color: MAP_COLORS.neutralLine,
      pointColors: distancesM.map((distanceM) => {
        const side = findFasterSide(traces, distanceM);
        return side ? LAP_MAP_COLORS[side] : MAP_COLORS.neutralLine;
      }),
    };
  });
}

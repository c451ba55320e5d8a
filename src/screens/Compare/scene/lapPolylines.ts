import { range as createRange } from 'd3-array';

import { findFasterSide } from '@/analysis/comparison/findFasterSide';
import { getTracePath } from '@/analysis/trace/interpolateTrace';
import { getPointAtDistance } from '@/analysis/track/trackGeometry';
import { subtractGaps } from '@/components/chart/decimateSeries';
import { MAP_COLORS } from '@/constants/mapColors';
import type { TrackRange } from '@/types/analysis';
import { LAP_SIDES, type Comparison } from '@/types/comparison';
import type { MapPolyline } from '@/types/map';

import { LAP_MAP_COLORS } from '../lapColors';
import { convertToChartRange } from './chartSeries';

const LINE_WIDTH_PT = 3.5;
/** B is dashed over A, so that both colours stay unmixed where the lines coincide. */
const DASH_PATTERNS_PT = { a: undefined, b: [10, 12] };
const FASTER_LAP_POINT_COUNT = 900;

function listUsableRanges(range: TrackRange, unusableRanges: TrackRange[]): TrackRange[] {
  return subtractGaps(convertToChartRange(range), unusableRanges.map(convertToChartRange)).map(
    ({ start, end }) => ({ startM: start, endM: end }),
  );
}

/** Both driven lines within `range`, without their unusable stretches. */
export function createDrivenLines({ traces }: Comparison, range: TrackRange): MapPolyline[] {
  return LAP_SIDES.flatMap((side) =>
    listUsableRanges(range, traces[side].unusableRanges).map((usableRange, index) => ({
      id: `line:${side}:${index}`,
      points: getTracePath(traces[side], usableRange),
      color: LAP_MAP_COLORS[side],
      widthPt: LINE_WIDTH_PT,
      dashPatternPt: DASH_PATTERNS_PT[side],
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

import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { type ColorName, DARK_COLORS } from '@/constants/colors';

interface LoggerDrawingProps {
  width: number;
  statusLight: ColorName;
  bluetoothLight: ColorName;
}

const VIEW_WIDTH = 80;
const VIEW_HEIGHT = 50;

/** The logger's front: its button and its two lights. The case is dark in both themes. */
export function LoggerDrawing({
  width,
  statusLight,
  bluetoothLight,
}: LoggerDrawingProps): ReactElement {
  const { fill, raisedFill, card } = DARK_COLORS;
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Rect x={1} y={1} width={78} height={48} rx={13} fill={fill} stroke={raisedFill} />
      <Circle cx={25} cy={25} r={12} fill={card} stroke={raisedFill} />
      <Circle cx={52} cy={25} r={3} fill={DARK_COLORS[statusLight]} />
      <Circle cx={64} cy={25} r={3} fill={DARK_COLORS[bluetoothLight]} />
    </Svg>
  );
}

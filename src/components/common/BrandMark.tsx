import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MAP_COLORS } from '@/constants/mapColors';

const KERB_PATH = 'M768 384L640 489Q612 512 640 535L768 640';

/** The drawing of assets/mark.svg, for a dark background. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="220 212 600 600" fill="none">
      <Path d="M310 270V754" stroke={MAP_COLORS.marker} strokeWidth={104} strokeLinecap="round" />
      <Path
        d="M724 270L502 452Q430 512 502 572L724 754"
        stroke={MAP_COLORS.line}
        strokeWidth={104}
        strokeLinecap="round"
      />
      <Path d={KERB_PATH} stroke={MAP_COLORS.marker} strokeWidth={44} />
      <Path d={KERB_PATH} stroke={MAP_COLORS.red} strokeWidth={45} strokeDasharray="55.4 55.4" />
    </Svg>
  );
}

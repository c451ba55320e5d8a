import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { DARK_COLORS } from '@/constants/colors';
import { MAP_COLORS } from '@/constants/mapColors';

// The origin is the centre of the hairpin, whose straights run to the left.
const CENTRE_LINE = 'M-700 84H0A84 84 0 0 0 0 -84H-700';
const TRACK_WIDTH = 76;
const KERBS = 'M-34 40H0A40 40 0 0 0 0 -40H-35M-60 -128H-255M-110 128H-227';
const LAPS = [
  {
    color: DARK_COLORS.lapB,
    path: 'M-700 88H-150C0 88 88 72 88 0C88 -68 0 -84 -150 -84H-700',
    brakePoint: { cx: -160, cy: 88 },
  },
  {
    color: DARK_COLORS.lapA,
    path: 'M-700 109H-110C-10 109 58 64 58 0C58 -64 -30 -109 -150 -109H-700',
    brakePoint: { cx: -96, cy: 108.8 },
  },
];

/** Two laps through a hairpin with their brake points. It fits its parent. */
export function HairpinIllustration(): ReactElement {
  const { background, accentFill } = DARK_COLORS;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 400" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="glow">
          <Stop offset="0" stopColor={accentFill} stopOpacity={0.5} />
          <Stop offset="1" stopColor={accentFill} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background} stopOpacity={1} />
          <Stop offset="0.1" stopColor={background} stopOpacity={0} />
          <Stop offset="0.9" stopColor={background} stopOpacity={0} />
          <Stop offset="1" stopColor={background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Circle cx={250} cy={195} r={205} fill="url(#glow)" />
      <G transform="translate(236 168) rotate(-22)" fill="none">
        <Path d={KERBS} stroke={MAP_COLORS.marker} strokeWidth={10} />
        <Path d={KERBS} stroke={MAP_COLORS.red} strokeWidth={10.4} strokeDasharray="13 13" />
        <Path d={CENTRE_LINE} stroke={MAP_COLORS.neutralLine} strokeWidth={TRACK_WIDTH + 3} />
        <Path d={CENTRE_LINE} stroke={MAP_COLORS.band} strokeWidth={TRACK_WIDTH} />
        {LAPS.map(({ color, path, brakePoint }) => (
          <G key={color}>
            <Path d={path} stroke={color} strokeWidth={12} strokeOpacity={0.16} />
            <Path d={path} stroke={color} strokeWidth={3.5} />
            <Circle {...brakePoint} r={13} fill={color} fillOpacity={0.25} />
            <Circle {...brakePoint} r={6} fill={color} stroke={MAP_COLORS.marker} strokeWidth={2} />
          </G>
        ))}
      </G>
      <Rect x={-700} y={-1} width={1400} height={402} fill="url(#fade)" />
    </Svg>
  );
}

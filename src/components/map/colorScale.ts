import { ascending, extent, quantileSorted, range } from 'd3-array';
import { scaleLinear, scaleQuantize } from 'd3-scale';
import { interpolatePlasma } from 'd3-scale-chromatic';

import { MAP_COLORS } from '@/constants/mapColors';
import type { MetricChannel } from '@/types/recording';
import { interpolateLinear } from '@/utils/math';

/** Odd, so that zero has a colour of its own on the diverging scale. */
const COLOR_COUNT = 33;
const COLOR_FRACTIONS = range(COLOR_COUNT).map((index) => index / (COLOR_COUNT - 1));
/** The darker part of the plasma scale is invisible on the map. */
const PLASMA_START = 0.2;
const SEQUENTIAL_COLORS = COLOR_FRACTIONS.map((fraction) =>
  interpolatePlasma(interpolateLinear(PLASMA_START, 1, fraction)),
);
const DIVERGING_COLORS = COLOR_FRACTIONS.map((fraction) =>
  scaleLinear<string>([0, 0.25, 0.5, 0.75, 1], MAP_COLORS.diverging)(fraction),
);
/** Signed channels are noisy: a few spikes must not flatten the rest of the scale. */
const SIGNED_LIMIT_QUANTILE = 0.99;
const MAX_QUANTILE_VALUE_COUNT = 4000;

export interface ColorScale {
  min: number;
  max: number;
  /** Evenly spaced from `min` to `max`. */
  colors: string[];
  getColor(value: number): string;
}

function computeSymmetricDomain(values: ArrayLike<number>): [number, number] {
  const stride = Math.max(1, Math.ceil(values.length / MAX_QUANTILE_VALUE_COUNT));
  const magnitudes = range(0, values.length, stride).map((index) => Math.abs(values[index]!));
  magnitudes.sort(ascending);
  const limit = quantileSorted(magnitudes, SIGNED_LIMIT_QUANTILE) || 1;
  return [-limit, limit];
}

/** Speed gets a sequential scale, and a signed channel a diverging one centred on zero. */
export function createColorScale(channel: MetricChannel, values: ArrayLike<number>): ColorScale {
  const isSigned = channel !== 'speedKmh';
  const [min = 0, max = 0] = isSigned ? computeSymmetricDomain(values) : extent(Array.from(values));
  const colors = isSigned ? DIVERGING_COLORS : SEQUENTIAL_COLORS;
  return { min, max, colors, getColor: scaleQuantize<string>([min, max], colors) };
}

import { DARK_COLORS, type ColorName } from '@/constants/colors';
import type { LapPair } from '@/types/comparison';

export const LAP_COLOR_NAMES = { a: 'lapA', b: 'lapB' } as const satisfies LapPair<ColorName>;

export const LAP_MAP_COLORS: LapPair<string> = { a: DARK_COLORS.lapA, b: DARK_COLORS.lapB };

/** B is drawn first, so that the reference lap stays visible where the two coincide. */
export const DRAWING_ORDER = ['b', 'a'] as const;

/** `loss` is positive where B is worse than A, and NaN where it is unknown. */
export function getLossColorName(loss: number): ColorName {
  if (loss > 0) return 'danger';
  return loss < 0 ? 'success' : 'secondaryText';
}

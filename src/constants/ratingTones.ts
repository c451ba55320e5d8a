import type { SectorRating } from '@/types/analysis';

import type { Tone } from './colors';

export const RATING_TONES = {
  green: 'success',
  amber: 'warning',
  red: 'danger',
} as const satisfies Record<SectorRating, Tone>;

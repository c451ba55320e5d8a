import type { TFunction } from 'i18next';

import type { SegmentId } from '@/types/comparison';

export function getSegmentName({ kind, index }: SegmentId, t: TFunction): string {
  const number = index + 1;
  return kind === 'sector' ? t('sessions.sector.title', { number }) : t('compare.turn', { number });
}

export function getShortSegmentName({ kind, index }: SegmentId, t: TFunction): string {
  const number = index + 1;
  return kind === 'sector'
    ? t('sessions.sectorShort', { number })
    : t('compare.turnShort', { number });
}

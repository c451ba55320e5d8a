import { useTranslation } from 'react-i18next';

import { findKeyCorner } from '@/analysis/comparison/compareSegments';
import { findDifferences, type DrivingDifference } from '@/analysis/comparison/findDifferences';
import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { useFormatters } from '@/hooks/useFormatters';
import type { ComparedSegment, Comparison } from '@/types/comparison';

/** Returns one sentence on what B does differently in a sector or a corner. */
export function useSegmentExplanation(comparison: Comparison, segment: ComparedSegment): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const speed = useMetricDisplay('speedKmh');

  function describeDifference({ kind, values: { a, b }, isGain }: DrivingDifference): string {
    const amount =
      kind === 'brakePoint' || kind === 'pathLength'
        ? formatDistance(Math.abs(b - a))
        : speed.formatWithUnit(Math.abs(speed.roundValue(b) - speed.roundValue(a)));
    return t(`compare.difference.${kind}.${isGain ? 'gain' : 'loss'}`, { amount });
  }

  function describeDifferences([first, second]: DrivingDifference[]): string {
    if (!first) return t('compare.focus.noDifference');
    if (!second) return t('compare.focus.oneDifference', { first: describeDifference(first) });
    const clauses = { first: describeDifference(first), second: describeDifference(second) };
    return first.isGain === second.isGain
      ? t('compare.focus.twoDifferences', clauses)
      : t('compare.focus.opposingDifferences', clauses);
  }

  if (!comparison.isDetailed) return t('compare.focus.timesOnly');
  if (!segment.measurements.a || !segment.measurements.b) return t('compare.focus.noData');
  const corner = findKeyCorner(comparison, segment) ?? segment;
  const { a, b } = corner.measurements;
  if (!a || !b) return t('compare.focus.noData');
  const sentence = describeDifferences(findDifferences({ a, b }));
  return corner === segment
    ? sentence
    : t('compare.focus.inTurn', { number: corner.index + 1, sentence });
}

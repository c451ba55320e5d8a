import { useTranslation } from 'react-i18next';

import { findKeyCorner } from '@/analysis/comparison/compareSegments';
import { findDifferences, type DrivingDifference } from '@/analysis/comparison/findDifferences';
import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { useFormatters } from '@/hooks/useFormatters';
import type { ComparedSegment, Comparison } from '@/types/comparison';

/** Returns one sentence on what B does differently in a sector or a corner. */
export function useSegmentExplanation(comparison: Comparison, segment: ComparedSegment): string {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormatters();
  const { roundValue } = useMetricDisplay('speedKmh');

  function formatAmount({ kind, values: { a, b } }: DrivingDifference): string {
    if (kind === 'brakePoint' || kind === 'pathLength') return formatDistance(Math.abs(b - a));
    if (kind === 'averageSpeed') return formatSpeed(Math.abs(b - a), 1);
    // From the rounded speeds, so that the sentence agrees with the table.
    return formatSpeed(Math.abs(roundValue(b) - roundValue(a)));
  }

  function describeDifference(difference: DrivingDifference): string {
    const effect = difference.isGain ? 'gain' : 'loss';
    return t(`compare.difference.${difference.kind}.${effect}`, {
      amount: formatAmount(difference),
    });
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
  const corner = findKeyCorner(comparison, segment) ?? segment;
  const { a, b } = corner.measurements;
  if (!a || !b) return t('compare.focus.noData');
  const sentence = describeDifferences(findDifferences({ a, b }));
  return corner === segment
    ? sentence
    : t('compare.focus.inTurn', { number: corner.index + 1, sentence });
}

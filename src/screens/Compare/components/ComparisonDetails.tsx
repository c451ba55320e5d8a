import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/common/SectionHeader';
import type { ComparedSegment, Comparison, SegmentId } from '@/types/comparison';

import { useTableRows } from '../hooks/useTableRows';
import { getSegmentName } from '../segmentNames';
import { ComparisonTable } from './ComparisonTable';
import { SegmentChips } from './SegmentChips';

interface ComparisonDetailsProps {
  comparison: Comparison;
  focus: ComparedSegment | null;
  onFocus: (segment: SegmentId) => void;
}

/** The tables and the grid of corners under the charts. */
export function ComparisonDetails({
  comparison,
  focus,
  onFocus,
}: ComparisonDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { createSegmentRows, createLapRows } = useTableRows(comparison);
  const { corners, sectors } = comparison;
  const cornerGrid = corners.length > 0 && comparison.isDetailed && (
    <>
      <SectionHeader title={t('compare.turns.title')} detail={t('compare.turns.detail')} />
      <SegmentChips segments={corners} focus={focus} onPress={onFocus} />
    </>
  );
  if (focus) {
    return (
      <>
        <ComparisonTable title={getSegmentName(focus, t)} rows={createSegmentRows(focus)} />
        {cornerGrid}
      </>
    );
  }
  return (
    <>
      {cornerGrid}
      <SectionHeader title={t('compare.table.title')} />
      {sectors.map((sector) => (
        <ComparisonTable
          key={sector.index}
          title={getSegmentName(sector, t)}
          rows={createSegmentRows(sector)}
          onPress={() => onFocus(sector)}
        />
      ))}
      <ComparisonTable title={t('compare.map.wholeLap')} rows={createLapRows()} />
    </>
  );
}

import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findLongestUnusableRange } from '@/analysis/comparison/compareSegments';
import { Notice } from '@/components/common/Notice';
import type { TrackRange } from '@/types/analysis';
import { LAP_SIDES, type Comparison } from '@/types/comparison';

interface DataNoticesProps {
  comparison: Comparison;
  range: TrackRange;
}

/** Says why part of a lap is not drawn, or why it is drawn coarsely. */
export function DataNotices({ comparison, range }: DataNoticesProps): ReactElement {
  const { t } = useTranslation();
  const titles = LAP_SIDES.flatMap((side) => {
    const unusableRange = findLongestUnusableRange(comparison.traces[side], range);
    if (!unusableRange) return [];
    return t('compare.notice.unusableTitle', {
      side: t(`compare.side.${side}`),
      reason: t(`sessions.invalidReason.${unusableRange.reason}`),
    });
  });
  return (
    <>
      {titles.length > 0 && (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={titles.join('\n')}
          message={t('compare.notice.unusableMessage')}
        />
      )}
      {!comparison.isDetailed && <Notice icon={Info} message={t('compare.notice.lowSampleRate')} />}
    </>
  );
}

import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/QueryView';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useComparison } from '@/hooks/useComparison';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { UnreadableLapError } from '@/services/comparison/loadComparison';
import type { TrackLayout } from '@/types/analysis';
import type { LapOption, LapPair, LapSide, SegmentId } from '@/types/comparison';

import { ComparisonView } from './ComparisonView';
import { LapSelectors } from './LapSelectors';

interface ComparisonLoaderProps {
  layout: TrackLayout;
  pair: LapPair<LapOption>;
  initialFocus?: SegmentId;
  onChooseLap: (side: LapSide) => void;
}

/** Loads a pair of laps. The lap selectors stay usable while it loads and when it fails. */
export function ComparisonLoader({
  layout,
  pair,
  initialFocus,
  onChooseLap,
}: ComparisonLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { deviceControls } = useAppRuntime().adapters;
  const { getSessionErrorMessage } = useSessionLabels();
  const { data: comparison, error, refetch } = useComparison(layout, pair);
  const [focusId, setFocusId] = useState(initialFocus ?? null);
  const selectors = <LapSelectors pair={pair} onPress={onChooseLap} />;

  function handleFocus(segment: SegmentId | null): void {
    deviceControls.playHaptic('selection');
    setFocusId(segment);
  }

  function renderStatus(): ReactElement {
    if (!error) return <LoadingState />;
    if (!(error instanceof UnreadableLapError))
      return <ErrorState onRetry={() => void refetch()} />;
    return (
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('compare.unreadable.title', { side: t(`compare.side.${error.side}`) })}
        message={getSessionErrorMessage(error.cause) ?? t('common.loadFailedMessage')}
        action={{ label: t('compare.unreadable.action'), onPress: () => onChooseLap(error.side) }}
        secondaryAction={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }

  if (comparison) {
    return (
      <ComparisonView
        comparison={comparison}
        selectors={selectors}
        focusId={focusId}
        onFocus={handleFocus}
      />
    );
  }
  return (
    <ScreenScrollView>
      {selectors}
      {renderStatus()}
    </ScreenScrollView>
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findBestLap } from '@/analysis/scoring/lapStatistics';
import { ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { LapTimeLine, SectorHeadings, SectorTimesLine } from '@/components/session/LapTimes';
import { DISABLED_OPACITY, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { ScoredLap, TrackLayout } from '@/types/analysis';
import type { Session } from '@/types/session';

import { useLapPreview } from '../hooks/useLapPreview';

/** The table is not virtualised, and an endurance session has hundreds of laps. */
const MAX_LAP_COUNT = 30;

interface LapPreviewProps {
  session: Session;
  layout: TrackLayout;
}

export const LapPreview = memo(function LapPreview({
  session,
  layout,
}: LapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getSessionErrorMessage } = useSessionLabels();
  const previewQuery = useLapPreview(session, layout);
  return (
    <>
      <SectionHeader
        title={t('tracks.setup.preview')}
        detail={formatDateTime(session.startedAtMs)}
      />
      <View
        aria-busy={previewQuery.isFetching}
        style={previewQuery.isPlaceholderData && styles.outdated}
      >
        <QueryView query={previewQuery} getErrorMessage={getSessionErrorMessage}>
          {(laps) => <PreviewTable laps={laps} />}
        </QueryView>
      </View>
    </>
  );
});

function PreviewTable({ laps }: { laps: ScoredLap[] }): ReactElement {
  const { t } = useTranslation();
  const bestLap = findBestLap(laps);
  if (laps.length === 0) {
    return <Notice icon={TriangleAlert} tone="warning" message={t('tracks.setup.previewEmpty')} />;
  }
  return (
    <ListCard>
      <SectorHeadings lap={laps[0]!} />
      {laps.slice(0, MAX_LAP_COUNT).map((lap) => (
        <View key={lap.number} accessible style={styles.row}>
          <LapTimeLine lap={lap} bestLap={bestLap} />
          <SectorTimesLine lap={lap} />
        </View>
      ))}
      {laps.length > MAX_LAP_COUNT && (
        <Text variant="footnote" color="secondaryText" style={styles.row}>
          {t('tracks.setup.moreLaps', { count: laps.length - MAX_LAP_COUNT })}
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: DISABLED_OPACITY },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});

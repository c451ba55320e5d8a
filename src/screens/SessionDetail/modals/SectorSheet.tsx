import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasDetailedSampleRate } from '@/analysis/samples/sampleRate';
import { classifySectorDelta } from '@/analysis/scoring/lapStatistics';
import { computeSectorTags } from '@/analysis/scoring/tags';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { Stat, StatRow } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { RATING_TONES } from '@/constants/ratingTones';
import { useFormatters } from '@/hooks/useFormatters';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { TrackLayout } from '@/types/analysis';
import type { Lap } from '@/types/session';

import { SectorSpeedTable } from '../components/SectorSpeedTable';
import { getCompareParams, getSectorDeltaMs } from '../lapSelection';

interface SectorSummaryProps {
  scoring: SessionScoring;
  layout: TrackLayout;
  lap: Lap;
  sectorIndex: number;
}

interface SectorSheetProps extends SectorSummaryProps {
  caption: string;
  hasRecording: boolean;
  onClose: () => void;
}

export function SectorSheet({
  caption,
  hasRecording,
  onClose,
  ...summaryProps
}: SectorSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scoring, lap, sectorIndex } = summaryProps;
  const measurement = lap.measurements.sectors[sectorIndex];

  function openCompare(): void {
    onClose();
    navigation.navigate('Compare', {
      ...getCompareParams(scoring, lap),
      focus: { kind: 'sector', index: sectorIndex },
    });
  }

  return (
    <Sheet
      isVisible
      title={t('sessions.sector.title', { number: sectorIndex + 1 })}
      subtitle={caption}
      onClose={onClose}
    >
      <SectorSummary {...summaryProps} />
      {measurement && hasDetailedSampleRate(scoring.session.sampleRateHz) ? (
        <SectorSpeedTable
          lapNumber={lap.number}
          measurement={measurement}
          reference={scoring.referenceLap?.measurements.sectors[sectorIndex] ?? null}
        />
      ) : (
        <Text color="secondaryText">{t('sessions.sector.noData')}</Text>
      )}
      <Button
        variant="tinted"
        icon={GitCompareArrows}
        label={t('sessions.laps.compare')}
        isDisabled={!hasRecording}
        onPress={openCompare}
      />
    </Sheet>
  );
}

function SectorSummary({ scoring, layout, lap, sectorIndex }: SectorSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaSeconds, formatLapTime } = useFormatters();
  const { referenceLap, hasSectorTags } = scoring;
  const deltaMs = getSectorDeltaMs(scoring, lap, sectorIndex);
  const rating = deltaMs === null ? null : classifySectorDelta(deltaMs);
  const tags =
    referenceLap && hasSectorTags
      ? computeSectorTags(layout, lap.measurements, referenceLap.measurements)[sectorIndex]
      : [];
  return (
    <Card style={styles.summary}>
      <StatRow>
        <Stat
          label={t('sessions.sector.time')}
          value={formatLapTime(lap.sectorTimesMs[sectorIndex] ?? 0)}
        />
        {rating && deltaMs !== null && (
          <Stat
            label={t('sessions.sector.delta')}
            value={formatDeltaSeconds(deltaMs)}
            color={RATING_TONES[rating]}
          />
        )}
      </StatRow>
      {rating && (
        <View style={styles.tags}>
          <Badge tone={RATING_TONES[rating]} label={t(`sessions.sector.rating.${rating}`)} />
          {tags?.map((tag) => (
            <Badge key={tag} tone="accent" label={t(`tips.tag.${tag}`)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

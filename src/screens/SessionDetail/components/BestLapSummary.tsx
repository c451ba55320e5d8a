import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeConsistencyMs, computeIdealLapMs } from '@/analysis/scoring/lapStatistics';
import { Badge } from '@/components/common/Badge';
import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { createMeasurementStyle } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { SessionScoring } from '@/services/sessions/sessionScoring';

interface BestLapSummaryProps {
  scoring: SessionScoring;
}

export function BestLapSummary({ scoring }: BestLapSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatLapTime, formatSeconds } = useFormatters();
  const isNarrow = useIsNarrow();
  const idealLapMs = computeIdealLapMs(scoring.laps);
  const consistencyMs = computeConsistencyMs(scoring.laps);
  return (
    <View>
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText">
          {t('sessions.detail.bestLap')}
        </Text>
        <StandingBadge scoring={scoring} />
      </View>
      <View style={styles.line}>
        <Text
          variant="measurementHero"
          maxFontSizeMultiplier={1.1}
          style={isNarrow && styles.narrowTime}
        >
          {scoring.bestLap ? formatLapTime(scoring.bestLap.timeMs) : NO_VALUE}
        </Text>
        <View style={styles.details}>
          {idealLapMs !== null && (
            <Text variant="footnote" color="secondaryText" align="right">
              {t('sessions.detail.idealLap', { time: formatLapTime(idealLapMs) })}
            </Text>
          )}
          {consistencyMs !== null && (
            <Text variant="footnote" color="secondaryText" align="right">
              {t('sessions.detail.consistency', { spread: formatSeconds(consistencyMs) })}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

function StandingBadge({ scoring }: BestLapSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDelta } = useFormatters();
  const { bestLap, referenceLap, previousBestLap } = scoring;
  if (!bestLap || !referenceLap) return <Badge label={t('sessions.detail.noValidLap')} />;
  if (scoring.isPersonalBest) {
    const label = previousBestLap
      ? t('sessions.detail.newPersonalBest', {
          delta: formatDelta(bestLap.timeMs - previousBestLap.timeMs),
        })
      : t('sessions.detail.personalBest');
    return <Badge tone="personalBest" icon={Trophy} label={label} />;
  }
  if (bestLap.id === referenceLap.id) return null;
  const delta = formatDelta(bestLap.timeMs - referenceLap.timeMs);
  const gapKey = scoring.session.source === 'own' ? 'gapToBest' : 'gapToSenderBest';
  return <Badge label={t(`sessions.detail.${gapKey}`, { delta })} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  narrowTime: createMeasurementStyle(42),
  details: { flexGrow: 1, gap: 2 },
});

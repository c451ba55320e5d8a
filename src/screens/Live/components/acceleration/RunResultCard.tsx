import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeRunStatistics } from '@/analysis/acceleration/runStatistics';
import { TEST_DEFINITIONS } from '@/analysis/acceleration/testDefinitions';
import { Badge } from '@/components/common/Badge';
import { Card, Divider } from '@/components/common/Card';
import { Stat, StatRow } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { createMeasurementStyle } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { AccelerationRun, AccelerationRunSummary } from '@/types/acceleration';

import { RunSplits } from './RunSplits';
import { SpeedTraceChart } from './SpeedTraceChart';

interface RunResultCardProps {
  run: AccelerationRun;
  /** The vehicle's runs of the same test; it may include `run`. */
  history: AccelerationRunSummary[];
}

function roundToHundredths(timeMs: number): number {
  return Math.round(timeMs / 10) * 10;
}

function RankBadge({ run, history }: RunResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDelta } = useFormatters();
  if (run.invalidReason) {
    const label = t(`acceleration.invalidReason.${run.invalidReason}`);
    return <Badge label={label} tone="warning" icon={CircleAlert} />;
  }
  const otherRuns = computeRunStatistics(history.filter(({ id }) => id !== run.id));
  if (!otherRuns) return <Badge label={t('acceleration.firstRun')} tone="accent" />;

  // The gap agrees with the two times as they are shown.
  const deltaMs = roundToHundredths(run.resultMs) - roundToHundredths(otherRuns.bestMs);
  const delta = formatDelta(deltaMs, 2);
  return deltaMs < 0 ? (
    <Badge label={t('acceleration.newBest', { delta })} tone="personalBest" icon={Trophy} />
  ) : (
    <Badge label={t('acceleration.gapToBest', { delta })} />
  );
}

export function RunResultCard({ run, history }: RunResultCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatNumber } = formatters;
  const isStandingStart = TEST_DEFINITIONS[run.test].startKmh === 0;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <RankBadge run={run} history={history} />
        <View accessible aria-label={formatters.formatSeconds(run.resultMs)} style={styles.result}>
          <Text
            color={run.invalidReason ? 'secondaryText' : 'text'}
            allowFontScaling={false}
            style={styles.resultValue}
          >
            {formatNumber(run.resultMs / 1000, 2)}
          </Text>
          <Text variant="measurementLarge" color="secondaryText">
            {t('acceleration.secondsUnit')}
          </Text>
        </View>
        <Text variant="footnote" color="secondaryText" align="center">
          {run.invalidReason
            ? t(`acceleration.invalidExplanation.${run.invalidReason}`)
            : joinDetails([
                t(`acceleration.test.${run.test}`),
                isStandingStart && t('acceleration.noRollout'),
              ])}
        </Text>
      </View>
      <SpeedTraceChart key={run.id} trace={run.trace} />
      <RunSplits run={run} />
      <Divider />
      <StatRow>
        <Stat
          label={t('acceleration.trap')}
          value={formatters.formatSpeedValue(run.trapKmh)}
          unit={formatters.speedUnit}
        />
        <Stat
          label={t('acceleration.distance')}
          value={formatNumber(formatters.convertDistance(run.distanceM))}
          unit={formatters.distanceUnit}
        />
        <Stat label={t('acceleration.peak')} value={formatNumber(run.peakG, 2)} unit="g" />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { alignItems: 'center' },
  result: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs, marginTop: -SPACING.sm },
  resultValue: createMeasurementStyle(88),
});

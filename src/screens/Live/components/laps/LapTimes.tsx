import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { NO_VALUE, Stat } from '@/components/common/Stat';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useTelemetry } from '@/hooks/useLive';
import type { TelemetrySnapshot } from '@/services/live/LiveTelemetry';

/** The width of the screen, or of its half in landscape, that fits three times in large type. */
const MIN_WIDTH_FOR_LARGE_TYPE = 375;

interface LapTimeProps {
  label: string;
  selectTimeMs: (snapshot: TelemetrySnapshot) => number | null | undefined;
  formatTime: (timeMs: number) => string;
  color?: ColorName;
}

function LapTime({ label, selectTimeMs, formatTime, color }: LapTimeProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = useIsLandscape() ? 2 : 1;
  const hasLargeType = width / columnCount / fontScale >= MIN_WIDTH_FOR_LARGE_TYPE;
  const time = useTelemetry((snapshot) => {
    const timeMs = selectTimeMs(snapshot) ?? null;
    return timeMs === null ? null : formatTime(timeMs);
  });
  return (
    <Stat
      label={label}
      value={time ?? NO_VALUE}
      variant={hasLargeType ? 'measurementLarge' : 'measurement'}
      color={time === null ? 'secondaryText' : color}
    />
  );
}

export function LapTimes(): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatLapTime } = useFormatters();
  const isLastLapInvalid = useTelemetry(({ timing }) => Boolean(timing?.lastLap?.invalidReason));
  return (
    <Card style={styles.card}>
      <View style={styles.runningTime}>
        <LapTime
          label={t('live.thisLap')}
          selectTimeMs={({ sample, timing }) => sample && timing?.lapTimeMs}
          formatTime={formatClockTime}
        />
      </View>
      <View style={styles.finishedTime}>
        <LapTime
          label={t('live.lastLap')}
          selectTimeMs={({ timing }) => timing?.lastLap?.timeMs}
          formatTime={formatLapTime}
          color={isLastLapInvalid ? 'secondaryText' : 'text'}
        />
      </View>
      <View style={styles.finishedTime}>
        <LapTime
          label={t('live.bestLap')}
          selectTimeMs={({ timing }) => timing?.bestLapTimeMs}
          formatTime={formatLapTime}
          color="personalBest"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  runningTime: { flex: 3 },
  finishedTime: { flex: 4 },
});

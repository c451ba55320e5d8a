import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { NO_VALUE, Stat } from '@/components/common/Stat';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTelemetry } from '@/hooks/useLive';
import type { TelemetrySnapshot } from '@/services/live/LiveTelemetry';

interface LapTimeProps {
  label: string;
  selectTimeMs: (snapshot: TelemetrySnapshot) => number | null | undefined;
  formatTime: (timeMs: number) => string;
  color?: ColorName;
}

function LapTime({ label, selectTimeMs, formatTime, color }: LapTimeProps): ReactElement {
  const time = useTelemetry((snapshot) => {
    const timeMs = selectTimeMs(snapshot) ?? null;
    return timeMs === null ? null : formatTime(timeMs);
  });
  return (
    <View style={styles.column}>
      <Stat
        label={label}
        value={time ?? NO_VALUE}
        color={time === null ? 'secondaryText' : color}
      />
    </View>
  );
}

export function LapTimes(): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatLapTime } = useFormatters();
  const isLastLapInvalid = useTelemetry(({ timing }) => Boolean(timing?.lastLap?.invalidReason));
  return (
    <Card style={styles.card}>
      <LapTime
        label={t('live.thisLap')}
        selectTimeMs={({ sample, timing }) => sample && timing?.lapTimeMs}
        formatTime={formatClockTime}
      />
      <LapTime
        label={t('live.lastLap')}
        selectTimeMs={({ timing }) => timing?.lastLap?.timeMs}
        formatTime={formatLapTime}
        color={isLastLapInvalid ? 'secondaryText' : 'text'}
      />
      <LapTime
        label={t('live.bestLap')}
        selectTimeMs={({ timing }) => timing?.bestLapTimeMs}
        formatTime={formatLapTime}
        color="personalBest"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.md },
  column: { flex: 1 },
});

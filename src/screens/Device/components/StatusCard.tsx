import { type ReactElement, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';
import type { LoggerReadiness } from '@/services/logger/loggerReadiness';
import type { PairedLogger } from '@/types/logger';

import { LoggerDrawing } from './LoggerDrawing';
import { StatusMeters } from './StatusMeters';

const AGE_REFRESH_INTERVAL_MS = 30_000;

const READINESS_TONES: Record<LoggerReadiness, Tone> = {
  ready: 'success',
  recording: 'danger',
  updating: 'accent',
  storageFull: 'danger',
  batteryLow: 'warning',
  storageNearlyFull: 'warning',
  waitingForGps: 'warning',
  noVehicle: 'warning',
  disconnected: 'neutral',
};

interface StatusCardProps {
  logger: PairedLogger;
  readiness: LoggerReadiness;
}

export function StatusCard({ logger, readiness }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isStale = readiness === 'disconnected';
  const tone = READINESS_TONES[readiness];
  const age = useAge(logger.lastSeenAtMs);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.statusLine}>
            <View style={[styles.halo, { backgroundColor: colors[`${tone}Background`] }]}>
              <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
            </View>
            <Text role="heading" aria-live="polite" variant="title" style={styles.title}>
              {t(`device.readiness.${readiness}`)}
            </Text>
          </View>
          <Text variant="footnote" color="secondaryText">
            {joinDetails([
              t('device.loggerName', { serial: logger.status.serial }),
              isStale ? t('device.status.lastSeen', { age }) : t('device.status.connected'),
            ])}
          </Text>
        </View>
        {!isNarrow && (
          <LoggerDrawing
            width={68}
            statusLight={isStale ? 'raisedFill' : tone}
            bluetoothLight={isStale ? 'raisedFill' : 'lapA'}
          />
        )}
      </View>
      <Divider />
      <StatusMeters status={logger.status} isStale={isStale} />
    </Card>
  );
}

function useAge(dateMs: number): string {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useFormatters().formatAge(dateMs);
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, gap: 2 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
  halo: { padding: 3, borderRadius: RADIUS.full },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full },
});

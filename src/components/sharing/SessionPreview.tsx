import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { GeoPoint } from '@/types/geo';

import { Text } from '../common/Text';
import { TrackThumbnail } from '../map/TrackThumbnail';

interface SessionPreviewProps {
  trackName: string;
  outline: GeoPoint[];
  vehicleName: string;
  startedAtMs: number;
  lapCount: number;
  bestLapMs: number | null;
}

/** A session as its sender and its recipient see it before the transfer. */
export function SessionPreview({
  trackName,
  outline,
  vehicleName,
  startedAtMs,
  lapCount,
  bestLapMs,
}: SessionPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatLapTime } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <TrackThumbnail outline={outline} size={72} />
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {trackName}
        </Text>
        <View>
          <Text variant="footnote" color="secondaryText">
            {formatDateTime(startedAtMs)}
          </Text>
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {joinDetails([vehicleName, lapCount > 0 && t('common.lapCount', { count: lapCount })])}
          </Text>
        </View>
        {bestLapMs !== null && (
          <View style={styles.bestLap}>
            <Text variant="measurement">{formatLapTime(bestLapMs)}</Text>
            <Text variant="footnote" color="secondaryText">
              {t('sessions.list.bestLap')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  bestLap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});

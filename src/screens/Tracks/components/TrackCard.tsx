import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { TrackThumbnail } from '@/components/map/TrackThumbnail';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';
import type { TrackListItem } from '@/services/sessions/sessionOverview';

const THUMBNAIL_SIZE = 72;

interface TrackCardProps {
  track: TrackListItem;
  ignoresPress: boolean;
}

export function TrackCard({ track, ignoresPress }: TrackCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatLapTime, formatTrackLength } = useFormatters();
  const { getTrackName } = useSessionLabels();
  return (
    <Card
      style={styles.card}
      onPress={() => {
        if (!ignoresPress) navigation.navigate('TrackDetail', { trackId: track.id });
      }}
    >
      <View style={styles.row}>
        <TrackThumbnail outline={track.outline} size={THUMBNAIL_SIZE} />
        <View style={styles.mainColumn}>
          <Text variant="headline" numberOfLines={2}>
            {getTrackName(track)}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {joinDetails([
              formatTrackLength(track.lengthM),
              t('tracks.sessionCount', { count: track.sessions.length }),
            ])}
          </Text>
        </View>
        <ChevronRight size={18} color={colors.secondaryText} />
      </View>
      {track.personalBests.length > 0 && <Divider />}
      {track.personalBests.map((best) => (
        <View key={best.vehicleId} style={[styles.row, styles.bestRow]}>
          <Trophy size={16} color={colors.personalBest} />
          <Text variant="bodyMedium" numberOfLines={1} style={styles.mainColumn}>
            {best.vehicleName}
          </Text>
          <Text variant="measurement">{formatLapTime(best.timeMs)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bestRow: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  mainColumn: { flex: 1, gap: 2 },
});

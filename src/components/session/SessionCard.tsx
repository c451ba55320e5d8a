import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { NO_VALUE } from '@/components/common/Stat';
import { Text } from '@/components/common/Text';
import { TrackThumbnail } from '@/components/map/TrackThumbnail';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { joinDetails } from '@/i18n/formatters';
import type { SessionListItem } from '@/services/sessions/sessionOverview';

const THUMBNAIL_SIZE = 64;

interface SessionCardProps {
  session: SessionListItem;
  /** Within one track's list, the day replaces the track's name and outline. */
  isInTrackList?: boolean;
  ignoresPress?: boolean;
}

export function SessionCard({
  session,
  isInTrackList = false,
  ignoresPress = false,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const openSession = useOpenSession();
  const { formatDay, formatDuration, formatLapTime, formatTime } = useFormatters();
  const { getTrackName } = useSessionLabels();
  const { track, lapCount, bestLapMs, senderHandle, startedAtMs } = session;
  const origin =
    senderHandle === null
      ? [formatTime(startedAtMs), session.vehicleNameSnapshot]
      : [t('sessions.fromSender', { handle: senderHandle })];
  const extent =
    lapCount > 0 ? t('common.lapCount', { count: lapCount }) : formatDuration(session.durationS);
  // A no-break space keeps the count on the line of its noun.
  const details = joinDetails([...origin, extent.replace(' ', '\u00a0')]);
  // Beside a thumbnail, a narrow screen has no width for two columns of text.
  const isStacked = useIsNarrow() && !isInTrackList;
  const bestLapTime = (
    <Text variant="measurement" color={bestLapMs === null ? 'secondaryText' : 'text'}>
      {bestLapMs === null ? NO_VALUE : formatLapTime(bestLapMs)}
    </Text>
  );
  return (
    <Card
      style={[styles.card, isInTrackList && styles.cardWithoutThumbnail]}
      onPress={() => {
        if (!ignoresPress) openSession(session.id);
      }}
    >
      {!isInTrackList && (
        <TrackThumbnail outline={track?.outline ?? session.routeOutline} size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.mainText}>
            {isInTrackList ? formatDay(startedAtMs) : getTrackName(track)}
          </Text>
          {!isStacked && bestLapTime}
        </View>
        <View style={styles.line}>
          <Text variant="footnote" color="secondaryText" numberOfLines={3} style={styles.mainText}>
            {details}
          </Text>
          {!isStacked && <SessionStatus session={session} />}
        </View>
        {isStacked && (
          <View style={styles.line}>
            {bestLapMs !== null && bestLapTime}
            <SessionStatus session={session} />
          </View>
        )}
      </View>
    </Card>
  );
}

function SessionStatus({ session }: Pick<SessionCardProps, 'session'>): ReactElement {
  const { t } = useTranslation();
  if (session.source !== 'own') return <Badge tone="accent" label={t('sessions.received')} />;
  if (session.isPersonalBest) {
    return <Badge tone="personalBest" icon={Trophy} label={t('sessions.personalBestShort')} />;
  }
  const absenceLabel =
    session.lapCount === 0 ? t('sessions.list.noLaps') : t('sessions.list.noValidLap');
  return (
    <Text variant="footnote" color="secondaryText">
      {session.bestLapMs === null ? absenceLabel : t('sessions.list.bestLap')}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.md,
  },
  cardWithoutThumbnail: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainText: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { screenStyles } from '@/components/common/ScreenScrollView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { DeletedState } from '@/components/session/DeletedState';
import { SessionCard } from '@/components/session/SessionCard';
import { SPACING } from '@/constants/layout';
import { findTrack } from '@/database/trackRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { loadSessionOverview, type TrackListItem } from '@/services/sessions/sessionOverview';
import type { TrackLayout } from '@/types/analysis';
import type { RootScreenProps } from '@/types/navigation';

import { BestLapChart } from './components/BestLapChart';
import { TrackBests } from './components/TrackBests';
import { TrackOverview } from './components/TrackOverview';
import { type TrackModal, TrackModals } from './modals/TrackModals';

/** The sessions start below the first screenful, so the others render after the screen opens. */
const INITIAL_SESSION_COUNT = 2;

interface TrackDetailProps {
  track: TrackListItem;
  layout: TrackLayout;
}

export function TrackDetailScreen({ route }: RootScreenProps<'TrackDetail'>): ReactElement {
  const { t } = useTranslation();
  const { trackId } = route.params;
  const detailQuery = useDatabaseQuery(['trackDetail', trackId], async (context) => {
    const track = (await loadSessionOverview(context)).tracks.find(({ id }) => id === trackId);
    const layout = (await findTrack(context.database, trackId))?.layout;
    return track && layout ? { track, layout } : null;
  });
  if (detailQuery.data) return <TrackDetail {...detailQuery.data} />;
  return (
    <StackScreen title={t('tracks.detail.title')}>
      <QueryView query={detailQuery}>{() => <DeletedState subject="tracks" />}</QueryView>
    </StackScreen>
  );
}

function TrackDetail({ track, layout }: TrackDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTrackName } = useSessionLabels();
  const [openModal, setOpenModal] = useState<TrackModal | null>(null);

  const header = (
    <>
      <TrackOverview layout={layout} />
      <Button
        variant="tinted"
        icon={SlidersHorizontal}
        label={t('tracks.setup.title')}
        onPress={() => navigation.navigate('TrackSetup', { trackId: track.id })}
      />
      {track.personalBests.length > 0 && (
        <>
          <TrackBests personalBests={track.personalBests} />
          <BestLapChart track={track} />
        </>
      )}
      <SectionHeader title={t('tracks.detail.sessions')} />
    </>
  );

  return (
    <StackScreen
      isScrollable={false}
      title={getTrackName(track)}
      action={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setOpenModal('menu')}
        />
      }
    >
      <FlatList
        data={track.sessions}
        initialNumToRender={INITIAL_SESSION_COUNT}
        windowSize={7}
        contentContainerStyle={[screenStyles.content, styles.content]}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<Text color="secondaryText">{t('tracks.detail.noSessions')}</Text>}
        renderItem={({ item }) => (
          <View style={styles.session}>
            <SessionCard isInTrackList session={item} />
          </View>
        )}
      />
      <TrackModals track={track} openModal={openModal} onChange={setOpenModal} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  session: { paddingBottom: SPACING.sm },
});

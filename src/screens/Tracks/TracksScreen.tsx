import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { screenStyles } from '@/components/common/ScreenScrollView';
import { StackScreen } from '@/components/common/StackScreen';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { DeleteTrackDialog } from '@/components/session/DeleteTrackDialog';
import { useLiveAction } from '@/components/session/useLiveAction';
import { useSessionOverview } from '@/hooks/useSessionOverview';
import type { TrackListItem } from '@/services/sessions/sessionOverview';

import { TrackCard } from './components/TrackCard';

const INITIAL_TRACK_COUNT = 5;

export function TracksScreen(): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useSessionOverview();
  const liveAction = useLiveAction();
  const [trackToDelete, setTrackToDelete] = useState<TrackListItem | null>(null);
  return (
    <StackScreen title={t('tracks.title')} isScrollable={false}>
      <QueryView query={overviewQuery}>
        {({ tracks }) => (
          <FlatList
            data={tracks}
            initialNumToRender={INITIAL_TRACK_COUNT}
            contentContainerStyle={screenStyles.content}
            renderItem={({ item }) => (
              <SwipeToDelete onDelete={() => setTrackToDelete(item)}>
                {(isRevealed) => <TrackCard track={item} ignoresPress={isRevealed} />}
              </SwipeToDelete>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Route}
                title={t('tracks.emptyTitle')}
                message={t('tracks.emptyMessage')}
                action={liveAction}
              />
            }
          />
        )}
      </QueryView>
      {trackToDelete && (
        <DeleteTrackDialog
          track={trackToDelete}
          onDeleted={() => setTrackToDelete(null)}
          onCancel={() => setTrackToDelete(null)}
        />
      )}
    </StackScreen>
  );
}

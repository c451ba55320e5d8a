import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { StackScreen } from '@/components/common/StackScreen';
import { DeletedState } from '@/components/session/DeletedState';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { saveTrackSetup } from '@/services/sessions/editTrack';
import { loadSetupSource } from '@/services/sessions/layoutDrafts';
import type { RootScreenProps } from '@/types/navigation';

import { NewTrackSetup } from './components/NewTrackSetup';
import { SetupEditor } from './components/SetupEditor';

export function TrackSetupScreen({ route }: RootScreenProps<'TrackSetup'>): ReactElement {
  const { t } = useTranslation();
  const { trackId, sessionId } = route.params;
  const sourceQuery = useDatabaseQuery(['trackSetup', trackId, sessionId], (context) =>
    loadSetupSource(context, trackId, sessionId),
  );
  const { track, session = null, sessionCount = 0 } = sourceQuery.data ?? {};

  if (track) {
    return (
      <SetupEditor
        track={track}
        initialLayout={track.layout}
        previewSession={session}
        sessionCount={sessionCount}
        writeSetup={(context, setup) => saveTrackSetup(context, track.id, setup)}
      />
    );
  }
  if (session) return <NewTrackSetup session={session} />;
  return (
    <StackScreen title={t('tracks.setup.title')}>
      <QueryView query={sourceQuery}>{() => <DeletedState subject="tracks" />}</QueryView>
    </StackScreen>
  );
}

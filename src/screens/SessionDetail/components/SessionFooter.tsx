import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { Session } from '@/types/session';

import { PeaksCard } from './PeaksCard';

interface SessionFooterProps {
  session: Session;
  onEditNote: () => void;
}

export function SessionFooter({ session, onEditNote }: SessionFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, trackId, note } = session;
  const isOwn = session.source === 'own';
  return (
    <>
      <PeaksCard session={session} />
      {(isOwn || note !== '') && (
        <ListCard>
          <SettingsRow
            icon={NotebookPen}
            label={note === '' ? t('sessions.note.add') : t('sessions.note.title')}
            description={note === '' ? t('sessions.note.hint') : note}
            onPress={isOwn ? onEditNote : undefined}
          />
          {isOwn && trackId !== null && (
            <SettingsRow
              icon={SlidersHorizontal}
              label={t('tracks.setup.title')}
              description={t('tracks.setup.description')}
              onPress={() => navigation.navigate('TrackSetup', { trackId, sessionId })}
            />
          )}
        </ListCard>
      )}
    </>
  );
}

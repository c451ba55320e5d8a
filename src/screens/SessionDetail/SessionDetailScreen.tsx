import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { SessionScreenLoader } from '@/components/common/SessionScreenLoader';
import { StackScreen } from '@/components/common/StackScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { joinDetails } from '@/i18n/formatters';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { RootScreenProps } from '@/types/navigation';

import { TimedSession } from './components/TimedSession';
import { UntimedSession } from './components/UntimedSession';
import { getDefaultLap } from './lapSelection';
import { type SessionModal, SessionModals } from './modals/SessionModals';

export function SessionDetailScreen({ route }: RootScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SessionScreenLoader sessionId={route.params.sessionId} title={t('sessions.detail.title')}>
      {(scoring) => <SessionDetail scoring={scoring} />}
    </SessionScreenLoader>
  );
}

function SessionDetail({ scoring }: { scoring: SessionScoring }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getTrackName } = useSessionLabels();
  const [openModal, setOpenModal] = useState<SessionModal | null>(null);
  const { session, track } = scoring;
  const defaultLap = getDefaultLap(scoring);
  const contentProps = { scoring, onEditNote: () => setOpenModal('note') };
  return (
    <StackScreen
      isScrollable={false}
      title={getTrackName(track)}
      subtitle={joinDetails([formatDateTime(session.startedAtMs), session.vehicleNameSnapshot])}
      action={
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions')}
          onPress={() => setOpenModal('menu')}
        />
      }
    >
      {track && defaultLap ? (
        <TimedSession {...contentProps} layout={track.layout} defaultLap={defaultLap} />
      ) : (
        <UntimedSession {...contentProps} />
      )}
      <SessionModals
        session={session}
        track={track}
        openModal={openModal}
        onChange={setOpenModal}
      />
    </StackScreen>
  );
}

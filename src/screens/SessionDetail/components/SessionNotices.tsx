import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { SampleFileError } from '@/formats/sampleFile';
import type { SessionScoring } from '@/services/sessions/sessionScoring';

interface SessionNoticeProps {
  scoring: SessionScoring;
  fileFault: SampleFileError['code'] | null;
}

/** Says who sent the session, and whether its recording is unreadable. */
export function SourceNotices({ scoring, fileFault }: SessionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const handle = scoring.session.senderHandle;
  return (
    <>
      {handle !== null && (
        <Notice
          icon={Inbox}
          title={t('sessions.detail.receivedTitle', { handle })}
          message={t('sessions.detail.receivedMessage')}
        />
      )}
      {fileFault && (
        <Notice
          icon={FileX}
          tone="danger"
          title={t(`sessions.fileFault.${fileFault}`)}
          message={t('sessions.fileFault.consequence')}
        />
      )}
    </>
  );
}

/** Explains a session without laps, or offers to set up a track that is not confirmed. */
export function TrackNotice({ scoring, fileFault }: SessionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, track, laps } = scoring;
  const isOwn = session.source === 'own';
  const setupAction = {
    label: track ? t('sessions.detail.confirmTrackAction') : t('sessions.detail.placeStartLine'),
    onPress: () => navigation.navigate('TrackSetup', { trackId: track?.id, sessionId: session.id }),
  };

  if (laps.length === 0) {
    if (fileFault) return null;
    const noTrackMessage = isOwn
      ? t('sessions.detail.noTrackMessage')
      : t('sessions.detail.noTrackReceivedMessage');
    return (
      <Notice
        icon={RouteOff}
        tone="neutral"
        title={t('sessions.detail.noLapsTitle')}
        message={track ? t('sessions.detail.noCrossingMessage') : noTrackMessage}
        action={isOwn ? setupAction : undefined}
      />
    );
  }
  if (!isOwn || !track || track.isConfirmed) return null;
  return (
    <ListCard>
      <SettingsRow
        {...setupAction}
        icon={MapPin}
        description={
          track.name === ''
            ? t('sessions.detail.confirmTrackMessage')
            : t('sessions.detail.confirmLineMessage')
        }
      />
    </ListCard>
  );
}

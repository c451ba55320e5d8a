import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Lap } from '@/types/session';

import { getCompareParams } from '../lapSelection';
import { ActionTile, ActionTileRow } from './ActionTile';

interface SessionActionsProps {
  scoring: SessionScoring;
  /** The lap that Compare and Replay open with. */
  lap?: Lap;
  isDisabled: boolean;
}

export function SessionActions({ scoring, lap, isDisabled }: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionId = scoring.session.id;
  const isOwn = scoring.session.source === 'own';
  return (
    <ActionTileRow>
      {lap && (
        <ActionTile
          isPrimary
          icon={GitCompareArrows}
          label={t('sessions.detail.compare')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Compare', getCompareParams(scoring, lap))}
        />
      )}
      <ActionTile
        isPrimary={!lap}
        icon={Play}
        label={t('sessions.detail.replay')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Replay', { sessionId, lapId: lap?.id })}
      />
      {isOwn && (
        <ActionTile
          icon={ImageIcon}
          label={t('sessions.detail.shareCard')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('ShareCard', { sessionId })}
        />
      )}
      {isOwn && (
        <ActionTile
          icon={Send}
          label={t('sessions.detail.send')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('Send', { sessionId })}
        />
      )}
    </ActionTileRow>
  );
}

import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useLiveAction } from '@/components/session/useLiveAction';

interface TooFewLapsProps {
  /** A received session cannot gain laps, so it offers its replay instead. */
  receivedSessionId?: string;
}

export function TooFewLaps({ receivedSessionId }: TooFewLapsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const liveAction = useLiveAction();
  const content = receivedSessionId
    ? {
        message: t('compare.empty.receivedMessage'),
        action: {
          label: t('compare.empty.replay'),
          onPress: () => navigation.navigate('Replay', { sessionId: receivedSessionId }),
        },
      }
    : {
        message: t('compare.empty.message'),
        action: { ...liveAction, label: t('compare.empty.record') },
        secondaryAction: {
          label: t('sessions.list.import'),
          onPress: () => navigation.navigate('Import'),
        },
      };
  return (
    <ScreenScrollView>
      <EmptyState icon={GitCompareArrows} title={t('compare.empty.title')} {...content} />
    </ScreenScrollView>
  );
}

import { useNavigation } from '@react-navigation/native';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';

interface TooFewLapsProps {
  /** A received session cannot gain laps, so it offers its replay instead. */
  receivedSessionId?: string;
}

export function TooFewLaps({ receivedSessionId }: TooFewLapsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        action: {
          label: t('compare.empty.record'),
          onPress: () =>
            navigation.navigate(
              'Tabs',
              { screen: 'Live', params: { mode: 'laps' } },
              { pop: true },
            ),
        },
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

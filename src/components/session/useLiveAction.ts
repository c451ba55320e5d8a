import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import type { EmptyStateAction } from '@/components/common/EmptyState';

/** The action of an empty state that is filled by recording a session. */
export function useLiveAction(): EmptyStateAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('sessions.list.goToLive'),
    icon: Gauge,
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Live', params: { mode: 'laps' } }, { pop: true }),
  };
}

import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { LoadingState } from '@/components/common/QueryView';
import type { InboxQuery } from '@/hooks/useInbox';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSharingErrorMessage } from '@/hooks/useSharingRequest';

interface InboxStatusProps {
  query: InboxQuery;
  ownHandle: string;
  hasItems: boolean;
}

/** The loading, failed, offline or empty state: the whole screen, or a notice above the items. */
export function InboxStatus({ query, ownHandle, hasItems }: InboxStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useSharingErrorMessage();

  if (query.isPending || (query.isError && query.isFetching && !hasItems)) return <LoadingState />;
  if (query.isError) {
    const failure = {
      icon: isOnline ? TriangleAlert : WifiOff,
      tone: isOnline ? ('danger' as const) : ('neutral' as const),
      title: isOnline ? t('inbox.loadFailedTitle') : t('inbox.offlineTitle'),
      message: isOnline ? getErrorMessage(query.error) : t('inbox.offlineMessage'),
      action: { label: t('common.tryAgain'), icon: RotateCw, onPress: () => void query.refetch() },
    };
    return hasItems ? <Notice {...failure} /> : <EmptyState {...failure} />;
  }
  if (hasItems) return null;
  return (
    <EmptyState
      icon={Inbox}
      title={t('inbox.emptyTitle')}
      message={t('inbox.emptyMessage', { handle: ownHandle })}
      action={{
        label: t('inbox.emptyAction'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Sessions' }, { pop: true }),
      }}
    />
  );
}

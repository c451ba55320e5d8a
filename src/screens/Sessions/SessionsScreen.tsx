import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { TabScreen } from '@/components/common/TabScreen';
import { useLiveAction } from '@/components/session/useLiveAction';
import { InboxButton } from '@/components/sharing/InboxButton';
import { useSessionOverview } from '@/hooks/useSessionOverview';

import { SessionList } from './components/SessionList';

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const liveAction = useLiveAction();
  const overviewQuery = useSessionOverview();
  const importAction = {
    label: t('sessions.list.import'),
    onPress: () => navigation.navigate('Import'),
  };

  const headerActions = (
    <>
      <IconButton
        variant="tinted"
        icon={Route}
        label={t('tracks.title')}
        onPress={() => navigation.navigate('Tracks')}
      />
      <IconButton variant="tinted" icon={FileDown} {...importAction} />
      <InboxButton />
    </>
  );

  const emptyState = (
    <ScreenScrollView>
      <EmptyState
        icon={Flag}
        title={t('sessions.list.emptyTitle')}
        message={t('sessions.list.emptyMessage')}
        action={liveAction}
        secondaryAction={importAction}
      />
    </ScreenScrollView>
  );

  return (
    <TabScreen title={t('common.tabs.sessions')} actions={headerActions} isScrollable={false}>
      <QueryView query={overviewQuery}>
        {({ sessions }) => (sessions.length > 0 ? <SessionList sessions={sessions} /> : emptyState)}
      </QueryView>
    </TabScreen>
  );
}

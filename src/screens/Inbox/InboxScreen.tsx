import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/common/StackScreen';
import { SignInPrompt } from '@/components/sharing/SignInPrompt';
import { useAccount } from '@/hooks/useAccount';
import { formatHandle } from '@/utils/handle';

import { InboxList } from './components/InboxList';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  if (!account) {
    return (
      <StackScreen title={t('inbox.title')}>
        <SignInPrompt
          icon={Inbox}
          title={t('inbox.signedOutTitle')}
          message={t('inbox.signedOutMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('inbox.title')}
      subtitle={formatHandle(account.handle)}
      isScrollable={false}
    >
      <InboxList ownHandle={account.handle} />
    </StackScreen>
  );
}

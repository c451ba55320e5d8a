import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionScreenLoader } from '@/components/common/SessionScreenLoader';
import { StackScreen } from '@/components/common/StackScreen';
import { SignInPrompt } from '@/components/sharing/SignInPrompt';
import { useAccount } from '@/hooks/useAccount';
import type { RootScreenProps } from '@/types/navigation';

import { SendForm } from './components/SendForm';

export function SendScreen({ route }: RootScreenProps<'Send'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  if (!account) {
    return (
      <StackScreen title={t('send.title')}>
        <SignInPrompt
          icon={Send}
          title={t('send.signedOutTitle')}
          message={t('send.signedOutMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <SessionScreenLoader sessionId={route.params.sessionId} title={t('send.title')}>
      {(scoring) => <SendForm account={account} scoring={scoring} />}
    </SessionScreenLoader>
  );
}

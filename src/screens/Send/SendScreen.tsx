import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { QueryView } from '@/components/common/QueryView';
import { StackScreen } from '@/components/common/StackScreen';
import { SignInPrompt } from '@/components/sharing/SignInPrompt';
import { useAccount } from '@/hooks/useAccount';
import { useSessionScoring } from '@/hooks/useSessionScoring';
import type { RootScreenProps } from '@/types/navigation';

import { SendForm } from './components/SendForm';

export function SendScreen({ route }: RootScreenProps<'Send'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useSessionScoring(route.params.sessionId);

  if (account && query.data) return <SendForm account={account} scoring={query.data} />;
  return (
    <StackScreen title={t('send.title')}>
      <QueryView query={query}>
        {(scoring) =>
          scoring ? (
            <SignInPrompt
              icon={Send}
              title={t('send.signedOutTitle')}
              message={t('send.signedOutMessage')}
            />
          ) : (
            <ErrorState title={t('send.missingTitle')} message={t('send.missingMessage')} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}

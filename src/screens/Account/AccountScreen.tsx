import AtSign from 'lucide-react-native/icons/at-sign';
import Inbox from 'lucide-react-native/icons/inbox';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { Avatar } from '@/components/sharing/Avatar';
import { SignInPrompt } from '@/components/sharing/SignInPrompt';
import { SPACING } from '@/constants/layout';
import { useAccount } from '@/hooks/useAccount';
import type { RootScreenProps } from '@/types/navigation';
import { formatHandle } from '@/utils/handle';

import { AccountExitActions } from './components/AccountExitActions';
import { ChangeHandleForm } from './components/ChangeHandleForm';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [isChangingHandle, setIsChangingHandle] = useState(false);

  if (!account) {
    return (
      <StackScreen title={t('account.title')}>
        <SignInPrompt
          icon={UserRound}
          title={t('account.signedOutTitle')}
          message={t('account.signedOutMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('account.title')}>
      <Card style={styles.profile}>
        <Avatar handle={account.handle} size={72} />
        <Text variant="headline" align="center" selectable style={styles.handle}>
          {formatHandle(account.handle)}
        </Text>
        <Text
          variant="footnote"
          color="secondaryText"
          align="center"
          style={styles.email}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {account.email}
        </Text>
      </Card>
      <ListCard>
        <SettingsRow
          icon={AtSign}
          label={t('account.handle.change')}
          onPress={() => setIsChangingHandle(true)}
        />
        <SettingsRow
          icon={Inbox}
          label={t('inbox.title')}
          onPress={() => navigation.navigate('Inbox')}
        />
      </ListCard>
      <AccountExitActions handle={account.handle} />
      <Notice icon={ShieldCheck} message={t('account.privacy')} />
      <Sheet
        isVisible={isChangingHandle}
        title={t('account.handle.change')}
        subtitle={t('account.handle.changeMessage')}
        onClose={() => setIsChangingHandle(false)}
      >
        <ChangeHandleForm
          currentHandle={account.handle}
          onSaved={() => setIsChangingHandle(false)}
        />
      </Sheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: SPACING.xl },
  handle: { alignSelf: 'stretch', marginTop: SPACING.md },
  email: { alignSelf: 'stretch' },
});

import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/useAccount';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <SettingsRow
      leading={<IconTile icon={UserRound} size={46} />}
      label={account ? `@${account.handle}` : t('settings.signIn')}
      description={account ? account.email : t('settings.signInDescription')}
      onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
    />
  );
}

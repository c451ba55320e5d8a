import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Avatar } from '@/components/sharing/Avatar';
import { useAccount } from '@/hooks/useAccount';
import { formatHandle } from '@/utils/handle';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <SettingsRow
      leading={
        account ? (
          <Avatar handle={account.handle} size={46} />
        ) : (
          <IconTile icon={UserRound} size={46} />
        )
      }
      label={account ? formatHandle(account.handle) : t('settings.signIn')}
      description={account ? account.email : t('settings.signInDescription')}
      numberOfLines={account ? 1 : undefined}
      onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';

interface SignInPromptProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** What a screen that needs an account shows without one. */
export function SignInPrompt(props: SignInPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackScreen } from '@/components/common/StackScreen';
import { TextField } from '@/components/common/TextField';
import { useRequestField } from '@/hooks/useRequestField';
import { isValidEmail, normalizeEmail } from '@/services/sharing/accountFields';

import { useCodeRequest } from '../hooks/useCodeRequest';
import { StepIntroduction } from './StepIntroduction';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, submit, isPending } = useRequestField(useCodeRequest(onCodeSent), {
    initialText: initialEmail,
    normalize: normalizeEmail,
    validate: (email) => (isValidEmail(email) ? undefined : t('account.failure.invalidEmail')),
  });
  return (
    <StackScreen
      title={t('account.signIn')}
      footer={<Button label={t('account.email.submit')} isLoading={isPending} onPress={submit} />}
    >
      <StepIntroduction
        icon={Mail}
        heading={t('account.email.heading')}
        message={t('account.email.message')}
      />
      <TextField
        {...fieldProps}
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        hint={t('account.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        submitBehavior="submit"
      />
    </StackScreen>
  );
}

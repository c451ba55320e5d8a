import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasApiErrorCode } from '@/api/apiError';
import { Button } from '@/components/common/Button';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSharingRequest } from '@/hooks/useSharingRequest';
import { SIGN_IN_CODE_LENGTH } from '@/services/sharing/accountFields';
import type { SignInResult } from '@/services/sharing/accountService';
import { showToast } from '@/stores/toastStore';

import { useCodeRequest } from '../hooks/useCodeRequest';
import { useCountdown } from '../hooks/useCountdown';
import { CodeInput } from './CodeInput';
import { StepIntroduction } from './StepIntroduction';

const RESEND_DELAY_S = 30;

interface CodeStepProps {
  email: string;
  onSignedIn: (result: SignInResult) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [code, setCode] = useState('');
  const { remainingS, restart } = useCountdown(RESEND_DELAY_S);

  const verification = useSharingRequest(async ({ accounts }, enteredCode: string) => {
    try {
      return await accounts.signIn(email, enteredCode);
    } catch (error) {
      // After a network failure the code is still good, and stays for another attempt.
      if (hasApiErrorCode(error, 'incorrectCode', 'codeExpired')) setCode('');
      throw error;
    }
  }, onSignedIn);

  const resend = useCodeRequest(() => {
    setCode('');
    restart();
    showToast({ tone: 'success', message: t('account.code.resent') });
  });

  function changeCode(changedCode: string): void {
    if (changedCode === code) return;
    setCode(changedCode);
    verification.clearError();
    resend.clearError();
    if (changedCode.length === SIGN_IN_CODE_LENGTH) verification.start(changedCode);
  }

  return (
    <StackScreen
      title={t('account.signIn')}
      footer={
        <Button
          label={t('account.code.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.start(code)}
        />
      }
    >
      <StepIntroduction
        icon={MailOpen}
        heading={t('account.code.heading')}
        message={t('account.code.message', { email })}
      />
      <CodeInput
        code={code}
        errorMessage={verification.errorMessage ?? resend.errorMessage}
        onChange={changeCode}
      />
      <View>
        {remainingS > 0 ? (
          <Text color="secondaryText" align="center" style={styles.countdown}>
            {t('account.code.resendIn', { duration: formatDuration(remainingS) })}
          </Text>
        ) : (
          <Button
            variant="plain"
            size="small"
            label={t('account.code.resend')}
            isLoading={resend.isPending}
            onPress={() => {
              verification.clearError();
              resend.start(email);
            }}
          />
        )}
        <Button
          variant="plain"
          size="small"
          label={t('account.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md, fontVariant: ['tabular-nums'] },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInResult } from '@/services/sharing/accountService';
import { markWelcomeSeen, useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import type { RootScreenProps } from '@/types/navigation';

import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { HandleStep } from './components/HandleStep';

type Step = { name: 'email' | 'code'; email: string } | { name: 'handle'; assignedHandle: string };

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const hasSeenWelcome = useSettingsStore((settings) => settings.hasSeenWelcome);
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });

  function finishSignIn(handle: string): void {
    showToast({ tone: 'success', message: t('account.signedInAs', { handle }) });
    // Marking the welcome as seen replaces the whole stack with the tabs.
    if (!hasSeenWelcome) markWelcomeSeen();
    else if (navigation.isFocused()) navigation.goBack();
  }

  function continueAfterCode({ handle, isNewAccount }: SignInResult): void {
    if (isNewAccount) setStep({ name: 'handle', assignedHandle: handle });
    else finishSignIn(handle);
  }

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email) => setStep({ name: 'code', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={step.email}
          onSignedIn={continueAfterCode}
          onChangeEmail={() => setStep({ name: 'email', email: step.email })}
        />
      );
    case 'handle':
      return <HandleStep assignedHandle={step.assignedHandle} onDone={finishSignIn} />;
  }
}

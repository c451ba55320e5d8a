import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { StackScreen } from '@/components/common/StackScreen';
import { HandleField } from '@/components/sharing/HandleField';
import { useOwnHandleField } from '@/hooks/useOwnHandleField';

import { StepIntroduction } from './StepIntroduction';

interface HandleStepProps {
  /** The random handle that the server gave the new account. */
  assignedHandle: string;
  onDone: (handle: string) => void;
}

export function HandleStep({ assignedHandle, onDone }: HandleStepProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, submit, isPending } = useOwnHandleField('', onDone);
  return (
    <StackScreen
      title={t('account.signIn')}
      footer={<Button label={t('account.handle.submit')} isLoading={isPending} onPress={submit} />}
    >
      <StepIntroduction
        icon={AtSign}
        heading={t('account.handle.heading')}
        message={t('account.handle.message')}
      />
      <HandleField
        {...fieldProps}
        label={t('account.handle.label')}
        placeholder={t('account.handle.placeholder')}
        hint={t('account.handle.hint')}
        autoFocus
      />
      <Button
        variant="plain"
        size="small"
        label={t('account.handle.keep', { handle: assignedHandle })}
        onPress={() => onDone(assignedHandle)}
      />
    </StackScreen>
  );
}

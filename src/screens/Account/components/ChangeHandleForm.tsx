import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { HandleField } from '@/components/sharing/HandleField';
import { useOwnHandleField } from '@/hooks/useOwnHandleField';
import { showToast } from '@/stores/toastStore';

interface ChangeHandleFormProps {
  currentHandle: string;
  onSaved: () => void;
}

export function ChangeHandleForm({ currentHandle, onSaved }: ChangeHandleFormProps): ReactElement {
  const { t } = useTranslation();
  const { fieldProps, submit, isPending } = useOwnHandleField(currentHandle, (handle) => {
    showToast({ tone: 'success', message: t('account.handle.changed', { handle }) });
    onSaved();
  });
  return (
    <>
      <HandleField
        {...fieldProps}
        label={t('account.handle.label')}
        hint={t('account.handle.hint')}
        autoFocus
      />
      <Button label={t('account.handle.submit')} isLoading={isPending} onPress={submit} />
    </>
  );
}

import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useSharingErrorMessage } from '@/hooks/useSharingRequest';
import { showToast } from '@/stores/toastStore';

/** Signing out and deleting the account, each after a confirmation. */
export function AccountExitActions({ handle }: { handle: string }): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useAppRuntime().sharing;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const signOut = useAction(() => accounts.signOut());
  const deletion = useAction(() => accounts.deleteAccount().finally(closeDialog), {
    getErrorMessage: useSharingErrorMessage(),
    onSuccess: () => showToast({ tone: 'success', message: t('account.deleted') }),
  });

  return (
    <>
      <ListCard>
        <SettingsRow
          icon={LogOut}
          label={t('account.signOut')}
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
        <SettingsRow
          icon={Trash}
          label={t('account.delete')}
          hasChevron={false}
          isDestructive
          onPress={() => setOpenDialog('delete')}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={openDialog === 'signOut'}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOut')}
        onConfirm={signOut.mutate}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        isDestructive
        isLoading={deletion.isPending}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage', { handle })}
        confirmLabel={t('account.delete')}
        onConfirm={deletion.mutate}
        onCancel={closeDialog}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}

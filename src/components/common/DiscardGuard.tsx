import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  /** Must be false by the time that the screen leaves after a save. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left with unsaved changes, by any means of going back. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}

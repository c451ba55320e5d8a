import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  /** Must be false by the time that the screen leaves after a save. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left with unsaved changes, by any means of going back. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}

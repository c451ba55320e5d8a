import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

interface DeletedStateProps {
  subject: 'sessions' | 'tracks';
}

/** For a screen whose session or track was deleted from another screen. */
export function DeletedState({ subject }: DeletedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Trash}
      tone="neutral"
      title={t(`${subject}.deletedTitle`)}
      message={t(`${subject}.deletedMessage`)}
    />
  );
}

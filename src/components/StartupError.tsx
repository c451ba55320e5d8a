import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewerDatabaseError } from '@/database/migrations/migrateDatabase';

import { EmptyState } from './common/EmptyState';
import { ErrorState } from './common/ErrorState';

interface StartupErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupError({ error, onRetry }: StartupErrorProps): ReactElement {
  const { t } = useTranslation();
  if (error instanceof NewerDatabaseError) {
    return (
      <EmptyState
        icon={CircleArrowUp}
        tone="accent"
        title={t('common.newerDataTitle')}
        message={t('common.newerDataMessage')}
      />
    );
  }
  return (
    <ErrorState
      title={t('common.startFailedTitle')}
      message={t('common.startFailedMessage')}
      onRetry={onRetry}
    />
  );
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title ?? t('common.loadFailedTitle')}
      message={message ?? t('common.loadFailedMessage')}
      action={onRetry && { label: t('common.tryAgain'), icon: RotateCw, onPress: onRetry }}
    />
  );
}

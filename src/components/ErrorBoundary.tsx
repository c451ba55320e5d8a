import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './common/ErrorState';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces children that failed to render with an error state; a retry mounts them afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashState onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorState
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      onRetry={onRetry}
    />
  );
}

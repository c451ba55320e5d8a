import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Returns the user's message for an expected error; undefined gives the general one. */
  getErrorMessage?: (error: Error) => string | undefined;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error state with a retry, or its data. */
export function QueryView<Data>({
  query,
  getErrorMessage,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <ErrorState message={getErrorMessage?.(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return children(query.data);
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxl },
});

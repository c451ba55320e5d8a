import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { computeRunStatistics } from '@/analysis/acceleration/runStatistics';
import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { AccelerationRunSummary } from '@/types/acceleration';

import { liveStyles } from '../LiveLayout';
import { RunRow } from './RunRow';

interface RunHistoryProps {
  query: UseQueryResult<AccelerationRunSummary[]>;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  onOpenRun: (runId: string) => void;
}

export function RunHistory({ query, header, onOpenRun }: RunHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const runs = query.data ?? [];
  const statistics = computeRunStatistics(runs);
  const detail = statistics
    ? t('acceleration.statistics', {
        best: formatSeconds(statistics.bestMs),
        average: formatSeconds(statistics.averageMs),
      })
    : undefined;

  return (
    <FlatList
      data={runs}
      contentContainerStyle={liveStyles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title={t('acceleration.history')} detail={detail} />
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <Card>
              <Text variant="footnote" color="secondaryText" align="center">
                {t('acceleration.emptyHistory')}
              </Text>
            </Card>
          )}
        </QueryView>
      }
      renderItem={({ item: run }) => (
        <RunRow
          run={run}
          isBest={run.invalidReason === null && run.resultMs === statistics?.bestMs}
          onPress={() => onOpenRun(run.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});

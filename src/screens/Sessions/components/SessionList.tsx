import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SwipeToDelete } from '@/components/common/SwipeToDelete';
import { DeleteSessionDialog } from '@/components/session/DeleteSessionDialog';
import { SessionCard } from '@/components/session/SessionCard';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import type { SessionListItem } from '@/services/sessions/sessionOverview';

import {
  createSessionRows,
  dropObsoleteFilters,
  NO_FILTERS,
  type SessionListRow,
} from '../sessionFilters';
import { SessionFilterBar } from './SessionFilterBar';

/** The top of the first screenful; the other rows follow in batches once it is on screen. */
const INITIAL_ROW_COUNT = 6;

interface SessionListProps {
  sessions: SessionListItem[];
}

interface ListRowProps {
  row: SessionListRow;
  onDelete: (session: SessionListItem) => void;
}

/** Memoised, because the list renders its mounted rows again with each new batch. */
const ListRow = memo(function ListRow({ row, onDelete }: ListRowProps): ReactElement {
  const { formatDay } = useFormatters();
  if (row.kind === 'day') {
    return (
      <View style={styles.day}>
        <SectionHeader title={formatDay(row.dateMs)} />
      </View>
    );
  }
  return (
    <View style={styles.session}>
      <SwipeToDelete onDelete={() => onDelete(row.session)}>
        {(isRevealed) => <SessionCard session={row.session} ignoresPress={isRevealed} />}
      </SwipeToDelete>
    </View>
  );
});

export function SessionList({ sessions }: SessionListProps): ReactElement {
  const { t } = useTranslation();
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [sessionToDelete, setSessionToDelete] = useState<SessionListItem | null>(null);
  const filters = useMemo(
    () => dropObsoleteFilters(sessions, chosenFilters),
    [sessions, chosenFilters],
  );
  const rows = useMemo(() => createSessionRows(sessions, filters), [sessions, filters]);

  return (
    <>
      <SessionFilterBar sessions={sessions} filters={filters} onChange={setChosenFilters} />
      <FlatList
        data={rows}
        renderItem={({ item }) => <ListRow row={item} onDelete={setSessionToDelete} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('sessions.list.noMatchTitle')}
            message={t('sessions.list.noMatchMessage')}
            action={{
              label: t('sessions.list.clearFilters'),
              onPress: () => setChosenFilters(NO_FILTERS),
            }}
          />
        }
      />
      {sessionToDelete && (
        <DeleteSessionDialog
          session={sessionToDelete}
          track={sessionToDelete.track}
          onDeleted={() => setSessionToDelete(null)}
          onCancel={() => setSessionToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  day: { paddingBottom: SPACING.md },
  session: { paddingBottom: SPACING.sm },
});

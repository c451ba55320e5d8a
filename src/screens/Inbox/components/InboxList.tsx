import { type ReactElement, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { LoadingState } from '@/components/common/QueryView';
import { screenStyles } from '@/components/common/ScreenScrollView';
import { useInbox } from '@/hooks/useInbox';
import { useTheme } from '@/hooks/useTheme';

import { InboxItemCard } from './InboxItemCard';
import { InboxStatus } from './InboxStatus';

export function InboxList({ ownHandle }: { ownHandle: string }): ReactElement {
  const { colors } = useTheme();
  const query = useInbox();
  // A refetch after a pushed event must not show the indicator of a pull.
  const [isPulled, setIsPulled] = useState(false);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const status = <InboxStatus query={query} ownHandle={ownHandle} hasItems={items.length > 0} />;

  function refreshAfterPull(): void {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  }

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <InboxItemCard item={item} />}
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={items.length > 0 && query.isError ? status : null}
      ListEmptyComponent={status}
      ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
      onEndReached={fetchNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshAfterPull}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
    />
  );
}

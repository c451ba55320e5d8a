import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { fetchInboxPage } from '@/api/inboxApi';
import type { InboxPage } from '@/api/schemas';
import { INBOX_QUERY_KEY } from '@/stores/sharing/sharingRuntime';

import { useAccount } from './useAccount';
import { useAppRuntime } from './useAppRuntime';

export type InboxQuery = UseInfiniteQueryResult<InfiniteData<InboxPage>>;

/** The signed-in account's inbox. The sharing runtime refetches it on every pushed event. */
export function useInbox(): InboxQuery {
  const { accounts } = useAppRuntime().sharing;
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: [INBOX_QUERY_KEY, account?.userId],
    queryFn: ({ pageParam }) => fetchInboxPage(accounts.requireAuthorization().client, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: account !== null,
    // A network that blocks WebSockets delivers no events.
    refetchOnMount: 'always',
  });
}

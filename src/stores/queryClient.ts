import { QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/apiError';
import { SampleFileError } from '@/formats/sampleFile';
import { UnreadableLapError } from '@/services/comparison/loadComparison';
import type { ServiceContext } from '@/services/serviceContext';

/** The first element of the key of every query that reads the database. */
export const DATABASE_QUERY_KEY = 'database';

const UNUSED_QUERY_LIFETIME_MS = 60_000;

/** The screens explain these, and none is a fault in the app. */
const EXPLAINED_ERRORS = [ApiError, SampleFileError, UnreadableLapError];

export function createQueryClient({ database, reportError }: ServiceContext): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!EXPLAINED_ERRORS.some((errorClass) => error instanceof errorClass)) reportError(error);
      },
    }),
    defaultOptions: {
      // The data is local: it needs no network, and is stale only after a write.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribeToChanges(() => void refreshDatabaseQueries(queryClient));
  return queryClient;
}

async function refreshDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const queryKey = [DATABASE_QUERY_KEY];
  // A screen that opens later must not start from rows that predate the write.
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  // Invalidation alone keeps a first read that is in flight, whose rows may predate the write.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

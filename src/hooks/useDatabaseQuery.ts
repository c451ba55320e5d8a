import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/serviceContext';
import { DATABASE_QUERY_KEY } from '@/stores/queryClient';

import { useAppRuntime } from './useAppRuntime';

/**
 * Reads stored rows, and reads them again after every committed write. `key` must name all that
 * `read` depends on. Samples belong in a plain `useQuery`, so that a write does not decode them again.
 */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  read: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const { context } = useAppRuntime();
  return useQuery({ queryKey: [DATABASE_QUERY_KEY, ...key], queryFn: () => read(context) });
}

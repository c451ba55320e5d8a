import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ServiceContext } from '@/services/serviceContext';
import { DATABASE_QUERY_KEY } from '@/stores/queryClient';

import { useAppRuntime } from './useAppRuntime';

/** `key` must name all that `read` depends on. */
export function createDatabaseQuery<Data>(
  key: QueryKey,
  read: () => Promise<Data>,
): UseQueryOptions<Data> {
  return { queryKey: [DATABASE_QUERY_KEY, ...key], queryFn: read };
}

/**
 * Reads stored rows, and reads them again after every committed write. Samples belong in a plain
 * `useQuery`, so that a write does not decode them again.
 */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  read: (context: ServiceContext) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const { context } = useAppRuntime();
  return useQuery({ ...createDatabaseQuery(key, () => read(context)), ...options });
}

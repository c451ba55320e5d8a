import { useStore } from 'zustand';

import { listPendingSends, type PendingSend } from '@/database/sendRepository';
import type { ActiveSend } from '@/services/sharing/sendQueue';

import { useAccount } from './useAccount';
import { useAppRuntime } from './useAppRuntime';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the signed-in account's sends that are not delivered yet, the oldest first. */
export function usePendingSends(): PendingSend[] {
  const userId = useAccount()?.userId;
  const query = useDatabaseQuery(['pendingSends', userId], async ({ database }) =>
    userId ? listPendingSends(database, userId) : [],
  );
  return query.data ?? [];
}

export function useActiveSend(): ActiveSend | null {
  return useStore(useAppRuntime().sharing.sendQueue.store, (state) => state.activeSend);
}

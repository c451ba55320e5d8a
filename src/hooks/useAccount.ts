import { useStore } from 'zustand';

import type { Account } from '@/types/sharing';

import { useAppRuntime } from './useAppRuntime';

/** Returns the signed-in account, or null. */
export function useAccount(): Account | null {
  return useStore(useAppRuntime().sharing.accounts.store, (state) => state.account);
}

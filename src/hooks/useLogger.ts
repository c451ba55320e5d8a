import { useStore } from 'zustand';

import type { ConnectionSnapshot } from '@/services/logger/loggerConnection';
import type { SyncSnapshot } from '@/services/sync/syncQueue';

import { useAppRuntime } from './useAppRuntime';

export function useLoggerConnection<Value>(select: (snapshot: ConnectionSnapshot) => Value): Value {
  return useStore(useAppRuntime().logger.connection.store, select);
}

export function useLoggerSync<Value>(select: (snapshot: SyncSnapshot) => Value): Value {
  return useStore(useAppRuntime().logger.sync.store, select);
}

/** Null with no paired logger or no assignment. */
export function useAssignedVehicleId(): string | null {
  return useStore(useAppRuntime().logger.assignment.store, (snapshot) => snapshot.vehicleId);
}

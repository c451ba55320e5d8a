import type { DeviceState, LoggerStatus } from '@/types/logger';

import { isLinkUp } from './loggerConnection';

export const LOW_BATTERY_PCT = 20;
export const NEARLY_FULL_STORAGE_PCT = 90;

export type LoggerReadiness =
  | 'disconnected'
  | 'updating'
  | 'recording'
  | 'storageFull'
  | 'batteryLow'
  | 'storageNearlyFull'
  | 'waitingForGps'
  | 'noVehicle'
  | 'ready';

/** Returns the one condition that matters most to a rider who is about to go out. */
export function getLoggerReadiness(
  state: DeviceState,
  status: LoggerStatus,
  hasVehicle: boolean,
): LoggerReadiness {
  if (state === 'updating') return 'updating';
  if (!isLinkUp(state)) return 'disconnected';
  if (status.recordingSid !== null) return 'recording';
  if (status.storageUsedPct >= 100) return 'storageFull';
  if (status.batteryPct <= LOW_BATTERY_PCT) return 'batteryLow';
  if (status.storageUsedPct >= NEARLY_FULL_STORAGE_PCT) return 'storageNearlyFull';
  if (status.gpsFix !== '3d') return 'waitingForGps';
  return hasVehicle ? 'ready' : 'noVehicle';
}

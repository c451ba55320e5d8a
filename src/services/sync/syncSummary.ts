import {
  isItemFinished,
  type SyncItem,
  type SyncItemStatus,
  type SyncProblem,
  type SyncSnapshot,
} from './syncQueue';

type SyncPhase =
  | 'checking'
  | 'transferring'
  | 'analyzing'
  | 'paused'
  | 'stopped'
  /** The logger cannot list its stored sessions. */
  | 'unsupported'
  /** By a dropped link or a recording; the sync continues by itself. */
  | 'interrupted'
  | 'needsVehicle'
  | 'finished';

export interface SyncSummary {
  /** Null when there is nothing to show. */
  phase: SyncPhase | null;
  problem: SyncProblem | 'itemFailed' | null;
  /** From 0 to 1, by bytes. */
  progress: number;
  /** Of the item in transfer, counted from 1. */
  position: number;
  importedCount: number;
  /** The downloads that one answer to the vehicle prompt covers; empty until one waits for it. */
  unassignedDownloadIds: number[];
}

export function summarizeSync(snapshot: SyncSnapshot): SyncSummary {
  const { items } = snapshot;
  const totalBytes = items.reduce((sum, item) => sum + item.download.sizeBytes, 0);
  const unassignedItems = hasStatus(items, 'needsVehicle') ? items.filter(lacksVehicle) : [];
  const hasFailedItem = !snapshot.isRunning && hasStatus(items, 'failed');
  const problem = snapshot.problem ?? (hasFailedItem ? 'itemFailed' : null);
  return {
    phase: getPhase(snapshot, problem),
    problem,
    progress: totalBytes === 0 ? 0 : sumReceivedBytes(items) / totalBytes,
    position: items.findIndex(isAwaitingTransfer) + 1,
    importedCount: items.filter(({ status }) => status === 'imported').length,
    unassignedDownloadIds: unassignedItems.map(({ download }) => download.id),
  };
}

export function sumReceivedBytes(items: SyncItem[]): number {
  return items.reduce((sum, item) => sum + item.receivedBytes, 0);
}

export function isAwaitingTransfer({ status }: SyncItem): boolean {
  return status === 'waiting' || status === 'downloading';
}

function getPhase(
  { items, isRunning, isPaused }: SyncSnapshot,
  problem: SyncSummary['problem'],
): SyncPhase | null {
  if (problem) return problem === 'unsupported' ? 'unsupported' : 'stopped';
  if (isPaused) return 'paused';
  if (items.some(isAwaitingTransfer)) return isRunning ? 'transferring' : 'interrupted';
  if (hasStatus(items, 'analyzing')) return 'analyzing';
  if (hasStatus(items, 'needsVehicle')) return 'needsVehicle';
  if (items.length > 0) return 'finished';
  return isRunning ? 'checking' : null;
}

function hasStatus(items: SyncItem[], status: SyncItemStatus): boolean {
  return items.some((item) => item.status === status);
}

function lacksVehicle(item: SyncItem): boolean {
  if (item.status === 'needsVehicle') return true;
  return !isItemFinished(item) && item.download.vehicleId === null;
}

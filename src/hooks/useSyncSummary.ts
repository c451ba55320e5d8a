import { useTranslation } from 'react-i18next';

import type { SyncSnapshot } from '@/services/sync/syncQueue';
import { summarizeSync, type SyncSummary } from '@/services/sync/syncSummary';

import { useFormatters } from './useFormatters';
import { useLoggerSync } from './useLogger';

/** Coarser steps keep the estimate from flickering. */
const TIME_LEFT_STEP_S = 5;

export interface SyncDisplay extends SyncSummary, Pick<SyncSnapshot, 'items' | 'isRunning'> {
  title: string;
  /** The time left during a transfer, and the count of synced sessions otherwise. */
  detail: string | undefined;
}

export function useSyncSummary(): SyncDisplay {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const snapshot = useLoggerSync((current) => current);
  const summary = summarizeSync(snapshot);
  const { items, isRunning, remainingS } = snapshot;
  const { phase, position, importedCount } = summary;
  const total = items.length;

  function getDetail(): string | undefined {
    if (phase !== 'transferring') {
      return total > 0 ? t('device.sync.syncedCount', { done: importedCount, total }) : undefined;
    }
    if (remainingS === null) return undefined;
    const stepCount = Math.max(1, Math.round(remainingS / TIME_LEFT_STEP_S));
    return t('device.sync.timeLeft', { duration: formatDuration(stepCount * TIME_LEFT_STEP_S) });
  }

  const title = phase ? t(`device.sync.phase.${phase}`, { position, total }) : '';
  return { ...summary, items, isRunning, title, detail: getDetail() };
}

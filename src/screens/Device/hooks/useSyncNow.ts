import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { isRefusal, LoggerError } from '@/logger/loggerErrors';
import { isItemFinished } from '@/services/sync/syncQueue';
import { showToast } from '@/stores/toastStore';

/** Returns the handler of "Sync now". It shows the outcomes that the sync card does not. */
export function useSyncNow(): () => void {
  const { t } = useTranslation();
  const { sync, connection } = useAppRuntime().logger;

  async function runSync(): Promise<void> {
    const previousItems = sync.store.getState().items;
    await sync.syncNow();
    const { items, problem } = sync.store.getState();
    const isUnchanged = items.every((item) => isItemFinished(item) && previousItems.includes(item));
    if (isUnchanged && !problem && connection.store.getState().state === 'connected') {
      showToast({ message: t('device.sync.upToDate'), tone: 'success' });
    }
  }

  function getErrorMessage(error: Error): string | undefined {
    if (isRefusal(error, 'moving')) return t('device.sync.moving');
    return error instanceof LoggerError ? t('device.noResponse') : undefined;
  }

  const { mutate } = useAction(runSync, { getErrorMessage });
  return () => mutate();
}

import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { isItemFinished } from '@/services/sync/syncQueue';
import { showToast } from '@/stores/toastStore';

/** Returns the handler of "Sync now". The sync card shows every outcome but "nothing new". */
export function useSyncNow(): () => void {
  const { t } = useTranslation();
  const { sync, connection } = useAppRuntime().logger;
  const { mutate } = useAction(async () => {
    const previousItems = sync.store.getState().items;
    await sync.syncNow();
    const { items, problem } = sync.store.getState();
    const isUnchanged = items.every((item) => isItemFinished(item) && previousItems.includes(item));
    if (isUnchanged && !problem && connection.store.getState().state === 'connected') {
      showToast({ message: t('device.sync.upToDate'), tone: 'success' });
    }
  });
  return () => mutate();
}

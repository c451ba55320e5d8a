import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { LoggerError } from '@/logger/loggerErrors';
import { eraseStoredSessions, fetchErasableSessions } from '@/services/sync/loggerStorage';
import { showToast } from '@/stores/toastStore';
import type { StoredSession } from '@/types/logger';

export interface StorageCleanup {
  /** The sessions that await the user's confirmation. */
  erasableSessions: StoredSession[];
  isErasing: boolean;
  requestCleanup(): void;
  confirmCleanup(): void;
  cancelCleanup(): void;
}

export function useStorageCleanup(): StorageCleanup {
  const { t } = useTranslation();
  const { connection } = useAppRuntime().logger;

  function getErrorMessage(error: Error): string | undefined {
    return error instanceof LoggerError ? t('device.noResponse') : undefined;
  }

  const listing = useAction((context) => fetchErasableSessions(context, connection), {
    getErrorMessage,
    onSuccess(sessions) {
      if (sessions.length > 0) return;
      showToast({ message: t('device.storage.nothingToErase'), tone: 'neutral' });
    },
  });
  const erasableSessions = listing.data ?? [];
  const erasure = useAction(
    () => eraseStoredSessions(connection, erasableSessions).finally(listing.reset),
    {
      getErrorMessage,
      onSuccess: () => showToast({ message: t('device.storage.erased'), tone: 'success' }),
    },
  );
  return {
    erasableSessions,
    isErasing: erasure.isPending,
    requestCleanup: () => listing.mutate(),
    confirmCleanup: () => erasure.mutate(),
    cancelCleanup: listing.reset,
  };
}

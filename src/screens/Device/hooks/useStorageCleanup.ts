import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { LoggerError } from '@/logger/loggerErrors';
import {
  type ErasableGroup,
  eraseStoredSessions,
  fetchErasableGroups,
} from '@/services/sync/loggerStorage';
import { showToast } from '@/stores/toastStore';

export interface StorageCleanup {
  /** The group that awaits the user's confirmation. The next group follows either answer. */
  group: ErasableGroup | null;
  isErasing: boolean;
  requestCleanup(): void;
  confirmCleanup(): void;
  cancelCleanup(): void;
}

export function useStorageCleanup(): StorageCleanup {
  const { t } = useTranslation();
  const { connection } = useAppRuntime().logger;
  const [groups, setGroups] = useState<ErasableGroup[]>([]);
  const group = groups[0] ?? null;

  function dismissGroup(): void {
    setGroups((current) => current.filter((other) => other !== group));
  }

  function getErrorMessage(error: Error): string | undefined {
    return error instanceof LoggerError ? t('device.noResponse') : undefined;
  }

  const listing = useAction((context) => fetchErasableGroups(context, connection), {
    getErrorMessage,
    onSuccess(fetchedGroups) {
      setGroups(fetchedGroups);
      if (fetchedGroups.length > 0) return;
      showToast({ message: t('device.storage.nothingToErase'), tone: 'neutral' });
    },
  });
  const erasure = useAction(
    () => eraseStoredSessions(connection, group?.sessions ?? []).finally(dismissGroup),
    {
      getErrorMessage,
      onSuccess: () => showToast({ message: t('device.storage.erased'), tone: 'success' }),
    },
  );
  return {
    group,
    isErasing: erasure.isPending,
    requestCleanup: () => listing.mutate(),
    confirmCleanup: () => erasure.mutate(),
    cancelCleanup: dismissGroup,
  };
}

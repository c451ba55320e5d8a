import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';

import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { ServiceContext } from '@/services/serviceContext';
import { type TrackSetup, UnreadableSessionsError } from '@/services/sessions/editTrack';
import { showToast } from '@/stores/toastStore';

export type SetupWriter = (context: ServiceContext, setup: TrackSetup) => Promise<void>;

interface SetupSaving {
  /** Stays true after a success, while the screen leaves. */
  isSaving: boolean;
  /** From 0 to 1. A store, so that a change renders only the progress bar. */
  progress: StoreApi<number>;
  /** Above 0 when the save waits for the user to accept the loss of those sessions' laps. */
  unreadableSessionCount: number;
  saveSetup(setup: Omit<TrackSetup, 'onProgress'>): void;
  cancelSave(): void;
}

/** Leaves the screen after a successful save. */
export function useSaveSetup(writeSetup: SetupWriter): SetupSaving {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSessionErrorMessage } = useSessionLabels();
  const [progress] = useState(() => createStore<number>(() => 0));
  const saving = useAction(
    async (context, setup: TrackSetup) => {
      progress.setState(0);
      try {
        await writeSetup(context, { ...setup, onProgress: progress.setState });
      } catch (error) {
        if (error instanceof UnreadableSessionsError) return error.sessionIds.length;
        throw error;
      }
      showToast({ message: t('tracks.setup.saved'), tone: 'success' });
      return 0;
    },
    { getErrorMessage: getSessionErrorMessage },
  );

  const isSaved = saving.data === 0;
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    isSaving: saving.isPending || isSaved,
    progress,
    unreadableSessionCount: saving.data ?? 0,
    saveSetup: saving.mutate,
    cancelSave: saving.reset,
  };
}

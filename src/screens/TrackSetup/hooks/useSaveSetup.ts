import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import type { ServiceContext } from '@/services/serviceContext';
import { type TrackSetup, UnreadableSessionsError } from '@/services/sessions/editTrack';
import { showToast } from '@/stores/toastStore';

export type SetupWriter = (context: ServiceContext, setup: TrackSetup) => Promise<void>;

interface SetupSaving {
  /** From 0 to 1 once a save has started; null before, and after a failure. */
  progress: number | null;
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
  const [progress, setProgress] = useState(0);
  const saving = useAction(
    async (context, setup: TrackSetup) => {
      setProgress(0);
      try {
        // Whole percents, so that the screen renders 100 times at most.
        const onProgress = (fraction: number): void =>
          setProgress(Math.floor(fraction * 100) / 100);
        await writeSetup(context, { ...setup, onProgress });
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
    progress: saving.isPending || isSaved ? progress : null,
    unreadableSessionCount: saving.data ?? 0,
    saveSetup: saving.mutate,
    cancelSave: saving.reset,
  };
}

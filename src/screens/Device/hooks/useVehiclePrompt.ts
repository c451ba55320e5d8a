import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLoggerSync } from '@/hooks/useLogger';
import { summarizeSync } from '@/services/sync/syncSummary';

interface VehiclePrompt {
  /** Empty while the prompt is closed. */
  downloadIds: number[];
  openPrompt(downloadIds: number[]): void;
  closePrompt(): void;
}

/** The prompt opens by itself once for each download, when `canOpen` and the screen is in front. */
export function useVehiclePrompt(canOpen: boolean): VehiclePrompt {
  const isFocused = useIsFocused();
  const unassignedIds = useLoggerSync(
    useShallow((snapshot) => summarizeSync(snapshot).unassignedDownloadIds),
  );
  const [requestedIds, setRequestedIds] = useState<number[] | null>(null);
  const [askedIds, setAskedIds] = useState<number[]>([]);
  const isDue = canOpen && isFocused && unassignedIds.some((id) => !askedIds.includes(id));
  return {
    downloadIds: requestedIds ?? (isDue ? unassignedIds : []),
    openPrompt: setRequestedIds,
    closePrompt() {
      setRequestedIds(null);
      setAskedIds(unassignedIds);
    },
  };
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/adapters/deviceServices';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { type ImportPreview, importSession, previewImport } from '@/services/files/importSession';

import { useImportErrorMessage } from './useImportErrorMessage';

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'failed'; fileName: string; message: string }
  | { status: 'ready' | 'saving'; preview: ImportPreview }
  | { status: 'duplicate' | 'imported'; preview: ImportPreview; sessionId: string };

export interface ImportFlow {
  state: ImportState;
  /** Of reading or saving, from 0 to 1. */
  progress: number;
  /** A cancelled pick leaves the state as it is. */
  chooseFile(): void;
  saveSession(preview: ImportPreview, vehicleId: string): void;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const { context, adapters } = useAppRuntime();
  const getErrorMessage = useImportErrorMessage();
  const [progress, setProgress] = useState(0);

  // The screen shows a refusal in place, so this is not a `useAction`, which would add a toast.
  const reading = useMutation({
    mutationFn: (file: PickedFile) => previewImport(context, file, setProgress),
    onError: (error) => getErrorMessage(error) ?? context.reportError(error),
    gcTime: 0,
  });

  const saving = useAction(
    (_, input: { preview: ImportPreview; vehicleId: string }) =>
      importSession(context, input.preview, input.vehicleId, setProgress),
    { getErrorMessage, onSuccess: () => adapters.deviceControls.playHaptic('success') },
  );

  const picking = useAction(() => adapters.filePicker.pickFile(), {
    onSuccess(file) {
      if (!file) return;
      setProgress(0);
      saving.reset();
      reading.mutate(file);
    },
  });

  function getState(): ImportState {
    if (reading.isIdle) return { status: 'idle' };
    const fileName = reading.variables.name;
    if (reading.isPending) return { status: 'reading', fileName };
    if (reading.isError) {
      const message = getErrorMessage(reading.error) ?? t('import.error.unreadable');
      return { status: 'failed', fileName, message };
    }
    const preview = reading.data;
    if (saving.isSuccess) return { status: 'imported', preview, sessionId: saving.data };
    if (preview.duplicateSessionId !== null) {
      return { status: 'duplicate', preview, sessionId: preview.duplicateSessionId };
    }
    return { status: saving.isPending ? 'saving' : 'ready', preview };
  }

  return {
    state: getState(),
    progress,
    chooseFile: () => picking.mutate(),
    saveSession(preview, vehicleId) {
      setProgress(0);
      saving.mutate({ preview, vehicleId });
    },
  };
}

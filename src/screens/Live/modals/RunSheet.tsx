import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { QueryView } from '@/components/common/QueryView';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import {
  deleteAccelerationRun,
  findAccelerationRun,
  updateAccelerationRunNote,
} from '@/database/accelerationRunRepository';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import type { AccelerationRunSummary } from '@/types/acceleration';

import { RunResultCard } from '../components/acceleration/RunResultCard';

const MAX_NOTE_LENGTH = 120;

interface RunSheetProps {
  run: AccelerationRunSummary;
  history: AccelerationRunSummary[];
  onDeleted: () => void;
  onClose: () => void;
}

/** A stored run with its note. Closing the sheet saves the note, so typed text is never lost. */
export function RunSheet({ run, history, onDeleted, onClose }: RunSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatSeconds } = useFormatters();
  const [note, setNote] = useState(run.note);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const query = useDatabaseQuery(['accelerationRun', run.id], ({ database }) =>
    findAccelerationRun(database, run.id),
  );
  const saveNote = useAction(
    ({ database }) => updateAccelerationRunNote(database, run.id, note.trim()),
    { onSuccess: onClose },
  );
  const deleteRun = useAction(({ database }) => deleteAccelerationRun(database, run.id), {
    onSuccess: onDeleted,
  });

  function saveAndClose(): void {
    // After a failed save the user has been told, and must still be able to leave.
    if (note.trim() === run.note || saveNote.isError) onClose();
    else saveNote.mutate();
  }

  return (
    <Sheet
      isVisible
      title={t(`acceleration.test.${run.test}`)}
      subtitle={formatDateTime(run.createdAtMs)}
      onClose={saveAndClose}
    >
      <TextField
        label={t('acceleration.note')}
        placeholder={t('acceleration.notePlaceholder')}
        value={note}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        onChangeText={setNote}
        onSubmitEditing={() => saveNote.mutate()}
      />
      {note.trim() !== run.note && (
        <Button
          label={t('common.save')}
          isLoading={saveNote.isPending}
          onPress={() => saveNote.mutate()}
        />
      )}
      <QueryView query={query}>
        {(fullRun) => fullRun && <RunResultCard run={fullRun} history={history} />}
      </QueryView>
      <Button
        label={t('acceleration.delete')}
        variant="plainDestructive"
        icon={Trash}
        onPress={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t('acceleration.deleteTitle')}
        message={t('acceleration.deleteMessage', { result: formatSeconds(run.resultMs) })}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deleteRun.isPending}
        onConfirm={() => deleteRun.mutate()}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </Sheet>
  );
}

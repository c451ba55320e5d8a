import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '@/components/common/TextEntrySheet';
import { useAction } from '@/hooks/useAction';
import { MAX_NOTE_LENGTH, setSessionNote } from '@/services/sessions/editSession';
import type { Session } from '@/types/session';

interface NoteSheetProps {
  session: Session;
  onClose: () => void;
}

export function NoteSheet({ session, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const noteChange = useAction(
    (context, note: string) => setSessionNote(context, session.id, note),
    { onSuccess: onClose },
  );
  return (
    <TextEntrySheet
      title={session.note === '' ? t('sessions.note.add') : t('sessions.note.edit')}
      initialText={session.note}
      field={{
        label: t('sessions.note.title'),
        placeholder: t('sessions.note.hint'),
        maxLength: MAX_NOTE_LENGTH,
        multiline: true,
      }}
      isSaving={noteChange.isPending}
      onSave={noteChange.mutate}
      onClose={onClose}
    />
  );
}

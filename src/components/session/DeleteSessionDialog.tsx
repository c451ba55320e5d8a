import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { deleteSession } from '@/services/sessions/deleteSession';
import type { Session, TrackIdentity } from '@/types/session';

interface DeleteSessionDialogProps {
  session: Pick<Session, 'id' | 'source' | 'startedAtMs'>;
  track: TrackIdentity | null;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSessionDialog({
  session,
  track,
  onDeleted,
  onCancel,
}: DeleteSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getTrackName } = useSessionLabels();
  const deletion = useAction((context) => deleteSession(context, session.id), {
    onSuccess: onDeleted,
  });
  const values = { track: getTrackName(track), date: formatDateTime(session.startedAtMs) };
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isLoading={deletion.isPending}
      title={t('sessions.delete.title')}
      message={
        session.source === 'own'
          ? t('sessions.delete.ownMessage', values)
          : t('sessions.delete.receivedMessage', values)
      }
      confirmLabel={t('common.delete')}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    />
  );
}

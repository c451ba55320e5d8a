import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { deleteTrack } from '@/services/sessions/deleteSession';
import type { TrackListItem } from '@/services/sessions/sessionOverview';

interface DeleteTrackDialogProps {
  track: TrackListItem;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteTrackDialog({
  track,
  onDeleted,
  onCancel,
}: DeleteTrackDialogProps): ReactElement {
  const { t } = useTranslation();
  const { getTrackName } = useSessionLabels();
  const deletion = useAction((context) => deleteTrack(context, track.id), { onSuccess: onDeleted });
  const count = track.sessions.length;
  const laps = t('common.lapCount', { count: sum(track.sessions, (session) => session.lapCount) });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      isLoading={deletion.isPending}
      title={t('tracks.delete.title', { track: getTrackName(track) })}
      message={
        count === 0 ? t('tracks.delete.emptyMessage') : t('tracks.delete.message', { count, laps })
      }
      confirmLabel={t('common.delete')}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    />
  );
}

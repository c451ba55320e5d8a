import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/OptionSheet';
import { TextEntrySheet } from '@/components/common/TextEntrySheet';
import { DeleteTrackDialog } from '@/components/session/DeleteTrackDialog';
import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { MAX_TRACK_NAME_LENGTH } from '@/services/sessions/createTrack';
import { renameTrack } from '@/services/sessions/editTrack';
import type { TrackListItem } from '@/services/sessions/sessionOverview';

export type TrackModal = 'menu' | 'rename' | 'delete';

interface TrackModalsProps {
  track: TrackListItem;
  openModal: TrackModal | null;
  onChange: (modal: TrackModal | null) => void;
}

/** The track's menu, and the sheet and the dialog that it opens. */
export function TrackModals({ track, openModal, onChange }: TrackModalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTrackName } = useSessionLabels();
  const renaming = useAction((context, name: string) => renameTrack(context, track.id, name), {
    onSuccess: () => onChange(null),
  });
  return (
    <>
      <OptionSheet
        isVisible={openModal === 'menu'}
        title={getTrackName(track)}
        options={[
          { value: 'rename', icon: Pencil, label: t('tracks.detail.rename') },
          { value: 'setup', icon: SlidersHorizontal, label: t('tracks.setup.title') },
          { value: 'delete', icon: Trash, label: t('tracks.delete.action'), isDestructive: true },
        ]}
        onSelect={(action) =>
          action === 'setup'
            ? navigation.navigate('TrackSetup', { trackId: track.id })
            : onChange(action)
        }
        onClose={() => onChange(null)}
      />
      {openModal === 'rename' && (
        <TextEntrySheet
          title={t('tracks.detail.rename')}
          initialText={track.name}
          field={{
            label: t('tracks.name'),
            placeholder: getTrackName({ ...track, name: '' }),
            maxLength: MAX_TRACK_NAME_LENGTH,
            autoCapitalize: 'words',
          }}
          isSaving={renaming.isPending}
          onSave={renaming.mutate}
          onClose={() => onChange(null)}
        />
      )}
      {openModal === 'delete' && (
        <DeleteTrackDialog
          track={track}
          onDeleted={() => navigation.goBack()}
          onCancel={() => onChange(null)}
        />
      )}
    </>
  );
}

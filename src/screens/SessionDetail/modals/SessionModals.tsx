import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/common/OptionSheet';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { VehiclePickerSheet } from '@/components/common/VehiclePickerSheet';
import { ExportSheet } from '@/components/export/ExportSheet';
import { DeleteSessionDialog } from '@/components/session/DeleteSessionDialog';
import { useAction } from '@/hooks/useAction';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { setSessionVehicle } from '@/services/sessions/editSession';
import type { Session, Track } from '@/types/session';

import { MoveSessionSheet } from './MoveSessionSheet';
import { NoteSheet } from './NoteSheet';

export type SessionModal = 'menu' | 'note' | 'vehicle' | 'move' | 'export' | 'delete';

type MenuAction = Exclude<SessionModal, 'menu'> | 'trackSetup';

interface SessionModalsProps {
  session: Session;
  track: Track | null;
  openModal: SessionModal | null;
  onChange: (modal: SessionModal | null) => void;
}

/** The session's menu, and the sheets and the dialog that it opens. */
export function SessionModals({
  session,
  track,
  openModal,
  onChange,
}: SessionModalsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSessionErrorMessage, getTrackName } = useSessionLabels();
  const menuOptions = useMenuOptions(session);
  const vehicleChange = useAction(
    (context, vehicleId: string) => setSessionVehicle(context, session.id, vehicleId),
    { getErrorMessage: getSessionErrorMessage },
  );

  function closeModal(): void {
    onChange(null);
  }

  function handleMenuAction(action: MenuAction): void {
    if (action !== 'trackSetup') onChange(action);
    else navigation.navigate('TrackSetup', { trackId: track?.id, sessionId: session.id });
  }

  return (
    <>
      <OptionSheet
        isVisible={openModal === 'menu'}
        title={getTrackName(track)}
        options={menuOptions}
        onSelect={handleMenuAction}
        onClose={closeModal}
      />
      <VehiclePickerSheet
        isVisible={openModal === 'vehicle'}
        title={t('sessions.menu.changeVehicle')}
        selectedVehicleId={session.vehicleId}
        onSelect={vehicleChange.mutate}
        onClose={closeModal}
      />
      <ExportSheet sessionId={session.id} isVisible={openModal === 'export'} onClose={closeModal} />
      {openModal === 'note' && <NoteSheet session={session} onClose={closeModal} />}
      {openModal === 'move' && <MoveSessionSheet session={session} onClose={closeModal} />}
      {openModal === 'delete' && (
        <DeleteSessionDialog
          session={session}
          track={track}
          onDeleted={() => navigation.goBack()}
          onCancel={closeModal}
        />
      )}
    </>
  );
}

function useMenuOptions(session: Session): SheetOption<MenuAction>[] {
  const { t } = useTranslation();
  const editOptions: SheetOption<MenuAction>[] = [
    {
      value: 'note',
      icon: NotebookPen,
      label: session.note === '' ? t('sessions.note.add') : t('sessions.note.edit'),
    },
    {
      value: 'vehicle',
      icon: VEHICLE_ICONS[session.vehicleTypeSnapshot],
      label: t('sessions.menu.changeVehicle'),
    },
    { value: 'move', icon: Route, label: t('sessions.menu.moveToTrack') },
    { value: 'trackSetup', icon: SlidersHorizontal, label: t('tracks.setup.title') },
  ];
  return [
    ...(session.source === 'own' ? editOptions : []),
    { value: 'export', icon: FileUp, label: t('sessions.menu.export') },
    { value: 'delete', icon: Trash, label: t('sessions.delete.action'), isDestructive: true },
  ];
}

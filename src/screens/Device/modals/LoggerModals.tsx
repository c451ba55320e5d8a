import Eraser from 'lucide-react-native/icons/eraser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { OptionSheet } from '@/components/common/OptionSheet';
import { VehiclePickerSheet } from '@/components/common/VehiclePickerSheet';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import { useAssignedVehicleId, useLoggerConnection } from '@/hooks/useLogger';

import { formatSerial } from '../formatSerial';
import type { StorageCleanup } from '../hooks/useStorageCleanup';

export type LoggerModal = 'menu' | 'vehicle' | 'unpair';

interface LoggerModalsProps {
  serial: string;
  openModal: LoggerModal | null;
  cleanup: StorageCleanup;
  onChange: (modal: LoggerModal | null) => void;
  onSyncNow: () => void;
}

export function LoggerModals(props: LoggerModalsProps): ReactElement {
  const { serial, openModal, cleanup, onChange, onSyncNow } = props;
  const { t } = useTranslation();
  const { connection, assignment } = useAppRuntime().logger;
  const state = useLoggerConnection((snapshot) => snapshot.state);
  const assignedVehicleId = useAssignedVehicleId();
  const assign = useAction((_context, vehicleId: string) => assignment.assignVehicle(vehicleId));
  const unpair = useAction(() => connection.unpairLogger());
  const closeModal = (): void => onChange(null);
  const isDisabled = state !== 'connected';
  const menuActions = {
    sync: onSyncNow,
    freeUp: cleanup.requestCleanup,
    unpair: () => onChange('unpair'),
  };
  return (
    <>
      <OptionSheet
        isVisible={openModal === 'menu'}
        title={t('device.loggerName', { serial })}
        options={[
          { value: 'sync', icon: RefreshCw, label: t('device.sync.syncNow'), isDisabled },
          {
            value: 'freeUp',
            icon: Eraser,
            label: t('device.storage.freeUp'),
            description: t('device.storage.freeUpDescription'),
            isDisabled,
          },
          {
            value: 'unpair',
            icon: Unlink,
            label: t('device.unpair.action'),
            isDestructive: true,
            isDisabled: state === 'updating',
          },
        ]}
        onSelect={(action) => menuActions[action]()}
        onClose={closeModal}
      />
      <VehiclePickerSheet
        isVisible={openModal === 'vehicle'}
        title={t('device.vehicle.assign')}
        subtitle={t('device.vehicle.pickerSubtitle')}
        selectedVehicleId={assignedVehicleId}
        onSelect={(vehicleId) => assign.mutate(vehicleId)}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={openModal === 'unpair'}
        isDestructive
        title={t('device.unpair.title', { serial: formatSerial(serial) })}
        message={t('device.unpair.message')}
        confirmLabel={t('device.unpair.action')}
        onConfirm={() => {
          closeModal();
          unpair.mutate();
        }}
        onCancel={closeModal}
      />
      <CleanupDialog cleanup={cleanup} />
    </>
  );
}

function CleanupDialog({ cleanup }: Pick<LoggerModalsProps, 'cleanup'>): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const sessions = cleanup.group?.sessions ?? [];
  const section = cleanup.group?.kind === 'unusable' ? 'storage.unusable' : 'storage';
  const size = formatBytes(sessions.reduce((sum, session) => sum + session.sizeBytes, 0));
  return (
    <ConfirmDialog
      isVisible={sessions.length > 0}
      isDestructive
      isLoading={cleanup.isErasing}
      title={t(`device.${section}.confirmTitle`, { count: sessions.length })}
      message={t(`device.${section}.confirmMessage`, { size })}
      confirmLabel={t('device.storage.erase')}
      onConfirm={cleanup.confirmCleanup}
      onCancel={cleanup.cancelCleanup}
    />
  );
}

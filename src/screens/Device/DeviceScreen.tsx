import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { DarkTheme } from '@/components/common/DarkTheme';
import { IconButton } from '@/components/common/IconButton';
import { TabScreen } from '@/components/common/TabScreen';
import { SyncVehiclePrompt } from '@/components/sync/SyncVehiclePrompt';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useAssignedVehicleId, useLoggerConnection } from '@/hooks/useLogger';
import { isLinkUp } from '@/services/logger/loggerConnection';
import { getLoggerReadiness } from '@/services/logger/loggerReadiness';

import { LoggerSettings } from './components/LoggerSettings';
import { PairingFlow } from './components/PairingFlow';
import { ReadinessNotice } from './components/ReadinessNotice';
import { StatusCard } from './components/StatusCard';
import { SyncCard } from './components/SyncCard';
import { useStorageCleanup } from './hooks/useStorageCleanup';
import { useSyncNow } from './hooks/useSyncNow';
import { useVehiclePrompt } from './hooks/useVehiclePrompt';
import { type LoggerModal, LoggerModals } from './modals/LoggerModals';

export function DeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, logger } = useLoggerConnection((snapshot) => snapshot);
  const hasVehicle = useAssignedVehicleId() !== null;
  const [openModal, setOpenModal] = useState<LoggerModal | null>(null);
  const cleanup = useStorageCleanup();
  const prompt = useVehiclePrompt(openModal === null && cleanup.group === null);
  const syncNow = useSyncNow();
  useKeepAwake(state === 'syncing');

  const syncCard = <SyncCard onSyncNow={syncNow} onChooseVehicle={prompt.openPrompt} />;
  const vehiclePrompt = (
    <SyncVehiclePrompt downloadIds={prompt.downloadIds} onClose={prompt.closePrompt} />
  );
  if (!logger) {
    return (
      <TabScreen title={t('common.tabs.device')}>
        {syncCard}
        <PairingFlow />
        {vehiclePrompt}
      </TabScreen>
    );
  }

  const readiness = getLoggerReadiness(state, logger.status, hasVehicle);
  const openVehiclePicker = (): void => setOpenModal('vehicle');
  const menuButton = (
    <IconButton
      variant="tinted"
      icon={Ellipsis}
      label={t('common.moreActions')}
      onPress={() => setOpenModal('menu')}
    />
  );
  return (
    <TabScreen title={t('common.tabs.device')} actions={menuButton}>
      <DarkTheme>
        <StatusCard logger={logger} readiness={readiness} />
      </DarkTheme>
      <ReadinessNotice
        readiness={readiness}
        onAssignVehicle={openVehiclePicker}
        onFreeUpStorage={cleanup.requestCleanup}
      />
      {syncCard}
      <LoggerSettings
        status={logger.status}
        isConnected={isLinkUp(state)}
        onAssignVehicle={openVehiclePicker}
      />
      <Button
        icon={RefreshCw}
        label={t('device.sync.syncNow')}
        isDisabled={state !== 'connected'}
        isLoading={state === 'syncing'}
        onPress={syncNow}
      />
      <LoggerModals
        serial={logger.status.serial}
        openModal={openModal}
        cleanup={cleanup}
        onChange={setOpenModal}
        onSyncNow={syncNow}
      />
      {vehiclePrompt}
    </TabScreen>
  );
}

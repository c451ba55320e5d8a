import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListCard } from '@/components/common/Card';
import { SettingsRow } from '@/components/common/SettingsRow';
import { VEHICLE_ICONS } from '@/components/common/vehicleIcons';
import { findLastSyncTime } from '@/database/loggerRepository';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useVehicles } from '@/hooks/useVehicles';
import type { LoggerStatus } from '@/types/logger';

import { FirmwareRow } from './FirmwareRow';

interface LoggerSettingsProps {
  status: LoggerStatus;
  isConnected: boolean;
  onAssignVehicle: () => void;
}

export function LoggerSettings({
  status,
  isConnected,
  onAssignVehicle,
}: LoggerSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { vehicleId, isPending } = useStore(useAppRuntime().logger.assignment.store);
  const vehicle = useVehicles().data?.find(({ id }) => id === vehicleId);
  const lastSyncAtMs = useDatabaseQuery(['lastSync', status.serial], ({ database }) =>
    findLastSyncTime(database, status.serial),
  ).data;
  return (
    <ListCard>
      <SettingsRow
        icon={vehicle ? VEHICLE_ICONS[vehicle.type] : Warehouse}
        label={t('device.vehicle.label')}
        value={vehicleId === null ? t('device.vehicle.none') : vehicle?.name}
        description={isPending && !isConnected ? t('device.vehicle.pending') : undefined}
        onPress={onAssignVehicle}
      />
      <FirmwareRow firmwareVersion={status.firmwareVersion} />
      <SettingsRow
        icon={RefreshCw}
        label={t('device.lastSync')}
        value={lastSyncAtMs ? formatDateTime(lastSyncAtMs) : t('device.neverSynced')}
      />
    </ListCard>
  );
}

import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Satellite from 'lucide-react-native/icons/satellite';
import Unlink from 'lucide-react-native/icons/unlink';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useLoggerConnection, useLoggerSync } from '@/hooks/useLogger';
import type { LoggerReadiness } from '@/services/logger/loggerReadiness';
import { isItemFinished } from '@/services/sync/syncQueue';

import { useBluetoothProblem } from '../hooks/useBluetoothProblem';

const ADVICE_STYLES = {
  recording: { icon: CircleDot, tone: 'accent' },
  batteryLow: { icon: BatteryLow, tone: 'warning' },
  storageFull: { icon: HardDrive, tone: 'danger' },
  storageNearlyFull: { icon: HardDrive, tone: 'warning' },
  waitingForGps: { icon: Satellite, tone: 'warning' },
  noVehicle: { icon: Warehouse, tone: 'warning' },
} as const;

interface ReadinessNoticeProps {
  readiness: LoggerReadiness;
  onAssignVehicle: () => void;
  onFreeUpStorage: () => void;
}

/** Says what to do about the status line. */
export function ReadinessNotice({
  readiness,
  onAssignVehicle,
  onFreeUpStorage,
}: ReadinessNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  // The sync asks for the vehicle of a session without one, and the answer assigns it.
  const hasPendingSync = useLoggerSync(({ items }) => !items.every(isItemFinished));
  if (readiness === 'noVehicle' && hasPendingSync) return null;
  if (readiness === 'ready' || readiness === 'updating') return null;
  if (readiness === 'disconnected') return <DisconnectedNotice />;

  const storageAction = { label: t('device.storage.freeUp'), onPress: onFreeUpStorage };
  const actions: Partial<Record<LoggerReadiness, typeof storageAction>> = {
    noVehicle: { label: t('device.vehicle.assign'), onPress: onAssignVehicle },
    storageFull: storageAction,
    storageNearlyFull: storageAction,
  };
  return (
    <Notice
      {...ADVICE_STYLES[readiness]}
      message={t(`device.advice.${readiness}`)}
      action={actions[readiness]}
    />
  );
}

function DisconnectedNotice(): ReactElement {
  const { t } = useTranslation();
  const { connection } = useAppRuntime().logger;
  const isConnecting = useLoggerConnection(({ state }) => state === 'connecting');
  const bluetoothProblem = useBluetoothProblem();
  if (bluetoothProblem) return <Notice {...bluetoothProblem} tone="warning" />;
  return (
    <Notice
      icon={Unlink}
      tone="neutral"
      title={t('device.outOfRange.title')}
      message={t('device.outOfRange.message')}
      action={{
        label: t(isConnecting ? 'device.outOfRange.connecting' : 'device.outOfRange.connectNow'),
        onPress: connection.reconnectNow,
      }}
    />
  );
}

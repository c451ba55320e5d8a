import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useLoggerConnection } from '@/hooks/useLogger';

export interface BluetoothProblem {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Returns what to show while Bluetooth cannot be used, or null. */
export function useBluetoothProblem(): BluetoothProblem | null {
  const { t } = useTranslation();
  const { deviceControls } = useAppRuntime().adapters;
  const state = useLoggerConnection((snapshot) => snapshot.bluetoothState);
  const openSettings = useAction(() => deviceControls.openSystemSettings());
  if (state === 'poweredOn' || state === 'unknown') return null;

  const action = { label: t('device.bluetooth.openSettings'), onPress: openSettings.mutate };
  return {
    icon: state === 'unauthorized' ? ShieldAlert : BluetoothOff,
    title: t(`device.bluetooth.${state}.title`),
    message: t(`device.bluetooth.${state}.message`),
    action: state === 'unsupported' ? undefined : action,
  };
}

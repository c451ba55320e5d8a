import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/common/SettingsRow';

interface FirmwareRowProps {
  firmwareVersion: string;
}

export function FirmwareRow({ firmwareVersion }: FirmwareRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon={Cpu}
      label={t('device.firmwareVersion', { version: firmwareVersion })}
      onPress={() => navigation.navigate('FirmwareUpdate')}
    />
  );
}

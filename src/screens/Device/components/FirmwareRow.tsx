import { useNavigation } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useFirmwareUpdate, useNewerRelease } from '@/hooks/useFirmware';

interface FirmwareRowProps {
  firmwareVersion: string;
}

export function FirmwareRow({ firmwareVersion }: FirmwareRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const release = useNewerRelease(firmwareVersion);
  const hasFailed = useFirmwareUpdate()?.outcome === 'failed';

  function renderBadge(): ReactElement | null {
    if (hasFailed) return <Badge tone="danger" label={t('firmware.failedBadge')} />;
    if (!release) return null;
    return (
      <Badge tone="accent" label={t('firmware.availableBadge', { version: release.version })} />
    );
  }

  return (
    <SettingsRow
      icon={Cpu}
      label={t('device.firmwareVersion', { version: firmwareVersion })}
      value={renderBadge()}
      onPress={() => navigation.navigate('FirmwareUpdate')}
    />
  );
}

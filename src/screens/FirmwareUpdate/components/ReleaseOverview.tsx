import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Cpu from 'lucide-react-native/icons/cpu';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { SettingsRow } from '@/components/common/SettingsRow';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useNewerRelease } from '@/hooks/useFirmware';
import { useFormatters } from '@/hooks/useFormatters';
import { useLoggerConnection } from '@/hooks/useLogger';
import { MIN_UPDATE_BATTERY_PCT } from '@/services/firmware/updatePreconditions';

import type { Installation } from '../hooks/useInstallation';
import { InstallationQuestions } from '../modals/InstallationQuestions';
import { RefusalNotice } from './RefusalNotice';
import { ReleaseNotes } from './ReleaseNotes';

const HEADLINES = {
  available: { icon: Download, tone: 'accent' },
  checking: { icon: Cpu, tone: 'neutral' },
  checked: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CloudOff, tone: 'warning' },
} as const;

interface ReleaseOverviewProps {
  installation: Installation;
}

export function ReleaseOverview({ installation }: ReleaseOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { catalog } = useAppRuntime().firmware;
  const installedVersion = useLoggerConnection(
    ({ logger }) => logger?.status.firmwareVersion ?? '',
  );
  const checkState = useStore(catalog.store, (snapshot) => snapshot.checkState);
  const release = useNewerRelease(installedVersion);
  const headline = release ? 'available' : checkState;
  useEffect(() => void catalog.checkForUpdate(installedVersion), [catalog, installedVersion]);

  const mainButton = release ? (
    <Button
      label={t('firmware.install')}
      isLoading={installation.isPreparing}
      onPress={() => installation.installRelease(release)}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('firmware.checkAgain')}
      isLoading={checkState === 'checking'}
      onPress={() => void catalog.checkForUpdate(installedVersion)}
    />
  );

  return (
    <StackScreen
      title={t('firmware.title')}
      footer={
        <>
          <RefusalNotice message={installation.refusalMessage} />
          {mainButton}
        </>
      }
    >
      <View style={styles.headline}>
        <IconTile {...HEADLINES[headline]} size={72} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t(`firmware.headline.${headline}`, { version: release?.version })}
        </Text>
        <Text color="secondaryText" align="center">
          {t('firmware.installedVersion', { version: installedVersion })}
        </Text>
      </View>
      {release && <ReleaseNotes release={release} />}
      {release && (
        <Notice
          icon={ShieldCheck}
          message={t('firmware.requirements', { battery: formatPercent(MIN_UPDATE_BATTERY_PCT) })}
        />
      )}
      {headline === 'failed' && (
        <Notice icon={CloudOff} tone="neutral" message={t('firmware.checkFailedMessage')} />
      )}
      <ListCard>
        <SettingsRow
          icon={FileUp}
          label={t('firmware.installFromFile')}
          description={t('firmware.installFromFileDescription')}
          isDisabled={installation.isPreparing}
          onPress={installation.installFromFile}
        />
      </ListCard>
      <InstallationQuestions installation={installation} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.md },
});

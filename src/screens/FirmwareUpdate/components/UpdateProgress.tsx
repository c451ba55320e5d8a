import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { StackScreen } from '@/components/common/StackScreen';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import type { FirmwareUpdate } from '@/services/firmware/FirmwareUpdater';

import type { Installation } from '../hooks/useInstallation';
import { ProgressRing } from './ProgressRing';
import { RefusalNotice } from './RefusalNotice';
import { StepList } from './StepList';

interface UpdateProgressProps {
  update: FirmwareUpdate;
  installation: Installation;
}

export function UpdateProgress({ update, installation }: UpdateProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { step, outcome, remainingS, fromVersion, toVersion } = update;

  function getMessage(): string {
    if (outcome === 'succeeded') return t('firmware.succeededMessage', { version: toVersion });
    if (update.hasRestartTimedOut) return t('firmware.restartTimedOutMessage');
    if (outcome === 'failed') return t('firmware.failedMessage', { version: fromVersion });
    if (step !== 'send') return t('firmware.keepOn');
    if (remainingS === null) return t('firmware.keepClose');
    return t('firmware.keepCloseWithTime', { duration: formatDuration(Math.ceil(remainingS)) });
  }

  const hasButtons = outcome !== null || step === 'send';
  const safetyKey = step === 'send' ? 'firmware.safetyWhileSending' : 'firmware.safety';
  return (
    <StackScreen
      title={t('firmware.title')}
      footer={hasButtons && <UpdateButtons update={update} installation={installation} />}
    >
      <View style={styles.headline}>
        <ProgressRing update={update} />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {outcome ? t(`firmware.${outcome}Title`) : t(`firmware.stepTitle.${step}`)}
        </Text>
        <Text color="secondaryText" align="center">
          {getMessage()}
        </Text>
      </View>
      <StepList update={update} />
      {!outcome && <Notice icon={ShieldCheck} message={t(safetyKey, { version: fromVersion })} />}
    </StackScreen>
  );
}

function UpdateButtons({ update, installation }: UpdateProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updater } = useAppRuntime().firmware;
  const { outcome, image } = update;

  if (outcome === 'succeeded') {
    return <Button label={t('firmware.done')} onPress={navigation.goBack} />;
  }
  if (outcome === 'failed') {
    return (
      <>
        <RefusalNotice message={installation.refusalMessage} />
        <Button
          label={t('firmware.retry')}
          isLoading={installation.isPreparing}
          onPress={() => (image ? installation.retryImage(image) : updater.dismissOutcome())}
        />
      </>
    );
  }
  return (
    <Button
      variant="secondary"
      label={t('common.cancel')}
      onPress={() => updater.cancelSending()}
    />
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  title: { marginTop: SPACING.lg },
});

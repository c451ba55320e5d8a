import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { VehiclePickerSheet } from '@/components/common/VehiclePickerSheet';
import { useRecorder } from '@/hooks/useLive';
import { useLoggerConnection } from '@/hooks/useLogger';
import { isLinkUp } from '@/services/logger/loggerConnection';

import { useRecordingControl } from '../../hooks/useRecordingControl';
import { LiveLayout, liveStyles } from '../LiveLayout';
import { Readouts } from './Readouts';
import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';
import { UnsavedRecordingCard } from './UnsavedRecordingCard';

interface LapsModeProps {
  modeSelector: ReactNode;
  isFocused: boolean;
}

function ConnectPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPaired = useLoggerConnection(({ logger }) => logger !== null);
  return (
    <EmptyState
      icon={Gauge}
      title={t('live.connect.title')}
      message={isPaired ? t('live.connect.disconnectedMessage') : t('live.connect.unpairedMessage')}
      action={{
        label: t('live.connect.action'),
        icon: Bluetooth,
        onPress: () => navigation.navigate('Tabs', { screen: 'Device' }),
      }}
    />
  );
}

export function LapsMode({ modeSelector, isFocused }: LapsModeProps): ReactElement {
  const { t } = useTranslation();
  const control = useRecordingControl();
  const { activeRecording, hasWriteFailed, unsavedRecordings } = useRecorder((state) => state);
  const isConnected = useLoggerConnection(({ state }) => isLinkUp(state));
  const hasReadouts = isConnected || activeRecording !== null || control.isSaving;

  return (
    <LiveLayout
      modeSelector={modeSelector}
      status={hasReadouts && <RecordingStatus />}
      action={hasReadouts && <RecordButton control={control} />}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={liveStyles.content}>
        {hasWriteFailed && (
          <Notice icon={HardDrive} tone="danger" message={t('live.writeFailed')} />
        )}
        {unsavedRecordings.map((recording) => (
          <UnsavedRecordingCard key={recording.id} recording={recording} />
        ))}
        {hasReadouts ? isFocused && <Readouts /> : <ConnectPrompt />}
      </ScrollView>
      <VehiclePickerSheet
        isVisible={control.isChoosingVehicle}
        title={t('live.vehicleTitle')}
        subtitle={t('live.vehicleSubtitle')}
        selectedVehicleId={null}
        onSelect={control.startWithVehicle}
        onClose={control.closeVehiclePicker}
      />
    </LiveLayout>
  );
}

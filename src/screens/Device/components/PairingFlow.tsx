import { useNavigation } from '@react-navigation/native';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DiscoveredLogger } from '@/adapters/loggerTransport';
import { EmptyState } from '@/components/common/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';

import { formatSerial } from '../formatSerial';
import { useBluetoothProblem } from '../hooks/useBluetoothProblem';
import { PairingIllustration } from './PairingIllustration';
import { ScanList } from './ScanList';

/** What the Device screen shows until a logger is paired. */
export function PairingFlow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logger, adapters } = useAppRuntime();
  const { scanner } = logger;
  const { phase, loggers, selectedLogger } = useStore(scanner.store);
  const bluetoothProblem = useBluetoothProblem();
  const startScan = useAction(() => scanner.startScan()).mutate;
  const cancelPairing = useAction(() => scanner.cancelPairing()).mutate;

  async function pairLogger(discoveredLogger: DiscoveredLogger): Promise<void> {
    await scanner.pairLogger(discoveredLogger);
    if (logger.connection.store.getState().logger) adapters.deviceControls.playHaptic('success');
  }

  if (phase === 'idle') {
    return (
      <EmptyState
        icon={BluetoothSearching}
        illustration={<PairingIllustration />}
        title={t('device.pairing.introTitle')}
        message={t('device.pairing.introMessage')}
        action={{
          label: t('device.pairing.findLogger'),
          icon: BluetoothSearching,
          onPress: startScan,
        }}
      />
    );
  }
  if (bluetoothProblem && !bluetoothProblem.action) {
    const action = {
      label: t('sessions.list.import'),
      onPress: () => navigation.navigate('Import'),
    };
    return <EmptyState {...bluetoothProblem} tone="warning" action={action} />;
  }
  if (bluetoothProblem) {
    const retryAction = { label: t('common.tryAgain'), onPress: startScan };
    return <EmptyState {...bluetoothProblem} tone="warning" secondaryAction={retryAction} />;
  }
  const serial = formatSerial(selectedLogger?.serial ?? '');
  if (selectedLogger && phase === 'pairing') {
    return (
      <EmptyState
        icon={BluetoothSearching}
        illustration={<PairingIllustration isActive />}
        title={t('device.pairing.connectingTitle', { serial })}
        message={t('device.pairing.connectingMessage')}
        secondaryAction={{ label: t('common.cancel'), onPress: cancelPairing }}
      />
    );
  }
  if (selectedLogger && phase === 'pairingFailed') {
    return (
      <EmptyState
        icon={Unlink}
        tone="danger"
        title={t('device.pairing.failedTitle', { serial })}
        message={t('device.pairing.failedMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => void pairLogger(selectedLogger) }}
        secondaryAction={{ label: t('device.pairing.chooseAnother'), onPress: startScan }}
      />
    );
  }

  const isScanning = phase === 'requested' || phase === 'scanning';
  if (!isScanning && loggers.length === 0) {
    const reason = phase === 'failed' ? 'scanFailed' : 'nothingFound';
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t(`device.pairing.${reason}Title`)}
        message={t(`device.pairing.${reason}Message`)}
        action={{ label: t('device.pairing.searchAgain'), onPress: startScan }}
      />
    );
  }
  return (
    <ScanList
      loggers={loggers}
      isScanning={isScanning}
      onSelect={(discoveredLogger) => void pairLogger(discoveredLogger)}
      onSearchAgain={startScan}
    />
  );
}

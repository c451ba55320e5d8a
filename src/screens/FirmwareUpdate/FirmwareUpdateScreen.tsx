import { type ReactElement, useEffect } from 'react';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFirmwareUpdate } from '@/hooks/useFirmware';
import { useKeepAwake } from '@/hooks/useKeepAwake';

import { ReleaseOverview } from './components/ReleaseOverview';
import { UpdateProgress } from './components/UpdateProgress';
import { useBlockedBackNavigation } from './hooks/useBlockedBackNavigation';
import { useInstallation } from './hooks/useInstallation';

export function FirmwareUpdateScreen(): ReactElement {
  const { adapters, firmware } = useAppRuntime();
  const update = useFirmwareUpdate();
  const installation = useInstallation();
  const outcome = update?.outcome;
  const isBusy = outcome === null || installation.isPreparing;
  useKeepAwake(isBusy);
  useBlockedBackNavigation(isBusy);

  useEffect(() => {
    if (outcome) adapters.deviceControls.playHaptic(outcome === 'failed' ? 'warning' : 'success');
  }, [adapters, outcome]);
  useEffect(() => () => firmware.updater.dismissOutcome(), [firmware]);

  return update ? (
    <UpdateProgress update={update} installation={installation} />
  ) : (
    <ReleaseOverview installation={installation} />
  );
}

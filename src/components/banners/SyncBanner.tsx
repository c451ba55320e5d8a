import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSyncSummary } from '@/hooks/useSyncSummary';

import { ActivityBanner } from '../common/ActivityBanner';
import { SyncVehiclePrompt } from '../sync/SyncVehiclePrompt';

/** An interrupted sync has no banner: it needs nothing from the user, and may wait for days. */
const PHASE_ICONS = {
  transferring: RefreshCw,
  analyzing: RefreshCw,
  paused: Pause,
  stopped: CircleAlert,
  unsupported: null,
  checking: null,
  interrupted: null,
  needsVehicle: null,
  finished: null,
};

export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, title, detail, progress, isRunning, unassignedDownloadIds } = useSyncSummary();
  const [promptIds, setPromptIds] = useState<number[]>([]);
  useKeepAwake(isRunning);

  const icon = phase && PHASE_ICONS[phase];
  const shownProgress = phase === 'transferring' ? progress : undefined;
  const needsVehicle = unassignedDownloadIds.length > 0 && phase !== 'stopped';
  return (
    <>
      {needsVehicle && (
        <ActivityBanner
          icon={CircleQuestionMark}
          title={t('device.sync.prompt.banner', { count: unassignedDownloadIds.length })}
          progress={shownProgress}
          onPress={() => setPromptIds(unassignedDownloadIds)}
        />
      )}
      {!needsVehicle && icon && (
        <ActivityBanner
          icon={icon}
          title={title}
          detail={detail}
          progress={shownProgress}
          color={phase === 'stopped' ? 'dangerFill' : 'accentFill'}
          onPress={() => navigation.navigate('Tabs', { screen: 'Device' })}
        />
      )}
      <SyncVehiclePrompt downloadIds={promptIds} onClose={() => setPromptIds([])} />
    </>
  );
}

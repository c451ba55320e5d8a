import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useActiveSend, usePendingSends } from '@/hooks/usePendingSends';
import { isTransientFailure } from '@/services/sharing/sharingFailure';

import { ActivityBanner } from '../common/ActivityBanner';

export function SendBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const sends = usePendingSends();
  const activeSend = useActiveSend();

  const runningSend = sends.find(({ id }) => id === activeSend?.sendId);
  const failedSend = sends.find(({ failure }) => failure && !isTransientFailure(failure));
  const shownSend = runningSend ?? failedSend ?? sends[0];
  if (!shownSend) return null;

  const { sessionId, recipientHandle: handle } = shownSend;
  const openSend = (): void => navigation.navigate('Send', { sessionId });
  if (runningSend && activeSend) {
    return (
      <ActivityBanner
        icon={Send}
        title={t('send.bannerSending', { handle })}
        detail={formatPercent(activeSend.progress * 100)}
        progress={activeSend.progress}
        onPress={openSend}
      />
    );
  }
  if (failedSend) {
    const title = t('send.bannerFailed', { handle });
    return (
      <ActivityBanner icon={CircleAlert} color="dangerFill" title={title} onPress={openSend} />
    );
  }
  const title = t('send.bannerWaiting', { count: sends.length });
  return <ActivityBanner icon={Clock} title={title} onPress={openSend} />;
}

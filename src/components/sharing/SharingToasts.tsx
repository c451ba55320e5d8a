import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from '@/hooks/useAppRuntime';
import { isTransientFailure } from '@/services/sharing/sharingFailure';
import { showToast } from '@/stores/toastStore';

/**
 * The inbox shows an arrival itself, a rider on track must not be distracted, and the toast's
 * action would lead away from a running firmware update.
 */
const ROUTES_WITHOUT_ARRIVAL_TOAST = ['Inbox', 'Live', 'FirmwareUpdate'];

/** Announces the sharing runtime's events, whichever screen is open. */
export function SharingToasts(): null {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContainerRefContext);
  const { adapters, context, sharing } = useAppRuntime();

  useEffect(() => {
    const { events, sendQueue } = sharing;
    events.on('sendDelivered', ({ recipientHandle }) => {
      adapters.deviceControls.playHaptic('success');
      showToast({ tone: 'success', message: t('send.delivered', { handle: recipientHandle }) });
    });
    events.on('sendFailed', ({ sendId, failure }) => {
      const onPress = (): void => void sendQueue.retrySend(sendId).catch(context.reportError);
      showToast({
        tone: 'danger',
        message: t(`account.failure.${failure}`),
        action: isTransientFailure(failure) ? { label: t('common.tryAgain'), onPress } : undefined,
      });
    });
    events.on('sessionArrived', ({ senderHandle }) => {
      if (ROUTES_WITHOUT_ARRIVAL_TOAST.includes(navigation?.getCurrentRoute()?.name ?? '')) return;
      showToast({
        tone: 'neutral',
        message: t('inbox.arrived', { handle: senderHandle }),
        action: { label: t('inbox.view'), onPress: () => navigation?.navigate('Inbox') },
      });
    });
    events.on('signInExpired', () => {
      showToast({ tone: 'neutral', message: t('account.signInExpired') });
    });
    // This component is the only listener.
    return () => events.all.clear();
  }, [adapters, context, sharing, navigation, t]);

  return null;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { TransferProgress } from '@/components/sharing/TransferProgress';
import { SPACING } from '@/constants/layout';
import type { PendingSend } from '@/database/sendRepository';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveSend } from '@/hooks/usePendingSends';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useSessionScoring } from '@/hooks/useSessionScoring';
import { joinDetails } from '@/i18n/formatters';
import { isTransientFailure } from '@/services/sharing/sharingFailure';
import type { SharingFailure } from '@/types/sharing';

export function PendingSendCard({ send }: { send: PendingSend }): ReactElement {
  const { t } = useTranslation();
  const { sendQueue } = useAppRuntime().sharing;
  const { formatDateTime } = useFormatters();
  const { getTrackName } = useSessionLabels();
  const scoring = useSessionScoring(send.sessionId).data;
  const activeSend = useActiveSend();
  const cancellation = useAction(() => sendQueue.cancelSend(send.id));

  const handle = send.recipientHandle;
  const isActive = activeSend?.sendId === send.id;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('send.to', { handle })}</Text>
          <Text variant="footnote" color="secondaryText">
            {scoring &&
              joinDetails([
                getTrackName(scoring.track),
                formatDateTime(scoring.session.startedAtMs),
              ])}
          </Text>
        </View>
        <View style={styles.cancelButton}>
          <IconButton
            icon={X}
            color="secondaryText"
            label={t('send.cancel')}
            onPress={cancellation.mutate}
          />
        </View>
      </View>
      {send.failure && !isActive ? (
        <SendFailure sendId={send.id} failure={send.failure} />
      ) : (
        <TransferProgress
          label={isActive ? t('send.sending') : t('send.waiting')}
          progress={isActive ? activeSend.progress : 0}
        />
      )}
    </Card>
  );
}

interface SendFailureProps {
  sendId: string;
  failure: SharingFailure;
}

function SendFailure({ sendId, failure }: SendFailureProps): ReactElement {
  const { t } = useTranslation();
  const { sendQueue } = useAppRuntime().sharing;
  const retry = useAction(() => sendQueue.retrySend(sendId));
  const message = t(`account.failure.${failure}`);
  return (
    <>
      {isTransientFailure(failure) ? (
        <Notice
          icon={Clock}
          tone="warning"
          title={t('send.retriesAutomatically')}
          message={message}
        />
      ) : (
        <Notice icon={CircleAlert} tone="danger" message={message} />
      )}
      <Button
        variant="tinted"
        size="small"
        icon={RotateCw}
        label={t('common.tryAgain')}
        onPress={retry.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  cancelButton: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
});

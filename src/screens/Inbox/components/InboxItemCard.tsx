import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxItem } from '@/api/schemas';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { Avatar } from '@/components/sharing/Avatar';
import { SessionPreview } from '@/components/sharing/SessionPreview';
import { TransferProgress } from '@/components/sharing/TransferProgress';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { decodeOutline } from '@/services/sharing/summaryOutline';
import { formatHandle } from '@/utils/handle';

import { useItemAnswers } from '../hooks/useItemAnswers';

export function InboxItemCard({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatBytes } = useFormatters();
  const { getTrackName } = useSessionLabels();
  const { acceptance, acceptanceProgress, refusal } = useItemAnswers(item);
  const [isConfirmingRefusal, setIsConfirmingRefusal] = useState(false);

  const { senderHandle, summary } = item;
  const outline = useMemo(() => decodeOutline(summary.trackOutline), [summary.trackOutline]);
  const hasTrack = summary.trackName !== null || summary.lapCount > 0;
  const errorMessage = acceptance.errorMessage ?? refusal.errorMessage;

  function acceptItem(): void {
    refusal.clearError();
    acceptance.start();
  }

  function declineItem(): void {
    setIsConfirmingRefusal(false);
    acceptance.clearError();
    refusal.start();
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.sender}>
        <Avatar handle={senderHandle} size={36} />
        <View style={styles.senderTexts}>
          <Text variant="bodyStrong">{formatHandle(senderHandle)}</Text>
          <Text variant="footnote" color="secondaryText">
            {formatAge(Date.parse(item.sentAt))}
          </Text>
        </View>
      </View>
      <SessionPreview
        trackName={getTrackName(hasTrack ? { name: summary.trackName ?? '', number: 0 } : null)}
        outline={outline}
        vehicleName={summary.vehicleName}
        startedAtMs={Date.parse(summary.startedAt)}
        lapCount={summary.lapCount}
        bestLapMs={summary.bestLapMs}
      />
      {errorMessage ? <Notice icon={CircleAlert} tone="danger" message={errorMessage} /> : null}
      {acceptance.isPending ? (
        <TransferProgress
          label={t('inbox.downloading', { size: formatBytes(item.sizeBytes) })}
          progress={acceptanceProgress}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="small"
            label={t('inbox.decline')}
            isLoading={refusal.isPending}
            onPress={() => setIsConfirmingRefusal(true)}
            style={styles.button}
          />
          <Button
            size="small"
            label={acceptance.hasTransientError ? t('common.tryAgain') : t('inbox.accept')}
            isDisabled={refusal.isPending}
            onPress={acceptItem}
            style={styles.button}
          />
        </View>
      )}
      <ConfirmDialog
        isVisible={isConfirmingRefusal}
        isDestructive
        title={t('inbox.declineTitle')}
        message={t('inbox.declineMessage', { handle: senderHandle })}
        confirmLabel={t('inbox.decline')}
        onConfirm={declineItem}
        onCancel={() => setIsConfirmingRefusal(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  sender: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  senderTexts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Text } from '@/components/common/Text';
import { VehiclePickerSheet } from '@/components/common/VehiclePickerSheet';
import { SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/formatters';
import type { UnsavedRecording } from '@/services/recording/ManualRecorder';

import { useSessionSave } from '../../hooks/useSessionSave';

interface UnsavedRecordingCardProps {
  recording: UnsavedRecording;
}

export function UnsavedRecordingCard({ recording }: UnsavedRecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useAppRuntime().live;
  const date = useFormatters().formatDateTime(recording.startedAtMs);
  const [modal, setModal] = useState<'vehicle' | 'discard' | null>(null);
  const save = useSessionSave((vehicleId: string | undefined) =>
    recorder.saveRecording(recording, vehicleId),
  );
  const discard = useAction(() => recorder.discardRecording(recording.id));
  const needsVehicle = recording.failure === 'vehicleNotFound';

  return (
    <Card style={styles.card}>
      <Text role="alert" variant="bodyStrong" color="warning">
        {t('live.unsaved.title')}
      </Text>
      <Text variant="footnote" color="neutral">
        {joinDetails([date, t(`live.unsaved.reason.${recording.failure}`)])}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={needsVehicle ? t('live.unsaved.chooseVehicle') : t('common.tryAgain')}
          variant="tinted"
          size="small"
          isLoading={save.isPending}
          onPress={() => (needsVehicle ? setModal('vehicle') : save.mutate(undefined))}
          style={styles.saveButton}
        />
        <Button
          label={t('common.discard')}
          variant="plainDestructive"
          size="small"
          isDisabled={save.isPending}
          onPress={() => setModal('discard')}
        />
      </View>
      <VehiclePickerSheet
        isVisible={modal === 'vehicle'}
        title={t('live.vehicleTitle')}
        selectedVehicleId={null}
        onSelect={(vehicleId) => save.mutate(vehicleId)}
        onClose={() => setModal(null)}
      />
      <ConfirmDialog
        isVisible={modal === 'discard'}
        title={t('live.unsaved.discardTitle')}
        message={t('live.unsaved.discardMessage', { date })}
        confirmLabel={t('common.discard')}
        isDestructive
        isLoading={discard.isPending}
        onConfirm={() => discard.mutate()}
        onCancel={() => setModal(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  saveButton: { flex: 1 },
});

import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useRecordingKind } from '@/hooks/useLive';
import { useLoggerConnection } from '@/hooks/useLogger';

import type { RecordingControl } from '../../hooks/useRecordingControl';

interface RecordButtonProps {
  control: RecordingControl;
}

/** Renders nothing while the logger records by itself. */
export function RecordButton({ control }: RecordButtonProps): ReactElement | null {
  const { t } = useTranslation();
  // In landscape the button shares one bar with the mode selector and the status.
  const isCompact = useIsLandscape();
  const size = isCompact ? 'small' : 'regular';
  const recordingKind = useRecordingKind();
  const canStart = useLoggerConnection(({ state }) => state === 'connected' || state === 'syncing');

  if (recordingKind === 'manual' || control.isSaving) {
    const fullLabel = control.isSaving ? t('live.analysing') : t('live.stop');
    return (
      <Button
        label={isCompact ? t('live.stopShort') : fullLabel}
        variant="secondary"
        size={size}
        icon={CircleStop}
        isLoading={control.isSaving}
        onPress={control.stopRecording}
      />
    );
  }
  if (recordingKind === 'automatic') return null;
  return (
    <Button
      label={isCompact ? t('live.startShort') : t('live.start')}
      size={size}
      icon={CircleDot}
      isDisabled={!canStart}
      isLoading={control.isStarting}
      onPress={control.requestStart}
    />
  );
}

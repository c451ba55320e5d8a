import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityBanner } from '@/components/common/ActivityBanner';
import { useAutomaticSaveToast } from '@/hooks/useAutomaticSaveToast';
import { useFormatters } from '@/hooks/useFormatters';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRecorder, useRecordingKind, useTelemetry } from '@/hooks/useLive';
import { joinDetails } from '@/i18n/formatters';

/** Changes once a second at most. */
function useRecordingDetail(): string | undefined {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const hasWriteFailed = useRecorder((snapshot) => snapshot.hasWriteFailed);
  const hasSample = useTelemetry(({ sample }) => sample !== null);
  const lapNumber = useTelemetry(({ timing }) => timing?.lapNumber ?? null);
  const lapTimeS = useTelemetry(({ timing }) => Math.floor((timing?.lapTimeMs ?? 0) / 1000));

  if (hasWriteFailed) return t('live.banner.writeFailed');
  if (!hasSample) return t('live.banner.linkLost');
  if (lapNumber === null) return undefined;
  return joinDetails([
    t('live.status.lap', { number: lapNumber }),
    formatClockTime(lapTimeS * 1000, 0),
  ]);
}

export function RecordingBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordingKind = useRecordingKind();
  const hasUnsavedRecording = useRecorder(({ unsavedRecordings }) => unsavedRecordings.length > 0);
  const detail = useRecordingDetail();
  // Android delivers samples late, or not at all, once the screen is off.
  useKeepAwake(recordingKind === 'manual');
  useAutomaticSaveToast();

  if (!recordingKind && !hasUnsavedRecording) return null;
  return (
    <ActivityBanner
      icon={recordingKind ? CircleDot : TriangleAlert}
      title={t(`live.banner.${recordingKind ?? 'unsaved'}`)}
      detail={recordingKind ? detail : undefined}
      color="dangerFill"
      onPress={() => navigation.navigate('Tabs', { screen: 'Live', params: { mode: 'laps' } })}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { useRecorder, useTelemetry } from '@/hooks/useLive';
import { useLoggerConnection } from '@/hooks/useLogger';

import { selectTimingDisplay } from '../../timingDisplay';
import { TintedPanel } from '../TintedPanel';
import { DeltaReadout } from './DeltaReadout';
import { FinishedLap } from './FinishedLap';

type StaleReason = 'linkLost' | 'linkLostWhileRecording' | 'syncing' | 'updating' | 'noData';

function useStaleReason(): StaleReason {
  const state = useLoggerConnection((snapshot) => snapshot.state);
  const isRecording = useRecorder(({ activeRecording }) => activeRecording !== null);
  if (state === 'connected') return 'noData';
  if (state === 'syncing' || state === 'updating') return state;
  return isRecording ? 'linkLostWhileRecording' : 'linkLost';
}

/** The gap to the best lap, the lap that just ended, or the reason why there is neither. */
export function TimingReadout(): ReactElement {
  const { t } = useTranslation();
  const display = useTelemetry(selectTimingDisplay);
  const lastLap = useTelemetry(({ timing }) => timing?.lastLap);
  const staleReason = useStaleReason();

  if (display === 'delta') return <DeltaReadout />;
  if (display === 'finishedLap') return <FinishedLap lap={lastLap!} />;

  const message = display === 'stale' ? staleReason : display;
  const tone = display === 'stale' ? 'warning' : undefined;
  return (
    <TintedPanel tone={tone}>
      <Text variant="title" color={tone} align="center">
        {t(`live.message.${message}.title`)}
      </Text>
      <Text variant="footnote" color="neutral" align="center">
        {t(`live.message.${message}.detail`)}
      </Text>
    </TintedPanel>
  );
}

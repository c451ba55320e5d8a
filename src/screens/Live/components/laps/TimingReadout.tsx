import { greatest } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { useRecorder, useRecordingKind, useTelemetry } from '@/hooks/useLive';
import { useLoggerConnection, useLoggerSync } from '@/hooks/useLogger';
import { isLinkUp } from '@/services/logger/loggerConnection';
import type { SyncItem, SyncSnapshot } from '@/services/sync/syncQueue';

import { selectTimingDisplay } from '../../timingDisplay';
import { TintedPanel } from '../TintedPanel';
import { DeltaReadout } from './DeltaReadout';
import { FinishedLap } from './FinishedLap';
import { SyncedSession } from './SyncedSession';

const MESSAGE_TONES = {
  findingTrack: undefined,
  outLap: undefined,
  noReference: undefined,
  noDelta: undefined,
  syncing: 'accent',
  noData: 'warning',
  linkLost: 'warning',
  linkLostWhileRecording: 'warning',
} as const;

type MessageName = keyof typeof MESSAGE_TONES;

function useStaleReason(): MessageName {
  const state = useLoggerConnection((snapshot) => snapshot.state);
  const isRecording = useRecorder(({ activeRecording }) => activeRecording !== null);
  if (state === 'syncing') return state;
  if (isLinkUp(state)) return 'noData';
  return isRecording ? 'linkLostWhileRecording' : 'linkLost';
}

function selectNewestImportedItem({ items }: SyncSnapshot): SyncItem | undefined {
  const importedItems = items.filter(({ status }) => status === 'imported');
  return greatest(importedItems, ({ download }) => download.startedAtMs);
}

/**
 * The gap to the best lap, the lap that just ended, or the reason why there is neither. Between
 * two recordings it shows the session that was synced last.
 */
export function TimingReadout(): ReactElement {
  const display = useTelemetry(selectTimingDisplay);
  const lastLap = useTelemetry(({ timing }) => timing?.lastLap);
  const staleReason = useStaleReason();
  const importedItem = useLoggerSync(selectNewestImportedItem);
  const isRecording = useRecordingKind() !== null;

  if (display === 'delta') return <DeltaReadout />;
  if (display === 'finishedLap') return <FinishedLap lap={lastLap!} />;

  const message = <TimingMessage name={display === 'stale' ? staleReason : display} />;
  const isBetweenRecordings = !isRecording && (display === 'findingTrack' || display === 'outLap');
  if (isBetweenRecordings && importedItem)
    return <SyncedSession item={importedItem} fallback={message} />;
  return message;
}

function TimingMessage({ name }: { name: MessageName }): ReactElement {
  const { t } = useTranslation();
  const tone = MESSAGE_TONES[name];
  return (
    <TintedPanel tone={tone}>
      <Text variant="title" color={tone} align="center">
        {t(`live.message.${name}.title`)}
      </Text>
      <Text variant="footnote" color="neutral" align="center">
        {t(`live.message.${name}.detail`)}
      </Text>
    </TintedPanel>
  );
}

import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { SessionScreenLoader } from '@/components/common/SessionScreenLoader';
import { StackScreen } from '@/components/common/StackScreen';
import { useSessionLabels } from '@/hooks/useSessionLabels';
import { useSessionTrace } from '@/hooks/useSessionTrace';
import { joinDetails } from '@/i18n/formatters';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { RootScreenProps } from '@/types/navigation';

import { LapPickerSheet } from './components/LapPickerSheet';
import { ReplayPlayer } from './components/ReplayPlayer';

export function ReplayScreen({ route: { params } }: RootScreenProps<'Replay'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SessionScreenLoader sessionId={params.sessionId} title={t('replay.title')}>
      {(scoring) => <SessionReplay scoring={scoring} initialLapId={params.lapId} />}
    </SessionScreenLoader>
  );
}

interface SessionReplayProps {
  scoring: SessionScoring;
  initialLapId: string | undefined;
}

function SessionReplay({ scoring, initialLapId }: SessionReplayProps): ReactElement {
  const { t } = useTranslation();
  const { getTrackName, getSessionErrorMessage } = useSessionLabels();
  const { session, track, laps, bestLap } = scoring;
  const [lapId, setLapId] = useState(initialLapId ?? bestLap?.id ?? null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const lap = laps.find(({ id }) => id === lapId) ?? null;
  const traceQuery = useSessionTrace(session, track, lap);
  const openPicker =
    laps.length > 0 && !traceQuery.isError ? () => setIsPickerVisible(true) : undefined;

  return (
    <StackScreen
      isScrollable={false}
      title={t('replay.title')}
      subtitle={joinDetails([
        track && getTrackName(track),
        lap && t('sessions.lap', { number: lap.number }),
        !track && t('replay.wholeSession'),
      ])}
      action={
        openPicker && <IconButton icon={List} label={t('replay.chooseLap')} onPress={openPicker} />
      }
    >
      <QueryView query={traceQuery} getErrorMessage={getSessionErrorMessage}>
        {(sessionTrace) => (
          <ReplayPlayer {...sessionTrace} scoring={scoring} onChooseLap={openPicker} />
        )}
      </QueryView>
      <LapPickerSheet
        isVisible={isPickerVisible}
        scoring={scoring}
        selectedLapId={lap?.id ?? null}
        onSelect={setLapId}
        onClose={() => setIsPickerVisible(false)}
      />
    </StackScreen>
  );
}

import { type ReactElement, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMetricChannels } from '@/components/chart/metricChannels';
import { MetricSelector } from '@/components/chart/MetricSelector';
import { PlaybackControls } from '@/components/chart/PlaybackControls';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { useCursor } from '@/hooks/useCursor';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { usePlayback } from '@/hooks/usePlayback';
import type { SessionTrace } from '@/hooks/useSessionTrace';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { MetricChannel } from '@/types/recording';

import { ReplayChart } from './ReplayChart';
import { ReplayMap } from './ReplayMap';

interface ReplayPlayerProps extends SessionTrace {
  scoring: SessionScoring;
  onChooseLap: (() => void) | undefined;
}

export function ReplayPlayer({
  scoring,
  trace,
  lap,
  onChooseLap,
}: ReplayPlayerProps): ReactElement {
  const { session, track, laps } = scoring;
  const channels = listMetricChannels(session.channels, session.vehicleTypeSnapshot);
  const [channel, setChannel] = useState<MetricChannel>('speedKmh');
  const cursor = useCursor(0);
  const playback = usePlayback(cursor, trace.timeMs);
  useKeepAwake(playback.isPlaying);
  useLayoutEffect(() => cursor.setState(0), [cursor, trace]);

  const sharedProps = { trace, lap, channel, cursor };
  return (
    <>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ReplayMap {...sharedProps} layout={track?.layout} onChooseLap={onChooseLap} />
        <MetricSelector channels={channels} value={channel} onChange={setChannel} />
        <ReplayChart {...sharedProps} sessionLaps={laps} channels={channels} />
      </ScreenScrollView>
      <View style={styles.controls}>
        <PlaybackControls playback={playback} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});

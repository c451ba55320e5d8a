import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getTracePointAtTime } from '@/analysis/trace/interpolateTrace';
import { Chart } from '@/components/chart/Chart';
import { useTimeAxis } from '@/components/chart/useChartAxes';
import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/layout';
import type { SessionTrace } from '@/hooks/useSessionTrace';
import { useTheme } from '@/hooks/useTheme';
import type { Cursor } from '@/types/cursor';
import type { MetricChannel } from '@/types/recording';
import type { Lap } from '@/types/session';
import { clampValue } from '@/utils/math';

import { listChartSections } from '../chartSections';
import { ReplayReadouts } from './ReplayReadouts';

const HEIGHT_SHARE_OF_WINDOW = 0.18;
const MIN_HEIGHT = 110;
const MAX_HEIGHT = 170;

interface ReplayChartProps extends SessionTrace {
  sessionLaps: Lap[];
  channels: MetricChannel[];
  channel: MetricChannel;
  cursor: Cursor;
}

export function ReplayChart({
  trace,
  lap,
  sessionLaps,
  channels,
  channel,
  cursor,
}: ReplayChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const timeAxis = useTimeAxis();
  const display = useMetricDisplay(channel);

  const plotProps = useMemo(() => {
    const sections = listChartSections(lap, sessionLaps);
    const captionKey = lap ? 'sessions.sectorShort' : 'replay.lapShort';
    return {
      series: [{ id: channel, x: trace.elapsedMs, y: trace[channel], color: colors.accent }],
      gaps: trace.unusableRanges
        .filter(({ reason }) => reason === 'gpsGap')
        .map(({ startMs, endMs }) => ({ start: startMs, end: endMs })),
      dividers: [...new Set(sections.flatMap(({ startMs, endMs }) => [startMs, endMs]))].filter(
        (timeMs) => timeMs > 0 && timeMs < trace.timeMs,
      ),
      captions: sections.map(({ number, startMs, endMs }) => ({
        x: (startMs + endMs) / 2,
        text: t(captionKey, { number }),
      })),
    };
  }, [trace, lap, sessionLaps, channel, colors, t]);

  return (
    <Card style={styles.card}>
      <Chart
        {...plotProps}
        xAxis={timeAxis}
        yAxis={display.axis}
        height={clampValue(
          Math.round(windowHeight * HEIGHT_SHARE_OF_WINDOW),
          MIN_HEIGHT,
          MAX_HEIGHT,
        )}
        accessibilityLabel={t('replay.chartLabel', { channel: display.label })}
        cursor={cursor}
        renderReadout={(elapsedMs) => (
          <ReplayReadouts
            point={getTracePointAtTime(trace, elapsedMs)}
            channels={channels}
            selectedChannel={channel}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingBottom: SPACING.sm },
});

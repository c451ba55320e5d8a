import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chart } from '@/components/chart/Chart';
import type { ChartAxis } from '@/components/chart/chartTypes';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/constants/layout';
import { useCursor } from '@/hooks/useCursor';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { TrackListItem } from '@/services/sessions/sessionOverview';
import { clampValue } from '@/utils/math';

const CHART_HEIGHT = 150;
const MIN_TIME_SPAN_MS = 1000;
const MAX_TRACK_DAY_MS = 12 * 3_600_000;
const MAX_MARKER_COUNT = 40;
/** Keeps the first and last points off the plot's edges, as a fraction of their distance. */
const X_MARGIN_RATIO = 0.08;

interface BestLapChartProps {
  track: TrackListItem;
}

interface SessionBest {
  startedAtMs: number;
  timeMs: number;
}

/** One vehicle at a time, because the lap times of two vehicles rarely share a scale. */
export function BestLapChart({ track }: BestLapChartProps): ReactElement {
  const { t } = useTranslation();
  const [chosenVehicleId, setChosenVehicleId] = useState<string | null>(null);
  const { personalBests, sessions } = track;
  const vehicleId = (
    personalBests.find((best) => best.vehicleId === chosenVehicleId) ?? personalBests[0]
  )?.vehicleId;
  const bests = useMemo(
    () =>
      sessions
        .filter((session) => session.vehicleId === vehicleId)
        .flatMap(({ startedAtMs, bestLapMs }) =>
          bestLapMs === null ? [] : [{ startedAtMs, timeMs: bestLapMs }],
        )
        .reverse(),
    [sessions, vehicleId],
  );
  return (
    <>
      <SectionHeader title={t('tracks.detail.progress')} />
      <Card style={styles.card}>
        {personalBests.length > 1 && (
          <View style={styles.chips}>
            {personalBests.map((best) => (
              <Chip
                key={best.vehicleId}
                label={best.vehicleName}
                isSelected={best.vehicleId === vehicleId}
                onPress={() => setChosenVehicleId(best.vehicleId)}
              />
            ))}
          </View>
        )}
        {bests.length > 1 ? (
          <BestLapPlot key={`${vehicleId}/${bests.length}`} bests={bests} />
        ) : (
          <Text color="secondaryText">{t('tracks.detail.progressHint')}</Text>
        )}
      </Card>
    </>
  );
}

/** The x value is the session's index: on a time axis, the sessions of one day would coincide. */
function BestLapPlot({ bests }: { bests: SessionBest[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime, formatLapTime, formatShortDate, formatTime } = useFormatters();
  const lastIndex = bests.length - 1;
  const cursor = useCursor(lastIndex);
  const plotProps = useMemo(() => {
    const isOneDay = bests[lastIndex]!.startedAtMs - bests[0]!.startedAtMs < MAX_TRACK_DAY_MS;
    const formatStart = isOneDay ? formatTime : formatShortDate;
    const formatTick = (index: number): string => formatStart(bests[index]!.startedAtMs);
    const labels = [0, Math.floor(lastIndex / 2), lastIndex].map(formatTick);
    // Each label stands once, at the first session that has it.
    const ticks = [...new Set(labels)].map((label) =>
      bests.findIndex((_best, index) => formatTick(index) === label),
    );
    const xAxis: ChartAxis = { ticks, formatTick };
    const yAxis: ChartAxis = {
      minSpan: MIN_TIME_SPAN_MS,
      formatTick: (timeMs) => formatLapTime(timeMs, 1),
    };
    const series = {
      id: 'bestLaps',
      x: bests.map((_best, index) => index),
      y: bests.map((best) => best.timeMs),
      color: colors.accent,
      hasPointMarkers: bests.length <= MAX_MARKER_COUNT,
    };
    const xDomain = { start: -lastIndex * X_MARGIN_RATIO, end: lastIndex * (1 + X_MARGIN_RATIO) };
    return { series: [series], xAxis, yAxis, xDomain };
  }, [bests, lastIndex, colors, formatLapTime, formatShortDate, formatTime]);

  function getNearestIndex(x: number): number {
    return clampValue(Math.round(x), 0, lastIndex);
  }

  function renderReadout(x: number): ReactElement {
    const { startedAtMs, timeMs } = bests[getNearestIndex(x)]!;
    return (
      <View style={styles.readout}>
        <Text variant="footnote" color="secondaryText">
          {formatDateTime(startedAtMs)}
        </Text>
        <Text variant="measurement">{formatLapTime(timeMs)}</Text>
      </View>
    );
  }

  return (
    <Chart
      {...plotProps}
      height={CHART_HEIGHT}
      accessibilityLabel={t('tracks.detail.progress')}
      cursor={cursor}
      renderReadout={renderReadout}
      onScrub={(x) => cursor.setState(getNearestIndex(x))}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  readout: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chart, type ChartProps } from '@/components/chart/Chart';
import type { ChartAxis, ChartSeries } from '@/components/chart/chartTypes';
import { interpolateSeries } from '@/components/chart/interpolateSeries';
import { MetricSelector } from '@/components/chart/MetricSelector';
import { useDistanceAxis } from '@/components/chart/useChartAxes';
import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { TrackRange } from '@/types/analysis';
import type { Comparison, SegmentId } from '@/types/comparison';
import type { MetricChannel } from '@/types/recording';
import { createLapPair } from '@/utils/lapPair';

import { listComparedChannels } from '../comparedChannels';
import type { LinkedCursor } from '../hooks/useLinkedCursor';
import { DRAWING_ORDER, LAP_COLOR_NAMES } from '../lapColors';
import { convertToChartRange, createDeltaSeries, createMetricSeries } from '../scene/chartSeries';
import { EVENT_SHAPES, type DrivingEvent } from '../scene/drivingEvents';
import { DeltaReadout, MetricReadout } from './ChartReadouts';

const DELTA_AXIS: ChartAxis = { factor: 1 / 1000, minSpan: 100 };
const HIDDEN_AXIS: ChartAxis = { isHidden: true };

interface CompareChartsProps {
  comparison: Comparison;
  range: TrackRange;
  focusKind: SegmentId['kind'] | null;
  events: DrivingEvent[];
  linkedCursor: LinkedCursor;
  /** Of each of the two charts. */
  chartHeight: number;
}

function useSharedChartProps({
  comparison,
  range,
  linkedCursor,
}: CompareChartsProps): Partial<ChartProps> {
  const { layout, deltaCurve } = comparison;
  return {
    xDomain: useMemo(() => convertToChartRange(range), [range]),
    gaps: useMemo(() => deltaCurve.unusableRanges.map(convertToChartRange), [deltaCurve]),
    dividers: layout.sectorBoundariesM,
    cursor: linkedCursor.distanceCursor,
    onScrub: linkedCursor.seekToDistance,
  };
}

function DeltaChart(props: CompareChartsProps): ReactElement {
  const { comparison, range, focusKind, chartHeight } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const series = useMemo<[ChartSeries]>(
    () => [
      { ...createDeltaSeries(comparison, range), id: 'delta', color: colors.text, fill: 'signed' },
    ],
    [comparison, range, colors],
  );
  const captions = useMemo(
    () =>
      comparison.layout.corners.map(({ apexM, number }) => ({ x: apexM, text: String(number) })),
    [comparison],
  );
  return (
    <Chart
      {...useSharedChartProps(props)}
      title={focusKind ? t(`compare.chart.deltaIn.${focusKind}`) : t('compare.chart.delta')}
      accessibilityLabel={t('compare.chart.deltaLabel')}
      series={series}
      xAxis={HIDDEN_AXIS}
      yAxis={DELTA_AXIS}
      captions={captions}
      height={chartHeight}
      renderReadout={(distanceM) => (
        <DeltaReadout distanceM={distanceM} deltaMs={interpolateSeries(series[0], distanceM)} />
      )}
    />
  );
}

function MetricChart(props: CompareChartsProps & { channel: MetricChannel }): ReactElement {
  const { comparison, events, channel, chartHeight } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const display = useMetricDisplay(channel);
  const { seriesBySide, series } = useMemo(() => {
    const pair = createLapPair((side) => ({
      ...createMetricSeries(comparison.traces[side], channel),
      id: side,
      color: colors[LAP_COLOR_NAMES[side]],
    }));
    return { seriesBySide: pair, series: DRAWING_ORDER.map((side) => pair[side]) };
  }, [comparison, channel, colors]);
  const marks = useMemo(
    () =>
      events.map(({ id, kind, side, point }) => ({
        id,
        x: point.distanceM,
        y: point[channel],
        color: colors[LAP_COLOR_NAMES[side]],
        kind: EVENT_SHAPES[kind],
      })),
    [events, channel, colors],
  );
  const { label, unit } = display;
  return (
    <Chart
      {...useSharedChartProps(props)}
      title={label}
      titleUnit={unit}
      accessibilityLabel={t('compare.chart.metricLabel', { metric: label })}
      series={series}
      xAxis={useDistanceAxis()}
      yAxis={display.axis}
      marks={marks}
      height={chartHeight + SPACING.lg}
      renderReadout={(distanceM) => (
        <MetricReadout
          display={display}
          values={createLapPair((side) => interpolateSeries(seriesBySide[side], distanceM))}
        />
      )}
    />
  );
}

export function CompareCharts(props: CompareChartsProps): ReactElement {
  const channels = listComparedChannels(props.comparison);
  const [chosenChannel, setChosenChannel] = useState<MetricChannel>('speedKmh');
  const channel = channels.includes(chosenChannel) ? chosenChannel : 'speedKmh';
  return (
    <Card style={styles.card}>
      <DeltaChart {...props} />
      <MetricChart {...props} channel={channel} />
      <MetricSelector channels={channels} value={channel} onChange={setChosenChannel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
});

import { useMemo, type ReactElement } from 'react';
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
import type { ComparedSegment, Comparison } from '@/types/comparison';
import type { MetricChannel } from '@/types/recording';
import { createLapPair } from '@/utils/lapPair';

import { listComparedChannels } from '../comparedChannels';
import type { LinkedCursor } from '../hooks/useLinkedCursor';
import { DRAWING_ORDER, LAP_COLOR_NAMES } from '../lapColors';
import { convertToChartRange, createDeltaSeries, createMetricSeries } from '../scene/chartSeries';
import { EVENT_SHAPES, type DrivingEvent } from '../scene/drivingEvents';
import { DeltaReadout, MetricReadout } from './ChartReadouts';

const DELTA_AXIS: ChartAxis = { factor: 1 / 1000, unit: 's', minSpan: 100 };
const HIDDEN_AXIS: ChartAxis = { isHidden: true };

interface CompareChartsProps {
  comparison: Comparison;
  range: TrackRange;
  focus: ComparedSegment | null;
  channel: MetricChannel;
  onChannelChange: (channel: MetricChannel) => void;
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
  const { comparison, range, focus, chartHeight } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const series = useMemo<[ChartSeries]>(
    () => [
      {
        ...createDeltaSeries(comparison, range, focus?.deltaMs),
        id: 'delta',
        color: colors.text,
        fill: 'signed',
      },
    ],
    [comparison, range, focus, colors],
  );
  const captions = useMemo(
    () =>
      comparison.layout.corners.map(({ apexM, number }) => ({ x: apexM, text: String(number) })),
    [comparison],
  );
  return (
    <Chart
      {...useSharedChartProps(props)}
      title={focus ? t(`compare.chart.deltaIn.${focus.kind}`) : t('compare.chart.delta')}
      accessibilityLabel={t('compare.chart.deltaLabel')}
      series={series}
      xAxis={HIDDEN_AXIS}
      yAxis={DELTA_AXIS}
      captions={captions}
      captionTitle={t('compare.chart.turns')}
      height={chartHeight}
      renderReadout={(distanceM) => (
        <DeltaReadout distanceM={distanceM} deltaMs={interpolateSeries(series[0], distanceM)} />
      )}
    />
  );
}

function MetricChart(props: CompareChartsProps): ReactElement {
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
  const channel = channels.includes(props.channel) ? props.channel : 'speedKmh';
  return (
    <Card style={styles.card}>
      <DeltaChart {...props} />
      <MetricChart {...props} channel={channel} />
      <MetricSelector channels={channels} value={channel} onChange={props.onChannelChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
});

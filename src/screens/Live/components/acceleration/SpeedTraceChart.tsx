import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/chart/Chart';
import type { ChartAxis, ChartSeries } from '@/components/chart/chartTypes';
import { interpolateSeries } from '@/components/chart/interpolateSeries';
import { useMetricDisplay } from '@/components/chart/useMetricDisplay';
import { Text } from '@/components/common/Text';
import { useCursor } from '@/hooks/useCursor';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/i18n/formatters';
import type { RunPoint } from '@/types/acceleration';

const SECONDS_AXIS: ChartAxis = { factor: 1 / 1000, unit: 's' };

interface SpeedTraceChartProps {
  trace: RunPoint[];
}

export function SpeedTraceChart({ trace }: SpeedTraceChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSeconds } = useFormatters();
  const speedDisplay = useMetricDisplay('speedKmh');
  const cursor = useCursor(trace.at(-1)!.elapsedMs);
  const series = useMemo<[ChartSeries]>(
    () => [
      {
        id: 'speed',
        x: trace.map((point) => point.elapsedMs),
        y: trace.map((point) => point.speedKmh),
        color: colors.lapA,
        fill: 'solid',
      },
    ],
    [colors, trace],
  );

  return (
    <Chart
      series={series}
      xAxis={SECONDS_AXIS}
      yAxis={speedDisplay.axis}
      height={128}
      title={t('acceleration.speed')}
      accessibilityLabel={t('acceleration.traceLabel')}
      cursor={cursor}
      renderReadout={(elapsedMs) => (
        <Text variant="measurementTiny" color="lapA">
          {joinDetails([
            speedDisplay.formatWithUnit(interpolateSeries(series[0], elapsedMs)),
            // A run's result is rounded to whole milliseconds before it is formatted.
            formatSeconds(Math.round(elapsedMs)),
          ])}
        </Text>
      )}
    />
  );
}

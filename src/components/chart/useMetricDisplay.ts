import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '@/components/common/Stat';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/formatters';
import { appendUnit } from '@/i18n/numberFormatters';
import type { MetricChannel } from '@/types/recording';

import type { ChartAxis } from './chartTypes';

/** Every parameter is in the channel's stored unit. NaN gives a dash. */
export interface MetricDisplay {
  label: string;
  /** Empty for lean, whose values carry a degree sign. */
  unit: string;
  axis: ChartAxis;
  /** Rounds to the shown resolution, so that a difference agrees with the two values shown. */
  roundValue(value: number): number;
  formatValue(value: number): string;
  formatDifference(difference: number): string;
  formatWithUnit(value: number): string;
}

interface ChannelFormat {
  unit: string;
  suffix: string;
  factor: number;
  digitCount: number;
  minSpan: number;
}

function describeChannel(
  channel: MetricChannel,
  { speedUnit, convertSpeed }: Formatters,
): ChannelFormat {
  switch (channel) {
    case 'speedKmh':
      return { unit: speedUnit, suffix: '', factor: convertSpeed(1), digitCount: 0, minSpan: 10 };
    case 'leanDeg':
      return { unit: '', suffix: '°', factor: 1, digitCount: 0, minSpan: 10 };
    case 'gLong':
    case 'gLat':
      return { unit: 'g', suffix: '', factor: 1, digitCount: 2, minSpan: 0.4 };
  }
}

export function useMetricDisplay(channel: MetricChannel): MetricDisplay {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => {
    const { unit, suffix, factor, digitCount, minSpan } = describeChannel(channel, formatters);
    const stepsPerStoredUnit = factor * 10 ** digitCount;

    function createFormat(format: Formatters['formatNumber']): (value: number) => string {
      return (value) =>
        Number.isNaN(value) ? NO_VALUE : format(value * factor, digitCount) + suffix;
    }

    const formatValue = createFormat(formatters.formatNumber);
    return {
      label: t(`chart.metric.${channel}`),
      unit,
      axis: { factor, minSpan, formatTick: suffix ? formatValue : undefined },
      roundValue: (value) => Math.round(value * stepsPerStoredUnit) / stepsPerStoredUnit,
      formatValue,
      formatDifference: createFormat(formatters.formatSigned),
      formatWithUnit: (value) => (unit ? appendUnit(formatValue(value), unit) : formatValue(value)),
    };
  }, [channel, formatters, t]);
}

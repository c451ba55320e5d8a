import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { MetricChannel } from '@/types/recording';

interface MetricSelectorProps {
  channels: MetricChannel[];
  value: MetricChannel;
  onChange: (channel: MetricChannel) => void;
}

/** Renders nothing when there is no choice. */
export function MetricSelector({
  channels,
  value,
  onChange,
}: MetricSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  if (channels.length < 2) return null;
  return (
    <SegmentedControl
      label={t('chart.metricSelector')}
      options={channels.map((channel) => ({ value: channel, label: t(`chart.metric.${channel}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

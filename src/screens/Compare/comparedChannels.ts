import { listMetricChannels } from '@/components/chart/metricChannels';
import type { Comparison } from '@/types/comparison';
import type { MetricChannel } from '@/types/recording';
import { createLapPair } from '@/utils/lapPair';

/** Returns the channels that both laps have. */
export function listComparedChannels({ options }: Comparison): MetricChannel[] {
  const { a, b } = createLapPair((side) => {
    const { channels, vehicleTypeSnapshot } = options[side].session;
    return listMetricChannels(channels, vehicleTypeSnapshot);
  });
  return a.filter((channel) => b.includes(channel));
}

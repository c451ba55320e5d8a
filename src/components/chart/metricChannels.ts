import type { ChannelPresence, MetricChannel } from '@/types/recording';
import type { VehicleType } from '@/types/vehicle';

/** Lean is offered for bikes only, and a channel that the recording lacks is not offered. */
export function listMetricChannels(
  channels: ChannelPresence,
  vehicleType: VehicleType,
): MetricChannel[] {
  const metricChannels: MetricChannel[] = ['speedKmh'];
  if (channels.hasLean && vehicleType === 'bike') metricChannels.push('leanDeg');
  if (channels.hasGForces) metricChannels.push('gLong', 'gLat');
  return metricChannels;
}

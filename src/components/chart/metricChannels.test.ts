import { ALL_CHANNELS } from '@/utils/recording';

import { listMetricChannels } from './metricChannels';

it('offers lean for a bike', () => {
  expect(listMetricChannels(ALL_CHANNELS, 'bike')).toEqual([
    'speedKmh',
    'leanDeg',
    'gLong',
    'gLat',
  ]);
});

it('does not offer lean for a car', () => {
  expect(listMetricChannels(ALL_CHANNELS, 'car')).toEqual(['speedKmh', 'gLong', 'gLat']);
});

it('does not offer the channels that the recording lacks', () => {
  const channels = { hasLean: false, hasGForces: false, hasHdop: true };

  expect(listMetricChannels(channels, 'bike')).toEqual(['speedKmh']);
});

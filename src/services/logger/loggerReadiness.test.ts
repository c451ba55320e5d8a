import type { LoggerStatus } from '@/types/logger';

import { getLoggerReadiness } from './loggerReadiness';

const STATUS: LoggerStatus = {
  serial: 'KL-1',
  firmwareVersion: '1.0.0',
  batteryPct: 21,
  gpsFix: '3d',
  satelliteCount: 12,
  storageUsedPct: 89,
  bootId: 1,
  isFirmwareConfirmed: true,
  recordingSid: null,
};

describe('getLoggerReadiness', () => {
  it.each<[Partial<LoggerStatus>, string]>([
    [{}, 'ready'],
    [{ gpsFix: '2d' }, 'waitingForGps'],
    [{ storageUsedPct: 90, gpsFix: 'none' }, 'storageNearlyFull'],
    [{ batteryPct: 20, storageUsedPct: 90 }, 'batteryLow'],
    [{ storageUsedPct: 100, batteryPct: 20 }, 'storageFull'],
    [{ recordingSid: 4, batteryPct: 5 }, 'recording'],
  ])('reports %j as %s', (changes, expectedReadiness) => {
    expect(getLoggerReadiness('syncing', { ...STATUS, ...changes }, true)).toBe(expectedReadiness);
  });

  it('asks for a vehicle when nothing else is wrong', () => {
    expect(getLoggerReadiness('connected', STATUS, false)).toBe('noVehicle');
  });

  it('does not report a stale status as ready', () => {
    expect(getLoggerReadiness('connecting', STATUS, true)).toBe('disconnected');
  });
});

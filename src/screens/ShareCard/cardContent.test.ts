import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import type { SessionScoring } from '@/services/sessions/sessionScoring';
import type { Lap, Session } from '@/types/session';
import type { UnitSystem } from '@/types/settings';

import { type CardContent, createCardContent } from './cardContent';

const { t } = createI18n('en');
const BEST_LAP = { timeMs: 121_920 } as Lap;
const PEAKS = {
  topSpeedKmh: 160.9,
  maxLeanDeg: 47.2,
  peakLateralG: 1.084,
  peakBrakingG: 1,
  peakAccelerationG: 0.5,
};
const SESSION = {
  vehicleNameSnapshot: 'Track R6',
  vehicleTypeSnapshot: 'bike',
  startedAtMs: new Date(2025, 6, 7, 12).getTime(),
  durationS: 1200,
  peaks: PEAKS,
} as Session;

function createContent(
  sessionChanges: Partial<Session> = {},
  bestLap: SessionScoring['bestLap'] = BEST_LAP,
  unitSystem: UnitSystem = 'metric',
): CardContent {
  const laps = bestLap ? [bestLap] : [];
  return createCardContent(
    { session: { ...SESSION, ...sessionChanges }, laps, bestLap, isPersonalBest: false },
    bestLap && 'Hockenheim',
    t,
    createFormatters('en-GB', unitSystem, t),
  );
}

describe('createCardContent', () => {
  it('shows the track, date, vehicle, best lap, top speed and lean of a bike', () => {
    expect(createContent()).toMatchObject({
      title: 'Hockenheim',
      detail: '7 July 2025 · Track R6',
      headlineStat: { value: '2:01.920' },
      stats: [{ value: '161', unit: 'km/h' }, { value: '47°' }, { value: '1' }],
    });
  });

  it('shows lateral G for a car', () => {
    expect(createContent({ vehicleTypeSnapshot: 'car' }).stats[1]).toMatchObject({
      value: '1.08',
      unit: 'g',
    });
  });

  it('shows lateral G for a bike without a lean channel', () => {
    expect(createContent({ peaks: { ...PEAKS, maxLeanDeg: null } }).stats[1]).toMatchObject({
      unit: 'g',
    });
  });

  it('converts the top speed to imperial units', () => {
    expect(createContent({}, BEST_LAP, 'imperial').stats[0]).toMatchObject({
      value: '100',
      unit: 'mph',
    });
  });

  it('leads with the vehicle and the top speed without a track', () => {
    expect(createContent({}, null)).toMatchObject({
      title: 'Track R6',
      headlineStat: { value: '161' },
    });
  });
});

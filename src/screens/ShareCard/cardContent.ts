import type { TFunction } from 'i18next';

import { type Formatters, joinDetails } from '@/i18n/formatters';
import type { SessionScoring } from '@/services/sessions/sessionScoring';

export interface CardStat {
  label: string;
  value: string;
  unit?: string;
}

export interface CardContent {
  title: string;
  detail: string;
  /** The best lap, or the top speed of a session without a valid lap. */
  headlineStat: CardStat;
  isPersonalBest: boolean;
  /** At most three. */
  stats: CardStat[];
}

type CardSource = Pick<SessionScoring, 'session' | 'laps' | 'bestLap' | 'isPersonalBest'>;

export function createCardContent(
  { session, laps, bestLap, isPersonalBest }: CardSource,
  trackName: string | null,
  t: TFunction,
  formatters: Formatters,
): CardContent {
  const topSpeed = {
    label: t('shareCard.stat.topSpeed'),
    value: formatters.formatSpeedValue(session.peaks.topSpeedKmh),
    unit: formatters.speedUnit,
  };
  const corneringStats = listCorneringStats(session, t, formatters);
  const heading = {
    title: trackName ?? session.vehicleNameSnapshot,
    detail: joinDetails([
      formatters.formatDate(session.startedAtMs),
      trackName !== null && session.vehicleNameSnapshot,
    ]),
    isPersonalBest,
  };
  if (!bestLap) {
    const duration = {
      label: t('shareCard.stat.duration'),
      value: formatters.formatDuration(session.durationS),
    };
    return { ...heading, headlineStat: topSpeed, stats: [...corneringStats, duration] };
  }
  const lapCount = { label: t('shareCard.stat.laps'), value: formatters.formatNumber(laps.length) };
  return {
    ...heading,
    headlineStat: {
      label: t('shareCard.stat.bestLap'),
      value: formatters.formatLapTime(bestLap.timeMs),
    },
    stats: [topSpeed, ...corneringStats, lapCount],
  };
}

/** Returns a bike's lean, or else the lateral G, or nothing when the recording has neither. */
function listCorneringStats(
  { peaks, vehicleTypeSnapshot }: CardSource['session'],
  t: TFunction,
  { formatAngle, formatNumber }: Formatters,
): CardStat[] {
  if (vehicleTypeSnapshot === 'bike' && peaks.maxLeanDeg) {
    return [{ label: t('shareCard.stat.maxLean'), value: formatAngle(peaks.maxLeanDeg) }];
  }
  if (!peaks.peakLateralG) return [];
  return [
    {
      label: t('shareCard.stat.peakLateralG'),
      value: formatNumber(peaks.peakLateralG, 2),
      unit: 'g',
    },
  ];
}

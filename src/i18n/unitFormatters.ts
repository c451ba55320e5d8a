import {
  KILOGRAMS_PER_POUND,
  KMH_PER_MPH,
  METRES_PER_FOOT,
  METRES_PER_MILE,
} from '@/constants/units';
import type { UnitSystem } from '@/types/settings';

import { appendUnit, type NumberFormatters } from './numberFormatters';

/** Every parameter is metric; `convert…` returns a number in the display unit. */
export interface UnitFormatters {
  unitSystem: UnitSystem;
  speedUnit: string;
  distanceUnit: string;
  weightUnit: string;
  convertSpeed(speedKmh: number): number;
  convertDistance(distanceM: number): number;
  convertWeight(weightKg: number): number;
  /** "164", without the unit. */
  formatSpeedValue(speedKmh: number, fractionDigits?: number): string;
  /** "164 km/h". */
  formatSpeed(speedKmh: number, fractionDigits?: number): string;
  /** "18 m" or "59 ft". */
  formatDistance(distanceM: number): string;
  /** "4.57 km" or "2.84 mi". */
  formatTrackLength(lengthM: number): string;
  /** "190 kg" or "419 lb". */
  formatWeight(weightKg: number): string;
}

/** `size` is the unit expressed in the stored unit: km/h, metres or kilograms. */
export const DISPLAY_UNITS = {
  metric: {
    speed: { symbol: 'km/h', size: 1 },
    distance: { symbol: 'm', size: 1 },
    trackLength: { symbol: 'km', size: 1000 },
    weight: { symbol: 'kg', size: 1 },
  },
  imperial: {
    speed: { symbol: 'mph', size: KMH_PER_MPH },
    distance: { symbol: 'ft', size: METRES_PER_FOOT },
    trackLength: { symbol: 'mi', size: METRES_PER_MILE },
    weight: { symbol: 'lb', size: KILOGRAMS_PER_POUND },
  },
} as const;

export function createUnitFormatters(
  unitSystem: UnitSystem,
  { formatNumber }: NumberFormatters,
): UnitFormatters {
  const { speed, distance, trackLength, weight } = DISPLAY_UNITS[unitSystem];

  function formatInUnit(value: number, unit: { symbol: string; size: number }, digits = 0): string {
    return appendUnit(formatNumber(value / unit.size, digits), unit.symbol);
  }

  return {
    unitSystem,
    speedUnit: speed.symbol,
    distanceUnit: distance.symbol,
    weightUnit: weight.symbol,
    convertSpeed: (speedKmh) => speedKmh / speed.size,
    convertDistance: (distanceM) => distanceM / distance.size,
    convertWeight: (weightKg) => weightKg / weight.size,
    formatSpeedValue: (speedKmh, digits) => formatNumber(speedKmh / speed.size, digits),
    formatSpeed: (speedKmh, digits) => formatInUnit(speedKmh, speed, digits),
    formatDistance: (distanceM) => formatInUnit(distanceM, distance),
    formatTrackLength: (lengthM) => formatInUnit(lengthM, trackLength, 2),
    formatWeight: (weightKg) => formatInUnit(weightKg, weight),
  };
}

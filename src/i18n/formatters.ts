import type { TFunction } from 'i18next';

import type { UnitSystem } from '@/types/settings';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createNumberFormatters, type NumberFormatters } from './numberFormatters';
import { createUnitFormatters, type UnitFormatters } from './unitFormatters';

export type Formatters = NumberFormatters & UnitFormatters & DateFormatters;

export function createFormatters(locale: string, unitSystem: UnitSystem, t: TFunction): Formatters {
  const numberFormatters = createNumberFormatters(locale);
  return {
    ...numberFormatters,
    ...createUnitFormatters(unitSystem, numberFormatters),
    ...createDateFormatters(locale, t),
  };
}

/** Joins the parts that are present, as in "11:31 · Track R6 · 5 laps". */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

import type { TimingLine } from '@/types/geo';

/** Some locales' spreadsheets write it in place of the hyphen. */
const MINUS_SIGN = '\u2212';

/** Accepts a decimal point or a decimal comma. Returns NaN for an absent, blank or other cell. */
export function parseNumber(cell: string | undefined): number {
  if (!cell) return NaN;
  const value = +cell;
  if (value === 0) return cell.trim() === '' ? NaN : 0;
  if (Number.isFinite(value)) return value;
  const localizedValue = +cell.replace(',', '.').replace(MINUS_SIGN, '-');
  return Number.isFinite(localizedValue) ? localizedValue : NaN;
}

/** Returns 0 for a cell without a digit, which is a missing reading, and NaN for one like "(0.35)". */
export function parseOptionalNumber(cell = ''): number {
  const value = parseNumber(cell);
  return Number.isNaN(value) && /\d/.test(cell) ? NaN : value || 0;
}

/** Parses an ISO 8601 date and time; one without a zone is local. Returns NaN for other text. */
export function parseIsoTimeMs(cell: string): number {
  const text = cell.trim();
  // `Date.parse` would also guess at other layouts, differently on each engine.
  if (text[4] !== '-' || text[7] !== '-' || text[13] !== ':') return NaN;
  return Date.parse(text.replace(' ', 'T').replace(',', '.'));
}

/** Parses the "LAT LON LAT2 LON2" in degrees that Kerbline exports. */
export function parseTimingLine(text: string | undefined): TimingLine | null {
  const values = (text ?? '').trim().split(' ').map(parseNumber);
  if (values.length !== 4 || values.some(Number.isNaN)) return null;
  return { lat: values[0]!, lon: values[1]!, lat2: values[2]!, lon2: values[3]! };
}

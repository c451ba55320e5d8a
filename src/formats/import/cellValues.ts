import type { TimingLine } from '@/types/geo';

/** Accepts a decimal point or a decimal comma. Returns NaN for an absent, blank or other cell. */
export function parseNumber(cell: string | undefined): number {
  if (!cell) return NaN;
  const value = +cell;
  if (value === 0) return cell.trim() === '' ? NaN : 0;
  // The difference is NaN for both NaN and infinite values.
  if (value - value === 0) return value;
  return cell.includes(',') ? +cell.replace(',', '.') : NaN;
}

const ISO_DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/i;

/** Parses an ISO 8601 date and time; one without a zone is local. Returns NaN for other text. */
export function parseIsoTimeMs(cell: string): number {
  const text = cell.trim();
  if (!ISO_DATE_TIME_PATTERN.test(text)) return NaN;
  return Date.parse(text.replace(' ', 'T').replace(',', '.'));
}

/** Parses the "LAT LON LAT2 LON2" in degrees that Kerbline exports. */
export function parseTimingLine(text: string | undefined): TimingLine | null {
  const values = (text ?? '').trim().split(' ').map(parseNumber);
  if (values.length !== 4 || values.some(Number.isNaN)) return null;
  return { lat: values[0]!, lon: values[1]!, lat2: values[2]!, lon2: values[3]! };
}

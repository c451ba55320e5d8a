import Papa from 'papaparse';

import { parseIsoTimeMs, parseNumber, parseTimingLine } from './cellValues';
import {
  type ColumnHeading,
  findColumnIndices,
  normalizeName,
  parseColumnHeading,
} from './columns';
import { CSV_DIALECTS, type Dialect } from './dialects';
import type { Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const POSITION_HEADING_PATTERN = /latitude|longitude/i;
/** The year 1973. Smaller times are elapsed times, and larger numbers in a cell are milliseconds. */
const MIN_UNIX_TIME_MS = 1e11;
/** The apostrophe that keeps a spreadsheet from reading a name as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@])/;

/** Returns null when `headText`, the start of a file, holds no header of a known dialect. */
export function findCsvTable(headText: string): Table | null {
  for (const delimiter of DELIMITERS) {
    const rows = splitCsvRows(headText, delimiter);
    for (const [rowIndex, cells] of rows.entries()) {
      const dialect = findDialect(cells);
      if (dialect) return createTable(rows, rowIndex, dialect, delimiter);
    }
  }
  return null;
}

function splitCsvRows(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data;
}

function findDialect(cells: string[]): Dialect | undefined {
  if (!cells.some((cell) => POSITION_HEADING_PATTERN.test(cell))) return undefined;
  const names = cells.map((cell) => parseColumnHeading(cell).name);
  if (!names.includes('latitude') && !names.includes('longitude')) return undefined;
  return CSV_DIALECTS.find(({ signatures }) =>
    signatures.some((signature) => signature.every((name) => names.includes(name))),
  );
}

function createTable(
  rows: string[][],
  headerRowIndex: number,
  dialect: Dialect,
  delimiter: string,
): Table {
  const tableRows = rows.slice(headerRowIndex);
  const headings = dropUnwrittenHeadings(readHeadings(tableRows), tableRows);
  const columns = findColumnIndices(headings, dialect);
  const properties = readProperties(rows.slice(0, headerRowIndex));
  const speedHeading = headings[columns.speed]!;
  const trackName = properties.get('track') || properties.get('trackname');
  const timeOriginMs = findTimeOriginMs(properties);

  return {
    format: dialect.format,
    columns,
    maxCellCount: headings.length,
    dataRowIndex: headerRowIndex + 1,
    speedUnit: speedHeading.unit || speedHeading.name,
    latFactor: 1,
    lonFactor: 1,
    trackName: trackName?.replace(FORMULA_ESCAPE_PATTERN, '') || null,
    startLine: parseTimingLine(properties.get('startline')?.replace(FORMULA_ESCAPE_PATTERN, '')),
    splitRows: (text) => splitCsvRows(text, delimiter),
    parseTimeMs,
    getUnixTimeMs(timeMs) {
      if (timeMs >= MIN_UNIX_TIME_MS) return timeMs;
      return Number.isNaN(timeOriginMs) ? null : timeOriginMs + timeMs;
    },
  };
}

/** RaceChrono's version 3 has a row of units and a row of sources below the names. */
function readHeadings(rows: string[][]): ColumnHeading[] {
  const [names = [], ...laterRows] = rows;
  const dataRowIndex = laterRows.findIndex((cells) => cells.some(isNumeric));
  const textRows = laterRows.slice(0, Math.max(0, dataRowIndex));
  const units = textRows.find((cells) => cells.some((cell) => /^\s*deg\s*$/i.test(cell))) ?? [];
  const sources = textRows.find((cells) => cells.some((cell) => /^\s*\d+: *gps/i.test(cell))) ?? [];
  return names.map(parseColumnHeading).map((heading, index) => ({
    name: heading.name,
    unit: heading.unit || normalizeName(units[index] ?? ''),
    source: heading.source || normalizeName(sources[index] ?? ''),
  }));
}

/**
 * In segment mode, TrackAddict names two prediction columns that its rows do not have. A latitude
 * then stands where the header has the `GPS_Update` flag.
 */
function dropUnwrittenHeadings(headings: ColumnHeading[], rows: string[][]): ColumnHeading[] {
  const flagIndex = headings.findIndex(({ name }) => name === 'gpsupdate');
  const firstDataRow = rows.find((cells) => isNumeric(cells[0]!));
  const isMisaligned = Math.abs(parseNumber(firstDataRow?.[flagIndex])) > 1;
  return isMisaligned ? headings.filter(({ name }) => !name.startsWith('predicted')) : headings;
}

/** Returns the Unix time of a time of 0, or NaN. RaceChrono's version 1 counts from midnight UTC. */
function findTimeOriginMs(properties: Map<string, string>): number {
  const [day, month, year] = properties.get('created')?.split('/') ?? [];
  return parseIsoTimeMs(properties.get('dateutc') ?? `${year}-${month}-${day}T00:00:00Z`);
}

/** Reads the "name,value" rows above the header. */
function readProperties(rows: string[][]): Map<string, string> {
  return new Map(rows.map(([name = '', value = '']) => [normalizeName(name), value.trim()]));
}

function isNumeric(cell: string): boolean {
  return !Number.isNaN(parseNumber(cell));
}

/** Accepts elapsed seconds, Unix seconds, Unix milliseconds and ISO 8601. */
function parseTimeMs(cell: string): number {
  const value = parseNumber(cell);
  if (Number.isNaN(value)) return parseIsoTimeMs(cell);
  return Math.round(value >= MIN_UNIX_TIME_MS ? value : value * 1000);
}

import { parseNumber, parseOptionalNumber } from './cellValues';
import { ImportError } from './importError';
import { InterpolatedRowFilter } from './InterpolatedRowFilter';
import type { Table } from './table';

/** A file with a larger share of invalid rows is refused; below it, those rows are left out. */
const MAX_INVALID_ROW_SHARE = 0.05;
const MAX_UNORDERED_ROW_SHARE = 0.5;
const MAX_ELAPSED_MS = 0xffffffff;
const MAX_QUOTED_VALUE_LENGTH = 40;
const NUMBER_LIKE_PATTERN = /^\W*\d[^a-z]*[nsew]?\s*$/i;
/** In the file's unit. Below it, an unchanged position is a standstill and not a repeated fix. */
const MIN_MOVING_SPEED = 3;

/** One entry per GPS fix, in the file's units and signs, except for time and position. */
export interface RawSamples {
  elapsedMs: number[];
  lat: number[];
  lon: number[];
  speed: number[];
  /** Empty without the column. */
  lean: number[];
  hdop: number[];
  heading: number[];
  accelerations: number[][];
}

export interface RowReaderResult {
  samples: RawSamples;
  startedAtMs: number | null;
  invalidRowCount: number;
}

/** Collects the GPS fixes among a table's rows. */
export class RowReader {
  private readonly samples: RawSamples;
  /** The file's lean, HDOP, heading and acceleration columns, each with its array in `samples`. */
  private readonly optionalColumns: { index: number; values: number[] }[];
  private readonly interpolatedRowFilter: InterpolatedRowFilter | null;
  private startedAtMs: number | null = null;
  private firstTimeMs = NaN;
  private previousTimeMs = NaN;
  private validRowCount = 0;
  private unorderedRowCount = 0;
  private invalidRowCount = 0;
  private firstInvalidValue: { lineNumber: number; value: string } | null = null;

  constructor(private readonly table: Table) {
    this.interpolatedRowFilter =
      table.columns.fixRate >= 0 ? new InterpolatedRowFilter(table.columns) : null;
    const accelerations = table.columns.accelerations.map((): number[] => []);
    this.samples = {
      elapsedMs: [],
      lat: [],
      lon: [],
      speed: [],
      lean: [],
      hdop: [],
      heading: [],
      accelerations,
    };
    this.optionalColumns = [
      ...(['lean', 'hdop', 'heading'] as const).map((name) => ({
        index: table.columns[name],
        values: this.samples[name],
      })),
      ...accelerations.map((values, axis) => ({
        index: table.columns.accelerations[axis]!,
        values,
      })),
    ].filter(({ index }) => index >= 0);
  }

  readRow(cells: string[], lineNumber: number): void {
    const { table } = this;
    const { columns } = table;
    if (columns.isNewFix >= 0 && parseNumber(cells[columns.isNewFix]) === 0) return;
    // RaceChrono repeats the position, without a speed, in the rows after its last fix.
    if (this.interpolatedRowFilter && cells[columns.speed] === '') return;

    const lat = parseNumber(cells[columns.lat]) * table.latFactor;
    const lon = parseNumber(cells[columns.lon]) * table.lonFactor;
    if (lat === 0 && lon === 0) return;
    const speed = parseNumber(cells[columns.speed]);
    const timeMs = table.parseTimeMs(cells[columns.time] ?? '');
    const optionalValues = this.optionalColumns.map(({ index }) =>
      parseOptionalNumber(cells[index]),
    );

    const invalidIndex = this.findInvalidCell(cells, timeMs, lat, lon, speed, optionalValues);
    if (invalidIndex >= 0) {
      // Headings, comments and rows of other sensors have no position, and are not faults.
      const hasPosition = NUMBER_LIKE_PATTERN.test(cells[columns.lat] ?? '') || !Number.isNaN(lon);
      if (hasPosition) this.countInvalidRow(lineNumber, cells[invalidIndex] ?? '');
      return;
    }

    if (this.validRowCount++ === 0) this.setStartTime(cells, timeMs);
    if (timeMs <= this.previousTimeMs && !this.isRepeatedPosition(lat, lon)) {
      this.unorderedRowCount++;
    }
    this.previousTimeMs = timeMs;

    const elapsedMs = timeMs - this.firstTimeMs;
    const isRepeatedFix = speed >= MIN_MOVING_SPEED && this.isRepeatedPosition(lat, lon);
    if (elapsedMs < 0 || (isRepeatedFix && table.format !== 'kerbline')) return;
    if (this.interpolatedRowFilter?.isFix(cells, elapsedMs) === false) return;
    this.appendSample(elapsedMs, lat, lon, speed, optionalValues);
  }

  /** Throws when the rows do not make a recording. */
  getResult(): RowReaderResult {
    const { samples, startedAtMs, invalidRowCount, validRowCount, firstInvalidValue } = this;
    if (firstInvalidValue && invalidRowCount > validRowCount * MAX_INVALID_ROW_SHARE) {
      throw new ImportError({ code: 'invalidValue', ...firstInvalidValue });
    }
    if (this.unorderedRowCount > validRowCount * MAX_UNORDERED_ROW_SHARE) {
      throw new ImportError({ code: 'unorderedTimes' });
    }
    if (samples.elapsedMs.length < 2) throw new ImportError({ code: 'noSamples' });
    return { samples, startedAtMs, invalidRowCount };
  }

  /** Returns the index of the first invalid cell, or -1. */
  private findInvalidCell(
    cells: string[],
    timeMs: number,
    lat: number,
    lon: number,
    speed: number,
    optionalValues: number[],
  ): number {
    const { columns, maxCellCount } = this.table;
    if (Number.isNaN(timeMs) || timeMs - this.firstTimeMs > MAX_ELAPSED_MS) return columns.time;
    if (!(lat >= -90 && lat <= 90)) return columns.lat;
    if (!(lon >= -180 && lon <= 180)) return columns.lon;
    if (Number.isNaN(speed)) return columns.speed;
    const invalidValueIndex = optionalValues.findIndex(Number.isNaN);
    if (invalidValueIndex >= 0) return this.optionalColumns[invalidValueIndex]!.index;
    return cells.length > maxCellCount && cells[maxCellCount]!.trim() !== '' ? maxCellCount : -1;
  }

  private countInvalidRow(lineNumber: number, cell: string): void {
    this.invalidRowCount++;
    this.firstInvalidValue ??= { lineNumber, value: cell.trim().slice(0, MAX_QUOTED_VALUE_LENGTH) };
  }

  private setStartTime(cells: string[], timeMs: number): void {
    const { table } = this;
    const utcCell = cells[table.columns.utcTime];
    this.firstTimeMs = timeMs;
    this.startedAtMs = table.getUnixTimeMs(utcCell ? table.parseTimeMs(utcCell) : timeMs);
  }

  private isRepeatedPosition(lat: number, lon: number): boolean {
    const lastIndex = this.samples.lat.length - 1;
    return lat === this.samples.lat[lastIndex] && lon === this.samples.lon[lastIndex];
  }

  private appendSample(
    elapsedMs: number,
    lat: number,
    lon: number,
    speed: number,
    optionalValues: number[],
  ): void {
    const { samples } = this;
    samples.elapsedMs.push(elapsedMs);
    samples.lat.push(lat);
    samples.lon.push(lon);
    samples.speed.push(speed);
    this.optionalColumns.forEach(({ values }, valueIndex) =>
      values.push(optionalValues[valueIndex]!),
    );
  }
}

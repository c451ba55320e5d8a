import type { Dialect, OptionalField } from './dialects';
import { ImportError, type RequiredField } from './importError';

export interface ColumnHeading {
  name: string;
  unit: string;
  /** RaceChrono's sensor for the column, such as `gps`, `calc` or `obd`; otherwise empty. */
  source: string;
}

/** Cell indices; -1 for an absent column. */
export type ColumnIndices = Record<RequiredField | OptionalField, number> & {
  accelerations: number[];
};

const UNIT_PATTERN = /[([](.*?)[)\]]/;

/** Keeps only letters and digits, in lower case: "GPS_Update" becomes "gpsupdate". */
export function normalizeName(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Splits a cell such as "Speed (m/s) *obd" into its parts. */
export function parseColumnHeading(cell: string): ColumnHeading {
  const [label = '', source = ''] = cell.split('*');
  return {
    name: normalizeName(label.replace(UNIT_PATTERN, '')),
    unit: normalizeName(UNIT_PATTERN.exec(label)?.[1] ?? ''),
    source: normalizeName(source),
  };
}

export function findColumnIndices(headings: ColumnHeading[], dialect: Dialect): ColumnIndices {
  const { columns } = dialect;
  const gpsSource = headings.find(({ name }) => columns.lat.includes(name))?.source;

  function findColumn(names: string[] = [], source?: string): number {
    const indices = names.map((name) =>
      headings.findIndex(
        (heading) => heading.name === name && (source === undefined || heading.source === source),
      ),
    );
    return indices.find((index) => index >= 0) ?? -1;
  }

  // A name can repeat once per sensor; the GPS receiver's column is preferred.
  function findRequiredColumn(field: RequiredField): number {
    const gpsIndex = findColumn(columns[field], gpsSource);
    const index = gpsIndex >= 0 ? gpsIndex : findColumn(columns[field]);
    if (index < 0) throw new ImportError({ code: 'missingColumn', field });
    return index;
  }

  return {
    time: findRequiredColumn('time'),
    lat: findRequiredColumn('lat'),
    lon: findRequiredColumn('lon'),
    speed: findRequiredColumn('speed'),
    utcTime: findColumn(columns.utcTime),
    lean: findColumn(columns.lean),
    hdop: findColumn(columns.hdop),
    isNewFix: findColumn(columns.isNewFix),
    fixRate: findColumn(columns.fixRate, gpsSource),
    heading: findColumn(columns.heading, gpsSource),
    accelerations: dialect.accelerationColumns
      .map((name) => findColumn([name]))
      .filter((index) => index >= 0),
  };
}

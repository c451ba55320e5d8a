import type { RequiredField } from './importError';

export const IMPORT_FORMATS = ['raceBox', 'raceChrono', 'trackAddict', 'vbo', 'kerbline'] as const;

export type ImportFormat = (typeof IMPORT_FORMATS)[number];

export type OptionalField = 'utcTime' | 'lean' | 'hdop' | 'isNewFix' | 'fixRate' | 'heading';

/** Column names are in the form that `normalizeName` returns, in order of preference. */
export interface Dialect {
  format: ImportFormat;
  columns: Record<RequiredField, string[]> & Partial<Record<OptionalField, string[]>>;
  /** Longitudinal and lateral acceleration in g. Axes and signs depend on the device's mounting. */
  accelerationColumns: string[];
}

interface CsvDialect extends Dialect {
  /** A header is of this dialect when it has all names of any one signature. */
  signatures: string[][];
}

const POSITION_COLUMNS = { lat: ['latitude'], lon: ['longitude'] };

/** The first dialect whose signature matches is used. */
export const CSV_DIALECTS: CsvDialect[] = [
  {
    format: 'trackAddict',
    signatures: [['gpsupdate'], ['utctime', 'lap'], ['accelx', 'lap']],
    columns: {
      ...POSITION_COLUMNS,
      time: ['time', 'utctime'],
      speed: ['speed'],
      utcTime: ['utctime'],
      isNewFix: ['gpsupdate'],
      heading: ['heading'],
    },
    accelerationColumns: ['accelx', 'accely'],
  },
  {
    format: 'raceChrono',
    signatures: [
      ['fragmentid'],
      ['sessionfragment'],
      ['trapname'],
      ['lapnumber'],
      ['lap', 'bearing'],
    ],
    columns: {
      ...POSITION_COLUMNS,
      time: ['timestamp', 'time'],
      speed: ['speed'],
      lean: ['leanangle'],
      hdop: ['coordinateprecision'],
      fixRate: ['deviceupdaterate'],
      heading: ['bearing'],
    },
    accelerationColumns: [
      'longitudinalacc',
      'lateralacc',
      'longitudinalacceleration',
      'lateralacceleration',
    ],
  },
  {
    format: 'raceBox',
    signatures: [['record'], ['gforcex'], ['gyrox']],
    columns: {
      ...POSITION_COLUMNS,
      time: ['time'],
      speed: ['speed', 'kph', 'mph', 'mps'],
      lean: ['leanangle'],
    },
    accelerationColumns: ['gforcex', 'gforcey', 'x', 'y'],
  },
  {
    format: 'kerbline',
    signatures: [['lap', 'laptime']],
    columns: {
      ...POSITION_COLUMNS,
      time: ['time'],
      speed: ['speed'],
      lean: ['leanangle'],
      hdop: ['hdop'],
    },
    accelerationColumns: ['longitudinalacceleration', 'lateralacceleration'],
  },
];

export const VBO_DIALECT: Dialect = {
  format: 'vbo',
  columns: {
    time: ['time'],
    lat: ['lat', 'latitude'],
    lon: ['long', 'lng', 'lon', 'longitude'],
    speed: ['velocity', 'speed'],
    lean: ['leanangle', 'lean', 'leananglecalc'],
    hdop: ['hdop', 'coordinateprecision'],
    heading: ['heading'],
  },
  accelerationColumns: ['longacc', 'latacc', 'longacccalc', 'latacccalc'],
};

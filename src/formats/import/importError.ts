export const MAX_IMPORT_SIZE_MB = 100;

const BYTES_PER_MB = 1e6;

export type RequiredField = 'time' | 'lat' | 'lon' | 'speed';

export type ImportFailure =
  | { code: 'tooLarge'; sizeMb: number }
  | { code: 'emptyFile' }
  | { code: 'unknownFormat' }
  | { code: 'missingColumn'; field: RequiredField }
  | { code: 'invalidValue'; lineNumber: number; value: string }
  | { code: 'unorderedTimes' }
  | { code: 'speedMismatch' }
  | { code: 'noSamples' };

const SUPPORTED_FORMATS =
  'Supported formats: VBO, and the CSV of RaceBox, RaceChrono, TrackAddict and Kerbline';

export class ImportError extends Error {
  constructor(readonly failure: ImportFailure) {
    super(describeFailure(failure));
    this.name = 'ImportError';
  }
}

/** Call this before reading the file. */
export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_SIZE_MB * BYTES_PER_MB) {
    throw new ImportError({ code: 'tooLarge', sizeMb: Math.ceil(sizeBytes / BYTES_PER_MB) });
  }
}

function describeFailure(failure: ImportFailure): string {
  switch (failure.code) {
    case 'tooLarge':
      return `File size ${failure.sizeMb} MB exceeds the limit of ${MAX_IMPORT_SIZE_MB} MB`;
    case 'emptyFile':
      return `The file is empty. ${SUPPORTED_FORMATS}`;
    case 'unknownFormat':
      return `No known header found in UTF-8 text. ${SUPPORTED_FORMATS}`;
    case 'missingColumn':
      return `The header has no column for the required field "${failure.field}"`;
    case 'invalidValue':
      return `Invalid value "${failure.value}" on line ${failure.lineNumber}`;
    case 'unorderedTimes':
      return 'Most timestamps repeat or decrease: the rows were sorted or the times were rounded';
    case 'speedMismatch':
      return 'The speed column does not match the distances between the positions';
    case 'noSamples':
      return 'The file has fewer than 2 rows with a GPS position';
  }
}

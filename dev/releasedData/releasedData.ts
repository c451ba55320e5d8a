export const DATABASE_FILE_NAME = 'kerbline.db';
export const BUNDLE_FILE_NAME = 'bundle.zip';

/** What each directory in releases/ holds, in the formats of that release. */
export const RELEASED_DATA = {
  vehicleName: 'Żółta R6',
  trackName: 'Nürburg Süd',
  note: 'Dry, 2.1 bar',
  lapTimesMs: [60_000, 59_500, 61_250],
  excludedLapIndex: 1,
  accelerationResultMs: 4200,
};

import { strToU8 } from 'fflate';

import type { PickedFile } from '@/adapters/deviceServices';
import type { Recording, Sample } from '@/types/recording';
import { listSamples } from '@/utils/recording';

/** Noon UTC on 14 June 2025. */
export const FILE_START_TIME_MS = Date.UTC(2025, 5, 14, 12);

/** Returns `headerLines`, then one line per sample. `t` counts from the first sample. */
export function formatRecordingLines(
  recording: Recording,
  headerLines: string[],
  formatRow: (sample: Sample, index: number) => string,
): string {
  const rows = listSamples(recording).map((sample, index) =>
    formatRow({ ...sample, t: sample.t - recording.t[0]! }, index),
  );
  return [...headerLines, ...rows, ''].join('\n');
}

export function formatPosition({ lat, lon }: Sample): string {
  return `${lat.toFixed(7)},${lon.toFixed(7)}`;
}

/** Writes a RaceBox CSV with ISO times. Its X axis is positive under braking. */
export function formatRaceBoxCsv(recording: Recording, trackName = 'Test Ring'): string {
  return formatRecordingLines(
    recording,
    [
      'Format,RaceBox CSV',
      `Track,${trackName}`,
      '',
      'Record,Time,Latitude,Longitude,Altitude,Speed,GForceX,GForceY,GForceZ,Lap',
    ],
    (sample, index) =>
      [
        index + 1,
        new Date(FILE_START_TIME_MS + sample.t).toISOString(),
        formatPosition(sample),
        '100.0',
        sample.speedKmh.toFixed(2),
        (-sample.gLong).toFixed(3),
        sample.gLat.toFixed(3),
        '1.000',
        0,
      ].join(','),
  );
}

/** Returns what the file picker gives for a file with `text`. */
export function createPickedFile(text: string, name = 'session.csv'): PickedFile {
  const bytes = strToU8(text);
  return { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

import { bisectRight } from 'd3-array';
import Papa from 'papaparse';

import type { Steps } from '@/utils/steps';

import {
  type ExportColumn,
  type ExportedSession,
  formatSampleRows,
  formatTimingLine,
  LINE_BREAK,
  toSingleLine,
} from './exportedSession';

/** Makes spreadsheets read the names as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Returns Kerbline's CSV: property rows, a blank row, a header row, and one row per sample. */
export function* formatCsv(session: ExportedSession): Steps<string> {
  const columns = listColumns(session);
  const header = Papa.unparse(
    [
      ['Format', 'Kerbline CSV'],
      ['Date UTC', new Date(session.startedAtMs).toISOString()],
      ['Track', toSingleLine(session.trackName)],
      ['Vehicle', toSingleLine(session.vehicleName)],
      ['Start line', session.startLine ? formatTimingLine(session.startLine) : ''],
      [],
      columns.map(({ name }) => name),
    ],
    // Names are quoted, so that a spreadsheet that splits on semicolons keeps each in one cell.
    { newline: LINE_BREAK, escapeFormulae: true, quotes: (value: string) => value.includes(';') },
  );
  const rows = yield* formatSampleRows(session.recording.sampleCount, columns, ',');
  return BYTE_ORDER_MARK + header + LINE_BREAK + rows;
}

function listColumns({ recording, laps }: ExportedSession): ExportColumn[] {
  const { t, channels } = recording;
  const lapStartTimesMs = laps.map((lap) => lap.startTimeMs);
  const getElapsedMs = (index: number): number => t[index]! - t[0]!;

  function findLap(index: number): ExportedSession['laps'][number] | undefined {
    const elapsedMs = getElapsedMs(index);
    const lap = laps[bisectRight(lapStartTimesMs, elapsedMs) - 1];
    return lap && elapsedMs < lap.startTimeMs + lap.timeMs ? lap : undefined;
  }

  function formatLapTimeCell(index: number): string {
    const lap = findLap(index);
    return lap ? formatSeconds(getElapsedMs(index) - lap.startTimeMs) : '';
  }

  return [
    { name: 'Time (s)', formatCell: (index) => formatSeconds(getElapsedMs(index)) },
    { name: 'Lap', formatCell: (index) => String(findLap(index)?.number ?? 0) },
    { name: 'Lap time (s)', formatCell: formatLapTimeCell },
    createColumn('Latitude (deg)', recording.lat, 7),
    createColumn('Longitude (deg)', recording.lon, 7),
    createColumn('Speed (km/h)', recording.speedKmh, 2),
    ...(channels.hasGForces
      ? [
          createColumn('Longitudinal acceleration (g)', recording.gLong, 3),
          createColumn('Lateral acceleration (g)', recording.gLat, 3),
        ]
      : []),
    ...(channels.hasLean ? [createColumn('Lean angle (deg)', recording.leanDeg, 2)] : []),
    ...(channels.hasHdop ? [createColumn('HDOP', recording.hdop, 2)] : []),
  ];
}

function createColumn(name: string, values: ArrayLike<number>, decimalCount: number): ExportColumn {
  return { name, formatCell: (index) => values[index]!.toFixed(decimalCount) };
}

function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(3);
}

import type { DetectedLap } from '@/types/analysis';
import type { TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import type { Steps } from '@/utils/steps';

const ROWS_PER_STEP = 500;

export const LINE_BREAK = '\r\n';

export interface ExportedSession {
  /** Its times must increase; see `cleanRecording`. */
  recording: Recording;
  /** Unix time of the first sample. */
  startedAtMs: number;
  trackName: string;
  vehicleName: string;
  /** In the recording's own coordinates, without the GPS offset correction. */
  startLine: TimingLine | null;
  /** In the order driven. */
  laps: Pick<DetectedLap, 'number' | 'startTimeMs' | 'timeMs'>[];
}

export interface ExportColumn {
  name: string;
  formatCell(sampleIndex: number): string;
}

/** Returns one line per sample. Cells are numbers, so none needs quoting. */
export function* formatSampleRows(
  sampleCount: number,
  columns: ExportColumn[],
  delimiter: string,
): Steps<string> {
  const lines: string[] = [];
  for (let index = 0; index < sampleCount; index++) {
    if (index % ROWS_PER_STEP === 0) yield index / sampleCount;
    lines.push(columns.map((column) => column.formatCell(index)).join(delimiter) + LINE_BREAK);
  }
  return lines.join('');
}

export function formatTimingLine({ lat, lon, lat2, lon2 }: TimingLine): string {
  return [lat, lon, lat2, lon2].map((degrees) => degrees.toFixed(8)).join(' ');
}

/** Replaces line breaks and tabs, so that `name` cannot start a new row. */
export function toSingleLine(name: string): string {
  return name.replace(/[\s\u0085]+/g, ' ').trim();
}

import type { TimingLine } from '@/types/geo';

import type { ColumnIndices } from './columns';
import type { ImportFormat } from './dialects';

/** What a file's header says, and how to read the rows below it. */
export interface Table {
  format: ImportFormat;
  columns: ColumnIndices;
  /** A row with a value at or beyond this index is misaligned. */
  maxCellCount: number;
  /** Index of the first row below the header, among the rows of the first chunk. */
  dataRowIndex: number;
  /** As written in the header, normalised; possibly no known unit. */
  speedUnit: string;
  /** Factors from the file's coordinates to degrees north and east. */
  latFactor: number;
  lonFactor: number;
  trackName: string | null;
  startLine: TimingLine | null;
  splitRows(text: string): string[][];
  /** Returns milliseconds, or NaN. Cells must be passed in file order. */
  parseTimeMs(cell: string): number;
  /** Returns the Unix time of a result of `parseTimeMs`, or null for a file without a date. */
  getUnixTimeMs(timeMs: number): number | null;
}

import { parseNumber } from './cellValues';
import type { ColumnIndices } from './columns';

/** Assumed where the rate is blank, as it is before the second fix. */
const DEFAULT_FIX_INTERVAL_MS = 1000;

/**
 * RaceChrono writes a row for each update of any sensor, with an interpolated position. The heading
 * changes only on a fix; where it stays the same, one row per interval of the receiver is kept.
 */
export class InterpolatedRowFilter {
  private previousHeading = NaN;
  private lastHeadingChangeMs = -Infinity;
  private lastFixMs = -Infinity;

  constructor(private readonly columns: ColumnIndices) {}

  /** Rows must be passed in file order. */
  isFix(cells: string[], elapsedMs: number): boolean {
    const heading = parseNumber(cells[this.columns.heading]);
    const fixRateHz = parseNumber(cells[this.columns.fixRate]);
    const intervalMs = fixRateHz > 0 ? 1000 / fixRateHz : DEFAULT_FIX_INTERVAL_MS;
    const minHeadingIntervalMs = fixRateHz > 0 ? intervalMs / 2 : 0;
    const hasNewHeading =
      Math.abs(heading - this.previousHeading) > 0 &&
      Math.abs(elapsedMs - this.lastHeadingChangeMs) >= minHeadingIntervalMs;
    this.previousHeading = heading;

    if (hasNewHeading) this.lastHeadingChangeMs = elapsedMs;
    else if (Math.abs(elapsedMs - this.lastFixMs) < intervalMs) return false;
    this.lastFixMs = elapsedMs;
    return true;
  }
}

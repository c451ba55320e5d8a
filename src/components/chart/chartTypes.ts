export interface ChartRange {
  start: number;
  end: number;
}

/** Values are in stored units, and `x` never decreases. */
export interface SeriesData {
  x: ArrayLike<number>;
  /** NaN where there is no data. */
  y: ArrayLike<number>;
  /** Ascending x ranges that are not drawn. */
  gaps?: ChartRange[];
}

export interface ChartSeries extends SeriesData {
  id: string;
  color: string;
  /** Fills to zero: `solid` in the series' colour, `signed` in red above and green below. */
  fill?: 'solid' | 'signed';
  hasPointMarkers?: boolean;
}

export interface ChartAxis {
  /** Converts stored to shown units. Ticks are round in shown units. */
  factor?: number;
  /** Follows the last tick, where there is room. */
  unit?: string;
  formatTick?(storedValue: number): string;
  /** Stored values, in place of round ticks. */
  ticks?: number[];
  /** Ascending tick intervals in shown units, for a unit that is not decimal. */
  tickSteps?: number[];
  /** The smallest extent of the y axis in stored units, so that noise does not fill the plot. */
  minSpan?: number;
  isHidden?: boolean;
}

/** A caption above the plot. One that would overlap the previous caption is omitted. */
export interface ChartCaption {
  x: number;
  text: string;
}

/** A point of interest on the plot. */
export interface ChartMark {
  id: string;
  x: number;
  y: number;
  color: string;
  kind: 'dot' | 'ring';
}

export const ACCELERATION_TESTS = [
  '0-50',
  '0-100',
  '100-200',
  '0-60mph',
  'eighth-mile',
  'quarter-mile',
] as const;

export type AccelerationTest = (typeof ACCELERATION_TESTS)[number];

export type AccelerationInvalidReason = 'weakGps' | 'sampleGap';

/** `waiting`: the vehicle has yet to stop, or to slow below the start speed of a rolling test. */
export type AccelerationPhase = 'waiting' | 'weakGps' | 'armed' | 'running';

/** Time and distance are measured from the start of the run. */
export interface RunPoint {
  elapsedMs: number;
  speedKmh: number;
  distanceM: number;
}

/** The speed or distance at which a run or a split ends. */
export interface RunTarget {
  channel: 'speedKmh' | 'distanceM';
  value: number;
}

export interface AccelerationResult {
  resultMs: number;
  /** The speed at the finish. */
  trapKmh: number;
  distanceM: number;
  peakG: number;
  invalidReason: AccelerationInvalidReason | null;
  /** From the start to the finish, both interpolated. */
  trace: RunPoint[];
}

export interface AccelerationRun extends AccelerationResult {
  id: string;
  vehicleId: string;
  test: AccelerationTest;
  createdAtMs: number;
  note: string;
}

export type AccelerationRunSummary = Omit<AccelerationRun, 'trace'>;

export type AccelerationBest = Pick<AccelerationRun, 'vehicleId' | 'test' | 'resultMs'>;

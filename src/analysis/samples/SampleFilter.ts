import { KMH_PER_METRE_PER_SECOND, STANDARD_GRAVITY } from '@/constants/units';
import type { Sample } from '@/types/recording';

import { computeDistanceM } from '../geo/localFrame';
import { MIN_GAP_THRESHOLD_MS } from './sampleRate';

export type Fix = Pick<Sample, 't' | 'lat' | 'lon' | 'speedKmh'>;

/** `t` is an unsigned 32-bit counter, and wraps to 0. */
export const CLOCK_PERIOD_MS = 2 ** 32;
export const MAX_SPEED_KMH = 550;
/** A step within both tolerances is plausible at any speed and interval. */
export const POSITION_TOLERANCE_M = 6;
export const SPEED_TOLERANCE_KMH = 10;

const MAX_SPEED_CHANGE_KMH_PER_S = 10 * STANDARD_GRAVITY * KMH_PER_METRE_PER_SECOND;
const MAX_UNREPORTED_ACCELERATION = 2.5 * STANDARD_GRAVITY;
const SPEED_MARGIN_FACTOR = 1.5;
/** A larger fall of `t` is a logger restart, which counts as a gap of this duration. */
const RESTART_THRESHOLD_MS = 5000;
/** A longer pause needs a second sample to confirm it, since one corrupt `t` looks the same. */
const MAX_UNCONFIRMED_PAUSE_MS = 60_000;
/** An impossible jump is accepted once the samples after it have agreed for this long. */
const JUMP_CONFIRMATION_MS = 1000;

export function isValidFix({ lat, lon, speedKmh }: Fix): boolean {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) && speedKmh >= 0 && speedKmh <= MAX_SPEED_KMH;
}

export function isPlausibleStep(from: Fix, to: Fix): boolean {
  const intervalS = (to.t - from.t) / 1000;
  if (!(intervalS > 0)) return false;
  const maxSpeedChangeKmh = SPEED_TOLERANCE_KMH + MAX_SPEED_CHANGE_KMH_PER_S * intervalS;
  if (Math.abs(to.speedKmh - from.speedKmh) > maxSpeedChangeKmh) return false;

  const reportedSpeed = Math.max(from.speedKmh, to.speedKmh) / KMH_PER_METRE_PER_SECOND;
  const maxSpeed = Math.min(
    reportedSpeed * SPEED_MARGIN_FACTOR + MAX_UNREPORTED_ACCELERATION * intervalS,
    MAX_SPEED_KMH / KMH_PER_METRE_PER_SECOND,
  );
  return computeDistanceM(from, to) <= POSITION_TOLERANCE_M + maxSpeed * intervalS;
}

/** Decides from past samples alone, so a stream and a stored recording lose the same samples. */
export class SampleFilter {
  private lastAccepted: Fix | null = null;
  /** The latest rejected samples, if they are consistent with each other. */
  private rejectedRun: { startT: number; last: Fix } | null = null;
  private timeShiftMs = 0;

  /** Returns `fix.t` on a clock that runs on across restarts, or null to drop `fix`. */
  filterSample(fix: Fix): number | null {
    if (!isValidFix(fix)) return null;
    const previous = this.lastAccepted;
    if (previous === null) return this.acceptSample(fix);

    const intervalMs = fix.t - previous.t;
    const isClockWrap = intervalMs + CLOCK_PERIOD_MS <= MIN_GAP_THRESHOLD_MS;
    if (isClockWrap) {
      this.timeShiftMs += CLOCK_PERIOD_MS;
      return this.acceptSample(fix);
    }
    const isRestart = intervalMs < -RESTART_THRESHOLD_MS;
    const isClockJump = isRestart || intervalMs > MAX_UNCONFIRMED_PAUSE_MS;
    if (!isClockJump && intervalMs <= 0) return null;
    if (!isClockJump && isPlausibleStep(previous, fix)) return this.acceptSample(fix);

    const agreedMs = this.extendRejectedRun(fix);
    if (isClockJump ? agreedMs === 0 : agreedMs < JUMP_CONFIRMATION_MS) return null;
    if (isRestart) this.timeShiftMs += RESTART_THRESHOLD_MS - intervalMs;
    return this.acceptSample(fix);
  }

  /** Accepts a sample that the caller knows to be plausible, and returns its time. */
  acceptSample(fix: Fix): number {
    this.lastAccepted = fix;
    this.rejectedRun = null;
    return fix.t + this.timeShiftMs;
  }

  private extendRejectedRun(fix: Fix): number {
    const run = this.rejectedRun;
    const startT = run !== null && isPlausibleStep(run.last, fix) ? run.startT : fix.t;
    this.rejectedRun = { startT, last: fix };
    return fix.t - startT;
  }
}

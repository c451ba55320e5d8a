import type { TrackLayout } from '@/types/analysis';
import { clampValue, interpolateLinear } from '@/utils/math';

import { findCircuitStartM } from '../track/PathCursor';

/** Follows one lap's track distance, and interpolates the times of its sector boundaries. */
export class SectorTimer {
  /** The furthest track distance reached so far. */
  distanceM = 0;

  private readonly boundaryTimesMs: number[] = [];
  private circuitStartM: number | null = null;
  private timeMs: number;

  constructor(
    private readonly layout: TrackLayout,
    startTimeMs: number,
  ) {
    this.timeMs = startTimeMs;
  }

  getDistanceToBoundaryM(): number {
    return (
      (this.layout.sectorBoundariesM[this.boundaryTimesMs.length] ?? Infinity) - this.distanceM
    );
  }

  /** `progressM` is a path cursor's progress. */
  addProgress(timeMs: number, progressM: number): void {
    this.circuitStartM ??= findCircuitStartM(progressM, this.layout.lengthM);
    this.advanceTo(timeMs, progressM - this.circuitStartM);
  }

  /** Closes the lap and returns the time of each boundary, also of any that it bypassed. */
  finishLap(endTimeMs: number): number[] {
    this.advanceTo(endTimeMs, this.layout.lengthM);
    return this.boundaryTimesMs;
  }

  private advanceTo(timeMs: number, distanceM: number): void {
    const { sectorBoundariesM } = this.layout;
    let boundaryM = sectorBoundariesM[this.boundaryTimesMs.length];
    while (boundaryM !== undefined && boundaryM <= distanceM) {
      const fraction = (boundaryM - this.distanceM) / (distanceM - this.distanceM);
      this.boundaryTimesMs.push(interpolateLinear(this.timeMs, timeMs, fraction));
      boundaryM = sectorBoundariesM[this.boundaryTimesMs.length];
    }
    this.timeMs = timeMs;
    if (distanceM > this.distanceM) this.distanceM = distanceM;
  }
}

/** Rounds cumulative times, so that the sector times sum to `lapTimeMs` exactly. */
export function toSectorTimesMs(
  boundaryTimesMs: readonly number[],
  startTimeMs: number,
  lapTimeMs: number,
): number[] {
  const endsMs = boundaryTimesMs
    .map((timeMs) => clampValue(Math.round(timeMs - startTimeMs), 0, lapTimeMs))
    .concat(lapTimeMs);
  return endsMs.map((endMs, index) => endMs - (endsMs[index - 1] ?? 0));
}

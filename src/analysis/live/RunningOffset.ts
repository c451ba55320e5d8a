import type { GpsOffset } from '@/types/analysis';
import { runToCompletion } from '@/utils/steps';

import type { Point } from '../geo/localFrame';
import { fitGpsOffset, ZERO_GPS_OFFSET } from '../track/gpsOffset';
import type { ClosedPath } from '../track/trackPath';

const POINT_INTERVAL_MS = 500;
const MAX_POINT_COUNT = 600;
/** Fewer points than this come from one straight or the pit lane, and would bias the fit. */
const MIN_POINT_COUNT = 30;
/** Refitting after a fixed share of new points keeps the cost per sample constant. */
const REFIT_FRACTION = 1 / 8;
const PRIOR_WEIGHT = 1;

/** Estimates the GPS offset from the last five minutes on the track. */
export class RunningOffset {
  offset: GpsOffset = ZERO_GPS_OFFSET;

  private points: Point[] = [];
  private newPointCount = 0;
  private lastPointMs = -Infinity;

  constructor(private readonly path: ClosedPath) {}

  /** `point` is uncorrected, and on the track. */
  addPoint(point: Point, timeMs: number): void {
    if (timeMs - this.lastPointMs < POINT_INTERVAL_MS) return;
    this.lastPointMs = timeMs;
    this.points.push(point);
    this.newPointCount++;
  }

  isRefitDue(): boolean {
    const pointCount = this.points.length;
    return pointCount >= MIN_POINT_COUNT && this.newPointCount >= REFIT_FRACTION * pointCount;
  }

  refitOffset(): void {
    this.points = this.points.slice(-MAX_POINT_COUNT);
    this.newPointCount = 0;
    const options = { initialOffset: this.offset, priorWeight: PRIOR_WEIGHT };
    this.offset = runToCompletion(fitGpsOffset(this.path, this.points, options));
  }
}

import { computeMedian } from '@/analysis/computeMedian';
import { STATIONARY_SPEED_KMH } from '@/analysis/samples/motion';
import type { Sample } from '@/types/recording';

/** The largest cornering values of an outing, each as a magnitude. */
export interface CorneringPeaks {
  leanLeftDeg: number;
  leanRightDeg: number;
  lateralLeftG: number;
  lateralRightG: number;
}

export const NO_CORNERING_PEAKS: CorneringPeaks = {
  leanLeftDeg: 0,
  leanRightDeg: 0,
  lateralLeftG: 0,
  lateralRightG: 0,
};

/** Uses the median of the last three samples, so that one bad sample or a parked bike sets no peak. */
export function updateCorneringPeaks(
  peaks: CorneringPeaks,
  recentSamples: readonly Sample[],
): CorneringPeaks {
  const samples = recentSamples.slice(-3);
  if (samples.length < 3 || samples.some((sample) => sample.speedKmh <= STATIONARY_SPEED_KMH)) {
    return peaks;
  }
  const leanDeg = computeMedian(samples.map((sample) => sample.leanDeg));
  const gLat = computeMedian(samples.map((sample) => sample.gLat));
  return {
    leanLeftDeg: Math.max(peaks.leanLeftDeg, -leanDeg),
    leanRightDeg: Math.max(peaks.leanRightDeg, leanDeg),
    lateralLeftG: Math.max(peaks.lateralLeftG, -gLat),
    lateralRightG: Math.max(peaks.lateralRightG, gLat),
  };
}

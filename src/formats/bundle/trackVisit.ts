import { createLocalFrame, toLocalPoint } from '@/analysis/geo/localFrame';
import type { TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import type { Recording } from '@/types/recording';
import type { Steps } from '@/utils/steps';

/**
 * A position is at the track when its grid cell holds or touches a point of the reference path:
 * always within 30 m, which takes in a pit lane, and never beyond 85 m.
 */
const CELL_SIZE_M = 30;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];
const POSITIONS_PER_STEP = 512;

/** Both indices are inclusive. */
export interface SampleSpan {
  startIndex: number;
  endIndex: number;
}

/** Returns the samples from the first arrival at the track to the last departure, if any. */
export function* findTrackVisit(
  recording: Recording,
  layout: TrackLayout,
): Steps<SampleSpan | null> {
  const frame = createLocalFrame(layout.centroid);

  function getCellKey(position: GeoPoint, columnOffset = 0, rowOffset = 0): string {
    const { x, y } = toLocalPoint(frame, position);
    return `${Math.floor(x / CELL_SIZE_M) + columnOffset},${Math.floor(y / CELL_SIZE_M) + rowOffset}`;
  }

  const trackCellKeys = new Set<string>();
  for (const [index, point] of layout.referencePath.entries()) {
    if (index % POSITIONS_PER_STEP === 0) yield 0;
    for (const column of NEIGHBOUR_OFFSETS) {
      for (const row of NEIGHBOUR_OFFSETS) trackCellKeys.add(getCellKey(point, column, row));
    }
  }
  const isAtTrack = (index: number): boolean =>
    trackCellKeys.has(getCellKey({ lat: recording.lat[index]!, lon: recording.lon[index]! }));

  let startIndex = 0;
  let endIndex = recording.sampleCount - 1;
  while (startIndex <= endIndex && !isAtTrack(startIndex)) {
    startIndex++;
    if (startIndex % POSITIONS_PER_STEP === 0) yield 0;
  }
  while (endIndex > startIndex && !isAtTrack(endIndex)) {
    endIndex--;
    if (endIndex % POSITIONS_PER_STEP === 0) yield 0.5;
  }
  return startIndex <= endIndex ? { startIndex, endIndex } : null;
}

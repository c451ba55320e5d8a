import { greatest, maxIndex } from 'd3-array';

import type { KnownTrack, TrackLayout } from '@/types/analysis';
import type { GeoPoint } from '@/types/geo';
import { scaleProgress } from '@/utils/scaleProgress';
import { runToCompletion, type Steps } from '@/utils/steps';

import { computeDistanceM, shiftFrame, toLocalPoint, type Point } from '../geo/localFrame';
import { detectLaps, type LapDetection } from '../laps/detectLaps';
import { mapInSteps } from '../mapInSteps';
import { runInChunks } from '../runInChunks';
import type { CleanRecording } from '../samples/cleanRecording';
import { fitGpsOffset, selectFitPoints } from './gpsOffset';
import { PathCursor } from './PathCursor';
import { getTrackPath } from './trackPath';

export interface TrackMatch extends LapDetection {
  track: KnownTrack;
}

const MAX_LENGTH_DIFFERENCE_FRACTION = 0.05;
/** Laps that follow the path must be this share of all; the rest may be pit laps and shortcuts. */
const MIN_VALID_LAP_FRACTION = 0.5;
const MIN_COVERAGE_FRACTION = 0.9;
const COVERAGE_BIN_COUNT = 100;
const PROXIMITY_PROBE_INTERVAL_MS = 10_000;

/** No point of a closed path is further from its centroid than a quarter of its length. */
export function isNearTrack(layout: TrackLayout, position: GeoPoint): boolean {
  return computeDistanceM(layout.centroid, position) < layout.lengthM / 3;
}

function isPathOnTrack(layout: TrackLayout, positions: readonly GeoPoint[]): boolean {
  const path = getTrackPath(layout);
  const points = positions.map((position) => toLocalPoint(path.frame, position));
  const { eastM, northM } = runToCompletion(fitGpsOffset(path, points));
  const cursor = new PathCursor(path);
  return points.every(
    ({ x, y }) => cursor.moveTo(x - eastM, y - northM) || cursor.state === 'searching',
  );
}

/** Whether two layouts have the same path, length and direction, wherever their lines are. */
export function isSameCircuit(layoutA: TrackLayout, layoutB: TrackLayout): boolean {
  const maxDifferenceM = MAX_LENGTH_DIFFERENCE_FRACTION * layoutA.lengthM;
  return (
    Math.abs(layoutA.lengthM - layoutB.lengthM) <= maxDifferenceM &&
    isNearTrack(layoutA, layoutB.centroid) &&
    isPathOnTrack(layoutA, layoutB.referencePath)
  );
}

function visitsTrack(recording: CleanRecording, layout: TrackLayout): boolean {
  const { lat, lon, sampleCount, sampleIntervalMs } = recording;
  const stride = Math.ceil(PROXIMITY_PROBE_INTERVAL_MS / (sampleIntervalMs || 1));
  for (let index = 0; index < sampleCount; index += stride) {
    if (isNearTrack(layout, { lat: lat[index]!, lon: lon[index]! })) return true;
  }
  return false;
}

/** Times the recording on every known track that it comes near. */
export function* timeOnNearbyTracks(
  recording: CleanRecording,
  knownTracks: readonly KnownTrack[],
): Steps<TrackMatch[]> {
  const tracks = knownTracks.filter(({ layout }) => visitsTrack(recording, layout));
  const detections = yield* mapInSteps(tracks, ({ layout }) => detectLaps(recording, layout));
  return tracks.map((track, index) => ({ ...detections[index]!, track }));
}

export function countValidLaps({ laps }: Pick<LapDetection, 'laps'>): number {
  return laps.filter((lap) => lap.detectedInvalidReason === null).length;
}

/** Returns the track with the most valid laps, if those are at least half of its laps. */
export function selectMatchByLaps(matches: readonly TrackMatch[]): TrackMatch | undefined {
  const match = greatest(matches, countValidLaps);
  const minCount = Math.max(1, MIN_VALID_LAP_FRACTION * (match?.laps.length ?? 0));
  return match && countValidLaps(match) >= minCount ? match : undefined;
}

/** The fraction of the track that the recording drives along. */
function* measureCoverage(
  recording: CleanRecording,
  { track, gpsOffset }: TrackMatch,
): Steps<number> {
  const path = getTrackPath(track.layout);
  const pointSteps = selectFitPoints(recording, shiftFrame(path.frame, gpsOffset));
  const points = yield* scaleProgress(pointSteps, 0, 0.5);
  const cursor = new PathCursor(path);
  const coveredBins = new Set<number>();
  let previousBin: number | null = null;

  function addPoint({ x, y }: Point): void {
    if (!cursor.moveTo(x, y)) {
      previousBin = null;
      return;
    }
    const bin = Math.floor((cursor.progressM / path.lengthM + 1) * COVERAGE_BIN_COUNT);
    for (let passed = previousBin ?? bin; passed <= bin; passed++) {
      coveredBins.add(passed % COVERAGE_BIN_COUNT);
    }
    previousBin = bin;
  }

  const binSteps = runInChunks(points.length, (start, end) =>
    points.slice(start, end).forEach(addPoint),
  );
  yield* scaleProgress(binSteps, 0.5, 1);
  return coveredBins.size / COVERAGE_BIN_COUNT;
}

/** For a recording without a clean circuit: returns a track of which it drives nearly all. */
export function* selectMatchByCoverage(
  recording: CleanRecording,
  matches: readonly TrackMatch[],
): Steps<TrackMatch | undefined> {
  const coverages = yield* mapInSteps(matches, (match) => measureCoverage(recording, match));
  const bestIndex = maxIndex(coverages);
  return (coverages[bestIndex] ?? 0) >= MIN_COVERAGE_FRACTION ? matches[bestIndex] : undefined;
}

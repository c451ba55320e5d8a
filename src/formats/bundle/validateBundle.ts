import { pairs, sum } from 'd3-array';

import { wrapValue } from '@/analysis/geo/closedCurve';
import { computeDistanceM } from '@/analysis/geo/localFrame';
import { cleanRecording } from '@/analysis/samples/cleanRecording';
import { EXTRAPOLATION_MS } from '@/analysis/samples/extrapolateEnds';
import { CLOCK_PERIOD_MS } from '@/analysis/samples/SampleFilter';
import type { TrackLayout } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { sliceRecording } from '@/utils/recording';
import type { Steps } from '@/utils/steps';

import { assertIntact } from './bundleError';
import type { BundledLap } from './manifestSchema';
import type { BundledSession, SessionBundle } from './sessionBundle';
import { findTrackVisit } from './trackVisit';

const LENGTH_TOLERANCE_RATIO = 0.05;
const SAMPLES_PER_STEP = 4096;

/** Checks what a schema cannot: that the layout, the laps and the samples describe the same drive. */
export function* validateBundle({ track, session, references }: SessionBundle): Steps<void> {
  assertIntact(yield* hasUsableSample(session.recording), 'No sample is usable');
  if (!track) {
    assertIntact(session.laps.length + references.length === 0, 'Laps require a track');
    return;
  }
  validateLayout(track.layout);
  for (const reference of references) {
    assertIntact(reference.laps.length === 1, 'A reference must hold exactly one lap');
  }
  for (const bundledSession of [session, ...references]) {
    yield* validateLaps(bundledSession, track.layout);
  }
}

function* hasUsableSample(recording: Recording): Steps<boolean> {
  for (let startIndex = 0; startIndex < recording.sampleCount; startIndex += SAMPLES_PER_STEP) {
    yield startIndex / recording.sampleCount;
    const slice = sliceRecording(recording, startIndex, startIndex + SAMPLES_PER_STEP);
    if (cleanRecording(slice).sampleCount > 0) return true;
  }
  return false;
}

function validateLayout(layout: TrackLayout): void {
  const { referencePath, lengthM, sectorBoundariesM, corners, centroid } = layout;
  const start = referencePath[0]!;
  const pathLengthM = sum(pairs([...referencePath, start], computeDistanceM));
  assertIntact(
    Math.abs(pathLengthM - lengthM) <= lengthM * LENGTH_TOLERANCE_RATIO,
    `lengthM is ${lengthM}, but referencePath measures ${pathLengthM}`,
  );
  assertIntact(
    [centroid, layout.startLine].every((point) => computeDistanceM(point, start) <= lengthM),
    'centroid and startLine must be near referencePath',
  );
  assertIntact(
    isAscending([0, ...sectorBoundariesM, lengthM]),
    'sectorBoundariesM must ascend within lengthM',
  );
  const cornerDistancesM = corners.flatMap(({ startM, apexM, endM }) => [startM, apexM, endM]);
  assertIntact(
    cornerDistancesM.every((distanceM) => distanceM >= 0 && distanceM <= lengthM),
    'corners must lie on the track',
  );
}

function* validateLaps({ laps, recording }: BundledSession, layout: TrackLayout): Steps<void> {
  if (laps.length === 0) return;
  assertIntact((yield* findTrackVisit(recording, layout)) !== null, 'No sample is near the track');
  assertIntact(
    isAscending(laps.map((lap) => lap.number)) && isAscending(laps.map((lap) => lap.startIndex)),
    'laps must be in the order driven',
  );
  for (const lap of laps) {
    validateLapRanges(lap, layout);
    validateLapSamples(lap, recording);
  }
}

function validateLapRanges(lap: BundledLap, layout: TrackLayout): void {
  const { number, sectorTimesMs, measurements } = lap;
  const sectorCount = layout.sectorBoundariesM.length + 1;
  assertIntact(
    sectorTimesMs.length === sectorCount &&
      measurements.sectors.length === sectorCount &&
      measurements.corners.length === layout.corners.length,
    `Lap ${number} must have one value per sector and corner`,
  );
  assertIntact(sum(sectorTimesMs) === lap.timeMs, `Sectors of lap ${number} must sum to timeMs`);
}

function validateLapSamples(lap: BundledLap, { t, sampleCount }: Recording): void {
  const { number, startIndex, endIndex, timeMs } = lap;
  assertIntact(
    startIndex < endIndex && endIndex < sampleCount,
    `Lap ${number} spans samples ${startIndex} to ${endIndex} of ${sampleCount}`,
  );
  // An invalid lap can contain a gap or a restart of the logger's clock.
  if (lap.detectedInvalidReason !== null) return;
  // Each end's sample lies just outside its crossing, or inside it where that was extrapolated.
  const spanMs = wrapValue(t[endIndex]! - t[startIndex]!, CLOCK_PERIOD_MS);
  assertIntact(
    spanMs >= timeMs - 2 * EXTRAPOLATION_MS && spanMs <= 2 * timeMs,
    `Lap ${number} takes ${timeMs} ms, but its samples span ${spanMs} ms`,
  );
}

function isAscending(values: number[]): boolean {
  return pairs(values).every(([previous, next]) => previous < next);
}

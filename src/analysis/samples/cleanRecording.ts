import { bisector } from 'd3-array';

import type { Recording } from '@/types/recording';
import { allocateRecording, sliceRecording } from '@/utils/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import { runToCompletion, type Steps } from '@/utils/steps';

import { CHUNK_SIZE, runInChunks } from '../runInChunks';
import {
  CLOCK_PERIOD_MS,
  isPlausibleStep,
  isValidFix,
  MAX_SPEED_KMH,
  POSITION_TOLERANCE_M,
  SampleFilter,
  SPEED_TOLERANCE_KMH,
  type Fix,
} from './SampleFilter';
import { measureSampleIntervalMs, MIN_GAP_THRESHOLD_MS } from './sampleRate';

/** Consecutive accepted samples on one clock. `sourceEnd` is exclusive. */
interface SampleRun {
  sourceStart: number;
  sourceEnd: number;
  cleanStart: number;
  /** Clean `t` minus source `t`. */
  timeShiftMs: number;
}

/** `t` rises strictly, also across logger restarts. It may share arrays with its source. */
export interface CleanRecording extends Recording {
  sampleIntervalMs: number;
  runs: SampleRun[];
}

const MAX_METRES_PER_DEGREE = 111_700;
const POSITION_TOLERANCE_DEG_SQUARED = (POSITION_TOLERANCE_M / MAX_METRES_PER_DEGREE) ** 2;
const START_CONFIRMATION_SAMPLE_COUNT = 3;
const COPIED_CHANNELS = [
  't',
  'lat',
  'lon',
  'speedKmh',
  'leanDeg',
  'gLong',
  'gLat',
  'hdop',
] as const;

const runBisector = bisector((run: SampleRun) => run.cleanStart);

export function getFix(recording: Recording, index: number): Fix {
  return {
    t: recording.t[index]!,
    lat: recording.lat[index]!,
    lon: recording.lon[index]!,
    speedKmh: recording.speedKmh[index]!,
  };
}

/** The filter trusts its first sample, so this skips leading ones that no successor agrees with. */
function* findFirstConfirmedIndex(recording: Recording): Steps<number> {
  for (let index = 0; index < recording.sampleCount; index++) {
    if (index % CHUNK_SIZE === 0) yield 0;
    const fix = getFix(recording, index);
    if (!isValidFix(fix)) continue;
    const lastIndex = Math.min(index + START_CONFIRMATION_SAMPLE_COUNT, recording.sampleCount - 1);
    for (let nextIndex = index + 1; nextIndex <= lastIndex; nextIndex++) {
      if (isPlausibleStep(fix, getFix(recording, nextIndex))) return index;
    }
  }
  return 0;
}

/**
 * Returns the last index before `endIndex` up to which every step from `startIndex` is within the
 * filter's tolerances. Nearly every sample is, and this loop is many times faster than the filter.
 */
function skipRegularSamples(recording: Recording, startIndex: number, endIndex: number): number {
  const { t, lat, lon, speedKmh } = recording;
  // In the app's bundle, each read of an imported constant calls a getter.
  const maxIntervalMs = MIN_GAP_THRESHOLD_MS;
  const maxSpeedStepSquared = SPEED_TOLERANCE_KMH ** 2;
  const maxSpeedKmh = MAX_SPEED_KMH;
  let previousT = t[startIndex]!;
  let previousLat = lat[startIndex]!;
  let previousLon = lon[startIndex]!;
  let previousKmh = speedKmh[startIndex]!;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const currentT = t[index]!;
    const currentLat = lat[index]!;
    const currentLon = lon[index]!;
    const currentKmh = speedKmh[index]!;
    const latStep = currentLat - previousLat;
    const lonStep = currentLon - previousLon;
    const speedStepKmh = currentKmh - previousKmh;
    const isRegular =
      currentT > previousT &&
      currentT - previousT <= maxIntervalMs &&
      latStep * latStep + lonStep * lonStep <= POSITION_TOLERANCE_DEG_SQUARED &&
      speedStepKmh * speedStepKmh <= maxSpeedStepSquared &&
      currentKmh >= 0 &&
      currentKmh <= maxSpeedKmh;
    if (!isRegular) return index - 1;
    previousT = currentT;
    previousLat = currentLat;
    previousLon = currentLon;
    previousKmh = currentKmh;
  }
  return endIndex - 1;
}

function countRunSamples(runs: readonly SampleRun[]): number {
  const lastRun = runs[runs.length - 1];
  return lastRun ? lastRun.cleanStart + lastRun.sourceEnd - lastRun.sourceStart : 0;
}

function appendRun(
  runs: SampleRun[],
  sourceStart: number,
  sourceEnd: number,
  timeShiftMs: number,
): void {
  const lastRun = runs[runs.length - 1];
  const isContinued = lastRun?.sourceEnd === sourceStart && lastRun.timeShiftMs === timeShiftMs;
  if (isContinued) lastRun.sourceEnd = sourceEnd;
  else runs.push({ sourceStart, sourceEnd, cleanStart: countRunSamples(runs), timeShiftMs });
}

function* findAcceptedRuns(recording: Recording, firstIndex: number): Steps<SampleRun[]> {
  const filter = new SampleFilter();
  const runs: SampleRun[] = [];
  yield* runInChunks(recording.sampleCount, (start, end) => {
    for (let index = Math.max(start, firstIndex); index < end; index++) {
      const timeMs = filter.filterSample(getFix(recording, index));
      if (timeMs === null) continue;
      const lastIndex = skipRegularSamples(recording, index, end);
      if (lastIndex > index) filter.acceptSample(getFix(recording, lastIndex));
      appendRun(runs, index, lastIndex + 1, timeMs - recording.t[index]!);
      index = lastIndex;
    }
  });
  return runs;
}

/** The clean clock starts at 0 where it would otherwise overflow its 32 bits. */
function chooseClockOriginMs({ t }: Recording, runs: readonly SampleRun[]): number {
  const lastRun = runs[runs.length - 1];
  const hasOverflow = lastRun && t[lastRun.sourceEnd - 1]! + lastRun.timeShiftMs >= CLOCK_PERIOD_MS;
  return hasOverflow ? t[runs[0]!.sourceStart]! : 0;
}

function findRun(runs: readonly SampleRun[], cleanIndex: number): SampleRun {
  return runs[runBisector.right(runs, cleanIndex) - 1]!;
}

function* copyRuns(recording: Recording, runs: readonly SampleRun[]): Steps<Recording> {
  const copy = allocateRecording(countRunSamples(runs), recording.channels);
  const clockOriginMs = chooseClockOriginMs(recording, runs);
  yield* runInChunks(copy.sampleCount, (start, end) => {
    let cleanIndex = start;
    while (cleanIndex < end) {
      const { sourceStart, sourceEnd, cleanStart, timeShiftMs } = findRun(runs, cleanIndex);
      const sourceIndex = sourceStart + cleanIndex - cleanStart;
      const count = Math.min(sourceEnd - sourceIndex, end - cleanIndex);
      for (const channel of COPIED_CHANNELS) {
        copy[channel].set(
          recording[channel].subarray(sourceIndex, sourceIndex + count),
          cleanIndex,
        );
      }
      shiftTimes(copy.t.subarray(cleanIndex, cleanIndex + count), timeShiftMs - clockOriginMs);
      cleanIndex += count;
    }
  });
  return copy;
}

function shiftTimes(t: Uint32Array, shiftMs: number): void {
  if (shiftMs === 0) return;
  for (let index = 0; index < t.length; index++) t[index]! += shiftMs;
}

/** Drops impossible samples. `firstIndex` is that of a sample that is known to be good. */
export function* cleanRecordingInSteps(
  recording: Recording,
  firstIndex?: number,
): Steps<CleanRecording> {
  const startIndex = firstIndex ?? (yield* findFirstConfirmedIndex(recording));
  const runs = yield* scaleProgress(findAcceptedRuns(recording, startIndex), 0, 0.8);
  const [firstRun] = runs;
  const samples =
    firstRun && runs.length === 1
      ? sliceRecording(recording, firstRun.sourceStart, firstRun.sourceEnd)
      : yield* scaleProgress(copyRuns(recording, runs), 0.8, 1);
  return { ...samples, sampleIntervalMs: measureSampleIntervalMs(samples), runs };
}

/** Blocks the UI for a long recording, unlike `cleanRecordingInSteps`. */
export function cleanRecording(recording: Recording, firstIndex?: number): CleanRecording {
  return runToCompletion(cleanRecordingInSteps(recording, firstIndex));
}

/** Returns the index in the source recording of the clean sample at `cleanIndex`. */
export function toSourceIndex({ runs }: CleanRecording, cleanIndex: number): number {
  const run = findRun(runs, cleanIndex);
  return run.sourceStart + cleanIndex - run.cleanStart;
}

export function getDurationMs({ t, sampleCount }: CleanRecording): number {
  return sampleCount > 0 ? t[sampleCount - 1]! - t[0]! : 0;
}

import { bisector } from 'd3-array';

import type { Recording } from '@/types/recording';
import { allocateRecording, sliceRecording } from '@/utils/recording';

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
function findFirstConfirmedIndex(recording: Recording): number {
  for (let index = 0; index < recording.sampleCount; index++) {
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
 * Returns the last index of the samples after `startIndex` whose steps are all within the filter's
 * tolerances. Nearly every sample is, and this loop is many times faster than the filter.
 */
function skipRegularSamples(recording: Recording, startIndex: number): number {
  const { t, lat, lon, speedKmh, sampleCount } = recording;
  let previousT = t[startIndex]!;
  let previousLat = lat[startIndex]!;
  let previousLon = lon[startIndex]!;
  let previousKmh = speedKmh[startIndex]!;
  for (let index = startIndex + 1; index < sampleCount; index++) {
    const currentT = t[index]!;
    const currentLat = lat[index]!;
    const currentLon = lon[index]!;
    const currentKmh = speedKmh[index]!;
    const latStep = currentLat - previousLat;
    const lonStep = currentLon - previousLon;
    const speedStepKmh = currentKmh - previousKmh;
    const isRegular =
      currentT > previousT &&
      currentT - previousT <= MIN_GAP_THRESHOLD_MS &&
      latStep * latStep + lonStep * lonStep <= POSITION_TOLERANCE_DEG_SQUARED &&
      speedStepKmh * speedStepKmh <= SPEED_TOLERANCE_KMH * SPEED_TOLERANCE_KMH &&
      currentKmh >= 0 &&
      currentKmh <= MAX_SPEED_KMH;
    if (!isRegular) return index - 1;
    previousT = currentT;
    previousLat = currentLat;
    previousLon = currentLon;
    previousKmh = currentKmh;
  }
  return sampleCount - 1;
}

function findAcceptedRuns(recording: Recording, firstIndex: number): SampleRun[] {
  const filter = new SampleFilter();
  const runs: SampleRun[] = [];
  let cleanCount = 0;
  for (let index = firstIndex; index < recording.sampleCount; index++) {
    const timeMs = filter.filterSample(getFix(recording, index));
    if (timeMs === null) continue;

    const sourceStart = index;
    const timeShiftMs = timeMs - recording.t[index]!;
    index = skipRegularSamples(recording, index);
    if (index > sourceStart) filter.acceptSample(getFix(recording, index));

    const lastRun = runs[runs.length - 1];
    const isContinued = lastRun?.sourceEnd === sourceStart && lastRun.timeShiftMs === timeShiftMs;
    if (isContinued) lastRun.sourceEnd = index + 1;
    else runs.push({ sourceStart, sourceEnd: index + 1, cleanStart: cleanCount, timeShiftMs });
    cleanCount += index + 1 - sourceStart;
  }
  return runs;
}

/** The clean clock starts at 0 where it would otherwise overflow its 32 bits. */
function chooseClockOriginMs({ t }: Recording, runs: readonly SampleRun[]): number {
  const lastRun = runs[runs.length - 1];
  const hasOverflow = lastRun && t[lastRun.sourceEnd - 1]! + lastRun.timeShiftMs >= CLOCK_PERIOD_MS;
  return hasOverflow ? t[runs[0]!.sourceStart]! : 0;
}

function copyRuns(recording: Recording, runs: readonly SampleRun[]): Recording {
  const sampleCount = runs.reduce((sum, run) => sum + run.sourceEnd - run.sourceStart, 0);
  const copy = allocateRecording(sampleCount, recording.channels);
  const clockOriginMs = chooseClockOriginMs(recording, runs);
  for (const { sourceStart, sourceEnd, cleanStart, timeShiftMs } of runs) {
    for (const channel of COPIED_CHANNELS) {
      copy[channel].set(recording[channel].subarray(sourceStart, sourceEnd), cleanStart);
    }
    const shiftMs = timeShiftMs - clockOriginMs;
    if (shiftMs === 0) continue;
    const cleanEnd = cleanStart + sourceEnd - sourceStart;
    for (let index = cleanStart; index < cleanEnd; index++) copy.t[index]! += shiftMs;
  }
  return copy;
}

/** Drops impossible samples. `firstIndex` is that of a sample that is known to be good. */
export function cleanRecording(
  recording: Recording,
  firstIndex = findFirstConfirmedIndex(recording),
): CleanRecording {
  const runs = findAcceptedRuns(recording, firstIndex);
  const [firstRun] = runs;
  const samples =
    firstRun && runs.length === 1
      ? sliceRecording(recording, firstRun.sourceStart, firstRun.sourceEnd)
      : copyRuns(recording, runs);
  return { ...samples, sampleIntervalMs: measureSampleIntervalMs(samples), runs };
}

/** Returns the index in the source recording of the clean sample at `cleanIndex`. */
export function toSourceIndex({ runs }: CleanRecording, cleanIndex: number): number {
  const run = runs[runBisector.right(runs, cleanIndex) - 1]!;
  return run.sourceStart + cleanIndex - run.cleanStart;
}

export function getDurationMs({ t, sampleCount }: CleanRecording): number {
  return sampleCount > 0 ? t[sampleCount - 1]! - t[0]! : 0;
}

import { isDeepStrictEqual } from 'node:util';

import { detectAccelerationRuns } from '@/analysis/acceleration/detectAccelerationRuns';
import { compareLaps } from '@/analysis/trace/compareLaps';
import { encodeSampleFile } from '@/formats/sampleFile';
import type { ServiceContext } from '@/services/serviceContext';
import { readLapTrace, readSessionRecording } from '@/services/sessions/sampleFiles';
import { saveSession } from '@/services/sessions/saveSession';
import { loadSessionScoring, type SessionScoring } from '@/services/sessions/sessionScoring';
import type { AccelerationTest } from '@/types/acceleration';
import type { InvalidReason, LapTrace, NoTipsReason, Tip } from '@/types/analysis';

import { createTestContext, insertTestVehicle } from '../../testing/createTestContext';
import type { AnalyzeOptions, LapSelector } from './analyzeOptions';
import { readRecordingFile } from './readRecordingFile';

interface SessionReport {
  trackId: string | null;
  sampleCount: number;
  topSpeedKmh: number;
  laps: {
    number: number;
    timeMs: number;
    valid: boolean;
    invalidReason: InvalidReason | null;
    sectorTimesMs: number[];
  }[];
  tips: Tip[];
  noTipsReason: NoTipsReason | null;
  accelRuns: { resultMs: number; trapKmh: number; valid: boolean }[];
}

export interface AnalyzeReport {
  sessions: SessionReport[];
  comparison?: { distanceM: number[]; deltaMs: number[] };
}

const SESSION_INTERVAL_MS = 24 * 60 * 60 * 1000;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Saves the files as the app would, one day apart, and returns the sessions' ids. */
async function saveFiles(context: ServiceContext, options: AnalyzeOptions): Promise<string[]> {
  const vehicle = await insertTestVehicle(context);
  const sessionIds: string[] = [];
  for (const [index, filePath] of options.filePaths.entries()) {
    try {
      const { recording, startLine } = readRecordingFile(filePath);
      const sessionId = await saveSession(context, {
        sampleFileBytes: encodeSampleFile(recording),
        startedAtMs: Date.now() - (options.filePaths.length - index) * SESSION_INTERVAL_MS,
        vehicleId: vehicle.id,
        startLine: options.startLine ?? startLine,
      });
      sessionIds.push(sessionId);
    } catch (error) {
      throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
    }
  }
  return sessionIds;
}

async function createSessionReport(
  context: ServiceContext,
  { session, laps, tips, noTipsReason }: SessionScoring,
  test: AccelerationTest | null,
): Promise<SessionReport> {
  const runs = test
    ? detectAccelerationRuns(await readSessionRecording(context, session), test)
    : [];
  return {
    trackId: session.trackId,
    sampleCount: session.sampleCount,
    topSpeedKmh: roundToHundredths(session.peaks.topSpeedKmh),
    laps: laps.map(({ number, timeMs, invalidReason, sectorTimesMs }) => ({
      number,
      timeMs,
      valid: invalidReason === null,
      invalidReason,
      sectorTimesMs,
    })),
    tips: tips.map((tip) => ({ ...tip, difference: roundToHundredths(tip.difference) })),
    noTipsReason,
    accelRuns: runs.map(({ resultMs, trapKmh, invalidReason }) => ({
      resultMs,
      trapKmh: roundToHundredths(trapKmh),
      valid: invalidReason === null,
    })),
  };
}

function readSelectedLap(
  context: ServiceContext,
  scorings: readonly SessionScoring[],
  { fileIndex, lapNumber }: LapSelector,
): Promise<LapTrace> {
  const scoring = scorings[fileIndex];
  const lap = scoring?.laps.find(({ number }) => number === lapNumber);
  if (!scoring?.track || !lap) {
    throw new Error(`--compare: file ${fileIndex} has no lap ${lapNumber}`);
  }
  return readLapTrace(context, scoring.session, lap, scoring.track.layout);
}

async function createComparison(
  context: ServiceContext,
  scorings: readonly SessionScoring[],
  [lapA, lapB]: [LapSelector, LapSelector],
): Promise<AnalyzeReport['comparison']> {
  const traceA = await readSelectedLap(context, scorings, lapA);
  const traceB = await readSelectedLap(context, scorings, lapB);
  if (scorings[lapA.fileIndex]?.session.trackId !== scorings[lapB.fileIndex]?.session.trackId) {
    throw new Error(
      `--compare: files ${lapA.fileIndex} and ${lapB.fileIndex} are on different tracks`,
    );
  }
  const { distanceM, deltaMs } = compareLaps(traceA, traceB);
  return {
    distanceM: Array.from(distanceM, roundToHundredths),
    deltaMs: Array.from(deltaMs, roundToHundredths),
  };
}

/** The app falls back to a detected line, whose lap times would pass for those of `--start-line`. */
function assertStartLineUsed(
  scorings: readonly SessionScoring[],
  { startLine, filePaths }: AnalyzeOptions,
): void {
  if (!startLine) return;
  const fileIndex = scorings.findIndex(
    ({ track }) => track && !isDeepStrictEqual(track.layout.startLine, startLine),
  );
  if (fileIndex >= 0) {
    throw new Error(`${filePaths[fileIndex]}: its circuit does not cross --start-line`);
  }
}

/** Runs the app's own services on an in-memory database. */
export async function analyzeFiles(options: AnalyzeOptions): Promise<AnalyzeReport> {
  const context = await createTestContext();
  const sessionIds = await saveFiles(context, options);
  const scorings = await Promise.all(
    sessionIds.map(async (sessionId) => (await loadSessionScoring(context, sessionId))!),
  );
  assertStartLineUsed(scorings, options);
  const sessions = await Promise.all(
    scorings.map((scoring) => createSessionReport(context, scoring, options.accelerationTest)),
  );
  if (!options.comparedLaps) return { sessions };
  return { sessions, comparison: await createComparison(context, scorings, options.comparedLaps) };
}

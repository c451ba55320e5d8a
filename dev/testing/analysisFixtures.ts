import { analyzeRecording } from '@/analysis/analyzeRecording';
import { buildLapTrace } from '@/analysis/trace/buildLapTrace';
import { createLayoutFromLine } from '@/analysis/track/detectTrackLayout';
import type { KnownTrack, LapTrace, ScoredLap, SessionAnalysis } from '@/types/analysis';
import type { Recording } from '@/types/recording';
import { sliceRecording } from '@/utils/recording';
import { runToCompletion } from '@/utils/steps';

import type { Circuit } from '../simulator/circuit';
import { createStandardLaps } from '../simulator/scripts';
import { simulateRecording, type RecordingScript } from '../simulator/simulateRecording';

interface AnalyzedSession extends SessionAnalysis {
  scoredLaps: ScoredLap[];
  lapTimesMs: number[];
  invalidReasons: ScoredLap['invalidReason'][];
  /** `lapNumber` starts at 1. */
  getTrace(lapNumber: number): LapTrace;
}

/** Returns the track of a clean session on `circuit`, timed at the circuit's own line. */
export function createKnownTrack(circuit: Circuit, startLine = circuit.startLine): KnownTrack {
  const recording = simulateRecording({ circuit, laps: createStandardLaps(2) });
  return { id: circuit.name, layout: runToCompletion(createLayoutFromLine(recording, startLine))! };
}

export function analyzeSamples(
  recording: Recording,
  ...knownTracks: KnownTrack[]
): AnalyzedSession {
  const analysis = runToCompletion(analyzeRecording(recording, knownTracks));
  const { laps, layout, gpsOffset } = analysis;
  return {
    ...analysis,
    scoredLaps: laps.map((lap) => ({ ...lap, invalidReason: lap.detectedInvalidReason })),
    lapTimesMs: laps.map((lap) => lap.timeMs),
    invalidReasons: laps.map((lap) => lap.detectedInvalidReason),
    getTrace(lapNumber) {
      const lap = laps[lapNumber - 1]!;
      const lapRecording = sliceRecording(recording, lap.startIndex, lap.endIndex + 1);
      return buildLapTrace(lapRecording, lap, layout!, gpsOffset);
    },
  };
}

export function analyzeScript(
  script: RecordingScript,
  ...knownTracks: KnownTrack[]
): AnalyzedSession {
  return analyzeSamples(simulateRecording(script), ...knownTracks);
}

/** The largest absolute difference between `values` and `expected`; NaN if their lengths differ. */
export function measureMaxError(
  values: ArrayLike<number>,
  expected: number | ArrayLike<number>,
): number {
  const isConstant = typeof expected === 'number';
  if (values.length === 0 || (!isConstant && expected.length !== values.length)) return NaN;
  return Array.from(values).reduce((maxError, value, index) => {
    const expectedValue = isConstant ? expected : expected[index]!;
    return Math.max(maxError, Math.abs(value - expectedValue));
  }, 0);
}

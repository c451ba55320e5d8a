import { ANALYSIS_VERSION, analyzeRecording } from '@/analysis/analyzeRecording';
import type { SessionBundle } from '@/formats/bundle/sessionBundle';
import { decodeSampleFile, encodeSampleFile } from '@/formats/sampleFile';
import type { Recording } from '@/types/recording';
import { runToCompletion } from '@/utils/steps';

/** Analyses `source` at the precision of a sample file, and returns it as an uncropped bundle. */
export function createTestBundle(source: Recording): SessionBundle {
  const recording = decodeSampleFile(encodeSampleFile(source));
  const { layout, laps, durationS, sampleRateHz, gpsOffset, peaks } = runToCompletion(
    analyzeRecording(recording, []),
  );
  return {
    track: layout && { name: 'Home', layout },
    session: {
      recording,
      durationS,
      sampleRateHz,
      gpsOffset,
      peaks,
      laps: laps.map((lap) => ({ ...lap, invalidReason: lap.detectedInvalidReason })),
      vehicleNameSnapshot: 'Track R6',
      vehicleTypeSnapshot: 'bike',
      startedAtMs: 0,
      analysisVersion: ANALYSIS_VERSION,
    },
    references: [],
  };
}

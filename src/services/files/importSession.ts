import { Mutex } from 'async-mutex';

import type { PickedFile } from '@/adapters/deviceServices';
import { findTrack } from '@/database/trackRepository';
import { assertImportSize } from '@/formats/import/importError';
import { type ImportedRecording, parseRecordingFile } from '@/formats/import/parseRecordingFile';
import { decodeSampleFileInSteps, encodeSampleFileInSteps } from '@/formats/sampleFile';
import type { Track } from '@/types/session';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { saveSession } from '../sessions/saveSession';
import {
  type AnalysisResult,
  analyzeNewRecording,
  type ProgressListener,
} from '../sessions/sessionAnalysis';
import { findDuplicateSessionId } from './findDuplicateSession';

/** The share of a preview's progress that parsing takes; the analysis takes the rest. */
const PARSING_SHARE = 0.6;

/** Keeps the check for a duplicate and the save that follows it together. */
const importMutex = new Mutex();

export interface ImportPreview extends ImportedRecording {
  fileName: string;
  sampleFileBytes: Uint8Array;
  analysis: AnalysisResult;
  /** The matching own track, or the new one that the import would create. */
  track: Track | null;
  /** The session that already holds this recording. */
  duplicateSessionId: string | null;
}

/** Reads and analyses `file`, and stores nothing. Rejects with `ImportError` or `SessionError`. */
export async function previewImport(
  context: ServiceContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  assertImportSize(file.sizeBytes);
  const imported = await runCooperatively(parseRecordingFile(await file.readBytes()), (progress) =>
    onProgress?.(progress * PARSING_SHARE),
  );
  // The preview uses the samples as they will be stored, so that its lap times are the session's.
  const sampleFileBytes = await runCooperatively(encodeSampleFileInSteps(imported.recording));
  const recording = await runCooperatively(decodeSampleFileInSteps(sampleFileBytes));
  const analysis = await analyzeNewRecording(context, recording, {
    startLine: imported.startLine,
    onProgress: (progress) => onProgress?.(PARSING_SHARE + progress * (1 - PARSING_SHARE)),
  });
  const { trackId, durationS } = analysis.fields;
  return {
    ...imported,
    recording,
    fileName: file.name,
    sampleFileBytes,
    analysis,
    track: analysis.newTrack ?? (trackId ? await findTrack(context.database, trackId) : null),
    duplicateSessionId: await findDuplicateSessionId(context, recording, durationS),
  };
}

/** Stores the previewed recording, unless a session holds it already, and returns the session's id. */
export function importSession(
  context: ServiceContext,
  preview: ImportPreview,
  vehicleId: string,
  onProgress?: ProgressListener,
): Promise<string> {
  const { recording, sampleFileBytes, trackName, startLine, analysis } = preview;
  return importMutex.runExclusive(
    async () =>
      (await findDuplicateSessionId(context, recording, analysis.fields.durationS)) ??
      saveSession(context, {
        sampleFileBytes,
        startedAtMs: preview.startedAtMs ?? Date.now(),
        vehicleId,
        trackName,
        startLine,
        onProgress,
      }),
  );
}

import { strToU8 } from 'fflate';

import { ImportError, type ImportFailure } from '@/formats/import/importError';
import { type ImportedRecording, parseRecordingFile } from '@/formats/import/parseRecordingFile';
import { runToCompletion } from '@/utils/steps';

export function parseText(text: string): ImportedRecording {
  return runToCompletion(parseRecordingFile(strToU8(text)));
}

/** Returns why an import of `text` is refused, or null when it is accepted. */
export function getImportFailure(text: string): ImportFailure | null {
  try {
    parseText(text);
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error.failure;
    throw error;
  }
}

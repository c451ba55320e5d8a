import { readFileSync, statSync } from 'node:fs';
import { extname, resolve } from 'node:path';

import { assertImportSize } from '@/formats/import/importError';
import { parseRecordingFile } from '@/formats/import/parseRecordingFile';
import type { TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import { runToCompletion } from '@/utils/steps';

import { parseLoggerLines } from './parseLoggerLines';

/** npm runs a script in the project root, and passes the caller's directory in `INIT_CWD`. */
export function resolveArgumentPath(filePath: string): string {
  return resolve(process.env.INIT_CWD ?? '.', filePath);
}

/** Reads logger JSON lines (`.jsonl`), or any format that the app imports. */
export function readRecordingFile(filePath: string): {
  recording: Recording;
  startLine: TimingLine | null;
} {
  const absolutePath = resolveArgumentPath(filePath);
  if (extname(filePath).toLowerCase() === '.jsonl') {
    return { recording: parseLoggerLines(readFileSync(absolutePath, 'utf8')), startLine: null };
  }
  assertImportSize(statSync(absolutePath).size);
  return runToCompletion(parseRecordingFile(readFileSync(absolutePath)));
}

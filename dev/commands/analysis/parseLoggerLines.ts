import { parseLoggerLine } from '@/logger/messages';
import type { Recording } from '@/types/recording';
import { createRecording } from '@/utils/recording';

/** Reads the content of a `.jsonl` file. Like the app, it drops every line that is not a sample. */
export function parseLoggerLines(jsonLines: string): Recording {
  const samples = jsonLines.split('\n').flatMap((line) => {
    const message = parseLoggerLine(line.trim());
    return message?.type === 'sample' ? [message.sample] : [];
  });
  return createRecording(samples);
}

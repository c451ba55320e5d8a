import { encodeSampleFile } from '@/formats/sampleFile';
import type { Sample } from '@/types/recording';
import { createRecording, listSamples } from '@/utils/recording';

import { parseLoggerLines } from '../commands/analysis/parseLoggerLines';
import { STREAM_SCRIPTS, type StreamScriptName } from '../simulator/scripts';
import { simulateRecording } from '../simulator/simulateRecording';
import { createTrackDaySessions } from '../simulator/trackDay';
import type { NewSession } from './FakeStorage';

/** A simulator script, or the text of a `.jsonl` file. */
export type ScriptSource = { name: StreamScriptName } | { jsonLines: string };

export type StoredSessionScript = ScriptSource & {
  /** Default: an hour ago. Null is a logger without the date. */
  startedAtMs?: number | null;
  vehicleId?: string;
  /** Sets the chunk size so that the session takes this many chunks. */
  chunkCount?: number;
};

const HOUR_MS = 3_600_000;
const TRACK_DAY_END_HOUR = 15;

/** Skips the lines of a file that are not sample messages. */
export function loadScriptSamples(source: ScriptSource): Sample[] {
  return listSamples(
    'name' in source ? STREAM_SCRIPTS[source.name]() : parseLoggerLines(source.jsonLines),
  );
}

export function createScriptedSession(script: StoredSessionScript): NewSession {
  const { startedAtMs = Date.now() - HOUR_MS, vehicleId, chunkCount } = script;
  const sampleFileBytes = encodeSampleFile(createRecording(loadScriptSamples(script)));
  const chunkSizeBytes = chunkCount ? Math.ceil(sampleFileBytes.length / chunkCount) : undefined;
  return { sampleFileBytes, startedAtMs, vehicleId, chunkSizeBytes };
}

/** The samples never change, so the sessions keep their identity; only the dates follow today. */
export function createTrackDay(): NewSession[] {
  const sessions = createTrackDaySessions();
  const lastDayIndex = Math.max(...sessions.map((session) => session.dayIndex));
  const lastDay = new Date(Date.now() - TRACK_DAY_END_HOUR * HOUR_MS);
  return sessions.map(({ dayIndex, minutesAfterMidnight, script }) => {
    const start = new Date(lastDay);
    start.setDate(lastDay.getDate() - lastDayIndex + dayIndex);
    start.setHours(0, minutesAfterMidnight, 0, 0);
    const sampleFileBytes = encodeSampleFile(simulateRecording(script));
    return { sampleFileBytes, startedAtMs: start.getTime() };
  });
}

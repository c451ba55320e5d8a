import type { TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import { allocateRecording } from '@/utils/recording';
import { scaleProgress } from '@/utils/scaleProgress';
import type { Steps } from '@/utils/steps';

import { findCsvTable } from './csvTable';
import type { ImportFormat } from './dialects';
import { assertImportSize, ImportError } from './importError';
import { alignSign, deriveGForces, selectAccelerationColumn } from './motionChannels';
import { type RawSamples, RowReader, type RowReaderResult } from './RowReader';
import { findSpeedFactor } from './speedUnit';
import type { Table } from './table';
import { readTextChunk } from './textChunks';
import { findVboTable } from './vboTable';

const ROW_READING_PROGRESS = 0.9;

export interface ImportedRecording {
  format: ImportFormat;
  /** `t` starts at 0. */
  recording: Recording;
  /** Null when the file has no date. */
  startedAtMs: number | null;
  trackName: string | null;
  /** Only Kerbline's own exports have one. */
  startLine: TimingLine | null;
  /** Rows with an unreadable time, position or speed, which were left out. */
  invalidRowCount: number;
}

/** Parses a VBO or CSV export, recognised by its content. Throws `ImportError`. */
export function* parseRecordingFile(bytes: Uint8Array): Steps<ImportedRecording> {
  assertImportSize(bytes.length);
  const headText = readTextChunk(bytes, 0).text;
  if (headText.trim() === '') throw new ImportError({ code: 'emptyFile' });
  const table = findVboTable(headText) ?? findCsvTable(headText);
  if (!table) throw new ImportError({ code: 'unknownFormat' });

  const { samples, startedAtMs, invalidRowCount } = yield* scaleProgress(
    readRows(bytes, table),
    0,
    ROW_READING_PROGRESS,
  );
  const recording = yield* scaleProgress(buildRecording(samples, table), ROW_READING_PROGRESS, 1);
  const { format, trackName, startLine } = table;
  return { format, recording, startedAtMs, trackName, startLine, invalidRowCount };
}

function* readRows(bytes: Uint8Array, table: Table): Steps<RowReaderResult> {
  const reader = new RowReader(table);
  let firstLineNumber = 1;
  for (let offset = 0; offset < bytes.length;) {
    const { text, endOffset } = readTextChunk(bytes, offset);
    const rows = table.splitRows(text);
    // The last entry is empty, unless the file was cut off in the middle of a row.
    const lastIndex = rows.length - 1;
    const isLastRowWhole = rows[lastIndex]!.length >= (rows[lastIndex - 1]?.length ?? 0);
    const endIndex = isLastRowWhole ? rows.length : lastIndex;
    for (let index = offset === 0 ? table.dataRowIndex : 0; index < endIndex; index++) {
      reader.readRow(rows[index]!, firstLineNumber + index);
    }
    firstLineNumber += lastIndex;
    offset = endOffset;
    yield offset / bytes.length;
  }
  return reader.getResult();
}

function* buildRecording(samples: RawSamples, table: Table): Steps<Recording> {
  const recording = allocateRecording(samples.elapsedMs.length, {
    hasLean: samples.lean.some(Boolean),
    hasGForces: true,
    hasHdop: samples.hdop.some(Boolean),
  });
  const speedFactor = findSpeedFactor(samples, table.speedUnit);
  recording.t.set(samples.elapsedMs);
  recording.lat.set(samples.lat);
  recording.lon.set(samples.lon);
  // A phone reports an unknown speed as a negative number.
  recording.speedKmh.set(samples.speed.map((speed) => (speed > 0 ? speed * speedFactor : 0)));
  recording.hdop.set(samples.hdop);

  const [gLong, gLat] = samples.accelerations;
  if (table.format === 'kerbline' && gLong && gLat) {
    recording.gLong.set(gLong);
    recording.gLat.set(gLat);
    recording.leanDeg.set(samples.lean);
    return recording;
  }

  yield* deriveGForces(recording, samples.heading);
  recording.leanDeg.set(alignSign(samples.lean, recording.gLat));
  for (const channel of [recording.gLong, recording.gLat]) {
    channel.set(selectAccelerationColumn(samples.accelerations, channel) ?? []);
  }
  return recording;
}

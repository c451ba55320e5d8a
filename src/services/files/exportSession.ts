import { strToU8 } from 'fflate';

import { deleteUnusedFiles } from '@/adapters/deleteUnusedFiles';
import { createLocalFrame, toGeoPoint } from '@/analysis/geo/localFrame';
import { cleanRecordingInSteps } from '@/analysis/samples/cleanRecording';
import { listSessionLaps } from '@/database/lapRepository';
import { findSession } from '@/database/sessionRepository';
import { findTrack } from '@/database/trackRepository';
import { createExportFileName } from '@/formats/export/exportFileName';
import { formatCsv } from '@/formats/export/formatCsv';
import { formatVbo } from '@/formats/export/formatVbo';
import type { GpsOffset } from '@/types/analysis';
import type { TimingLine } from '@/types/geo';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { readSessionRecording } from '../sessions/sampleFiles';
import type { ProgressListener } from '../sessions/sessionAnalysis';
import { SessionError } from '../sessions/sessionError';

export const EXPORT_FORMATS = ['csv', 'vbo'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const EXPORT_DIRECTORY = 'exports';
const WRITERS = {
  csv: { formatSession: formatCsv, mimeType: 'text/csv' },
  // Android appends ".txt" to a text/plain file that is saved under another extension.
  vbo: { formatSession: formatVbo, mimeType: 'application/octet-stream' },
};

export interface ExportedFile {
  /** Relative to the file store. */
  path: string;
  mimeType: string;
}

/** Writes a session's file for the share sheet. Rejects with `SampleFileError` or `SessionError`. */
export async function exportSession(
  context: ServiceContext,
  sessionId: string,
  format: ExportFormat,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  const { database, fileStore } = context;
  const session = await findSession(database, sessionId);
  if (!session) throw new SessionError('notFound', `Session ${sessionId} does not exist`);
  const track = session.trackId === null ? null : await findTrack(database, session.trackId);
  const { startedAtMs, vehicleNameSnapshot: vehicleName } = session;
  const trackName = track?.name ?? '';

  const recording = await readSessionRecording(context, session);
  const { formatSession, mimeType } = WRITERS[format];
  const steps = formatSession({
    recording: await runCooperatively(cleanRecordingInSteps(recording)),
    startedAtMs,
    trackName,
    vehicleName,
    startLine: track && translateLine(track.layout.startLine, session.gpsOffset),
    laps: await listSessionLaps(database, sessionId),
  });
  const text = await runCooperatively(steps, onProgress);

  // The receiving app may read the file after the share sheet closes, so it stays until the next export.
  await deleteUnusedFiles(fileStore, EXPORT_DIRECTORY, []);
  const fileName = createExportFileName(startedAtMs, [trackName, vehicleName], format);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await fileStore.writeFile(path, strToU8(text));
  return { path, mimeType };
}

/** Moves `line` from the track's coordinates to those of a session with `gpsOffset`. */
function translateLine(line: TimingLine, gpsOffset: GpsOffset): TimingLine {
  const offset = { x: gpsOffset.eastM, y: gpsOffset.northM };
  const start = toGeoPoint(createLocalFrame(line), offset);
  const end = toGeoPoint(createLocalFrame({ lat: line.lat2, lon: line.lon2 }), offset);
  return { lat: start.lat, lon: start.lon, lat2: end.lat, lon2: end.lon };
}

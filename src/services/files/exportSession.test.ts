import { strFromU8 } from 'fflate';

import { getTimingLineAtDistance } from '@/analysis/track/trackGeometry';
import { listSessionLaps } from '@/database/lapRepository';
import { findSession } from '@/database/sessionRepository';
import { encodeSampleFile } from '@/formats/sampleFile';
import type { TimingLine } from '@/types/geo';
import type { Recording } from '@/types/recording';
import { createRecording, listSamples } from '@/utils/recording';
import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { measureMaxError } from '@dev/testing/analysisFixtures';
import {
  createTestContext,
  insertTestVehicle,
  type TestContext,
} from '@dev/testing/createTestContext';
import { createPickedFile, FILE_START_TIME_MS } from '@dev/testing/recordingFiles';

import { saveSession } from '../sessions/saveSession';
import { analyzeNewRecording } from '../sessions/sessionAnalysis';
import { EXPORT_FORMATS, type ExportFormat, exportSession } from './exportSession';
import { type ImportPreview, previewImport } from './importSession';

const RECORDING = simulateRecording(THREE_LAP_SCRIPT);

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function saveRecording(recording: Recording, startLine?: TimingLine): Promise<string> {
  return saveSession(context, {
    sampleFileBytes: encodeSampleFile(recording),
    startedAtMs: FILE_START_TIME_MS,
    vehicleId: (await insertTestVehicle(context)).id,
    startLine,
  });
}

async function previewExport(
  sessionId: string,
  format: ExportFormat,
  importContext: TestContext,
): Promise<ImportPreview> {
  const { path } = await exportSession(context, sessionId, format);
  const text = strFromU8(await context.fileStore.readFile(path));
  return previewImport(importContext, createPickedFile(text));
}

async function measureRoundTripErrorMs(sessionId: string, format: ExportFormat): Promise<number> {
  const { analysis } = await previewExport(sessionId, format, await createTestContext());
  const storedLaps = await listSessionLaps(context.database, sessionId);
  expect(storedLaps.length).toBeGreaterThan(1);
  return measureMaxError(
    analysis.laps.map((lap) => lap.timeMs),
    storedLaps.map((lap) => lap.timeMs),
  );
}

describe.each(EXPORT_FORMATS)('exportSession as %s', (format) => {
  it('gives the same lap times on another phone', async () => {
    const sessionId = await saveRecording(RECORDING);

    expect(await measureRoundTripErrorMs(sessionId, format)).toBeLessThanOrEqual(1);
  });

  it('gives the same lap times with a moved start line and a GPS offset', async () => {
    const { newTrack } = await analyzeNewRecording(context, RECORDING);
    await saveRecording(RECORDING, getTimingLineAtDistance(newTrack!.layout, 400));
    const sessionId = await saveRecording(
      simulateRecording({
        ...THREE_LAP_SCRIPT,
        gpsOffset: { eastM: 3, northM: -2 },
        positionNoiseM: 0.2,
      }),
    );

    expect(await measureRoundTripErrorMs(sessionId, format)).toBeLessThanOrEqual(1);
  });

  it('is recognised as the stored session, also with bad samples and a logger restart', async () => {
    const samples = listSamples(RECORDING).map((sample, index) => ({
      ...sample,
      ...(index % 500 === 0 && { lat: 0, lon: 0 }),
      ...(index >= 2000 && { t: sample.t - RECORDING.t[2000]! }),
    }));
    const sessionId = await saveRecording(createRecording(samples));

    const preview = await previewExport(sessionId, format, context);

    expect(preview.duplicateSessionId).toBe(sessionId);
  });
});

describe('exportSession', () => {
  it('keeps only the latest export', async () => {
    const sessionId = await saveRecording(RECORDING);
    await exportSession(context, sessionId, 'csv');

    const { path } = await exportSession(context, sessionId, 'vbo');

    expect(await context.fileStore.listFiles('exports')).toEqual([path]);
  });

  it('rejects when the sample file is missing', async () => {
    const session = await findSession(context.database, await saveRecording(RECORDING));
    await context.fileStore.deleteFile(session!.sampleFilePath);

    await expect(exportSession(context, session!.id, 'csv')).rejects.toMatchObject({
      code: 'missing',
    });
  });
});

import { listSessionLaps } from '@/database/lapRepository';
import { findSession, listSessionSummaries } from '@/database/sessionRepository';
import { listTracks } from '@/database/trackRepository';
import { SLOW_SECTOR_SCRIPT, THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { measureMaxError } from '@dev/testing/analysisFixtures';
import {
  createTestContext,
  insertTestVehicle,
  type TestContext,
} from '@dev/testing/createTestContext';
import {
  createPickedFile,
  FILE_START_TIME_MS,
  formatRaceBoxCsv,
} from '@dev/testing/recordingFiles';

import { importSession, previewImport } from './importSession';

const CSV_TEXT = formatRaceBoxCsv(simulateRecording(THREE_LAP_SCRIPT));

let context: TestContext;
let vehicleId: string;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = (await insertTestVehicle(context)).id;
});

async function importText(text: string): Promise<string> {
  return importSession(context, await previewImport(context, createPickedFile(text)), vehicleId);
}

describe('previewImport', () => {
  it('finds the laps', async () => {
    const preview = await previewImport(context, createPickedFile(CSV_TEXT));

    expect(preview.analysis.laps).toHaveLength(3);
  });

  it('stores nothing', async () => {
    await previewImport(context, createPickedFile(CSV_TEXT));

    expect(await listSessionSummaries(context.database)).toEqual([]);
    expect(await listTracks(context.database)).toEqual([]);
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const file = { name: 'season.csv', sizeBytes: 100_000_001, readBytes: jest.fn() };

    await expect(previewImport(context, file)).rejects.toMatchObject({
      failure: { code: 'tooLarge' },
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('refuses a recording of over 12 hours', async () => {
    const text =
      'Record,Time,Latitude,Longitude,KPH\n1,0,50,8,0\n2,1,50,8,0\n3,43300,50,8,0\n4,43301,50,8,0\n';

    await expect(previewImport(context, createPickedFile(text))).rejects.toMatchObject({
      code: 'tooLong',
    });
  });

  it('names the session that holds the recording with other line ends', async () => {
    const sessionId = await importText(CSV_TEXT);

    const preview = await previewImport(
      context,
      createPickedFile(CSV_TEXT.replaceAll('\n', '\r\n')),
    );

    expect(preview.duplicateSessionId).toBe(sessionId);
  });
});

describe('importSession', () => {
  it('stores an own session with the date of the file', async () => {
    const sessionId = await importText(CSV_TEXT);

    expect(await findSession(context.database, sessionId)).toMatchObject({
      source: 'own',
      vehicleId,
      startedAtMs: FILE_START_TIME_MS,
    });
  });

  it('takes the track name from the file', async () => {
    await importText(CSV_TEXT);

    expect(await listTracks(context.database)).toMatchObject([{ name: 'Test Ring' }]);
  });

  it('times the laps of the script within 10 ms', async () => {
    const laps = await listSessionLaps(context.database, await importText(CSV_TEXT));

    expect(
      measureMaxError(
        laps.map((lap) => lap.timeMs),
        THREE_LAP_TIMES_MS,
      ),
    ).toBeLessThanOrEqual(10);
  });

  it('makes one session of two simultaneous imports', async () => {
    await Promise.all([importText(CSV_TEXT), importText(CSV_TEXT)]);

    expect(await listSessionSummaries(context.database)).toHaveLength(1);
  });

  it('keeps apart two runs of nearly the same duration', async () => {
    await importText(formatRaceBoxCsv(simulateRecording({ laps: [{}, {}] })));
    await importText(formatRaceBoxCsv(simulateRecording(SLOW_SECTOR_SCRIPT)));

    expect(await listSessionSummaries(context.database)).toHaveLength(2);
  });

  it('imports a recording again after its sample file was lost', async () => {
    const sessionId = await importText(CSV_TEXT);
    const session = await findSession(context.database, sessionId);
    await context.fileStore.deleteFile(session!.sampleFilePath);

    expect(await importText(CSV_TEXT)).not.toBe(sessionId);
  });
});

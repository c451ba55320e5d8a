import { convertToReceivedSession } from '@dev/seed/convertToReceivedSession';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { ANALYSIS_VERSION } from '@/analysis/analyzeRecording';

import { runSessionMaintenance } from './runSessionMaintenance';

const OUTDATED_LAP_TIME_MS = 12_345;

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

async function markSessionsOutdated(): Promise<void> {
  const { database } = library.context;
  await database.runStatement('UPDATE sessions SET analysis_version = ?', [ANALYSIS_VERSION - 1]);
  await database.runStatement('UPDATE laps SET time_ms = ?', [OUTDATED_LAP_TIME_MS]);
}

async function getBestLapMs(sessionId: string): Promise<number | undefined> {
  return (await library.getScoring(sessionId)).bestLap?.timeMs;
}

it('re-analyses a session of an older analysis version', async () => {
  const sessionId = await library.saveLaps([{}]);
  await markSessionsOutdated();

  await runSessionMaintenance(library.context);

  expect(await library.getScoring(sessionId)).toMatchObject({
    session: { analysisVersion: ANALYSIS_VERSION },
    bestLap: { timeMs: expect.closeTo(60_000, -1) },
  });
});

it('keeps the laps of a session without a file, and re-analyses the next session', async () => {
  const soundId = await library.saveLaps([{}]);
  const damagedId = await library.saveLaps([{}]);
  await library.context.fileStore.deleteFile(await library.getFilePath(damagedId));
  await markSessionsOutdated();

  await runSessionMaintenance(library.context);

  expect(await getBestLapMs(damagedId)).toBe(OUTDATED_LAP_TIME_MS);
  expect(await getBestLapMs(soundId)).toBeCloseTo(60_000, -1);
});

it("keeps the sender's analysis of a received session", async () => {
  const ownId = await library.saveLaps([{}]);
  const sessionId = await convertToReceivedSession(library.context, ownId, 'rider_22');
  await markSessionsOutdated();

  await runSessionMaintenance(library.context);

  expect(await getBestLapMs(sessionId)).toBe(OUTDATED_LAP_TIME_MS);
});

it('removes only the sample files that no session refers to', async () => {
  const { fileStore } = library.context;
  const sessionPath = await library.getFilePath(await library.saveLaps([{}]));
  await fileStore.writeFile('sessions/orphan.kbls', new Uint8Array(8));
  await fileStore.writeFile('recordings/unsaved.kbls', new Uint8Array(8));

  await runSessionMaintenance(library.context);

  expect([...fileStore.files.keys()]).toEqual([sessionPath, 'recordings/unsaved.kbls']);
});

it('keeps the file of a session whose rows are not committed yet', async () => {
  const { fileStore } = library.context;
  const writeFile = fileStore.writeFile.bind(fileStore);
  let maintenance: Promise<void> | undefined;
  jest.spyOn(fileStore, 'writeFile').mockImplementation(async (path, bytes) => {
    await writeFile(path, bytes);
    maintenance = runSessionMaintenance(library.context);
    await new Promise(setImmediate);
  });

  const sessionId = await library.saveLaps([{}]);
  await maintenance;

  expect(fileStore.files.has(await library.getFilePath(sessionId))).toBe(true);
});

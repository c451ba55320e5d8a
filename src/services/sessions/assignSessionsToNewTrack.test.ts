import { reverseCircuit } from '@dev/simulator/circuit';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { type LapScript, simulateRecording } from '@dev/simulator/simulateRecording';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { listTracks } from '@/database/trackRepository';

import { saveTrackSetup } from './editTrack';

/** A phone's fixes miss the same stretch of the track on every lap. */
const PHONE_LAP: LapScript = {
  changes: [{ kind: 'detour', range: { startM: 720, endM: 880 }, offsetM: -30 }],
};
const PHONE_RECORDING = simulateRecording({ laps: Array(4).fill(PHONE_LAP), sampleRateHz: 1 });

let library: SessionLibrary;
let phoneSessionId: string;

beforeEach(async () => {
  library = await SessionLibrary.create();
  phoneSessionId = await library.saveRecording(PHONE_RECORDING, { trackName: 'Amozoc' });
});

it("replaces a 1 Hz track with a logger session's, and keeps its name and laps", async () => {
  const phoneTrack = await library.getTrack(phoneSessionId);

  const loggerTrack = await library.getTrack(await library.saveLaps([{}, {}]));

  expect(loggerTrack.id).not.toBe(phoneTrack.id);
  expect(await listTracks(library.context.database)).toMatchObject([
    { id: loggerTrack.id, name: 'Amozoc' },
  ]);
  expect((await library.getScoring(phoneSessionId)).laps).toHaveLength(4);
});

it('keeps a 1 Hz track whose lines the user has confirmed', async () => {
  const { id, name, layout } = await library.getTrack(phoneSessionId);
  await saveTrackSetup(library.context, id, { name, layout });

  await library.saveLaps([{}, {}]);

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

it('keeps a 1 Hz track that is driven in the other direction', async () => {
  const circuit = reverseCircuit(BASE_CIRCUIT);

  await library.saveRecording(simulateRecording({ circuit, laps: [{}, {}] }));

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

it('keeps a 1 Hz track with a session whose file is missing', async () => {
  await library.context.fileStore.deleteFile(await library.getFilePath(phoneSessionId));

  await library.saveLaps([{}, {}]);

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

import { reverseCircuit } from '@dev/simulator/circuit';
import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { type LapScript, simulateRecording } from '@dev/simulator/simulateRecording';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { listTracks } from '@/database/trackRepository';

import { saveTrackSetup } from './editTrack';

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

/** Saves a 1 Hz session whose laps miss one stretch of the track by `offsetsM`. */
function savePhoneSession(offsetsM = [-30, -30, -30, -30]): Promise<string> {
  const laps = offsetsM.map((offsetM): LapScript => ({
    changes: [{ kind: 'detour', range: { startM: 720, endM: 880 }, offsetM }],
  }));
  return library.saveRecording(simulateRecording({ laps, sampleRateHz: 1 }), {
    trackName: 'Amozoc',
  });
}

it("replaces a 1 Hz track with a logger session's, which takes its name", async () => {
  await savePhoneSession();

  await library.saveLaps([{}, {}]);

  expect(await listTracks(library.context.database)).toMatchObject([{ number: 2, name: 'Amozoc' }]);
});

it('times the 1 Hz session on the new track', async () => {
  const phoneSessionId = await savePhoneSession();

  const { id } = await library.getTrack(await library.saveLaps([{}, {}]));

  expect(await library.getScoring(phoneSessionId)).toMatchObject({
    track: { id },
    laps: Array(4).fill({ invalidReason: null }),
  });
});

it('keeps a 1 Hz track when a lap would become invalid on the new one', async () => {
  await savePhoneSession([-30, -45, -30, -45]);

  await library.saveLaps([{}, {}]);

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

it('keeps a 1 Hz track whose lines the user has confirmed', async () => {
  const { id, name, layout } = await library.getTrack(await savePhoneSession());
  await saveTrackSetup(library.context, id, { name, layout });

  await library.saveLaps([{}, {}]);

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

it('keeps a 1 Hz track that is driven in the other direction', async () => {
  await savePhoneSession();
  const circuit = reverseCircuit(BASE_CIRCUIT);

  await library.saveRecording(simulateRecording({ circuit, laps: [{}, {}] }));

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

it('keeps a 1 Hz track with a session whose file is missing', async () => {
  await library.context.fileStore.deleteFile(await library.getFilePath(await savePhoneSession()));

  await library.saveLaps([{}, {}]);

  expect(await listTracks(library.context.database)).toHaveLength(2);
});

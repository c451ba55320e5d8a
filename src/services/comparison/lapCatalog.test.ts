import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { reverseCircuit } from '@dev/simulator/circuit';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { insertTestVehicle } from '@dev/testing/createTestContext';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { moveStartLine } from '@/analysis/track/editLayout';

import { collectBundle } from '../sharing/collectBundle';
import { importBundle } from '../sharing/importBundle';
import { loadLapCatalog } from './lapCatalog';
import { loadComparison } from './loadComparison';
import { listReceivedSessions, retimeReceivedSession } from './receivedLaps';

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

async function loadCatalog(sessionId: string) {
  return (await loadLapCatalog(library.context, sessionId))!;
}

/** Receives the last of the sender's sessions, each given by its lap times. */
async function receiveSession(sessionsLapTimesMs: number[][], circuit = BASE_CIRCUIT) {
  const sender = await SessionLibrary.create();
  let sessionId = '';
  for (const lapTimesMs of sessionsLapTimesMs) {
    const laps = lapTimesMs.map((lapTimeMs) => ({ lapTimeMs }));
    const gpsOffset = { eastM: 3, northM: -2 };
    sessionId = await sender.saveRecording(simulateRecording({ circuit, laps, gpsOffset }));
  }
  const bundle = await collectBundle(sender.context, sessionId);
  return importBundle(library.context, bundle, { id: 'item', senderHandle: 'rider_22' });
}

describe('own session', () => {
  it("lists every lap on the track, its own first, and marks each vehicle's best", async () => {
    const kart = await insertTestVehicle(library.context, { name: 'Rental 9' });
    const sessionId = await library.saveLaps([{ lapTimeMs: 61_000 }, { lapTimeMs: 60_000 }]);
    await library.saveLaps([{ lapTimeMs: 63_000 }, { lapTimeMs: 64_000 }], { vehicleId: kart.id });

    const { options } = await loadCatalog(sessionId);

    expect(options.map((lap) => [Math.round(lap.timeMs / 1000), lap.isPersonalBest])).toEqual([
      [61, false],
      [60, true],
      [63, true],
      [64, false],
    ]);
  });

  it("opens with only its own laps and the personal best's session", async () => {
    await library.saveLaps([{ lapTimeMs: 59_000 }]);
    await library.saveLaps([{ lapTimeMs: 62_000 }]);
    const sessionId = await library.saveLaps([{ lapTimeMs: 61_000 }]);

    const catalog = await loadLapCatalog(library.context, sessionId, 'references');

    expect(catalog?.options.map((lap) => Math.round(lap.timeMs / 1000))).toEqual([61, 59]);
  });

  it('does not list laps driven in the other direction', async () => {
    const sessionId = await library.saveLaps([{}, {}]);
    await library.saveRecording(
      simulateRecording({ circuit: reverseCircuit(BASE_CIRCUIT), laps: [{}, {}] }),
    );

    expect((await loadCatalog(sessionId)).options).toHaveLength(2);
  });

  it('finds no received session of another circuit', async () => {
    const track = await library.getTrack(await library.saveLaps([{}]));
    await receiveSession([[60_000, 61_000]], reverseCircuit(BASE_CIRCUIT));

    expect(await listReceivedSessions(library.context, track)).toEqual([]);
  });

  it("times received laps against the user's own start line", async () => {
    const track = await library.getTrack(await library.saveLaps([{}]));
    const layout = moveStartLine(track.layout, 500);
    await receiveSession([[60_000, 62_000, 62_000]]);
    const [session] = await listReceivedSessions(library.context, track);

    const laps = await retimeReceivedSession(library.context, session!, layout);

    // The second half of a 60 s lap and the first half of a 62 s lap.
    expect(laps.some(({ timeMs }) => Math.abs(timeMs - 61_000) < 200)).toBe(true);
  });

  it("removes a received lap's GPS offset from the delta", async () => {
    const { track, options } = await loadCatalog(await library.saveLaps([{}, {}]));
    await receiveSession([[60_000, 60_000]]);
    const [session] = await listReceivedSessions(library.context, track);
    const [receivedLap] = await retimeReceivedSession(library.context, session!, track.layout);

    const { deltaCurve } = await loadComparison(library.context, track.layout, {
      a: options[0]!,
      b: receivedLap!,
    });

    expect(Math.max(...deltaCurve.deltaMs.map(Math.abs))).toBeLessThanOrEqual(20);
  });
});

describe('received session', () => {
  it("offers only its own laps and the sender's reference lap", async () => {
    await library.saveLaps([{}, {}]);
    const sessionId = await receiveSession([
      [59_000, 63_000],
      [61_000, 62_000],
    ]);

    const { options, referenceLapId, track } = await loadCatalog(sessionId);

    expect(options.map((lap) => lap.session.source)).toEqual([
      'received',
      'received',
      'receivedReference',
    ]);
    expect(referenceLapId).toBe(options[2]?.id);
    expect(await listReceivedSessions(library.context, track)).toEqual([]);
  });

  it("compares with the sender's reference lap", async () => {
    const { track, options } = await loadCatalog(await receiveSession([[59_000], [61_000]]));

    const { deltaCurve } = await loadComparison(library.context, track.layout, {
      a: options[1]!,
      b: options[0]!,
    });

    expect(Math.abs(deltaCurve.deltaMs.at(-1)! - 2000)).toBeLessThanOrEqual(10);
  });
});

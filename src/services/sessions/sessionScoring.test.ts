import { convertToReceivedSession } from '@dev/seed/convertToReceivedSession';
import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { EARLY_BRAKING_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { insertTestVehicle } from '@dev/testing/createTestContext';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { classifySectorDelta } from '@/analysis/scoring/lapStatistics';
import { moveStartLine } from '@/analysis/track/editLayout';
import { deleteVehicle, updateVehicle } from '@/database/vehicleRepository';

import { deleteSession, deleteTrack } from './deleteSession';
import { moveSessionToTrack, setSessionVehicle } from './editSession';
import { saveTrackSetup } from './editTrack';
import { setLapDecision } from './lapChoices';
import { loadSessionScoring } from './sessionScoring';

const EARLY_BRAKING_CHANGES = EARLY_BRAKING_SCRIPT.laps[1]!.changes;

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

describe('a session with a slow first sector, after a faster one', () => {
  let fastId: string;
  let slowId: string;

  beforeEach(async () => {
    fastId = await library.saveLaps([{}]);
    slowId = await library.saveLaps([
      {
        changes: [
          ...EARLY_BRAKING_CHANGES!,
          { kind: 'timeLoss', range: { startM: 100, endM: 150 }, lossMs: 300 },
        ],
      },
    ]);
  });

  /** The slow session's standing: the reference, the red sectors and the tips' sectors. */
  async function getStanding() {
    const { bestLap, referenceLap, tips, isPersonalBest } = await library.getScoring(slowId);
    const redSectorIndices = bestLap!.sectorTimesMs.flatMap((timeMs, index) =>
      classifySectorDelta(timeMs - referenceLap!.sectorTimesMs[index]!) === 'red' ? [index] : [],
    );
    const tipSectorIndices = tips
      .filter((tip) => tip.kind === 'earlyBraking')
      .map((tip) => tip.sectorIndex);
    return { isPersonalBest, redSectorIndices, tipSectorIndices };
  }

  const BEHIND = { isPersonalBest: false, redSectorIndices: [0], tipSectorIndices: [0] };
  const LEADING = { isPersonalBest: true, redSectorIndices: [], tipSectorIndices: [] };

  it('is scored against the faster session', async () => {
    expect(await getStanding()).toEqual(BEHIND);
    expect(await library.listBestSessionIds()).toEqual([fastId]);
  });

  it('is scored without any access to a sample file', async () => {
    const { fileStore } = library.context;
    const spies = (['readFile', 'readRange', 'getFileSize'] as const).map((method) =>
      jest.spyOn(fileStore, method),
    );

    await getStanding();

    spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });

  it('leads after the faster session is deleted', async () => {
    await deleteSession(library.context, fastId);

    expect(await getStanding()).toEqual(LEADING);
    expect(await library.listBestSessionIds()).toEqual([slowId]);
  });

  it('leads after the faster lap is excluded', async () => {
    const { bestLap } = await library.getScoring(fastId);

    await setLapDecision(library.context, bestLap!.id, 'exclude');

    expect(await getStanding()).toEqual(LEADING);
    expect(await library.listBestSessionIds()).toEqual([slowId]);
  });

  it('leads after the faster session changes its vehicle', async () => {
    const otherVehicle = await insertTestVehicle(library.context, { name: 'Miata' });

    await setSessionVehicle(library.context, fastId, otherVehicle.id);

    expect(await getStanding()).toEqual(LEADING);
    expect(await library.listBestSessionIds()).toEqual([slowId, fastId]);
  });

  it('leads after the faster session moves to a new track', async () => {
    await moveSessionToTrack(library.context, fastId, null);

    expect(await getStanding()).toEqual(LEADING);
    expect(await library.listBestSessionIds()).toEqual([slowId, fastId]);
  });

  it('has its loss in sector 2 after the start line moves back by a sector', async () => {
    const { id, layout } = await library.getTrack(slowId);
    const movedLayout = moveStartLine(layout, (layout.lengthM * 2) / 3);

    await saveTrackSetup(library.context, id, { name: '', layout: movedLayout });

    expect(await getStanding()).toEqual({
      ...BEHIND,
      redSectorIndices: [1],
      tipSectorIndices: [1],
    });
  });

  it('is gone, with its bests, after the track is deleted', async () => {
    const circuit = ASHDOWN_PARK;
    const otherId = await library.saveRecording(simulateRecording({ circuit, laps: [{}] }));

    await deleteTrack(library.context, (await library.getTrack(slowId)).id);

    expect(await loadSessionScoring(library.context, slowId)).toBeNull();
    expect(await library.listBestSessionIds()).toEqual([otherId]);
  });

  it('is scored against its own best lap after the vehicle is deleted', async () => {
    await deleteVehicle(library.context.database, library.vehicle.id);

    expect(await getStanding()).toEqual({ ...LEADING, isPersonalBest: false });
    expect(await library.listBestSessionIds()).toEqual([]);
  });

  it("keeps the sender's scoring when it is received", async () => {
    slowId = await convertToReceivedSession(library.context, slowId, 'rider_22');
    await deleteSession(library.context, fastId);

    expect(await getStanding()).toEqual(BEHIND);
  });

  it('leads when the faster session is a received one', async () => {
    await convertToReceivedSession(library.context, fastId, 'rider_22');

    expect(await getStanding()).toEqual(LEADING);
    expect(await library.listBestSessionIds()).toEqual([slowId]);
  });
});

it('gives a new personal best the best lap of the earlier sessions', async () => {
  await library.saveLaps([{ lapTimeMs: 62_000 }]);
  const previousId = await library.saveLaps([{ lapTimeMs: 61_000 }]);
  const bestId = await library.saveLaps([{}]);
  await library.saveLaps([{ lapTimeMs: 60_500 }]);

  expect(await library.getScoring(bestId)).toMatchObject({
    isPersonalBest: true,
    previousBestLap: { sessionId: previousId },
  });
});

it('leaves the personal best with the earlier of two equal laps', async () => {
  await library.saveLaps([{ lapTimeMs: 61_000 }]);
  const laterId = await library.saveLaps([{}], { startedAtMs: 2000 });
  const earlierId = await library.saveLaps([{}], { startedAtMs: 1000 });

  expect(await library.listBestSessionIds()).toEqual([earlierId]);
  expect((await library.getScoring(laterId)).referenceLap?.sessionId).toBe(earlierId);
});

it('takes colours from a 1 Hz personal best, and tips from the best detailed lap', async () => {
  const detailedId = await library.saveLaps([{}]);
  const coarseId = await library.saveRecording(
    simulateRecording({ laps: [{ lapTimeMs: 59_000 }], sampleRateHz: 1 }),
  );

  expect(await library.getScoring(await library.saveLaps([{ lapTimeMs: 61_000 }]))).toMatchObject({
    referenceLap: { sessionId: coarseId },
    tipReferenceLap: { sessionId: detailedId },
    hasSectorTags: false,
  });
});

it('takes the tips of an off-pace session from its own best lap', async () => {
  const dryId = await library.saveLaps([{}]);
  const wetId = await library.saveLaps([{ lapTimeMs: 66_000 }, { lapTimeMs: 67_000 }]);

  expect(await library.getScoring(wetId)).toMatchObject({
    referenceLap: { sessionId: dryId },
    tipReferenceLap: { sessionId: wetId, number: 1 },
  });
});

it("shows a renamed vehicle's new name, also after it is deleted", async () => {
  const { context, vehicle } = library;
  const sessionId = await library.saveLaps([{}]);

  await updateVehicle(context.database, vehicle.id, { ...vehicle, name: 'Race R6' });
  await deleteVehicle(context.database, vehicle.id);

  expect((await library.getScoring(sessionId)).session).toMatchObject({
    vehicleId: null,
    vehicleNameSnapshot: 'Race R6',
  });
});

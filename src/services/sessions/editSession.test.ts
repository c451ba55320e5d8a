import { convertToReceivedSession } from '@dev/seed/convertToReceivedSession';
import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { type LapScript, simulateRecording } from '@dev/simulator/simulateRecording';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { moveStartLine } from '@/analysis/track/editLayout';
import { listSampleFilePaths } from '@/database/sessionRepository';
import { listTrackSummaries } from '@/database/trackRepository';
import type { InvalidReason } from '@/types/analysis';
import type { LapChoice } from '@/types/session';

import { deleteSession } from './deleteSession';
import { moveSessionToTrack, setSessionNote } from './editSession';
import { renameTrack, saveTrackSetup } from './editTrack';
import { setLapDecision } from './lapChoices';

const OFF_TRACK_LAP: LapScript = {
  changes: [{ kind: 'detour', range: { startM: 720, endM: 880 }, offsetM: -25 }],
};
const STOPPED_LAP: LapScript = { changes: [{ kind: 'stop', atM: 500, durationMs: 10_000 }] };

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

async function decideLap(sessionId: string, lapNumber: number, decision: LapChoice['decision']) {
  const { laps } = await library.getScoring(sessionId);
  await setLapDecision(library.context, laps[lapNumber - 1]!.id, decision);
}

async function listInvalidReasons(sessionId: string): Promise<(InvalidReason | null)[]> {
  return (await library.getScoring(sessionId)).laps.map((lap) => lap.invalidReason);
}

async function moveLineTo(sessionId: string, distanceM: number): Promise<void> {
  const { id, name, layout } = await library.getTrack(sessionId);
  await saveTrackSetup(library.context, id, { name, layout: moveStartLine(layout, distanceM) });
}

describe('lap choices', () => {
  it('keeps a lap excluded when a moved start line changes its number', async () => {
    const sessionId = await library.saveLaps([{}, {}, {}]);
    await decideLap(sessionId, 2, 'exclude');

    // The out-lap crosses this line, so that one more lap precedes the excluded one.
    await moveLineTo(sessionId, 300);

    expect(await listInvalidReasons(sessionId)).toEqual([null, null, 'userExcluded', null]);
  });

  it('forgets an exclusion that the user has undone', async () => {
    const sessionId = await library.saveLaps([{}, {}]);
    await decideLap(sessionId, 2, 'exclude');
    await decideLap(sessionId, 2, 'count');

    await moveLineTo(sessionId, 10);

    expect(await listInvalidReasons(sessionId)).toEqual([null, null]);
  });

  it('keeps an off-track lap counted after a re-analysis', async () => {
    const sessionId = await library.saveLaps([{}, OFF_TRACK_LAP, {}]);
    expect(await listInvalidReasons(sessionId)).toEqual([null, 'offTrack', null]);
    await decideLap(sessionId, 2, 'count');

    await moveLineTo(sessionId, 10);

    expect(await listInvalidReasons(sessionId)).toEqual([null, null, null]);
  });

  it('does not count a lap with a stop', async () => {
    const sessionId = await library.saveLaps([{}, STOPPED_LAP]);

    await decideLap(sessionId, 2, 'count');

    expect(await listInvalidReasons(sessionId)).toEqual([null, 'vehicleStopped']);
  });
});

describe('moveSessionToTrack', () => {
  it('refuses a track on which the session has no lap', async () => {
    const sessionId = await library.saveLaps([{}]);
    const scoring = await library.getScoring(sessionId);
    const otherTrack = await library.getTrack(
      await library.saveRecording(simulateRecording({ circuit: ASHDOWN_PARK, laps: [{}] })),
    );

    const result = moveSessionToTrack(library.context, sessionId, otherTrack.id);

    await expect(result).rejects.toMatchObject({ code: 'noLapsOnTrack' });
    expect(await library.getScoring(sessionId)).toEqual(scoring);
  });

  it('removes the unnamed track that its last session leaves', async () => {
    const track = await library.getTrack(await library.saveLaps([{}]));
    const sessionId = await library.saveLaps([{}]);
    await moveSessionToTrack(library.context, sessionId, null);

    await moveSessionToTrack(library.context, sessionId, track.id);

    expect(await listTrackSummaries(library.context.database)).toMatchObject([{ id: track.id }]);
  });
});

describe('deleteSession', () => {
  it('keeps a named track after its last session', async () => {
    const sessionId = await library.saveLaps([{}]);
    await renameTrack(library.context, (await library.getTrack(sessionId)).id, 'Poznań');

    await deleteSession(library.context, sessionId);

    expect(await listTrackSummaries(library.context.database)).toHaveLength(1);
  });

  it("deletes a received session's track, reference session and files", async () => {
    const { context } = library;
    const bestId = await library.saveLaps([{}]);
    const slowerId = await library.saveLaps([{ lapTimeMs: 61_000 }]);
    const receivedId = await convertToReceivedSession(context, slowerId, 'rider_22');

    await deleteSession(context, receivedId);

    const expectedPaths = [await library.getFilePath(bestId)];
    expect(await listSampleFilePaths(context.database)).toEqual(expectedPaths);
    expect([...context.fileStore.files.keys()]).toEqual(expectedPaths);
    expect(await listTrackSummaries(context.database)).toMatchObject([{ source: 'own' }]);
  });
});

it('refuses to change a received session', async () => {
  const ownId = await library.saveLaps([{}]);
  const sessionId = await convertToReceivedSession(library.context, ownId, 'rider_22');

  const results = await Promise.allSettled([
    setSessionNote(library.context, sessionId, 'Damp'),
    moveSessionToTrack(library.context, sessionId, null),
    decideLap(sessionId, 1, 'exclude'),
  ]);

  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'readOnly' } }));
});

import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { splitSectorsEqually } from '@/analysis/track/editLayout';
import { listTracks } from '@/database/trackRepository';
import type { Track } from '@/types/session';

import {
  renameTrack,
  saveNewTrackSetup,
  saveTrackSetup,
  type TrackSetup,
  UnreadableSessionsError,
} from './editTrack';
import { createLayoutAtPoint, previewLaps } from './layoutDrafts';

let library: SessionLibrary;
let sessionIds: [string, string];
let track: Track;
let fiveSectorSetup: TrackSetup;

beforeEach(async () => {
  library = await SessionLibrary.create();
  sessionIds = [await library.saveLaps([{}, {}]), await library.saveLaps([{}])];
  track = await library.getTrack(sessionIds[0]);
  fiveSectorSetup = { name: 'Poznań', layout: splitSectorsEqually(track.layout, 5) };
});

async function listSectorCounts(): Promise<number[][]> {
  const scorings = await Promise.all(sessionIds.map((id) => library.getScoring(id)));
  return scorings.map(({ laps }) => laps.map((lap) => lap.sectorTimesMs.length));
}

async function expectNoChange(): Promise<void> {
  expect(await library.getTrack(sessionIds[0])).toEqual(track);
  expect(await listSectorCounts()).toEqual([[3, 3], [3]]);
}

it('re-analyses every session on the track', async () => {
  await saveTrackSetup(library.context, track.id, fiveSectorSetup);

  expect(await listSectorCounts()).toEqual([[5, 5], [5]]);
});

it('reports rising progress that ends at 1', async () => {
  const values: number[] = [];

  await saveTrackSetup(library.context, track.id, {
    ...fiveSectorSetup,
    onProgress: (progress) => values.push(progress),
  });

  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(values.slice(-2)).toEqual([0.9, 1]);
});

it('names and confirms the track without reading samples when the layout is unchanged', async () => {
  library.context.fileStore.files.clear();

  await saveTrackSetup(library.context, track.id, { name: 'Poznań', layout: track.layout });

  expect(await library.getTrack(sessionIds[0])).toMatchObject({
    name: 'Poznań',
    isConfirmed: true,
  });
});

it('changes nothing when the commit fails at the last session', async () => {
  await library.context.database.runStatement(
    `CREATE TRIGGER simulate_failure BEFORE INSERT ON laps WHEN NEW.session_id = '${sessionIds[0]}'
    BEGIN SELECT RAISE(ABORT, 'Simulated failure'); END`,
  );

  const result = saveTrackSetup(library.context, track.id, fiveSectorSetup);

  await expect(result).rejects.toThrow('Simulated failure');
  await expectNoChange();
});

it('changes nothing, and names the session, when a sample file is missing', async () => {
  await library.context.fileStore.deleteFile(await library.getFilePath(sessionIds[0]));

  const result = saveTrackSetup(library.context, track.id, fiveSectorSetup);

  await expect(result).rejects.toEqual(new UnreadableSessionsError([sessionIds[0]]));
  await expectNoChange();
});

it('re-analyses the other sessions when the user gives up the laps of a missing file', async () => {
  await library.context.fileStore.deleteFile(await library.getFilePath(sessionIds[0]));

  await saveTrackSetup(library.context, track.id, {
    ...fiveSectorSetup,
    dropsUnreadableLaps: true,
  });

  expect(await listSectorCounts()).toEqual([[], [5]]);
});

it('gives the new layout to a session that is saved during the re-analysis', async () => {
  const reanalysis = saveTrackSetup(library.context, track.id, fiveSectorSetup);
  const sessionId = await library.saveLaps([{}]);
  await reanalysis;

  expect((await library.getScoring(sessionId)).bestLap?.sectorTimesMs).toHaveLength(5);
});

it('previews the laps of a layout without storing them', async () => {
  const { session } = await library.getScoring(sessionIds[0]);

  const laps = await previewLaps(library.context, session, fiveSectorSetup.layout);

  expect(laps.map((lap) => lap.sectorTimesMs.length)).toEqual([5, 5]);
  await expectNoChange();
});

it('times a session without a track on a start line placed by hand', async () => {
  const otherLibrary = await SessionLibrary.create();
  const { context } = otherLibrary;
  const sessionId = await otherLibrary.saveWithoutTrack(simulateRecording({ laps: [{}] }));
  const { session } = await otherLibrary.getScoring(sessionId);

  const { layout } = await createLayoutAtPoint(context, session, BASE_CIRCUIT.origin);
  await saveNewTrackSetup(context, sessionId, { name: 'Poznań', layout: layout! });

  expect(await otherLibrary.getScoring(sessionId)).toMatchObject({
    track: { name: 'Poznań', isConfirmed: true },
    laps: [{ timeMs: expect.closeTo(60_000, -1) }],
  });
});

it('renames a track', async () => {
  await renameTrack(library.context, track.id, '  Tor Poznań ');

  expect(await listTracks(library.context.database)).toMatchObject([{ name: 'Tor Poznań' }]);
});

import { BASE_CIRCUIT } from '@dev/simulator/circuits';
import { THREE_LAP_SCRIPT, THREE_LAP_TIMES_MS } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { SessionLibrary } from '@dev/testing/SessionLibrary';

import { StorageFullError } from '@/adapters/fileStore';
import { getTimingLineAtDistance } from '@/analysis/track/trackGeometry';
import { listSessionSummaries } from '@/database/sessionRepository';
import { listTracks } from '@/database/trackRepository';
import type { Recording } from '@/types/recording';
import { createRecording, getSample, sliceRecording } from '@/utils/recording';

import { setSessionNote } from './editSession';
import { setLapDecision } from './lapChoices';
import { replaceSessionSamples, saveSession } from './saveSession';

const THREE_LAPS = simulateRecording(THREE_LAP_SCRIPT);
const SAMPLE_RATE_HZ = 20;
const TWELVE_HOURS_MS = 12 * 3_600_000;

let library: SessionLibrary;

beforeEach(async () => {
  library = await SessionLibrary.create();
});

function getFirstSeconds(durationS: number): Recording {
  return sliceRecording(THREE_LAPS, 0, durationS * SAMPLE_RATE_HZ);
}

function createParkedRecording(durationMs: number): Recording {
  const sample = getSample(THREE_LAPS, 0);
  return createRecording([0, 50, durationMs - 50, durationMs].map((t) => ({ ...sample, t })));
}

async function expectNothingStored(): Promise<void> {
  expect(await listSessionSummaries(library.context.database)).toEqual([]);
  expect(await listTracks(library.context.database)).toEqual([]);
  expect(library.context.fileStore.files.size).toBe(0);
}

describe('saveSession', () => {
  it('stores the laps with their scripted times', async () => {
    const { laps } = await library.getScoring(await library.saveRecording(THREE_LAPS));

    expect(laps.map((lap) => lap.timeMs)).toEqual(
      THREE_LAP_TIMES_MS.map((timeMs) => expect.closeTo(timeMs, -1)),
    );
  });

  it('creates one track for concurrent saves at a new venue', async () => {
    await Promise.all([1, 2, 3].map(() => library.saveRecording(THREE_LAPS)));

    expect(await listTracks(library.context.database)).toMatchObject([{ name: '', number: 1 }]);
  });

  it('names a track from the first session that has a name for it', async () => {
    const sessionId = await library.saveRecording(THREE_LAPS);

    await library.saveRecording(THREE_LAPS, { trackName: ' Poznań ' });
    await library.saveRecording(THREE_LAPS, { trackName: 'Tor Poznań' });

    expect((await library.getTrack(sessionId)).name).toBe('Poznań');
  });

  it('gives a new track the start line that comes with the recording', async () => {
    const otherLibrary = await SessionLibrary.create();
    const { layout } = await otherLibrary.getTrack(await otherLibrary.saveRecording(THREE_LAPS));
    const startLine = getTimingLineAtDistance(layout, BASE_CIRCUIT.lengthM / 2);

    const sessionId = await library.saveRecording(THREE_LAPS, { startLine });

    expect((await library.getTrack(sessionId)).layout.startLine).toEqual(startLine);
  });

  it('keeps a recording without a closed circuit, with its route and no track', async () => {
    const scoring = await library.getScoring(await library.saveRecording(getFirstSeconds(45)));

    expect(scoring).toMatchObject({ track: null, laps: [] });
    expect(scoring.session.routeOutline.length).toBeGreaterThan(2);
  });

  it('times a session without a track once a matching track appears', async () => {
    const sessionId = await library.saveWithoutTrack(simulateRecording({ laps: [{}] }));

    const track = await library.getTrack(await library.saveRecording(THREE_LAPS));

    expect(await library.getScoring(sessionId)).toMatchObject({
      track: { id: track.id },
      laps: [{ timeMs: expect.closeTo(60_000, -1) }],
    });
  });

  it('keeps 0.8 of a lap without laps after a full session at the venue', async () => {
    const sessionId = await library.saveRecording(getFirstSeconds(52));

    await library.saveRecording(THREE_LAPS);

    expect((await library.getScoring(sessionId)).laps).toEqual([]);
    expect(await listTracks(library.context.database)).toHaveLength(1);
  });

  it('accepts a recording of 12 hours', async () => {
    const sessionId = await library.saveRecording(createParkedRecording(TWELVE_HOURS_MS));

    expect((await library.getScoring(sessionId)).session.durationS).toBe(43_200);
  });

  it('refuses a recording over 12 hours', async () => {
    const result = library.saveRecording(createParkedRecording(TWELVE_HOURS_MS + 1000));

    await expect(result).rejects.toMatchObject({ code: 'tooLong' });
  });

  it('refuses a recording without a usable sample', async () => {
    const recording = createRecording([{ ...getSample(THREE_LAPS, 0), lat: 0, lon: 0 }]);

    await expect(library.saveRecording(recording)).rejects.toMatchObject({ code: 'noSamples' });
  });

  it('stores nothing when the vehicle does not exist', async () => {
    const result = library.saveRecording(THREE_LAPS, { vehicleId: 'deleted' });

    await expect(result).rejects.toMatchObject({ code: 'vehicleNotFound' });
    await expectNothingStored();
  });

  it('stores nothing when the disk is full', async () => {
    library.context.fileStore.capacityBytes = 1000;

    await expect(library.saveRecording(THREE_LAPS)).rejects.toThrow(StorageFullError);
    await expectNothingStored();
  });

  it("stores nothing when the caller's rows fail", async () => {
    const result = saveSession(library.context, library.createInput(THREE_LAPS), () =>
      Promise.reject(new Error('Simulated failure')),
    );

    await expect(result).rejects.toThrow('Simulated failure');
    await expectNothingStored();
  });
});

describe('replaceSessionSamples', () => {
  it('keeps the note and the excluded lap when earlier samples are added', async () => {
    const skippedS = 90;
    const tail = sliceRecording(THREE_LAPS, skippedS * SAMPLE_RATE_HZ, THREE_LAPS.sampleCount);
    const sessionId = await library.saveRecording(tail, { startedAtMs: skippedS * 1000 });
    const { laps } = await library.getScoring(sessionId);
    await setLapDecision(library.context, laps[0]!.id, 'exclude');
    await setSessionNote(library.context, sessionId, 'Damp');

    const samples = library.createInput(THREE_LAPS, { startedAtMs: 0 });
    await replaceSessionSamples(library.context, sessionId, samples);

    expect(await library.getScoring(sessionId)).toMatchObject({
      session: { note: 'Damp' },
      laps: [{ invalidReason: null }, { invalidReason: 'userExcluded' }, { invalidReason: null }],
    });
  });

  it('removes the previous sample file', async () => {
    const sessionId = await library.saveRecording(getFirstSeconds(200));

    await replaceSessionSamples(library.context, sessionId, library.createInput(THREE_LAPS));

    expect([...library.context.fileStore.files.keys()]).toEqual([
      await library.getFilePath(sessionId),
    ]);
  });
});

import { sendTestBytes, signInTestUser } from '@dev/fakeApi/testUsers';
import { EARLY_BRAKING_SCRIPT, THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording, simulateRoute } from '@dev/simulator/simulateRecording';
import { SESSION_START_MS, setUpSharingFixture } from '@dev/testing/SharingHarness';
import { strToU8, zipSync } from 'fflate';

import { listPersonalBests } from '@/database/personalBestRepository';
import { findSession, listSessionSummaries } from '@/database/sessionRepository';
import { listTracks, listTrackSummaries } from '@/database/trackRepository';

import { deleteSession } from '../sessions/deleteSession';
import { readLapTrace } from '../sessions/sampleFiles';
import { loadSessionScoring } from '../sessions/sessionScoring';

const HOUR_MS = 3_600_000;
const RECORDING = simulateRecording(THREE_LAP_SCRIPT);

const fixture = setUpSharingFixture();

async function deliverRecording(recording = RECORDING, startedAtMs?: number): Promise<string> {
  const sessionId = await fixture.sender.saveRecording(recording, startedAtMs);
  await fixture.sender.deliverSession(sessionId, 'coach');
  return sessionId;
}

/** The sender's personal best is in an earlier session, which is not sent. */
async function deliverSlowerSession(): Promise<string> {
  await fixture.sender.saveRecording(RECORDING);
  const recording = simulateRecording({ laps: EARLY_BRAKING_SCRIPT.laps.slice(1) });
  return deliverRecording(recording, SESSION_START_MS + HOUR_MS);
}

async function acceptAndScore() {
  const { recipient } = fixture;
  return (await loadSessionScoring(recipient.context, await recipient.acceptItem()))!;
}

async function expectNothingImported(): Promise<void> {
  const { database, fileStore } = fixture.recipient.context;
  expect(await listSessionSummaries(database)).toEqual([]);
  expect(await listTrackSummaries(database)).toEqual([]);
  expect(fileStore.files.size).toBe(0);
}

describe('a received session', () => {
  it("has the sender's handle, track, vehicle and laps", async () => {
    await deliverRecording();

    const { session, track, laps } = await acceptAndScore();

    expect(session).toMatchObject({
      source: 'received',
      senderHandle: 'sender',
      vehicleId: null,
      vehicleNameSnapshot: 'Track R6',
    });
    expect(track?.name).toBe('Home');
    expect(laps.map((lap) => lap.timeMs)).toEqual([61_237, 60_000, 60_684]);
  });

  it('leaves the inbox', async () => {
    await deliverRecording();

    await fixture.recipient.acceptItem();

    expect(await fixture.recipient.fetchInboxItems()).toEqual([]);
  });

  it("has the sender's tips", async () => {
    const sentSessionId = await deliverSlowerSession();

    const { tips } = await acceptAndScore();

    expect(tips).toMatchObject([{ kind: 'earlyBraking', sectorIndex: 0 }]);
    expect(tips).toEqual((await loadSessionScoring(fixture.sender.context, sentSessionId))!.tips);
  });

  it('has the samples of the lap that its tips refer to', async () => {
    const { context } = fixture.recipient;
    await deliverSlowerSession();

    const { tipReferenceLap, track } = await acceptAndScore();

    const reference = await findSession(context.database, tipReferenceLap!.sessionId);
    const trace = await readLapTrace(context, reference!, tipReferenceLap!, track!.layout);
    expect([trace.timeMs, trace.unusableRanges]).toEqual([60_000, []]);
    expect(reference!.durationS).toBeCloseTo(60, 0);
  });

  it("changes neither the recipient's tracks nor personal bests, though it is faster", async () => {
    const { recipient } = fixture;
    const { database } = recipient.context;
    await recipient.saveRecording(simulateRecording({ laps: [{ lapTimeMs: 62_000 }] }));
    const expectedRows = [await listTracks(database), await listPersonalBests(database)];
    await deliverRecording();

    await recipient.acceptItem();

    expect([await listTracks(database), await listPersonalBests(database)]).toEqual(expectedRows);
  });

  it('is not the track of a session that the recipient records there later', async () => {
    const { recipient } = fixture;
    await deliverRecording();
    await recipient.acceptItem();

    await recipient.saveRecording(simulateRecording({ laps: [{ lapTimeMs: 62_000 }] }));

    expect(await listPersonalBests(recipient.context.database)).toMatchObject([
      { timeMs: 62_000, track: { source: 'own' } },
    ]);
  });

  it('keeps the whole route when it has no track', async () => {
    const recording = simulateRoute([
      [0, 0, 0],
      [900, 0, 60],
      [900, 700, 0],
    ]);
    await deliverRecording(recording);

    const { session } = await acceptAndScore();

    expect(session).toMatchObject({ trackId: null, sampleCount: recording.sampleCount });
  });

  it('cannot be forwarded', async () => {
    const { recipient } = fixture;
    await deliverRecording();

    const sending = recipient.runtime.sendQueue.sendSession(await recipient.acceptItem(), 'sender');

    await expect(sending).rejects.toMatchObject({ code: 'readOnly' });
  });

  it('leaves no row and no file when it is deleted', async () => {
    await fixture.sender.saveRecording(RECORDING);
    await deliverRecording(simulateRecording({ laps: [{ lapTimeMs: 61_000 }] }));

    await deleteSession(fixture.recipient.context, await fixture.recipient.acceptItem());

    await expectNothingImported();
  });
});

describe('repeating an acceptance', () => {
  it('downloads and imports nothing again after the accept call failed', async () => {
    const { fakeApi, recipient } = fixture;
    await deliverRecording();
    fakeApi.injectFaults('POST /inbox/{}/accept', { kind: 'reply', response: { status: 503 } });
    await expect(recipient.acceptItem()).rejects.toThrow();

    await recipient.acceptItem();

    expect(await listSessionSummaries(recipient.context.database)).toHaveLength(1);
    expect(fakeApi.listRequests('GET /media/{}')).toHaveLength(1);
  });

  it('imports once when two acceptances overlap', async () => {
    const { recipient } = fixture;
    await deliverRecording();
    const [item] = await recipient.fetchInboxItems();

    await Promise.all([recipient.acceptItem(item), recipient.acceptItem(item)]);

    expect(await listSessionSummaries(recipient.context.database)).toHaveLength(1);
  });
});

describe('a failed acceptance imports nothing and leaves the item', () => {
  afterEach(async () => {
    await expectNothingImported();
    expect(await fixture.recipient.fetchInboxItems()).toHaveLength(1);
  });

  it.each([
    ['bundleDamaged', () => strToU8('This is not a zip file, but it is long enough for one.')],
    ['bundleNewerVersion', () => zipSync({ 'manifest.json': strToU8('{"version":2}') })],
    ['bundleTooLarge', () => zipSync({ 'session.kbls': new Uint8Array(65 * 1024 * 1024) })],
  ])('for %s', async (code, createBytes) => {
    await sendTestBytes(await signInTestUser(fixture.fakeApi), 'Coach', createBytes());

    await expect(fixture.recipient.acceptItem()).rejects.toMatchObject({ code });
  });

  it('for a size over the limit, without downloading', async () => {
    await deliverRecording();
    fixture.fakeApi.state.items[0]!.sizeBytes = 2 ** 40;

    await expect(fixture.recipient.acceptItem()).rejects.toMatchObject({ code: 'bundleTooLarge' });

    expect(fixture.fakeApi.listRequests('GET /media/{}')).toEqual([]);
  });

  it('for a digest that does not match', async () => {
    await deliverRecording();
    fixture.fakeApi.state.items[0]!.sha256 = '0'.repeat(64);

    await expect(fixture.recipient.acceptItem()).rejects.toMatchObject({ code: 'bundleDamaged' });
  });

  it('for a cut download', async () => {
    await deliverRecording();
    fixture.fakeApi.injectFaults('GET /media/{}', { kind: 'disconnect' });

    await expect(fixture.recipient.acceptItem()).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('for a full disk', async () => {
    await deliverRecording();
    fixture.recipient.context.fileStore.capacityBytes = 1000;

    await expect(fixture.recipient.acceptItem()).rejects.toMatchObject({
      name: 'StorageFullError',
    });
  });
});

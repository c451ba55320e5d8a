import { waitUntil } from '@dev/backend/waitUntil';
import { createTestEmail } from '@dev/fakeApi/testUsers';
import { THREE_LAP_SCRIPT } from '@dev/simulator/scripts';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { setUpSharingFixture } from '@dev/testing/SharingHarness';

import { deleteSession } from '../sessions/deleteSession';
import { getBundlePath } from './outbox';

const UPLOAD = 'PUT /media/{}';
const DELIVERY = 'POST /sessions/send';
const RECORDING = simulateRecording(THREE_LAP_SCRIPT);

const fixture = setUpSharingFixture();
let sessionId: string;

beforeEach(async () => {
  sessionId = await fixture.sender.saveRecording(RECORDING);
});

function startSend(handle = 'coach'): Promise<void> {
  return fixture.sender.runtime.sendQueue.sendSession(sessionId, handle);
}

async function sendUntilFailure() {
  await startSend();
  await fixture.sender.takeEvent('sendFailed');
  return (await fixture.sender.listPendingSends())[0]!;
}

async function retryUntilDelivered(sendId: string): Promise<void> {
  await fixture.sender.runtime.sendQueue.retrySend(sendId);
  await fixture.sender.takeEvent('sendDelivered');
}

async function expectOneDelivery(): Promise<void> {
  await fixture.sender.takeEvent('sendDelivered');
  expect(await fixture.recipient.fetchInboxItems()).toHaveLength(1);
}

async function startStalledUpload() {
  fixture.fakeApi.injectFaults(UPLOAD, { kind: 'noReply' });
  await startSend();
  await waitUntil('the upload', () => fixture.fakeApi.listRequests(UPLOAD)[0]);
  return (await fixture.sender.listPendingSends())[0]!;
}

function waitForEmptyOutbox() {
  return waitUntil('an empty outbox', async () => {
    const paths = await fixture.sender.context.fileStore.listFiles('outbox');
    return paths.length === 0 || undefined;
  });
}

/** The clock also runs by itself, because building a bundle yields through timers. */
function enableFakeTimers(): void {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'Date'] });
}

describe('a successful send', () => {
  it("puts the session's summary into the recipient's inbox", async () => {
    await fixture.sender.deliverSession(sessionId, 'coach');

    expect(await fixture.recipient.fetchInboxItems()).toMatchObject([
      {
        senderHandle: 'sender',
        summary: { trackName: 'Home', vehicleName: 'Track R6', lapCount: 3, bestLapMs: 60_000 },
      },
    ]);
  });

  it('leaves no row and no file', async () => {
    await fixture.sender.deliverSession(sessionId, 'coach');

    await waitForEmptyOutbox();
    expect(await fixture.sender.listPendingSends()).toEqual([]);
  });
});

describe('failures', () => {
  it('keeps the send pending while offline, and delivers it when the network returns', async () => {
    fixture.sender.setOnline(false);
    expect(await sendUntilFailure()).toMatchObject({ failure: 'unreachable' });

    fixture.sender.setOnline(true);

    await expectOneDelivery();
  });

  it('keeps the send pending after a timeout of 15 s', async () => {
    enableFakeTimers();
    await startStalledUpload();

    await jest.advanceTimersByTimeAsync(15_000);

    await fixture.sender.takeEvent('sendFailed');
    expect(await fixture.sender.listPendingSends()).toMatchObject([{ failure: 'timeout' }]);
  });

  it('retries by itself 5 s after a server error', async () => {
    enableFakeTimers();
    fixture.fakeApi.injectFaults(UPLOAD, { kind: 'reply', response: { status: 503 } });
    expect(await sendUntilFailure()).toMatchObject({ failure: 'serverError' });

    await jest.advanceTimersByTimeAsync(5000);

    await expectOneDelivery();
  });

  it('waits for the user after a refusal, while later sends go ahead', async () => {
    const { fakeApi, sender } = fixture;
    const response = { status: 413, body: { code: 'quotaExceeded', message: '' } };
    fakeApi.injectFaults(UPLOAD, { kind: 'reply', response });
    await sendUntilFailure();

    await sender.launch();
    await sender.deliverSession(await sender.saveRecording(RECORDING), 'coach');

    expect(await sender.listPendingSends()).toMatchObject([{ failure: 'quotaExceeded' }]);
  });

  it('keeps the send after a 401, and delivers it after the next sign-in', async () => {
    const { fakeApi, sender } = fixture;
    fakeApi.injectFaults(UPLOAD, { kind: 'reply', response: { status: 401 } });
    await startSend();
    await sender.takeEvent('signInExpired');

    await sender.signIn();

    await expectOneDelivery();
  });

  it('reports a full disk', async () => {
    fixture.sender.context.fileStore.capacityBytes = 0;

    expect(await sendUntilFailure()).toMatchObject({ failure: 'storageFull' });
  });

  it('reports a missing sample file', async () => {
    fixture.sender.context.fileStore.files.clear();

    expect(await sendUntilFailure()).toMatchObject({ failure: 'sessionUnreadable' });
  });
});

describe('resuming', () => {
  it.each([0, 1, 20_000])(
    'uploads only the rest after a cut at byte %i and a restart',
    async (bodyBytes) => {
      const { fakeApi, sender } = fixture;
      fakeApi.injectFaults(UPLOAD, { kind: 'disconnect', bodyBytes });
      const { bundle } = await sendUntilFailure();
      const expectedBytes = await sender.context.fileStore.readFile(getBundlePath(bundle!));

      await sender.launch();
      await sender.takeEvent('sendDelivered');

      const bodySizes = fakeApi.listRequests(UPLOAD).map((request) => request.bodyBytes);
      expect(bodySizes).toEqual([bodyBytes, expectedBytes.length - bodyBytes]);
      expect(fakeApi.state.mediaById.get(bundle!.mediaId)!.bytes.equals(expectedBytes)).toBe(true);
    },
  );

  it('delivers once when the reply to the delivery is lost', async () => {
    fixture.fakeApi.injectFaults(DELIVERY, { kind: 'disconnect' });

    await retryUntilDelivered((await sendUntilFailure()).id);

    expect(await fixture.recipient.fetchInboxItems()).toHaveLength(1);
  });

  it('uploads again when the server has removed the file', async () => {
    fixture.fakeApi.injectFaults(DELIVERY, { kind: 'reply', response: { status: 503 } });
    const { id } = await sendUntilFailure();
    fixture.fakeApi.state.mediaById.clear();

    await retryUntilDelivered(id);

    await expect(fixture.recipient.acceptItem()).resolves.toBeDefined();
  });

  it('builds the bundle again when a restored backup lacks its file', async () => {
    const { fakeApi, sender } = fixture;
    fakeApi.injectFaults(UPLOAD, { kind: 'disconnect', bodyBytes: 100 });
    const { bundle } = await sendUntilFailure();
    await sender.context.fileStore.deleteFile(getBundlePath(bundle!));

    await sender.launch();

    await expectOneDelivery();
  });

  it('builds the bundle again when its file was damaged', async () => {
    const { fakeApi, sender, recipient } = fixture;
    fakeApi.injectFaults(UPLOAD, { kind: 'disconnect', bodyBytes: 0 });
    const { id, bundle } = await sendUntilFailure();
    sender.context.fileStore.files.get(getBundlePath(bundle!))!.fill(0, 100, 200);
    await sender.runtime.sendQueue.retrySend(id);
    await sender.takeEvent('sendFailed');

    await retryUntilDelivered(id);

    await expect(recipient.acceptItem()).resolves.toBeDefined();
  });

  it("does not deliver one account's send from another account", async () => {
    const { sender, recipient } = fixture;
    const { id } = await startStalledUpload();
    await sender.runtime.accounts.signOut();

    await sender.signIn(createTestEmail());
    await sender.deliverSession(sessionId, 'coach');

    expect(await sender.listPendingSends()).toMatchObject([{ id }]);
    expect(await recipient.fetchInboxItems()).toHaveLength(1);
  });

  it('delivers a send after the app was killed during the lookup of its recipient', async () => {
    const { fakeApi, sender } = fixture;
    fakeApi.injectFaults('GET /users/{}', { kind: 'noReply' });
    const lookup = startSend();
    await waitUntil('the lookup', () => fakeApi.listRequests('GET /users/{}')[0]);
    const killedRuntime = sender.runtime;

    await sender.launch();

    await expectOneDelivery();
    fakeApi.disconnectRequests();
    await lookup;
    killedRuntime.dispose();
  });

  it('stores the same send once', async () => {
    fixture.sender.setOnline(false);

    await startSend('coach');
    await startSend('Coach');

    expect(await fixture.sender.listPendingSends()).toHaveLength(1);
  });
});

describe('cancelling', () => {
  it('interrupts the upload and removes the row and the file', async () => {
    const { id } = await startStalledUpload();

    await fixture.sender.runtime.sendQueue.cancelSend(id);

    await waitForEmptyOutbox();
    expect(await fixture.sender.listPendingSends()).toEqual([]);
    expect(fixture.fakeApi.listRequests(DELIVERY)).toEqual([]);
  });

  it('removes the send with its session', async () => {
    await startStalledUpload();

    await deleteSession(fixture.sender.context, sessionId);

    expect(await fixture.sender.listPendingSends()).toEqual([]);
  });

  it('uploads nothing and reports no failure once the session is deleted', async () => {
    const { fakeApi, sender } = fixture;
    const { fileStore } = sender.context;
    const writeFile = fileStore.writeFile.bind(fileStore);
    const bundleWrite = jest
      .spyOn(fileStore, 'writeFile')
      .mockImplementation(async (path, bytes) => {
        await deleteSession(sender.context, sessionId);
        await writeFile(path, bytes);
      });

    await startSend();

    await waitUntil('the bundle', () => bundleWrite.mock.results[0]?.value.then(() => true));
    await waitForEmptyOutbox();
    expect(fakeApi.listRequests(UPLOAD)).toEqual([]);
    expect(sender.events).toEqual([]);
  });

  it('removes the send with its account', async () => {
    await startStalledUpload();

    await fixture.sender.runtime.accounts.deleteAccount();

    await waitForEmptyOutbox();
    expect(await fixture.sender.listPendingSends()).toEqual([]);
  });
});

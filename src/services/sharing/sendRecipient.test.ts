import { waitUntil } from '@dev/backend/waitUntil';
import { signInTestUser, type TestUser } from '@dev/fakeApi/testUsers';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { setUpSharingFixture } from '@dev/testing/SharingHarness';

import { updateOwnUser } from '@/api/accountApi';
import { fetchInboxPage } from '@/api/inboxApi';
import { listRecentRecipients } from '@/database/sendRepository';

const RECORDING = simulateRecording({ laps: [{}] });

const fixture = setUpSharingFixture();
let sessionId: string;

beforeEach(async () => {
  sessionId = await fixture.sender.saveRecording(RECORDING);
});

function startSend(handle: string): Promise<void> {
  return fixture.sender.runtime.sendQueue.sendSession(sessionId, handle);
}

async function createUserWithHandle(handle: string): Promise<TestUser> {
  const user = await signInTestUser(fixture.fakeApi);
  await updateOwnUser(user.client, { handle });
  return user;
}

async function listRecentHandles(): Promise<string[]> {
  const { context, runtime } = fixture.sender;
  const { userId } = runtime.accounts.requireAuthorization();
  return (await listRecentRecipients(context.database, userId)).map(({ handle }) => handle);
}

describe('a handle that passes to another user while its send is pending', () => {
  async function expectDeliveryToFirstOwner(): Promise<void> {
    const { sender, recipient } = fixture;
    await recipient.runtime.accounts.changeHandle('new_handle');
    const newOwner = await createUserWithHandle('coach');

    await sender.launch();

    expect(await sender.takeEvent('sendDelivered')).toEqual({ recipientHandle: 'new_handle' });
    expect(await recipient.fetchInboxItems()).toHaveLength(1);
    expect((await fetchInboxPage(newOwner.client)).items).toEqual([]);
  }

  beforeEach(() => fixture.fakeApi.injectFaults('PUT /media/{}', { kind: 'noReply' }));

  function waitForUpload() {
    return waitUntil('the upload', () => fixture.fakeApi.listRequests('PUT /media/{}')[0]);
  }

  it('reaches the user who was looked up', async () => {
    await startSend('coach');
    await waitForUpload();

    await expectDeliveryToFirstOwner();
  });

  it('reaches the user of the first lookup after being entered offline', async () => {
    fixture.sender.setOnline(false);
    await startSend('coach');
    fixture.sender.setOnline(true);
    await waitForUpload();

    await expectDeliveryToFirstOwner();
  });
});

describe('a recent recipient', () => {
  beforeEach(() => fixture.sender.deliverSession(sessionId, 'coach'));

  it("is listed once, in the handle's own spelling", async () => {
    await fixture.sender.deliverSession(sessionId, 'COACH');

    expect(await listRecentHandles()).toEqual(['Coach']);
  });

  it('is still the recipient after the handle has passed to another user', async () => {
    await fixture.recipient.runtime.accounts.changeHandle('new_handle');
    await createUserWithHandle('coach');

    await fixture.sender.deliverSession(sessionId, 'Coach');

    expect(await fixture.recipient.fetchInboxItems()).toHaveLength(2);
    expect(await listRecentHandles()).toEqual(['new_handle']);
  });

  it('is reported as unknown and forgotten once the account is deleted', async () => {
    await fixture.recipient.runtime.accounts.deleteAccount();
    await createUserWithHandle('coach');

    await startSend('Coach');

    expect(await fixture.sender.takeEvent('sendFailed')).toMatchObject({ failure: 'userNotFound' });
    expect(await listRecentHandles()).toEqual([]);
  });
});

describe('an unknown handle', () => {
  it('is refused and leaves no send', async () => {
    await expect(startSend('nobody')).rejects.toMatchObject({ code: 'userNotFound' });

    expect(await fixture.sender.listPendingSends()).toEqual([]);
  });

  it('is reported before any upload when it was entered offline', async () => {
    const { sender, fakeApi } = fixture;
    sender.setOnline(false);
    await startSend('nobody');
    await sender.takeEvent('sendFailed');

    sender.setOnline(true);

    expect(await sender.takeEvent('sendFailed')).toMatchObject({ failure: 'userNotFound' });
    expect(fakeApi.listRequests('PUT /media/{}')).toEqual([]);
  });
});

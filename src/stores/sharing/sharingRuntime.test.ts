import { waitUntil } from '@dev/backend/waitUntil';
import { sendTestBytes, signInTestUser } from '@dev/fakeApi/testUsers';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { setUpSharingFixture } from '@dev/testing/SharingHarness';
import { QueryObserver } from '@tanstack/react-query';

import { updateOwnUser } from '@/api/accountApi';
import { deleteAccountRow, findAccount } from '@/database/accountRepository';
import { findSession } from '@/database/sessionRepository';
import type { Account } from '@/types/sharing';

import { INBOX_QUERY_KEY } from './sharingRuntime';

const fixture = setUpSharingFixture();

function getSenderAccount() {
  return fixture.sender.runtime.accounts.store.getState().account;
}

function waitForChangedHandle(readAccount: () => Promise<Account | null>): Promise<string> {
  return waitUntil('a changed handle', async () => {
    const handle = (await readAccount())?.handle;
    return handle === 'sender' ? undefined : handle;
  });
}

describe('account', () => {
  it('stays signed in after a restart without a network', async () => {
    const { sender } = fixture;
    sender.setOnline(false);

    await sender.launch();

    expect(getSenderAccount()).toMatchObject({ handle: 'sender', email: sender.email });
  });

  it('deletes the token that survived a reinstall', async () => {
    const { sender } = fixture;
    await deleteAccountRow(sender.context.database);

    await sender.launch();

    expect([sender.token, getSenderAccount()]).toEqual([null, null]);
  });

  it('starts signed out on a restored database, whose token was not backed up', async () => {
    fixture.sender.token = null;

    await fixture.sender.launch();

    expect(getSenderAccount()).toBeNull();
  });

  it('signs out of the account only after a 401', async () => {
    const { sender, fakeApi } = fixture;
    const sessionId = await sender.saveRecording(simulateRecording({ laps: [{}] }));
    fakeApi.state.usersByToken.delete(sender.token!);

    await expect(sender.fetchInboxItems()).rejects.toMatchObject({ code: 'unauthorized' });

    await sender.takeEvent('signInExpired');
    expect([sender.token, getSenderAccount()]).toEqual([null, null]);
    expect(await findSession(sender.context.database, sessionId)).not.toBeNull();
  });

  it('ignores a late 401 for the token of an earlier sign-in', async () => {
    const { sender } = fixture;
    const { credentials } = sender.runtime.accounts.requireAuthorization();
    await sender.runtime.accounts.signOut();
    await sender.signIn();

    credentials.onUnauthorized();

    expect(getSenderAccount()).not.toBeNull();
  });

  it('shows a handle that another phone sets', async () => {
    const otherPhone = await signInTestUser(fixture.fakeApi, fixture.sender.email);

    await updateOwnUser(otherPhone.client, { handle: 'new_handle' });

    expect(await waitForChangedHandle(async () => getSenderAccount())).toBe('new_handle');
  });

  it('stores a handle that was set while the app was closed', async () => {
    const { sender, fakeApi } = fixture;
    fakeApi.state.findUserByHandle('sender')!.handle = 'new_handle';

    await sender.launch();

    const storedHandle = await waitForChangedHandle(() => findAccount(sender.context.database));
    expect(storedHandle).toBe('new_handle');
  });

  it('forgets the fetched inbox at sign-out', async () => {
    const { queryClient, runtime } = fixture.sender;
    queryClient.setQueryData([INBOX_QUERY_KEY], []);

    await runtime.accounts.signOut();

    expect(queryClient.getQueryData([INBOX_QUERY_KEY])).toBeUndefined();
  });

  it('signs out when the account is deleted', async () => {
    const { sender, fakeApi } = fixture;

    await sender.runtime.accounts.deleteAccount();

    expect([sender.token, getSenderAccount()]).toEqual([null, null]);
    expect(fakeApi.state.findUserByHandle('sender')).toBeUndefined();
  });

  it('stays signed in when the deletion does not reach the server', async () => {
    fixture.sender.setOnline(false);

    await expect(fixture.sender.runtime.accounts.deleteAccount()).rejects.toThrow();

    expect(getSenderAccount()).not.toBeNull();
  });
});

describe('live inbox', () => {
  async function observeEmptyInbox() {
    const { recipient, fakeApi } = fixture;
    await waitUntil('both sockets', () => fakeApi.state.usersBySocket.size === 2 || undefined);
    const observer = new QueryObserver(recipient.queryClient, {
      queryKey: [INBOX_QUERY_KEY],
      queryFn: () => recipient.fetchInboxItems(),
    });
    observer.subscribe(() => undefined);
    await waitUntil('the first page', () => observer.getCurrentResult().data);
    return () => waitUntil('an item', () => observer.getCurrentResult().data?.[0]);
  }

  it('refetches the inbox and announces the sender when an item arrives', async () => {
    const waitForItem = await observeEmptyInbox();
    const user = await signInTestUser(fixture.fakeApi);

    const id = await sendTestBytes(user, 'Coach');

    expect(await waitForItem()).toMatchObject({ id });
    expect(await fixture.recipient.takeEvent('sessionArrived')).toEqual({
      senderHandle: user.handle,
    });
  });

  it('fetches an item that arrived while the socket was down', async () => {
    const waitForItem = await observeEmptyInbox();
    const user = await signInTestUser(fixture.fakeApi);
    fixture.fakeApi.disconnectSockets();

    const id = await sendTestBytes(user, 'Coach');

    expect(await waitForItem()).toMatchObject({ id });
  });
});

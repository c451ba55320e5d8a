import { deleteOwnUser, updateOwnUser } from '@/api/accountApi';
import {
  deliverSession,
  fetchInboxPage,
  markInboxItemAccepted,
  markInboxItemDeclined,
} from '@/api/inboxApi';
import { type InboxEvent, InboxSocket } from '@/api/inboxSocket';

import { waitUntil } from '../../backend/waitUntil';
import {
  type ApiUnderTest,
  sendTestBytes,
  signInTestUser,
  TEST_SUMMARY,
  type TestUser,
  uploadTestBytes,
} from '../testUsers';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export function defineInboxContract(getApi: () => ApiUnderTest): void {
  let sender: TestUser;
  let recipient: TestUser;
  let socket: InboxSocket | undefined;

  beforeEach(async () => {
    sender = await signInTestUser(getApi());
    recipient = await signInTestUser(getApi());
  });

  afterEach(() => socket?.disconnect());

  function connectSocket(token: string) {
    const events: InboxEvent[] = [];
    const onUnauthorized = jest.fn();
    socket = new InboxSocket(getApi().apiUrl, { token, onUnauthorized }, (event) =>
      events.push(event),
    );
    socket.connect();
    return { events, onUnauthorized };
  }

  async function fillInbox(): Promise<string[]> {
    const itemIds: string[] = [];
    while (itemIds.length < 20) itemIds.unshift(await sendTestBytes(sender, recipient.handle));
    return itemIds;
  }

  it('lists a delivered session with its sender and summary', async () => {
    const id = await sendTestBytes(sender, recipient.handle);

    expect(await fetchInboxPage(recipient.client)).toMatchObject({
      items: [{ id, senderHandle: sender.handle, sizeBytes: 100, summary: TEST_SUMMARY }],
      nextCursor: null,
      pendingCount: 1,
    });
  });

  it('delivers a repeated send once', async () => {
    const request = await uploadTestBytes(sender, recipient.handle);

    const firstReply = await deliverSession(sender.client, request);

    expect(await deliverSession(sender.client, request)).toEqual(firstReply);
    expect((await fetchInboxPage(recipient.client)).pendingCount).toBe(1);
  });

  it('delivers to recipientId when recipientHandle belongs to another user', async () => {
    const thirdUser = await signInTestUser(getApi());
    const request = await uploadTestBytes(sender, thirdUser.handle);

    const reply = await deliverSession(sender.client, {
      ...request,
      recipientId: recipient.userId,
    });

    expect(reply.recipientHandle).toBe(recipient.handle);
    expect((await fetchInboxPage(recipient.client)).items).toMatchObject([{ id: reply.itemId }]);
  });

  it.each([
    ['userNotFound', { recipientHandle: 'unknown_handle' }],
    ['userNotFound', { recipientId: UNKNOWN_ID }],
    ['invalidRequest', { summary: { ...TEST_SUMMARY, trackOutline: '00ff'.repeat(65) } }],
    ['checksumMismatch', { sha256: '0'.repeat(64) }],
    ['mediaNotFound', { mediaId: UNKNOWN_ID }],
  ])('refuses a send with %s', async (code, overrides) => {
    const request = { ...(await uploadTestBytes(sender, recipient.handle)), ...overrides };

    await expect(deliverSession(sender.client, request)).rejects.toMatchObject({ code });
  });

  it('refuses a 21st unanswered item from one sender', async () => {
    await fillInbox();

    await expect(sendTestBytes(sender, recipient.handle)).rejects.toMatchObject({
      code: 'tooManyPendingItems',
    });
  });

  it('pages the inbox, newest first', async () => {
    const oldestItemId = await sendTestBytes(await signInTestUser(getApi()), recipient.handle);
    const newerItemIds = await fillInbox();

    const firstPage = await fetchInboxPage(recipient.client);
    const secondPage = await fetchInboxPage(recipient.client, firstPage.nextCursor);

    expect(firstPage.items.map((item) => item.id)).toEqual(newerItemIds);
    expect(secondPage).toMatchObject({ items: [{ id: oldestItemId }], nextCursor: null });
  });

  it.each([
    ['accepted', markInboxItemAccepted],
    ['declined', markInboxItemDeclined],
  ])('removes an %s item, also when the answer is repeated', async (_answer, answerItem) => {
    const itemId = await sendTestBytes(sender, recipient.handle);

    await answerItem(recipient.client, itemId);
    await answerItem(recipient.client, itemId);

    expect((await fetchInboxPage(recipient.client)).items).toEqual([]);
  });

  it('lets only the recipient answer an item', async () => {
    const itemId = await sendTestBytes(sender, recipient.handle);

    await expect(markInboxItemDeclined(sender.client, itemId)).rejects.toMatchObject({
      code: 'inboxItemNotFound',
    });
  });

  it("pushes an item's arrival, and its removal with the sender's account", async () => {
    const { events } = connectSocket(recipient.token);
    await waitUntil('the ready event', () => events[0]);

    const itemId = await sendTestBytes(sender, recipient.handle);
    await deleteOwnUser(sender.client);
    await waitUntil('two more events', () => events[2]);

    expect(events).toEqual([
      { type: 'ready' },
      { type: 'inboxItemAdded', itemId, senderHandle: sender.handle },
      { type: 'inboxItemRemoved', itemId },
    ]);
  });

  it('pushes a change of the handle', async () => {
    const { events } = connectSocket(recipient.token);
    await waitUntil('the ready event', () => events[0]);

    await updateOwnUser(recipient.client, { handle: `${recipient.handle}_new` });

    expect(await waitUntil('another event', () => events[1])).toEqual({ type: 'accountUpdated' });
  });

  it('refuses a socket with an unknown token', async () => {
    const { events, onUnauthorized } = connectSocket('unknown-token');

    await waitUntil('the refusal', () => onUnauthorized.mock.calls[0]);

    expect(events).toEqual([]);
  });
}

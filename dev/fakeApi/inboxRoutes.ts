import { randomUUID } from 'node:crypto';

import type { ApiSchemas, InboxItem, InboxPage } from '@/api/schemas';

import {
  FakeApiRefusal,
  type FakeApiState,
  type FakeInboxItem,
  type FakeUser,
} from './fakeApiState';
import {
  authenticateUser,
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
  hashBytes,
  NO_CONTENT,
  readJsonBody,
} from './fakeRoute';

const PAGE_SIZE = 20;
const MAX_PENDING_ITEMS_PER_PAIR = 20;
const OUTLINE_PATTERN = /^([0-9a-f]{4}){0,64}$/;

type SendSessionRequest = ApiSchemas['SendSessionRequest'];

export const INBOX_ROUTES: FakeRoutes = {
  'POST /sessions/send'(request) {
    const { state } = request;
    const sender = authenticateUser(request);
    const body = readJsonBody<SendSessionRequest>(request);
    if (!OUTLINE_PATTERN.test(body.summary.trackOutline)) {
      throw new FakeApiRefusal(400, 'invalidRequest');
    }
    const recipient = body.recipientId
      ? [...state.users].find((user) => user.userId === body.recipientId)
      : state.findUserByHandle(body.recipientHandle);
    if (!recipient) throw new FakeApiRefusal(404, 'userNotFound');
    const pairItems = state.items.filter(
      (item) => item.sender === sender && item.recipient === recipient,
    );
    const earlierItem = pairItems.find((item) => item.mediaId === body.mediaId);
    if (!earlierItem && pairItems.filter(isPending).length >= MAX_PENDING_ITEMS_PER_PAIR) {
      throw new FakeApiRefusal(429, 'tooManyPendingItems');
    }
    const itemId = earlierItem?.id ?? addItem(state, sender, recipient, body);
    return { status: 200, body: { itemId, recipientHandle: recipient.handle } };
  },

  'GET /inbox'(request) {
    const user = authenticateUser(request);
    const cursor = Number(request.query.get('cursor') ?? Infinity);
    const pendingItems = request.state.items.filter(
      (item) => item.recipient === user && isPending(item),
    );
    const remainingItems = pendingItems.filter((item) => item.sequenceNumber < cursor);
    const hasNextPage = remainingItems.length > PAGE_SIZE;
    const body: InboxPage = {
      items: remainingItems.slice(0, PAGE_SIZE).map(describeItem),
      nextCursor: hasNextPage ? String(remainingItems[PAGE_SIZE - 1]!.sequenceNumber) : null,
      pendingCount: pendingItems.length,
    };
    return { status: 200, body };
  },

  'POST /inbox/{}/accept': (request) => answerItem(request, 'accepted'),

  'DELETE /inbox/{}': (request) => answerItem(request, 'declined'),
};

function addItem(
  state: FakeApiState,
  sender: FakeUser,
  recipient: FakeUser,
  request: SendSessionRequest,
): string {
  const { mediaId, sha256, summary } = request;
  const id = randomUUID();
  state.items.unshift({
    id,
    sender,
    recipient,
    mediaId,
    sha256,
    summary,
    sizeBytes: verifyMedia(state, sender, request),
    sentAt: new Date().toISOString(),
    sequenceNumber: ++state.lastSequenceNumber,
    status: 'pending',
  });
  const senderHandle = sender.handle;
  state.publishMessage(recipient, { type: 'inboxItemAdded', itemId: id, senderHandle });
  return id;
}

/** Returns the upload's size in bytes. */
function verifyMedia(state: FakeApiState, sender: FakeUser, request: SendSessionRequest): number {
  const media = state.mediaById.get(request.mediaId);
  if (media?.ownerId !== sender.userId) throw new FakeApiRefusal(404, 'mediaNotFound');
  if (media.bytes.length < media.sizeBytes) throw new FakeApiRefusal(409, 'uploadIncomplete');
  if (hashBytes(media.bytes) !== request.sha256) {
    state.mediaById.delete(request.mediaId);
    throw new FakeApiRefusal(409, 'checksumMismatch');
  }
  return media.sizeBytes;
}

function answerItem(request: FakeRequest, answer: 'accepted' | 'declined'): FakeResponse {
  const { state, parameter: itemId } = request;
  const user = authenticateUser(request);
  const item = state.items.find(({ id, recipient }) => id === itemId && recipient === user);
  if (item?.status === answer) return NO_CONTENT;
  if (!item || !isPending(item)) throw new FakeApiRefusal(404, 'inboxItemNotFound');
  item.status = answer;
  state.publishMessage(user, { type: 'inboxItemRemoved', itemId });
  return NO_CONTENT;
}

function isPending(item: FakeInboxItem): boolean {
  return item.status === 'pending';
}

function describeItem(item: FakeInboxItem): InboxItem {
  const { id, sender, sentAt, mediaId, sizeBytes, sha256, summary } = item;
  return { id, senderHandle: sender.handle, sentAt, mediaId, sizeBytes, sha256, summary };
}

import { type HttpClient, parseReply } from './httpClient';
import {
  type ApiSchemas,
  type InboxPage,
  inboxPageSchema,
  type SendSessionResponse,
  sendSessionResponseSchema,
} from './schemas';

/** Puts an uploaded bundle into the recipient's inbox. Idempotent. */
export async function deliverSession(
  client: HttpClient,
  request: ApiSchemas['SendSessionRequest'],
  signal?: AbortSignal,
): Promise<SendSessionResponse> {
  const { data } = await client.post('/sessions/send', request, { signal });
  return parseReply(sendSessionResponseSchema, data);
}

/** `cursor` is the previous page's `nextCursor`, or null for the newest items. */
export async function fetchInboxPage(
  client: HttpClient,
  cursor: string | null = null,
): Promise<InboxPage> {
  const { data } = await client.get('/inbox', { params: { cursor } });
  return parseReply(inboxPageSchema, data);
}

export async function markInboxItemAccepted(client: HttpClient, itemId: string): Promise<void> {
  await client.post(`/inbox/${itemId}/accept`);
}

export async function markInboxItemDeclined(client: HttpClient, itemId: string): Promise<void> {
  await client.delete(`/inbox/${itemId}`);
}

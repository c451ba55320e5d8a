import { findUser } from '@/api/accountApi';
import { ApiError } from '@/api/apiError';
import type { HttpClient } from '@/api/httpClient';
import {
  listRecentRecipients,
  type PendingSend,
  updateSendRecipient,
  upsertPendingSend,
} from '@/database/sendRepository';

import type { ServiceContext } from '../serviceContext';
import { requireOwnSession } from '../sessions/requiredRows';

export type StoredSend = Omit<PendingSend, 'bundle'>;

/** The returned `recipientId` is that of the listed recent recipient with the handle, if any. */
export function storeSend(
  context: ServiceContext,
  request: Pick<PendingSend, 'userId' | 'sessionId' | 'recipientHandle'>,
): Promise<StoredSend> {
  return context.database.runTransaction(async (transaction) => {
    await requireOwnSession(transaction, request.sessionId);
    const recipient = (await listRecentRecipients(transaction, request.userId)).find(
      ({ handle }) => handle.toLowerCase() === request.recipientHandle.toLowerCase(),
    );
    const send = { ...request, recipientId: recipient?.recipientId ?? null };
    const id = await upsertPendingSend(transaction, { ...send, id: context.createId() });
    return { ...send, id, failure: null };
  });
}

/**
 * Looks the send's handle up and stores that user's id, so that the send still reaches this user
 * after the handle has passed to another. Resolves to the id, or rejects with `userNotFound`.
 */
export async function bindRecipient(
  { database }: ServiceContext,
  client: HttpClient,
  send: StoredSend,
  signal?: AbortSignal,
): Promise<string> {
  const recipient = await findUser(client, send.recipientHandle, signal);
  if (!recipient)
    throw new ApiError('userNotFound', `The recipientHandle of send ${send.id} is unknown`);
  await updateSendRecipient(database, send.id, recipient);
  return recipient.userId;
}

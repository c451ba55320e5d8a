import { ApiError, hasApiErrorCode } from '@/api/apiError';
import type { HttpClient } from '@/api/httpClient';
import { deliverSession } from '@/api/inboxApi';
import { uploadMedia } from '@/api/transfer';
import {
  deletePendingSend,
  deleteRecentRecipient,
  findPendingSend,
  type OutgoingBundle,
  type PendingSend,
  replaceRecentRecipient,
  updateSendBundle,
} from '@/database/sendRepository';

import type { ServiceContext } from '../serviceContext';
import { getBundlePath, prepareBundle } from './outbox';
import { bindRecipient } from './sendRecipient';

/** The fraction of the progress that building the bundle takes; the upload takes the rest. */
const PREPARATION_FRACTION = 0.1;

interface Transmission {
  client: HttpClient;
  send: PendingSend;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/**
 * Makes one attempt to deliver a pending send, and removes its row on success. Resolves to the
 * recipient's current handle.
 */
export async function transmitSend(
  context: ServiceContext,
  transmission: Transmission,
): Promise<string> {
  const { database } = context;
  const { client, send, signal, onProgress } = transmission;
  const recipientId = send.recipientId ?? (await bindRecipient(context, client, send, signal));
  const bundle = await prepareBundle(context, send, (progress) =>
    onProgress(progress * PREPARATION_FRACTION),
  );
  const handle = await uploadAndDeliver(context, transmission, bundle, recipientId).catch(
    async (error: unknown) => {
      if (hasApiErrorCode(error, 'userNotFound'))
        await deleteRecentRecipient(database, recipientId);
      if (!hasApiErrorCode(error, 'checksumMismatch', 'uploadLengthMismatch', 'mediaNotFound')) {
        throw error;
      }
      // The server's copy or the local file is lost or damaged: the next attempt starts afresh.
      await updateSendBundle(database, send.id, null);
      throw new ApiError('uploadIncomplete', error.message);
    },
  );
  await database.runTransaction(async (transaction) => {
    const recipient = { recipientId, handle, lastSentAtMs: Date.now() };
    await replaceRecentRecipient(transaction, send.userId, recipient);
    await deletePendingSend(transaction, send.id);
  });
  return handle;
}

async function uploadAndDeliver(
  { database, fileStore }: ServiceContext,
  { client, send, signal, onProgress }: Transmission,
  bundle: OutgoingBundle,
  recipientId: string,
): Promise<string> {
  const { mediaId, sizeBytes, sha256, summary } = bundle;

  /** Deleting a session deletes its sends, and no more of it must then leave the phone. */
  async function assertSendExists(): Promise<void> {
    if (!(await findPendingSend(database, send.id))) {
      throw new ApiError('cancelled', `Send ${send.id} was deleted during its upload`);
    }
  }

  async function readRange(offsetBytes: number, lengthBytes: number): Promise<Uint8Array> {
    await assertSendExists();
    return fileStore.readRange(getBundlePath(bundle), offsetBytes, lengthBytes);
  }

  await uploadMedia(
    client,
    { mediaId, sizeBytes, readRange },
    {
      signal,
      onProgress: (progress) =>
        onProgress(PREPARATION_FRACTION + progress * (1 - PREPARATION_FRACTION)),
    },
  );
  await assertSendExists();
  const request = { recipientHandle: send.recipientHandle, recipientId, mediaId, sha256, summary };
  return (await deliverSession(client, request, signal)).recipientHandle;
}

import { ApiError, hasApiErrorCode } from '@/api/apiError';
import type { HttpClient } from '@/api/httpClient';
import { deliverSession } from '@/api/inboxApi';
import { uploadMedia } from '@/api/transfer';
import {
  deletePendingSend,
  findPendingSend,
  type OutgoingBundle,
  type PendingSend,
  replaceRecentRecipient,
  updateSendBundle,
} from '@/database/sendRepository';

import type { ServiceContext } from '../serviceContext';
import { getBundlePath, prepareBundle } from './outbox';

/** The part of the progress that building the bundle takes; the upload takes the rest. */
const PREPARATION_SHARE = 0.1;

interface Transmission {
  client: HttpClient;
  send: PendingSend;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

/** Makes one attempt to deliver a pending send, and removes its row on success. */
export async function transmitSend(
  context: ServiceContext,
  transmission: Transmission,
): Promise<void> {
  const { send, onProgress } = transmission;
  const bundle = await prepareBundle(context, send, (progress) =>
    onProgress(progress * PREPARATION_SHARE),
  );
  try {
    await uploadAndDeliver(context, transmission, bundle);
  } catch (error) {
    if (!hasApiErrorCode(error, 'checksumMismatch', 'uploadLengthMismatch', 'mediaNotFound')) {
      throw error;
    }
    // The server's copy or the local file is lost or damaged: the next attempt starts afresh.
    await updateSendBundle(context.database, send.id, null);
    throw new ApiError('uploadIncomplete', error.message);
  }
  await context.database.runTransaction(async (transaction) => {
    const recipient = { handle: send.recipientHandle, lastSentAtMs: Date.now() };
    await replaceRecentRecipient(transaction, send.userId, recipient);
    await deletePendingSend(transaction, send.id);
  });
}

async function uploadAndDeliver(
  { database, fileStore }: ServiceContext,
  { client, send, signal, onProgress }: Transmission,
  bundle: OutgoingBundle,
): Promise<void> {
  const { mediaId, sizeBytes, sha256, summary } = bundle;
  const readRange = (offsetBytes: number, lengthBytes: number): Promise<Uint8Array> =>
    fileStore.readRange(getBundlePath(bundle), offsetBytes, lengthBytes);
  await uploadMedia(
    client,
    { mediaId, sizeBytes, readRange },
    {
      signal,
      onProgress: (progress) => onProgress(PREPARATION_SHARE + progress * (1 - PREPARATION_SHARE)),
    },
  );
  // Deleting a session deletes its sends, which must then not arrive.
  if (!(await findPendingSend(database, send.id))) {
    throw new ApiError('cancelled', `Send ${send.id} was deleted during its upload`);
  }
  const { recipientHandle } = send;
  await deliverSession(client, { recipientHandle, mediaId, sha256, summary }, signal);
}

import { ignoreApiError } from '@/api/apiError';
import type { HttpClient } from '@/api/httpClient';
import { markInboxItemAccepted } from '@/api/inboxApi';
import type { InboxItem } from '@/api/schemas';
import { downloadMedia } from '@/api/transfer';
import { findImportedSessionId } from '@/database/inboxRepository';
import { assertIntact, assertSizeLimit, MAX_BUNDLE_BYTES } from '@/formats/bundle/bundleError';
import { decodeBundle } from '@/formats/bundle/bundleFile';
import type { SessionBundle } from '@/formats/bundle/sessionBundle';
import { computeSha256Hex } from '@/utils/sha256';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { importBundle } from './importBundle';

const DOWNLOAD_PROGRESS_FRACTION = 0.8;

/**
 * Downloads, validates and imports the item, and only then tells the server, which may delete the
 * file afterwards. Repeating it imports nothing twice. Resolves to the imported session's id.
 */
export async function acceptInboxItem(
  context: ServiceContext,
  client: HttpClient,
  item: InboxItem,
  onProgress: (progress: number) => void,
): Promise<string> {
  const sessionId =
    (await findImportedSessionId(context.database, item.id)) ??
    (await importBundle(context, await downloadBundle(client, item, onProgress), item));
  onProgress(1);
  // The item is gone if its sender deleted the account meanwhile; the import stands.
  await ignoreApiError(markInboxItemAccepted(client, item.id), 'inboxItemNotFound');
  return sessionId;
}

async function downloadBundle(
  client: HttpClient,
  item: InboxItem,
  onProgress: (progress: number) => void,
): Promise<SessionBundle> {
  assertSizeLimit('The bundle', item.sizeBytes, MAX_BUNDLE_BYTES);
  const bytes = await downloadMedia(client, item, {
    onProgress: (progress) => onProgress(progress * DOWNLOAD_PROGRESS_FRACTION),
  });
  const sha256 = await runCooperatively(computeSha256Hex(bytes));
  assertIntact(sha256 === item.sha256, `Expected SHA-256 ${item.sha256}, computed ${sha256}`);
  return runCooperatively(decodeBundle(bytes));
}

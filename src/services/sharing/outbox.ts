import { deleteUnusedFiles } from '@/adapters/deleteUnusedFiles';
import {
  listPendingSends,
  type OutgoingBundle,
  type PendingSend,
  updateSendBundle,
} from '@/database/sendRepository';
import { encodeBundle } from '@/formats/bundle/bundleFile';
import { computeSha256Hex } from '@/utils/sha256';
import { runCooperatively } from '@/utils/steps';

import type { ServiceContext } from '../serviceContext';
import { collectBundle } from './collectBundle';
import { summarizeBundle } from './summarizeBundle';

const OUTBOX_DIRECTORY = 'outbox';

export function getBundlePath(bundle: OutgoingBundle): string {
  return `${OUTBOX_DIRECTORY}/${bundle.mediaId}.zip`;
}

/**
 * Returns the send's bundle, and builds it unless its file exists. An upload can resume only with
 * identical bytes, so each build gets a new media id.
 */
export async function prepareBundle(
  context: ServiceContext,
  send: PendingSend,
  onProgress: (progress: number) => void,
): Promise<OutgoingBundle> {
  const { database, fileStore } = context;
  if (send.bundle) {
    const fileSizeBytes = await fileStore.getFileSize(getBundlePath(send.bundle));
    if (fileSizeBytes === send.bundle.sizeBytes) return send.bundle;
  }
  const content = await collectBundle(context, send.sessionId);
  const bytes = await runCooperatively(encodeBundle(content), onProgress);
  const bundle: OutgoingBundle = {
    mediaId: context.createId(),
    sizeBytes: bytes.length,
    sha256: await runCooperatively(computeSha256Hex(bytes)),
    summary: summarizeBundle(content),
  };
  await fileStore.writeFile(getBundlePath(bundle), bytes);
  await updateSendBundle(database, send.id, bundle);
  return bundle;
}

/** Must not run during `prepareBundle`, which writes the file before its row. */
export async function deleteUnusedBundles({ database, fileStore }: ServiceContext): Promise<void> {
  const sends = await listPendingSends(database);
  const usedPaths = sends.flatMap(({ bundle }) => (bundle ? [getBundlePath(bundle)] : []));
  await deleteUnusedFiles(fileStore, OUTBOX_DIRECTORY, usedPaths);
}

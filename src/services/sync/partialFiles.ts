import { deleteUnusedFiles } from '@/adapters/deleteUnusedFiles';
import type { Download } from '@/types/logger';

import type { ServiceContext } from '../serviceContext';

const PARTIAL_FILE_DIRECTORY = 'downloads';

export function getPartialFilePath(download: Download): string {
  return `${PARTIAL_FILE_DIRECTORY}/${download.id}.part`;
}

export async function getReceivedBytes(
  { fileStore }: ServiceContext,
  download: Download,
): Promise<number> {
  return (await fileStore.getFileSize(getPartialFilePath(download))) ?? 0;
}

/** Deletes the files that an unpair, or a kill right after an import, has left behind. */
export async function deleteUnusedPartialFiles(
  { fileStore }: ServiceContext,
  unfinishedDownloads: Download[],
): Promise<void> {
  const usedPaths = unfinishedDownloads.map(getPartialFilePath);
  await deleteUnusedFiles(fileStore, PARTIAL_FILE_DIRECTORY, usedPaths);
}

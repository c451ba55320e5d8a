import type { FileStore } from './fileStore';

/** Deletes the files directly in `directory`, except those in `usedPaths`. */
export async function deleteUnusedFiles(
  fileStore: FileStore,
  directory: string,
  usedPaths: readonly string[],
): Promise<void> {
  for (const path of await fileStore.listFiles(directory)) {
    if (!usedPaths.includes(path)) await fileStore.deleteFile(path);
  }
}

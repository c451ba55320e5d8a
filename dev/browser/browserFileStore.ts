import { concatBytes } from '@noble/hashes/utils.js';
import { createStore, del, get, keys, set, update } from 'idb-keyval';

import { type FileStore, StorageFullError } from '@/adapters/fileStore';

const store = createStore('kerbline-files', 'files');

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
  if (!bytes) throw new Error(`File ${path} does not exist`);
  return bytes;
}

async function translateQuotaError(path: string, write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isQuotaError ? new StorageFullError(path) : error;
  }
}

/** Returns an object URL whose fragment is the file's name, which the share stand-in reads. */
export function createNamedObjectUrl(blob: Blob, fileName: string): string {
  return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
}

export const browserFileStore: FileStore = {
  readFile,
  readRange: async (path, offsetBytes, lengthBytes) =>
    (await readFile(path)).slice(offsetBytes, offsetBytes + lengthBytes),
  getFileSize: async (path) => (await get<Uint8Array>(path, store))?.length ?? null,
  writeFile: (path, bytes) => translateQuotaError(path, set(path, bytes.slice(), store)),
  appendFile: (path, bytes) =>
    translateQuotaError(
      path,
      update<Uint8Array>(path, (stored = new Uint8Array()) => concatBytes(stored, bytes), store),
    ),
  deleteFile: (path) => del(path, store),
  listFiles: async (directory) =>
    (await keys<string>(store)).filter(
      (path) => path.slice(0, path.lastIndexOf('/')) === directory,
    ),
  getFileUri: async (path) =>
    createNamedObjectUrl(new Blob([await readFile(path)]), path.slice(path.lastIndexOf('/') + 1)),
};

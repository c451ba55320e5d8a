import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileStore, StorageFullError } from '../fileStore';

/** Kept free so that SQLite can still commit. */
const RESERVED_DISK_BYTES = 5_000_000;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function writeBytes(path: string, bytes: Uint8Array, { append }: { append: boolean }): void {
  // On iOS an append to a full disk raises an Objective-C exception that JavaScript cannot catch.
  if (Paths.availableDiskSpace < bytes.length + RESERVED_DISK_BYTES) {
    throw new StorageFullError(path);
  }
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  file.write(bytes, { append });
}

export const nativeFileStore: FileStore = {
  readFile: async (path) => getFile(path).bytes(),

  async readRange(path, offsetBytes, lengthBytes) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offsetBytes;
      return handle.readBytes(lengthBytes);
    } finally {
      handle.close();
    }
  },

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  writeFile: async (path, bytes) => writeBytes(path, bytes, { append: false }),

  appendFile: async (path, bytes) => writeBytes(path, bytes, { append: true }),

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  getFileUri: async (path) => getFile(path).uri,
};

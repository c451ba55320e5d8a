/** Private, persistent files. A path is relative; writing creates its directories. */
export interface FileStore {
  /** Rejects when the file is absent. */
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `lengthBytes` bytes when the file ends first. */
  readRange(path: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  /** Returns null when the file is absent. */
  getFileSize(path: string): Promise<number | null>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it is absent. A failed call may have appended part of `bytes`. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI for an image view or the share sheet. It changes when the app is updated. */
  getFileUri(path: string): Promise<string>;
}

/** The rejection of a write when the disk has no space for it. */
export class StorageFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`No disk space to write ${path}`, options);
    this.name = 'StorageFullError';
  }
}

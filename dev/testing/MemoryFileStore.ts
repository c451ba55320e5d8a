import { concatBytes } from '@noble/hashes/utils.js';

import { type FileStore, StorageFullError } from '@/adapters/fileStore';

export class MemoryFileStore implements FileStore {
  /** A write that takes the total size above this limit stores the part that fits and rejects. */
  capacityBytes = Infinity;

  constructor(readonly files = new Map<string, Uint8Array>()) {}

  async readFile(path: string): Promise<Uint8Array> {
    return this.getBytes(path).slice();
  }

  async readRange(path: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array> {
    return this.getBytes(path).slice(offsetBytes, offsetBytes + lengthBytes);
  }

  async getFileSize(path: string): Promise<number | null> {
    return this.files.get(path)?.length ?? null;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.delete(path);
    await this.appendFile(path, bytes);
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    const usedBytes = [...this.files.values()].reduce((sum, file) => sum + file.length, 0);
    const writableBytes = bytes.subarray(0, Math.max(0, this.capacityBytes - usedBytes));
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    this.files.set(path, concatBytes(existingBytes, writableBytes));
    if (writableBytes.length < bytes.length) throw new StorageFullError(path);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.files.keys()].filter(
      (path) => path.slice(0, path.lastIndexOf('/')) === directory,
    );
  }

  async getFileUri(path: string): Promise<string> {
    return `memory:///${path}`;
  }

  private getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`File ${path} does not exist`);
    return bytes;
  }
}

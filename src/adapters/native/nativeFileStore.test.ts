import { Paths } from 'expo-file-system';

import { StorageFullError } from '../fileStore';
import { nativeFileStore } from './nativeFileStore';

// jest-expo runs expo-file-system on the in-memory mock that the library ships.
const BYTES = Uint8Array.of(1, 2, 3, 4);

function setAvailableDiskSpace(sizeBytes: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(sizeBytes);
}

beforeEach(() => setAvailableDiskSpace(1e9));

it('appends to a file in a directory that does not exist yet', async () => {
  await nativeFileStore.appendFile('appended/file.bin', BYTES);
  await nativeFileStore.appendFile('appended/file.bin', Uint8Array.of(5));

  expect([...(await nativeFileStore.readFile('appended/file.bin'))]).toEqual([1, 2, 3, 4, 5]);
});

it('reads a range that passes the end of the file', async () => {
  await nativeFileStore.writeFile('range.bin', BYTES);

  expect([...(await nativeFileStore.readRange('range.bin', 2, 10))]).toEqual([3, 4]);
});

it('lists files by relative path', async () => {
  await nativeFileStore.writeFile('listed/file.bin', BYTES);

  expect(await nativeFileStore.listFiles('listed')).toEqual(['listed/file.bin']);
});

it('gives no size for a deleted file', async () => {
  await nativeFileStore.writeFile('deleted.bin', BYTES);

  await nativeFileStore.deleteFile('deleted.bin');

  expect(await nativeFileStore.getFileSize('deleted.bin')).toBeNull();
});

it('refuses a write to a full disk', async () => {
  setAvailableDiskSpace(1000);

  await expect(nativeFileStore.appendFile('full.bin', BYTES)).rejects.toThrow(StorageFullError);
});
